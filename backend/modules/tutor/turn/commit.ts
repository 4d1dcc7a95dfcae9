import { randomUUID } from 'node:crypto';
import type { Sql } from '../../../db/database.ts';
import type { Deps } from '../../../deps.ts';
import { lockPlan, takeSessionSlot } from '../../billing/access.ts';
import { markPhotoSent } from '../../media/photos.ts';
import { enqueue } from '../../notifications/outbox.ts';
import { endSession } from '../../sessions/end-session.ts';
import {
  appendMessages,
  countMessages,
  readMessages,
  type StoredMessage,
} from '../../sessions/messages.ts';
import { lockChild } from '../../sessions/pupil.ts';
import { lockSession, toSession, type SessionRow } from '../../sessions/session-row.ts';
import { insertSession } from '../../sessions/start-session.ts';
import { childLine, tutorLine, type LessonKey, type PlayedTurn } from '../lesson.ts';
import type { Admitted } from './admit.ts';
import {
  findStoredTurn,
  requireOpen,
  toTurn,
  turnInProgress,
  type TurnRequest,
} from './request.ts';

type Pending = Admitted & { request: TurnRequest; turn: PlayedTurn; now: Date };

function messagesOf({ message }: TurnRequest, turn: PlayedTurn, createdAt: Date): StoredMessage[] {
  const { hintLevel, suggestedHintLevel, solution } = turn;
  const reply: StoredMessage = {
    ...tutorLine(turn),
    id: randomUUID(),
    inputMode: 'text',
    hintLevel,
    suggestedHintLevel,
    solution,
    createdAt,
  };
  if (!message) return [reply];
  return [{ ...reply, ...message, ...childLine(message, turn), hintLevel: null }, reply];
}

/** Until the question is fixed, lists show the child's first words, but never flagged ones. */
function titleOf({ question }: SessionRow, { message }: TurnRequest, turn: PlayedTurn) {
  if (turn.opened) return turn.opened.title;
  if (question) return question;
  return message && turn.safety === 'ok' && question === null ? message.text : '';
}

async function storeKey(tx: Sql, session: SessionRow, key: LessonKey, now: Date) {
  const { countedForTrial } = await takeSessionSlot(tx, session.familyId, now);
  if (countedForTrial) {
    await tx.run('UPDATE sessions SET countedForTrial = TRUE WHERE id = ?', [session.id]);
  }
  await tx.run('INSERT INTO answer_keys (sessionId, content) VALUES (?, ?)', [
    session.id,
    JSON.stringify(key),
  ]);
}

async function storeProgress(tx: Sql, session: SessionRow, isFlagged: boolean, now: Date) {
  await tx.run(
    `UPDATE sessions s JOIN children c ON c.id = s.childId
     SET s.attemptCount = ?, s.hintLevel = ?, s.question = ?, s.flagged = s.flagged OR ?,
       s.lastActivityAt = ?, s.leaseExpiresAt = NULL, c.lastStudiedAt = ?, c.lapseReported = FALSE
     WHERE s.id = ?`,
    [session.attemptCount, session.hintLevel, session.question, isFlagged, now, now, session.id]
  );
}

async function store(
  tx: Sql,
  { request, turn, now }: Pending,
  session: SessionRow,
  position: number
) {
  const imageKey = request.message?.imageKey;
  const messages = messagesOf(request, turn, now);
  if (turn.opened) await storeKey(tx, session, turn.opened.key, now);
  if (imageKey) await markPhotoSent(tx, session.childId, imageKey);
  await appendMessages(tx, session.id, position, messages);
  await storeProgress(tx, session, turn.safety !== 'ok', now);
  return messages;
}

async function commitTurn(tx: Sql, pending: Pending) {
  const { request, lesson, turn, now } = pending;
  const { familyId, childId, sessionId } = request;
  if (turn.opened) await lockPlan(tx, familyId);
  const { attemptLimit } = await lockChild(tx, childId);
  const before = await lockSession(tx, childId, sessionId);
  const current = toSession(before, attemptLimit);

  const count = await countMessages(tx, sessionId);
  const wasOvertaken = count !== lesson.history.length;
  const stored =
    wasOvertaken && findStoredTurn(request, current, await readMessages(tx, sessionId));
  if (stored) return stored;
  requireOpen(request, current);
  if (wasOvertaken) throw turnInProgress();

  const session = { ...before, ...turn.progress, question: titleOf(before, request, turn) };
  const messages = await store(tx, pending, session, count);
  if (session.outcome) await endSession(tx, session, session.outcome, now);
  return toTurn(toSession(session, attemptLimit), messages);
}

/** A child in danger may write and leave at once. The parent is told even if the session is gone. */
async function commitAlert(tx: Sql, pending: Pending) {
  const { request, lesson, subjectId, turn, now } = pending;
  const { familyId, childId, sessionId } = request;
  const { attemptLimit } = await lockChild(tx, childId);
  const hasVanished = !(await tx.one('SELECT 1 FROM sessions WHERE id = ?', [sessionId]));
  if (hasVanished) await insertSession(tx, sessionId, request, { ...lesson, subjectId }, now);
  const before = await lockSession(tx, childId, sessionId);
  const earlier = await readMessages(tx, sessionId);
  const stored = findStoredTurn(request, toSession(before, attemptLimit), earlier);
  if (stored) return stored;

  const outcome = hasVanished ? 'abandoned' : before.outcome;
  const session = { ...before, outcome, question: titleOf(before, request, turn) };
  const messages = await store(tx, pending, session, earlier.length);
  if (hasVanished) await endSession(tx, session, 'abandoned', now);
  await tx.run('UPDATE sessions SET alertRaisedAt = ? WHERE id = ?', [now, sessionId]);
  await enqueue(tx, familyId, { kind: 'safety', sessionId }, now);
  return toTurn(toSession(session, attemptLimit), messages);
}

/** Stores all of a turn or none of it. The session may have moved on while the model thought. */
export function commit(
  { db, clock }: Deps,
  request: TurnRequest,
  admitted: Admitted,
  turn: PlayedTurn
) {
  const write = turn.safety === 'self_harm' ? commitAlert : commitTurn;
  return db.transaction((tx) => write(tx, { ...admitted, request, turn, now: clock.now() }));
}
