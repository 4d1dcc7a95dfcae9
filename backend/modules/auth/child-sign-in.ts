import pLimit from 'p-limit';
import type { ChildSignIn } from '../../../schemas/auth.ts';
import { PIN_LOCK_MINUTES, PIN_TRIES } from '../../../schemas/limits.ts';
import { after, MINUTE, secondsUntil } from '../../clock.ts';
import type { Sql } from '../../db/database.ts';
import type { Deps } from '../../deps.ts';
import { ApiError, notFound } from '../../errors.ts';
import { listChildNames } from '../children/children.ts';
import { refund, spend, type RateLimit } from '../limits/rate-limit.ts';
import { matchesHash } from './secret-hash.ts';
import { createSignIn } from './sign-ins.ts';

type PinState = { id: string; pinHash: string; failedPinCount: number; lockedUntil: Date | null };

const FAILED_LOOKUPS: RateLimit = {
  name: 'wrong family codes in ten minutes',
  max: 30,
  windowMs: 10 * MINUTE,
};

// A look-up counts as failed until it succeeds. Taking a few at a time keeps a whole class on one
// address under that limit, and leaves the database's connections to the children who are chatting.
const inTurn = pLimit(4);

async function familyIdByCode(deps: Deps, familyCode: string, client: string) {
  await spend(deps, FAILED_LOOKUPS, client);
  const family = await deps.db.one<{ id: string }>('SELECT id FROM families WHERE familyCode = ?', [
    familyCode,
  ]);
  if (!family) throw notFound('family');
  await refund(deps, FAILED_LOOKUPS, client);
  return family.id;
}

export const lookUpChildren = (deps: Deps, familyCode: string, client: string) =>
  inTurn(async () => listChildNames(deps.db, await familyIdByCode(deps, familyCode, client)));

const profileLocked = (lockedUntil: Date, now: Date) =>
  new ApiError('profile_locked', 'Too many wrong PINs.', {
    retryAfterSeconds: secondsUntil(lockedUntil, now),
  });

async function countWrongPin(tx: Sql, child: PinState, now: Date) {
  const triesLeft = PIN_TRIES - child.failedPinCount - 1;
  if (triesLeft > 0) {
    await tx.run('UPDATE children SET failedPinCount = failedPinCount + 1 WHERE id = ?', [
      child.id,
    ]);
    return new ApiError('wrong_pin', 'The PIN is wrong.', { triesLeft });
  }
  const lockedUntil = after(now, PIN_LOCK_MINUTES * MINUTE);
  await tx.run('UPDATE children SET failedPinCount = 0, lockedUntil = ? WHERE id = ?', [
    lockedUntil,
    child.id,
  ]);
  return profileLocked(lockedUntil, now);
}

/** A wrong PIN's refusal is returned, not thrown, so that its count is committed. */
const tryPin = ({ db, clock, settings }: Deps, familyId: string, attempt: ChildSignIn) =>
  db.transaction(async (tx) => {
    // Holds off a change of the code, which would otherwise miss this sign-in.
    const codeStands = await tx.one(
      'SELECT 1 FROM families WHERE id = ? AND familyCode = ? LOCK IN SHARE MODE',
      [familyId, attempt.familyCode]
    );
    const child = await tx.one<PinState>(
      `SELECT id, pinHash, failedPinCount, lockedUntil FROM children
       WHERE id = ? AND familyId = ? FOR UPDATE`,
      [attempt.childId, familyId]
    );
    if (!codeStands || !child) throw notFound('child');

    const now = clock.now();
    if (child.lockedUntil && child.lockedUntil > now) throw profileLocked(child.lockedUntil, now);
    if (!matchesHash(settings.APP_SECRET, attempt.pin, child.pinHash)) {
      return countWrongPin(tx, child, now);
    }
    await tx.run('UPDATE children SET failedPinCount = 0, lockedUntil = NULL WHERE id = ?', [
      child.id,
    ]);
    return createSignIn(tx, { familyId, childId: child.id }, now);
  });

/** Resolves to a token. */
export const signInChild = (deps: Deps, attempt: ChildSignIn, client: string) =>
  inTurn(async () => {
    const familyId = await familyIdByCode(deps, attempt.familyCode, client);
    const result = await tryPin(deps, familyId, attempt);
    if (result instanceof ApiError) throw result;
    return result;
  });
