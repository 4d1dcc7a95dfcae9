import { after } from '../../clock.ts';
import type { Deps } from '../../deps.ts';
import { backOff, forDueRows, type Claim } from '../../jobs/due-rows.ts';
import { lockPlan } from './access.ts';
import { nextCheck, refreshPlan, updatePurchase, type Purchase } from './purchases.ts';

async function askStore({ stores, clock }: Deps, known: Purchase): Promise<Purchase> {
  const store = stores[known.platform];
  if (!store) throw new Error(`The ${known.platform} store is not set up.`);

  const found = await store.find(known.storeTransactionId, known.environment);
  if (found?.storeTransactionId !== known.storeTransactionId) {
    // A wrong setting also makes a store deny a purchase, so the paid time is kept.
    return known.expiresAt > clock.now() ? known : { ...known, status: 'expired' };
  }
  const status = found.status === 'active' ? 'active' : 'expired';
  if (status === 'active') await found.acknowledge?.();
  return { ...known, status, productId: found.productId, expiresAt: found.expiresAt };
}

async function recheck(deps: Deps, known: Purchase & Claim) {
  const { db, clock, log } = deps;
  const { id, familyId, dueAt, tries } = known;
  try {
    const purchase = await askStore(deps, known);
    await db.transaction(async (tx) => {
      await lockPlan(tx, familyId);
      // A receipt that came in meanwhile has moved `dueAt`, and holds the newer answer.
      const claim = await tx.one('SELECT 1 FROM purchases WHERE id = ? AND dueAt = ?', [id, dueAt]);
      if (!claim) return;
      await updatePurchase(tx, id, purchase, nextCheck(purchase, clock.now()));
      await refreshPlan(tx, familyId);
    });
  } catch (err) {
    log.warn({ err, purchaseId: id, tries }, 'purchase not re-checked');
    const retryAt = after(clock.now(), backOff(tries));
    await db.run('UPDATE purchases SET dueAt = ? WHERE id = ? AND dueAt = ?', [retryAt, id, dueAt]);
  }
}

export const recheckPurchases = forDueRows('purchases', recheck);
