import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { Button } from '@/components/forms/Button';
import { useHandOver } from '@/modules/auth/data/useHandOver';

export function HandOverButton() {
  const { t } = useTranslation('children');
  const [asking, setAsking] = useState(false);
  const handOver = useHandOver();
  return (
    <>
      <Button
        compact
        label={t('handOver.action')}
        icon="smile"
        variant="glass"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        icon="smile"
        title={t('handOver.title')}
        message={t('handOver.message')}
        confirmLabel={t('handOver.confirm')}
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          return handOver();
        }}
      />
    </>
  );
}
