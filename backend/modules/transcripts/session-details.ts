import type { SubjectKey } from '../../../schemas/subjects.ts';
import { sessionDetailsSchema } from '../../../schemas/transcripts.ts';
import type { Sql } from '../../db/database.ts';
import { canReveal, type Progress } from '../tutor/progress.ts';
import { SESSION_MINUTES } from './minutes.ts';

type Row = Progress & {
  attemptLimit: number;
  subjectId: string;
  subjectKey: SubjectKey | null;
  subjectName: string;
  question: string | null;
  startedAt: Date;
  endedAt: Date | null;
};

type Search = {
  /** Named, because a planner that starts from the child or subject sorts the whole history. */
  index: string;
  /** What follows WHERE, about the session `s`. */
  where: string;
  values: Parameters<Sql['all']>[1];
};

export async function findSessions(sql: Sql, { index, where, values }: Search) {
  const rows = await sql.all<Row>(
    `SELECT STRAIGHT_JOIN s.id, s.childId, s.subjectId, s.status, s.outcome, s.attemptCount,
       s.hintLevel, s.question, s.flagged, s.startedAt, s.endedAt, ${SESSION_MINUTES} AS minutes,
       c.name AS childName, c.attemptLimit, j.builtInKey AS subjectKey, j.name AS subjectName
     FROM sessions s FORCE INDEX (${index})
       JOIN children c ON c.id = s.childId
       JOIN subjects j ON j.id = s.subjectId
     WHERE ${where}`,
    values
  );
  return rows.map((row) =>
    sessionDetailsSchema.parse({
      ...row,
      canReveal: canReveal(row, row.attemptLimit),
      subject: { id: row.subjectId, key: row.subjectKey, name: row.subjectName },
      question: row.question ?? '',
      startedAt: row.startedAt.toISOString(),
      endedAt: row.endedAt?.toISOString() ?? null,
    })
  );
}
