import { randomBytes } from 'node:crypto';
import { Hono } from 'hono';
import { afterEach } from 'vitest';
import { after, DAY } from '../../../backend/clock.ts';
import { MONTHLY_PRODUCT } from '../../../backend/gateways/stores/index.ts';
import { googleError, startGoogleAccount } from './google-account.ts';
import { APP_ID } from './keys.ts';
import { serveForFile } from './serve.ts';

/** The Play Developer API's subscriptions. A test changes a purchase by assigning to it. */
export async function startGooglePlay(clock) {
  const account = await startGoogleAccount(
    clock,
    'https://www.googleapis.com/auth/androidpublisher'
  );
  const purchases = new Map();
  const failing = { reads: false, acknowledgements: false };
  afterEach(() => void Object.assign(failing, { reads: false, acknowledgements: false }));

  const url = await serveForFile(
    new Hono()
      .basePath('/androidpublisher/v3/applications/:app/purchases')
      .use(account.guard)
      .get('/subscriptionsv2/tokens/:token', (c) => {
        const purchase = purchases.get(c.req.param('token'));
        if (purchase) purchase.reads += 1;
        if (failing.reads) return googleError(503, 'UNAVAILABLE');
        if (purchase?.app !== c.req.param('app')) return googleError(400, 'INVALID_ARGUMENT');
        const { productId, expiresAt, state, acknowledgements } = purchase;
        if (expiresAt && clock.now() > after(expiresAt, 60 * DAY)) return googleError(410, 'GONE');
        return c.json({
          kind: 'androidpublisher#subscriptionPurchaseV2',
          subscriptionState: `SUBSCRIPTION_STATE_${state}`,
          acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgements ? 'ACKNOWLEDGED' : 'PENDING'}`,
          linkedPurchaseToken: purchase.replaces?.token,
          lineItems: [{ productId, expiryTime: expiresAt }],
        });
      })
      .post('/subscriptions/:productId/tokens/:call', (c) => {
        if (failing.acknowledgements) return googleError(503, 'UNAVAILABLE');
        const purchase = purchases.get(/^(.+):acknowledge$/.exec(c.req.param('call'))?.[1]);
        if (purchase?.productId !== c.req.param('productId')) return googleError(404, 'NOT_FOUND');
        purchase.acknowledgements += 1;
        return c.body(null, 204);
      })
  );

  return {
    failing,
    goDown: () => (failing.reads = true),
    comeBack: () => (failing.reads = false),
    environment: {
      GOOGLE_PLAY_PACKAGE: APP_ID,
      GOOGLE_PLAY_KEY_FILE: account.keyFile,
      GOOGLE_PLAY_URL: url,
    },
    sell(fields = {}) {
      const token = `${randomBytes(12).toString('hex')}.AO-J1O${randomBytes(90).toString('base64url')}`;
      const purchase = {
        token,
        app: APP_ID,
        productId: MONTHLY_PRODUCT,
        state: 'ACTIVE',
        expiresAt: after(clock.now(), 30 * DAY),
        reads: 0,
        acknowledgements: 0,
        receipt: { platform: 'android', productId: MONTHLY_PRODUCT, receipt: token },
        ...fields,
      };
      purchases.set(token, purchase);
      return purchase;
    },
  };
}
