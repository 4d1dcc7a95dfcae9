import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { useFormat } from '@/lib/i18n/useFormat';

import { useAlerts } from '../data/useAlerts';

export function SafetyAlerts() {
  const { t } = useTranslation('transcripts');
  const format = useFormat();
  return useAlerts().data?.map(({ sessionId, childName, raisedAt }) => (
    <Notice
      key={sessionId}
      tone="red"
      icon="heart"
      title={t('alert.title', { name: childName })}
      message={t('alert.message', { time: format.dateTime(raisedAt) })}
      action={{
        label: t('alert.action'),
        onPress: () => router.navigate(`/parent/transcript/${sessionId}`),
      }}
    />
  ));
}
