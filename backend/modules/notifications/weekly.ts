import type { Sql } from '../../db/database.ts';
import type { Deps } from '../../deps.ts';
import { summarizeWeek } from '../summary/summarize-week.ts';
import { nextWeeklyDue, shiftWeek, weekOf } from '../summary/weeks.ts';
import { enqueue } from './outbox.ts';

const BATCH = 10;

type DueFamily = { id: string; weeklyDueAt: Date; timezone: string };

async function closeWeek(tx: Sql, { id, weeklyDueAt, timezone }: DueFamily, now: Date) {
  const nextDue = nextWeeklyDue(weeklyDueAt, timezone);
  await tx.run('UPDATE families SET weeklyDueAt = ? WHERE id = ?', [nextDue, id]);

  const dueWeek = weekOf(weeklyDueAt, timezone);
  const week = shiftWeek(dueWeek, -1);
  const { perChild } = await summarizeWeek(tx, id, week);
  if (perChild.length === 0) return;

  const byId = Object.fromEntries(perChild.map((child) => [child.childId, child]));
  const { affectedRows: isNew } = await tx.run(
    'INSERT IGNORE INTO weekly_summaries (familyId, weekStart, perChild) VALUES (?)',
    [[id, week.weekStart, JSON.stringify(byId)]]
  );
  // After a long outage every missed week is stored, and only the last is announced.
  if (isNew && now < dueWeek.until) {
    await enqueue(tx, id, { kind: 'weekly', weekStart: week.weekStart }, now);
  }
}

export async function closeWeeks({ db, clock }: Deps, stopping?: AbortSignal) {
  while (!stopping?.aborted) {
    const closed = await db.transaction(async (tx) => {
      const now = clock.now();
      const families = await tx.all<DueFamily>(
        `SELECT id, weeklyDueAt, (SELECT timezone FROM parents WHERE familyId = id) AS timezone
         FROM families WHERE weeklyDueAt <= ? ORDER BY weeklyDueAt LIMIT ? FOR UPDATE SKIP LOCKED`,
        [now, BATCH]
      );
      for (const family of families) await closeWeek(tx, family, now);
      return families.length;
    });
    if (closed === 0) return;
  }
}
