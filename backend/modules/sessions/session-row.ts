import { sessionSchema, type Session } from '../../../schemas/sessions.ts';
import type { Sql } from '../../db/database.ts';
import { notFound } from '../../errors.ts';
import { canReveal, type Progress } from '../tutor/progress.ts';
import type { Pupil } from './pupil.ts';

/** `question` is null until a message is stored. */
export type SessionRow = Pupil & Progress & { id: string; question: string | null };

export const SESSION_COLUMNS =
  's.id, s.familyId, s.childId, s.outcome, s.attemptCount, s.hintLevel, s.question';

export async function lockSession(tx: Sql, childId: string, sessionId: string) {
  const session = await tx.one<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM sessions s WHERE id = ? AND childId = ? FOR UPDATE`,
    [sessionId, childId]
  );
  if (!session) throw notFound('session');
  return session;
}

export const toSession = (session: Progress & { id: string }, attemptLimit: number): Session =>
  sessionSchema.parse({
    ...session,
    status: session.outcome ? 'finished' : 'active',
    attemptLimit,
    canReveal: canReveal(session, attemptLimit),
  });
