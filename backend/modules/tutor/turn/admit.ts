import { randomUUID } from 'node:crypto';
import type { Turn } from '../../../../schemas/sessions.ts';
import { after } from '../../../clock.ts';
import type { Sql } from '../../../db/database.ts';
import type { Deps } from '../../../deps.ts';
import { ApiError, notFound } from '../../../errors.ts';
import { MAX_SESSION_MESSAGES, spendTurn } from '../../sessions/limits.ts';
import { readMessages } from '../../sessions/messages.ts';
import { requireStanding, STANDING_COLUMNS, type Standing } from '../../sessions/pupil.ts';
import { SESSION_COLUMNS, toSession, type SessionRow } from '../../sessions/session-row.ts';
import type { Lesson } from '../lesson.ts';
import {
  findStoredTurn,
  requireOpen,
  turnId,
  turnInProgress,
  type TurnRequest,
} from './request.ts';

/** A turn that may go on. It holds the session's lease until it commits or fails. */
export type Admitted = { lesson: Lesson; subjectId: string; leaseHolder: string };

type LessonRow = SessionRow &
  Standing &
  Pick<Lesson, 'subject' | 'grade' | 'lessonLanguage' | 'region' | 'attemptLimit'> & {
    subjectId: string;
    answerKey: string | null;
  };

/** A retry takes its own message's lease over, since the process that held it may be dead. */
async function takeLease({ clock, settings }: Deps, tx: Sql, request: TurnRequest) {
  const now = clock.now();
  const holder = randomUUID();
  const id = turnId(request);
  const { affectedRows } = await tx.run(
    `UPDATE sessions SET leaseHolder = ?, leaseMessageId = ?, leaseExpiresAt = ?
     WHERE id = ? AND childId = ?
       AND (leaseExpiresAt IS NULL OR leaseExpiresAt <= ? OR leaseMessageId = ?)`,
    [holder, id, after(now, settings.MODEL_TIMEOUT_MS), request.sessionId, request.childId, now, id]
  );
  return affectedRows > 0 ? holder : undefined;
}

export async function releaseLease(sql: Sql, sessionId: string, leaseHolder: string) {
  await sql.run('UPDATE sessions SET leaseExpiresAt = NULL WHERE id = ? AND leaseHolder = ?', [
    sessionId,
    leaseHolder,
  ]);
}

async function readLessonRow(tx: Sql, { sessionId, childId }: TurnRequest) {
  const row = await tx.one<LessonRow>(
    `SELECT ${SESSION_COLUMNS}, s.lessonLanguage, s.region, c.grade, c.attemptLimit,
       s.subjectId, j.name AS subject, k.content AS answerKey, ${STANDING_COLUMNS}
     FROM sessions s
     JOIN children c ON c.id = s.childId
     JOIN families f ON f.id = s.familyId
     JOIN subjects j ON j.id = s.subjectId
     LEFT JOIN answer_keys k ON k.sessionId = s.id
     WHERE s.id = ? AND s.childId = ?`,
    [sessionId, childId]
  );
  if (!row) throw notFound('session');
  return row;
}

const toLesson = (row: LessonRow, history: Lesson['history']): Lesson => ({
  subject: row.subject,
  grade: row.grade,
  lessonLanguage: row.lessonLanguage,
  region: row.region,
  attemptLimit: row.attemptLimit,
  progress: { attemptCount: row.attemptCount, hintLevel: row.hintLevel, outcome: row.outcome },
  key: JSON.parse(row.answerKey ?? 'null') as Lesson['key'],
  history,
});

const sessionTooLong = () =>
  new ApiError('rate_limited', `A session holds ${MAX_SESSION_MESSAGES} messages.`, {
    reason: 'session_too_long',
  });

/** Lets a turn in, or finds it already stored. A refusal rolls back the lease and the limits. */
export const admit = (deps: Deps, request: TurnRequest) =>
  deps.db.transaction(async (tx): Promise<Admitted | { stored: Turn }> => {
    const leaseHolder = await takeLease(deps, tx, request);
    const row = await readLessonRow(tx, request);
    const history = row.question === null ? [] : await readMessages(tx, row.id);
    const session = toSession(row, row.attemptLimit);
    const stored = findStoredTurn(request, session, history);
    if (stored) {
      if (leaseHolder) await releaseLease(tx, row.id, leaseHolder);
      return { stored };
    }

    requireOpen(request, session);
    requireStanding(row, deps.clock.now(), { isNewQuestion: row.answerKey === null });
    if (!leaseHolder) throw turnInProgress();
    if (request.message && history.length >= MAX_SESSION_MESSAGES) throw sessionTooLong();
    await spendTurn(deps, request, tx);
    return { lesson: toLesson(row, history), subjectId: row.subjectId, leaseHolder };
  });
