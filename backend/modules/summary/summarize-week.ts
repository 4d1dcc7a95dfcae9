import type { Outcome } from '../../../schemas/sessions.ts';
import type { SubjectLabel } from '../../../schemas/subjects.ts';
import type { Tally, WeekSummary } from '../../../schemas/summary.ts';
import type { Sql } from '../../db/database.ts';
import { listChildNames } from '../children/children.ts';
import { listSubjects } from '../subjects/subjects.ts';
import { SESSION_MINUTES } from '../transcripts/minutes.ts';
import type { Week } from './weeks.ts';

type Count = {
  childId: string;
  subjectId: string;
  outcome: Outcome;
  sessions: number;
  minutes: number;
};

/** A finished session belongs to the week in which it began. */
const countSessions = (sql: Sql, familyId: string, { from, until }: Week) =>
  sql.all<Count>(
    `SELECT childId, subjectId, outcome,
       COUNT(*) AS sessions, CAST(SUM(${SESSION_MINUTES}) AS SIGNED) AS minutes
     FROM sessions s FORCE INDEX (family_weeks)
     WHERE familyId = ? AND startedAt >= ? AND startedAt < ? AND status = 'finished'
     GROUP BY childId, subjectId, outcome`,
    [familyId, from, until]
  );

function tally(counts: Count[]): Tally {
  const outcomes = { solved_alone: 0, solved_with_hints: 0, revealed: 0, abandoned: 0 };
  const total = { sessions: 0, minutes: 0, outcomes };
  for (const { outcome, sessions, minutes } of counts) {
    total.sessions += sessions;
    total.minutes += minutes;
    outcomes[outcome] += sessions;
  }
  return total;
}

/** The subjects that were studied, the busiest first. */
const tallyPerSubject = (counts: Count[], subjects: SubjectLabel[]) =>
  subjects
    .map(({ id, key, name }) => ({
      subject: { id, key, name },
      ...tally(counts.filter(({ subjectId }) => subjectId === id)),
    }))
    .filter(({ sessions }) => sessions > 0)
    .sort((a, b) => b.sessions - a.sessions);

export const tallyWeek = async (sql: Sql, familyId: string, week: Week) =>
  tally(await countSessions(sql, familyId, week));

export async function summarizeWeek(
  sql: Sql,
  familyId: string,
  week: Week
): Promise<Pick<WeekSummary, 'total' | 'perChild' | 'perSubject'>> {
  const [counts, children, subjects] = await Promise.all([
    countSessions(sql, familyId, week),
    listChildNames(sql, familyId),
    listSubjects(sql, familyId),
  ]);
  return {
    total: tally(counts),
    perSubject: tallyPerSubject(counts, subjects),
    perChild: children.map(({ id, name }) => {
      const own = counts.filter(({ childId }) => childId === id);
      return { childId: id, name, ...tally(own), perSubject: tallyPerSubject(own, subjects) };
    }),
  };
}
