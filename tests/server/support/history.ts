import { randomUUID } from 'node:crypto';
import { after, MINUTE } from '../../../backend/clock.ts';
import { ok } from './client.ts';

export const subjectIdOf = async (client, key) =>
  (await ok(client.get('/subjects'))).subjects.find((subject) => subject.key === key)?.id;

/** A finished session written straight to the database, for tests that need exact times or many. */
export async function addPastSession(
  { db },
  child,
  {
    at = new Date() as Date | string,
    minutes = 5,
    idleMinutes = 0,
    subject = 'mathematics',
    outcome = 'solved_alone',
    attemptCount = 0,
    question = '2x+3=11',
  } = {}
) {
  const id = randomUUID();
  const startedAt = new Date(at);
  const lastActivityAt = after(startedAt, minutes * MINUTE);
  const endedAt = after(lastActivityAt, idleMinutes * MINUTE);
  await db.run(
    `INSERT INTO sessions (familyId, childId, subjectId, status, lessonLanguage,
       id, outcome, attemptCount, question, startedAt, lastActivityAt, endedAt)
     SELECT c.familyId, c.id, s.id, 'finished', 'en', ?
     FROM children c, subjects s WHERE c.id = ? AND ? IN (s.id, s.builtInKey)`,
    [[id, outcome, attemptCount, question, startedAt, lastActivityAt, endedAt], child.id, subject]
  );
  return id;
}
