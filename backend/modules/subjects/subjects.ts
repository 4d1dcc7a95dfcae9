import { randomUUID } from 'node:crypto';
import { subjectSchema, type SubjectChanges } from '../../../schemas/subjects.ts';
import type { Sql } from '../../db/database.ts';
import { notFound } from '../../errors.ts';
import { lockFamily } from '../family/families.ts';
import {
  requireCustom,
  requireFreeName,
  requireOneVisible,
  requireRoomForOneMore,
} from './rules.ts';

/** The built-in subjects, then the family's own in the order in which they were added. */
export async function listSubjects(sql: Sql, familyId: string) {
  const rows = await sql.all<{ builtInKey: string | null; hiddenBy: string | null }>(
    `SELECT s.id, s.builtInKey, s.name, h.familyId AS hiddenBy
     FROM subjects s LEFT JOIN hidden_subjects h ON h.subjectId = s.id AND h.familyId = ?
     WHERE s.familyId = ? OR s.familyId IS NULL ORDER BY s.position`,
    [familyId, familyId]
  );
  return rows.map(({ builtInKey: key, hiddenBy, ...row }) =>
    subjectSchema.parse({ ...row, key, builtIn: key !== null, hidden: hiddenBy !== null })
  );
}

async function lockSubject(tx: Sql, familyId: string, subjectId: string) {
  await lockFamily(tx, familyId);
  const subjects = await listSubjects(tx, familyId);
  const subject = subjects.find(({ id }) => id === subjectId);
  if (!subject) throw notFound('subject');
  return { subject, others: subjects.filter((other) => other !== subject) };
}

const setHidden = (tx: Sql, familyId: string, subjectId: string, hidden: boolean) =>
  tx.run(
    hidden
      ? 'INSERT IGNORE INTO hidden_subjects (familyId, subjectId) VALUES (?, ?)'
      : 'DELETE FROM hidden_subjects WHERE familyId = ? AND subjectId = ?',
    [familyId, subjectId]
  );

export async function addSubject(tx: Sql, familyId: string, name: string): Promise<string> {
  await lockFamily(tx, familyId);
  const subjects = await listSubjects(tx, familyId);
  requireRoomForOneMore(subjects);
  requireFreeName(name, subjects);
  const id = randomUUID();
  await tx.run('INSERT INTO subjects (id, familyId, name) VALUES (?)', [[id, familyId, name]]);
  return id;
}

export async function changeSubject(
  tx: Sql,
  familyId: string,
  subjectId: string,
  { name, hidden }: SubjectChanges
) {
  const { subject, others } = await lockSubject(tx, familyId, subjectId);
  if (name !== undefined) {
    requireCustom(subject);
    requireFreeName(name, others);
    await tx.run('UPDATE subjects SET name = ? WHERE id = ?', [name, subjectId]);
  }
  if (hidden) requireOneVisible(others);
  if (hidden !== undefined) await setHidden(tx, familyId, subjectId, hidden);
}

/** A subject that has sessions, or a first question on its way to the tutor, is only hidden. */
export async function removeSubject(tx: Sql, familyId: string, subjectId: string, now: Date) {
  const { subject, others } = await lockSubject(tx, familyId, subjectId);
  requireCustom(subject);
  requireOneVisible(others);
  const inUse = await tx.one(
    'SELECT 1 FROM sessions WHERE subjectId = ? AND (question IS NOT NULL OR leaseExpiresAt > ?) LIMIT 1',
    [subjectId, now]
  );
  if (inUse) {
    await setHidden(tx, familyId, subjectId, true);
    return 'hidden';
  }
  await tx.run('DELETE FROM subjects WHERE id = ?', [subjectId]);
  return 'deleted';
}
