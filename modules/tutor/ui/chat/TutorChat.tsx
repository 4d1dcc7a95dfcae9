import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { useIsOnline } from '@/lib/connection';
import { makeStyles } from '@/lib/theme';
import { useOutgoing } from '@/state/drafts';

import { useChatActions } from '../../data/useChatActions';
import { useDraftPlace } from '../../data/useDraftPlace';
import { starterLanguageOf, type Chat } from '../../logic/chat';
import { Composer } from '../composer/Composer';
import { SendFailure } from '../SendFailure';
import { SubjectHeader } from '../SubjectHeader';
import { Conversation } from './Conversation';
import { DoneButton } from './DoneButton';
import { FinishingCard } from './FinishingCard';
import { NextSteps } from './NextSteps';
import { Progress } from './Progress';
import { Starters } from './Starters';
import { Thinking } from './Thinking';
import { useKeyboardCrowdsOut } from './useKeyboardCrowdsOut';

type Props = { chat: Chat };

export function TutorChat({ chat }: Props) {
  const styles = useStyles();
  const { subject, session, messages } = chat;
  const online = useIsOnline();
  const headerHidden = useKeyboardCrowdsOut('header');
  const place = useDraftPlace('chat', session.id);
  const { sender, reveal, finish } = useChatActions(place, chat);
  const outgoing = useOutgoing(place);
  const thinking = outgoing !== undefined || reveal.isPending;
  const open = session.outcome === null;
  const starterLanguage = open && online && starterLanguageOf(messages);

  function showAnswer() {
    sender.dismissError();
    reveal.run();
  }

  function afterMessages() {
    if (session.outcome) return <FinishingCard outcome={session.outcome} place={place} />;
    if (thinking) return <Thinking />;
    if (!online) return undefined;
    if (reveal.error) {
      return <SendFailure error={reveal.error} onRetry={showAnswer} />;
    }
    if (!sender.error) return undefined;
    return <SendFailure error={sender.error} onRetry={sender.send} />;
  }

  const send = { onPress: sender.send, waiting: thinking };
  return (
    <Screen
      scroll={false}
      header={
        !headerHidden && (
          <>
            <SubjectHeader subject={subject} actions={open && <DoneButton finish={finish} />} />
            {open && (
              <Progress session={session} waiting={thinking || !online} onReveal={showAnswer} />
            )}
          </>
        )
      }
      footer={
        <View style={styles.footer}>
          {open ? (
            <Composer place={place} subjectKey={subject.key} send={send} />
          ) : (
            <NextSteps subjectId={subject.id} />
          )}
        </View>
      }
    >
      <Conversation
        sessionId={session.id}
        messages={messages}
        outgoing={outgoing}
        footer={afterMessages()}
      />
      {starterLanguage && (
        <Starters
          place={place}
          language={starterLanguage}
          waiting={thinking}
          onSend={sender.send}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  footer: { paddingHorizontal: space.md, paddingVertical: space.sm },
}));
