import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/forms/Button';
import { makeStyles } from '@/lib/theme';

import { useCheckout } from '../data/useCheckout';
import { CheckoutNotice } from './CheckoutNotice';

export function PlanActions() {
  const styles = useStyles();
  const { t } = useTranslation('billing');
  const checkout = useCheckout();
  return (
    <>
      <CheckoutNotice checkout={checkout} />
      <View style={styles.buttons}>
        <Button
          compact
          tone="violet"
          label={t('purchase')}
          disabled={Boolean(checkout.retry)}
          style={styles.button}
          onPress={() => router.navigate('/parent/subscription')}
        />
        <Button
          compact
          variant="soft"
          tone="violet"
          label={t('restore')}
          busy={checkout.busy}
          style={styles.button}
          onPress={checkout.restore}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
