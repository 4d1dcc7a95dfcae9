import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/feedback/Pill';
import { IconDisc } from '@/components/layout/IconDisc';
import type { Tally, WeekSummary } from '@/schemas/summary';

import { SummaryCard } from './SummaryCard';
import { SummaryRow } from './SummaryRow';

type Props = { summary: WeekSummary };

const MEASURES = [
  { key: 'sessions', icon: 'message-circle', tone: 'blue', of: (tally: Tally) => tally.sessions },
  { key: 'minutes', icon: 'clock', tone: 'amber', of: (tally: Tally) => tally.minutes },
  { key: 'alone', icon: 'star', tone: 'green', of: (tally: Tally) => tally.outcomes.solved_alone },
] as const;

export function WeekChange({ summary: { total, weekBefore, laterWeek } }: Props) {
  const { t } = useTranslation('summary');

  // Less is grey, not red: a quiet week is no failure.
  function pillFor(change: number) {
    if (change > 0) return <Pill tone="green" icon="trending-up" label={`+${change}`} />;
    if (change < 0) return <Pill icon="trending-down" label={`−${-change}`} />;
    return <Pill label={t('change.same')} />;
  }

  return (
    <SummaryCard title={t('change.title')} note={laterWeek ? undefined : t('change.unfinished')}>
      {MEASURES.map(({ key, icon, tone, of }) => (
        <SummaryRow
          key={key}
          leading={<IconDisc soft tile icon={icon} tone={tone} size={40} />}
          title={t(key)}
          subtitle={t(of(total) === of(weekBefore) ? 'change.still' : 'change.figures', {
            now: of(total),
            before: of(weekBefore),
          })}
          trailing={pillFor(of(total) - of(weekBefore))}
        />
      ))}
    </SummaryCard>
  );
}
