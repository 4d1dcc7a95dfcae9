import { randomUUID } from 'node:crypto';
import type { NotificationTarget } from '../../../schemas/notifications.ts';
import type { Sql } from '../../db/database.ts';

/** Call it in the transaction that causes the notification, so that both happen or neither. */
export async function enqueue(tx: Sql, familyId: string, target: NotificationTarget, now: Date) {
  const childId = 'childId' in target ? target.childId : null;
  const sessionId = 'sessionId' in target ? target.sessionId : null;
  await tx.run(
    'INSERT INTO notifications (id, familyId, childId, sessionId, target, dueAt, createdAt) VALUES (?)',
    [[randomUUID(), familyId, childId, sessionId, JSON.stringify(target), now, now]]
  );
}
