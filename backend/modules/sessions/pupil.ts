import type { Sql } from '../../db/database.ts';
import { notFound } from '../../errors.ts';
import { mayStartSession, sessionsUsedUp, type Plan } from '../billing/access.ts';
import { consentNeeded, hasConsented } from '../family/consent.ts';

/** The signed-in child. */
export type Pupil = { childId: string; familyId: string };

/** What decides whether a family is tutored, and the columns of `families f` that hold it. */
export type Standing = Plan & { consentVersion: number | null };
export const STANDING_COLUMNS =
  'f.consentVersion, f.trialSessionsUsed, f.subscriptionStatus, f.subscriptionExpiresAt';

/** A chat whose question is fixed may finish after the trial or the subscription has ended. */
export function requireStanding(standing: Standing, now: Date, { isNewQuestion = true } = {}) {
  if (!hasConsented(standing)) throw consentNeeded();
  if (isNewQuestion && !mayStartSession(standing, now)) throw sessionsUsedUp();
}

/** Everything that starts, changes or ends one of a child's sessions takes this lock first. */
export async function lockChild(tx: Sql, childId: string) {
  const child = await tx.one<{ attemptLimit: number }>(
    'SELECT attemptLimit FROM children WHERE id = ? FOR UPDATE',
    [childId]
  );
  if (!child) throw notFound('child');
  return child;
}
