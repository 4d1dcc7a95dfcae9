import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';

export function EmailInvitation() {
  const { t } = useTranslation('settings');
  return (
    <Notice
      icon="mail"
      title={t('email.invitation.title')}
      message={t('email.invitation.message')}
      action={{
        label: t('email.invitation.action'),
        onPress: () => router.navigate('/parent/email'),
      }}
    />
  );
}
