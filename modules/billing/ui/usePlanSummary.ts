import { useTranslation } from 'react-i18next';

import { useFormat } from '@/lib/i18n/useFormat';
import { TRIAL_SESSIONS } from '@/schemas/limits';

import type { Plan } from '../logic/plan';

/** Where the family stands, in one line. */
export function usePlanSummary(plan: Plan): string {
  const { t } = useTranslation('billing');
  const format = useFormat();
  switch (plan.stage) {
    case 'trial':
      return t('summary.trial', { count: plan.sessionsLeft, total: TRIAL_SESSIONS });
    case 'active':
      return t('summary.active', { date: format.date(plan.renewsAt) });
    default:
      return t(`summary.${plan.stage}`);
  }
}
