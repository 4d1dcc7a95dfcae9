import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/lib/services';
import { useAction } from '@/lib/useAction';
import { showToast } from '@/state/toast';

import { heldReceiptQuery, verifyReceipt } from './receipts';

export type Checkout = ReturnType<typeof useCheckout>;

/** Buying and restoring both get a receipt from the store, and then have the backend verify it. */
export function useCheckout() {
  const { t } = useTranslation('billing');
  const { billing, haptics } = useServices();
  const heldReceipt = useQuery(heldReceiptQuery).data;

  const verification = useAction({
    mutationFn: verifyReceipt,
    onSuccess: () => {
      haptics.play('success');
      showToast(t('confirmed'));
    },
  });
  const order = useAction({
    mutationFn: async (wish: { productId: string } | 'restore') => {
      const answer = await (wish === 'restore'
        ? billing.restore()
        : billing.purchase(wish.productId));
      if (!('receipt' in answer)) return answer.status;
      await verification.mutateAsync(answer.receipt);
      return null;
    },
  });

  return {
    busy: order.isPending || verification.isPending,
    restoring: order.isPending && order.variables === 'restore',
    /** Why the store gave no receipt. */
    setback: order.data,
    error: verification.error,
    purchase: (productId: string) => order.run({ productId }),
    restore: () => order.run('restore'),
    /** Present while a purchase is waiting to be verified. */
    retry: heldReceipt ? () => verification.run(heldReceipt) : undefined,
  };
}
