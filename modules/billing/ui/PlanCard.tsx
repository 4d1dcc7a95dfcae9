import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/feedback/Pill';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Card } from '@/components/layout/Card';
import { IconDisc } from '@/components/layout/IconDisc';
import { Text } from '@/components/Text';
import { makeStyles, useIsTablet } from '@/lib/theme';
import { TRIAL_SESSIONS } from '@/schemas/limits';

import { blocksSessions, isSubscribed, type Plan } from '../logic/plan';
import { ManageButton } from './ManageButton';
import { PlanActions } from './PlanActions';
import { usePlanSummary } from './usePlanSummary';

type Props = { plan: Plan };

const BADGES = {
  trial: { status: 'trial', tone: 'violet' },
  trialOver: { status: 'trialOver', tone: 'amber' },
  active: { status: 'active', tone: 'green' },
  renewing: { status: 'active', tone: 'green' },
  expired: { status: 'expired', tone: 'amber' },
} as const;

export function PlanCard({ plan }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('billing');
  const summary = usePlanSummary(plan);
  const { status, tone } = BADGES[plan.stage];
  const subscribed = isSubscribed(plan);
  const isTablet = useIsTablet();
  const half = [styles.half, isTablet && styles.equal];

  return (
    <Card aria-label={t('title')} style={isTablet && styles.sideBySide}>
      <View style={half}>
        <View style={styles.head}>
          <IconDisc icon="award" tone="violet" soft={!subscribed} tile />
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <Text role="heading" variant="cardTitle">
                {t('title')}
              </Text>
              <Pill label={t(`status.${status}`)} tone={tone} />
            </View>
            <Text variant="secondary" color="muted">
              {summary}
            </Text>
          </View>
        </View>
        {plan.stage === 'trial' && (
          <ProgressBar
            label={summary}
            value={plan.sessionsLeft}
            max={TRIAL_SESSIONS}
            tone="violet"
          />
        )}
        {blocksSessions(plan) && <Text variant="secondary">{t('blocked')}</Text>}
      </View>
      <View style={half}>{subscribed ? <ManageButton /> : <PlanActions />}</View>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.xxl * 2 },
  half: { gap: space.md },
  equal: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
