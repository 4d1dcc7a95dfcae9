import type { Family } from '@/schemas/family';
import { TRIAL_SESSIONS } from '@/schemas/limits';

export type Plan =
  | { stage: 'trial'; sessionsLeft: number }
  | { stage: 'trialOver' }
  | { stage: 'active'; renewsAt: string }
  /** Past its date, and still honoured while the store is asked about the renewal. */
  | { stage: 'renewing' }
  | { stage: 'expired' };

export function planOf(family: Family, now = new Date()): Plan {
  const { subscriptionStatus, subscriptionExpiresAt: renewsAt, trialSessionsUsed } = family;
  if (subscriptionStatus === 'expired') return { stage: 'expired' };
  if (subscriptionStatus === 'active') {
    const isPaidUp = renewsAt !== null && new Date(renewsAt) > now;
    return isPaidUp ? { stage: 'active', renewsAt } : { stage: 'renewing' };
  }
  const sessionsLeft = TRIAL_SESSIONS - trialSessionsUsed;
  return sessionsLeft > 0 ? { stage: 'trial', sessionsLeft } : { stage: 'trialOver' };
}

export const isSubscribed = ({ stage }: Plan) => stage === 'active' || stage === 'renewing';

export const blocksSessions = ({ stage }: Plan) => stage === 'trialOver' || stage === 'expired';
