import type { AnswerKey, Verdict } from '../key/answer-key.ts';
import { expectationOf, type Expectation } from '../key/expectation.ts';
import { MAX_CLAIM_LENGTH } from '../limits.ts';
import { read, readTokens, type Reading } from '../notation/read.ts';
import { contentOf, isDenial, mentions, wordingOf } from '../notation/words.ts';
import { checkChoice } from './choices.ts';
import { checkPhrase } from './phrases.ts';
import { checkValues } from './values.ts';

/** "2,3" may be two roots, "1-3/4" a mixed number and "50/50" a half. */
function otherMeaningOf(claimText: string, { answer }: Expectation): string {
  return answer.results.length > 1
    ? claimText.replaceAll(',', ', ')
    : claimText.replace(/(?<=\d)-(?=\d+\/\d)/, ' ').replace(/\b50[-/:]50\b/, '1/2');
}

/** "Not Venus" and "it isn't B" are wrong wherever "Venus" and "B" are right. */
function checkWords(claim: Reading, expectation: Expectation): Verdict {
  const { choice, question } = expectation;
  const check = (text: Reading) =>
    choice ? checkChoice(text, choice, question) : checkPhrase(text, expectation);
  const verdict = check(claim);
  // "A shark is not a mammal" denies something of the shark, not that it is the answer.
  const opensWithNot = claim.lexicon.hasRole(contentOf(claim)[0], 'not');
  const deniesAnswer = opensWithNot && isDenial(claim) && !mentions(question, 'not');
  if (verdict !== 'unknown' || !deniesAnswer) return verdict;
  const denied = claim.tokens.filter((token) => !claim.lexicon.hasRole(token, 'not'));
  return check(readTokens(denied, claim.lexicon)) === 'right' ? 'wrong' : 'unknown';
}

/** Compares a claimed final answer with the key. It says `unknown` rather than guess. */
export function checkAnswer(key: AnswerKey, claimText: string): Verdict {
  const expectation = expectationOf(key);
  const { context, question, answer, choice, isOpen } = expectation;
  if (isOpen || claimText.length > MAX_CLAIM_LENGTH) return 'unknown';

  const claim = read(claimText, context);
  const wording = wordingOf(claim);
  if (!wording || claim.isCutShort) return 'unknown';
  const isValue = answer.results.length > 0;
  const isCopyOfKey = claimText.trim() === key.answer.trim() || wording === wordingOf(answer);
  if (isValue && !isCopyOfKey && wording === wordingOf(question)) return 'wrong';
  if (choice || !isValue) return checkWords(claim, expectation);
  if (isCopyOfKey) return 'right';

  const retyped = otherMeaningOf(claimText, expectation);
  if (retyped !== claimText && checkValues(read(retyped, context), answer, question) === 'right') {
    return 'right';
  }
  return checkValues(claim, answer, question);
}
