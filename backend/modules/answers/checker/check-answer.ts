import type { AnswerKey, Verdict } from '../key/answer-key.ts';
import { expectationOf } from '../key/expectation.ts';
import { MAX_CLAIM_LENGTH } from '../limits.ts';
import { read } from '../notation/read.ts';
import { wordingOf } from '../notation/words.ts';
import { checkChoice } from './choices.ts';
import { checkPhrase } from './phrases.ts';
import { checkValues } from './values.ts';

/** Compares a claimed final answer with the key. It says `unknown` rather than guess. */
export function checkAnswer(key: AnswerKey, claimText: string): Verdict {
  const expectation = expectationOf(key);
  const { context, question, answer, choice, isOpen } = expectation;
  if (isOpen || claimText.length > MAX_CLAIM_LENGTH) return 'unknown';

  const claim = read(claimText, context);
  const wording = wordingOf(claim);
  if (!wording || claim.isCutShort) return 'unknown';
  if (
    wording === wordingOf(question) &&
    answer.results.length > 0 &&
    wording !== wordingOf(answer)
  ) {
    return 'wrong';
  }

  if (choice) return checkChoice(claim, choice, question);
  if (answer.results.length === 0) return checkPhrase(claim, expectation);
  const isCopy = claimText.trim() === key.answer.trim() || wording === wordingOf(answer);
  if (isCopy) return 'right';
  // "2,3" may be two roots and "1-3/4" a mixed number. The child gets the benefit of the doubt.
  const retyped =
    answer.results.length > 1
      ? claimText.replaceAll(',', ', ')
      : claimText.replace(/(?<=\d)-(?=\d+\/\d)/, ' ');
  if (retyped !== claimText && checkValues(read(retyped, context), answer, question) === 'right') {
    return 'right';
  }
  return checkValues(claim, answer, question);
}
