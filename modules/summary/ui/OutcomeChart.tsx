import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OUTCOME_LOOK } from '@/components/feedback/OutcomeBadge';
import { IconDisc } from '@/components/layout/IconDisc';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';
import { OUTCOMES } from '@/schemas/sessions';
import type { Tally } from '@/schemas/summary';

import { OutcomeRing } from './OutcomeRing';
import { SummaryCard } from './SummaryCard';

type Props = { tally: Tally };

export function OutcomeChart({ tally }: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['summary', 'common']);
  const entries = OUTCOMES.map((outcome) => ({
    look: OUTCOME_LOOK[outcome],
    name: t(`common:outcomes.${outcome}`),
    count: tally.outcomes[outcome],
  }));

  return (
    <SummaryCard title={t('chart.title')} note={t('chart.note')}>
      <View
        accessible
        role="img"
        aria-label={entries.map(({ name, count }) => `${name}: ${count}`).join(', ')}
        style={styles.chart}
      >
        <OutcomeRing tally={tally} />
        <View style={styles.legend}>
          {entries.map(({ look, name, count }) => (
            <View key={name} style={styles.entry}>
              <IconDisc soft size={30} {...look} />
              <Text variant="secondary" style={styles.name}>
                {name}
              </Text>
              <Text variant="strong">{count}</Text>
            </View>
          ))}
        </View>
      </View>
    </SummaryCard>
  );
}

const useStyles = makeStyles(({ space }) => ({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  legend: { flexGrow: 1, flexBasis: 160, gap: space.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
}));
