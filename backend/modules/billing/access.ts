import type { SubscriptionStatus } from '../../../schemas/family.ts';
import { TRIAL_SESSIONS } from '../../../schemas/limits.ts';
import { after, DAY } from '../../clock.ts';
import type { Sql } from '../../db/database.ts';
import { ApiError, notFound } from '../../errors.ts';
import { enqueue } from '../notifications/outbox.ts';

/** The columns of a family that decide whether it may be tutored. */
export type Plan = {
  trialSessionsUsed: number;
  subscriptionStatus: SubscriptionStatus;
  subscriptionExpiresAt: Date | null;
};

const BENEFIT_OF_THE_DOUBT = 3 * DAY;
const ALERT_AT_SESSIONS_LEFT = [3, 0];

/** Past its expiry, a subscription has most likely renewed. It stays until the store says. */
export function statusAt(plan: Omit<Plan, 'trialSessionsUsed'>, now: Date): SubscriptionStatus {
  const { subscriptionStatus: status, subscriptionExpiresAt: expiresAt } = plan;
  const isOverdue = expiresAt !== null && now >= after(expiresAt, BENEFIT_OF_THE_DOUBT);
  return status === 'active' && isOverdue ? 'expired' : status;
}

export function mayStartSession(plan: Plan, now: Date) {
  const status = statusAt(plan, now);
  return status === 'active' || (status === 'trial' && plan.trialSessionsUsed < TRIAL_SESSIONS);
}

export const sessionsUsedUp = () =>
  new ApiError('sessions_used_up', 'The family has no free session left and no subscription.');

export async function lockPlan(tx: Sql, familyId: string) {
  const plan = await tx.one<Plan>(
    'SELECT trialSessionsUsed, subscriptionStatus, subscriptionExpiresAt FROM families WHERE id = ? FOR UPDATE',
    [familyId]
  );
  if (!plan) throw notFound('family');
  return plan;
}

/** Admits one session, in the transaction that stores its question, or refuses it. */
export async function takeSessionSlot(tx: Sql, familyId: string, now: Date) {
  const plan = await lockPlan(tx, familyId);
  if (!mayStartSession(plan, now)) throw sessionsUsedUp();
  if (plan.subscriptionStatus !== 'trial') return { countedForTrial: false };

  const used = plan.trialSessionsUsed + 1;
  await tx.run('UPDATE families SET trialSessionsUsed = ? WHERE id = ?', [used, familyId]);
  const sessionsLeft = TRIAL_SESSIONS - used;
  if (ALERT_AT_SESSIONS_LEFT.includes(sessionsLeft)) {
    await enqueue(tx, familyId, { kind: 'trial', sessionsLeft }, now);
  }
  return { countedForTrial: true };
}
