import { after, DAY, type Clock } from '../../backend/clock.ts';
import { MONTHLY_PRODUCT } from '../../backend/gateways/stores/index.ts';
import type { Store, Stores, Subscription } from '../../backend/gateways/stores/store.ts';

const RECEIPT = /^sandbox:[\da-f-]{36}$/i;
const PERIOD = 30 * DAY;

/** Sells to anyone with a `sandbox:<uuid>` receipt on iOS, and renews until told otherwise. */
export function createSandboxStore(clock: Clock) {
  const sold = new Map<string, Pick<Subscription, 'status' | 'expiresAt'>>();
  let isReachable = true;

  const ios: Store = {
    idIn: (receipt) => (RECEIPT.test(receipt) ? receipt : undefined),
    find(id) {
      if (!isReachable) return Promise.reject(new Error('The sandbox store is switched off.'));
      let state = sold.get(id);
      if (!state || (state.status === 'active' && state.expiresAt <= clock.now())) {
        state = { status: 'active', expiresAt: after(clock.now(), PERIOD) };
        sold.set(id, state);
      }
      return Promise.resolve({
        ...state,
        storeTransactionId: id,
        environment: 'sandbox',
        productId: MONTHLY_PRODUCT,
      });
    },
  };

  return {
    stores: { ios, productIds: [MONTHLY_PRODUCT] } satisfies Stores,
    /** Ends that receipt's subscription, or every one. The backend learns at its next check. */
    expire(receipt?: string) {
      for (const id of receipt ? [receipt] : sold.keys()) {
        sold.set(id, { status: 'expired', expiresAt: clock.now() });
      }
    },
    setReachable(reachable: boolean) {
      isReachable = reachable;
    },
  };
}
