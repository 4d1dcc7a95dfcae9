import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { useOpenPage } from '@/components/useOpenPage';

import { STORE } from '../logic/store';

export function ManageButton() {
  const { t } = useTranslation('billing');
  const { openPage } = useOpenPage();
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
