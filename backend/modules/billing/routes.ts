import { Hono } from 'hono';
import { receiptSchema, subscriptionSchema, type Receipt } from '../../../schemas/billing.ts';
import { MINUTE } from '../../clock.ts';
import type { Deps } from '../../deps.ts';
import { ApiError } from '../../errors.ts';
import { parentOnly } from '../../middleware/signed-in.ts';
import { valid } from '../../middleware/valid.ts';
import { spend, type RateLimit } from '../limits/rate-limit.ts';
import { statusAt } from './access.ts';
import { grant, refusal } from './purchases.ts';

const RECEIPT_CHECKS: RateLimit = {
  name: 'receipt checks a family in ten minutes',
  max: 30,
  windowMs: 10 * MINUTE,
};

async function findActiveSubscription({ stores, clock }: Deps, { platform, receipt }: Receipt) {
  const store = stores[platform];
  if (!store) throw new ApiError('not_configured', `The ${platform} store is not set up.`);
  const id = store.idIn(receipt);
  if (!id) throw refusal('receipt_refused');

  const found = await store.find(id).catch((cause: unknown) => {
    throw new ApiError('unavailable', 'The store is not answering. Try again.', { cause });
  });
  if (!found || !stores.productIds.includes(found.productId)) throw refusal('receipt_refused');
  if (found.status === 'pending') throw refusal('purchase_pending');
  const plan = { subscriptionStatus: found.status, subscriptionExpiresAt: found.expiresAt };
  if (statusAt(plan, clock.now()) !== 'active') throw refusal('purchase_expired');
  return found;
}

export const billingRoutes = (deps: Deps) =>
  new Hono().post('/billing/verify', parentOnly(deps), valid('json', receiptSchema), async (c) => {
    const receipt = c.req.valid('json');
    const buyer = { familyId: c.var.familyId, platform: receipt.platform };
    await spend(deps, RECEIPT_CHECKS, buyer.familyId);
    const subscription = await findActiveSubscription(deps, receipt);
    const plan = await deps.db.transaction((tx) =>
      grant(tx, buyer, subscription, deps.clock.now())
    );
    const subscriptionExpiresAt = plan.subscriptionExpiresAt?.toISOString();
    return c.json(subscriptionSchema.parse({ ...plan, subscriptionExpiresAt }));
  });
