import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MessageList } from '@/components/chat/MessageList';
import { makeStyles } from '@/lib/theme';
import type { Message } from '@/schemas/sessions';
import type { Draft } from '@/state/drafts';

import { useLessonLanguage } from '../../data/useLessonLanguage';
import { useReadAloud } from '../../data/useReadAloud';
import { appendNew } from '../../logic/chat';
import { asMessage } from '../../logic/draft';
import { HonestyNote } from '../HonestyNote';
import { ListenButton } from '../ListenButton';

type Props = { sessionId?: string; messages: Message[]; outgoing?: Draft; footer?: ReactElement };

export function Conversation({ sessionId, messages, outgoing, footer }: Props) {
  const styles = useStyles();
  const language = useLessonLanguage();
  const { readingId, toggle } = useReadAloud();

  const shown = useMemo(
    () => (outgoing ? appendNew(messages, [asMessage(outgoing, language)]) : messages),
    [messages, outgoing, language]
  );
  const renderActions = useCallback(
    (reply: Message) => (
      <ListenButton reading={reply.id === readingId} onPress={() => toggle(reply)} />
    ),
    [readingId, toggle]
  );

  return (
    <MessageList
      reader="child"
      sessionId={sessionId}
      messages={shown}
      renderActions={renderActions}
      header={<HonestyNote />}
      footer={footer && <View style={styles.footer}>{footer}</View>}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({ footer: { paddingBottom: space.md } }));
