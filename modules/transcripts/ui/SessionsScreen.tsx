import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Split } from '@/components/layout/Split';
import { makeStyles, useIsTablet } from '@/lib/theme';

import { useSessions } from '../data/useSessions';
import { FilterChips } from './FilterChips';
import { NoSessions } from './NoSessions';
import { SessionList } from './SessionList';
import { TranscriptView } from './TranscriptView';
import { useSessionFilter } from './useSessionFilter';

export function SessionsScreen() {
  const styles = useStyles();
  const { t } = useTranslation('transcripts');
  const isTablet = useIsTablet();
  const { filter, children, subjects, change } = useSessionFilter();
  const feed = useSessions(filter);
  const [chosenId, setChosenId] = useState<string>();
  const openId = isTablet ? feed.sessions.find(({ id }) => id === chosenId)?.id : undefined;

  const filtered = Boolean(filter.childId ?? filter.subjectId);
  const browsing = filtered || feed.sessions.length > 0;

  const list = (
    <Screen scroll={false} header={<Header title={t('title')} />}>
      {browsing && (
        <View style={styles.filters}>
          <FilterChips
            label={t('filter.child')}
            allLabel={t('filter.allChildren')}
            options={children}
            value={filter.childId}
            onChange={(childId) => change({ childId })}
          />
          <FilterChips
            label={t('filter.subject')}
            allLabel={t('filter.allSubjects')}
            options={subjects}
            value={filter.subjectId}
            onChange={(subjectId) => change({ subjectId })}
          />
        </View>
      )}
      <SessionList
        key={JSON.stringify(filter)}
        feed={feed}
        openId={openId}
        onOpen={isTablet ? setChosenId : (id) => router.navigate(`/parent/transcript/${id}`)}
        empty={
          <NoSessions
            filtered={filtered}
            onShowAll={() => change({ childId: undefined, subjectId: undefined })}
          />
        }
      />
    </Screen>
  );
  const detail = openId ? (
    <TranscriptView key={openId} id={openId} />
  ) : (
    <Screen>
      <EmptyState scene="sessions" title={t('choose.title')} message={t('choose.message')} />
    </Screen>
  );

  return <Split list={list} detail={browsing && detail} />;
}

const useStyles = makeStyles(({ space }) => ({
  filters: { gap: space.sm, paddingTop: space.md, paddingBottom: space.sm },
}));
