import type { Outcome } from '../../../schemas/sessions.ts';
import type { Sql } from '../../db/database.ts';
import type { Deps } from '../../deps.ts';
import { enqueue } from '../notifications/outbox.ts';
import { lockChild } from './pupil.ts';
import { lockSession, toSession, type SessionRow } from './session-row.ts';

/** The one way that a session ends. The caller holds its lock and has seen that it is open. */
export async function endSession(tx: Sql, session: SessionRow, outcome: Outcome, now: Date) {
  if (session.question === null) {
    await tx.run('DELETE FROM sessions WHERE id = ?', [session.id]);
    return;
  }
  await tx.run("UPDATE sessions SET status = 'finished', outcome = ?, endedAt = ? WHERE id = ?", [
    outcome,
    now,
    session.id,
  ]);
  await tx.run(
    `INSERT INTO outcome_counts (childId, outcome, sessions) VALUES (?, ?, 1)
     ON DUPLICATE KEY UPDATE sessions = sessions + 1`,
    [session.childId, outcome]
  );
  await enqueue(tx, session.familyId, { kind: 'session_end', sessionId: session.id }, now);
}

/** "Done". A session that has ended already keeps its outcome. */
export const finishSession = ({ db, clock }: Deps, childId: string, sessionId: string) =>
  db.transaction(async (tx) => {
    const { attemptLimit } = await lockChild(tx, childId);
    const session = await lockSession(tx, childId, sessionId);
    if (!session.outcome) await endSession(tx, session, 'abandoned', clock.now());
    return toSession({ ...session, outcome: session.outcome ?? 'abandoned' }, attemptLimit);
  });
