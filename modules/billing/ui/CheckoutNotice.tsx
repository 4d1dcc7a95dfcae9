import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Notice } from '@/components/feedback/Notice';
import { isApiError } from '@/lib/api';

import type { Checkout } from '../data/useCheckout';
import { STORE } from '../logic/store';

type Props = { checkout: Checkout };

export function CheckoutNotice({ checkout: { busy, setback, error, retry } }: Props) {
  const { t } = useTranslation(['billing', 'common']);
  // Settings stays mounted under the purchase screen, and would announce its purchase as held.
  const covered = !useIsFocused();
  if (busy || covered) return null;
  if (retry) {
    return (
      <Notice
        tone="amber"
        icon="clock"
        title={t('held.title')}
        message={t('held.message')}
        action={{ label: t('common:retry'), onPress: retry }}
      />
    );
  }
  if (setback) {
    const tone = setback === 'refused' ? 'red' : 'amber';
    return <Notice tone={tone} message={t(`setbacks.${setback}`, { store: STORE.name })} />;
  }
  // Any other failure left the receipt held, and a later try has since gone through.
  return isApiError(error, 'invalid_input') ? <ErrorNotice error={error} /> : null;
}
