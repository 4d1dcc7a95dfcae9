import { DAY, MINUTE } from '../../clock.ts';
import type { Sql } from '../../db/database.ts';
import type { Deps } from '../../deps.ts';
import { spendEach, type RateLimit } from '../limits/rate-limit.ts';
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

const messageCharges = ({ childId, familyId }: Pupil) => [
  { limit: CHILD_MESSAGES, holder: childId },
  { limit: FAMILY_MESSAGES, holder: familyId },
];

/** A new session counts as a message too. */
export const spendMessage = (deps: Deps, pupil: Pupil, tx: Sql) =>
  spendEach(deps, messageCharges(pupil), tx);

/** A message and its first model call. */
export const spendTurn = (deps: Deps, pupil: Pupil, tx: Sql) =>
  spendEach(deps, [...messageCharges(pupil), { limit: MODEL_CALLS, holder: pupil.familyId }], tx);
