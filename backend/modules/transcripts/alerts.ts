import { alertSchema } from '../../../schemas/transcripts.ts';
import type { Sql } from '../../db/database.ts';
import { notFound } from '../../errors.ts';

export async function listAlerts(sql: Sql, familyId: string) {
  const rows = await sql.all<{ raisedAt: Date }>(
    `SELECT s.id AS sessionId, c.name AS childName, s.alertRaisedAt AS raisedAt
     FROM sessions s FORCE INDEX (family_alerts) JOIN children c ON c.id = s.childId
     WHERE s.familyId = ? AND s.alertRaisedAt IS NOT NULL ORDER BY s.alertRaisedAt DESC`,
    [familyId]
  );
  return rows.map((row) => alertSchema.parse({ ...row, raisedAt: row.raisedAt.toISOString() }));
}

export async function dismissAlert(sql: Sql, familyId: string, sessionId: string) {
  const { affectedRows } = await sql.run(
    'UPDATE sessions SET alertRaisedAt = NULL WHERE id = ? AND familyId = ?',
    [sessionId, familyId]
  );
  if (!affectedRows) throw notFound('session');
}
