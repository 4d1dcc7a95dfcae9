import { FlashList } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import type { ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';

import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { LoadingState } from '@/components/feedback/LoadingState';
import { QueryView } from '@/components/feedback/QueryView';
import { Scroller } from '@/components/layout/Scroller';
import { usePull } from '@/components/layout/usePull';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { makeStyles } from '@/lib/theme';
import { useRefresh } from '@/lib/useRefresh';
import { childrenQuery } from '@/modules/children/data/useChildren';
import { subjectsQuery } from '@/modules/subjects/data/useSubjects';
import type { SessionDetails } from '@/schemas/transcripts';

import { SESSIONS_KEY, type useSessions } from '../data/useSessions';
import { listedAt, startsDay } from '../logic/session-facts';
import { SessionCard } from './SessionCard';
import { useReturnToRow } from './useReturnToRow';

type Props = {
  feed: ReturnType<typeof useSessions>;
  /** The session that is open beside the list. */
  openId: string | undefined;
  onOpen: (id: string) => void;
  empty: ReactNode;
};

const SHOWN = [SESSIONS_KEY, childrenQuery.queryKey, subjectsQuery.queryKey];

export function SessionList({ feed, openId, onOpen, empty }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const refresh = useRefresh(SHOWN);
  const pull = usePull(refresh);
  const focused = useIsFocused();
  const { list, leaveFrom } = useReturnToRow<SessionDetails>();
  useScrollToTop(list);
  const { sessions, newest, loadMore, loadingMore, moreError } = feed;

  if (sessions.length === 0) {
    return (
      <Scroller onRefresh={refresh}>
        <QueryView query={newest}>{() => empty}</QueryView>
      </Scroller>
    );
  }

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={sessions}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          {startsDay(item, sessions[index - 1]) && (
            <Text role="heading" variant="caption" color="muted" style={styles.day}>
              {format.relativeDay(listedAt(item))}
            </Text>
          )}
          <SessionCard
            session={item}
            when={format.time(listedAt(item))}
            selected={item.id === openId}
            onPress={() => {
              leaveFrom(index);
              onOpen(item.id);
            }}
          />
        </View>
      )}
      // Held in place, the list would hide a session that has just finished above its top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={focused && !moreError ? loadMore : undefined}
      onEndReachedThreshold={1}
      refreshControl={<RefreshControl {...pull} />}
      contentContainerStyle={styles.content}

      ListFooterComponent={
        loadingMore ? <LoadingState /> : <ErrorNotice error={moreError} onRetry={loadMore} />
      }
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { paddingHorizontal: space.lg, paddingBottom: space.md },
  row: { paddingBottom: space.md },
  day: { paddingVertical: space.sm, letterSpacing: 0.6, textTransform: 'uppercase' },
}));
