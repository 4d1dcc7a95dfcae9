import { queryOptions, skipToken } from '@tanstack/react-query';

import { api, isApiError, unwrap } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import type { StoreReceipt } from '@/lib/services';
import { showSaved } from '@/modules/auth/data/useFamily';

/** Paid for, but not yet verified. Like any query, it outlasts a restart and not a sign-out. */
export const heldReceiptQuery = queryOptions<StoreReceipt | null>({
  queryKey: ['held-receipt'],
  queryFn: skipToken,
});

const hold = (receipt: StoreReceipt | null) =>
  queryClient.setQueryData(heldReceiptQuery.queryKey, receipt);

/** Holds the receipt until the backend has either accepted or refused it. */
export async function verifyReceipt(receipt: StoreReceipt) {
  hold(receipt);
  try {
    await showSaved(await unwrap(api.billing.verify.$post({ json: receipt })));
    hold(null);
  } catch (error) {
    if (isApiError(error, 'invalid_input', 'signed_out')) hold(null);
    throw error;
  }
}

export async function verifyHeldReceipt() {
  const receipt = queryClient.getQueryData(heldReceiptQuery.queryKey);
  if (receipt) await verifyReceipt(receipt);
}
