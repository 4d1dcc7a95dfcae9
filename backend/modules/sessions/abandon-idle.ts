import { before, MINUTE } from '../../clock.ts';
import type { Deps } from '../../deps.ts';
import { endSession } from './end-session.ts';
import { SESSION_COLUMNS, type SessionRow } from './session-row.ts';

const IDLE_AFTER = 30 * MINUTE;
const IDLE = `s.status = 'active' AND s.lastActivityAt <= ?
  AND (s.leaseExpiresAt IS NULL OR s.leaseExpiresAt <= ?)`;

export async function abandonIdleSessions({ db, clock }: Deps, stopping?: AbortSignal) {
  const now = clock.now();
  const idleAt = [before(now, IDLE_AFTER), now];
  const candidates = await db.all<Pick<SessionRow, 'id' | 'childId'>>(
    `SELECT id, childId FROM sessions s WHERE ${IDLE}`,
    idleAt
  );

  for (const { id, childId } of candidates) {
    if (stopping?.aborted) return;
    await db.transaction(async (tx) => {
      // Whoever holds the child is at work on their sessions; the next run looks again.
      const isFree = await tx.one('SELECT id FROM children WHERE id = ? FOR UPDATE SKIP LOCKED', [
        childId,
      ]);
      if (!isFree) return;
      const session = await tx.one<SessionRow>(
        `SELECT ${SESSION_COLUMNS} FROM sessions s WHERE id = ? AND ${IDLE} FOR UPDATE`,
        [id, ...idleAt]
      );
      if (session) await endSession(tx, session, 'abandoned', now);
    });
  }
}
