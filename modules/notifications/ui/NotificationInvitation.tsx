import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { closeNotificationInvitation, usePreferences } from '@/state/preferences';

import { usePushPermission } from '../data/usePushPermission';

/** Gives the reason before the system asks, since iOS asks only once. */
export function NotificationInvitation() {
  const { t } = useTranslation('notifications');
  const { permission, ask } = usePushPermission();
  const closed = usePreferences((preferences) => preferences.notificationInvitationClosed);
  if (closed || permission !== 'undetermined') return null;

  return (
    <Notice
      tone="green"
      icon="bell"
      title={t('invitation.title')}
      message={t('invitation.message')}
      action={{ label: t('turnOn'), onPress: () => ask().then(closeNotificationInvitation) }}
      onClose={closeNotificationInvitation}
    />
  );
}
