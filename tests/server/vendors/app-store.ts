import { generateKeyPairSync } from 'node:crypto';
import { Hono } from 'hono';
import { SignJWT } from 'jose';
import { afterEach } from 'vitest';
import { after, DAY } from '../../../backend/clock.ts';
import { MONTHLY_PRODUCT } from '../../../backend/gateways/stores/index.ts';
import { APP_ID, createAppleKey } from './keys.ts';
import { serveForFile } from './serve.ts';

const ISSUER = '57246542-96fe-1a63-e053-0824d0110000';
const STATUS = { ACTIVE: 1, EXPIRED: 2, BILLING_RETRY: 3, GRACE: 4, REVOKED: 5 };

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const sign = (payload) =>
  new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);

async function describe(purchase) {
  const { id: originalTransactionId, app: bundleId, productId } = purchase;
  const last = {
    originalTransactionId,
    status: STATUS[purchase.state],
    signedTransactionInfo: await sign({
      originalTransactionId,
      bundleId,
      productId,
      expiresDate: purchase.expiresAt.getTime(),
      revocationDate: purchase.revokedAt?.getTime(),
    }),
    signedRenewalInfo: await sign({ gracePeriodExpiresDate: purchase.graceUntil?.getTime() }),
  };
  return {
    bundleId,
    data: [{ subscriptionGroupIdentifier: '21000001', lastTransactions: [last] }],
  };
}

/** What the app sends. It always claims a good purchase, since the store alone is to be believed. */
export const appleReceipt = async (
  originalTransactionId,
  transactionId = originalTransactionId
) => ({
  platform: 'ios',
  productId: MONTHLY_PRODUCT,
  receipt: await sign({
    transactionId,
    originalTransactionId,
    bundleId: APP_ID,
    productId: MONTHLY_PRODUCT,
    expiresDate: Date.UTC(2099, 0),
  }),
});

/** The App Store Server API, both environments. A test changes a purchase by assigning to it. */
export async function startAppStore(clock) {
  const key = createAppleKey(clock);
  const purchases = new Map();
  const failing = new Map();
  afterEach(() => failing.clear());

  const url = await serveForFile(
    new Hono().get('/:environment/inApps/v1/subscriptions/:id', async (c) => {
      const { environment, id } = c.req.param();
      const claims = await key.signed(c.req.header('Authorization'), {
        issuer: ISSUER,
        audience: 'appstoreconnect-v1',
        typ: 'JWT',
        requiredClaims: ['exp'],
      });
      if (claims.bid !== APP_ID) return c.text('Unauthenticated', 401);
      const purchase = purchases.get(id);
      if (purchase) purchase.reads += 1;
      if (failing.has(environment)) return c.body(null, failing.get(environment));
      if (purchase?.environment !== environment) {
        return c.json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' }, 404);
      }
      const answer = await describe(purchase);
      await purchase.beforeAnswer?.();
      return c.json(answer);
    })
  );

  return {
    failing,
    goDown: () => failing.set('production', 500),
    comeBack: () => failing.clear(),
    environment: {
      APP_STORE_BUNDLE_ID: APP_ID,
      APP_STORE_ISSUER_ID: ISSUER,
      APP_STORE_KEY_ID: key.id,
      APP_STORE_KEY_FILE: key.file,
      APP_STORE_URL: `${url}/production`,
      APP_STORE_SANDBOX_URL: `${url}/sandbox`,
    },
    async sell(fields = {}) {
      const id = String(2_000_000_000_000_000 + purchases.size);
      const purchase = {
        id,
        app: APP_ID,
        productId: MONTHLY_PRODUCT,
        environment: 'production',
        state: 'ACTIVE',
        expiresAt: after(clock.now(), 30 * DAY),
        reads: 0,
        receipt: await appleReceipt(id),
        ...fields,
      };
      purchases.set(id, purchase);
      return purchase;
    },
  };
}
