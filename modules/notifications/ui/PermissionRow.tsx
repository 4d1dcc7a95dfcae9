import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/settings/LinkRow';
import { useServices } from '@/lib/services';
import { showToast } from '@/state/toast';

import { usePushPermission } from '../data/usePushPermission';

export function PermissionRow() {
  const { t } = useTranslation('notifications');
  const { links } = useServices();
  const { permission = 'undetermined', ask } = usePushPermission();
  const granted = permission === 'granted';
  const canAsk = permission === 'undetermined';

  async function openSettings() {
    const { status } = await links.openSettings();
    if (status === 'failed') showToast(t('device.settingsFailed'), 'error');
  }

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
