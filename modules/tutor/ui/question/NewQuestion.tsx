import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import type { SubjectLabel } from '@/schemas/subjects';
import { useOutgoing } from '@/state/drafts';

import { useAsk } from '../../data/useAsk';
import { useDraftPlace } from '../../data/useDraftPlace';
import { useProfile } from '../../data/useProfile';
import { Conversation } from '../chat/Conversation';
import { Thinking } from '../chat/Thinking';
import { Composer } from '../composer/Composer';
import { HonestyNote } from '../HonestyNote';
import { SubjectHeader } from '../SubjectHeader';
import { Invitation } from './Invitation';
import { StartBar } from './StartBar';
import { StillOpenNote } from './StillOpenNote';

type Props = { subject: SubjectLabel };

export function NewQuestion({ subject }: Props) {
  const { t } = useTranslation('tutor', { keyPrefix: 'ask' });
  const place = useDraftPlace('ask', subject.id);
  const sender = useAsk(place, subject);
  const question = useOutgoing(place) ?? sender.delivered?.draft;
  const open = useProfile()?.openSession;

  // From Start on, this already looks like the chat that is about to take its place.
  if (question) {
    return (
      <Screen header={<SubjectHeader subject={subject} />} scroll={false}>
        <Conversation messages={[]} outgoing={question} footer={<Thinking />} />
        {sender.delivered && <Redirect href={`/child/chat/${sender.delivered.sessionId}`} />}
      </Screen>
    );
  }
  return (
    <Screen
      header={<SubjectHeader subject={subject} subtitle={t('title')} />}
      footer={<StartBar place={place} sender={sender} />}
    >
      {open && <StillOpenNote sessionId={open.id} />}
      <Invitation />
      <Card>
        <Composer place={place} subjectKey={subject.key} />
      </Card>
      <HonestyNote />
    </Screen>
  );
}
