import {
  turnSchema,
  type InputMode,
  type Session,
  type Turn,
} from '../../../../schemas/sessions.ts';
import { ApiError } from '../../../errors.ts';
import { toMessage, type StoredMessage } from '../../sessions/messages.ts';
import type { Pupil } from '../../sessions/pupil.ts';
import type { ChildMessage } from '../lesson.ts';

/** A child's message to a session or, with no message, their press of "Show me". */
export type TurnRequest = Pupil & {
  sessionId: string;
  message?: ChildMessage & { id: string; inputMode: InputMode };
};

/** The same for a turn and its retries. */
export const turnId = ({ message }: TurnRequest) => message?.id ?? 'reveal';

export const turnInProgress = () =>
  new ApiError('turn_in_progress', 'The tutor is answering another message.');

export const revealLocked = () =>
  new ApiError('reveal_locked', 'The answer unlocks after more attempts.');

export function requireOpen({ message }: TurnRequest, session: Session) {
  if (session.outcome) throw new ApiError('session_finished', 'This session has ended.');
  if (!message && !session.canReveal) throw revealLocked();
}

export function toTurn(session: Session, stored: StoredMessage[]): Turn {
  const reply = stored.at(-1);
  return turnSchema.parse({
    reply: reply?.text,
    judged: stored[0]?.judged ?? 'not_attempt',
    suggestedHintLevel: reply?.suggestedHintLevel,
    flagged: reply?.safety !== 'ok',
    session,
    messages: stored.map(toMessage),
  });
}

export function findStoredTurn({ message }: TurnRequest, session: Session, all: StoredMessage[]) {
  const start = all.findIndex(({ id, solution }) => (message ? id === message.id : solution));
  if (start < 0) return undefined;
  if (message && all[start]?.role !== 'child') {
    throw new ApiError('invalid_input', 'id: taken by a reply.', { field: 'id' });
  }
  return toTurn(session, all.slice(start, start + (message ? 2 : 1)));
}
