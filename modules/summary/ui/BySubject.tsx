import { useTranslation } from 'react-i18next';

import { SubjectDrawing } from '@/components/art/SubjectDrawing';
import { useSubjectName } from '@/lib/i18n/useSubjectName';
import type { WeekSummary } from '@/schemas/summary';

import { SummaryCard } from './SummaryCard';
import { TallyRow } from './TallyRow';

type Props = { summary: WeekSummary };

export function BySubject({ summary: { perSubject, total } }: Props) {
  const { t } = useTranslation('summary');
  const subjectName = useSubjectName();
  return (
    <SummaryCard title={t('bySubject')}>
      {perSubject.map(({ subject, ...tally }) => (
        <TallyRow
          key={subject.id}
          leading={<SubjectDrawing subjectKey={subject.key} size={40} />}
          name={subjectName(subject)}
          tally={tally}
          total={total}
        />
      ))}
    </SummaryCard>
  );
}
