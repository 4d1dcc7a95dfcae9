import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { after, MINUTE, type Clock } from '../../clock.ts';
import { callService, unexpectedAnswer } from '../service-call.ts';
import { addressSetting, appleKeySetting } from '../service-settings.ts';
import type { Store, StoreEnvironment, Subscription } from './store.ts';

export const appStoreSettingsSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string('the app’s bundle id'),
  APP_STORE_ISSUER_ID: z.string('the issuer id from App Store Connect'),
  APP_STORE_KEY_ID: z.string('the id of the In-App Purchase key'),
  APP_STORE_KEY_FILE: appleKeySetting,
  APP_STORE_URL: addressSetting('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_URL: addressSetting('https://api.storekit-sandbox.apple.com'),
});
type AppStoreSettings = z.infer<typeof appStoreSettingsSchema>;

const ACTIVE = 1;
const IN_GRACE = 4;

// No signature is checked: Apple's own arrive over TLS, and the app's only names what to ask for.
const signed = <Payload extends z.ZodType>(payload: Payload) =>
  z
    .string()
    .transform((jws): unknown => decodeJwt(jws))
    .pipe(payload);

const appleIdSchema = z.string().regex(/^\d{1,40}$/);
const receiptSchema = signed(
  z.object({ transactionId: appleIdSchema, originalTransactionId: appleIdSchema.optional() })
);

const lastTransactionSchema = z.object({
  status: z.int(),
  originalTransactionId: appleIdSchema,
  signedTransactionInfo: signed(
    z.object({
      bundleId: z.string(),
      productId: z.string(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
    })
  ),
  signedRenewalInfo: signed(z.object({ gracePeriodExpiresDate: z.number().optional() })).optional(),
});
const statusesSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

function toSubscription(
  last: z.infer<typeof lastTransactionSchema>,
  environment: StoreEnvironment
): Subscription {
  const { productId, expiresDate, revocationDate } = last.signedTransactionInfo;
  const isInGrace = last.status === IN_GRACE;
  const graceEnd = isInGrace ? last.signedRenewalInfo?.gracePeriodExpiresDate : undefined;
  return {
    storeTransactionId: last.originalTransactionId,
    environment,
    productId,
    status: (last.status === ACTIVE || isInGrace) && !revocationDate ? 'active' : 'expired',
    expiresAt: new Date(revocationDate ?? graceEnd ?? expiresDate),
  };
}

export function createAppStore(settings: AppStoreSettings, clock: Clock): Store {
  const urls = { production: settings.APP_STORE_URL, sandbox: settings.APP_STORE_SANDBOX_URL };

  async function ask(id: string, environment: StoreEnvironment) {
    const now = clock.now();
    const token = await new SignJWT({ bid: settings.APP_STORE_BUNDLE_ID })
      .setProtectedHeader({ alg: 'ES256', kid: settings.APP_STORE_KEY_ID, typ: 'JWT' })
      .setIssuer(settings.APP_STORE_ISSUER_ID)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(now)
      .setExpirationTime(after(now, 5 * MINUTE))
      .sign(settings.APP_STORE_KEY_FILE);
    return callService(`${urls[environment]}/inApps/v1/subscriptions/${id}`, {
      headers: { Authorization: `Bearer ${token}` },
    });
  }

  async function read(response: Response, id: string, environment: StoreEnvironment) {
    if (response.status === 400 || response.status === 404) return undefined;
    if (!response.ok) throw unexpectedAnswer('The App Store', response.status);
    // Apple lists all of the customer's subscriptions to the app, not only the one asked for.
    const subscriptions = statusesSchema
      .parse(await response.json())
      .data.flatMap((group) => group.lastTransactions)
      .filter((last) => last.signedTransactionInfo.bundleId === settings.APP_STORE_BUNDLE_ID)
      .map((last) => toSubscription(last, environment));
    return subscriptions.find((each) => each.storeTransactionId === id) ?? subscriptions[0];
  }

  return {
    idIn(receipt) {
      try {
        const { transactionId, originalTransactionId } = receiptSchema.parse(receipt);
        return originalTransactionId ?? transactionId;
      } catch {
        return undefined;
      }
    },

    async find(id, environment) {
      if (environment) return read(await ask(id, environment), id, environment);

      // App Review buys in the sandbox, and production answers 401 until the app is approved.
      const production = await ask(id, 'production');
      const inSandbox = [401, 404].includes(production.status)
        ? await read(await ask(id, 'sandbox'), id, 'sandbox')
        : undefined;
      return inSandbox ?? read(production, id, 'production');
    },
  };
}
