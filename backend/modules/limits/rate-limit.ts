import { createHmac } from 'node:crypto';
import { after, DAY, secondsUntil } from '../../clock.ts';
import type { Sql } from '../../db/database.ts';
import type { Deps } from '../../deps.ts';
import { ApiError } from '../../errors.ts';

/** At most `max` hits in the window that opens with the first. */
export type RateLimit = { name: string; max: number; windowMs: number };

type Charge = { limit: RateLimit; holder: string };

const bucketOf = ({ settings }: Deps, limit: RateLimit, holder: string) =>
  createHmac('sha256', settings.APP_SECRET).update(`${limit.name}:${holder}`).digest('hex');

async function refusal(deps: Deps, sql: Sql, { limit, holder }: Charge, now: Date) {
  const window = await sql.one<{ resetsAt: Date }>(
    'SELECT resetsAt FROM rate_limits WHERE bucket = ?',
    [bucketOf(deps, limit, holder)]
  );
  return new ApiError('rate_limited', `Over the limit of ${limit.max} ${limit.name}.`, {
    retryAfterSeconds: secondsUntil(window?.resetsAt ?? after(now, limit.windowMs), now),
    reason: limit.windowMs >= DAY ? 'daily_limit' : undefined,
  });
}

/**
 * Counts one hit on each limit, across all processes, and refuses with the last one that is full.
 * The others are still counted, unless `sql` is a transaction that the refusal rolls back.
 */
export async function spendEach(deps: Deps, charges: Charge[], sql: Sql) {
  const now = deps.clock.now();
  const buckets = charges.map(({ limit, holder }) => bucketOf(deps, limit, holder));
  const maxima = charges.map(({ limit }) => limit.max);
  const rows = charges.map(({ limit }, index) => [buckets[index], 1, after(now, limit.windowMs)]);
  // LAST_INSERT_ID(n) hands back the place of a full bucket, so one statement counts and checks.
  const { insertId: place } = await sql.run(
    `INSERT INTO rate_limits (bucket, hits, resetsAt) VALUES ?
     ON DUPLICATE KEY UPDATE
       hits = CASE
         WHEN resetsAt <= ? THEN 1
         WHEN hits < CAST(ELT(FIELD(bucket, ?), ?) AS SIGNED) THEN hits + 1
         WHEN LAST_INSERT_ID(FIELD(bucket, ?)) THEN hits
       END,
       resetsAt = IF(resetsAt <= ?, VALUES(resetsAt), resetsAt)`,
    [rows, now, buckets, maxima, buckets, now]
  );
  const full = charges[place - 1];
  if (full) throw await refusal(deps, sql, full, now);
}

export const spend = (deps: Deps, limit: RateLimit, holder: string, sql: Sql = deps.db) =>
  spendEach(deps, [{ limit, holder }], sql);

/** For limits on failures: spending first and refunding a success also holds parallel guesses. */
export async function refund(deps: Deps, limit: RateLimit, holder: string, sql: Sql = deps.db) {
  await sql.run('UPDATE rate_limits SET hits = hits - 1 WHERE bucket = ? AND hits > 0', [
    bucketOf(deps, limit, holder),
  ]);
}
