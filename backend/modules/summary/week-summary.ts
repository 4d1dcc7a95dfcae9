import { weekSummarySchema } from '../../../schemas/summary.ts';
import type { Sql } from '../../db/database.ts';
import { readCalendar } from '../family/families.ts';
import { findSessions } from '../transcripts/session-details.ts';
import { summarizeWeek, tallyWeek } from './summarize-week.ts';
import { shiftWeek, weekOf, type Week } from './weeks.ts';

const HARDEST_QUESTIONS = 5;

/** A revealed answer ranks above any number of hints. */
const findHardest = (sql: Sql, familyId: string, { from, until }: Week) =>
  findSessions(sql, {
    index: 'family_weeks',
    where: `s.familyId = ? AND s.startedAt >= ? AND s.startedAt < ?
      AND s.outcome IN ('solved_with_hints', 'revealed')
      ORDER BY s.outcome = 'revealed' DESC, s.attemptCount DESC, s.startedAt DESC LIMIT ?`,
    values: [familyId, from, until, HARDEST_QUESTIONS],
  });

/** The week that holds `day`, or else this week. */
export async function readWeekSummary(sql: Sql, familyId: string, now: Date, day?: string) {
  const { timezone, createdAt } = await readCalendar(sql, familyId);
  const week = weekOf(day ?? now, timezone);
  const earlier = shiftWeek(week, -1);
  const [tallies, weekBefore, neededHelp] = await Promise.all([
    summarizeWeek(sql, familyId, week),
    tallyWeek(sql, familyId, earlier),
    findHardest(sql, familyId, week),
  ]);
  return weekSummarySchema.parse({
    ...tallies,
    weekStart: week.weekStart,
    earlierWeek: createdAt < week.from ? earlier.weekStart : null,
    laterWeek: week.until <= now ? shiftWeek(week, 1).weekStart : null,
    weekBefore,
    neededHelp,
  });
}
