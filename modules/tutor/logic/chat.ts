import type { HapticCue } from '@/lib/services';
import type { Message, Session, Turn } from '@/schemas/sessions';
import type { SubjectLabel } from '@/schemas/subjects';

export type Chat = { subject: SubjectLabel; session: Session; messages: Message[] };

/** A retry, or a refresh during a turn, can bring the same message twice. */
export function appendNew<Item extends { id: string }>(known: Item[], arrived: Item[]): Item[] {
  return [...known, ...arrived.filter(({ id }) => !known.some((item) => item.id === id))];
}

export function withTurn({ subject, messages }: Omit<Chat, 'session'>, turn: Turn): Chat {
  return { subject, session: turn.session, messages: appendNew(messages, turn.messages) };
}

/** A child may keep trying after the unlock, but the counter stops at the limit. */
export function attemptsOf({ attemptCount, attemptLimit }: Session) {
  const used = Math.min(attemptCount, attemptLimit);
  return { used, limit: attemptLimit, left: attemptLimit - used };
}

/** Null when a hint is the wrong thing to offer: before there is a question, and after a flag. */
export function starterLanguageOf(messages: Message[]) {
  const last = messages.at(-1);
  const hasQuestion = messages.some(({ hintLevel }) => hintLevel !== null);
  return hasQuestion && last?.flagged === false ? last.language : null;
}

/** A wrong attempt feels like any other reply: trying is never punished. */
export const cueFor = ({ judged }: Turn): HapticCue => (judged === 'correct' ? 'success' : 'tap');
