import { setTimeout as sleep } from 'node:timers/promises';
import { after, HOUR, MINUTE, SECOND } from '../clock.ts';
import type { Deps } from '../deps.ts';

type Table = 'notifications' | 'purchases';

/** `tries` includes the present one, and `dueAt` is when the claim runs out. */
export type Claim = { id: string; tries: number; dueAt: Date };

type Work<Row> = (deps: Deps, row: Row & Claim) => Promise<void>;

/** Longer than any work on a row. The rows of a killed process are due again after it. */
const CLAIM_LIFETIME = MINUTE;
const BATCH = 10;
const MAX_UNDER_WAY = 200;

/** 10 seconds, doubling to an hour, and spread out so that an outage doesn't end in a rush. */
export const backOff = (tries: number) =>
  Math.min(10 * SECOND * 2 ** (tries - 1), HOUR) * (1 + Math.random() / 5);

function claim<Row extends Claim>({ db, clock }: Deps, table: Table) {
  return db.transaction(async (tx) => {
    const now = clock.now();
    const rows = await tx.all<Row>(
      'SELECT * FROM ?? WHERE dueAt <= ? ORDER BY dueAt LIMIT ? FOR UPDATE SKIP LOCKED',
      [table, now, BATCH]
    );
    if (rows.length === 0) return [];
    const dueAt = after(now, CLAIM_LIFETIME);
    const ids = rows.map(({ id }) => id);
    await tx.run('UPDATE ?? SET dueAt = ?, tries = tries + 1 WHERE id IN (?)', [table, dueAt, ids]);
    return rows.map((row) => ({ ...row, tries: row.tries + 1, dueAt }));
  });
}

/**
 * A job that hands each due row to `work`, which deletes it or sets its next `dueAt`. No connection
 * is held meanwhile, and rows that fall due are taken up while slow ones are still under way.
 */
export function forDueRows<Row>(table: Table, work: Work<Row>) {
  return async (deps: Deps, stopping?: AbortSignal) => {
    const underWay = new Set<Promise<void>>();
    const hasRoom = () => underWay.size + BATCH <= MAX_UNDER_WAY;
    function start(row: Row & Claim) {
      const task = work(deps, row)
        .catch((err: unknown) => deps.log.error({ err, table, id: row.id }, 'due work failed'))
        .finally(() => underWay.delete(task));
      underWay.add(task);
    }

    try {
      while (!stopping?.aborted) {
        const rows = hasRoom() ? await claim<Row & Claim>(deps, table) : [];
        rows.forEach(start);
        if (underWay.size === 0) return;
        if (rows.length < BATCH) await Promise.race([...underWay, sleep(SECOND)]);
      }
    } finally {
      await Promise.all(underWay);
    }
  };
}
