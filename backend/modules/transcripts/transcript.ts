import type { Transcript } from '../../../schemas/transcripts.ts';
import type { Sql } from '../../db/database.ts';
import { notFound } from '../../errors.ts';
import type { Viewer } from '../auth/sign-ins.ts';
import { readMessages, toMessage } from '../sessions/messages.ts';
import { findSessions } from './session-details.ts';

/** A parent finds any of the family's sessions, open ones too; a child only their own. */
export async function findTranscript(
  sql: Sql,
  { familyId, childId }: Viewer,
  sessionId: string
): Promise<Transcript | undefined> {
  const [session] = await findSessions(sql, {
    index: 'PRIMARY',
    where: 's.id = ? AND s.familyId = ? AND s.childId = COALESCE(?, s.childId)',
    values: [sessionId, familyId, childId],
  });
  return session && { session, messages: (await readMessages(sql, session.id)).map(toMessage) };
}

export async function readTranscript(sql: Sql, viewer: Viewer, sessionId: string) {
  const transcript = await findTranscript(sql, viewer, sessionId);
  if (!transcript) throw notFound('session');
  return transcript;
}
