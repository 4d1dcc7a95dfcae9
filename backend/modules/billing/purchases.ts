import { randomUUID } from 'node:crypto';
import type { Reason } from '../../../schemas/errors.ts';
import type { Platform } from '../../../schemas/notifications.ts';
import { after, DAY, HOUR } from '../../clock.ts';
import type { Sql } from '../../db/database.ts';
import { ApiError } from '../../errors.ts';
import type { StoreEnvironment, Subscription } from '../../gateways/stores/store.ts';
import { lockPlan } from './access.ts';

export type Purchase = {
  familyId: string;
  platform: Platform;
  environment: StoreEnvironment;
  storeTransactionId: string;
  productId: string;
  status: 'active' | 'expired' | 'replaced';
  expiresAt: Date;
};

/** Both stores go on trying a failed card for this long. */
const MAY_RECOVER_FOR = 60 * DAY;

const REFUSALS = {
  receipt_refused: 'The store knows no such subscription to this app.',
  receipt_taken: 'The subscription belongs to another family.',
  purchase_pending: 'The store is still waiting for the payment.',
  purchase_expired: 'The subscription has ended.',
} satisfies Partial<Record<Reason, string>>;

export const refusal = (reason: keyof typeof REFUSALS) =>
  new ApiError('invalid_input', REFUSALS[reason], { reason });

export function nextCheck({ status, expiresAt }: Purchase, now: Date) {
  const tomorrow = after(now, DAY);
  if (status !== 'active') return now < after(expiresAt, MAY_RECOVER_FOR) ? tomorrow : null;
  if (expiresAt <= now) return after(now, HOUR);
  return expiresAt < tomorrow ? expiresAt : tomorrow;
}

/** A family may hold several purchases, and has the status of its best. Lock its plan first. */
export async function refreshPlan(tx: Sql, familyId: string) {
  await tx.run(
    `UPDATE families JOIN (
       SELECT status, expiresAt FROM purchases WHERE familyId = ? AND status <> 'replaced'
       ORDER BY status = 'active' DESC, expiresAt DESC LIMIT 1
     ) best
     SET subscriptionStatus = IF(best.status = 'active', 'active', 'expired'),
       subscriptionExpiresAt = best.expiresAt
     WHERE families.id = ?`,
    [familyId, familyId]
  );
}

export async function updatePurchase(tx: Sql, id: string, purchase: Purchase, dueAt: Date | null) {
  await tx.run(
    'UPDATE purchases SET productId = ?, status = ?, expiresAt = ?, dueAt = ?, tries = 0 WHERE id = ?',
    [purchase.productId, purchase.status, purchase.expiresAt, dueAt, id]
  );
}

/** The unique key decides between families that show the same receipt at once. */
async function own(tx: Sql, purchase: Purchase) {
  const { familyId, productId, status, expiresAt } = purchase;
  const key = [purchase.platform, purchase.environment, purchase.storeTransactionId];
  await tx.run(
    `INSERT INTO purchases
       (id, familyId, platform, environment, storeTransactionId, productId, status, expiresAt)
     VALUES (?) ON DUPLICATE KEY UPDATE id = id`,
    [[randomUUID(), familyId, ...key, productId, status, expiresAt]]
  );
  const stored = await tx.one<Pick<Purchase, 'familyId' | 'status'> & { id: string }>(
    'SELECT id, familyId, status FROM purchases WHERE platform = ? AND environment = ? AND storeTransactionId = ?',
    key
  );
  if (stored?.familyId !== familyId) throw refusal('receipt_taken');
  return stored;
}

/** Gives the family a subscription that its store calls active, and returns the family's plan. */
export async function grant(
  tx: Sql,
  buyer: Pick<Purchase, 'familyId' | 'platform'>,
  subscription: Subscription,
  now: Date
) {
  await lockPlan(tx, buyer.familyId);
  const purchase: Purchase = { ...buyer, ...subscription, status: 'active' };
  const stored = await own(tx, purchase);
  if (stored.status === 'replaced') throw refusal('purchase_expired');
  // The re-check acknowledges, so that happens only after the grant and is retried.
  const dueAt = subscription.acknowledge ? now : nextCheck(purchase, now);
  await updatePurchase(tx, stored.id, purchase, dueAt);

  if (subscription.replaces) {
    // Stored even if it is new to us: Google may go on calling the old token paid.
    const storeTransactionId = subscription.replaces;
    const old: Purchase = { ...purchase, storeTransactionId, status: 'replaced', expiresAt: now };
    await updatePurchase(tx, (await own(tx, old)).id, old, null);
  }
  await refreshPlan(tx, buyer.familyId);
  return lockPlan(tx, buyer.familyId);
}
