import { DAY, MINUTE } from '../../clock.ts';
import type { Sql } from '../../db/database.ts';
import type { Deps } from '../../deps.ts';
import { spend, type RateLimit } from '../limits/rate-limit.ts';
import type { Pupil } from './pupil.ts';

/** The child's and the tutor's together. */
export const MAX_SESSION_MESSAGES = 300;

export const CHILD_MESSAGES: RateLimit = {
  name: 'messages a minute for a child',
  max: 60,
  windowMs: MINUTE,
};
export const FAMILY_MESSAGES: RateLimit = {
  name: 'messages a minute for a family',
  max: 200,
  windowMs: MINUTE,
};
export const MODEL_CALLS: RateLimit = {
  name: 'model calls a day for a family',
  max: 2000,
  windowMs: DAY,
};

/** A new session counts as a message too. */
export async function spendMessage(deps: Deps, { childId, familyId }: Pupil, tx: Sql) {
  await spend(deps, CHILD_MESSAGES, childId, tx);
  await spend(deps, FAMILY_MESSAGES, familyId, tx);
}
