import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadingState } from '@/components/feedback/LoadingState';
import { Button } from '@/components/forms/Button';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/lib/connection';

import { useCheckout } from '../data/useCheckout';
import { useProducts } from '../data/useProducts';
import { STORE } from '../logic/store';
import { CheckoutNotice } from './CheckoutNotice';
import { Prices } from './Prices';
import { StoreUnavailable } from './StoreUnavailable';

export function Offer() {
  const { t } = useTranslation('billing');
  const online = useIsOnline();
  const checkout = useCheckout();
  const { data: products = [], isFetching, refetch } = useProducts();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = products.find(({ id }) => id === chosenId) ?? products.at(0);

  return (
    <Card style={styles.card}>
      {chosen && <Prices products={products} chosenId={chosen.id} onChoose={setChosenId} />}
      {!chosen && (isFetching ? <LoadingState /> : <StoreUnavailable onRetry={() => refetch()} />)}
      <CheckoutNotice checkout={checkout} />
      {chosen && (
        <>
          <Button
            tone="violet"
            label={t('subscribe')}
            busy={checkout.busy && !checkout.restoring}
            disabled={!online || checkout.busy || Boolean(checkout.retry)}
            onPress={() => checkout.purchase(chosen.id)}
          />
          <Text variant="secondary" color="muted" center>
            {t(`periods.${chosen.period}.terms`, { price: chosen.price, store: STORE.name })}
          </Text>
        </>
      )}
      <Button
        compact
        variant="plain"
        tone="violet"
        label={t('restorePurchase')}
        busy={checkout.restoring}
        disabled={checkout.busy}
        onPress={checkout.restore}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
