import { messageSchema, type Message } from '../../../schemas/sessions.ts';
import type { Sql } from '../../db/database.ts';

/** A message with what only the server reads. */
export type StoredMessage = Omit<Message, 'flagged' | 'createdAt'> & {
  /** The answer that a child's attempt offered. */
  claim: string | null;
  suggestedHintLevel: number;
  createdAt: Date;
};

const COLUMNS = [
  'id',
  'role',
  'text',
  'imageKey',
  'inputMode',
  'judged',
  'claim',
  'safety',
  'language',
  'hintLevel',
  'suggestedHintLevel',
  'createdAt',
] as const satisfies (keyof StoredMessage)[];

export const toMessage = (message: StoredMessage): Message =>
  messageSchema.parse({
    ...message,
    flagged: message.safety !== 'ok',
    createdAt: message.createdAt.toISOString(),
  });

/** Oldest first. The caller has checked whose session it is. */
export async function readMessages(sql: Sql, sessionId: string): Promise<StoredMessage[]> {
  const rows = await sql.all<Omit<StoredMessage, 'solution'> & { solution: string | null }>(
    `SELECT ${COLUMNS.join()}, solution FROM messages WHERE sessionId = ? ORDER BY position`,
    [sessionId]
  );
  return rows.map((row) => ({
    ...row,
    solution: JSON.parse(row.solution ?? 'null') as Message['solution'],
  }));
}

export async function appendMessages(
  sql: Sql,
  sessionId: string,
  firstPosition: number,
  messages: StoredMessage[]
) {
  const rows = messages.map((message, index) => [
    sessionId,
    firstPosition + index,
    ...COLUMNS.map((column) => message[column]),
    message.solution && JSON.stringify(message.solution),
  ]);
  await sql.run(
    `INSERT INTO messages (sessionId, position, ${COLUMNS.join()}, solution) VALUES ?`,
    [rows]
  );
}

export async function countMessages(sql: Sql, sessionId: string) {
  const row = await sql.one<{ count: number | null }>(
    'SELECT MAX(position) + 1 AS count FROM messages WHERE sessionId = ?',
    [sessionId]
  );
  return row?.count ?? 0;
}
