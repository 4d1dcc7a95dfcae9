import type { LessonLanguage } from '../../../schemas/languages.ts';
import { profileSchema, type Profile } from '../../../schemas/sessions.ts';
import type { SubjectLabel } from '../../../schemas/subjects.ts';
import type { Sql } from '../../db/database.ts';
import { notFound } from '../../errors.ts';

export async function readProfile(sql: Sql, childId: string): Promise<Profile> {
  const [child, open] = await Promise.all([
    sql.one('SELECT id, name, grade, lessonLanguage FROM children WHERE id = ?', [childId]),
    sql.one<SubjectLabel & { sessionId: string; question: string }>(
      `SELECT s.id AS sessionId, s.question, j.id, j.builtInKey AS \`key\`, j.name
       FROM sessions s JOIN subjects j ON j.id = s.subjectId
       WHERE s.childId = ? AND s.endedAt IS NULL AND s.question IS NOT NULL`,
      [childId]
    ),
  ]);
  if (!child) throw notFound('child');
  return profileSchema.parse({
    ...child,
    openSession: open ? { id: open.sessionId, question: open.question, subject: open } : null,
  });
}

export async function rememberLessonLanguage(sql: Sql, childId: string, language: LessonLanguage) {
  await sql.run('UPDATE children SET lessonLanguage = ? WHERE id = ?', [language, childId]);
}
