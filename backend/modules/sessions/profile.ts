import type { LessonLanguage } from '../../../schemas/languages.ts';
import { profileSchema, type Profile } from '../../../schemas/sessions.ts';
import type { SubjectLabel } from '../../../schemas/subjects.ts';
import type { Sql } from '../../db/database.ts';
import type { Deps } from '../../deps.ts';
import { notFound } from '../../errors.ts';
import { newQuestionBlock, STANDING_COLUMNS, type Standing } from './pupil.ts';

export async function readProfile({ db, clock }: Deps, childId: string): Promise<Profile> {
  const [child, open] = await Promise.all([
    db.one<Standing>(
      `SELECT c.id, c.name, c.grade, c.lessonLanguage, ${STANDING_COLUMNS}
       FROM children c JOIN families f ON f.id = c.familyId WHERE c.id = ?`,
      [childId]
    ),
    db.one<SubjectLabel & { sessionId: string; question: string }>(
      `SELECT s.id AS sessionId, s.question, j.id, j.builtInKey AS \`key\`, j.name
       FROM sessions s JOIN subjects j ON j.id = s.subjectId
       WHERE s.childId = ? AND s.endedAt IS NULL AND s.question IS NOT NULL`,
      [childId]
    ),
  ]);
  if (!child) throw notFound('child');
  return profileSchema.parse({
    ...child,
    blockedBy: newQuestionBlock(child, clock.now()),
    openSession: open ? { id: open.sessionId, question: open.question, subject: open } : null,
  });
}

export async function rememberLessonLanguage(sql: Sql, childId: string, language: LessonLanguage) {
  await sql.run('UPDATE children SET lessonLanguage = ? WHERE id = ?', [language, childId]);
}
