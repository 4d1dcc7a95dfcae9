import { randomUUID } from 'node:crypto';
import type { NewSession } from '../../../schemas/sessions.ts';
import type { Sql } from '../../db/database.ts';
import type { Deps } from '../../deps.ts';
import { notFound } from '../../errors.ts';
import { NO_PROGRESS } from '../tutor/progress.ts';
import { endSession } from './end-session.ts';
import { spendMessage } from './limits.ts';
import { rememberLessonLanguage } from './profile.ts';
import {
  lockChild,
  requireStanding,
  STANDING_COLUMNS,
  type Pupil,
  type Standing,
} from './pupil.ts';
import { SESSION_COLUMNS, toSession, type SessionRow } from './session-row.ts';

async function requireMayStart(tx: Sql, familyId: string, subjectId: string, now: Date) {
  const standing = await tx.one<Standing>(
    `SELECT ${STANDING_COLUMNS} FROM families f
     JOIN subjects s ON s.id = ? AND (s.familyId IS NULL OR s.familyId = f.id)
     LEFT JOIN hidden_subjects h ON h.familyId = f.id AND h.subjectId = s.id
     WHERE f.id = ? AND h.subjectId IS NULL`,
    [subjectId, familyId]
  );
  if (!standing) throw notFound('subject');
  requireStanding(standing, now);
}

export async function insertSession(
  tx: Sql,
  id: string,
  pupil: Pupil,
  wish: NewSession,
  now: Date
) {
  const { subjectId, lessonLanguage, region } = wish;
  await tx.run(
    `INSERT INTO sessions
       (id, familyId, childId, subjectId, lessonLanguage, region, startedAt, lastActivityAt)
     VALUES (?)`,
    [[id, pupil.familyId, pupil.childId, subjectId, lessonLanguage, region, now, now]]
  );
}

/** A child has one open session: a new one abandons the last, unless the start is refused. */
export const startSession = (deps: Deps, pupil: Pupil, wish: NewSession) =>
  deps.db.transaction(async (tx) => {
    const { childId, familyId } = pupil;
    const now = deps.clock.now();
    const { attemptLimit } = await lockChild(tx, childId);
    await requireMayStart(tx, familyId, wish.subjectId, now);

    const open = await tx.all<SessionRow>(
      `SELECT ${SESSION_COLUMNS} FROM sessions s WHERE childId = ? AND endedAt IS NULL FOR UPDATE`,
      [childId]
    );
    await spendMessage(deps, pupil, tx);
    for (const session of open) await endSession(tx, session, 'abandoned', now);

    const id = randomUUID();
    await insertSession(tx, id, pupil, wish, now);
    await rememberLessonLanguage(tx, childId, wish.lessonLanguage);
    return toSession({ id, ...NO_PROGRESS }, attemptLimit);
  });
