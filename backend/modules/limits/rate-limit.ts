import { createHmac } from 'node:crypto';
import { after, DAY, secondsUntil } from '../../clock.ts';
import type { Sql } from '../../db/database.ts';
import type { Deps } from '../../deps.ts';
import { ApiError } from '../../errors.ts';

/** At most `max` hits in the window that opens with the first. */
export type RateLimit = { name: string; max: number; windowMs: number };

const bucketOf = ({ settings }: Deps, limit: RateLimit, holder: string) =>
  createHmac('sha256', settings.APP_SECRET).update(`${limit.name}:${holder}`).digest('hex');

/** Counts one hit for `holder`, across all processes, and refuses the one past the limit. */
export async function spend(deps: Deps, limit: RateLimit, holder: string, sql: Sql = deps.db) {
  const now = deps.clock.now();
  const resetsAt = after(now, limit.windowMs);
  const bucket = bucketOf(deps, limit, holder);
  // LAST_INSERT_ID(n) hands the new count back, so counting and reading are one statement.
  const { insertId: hits } = await sql.run(
    `INSERT INTO rate_limits (bucket, hits, resetsAt) VALUES (?, LAST_INSERT_ID(1), ?)
     ON DUPLICATE KEY UPDATE
       hits = LAST_INSERT_ID(IF(resetsAt <= ?, 1, hits + 1)),
       resetsAt = IF(resetsAt <= ?, ?, resetsAt)`,
    [bucket, resetsAt, now, now, resetsAt]
  );
  if (hits <= limit.max) return;

  await refund(deps, limit, holder, sql);
  const window = await sql.one<{ resetsAt: Date }>(
    'SELECT resetsAt FROM rate_limits WHERE bucket = ?',
    [bucket]
  );
  throw new ApiError('rate_limited', `Over the limit of ${limit.max} ${limit.name}.`, {
    retryAfterSeconds: secondsUntil(window?.resetsAt ?? resetsAt, now),
    reason: limit.windowMs >= DAY ? 'daily_limit' : undefined,
  });
}

/** For limits on failures: spending first and refunding a success also holds parallel guesses. */
export async function refund(deps: Deps, limit: RateLimit, holder: string, sql: Sql = deps.db) {
  await sql.run('UPDATE rate_limits SET hits = hits - 1 WHERE bucket = ? AND hits > 0', [
    bucketOf(deps, limit, holder),
  ]);
}
