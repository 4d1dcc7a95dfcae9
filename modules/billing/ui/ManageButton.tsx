import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { useLinks } from '@/components/useLinks';

import { STORE } from '../logic/store';

export function ManageButton() {
  const { t } = useTranslation('billing');
  const { openPage } = useLinks();
  return (
    <Button
      compact
      variant="soft"
      tone="violet"
      icon="external-link"
      label={t('manage')}
      onPress={() => openPage(STORE.manageUrl)}
    />
  );
}
