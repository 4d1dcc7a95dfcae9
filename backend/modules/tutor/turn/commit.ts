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
import { childLine, tutorLine, type Lesson, type LessonKey, type PlayedTurn } from '../lesson.ts';
import {
  findStoredTurn,
  requireOpen,
  toTurn,
  turnInProgress,
  type TurnRequest,
} from './request.ts';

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

async function alertParent(tx: Sql, { id, familyId }: SessionRow, now: Date) {
  await tx.run('UPDATE sessions SET alertRaisedAt = ? WHERE id = ?', [now, id]);
  await enqueue(tx, familyId, { kind: 'safety', sessionId: id }, now);
}

/** Stores all of a turn or none of it. The session may have moved on while the model thought. */
export const commit = (deps: Deps, request: TurnRequest, lesson: Lesson, turn: PlayedTurn) =>
  deps.db.transaction(async (tx) => {
    const { familyId, childId, sessionId, message } = request;
    const now = deps.clock.now();
    if (turn.opened) await lockPlan(tx, familyId);
    const { attemptLimit } = await lockChild(tx, childId);
    const before = await lockSession(tx, childId, sessionId);
    const current = toSession(before, attemptLimit);

    const count = await countMessages(tx, sessionId);
    const wasOvertaken = count !== lesson.history.length;
    const stored =
      wasOvertaken && findStoredTurn(request, current, await readMessages(tx, sessionId));
    if (stored) return stored;
    // A child in danger is answered, and the parent told, even if the session has just ended.
    const isUrgent = turn.safety === 'self_harm';
    if (!isUrgent) requireOpen(request, current);
    if (!isUrgent && wasOvertaken) throw turnInProgress();

    const question = titleOf(before, request, turn);
    const session = { ...before, ...(!isUrgent && turn.progress), question };
    const messages = messagesOf(request, turn, now);
    if (turn.opened) await storeKey(tx, session, turn.opened.key, now);
    if (message?.imageKey) await markPhotoSent(tx, childId, message.imageKey);
    await appendMessages(tx, sessionId, count, messages);
    await storeProgress(tx, session, turn.safety !== 'ok', now);
    if (isUrgent) await alertParent(tx, session, now);
    if (turn.progress.outcome) await endSession(tx, session, turn.progress.outcome, now);
    return toTurn(toSession(session, attemptLimit), messages);
  });
