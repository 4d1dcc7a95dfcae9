import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { Button } from '@/components/forms/Button';
import { useIsTablet } from '@/lib/theme';
import { useHandOver } from '@/modules/auth/data/useHandOver';

export function HandOverButton() {
  const { t } = useTranslation('children');
  const [asking, setAsking] = useState(false);
  const handOver = useHandOver();
  return (
    <>
      <Button
        label={t('handOver.action')}
        icon="smile"
        variant="glass"
        onPress={() => setAsking(true)}
        style={useIsTablet() && styles.fitted}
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

const styles = StyleSheet.create({ fitted: { alignSelf: 'flex-start' } });
