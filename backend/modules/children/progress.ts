import { childSchema } from '../../../schemas/children.ts';
import type { Outcome } from '../../../schemas/sessions.ts';
import type { Sql } from '../../db/database.ts';
import { readCalendar } from '../family/families.ts';
import { lastSevenDays } from '../summary/weeks.ts';

type ChildRow = { id: string; lastStudiedAt: Date | null; lockedUntil: Date | null };
type Count<Bucket> = { childId: string; bucket: Bucket; sessions: number };

const countOf = <Bucket>(counts: Count<Bucket>[], childId: string, bucket: Bucket) =>
  counts.find((count) => count.childId === childId && count.bucket === bucket)?.sessions ?? 0;

const countOutcomes = (sql: Sql, familyId: string) =>
  sql.all<Count<Outcome>>(
    `SELECT childId, outcome AS bucket, sessions
     FROM children c JOIN outcome_counts o ON o.childId = c.id WHERE c.familyId = ?`,
    [familyId]
  );

/** Days come with their first instant, since MySQL may know no time zones. */
const countDays = (sql: Sql, familyId: string, days: ReturnType<typeof lastSevenDays>) =>
  sql.all<Count<string>>(
    `SELECT childId, CASE ${'WHEN startedAt >= ? THEN ? '.repeat(days.length)} END AS bucket,
       COUNT(*) AS sessions
     FROM sessions FORCE INDEX (family_weeks)
     WHERE familyId = ? AND startedAt >= ? AND question IS NOT NULL
     GROUP BY childId, bucket`,
    [...days.toReversed().flatMap(({ from, date }) => [from, date]), familyId, days[0]?.from]
  );

/** The family's children as the parent sees them, in the order in which they were added. */
export async function listChildren(sql: Sql, familyId: string, now: Date) {
  const days = lastSevenDays(now, (await readCalendar(sql, familyId)).timezone);
  const [children, perOutcome, perDay] = await Promise.all([
    sql.all<ChildRow>(
      `SELECT id, name, attemptLimit, grade, lastStudiedAt, lockedUntil
       FROM children WHERE familyId = ? ORDER BY createdAt, id`,
      [familyId]
    ),
    countOutcomes(sql, familyId),
    countDays(sql, familyId, days),
  ]);

  return children.map(({ lastStudiedAt, lockedUntil, ...child }) => {
    const ended = (outcome: Outcome) => countOf(perOutcome, child.id, outcome);
    return childSchema.parse({
      ...child,
      lastStudiedAt: lastStudiedAt?.toISOString() ?? null,
      lockedUntil: lockedUntil && lockedUntil > now ? lockedUntil.toISOString() : null,
      aloneCount: ended('solved_alone'),
      helpCount: ended('solved_with_hints') + ended('revealed'),
      abandonedCount: ended('abandoned'),
      recentDays: days.map(({ date }) => ({ date, sessions: countOf(perDay, child.id, date) })),
    });
  });
}
