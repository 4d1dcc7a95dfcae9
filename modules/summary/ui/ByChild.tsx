import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/layout/Avatar';
import { Text } from '@/components/Text';
import { useSubjectName } from '@/lib/i18n/useSubjectName';
import { OutcomeCounts } from '@/modules/children/ui/OutcomeCounts';
import type { WeekSummary } from '@/schemas/summary';

import { helpedIn } from '../logic/tally';
import { SummaryCard } from './SummaryCard';
import { TallyRow } from './TallyRow';

type Props = { summary: WeekSummary };

export function ByChild({ summary: { perChild, total } }: Props) {
  const { t } = useTranslation('summary');
  const subjectName = useSubjectName();
  return (
    <SummaryCard title={t('byChild')}>
      {perChild.map((child) => (
        <TallyRow
          key={child.childId}
          leading={<Avatar name={child.name} size={40} />}
          name={child.name}
          tally={child}
          total={total}
        >
          <OutcomeCounts
            alone={child.outcomes.solved_alone}
            help={helpedIn(child)}
            unfinished={child.outcomes.abandoned}
          />
          <Text variant="secondary" color="muted">
            {child.perSubject
              .map(({ subject, sessions }) => `${subjectName(subject)}\u00A0(${sessions})`)
              .join(', ')}
          </Text>
        </TallyRow>
      ))}
    </SummaryCard>
  );
}
