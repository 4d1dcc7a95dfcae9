import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/settings/LinkRow';
import { useLinks } from '@/components/useLinks';

import { usePushPermission } from '../data/usePushPermission';

export function PermissionRow() {
  const { t } = useTranslation('notifications');
  const { openSettings } = useLinks();
  const { permission = 'undetermined', ask } = usePushPermission();
  const granted = permission === 'granted';
  const canAsk = permission === 'undetermined';

  return (
    <LinkRow
      icon={granted ? 'bell' : 'bell-off'}
      tone={granted ? 'green' : 'amber'}
      label={t('device.label')}
      description={t(`device.${permission}`)}
      value={t(canAsk ? 'turnOn' : 'device.openSettings')}
      external={!canAsk}
      onPress={canAsk ? ask : openSettings}
    />
  );
}
