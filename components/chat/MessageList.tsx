import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { makeStyles } from '@/lib/theme';

import type { ChatMessage, Reader } from './chat-message';
import { ChildMessage } from './ChildMessage';
import { PhotoViewer } from './PhotoViewer';
import { ReportSheet } from './ReportSheet';
import { TutorMessage } from './TutorMessage';
import { useFollowNewest } from './useFollowNewest';

type Props = {
  /** Without one, as for a question that is still on its way, nothing can be reported. */
  sessionId?: string;
  messages: ChatMessage[];
  /** A child follows the newest message. A parent reads from the top, with times and verdicts. */
  reader: Reader;
  childName?: string;
  header?: ReactElement;
  footer?: ReactElement;
  /** More buttons under each of the tutor's replies. */
  renderActions?: (reply: ChatMessage) => ReactNode;
};

const idOf = ({ id }: ChatMessage) => id;
const roleOf = ({ role }: ChatMessage) => role;

export function MessageList(props: Props) {
  const { sessionId, messages, reader, childName, header, footer, renderActions } = props;
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const [enlarged, setEnlarged] = useState<ChatMessage | null>(null);
  const [reported, setReported] = useState<ChatMessage | null>(null);
  // What comes under the messages is the news, unless there is a solution to read first.
  const newest = footer && !messages.at(-1)?.solution ? messages.length : messages.length - 1;
  const { onViewportLayout, listProps } = useFollowNewest(newest, reader === 'child');

  const [countAtOpening] = useState(messages.length);
  const arrived = messages.length > countAtOpening ? messages.at(-1) : undefined;
  useAnnouncement(arrived?.role === 'tutor' ? arrived.text : undefined);

  const renderItem = useCallback(
    ({ item }: { item: ChatMessage }) =>
      item.role === 'child' ? (
        <ChildMessage message={item} reader={reader} name={childName} onOpenPhoto={setEnlarged} />
      ) : (
        <TutorMessage
          message={item}
          reader={reader}
          actions={renderActions?.(item)}
          onReport={setReported}
        />
      ),
    [reader, childName, renderActions]
  );

  return (
    <View style={styles.fill} onLayout={onViewportLayout}>
      <FlashList
        {...listProps}
        role="log"
        aria-label={t('conversation')}
        tabIndex={0}
        data={messages}
        keyExtractor={idOf}
        getItemType={roleOf}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {enlarged && <PhotoViewer message={enlarged} onClose={() => setEnlarged(null)} />}
      {sessionId && reported ? (
        <ReportSheet
          sessionId={sessionId}
          messageId={reported.id}
          onClose={() => setReported(null)}
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fill: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  header: { paddingBottom: space.lg },
}));
