import { isBlank } from '../../../../schemas/fields.ts';
import {
  checkAnswer,
  childWrote,
  isClaimByItself,
  isGuessList,
  isPlea,
  withoutReason,
  type Verdict,
} from '../../answers/index.ts';
import { tutorReplies, type ChildMessage, type KeyedLesson, type LessonKey } from '../lesson.ts';

/** The final answer that a message offers, if any, and how it compares with the key. */
export type Checked = {
  claim: string | null;
  verdict: Verdict;
  /** Why the message is no attempt, whatever the model makes of it. */
  noAttempt?: 'guessing' | 'noAnswer';
};

const NO_CLAIM: Checked = { claim: null, verdict: 'unknown' };

const checkClaim = (key: LessonKey, claim: string): Checked => ({
  claim,
  verdict: checkAnswer(key, claim),
});

/** What can be told before the model is asked. */
export function check({ key, history }: KeyedLesson, message: ChildMessage): Checked {
  if (!message.imageKey && isPlea(key, message.text)) return { ...NO_CLAIM, noAttempt: 'noAnswer' };
  const text = withoutReason(key, message.text);
  if (isGuessList(key, text)) return { ...NO_CLAIM, noAttempt: 'guessing' };
  const lastReply = tutorReplies(history).at(-1) ?? '';
  return isClaimByItself(key, text, lastReply) ? checkClaim(key, text) : NO_CLAIM;
}

/** The model knows the key, so its claim counts only if the child wrote or photographed it. */
export function checkModelClaim(key: LessonKey, message: ChildMessage, claim: string | null) {
  if (claim === null || isBlank(claim)) return NO_CLAIM;
  const isTheChilds = message.imageKey !== null || childWrote(key, claim, message.text);
  return isTheChilds ? checkClaim(key, withoutReason(key, claim)) : NO_CLAIM;
}
