import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/settings/LinkRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { useLinks } from '@/components/useLinks';

import { useExport } from '../data/useExport';

export function HelpGroup() {
  const { t } = useTranslation('settings');
  const { openLegalPage } = useLinks();
  const download = useExport();
  return (
    <SettingsGroup title={t('groups.help')}>
      <LinkRow
        icon="life-buoy"
        label={t('support.title')}
        description={t('support.description')}
        onPress={() => router.navigate('/parent/support')}
      />
      <LinkRow
        external
        icon="shield"
        label={t('privacy')}
        onPress={() => openLegalPage('privacy')}
      />
      <LinkRow
        external
        icon="file-text"
        label={t('terms')}
        onPress={() => openLegalPage('terms')}
      />
      <LinkRow
        icon="download"
        label={t('export.label')}
        description={t(download.isPending ? 'export.preparing' : 'export.description')}
        disabled={download.isPending}
        onPress={() => download.run()}
      />
    </SettingsGroup>
  );
}
