import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { useFamily } from '@/modules/auth/data/useFamily';

import { planOf } from '../logic/plan';

/** For the parent whose child has just asked them to unlock more sessions. */
export function PlanReminder() {
  const { t } = useTranslation('billing');
  const family = useFamily().data;
  const stage = family && planOf(family).stage;
  if (stage !== 'trialOver' && stage !== 'expired') return null;

  return (
    <Notice
      tone="violet"
      icon="lock"
      title={t(`summary.${stage}`)}
      message={t('blocked')}
      action={{ label: t('unlock'), onPress: () => router.navigate('/parent/subscription') }}
    />
  );
}
