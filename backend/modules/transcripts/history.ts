import { z } from 'zod';
import { idSchema, instantSchema } from '../../../schemas/fields.ts';
import type { SessionDetails, SessionFilter, SessionPage } from '../../../schemas/transcripts.ts';
import type { Sql } from '../../db/database.ts';
import { ApiError } from '../../errors.ts';
import { findSessions } from './session-details.ts';

const PAGE_SIZE = 20;
const TOP = { endedAt: new Date('9999-01-01'), id: '' };

const cursorPartsSchema = z.tuple([instantSchema, idSchema]);

/** A cursor names a place in the order, so sessions that end or go meanwhile shift nothing. */
const cursorAfter = ({ endedAt, id }: SessionDetails) => [endedAt, id].join('_');

function placeOf(cursor: string) {
  const parts = cursorPartsSchema.safeParse(cursor.split('_')).data;
  if (parts) return { endedAt: new Date(parts[0]), id: parts[1] };
  throw new ApiError('invalid_input', 'cursor: not one that this list gave out.', {
    field: 'cursor',
  });
}

function indexFor({ childId, subjectId }: SessionFilter) {
  if (childId) return subjectId ? 'child_subject_history' : 'child_history';
  return subjectId ? 'subject_history' : 'family_history';
}

/** One page of the family's finished sessions, newest first. */
export async function listFinishedSessions(
  sql: Sql,
  familyId: string,
  filter: SessionFilter
): Promise<SessionPage> {
  const { childId, subjectId, cursor } = filter;
  const { endedAt, id } = cursor ? placeOf(cursor) : TOP;
  const matches = Object.entries({ familyId, childId, subjectId }).filter(([, value]) => value);

  const found = await findSessions(sql, {
    index: indexFor(filter),
    where: `${matches.map(([column]) => `s.${column} = ?`).join(' AND ')}
      AND s.endedAt <= ? AND (s.endedAt < ? OR s.id < ?)
      ORDER BY s.endedAt DESC, s.id DESC LIMIT ?`,
    values: [...matches.map(([, value]) => value), endedAt, endedAt, id, PAGE_SIZE + 1],
  });
  const sessions = found.slice(0, PAGE_SIZE);
  const last = sessions.at(-1);
  return { sessions, nextCursor: last && found.length > PAGE_SIZE ? cursorAfter(last) : null };
}
