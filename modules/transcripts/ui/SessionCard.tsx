import { useTranslation } from 'react-i18next';

import { SubjectDrawing } from '@/components/art/SubjectDrawing';
import { ListCard } from '@/components/layout/ListCard';
import { useSubjectName } from '@/lib/i18n/useSubjectName';
import type { SessionDetails } from '@/schemas/transcripts';

import { SessionPills } from './SessionPills';

type Props = { session: SessionDetails; when: string; selected?: boolean; onPress: () => void };

export function SessionCard({ session, when, ...card }: Props) {
  const { t } = useTranslation('transcripts');
  const subjectName = useSubjectName();
  return (
    <ListCard
      {...card}
      leading={<SubjectDrawing subjectKey={session.subject.key} size={44} />}
      title={session.question || t('noQuestion')}
      subtitle={[session.childName, subjectName(session.subject), when].join('\u00A0· ')}
    >
      <SessionPills session={session} />
    </ListCard>
  );
}
