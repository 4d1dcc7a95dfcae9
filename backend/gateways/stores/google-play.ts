import { z } from 'zod';
import type { Clock } from '../../clock.ts';
import { createGoogleCaller, googleAccountSetting } from '../google-account.ts';
import { unexpectedAnswer } from '../service-call.ts';
import { addressSetting } from '../service-settings.ts';
import type { Store, Subscription } from './store.ts';

export const googlePlaySettingsSchema = z.object({
  GOOGLE_PLAY_PACKAGE: z.string('the app’s package name'),
  GOOGLE_PLAY_KEY_FILE: googleAccountSetting,
  GOOGLE_PLAY_URL: addressSetting('https://androidpublisher.googleapis.com'),
});
type GooglePlaySettings = z.infer<typeof googlePlaySettingsSchema>;

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// It becomes a segment of the address, so it holds nothing that could lead elsewhere.
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,2047}$/;
const NO_SUCH_PURCHASE = [400, 404, 410];

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

function statusOf(state: string, isPaidAhead: boolean): Subscription['status'] {
  switch (state) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'active';
    case 'SUBSCRIPTION_STATE_CANCELED':
      return isPaidAhead ? 'active' : 'expired';
    case 'SUBSCRIPTION_STATE_PENDING':
      return 'pending';
    default:
      return 'expired';
  }
}

export function createGooglePlay(settings: GooglePlaySettings, clock: Clock): Store {
  const call = createGoogleCaller(settings.GOOGLE_PLAY_KEY_FILE, SCOPE, clock);
  const purchases = `${settings.GOOGLE_PLAY_URL}/androidpublisher/v3/applications/${settings.GOOGLE_PLAY_PACKAGE}/purchases`;

  async function acknowledge(productId: string, token: string) {
    const url = `${purchases}/subscriptions/${productId}/tokens/${token}:acknowledge`;
    const response = await call(url, {});
    if (!response.ok) throw unexpectedAnswer('Google Play', response.status);
  }

  return {
    idIn: (receipt) => (PURCHASE_TOKEN.test(receipt) ? receipt : undefined),

    async find(token) {
      const response = await call(`${purchases}/subscriptionsv2/tokens/${token}`);
      if (NO_SUCH_PURCHASE.includes(response.status)) return undefined;
      if (!response.ok) throw unexpectedAnswer('Google Play', response.status);

      const purchase = purchaseSchema.parse(await response.json());
      // Around a change of plan, the old and the new product are both listed.
      const [item] = purchase.lineItems.toSorted(
        (a, b) => Number(b.expiryTime ?? 0) - Number(a.expiryTime ?? 0)
      );
      if (!item) return undefined;

      const now = clock.now();
      const { productId, expiryTime: expiresAt = now } = item;
      const isNew = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        storeTransactionId: token,
        environment: purchase.testPurchase ? 'sandbox' : 'production',
        productId,
        status: statusOf(purchase.subscriptionState, expiresAt > now),
        expiresAt,
        replaces: purchase.linkedPurchaseToken,
        acknowledge: isNew ? () => acknowledge(productId, token) : undefined,
      };
    },
  };
}
