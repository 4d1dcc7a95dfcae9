import type { Verdict } from '../key/answer-key.ts';
import type { Expectation } from '../key/expectation.ts';
import type { Reading } from '../notation/read.ts';
import { isSign, type Token } from '../notation/token.ts';
import { contentOf, holdsWord, isSameWord, wordingOf } from '../notation/words.ts';
import { checkClosedQuestion } from './closed-questions.ts';
import { isSpeltWellEnough } from './spelling.ts';

const MAX_SHORT_ANSWER = 4;

/** Whether a message says the phrase and, but for hedges and the question's own words, no more. */
export function saysPhrase(claim: Reading, phrase: Reading, question: Reading): boolean {
  if (!isSpeltWellEnough(claim, phrase, question)) return false;
  const wording = wordingOf(phrase);
  if (wording && [wordingOf(claim), wordingOf(claim).replaceAll(' ', '')].includes(wording)) {
    return true;
  }

  const { lexicon } = question;
  const wanted = contentOf(phrase);
  if (wanted.length === 0) return false;
  // In "has eaten" or "sin(x) - 1" the small words and signs are the point.
  const isLiteral =
    wanted.length > MAX_SHORT_ANSWER ||
    phrase.tokens.some((token) => isSign(token, '+-') || lexicon.hasRole(token, 'is', 'auxiliary'));
  if (isLiteral && !` ${wordingOf(claim)} `.includes(` ${wording} `)) return false;

  const isEcho = (word: Token) =>
    holdsWord(question, word) && !holdsWord(phrase, word) && !lexicon.hasRole(word, 'not', 'or');
  const isOffered = wanted.every((word) => holdsWord(question, word));
  const given = contentOf(claim).filter((word) => isOffered || !isEcho(word));
  return (
    given.length === wanted.length &&
    wanted.every((word, index) => {
      const said = given[index];
      // When the question holds another form of the word, the ending is what it asks about.
      const isGrammar = holdsWord(question, word);
      return !!said && (isGrammar ? said.text === word.text : isSameWord(said, word, lexicon));
    })
  );
}

/** Other words than the key's may be a synonym, so they are left to the model. */
export function checkPhrase(claim: Reading, expectation: Expectation): Verdict {
  const { answer, forms, question } = expectation;
  const verdict = checkClosedQuestion(claim, expectation);
  if (verdict !== 'unknown') return verdict;
  return [answer, ...forms].some((phrase) => saysPhrase(claim, phrase, question))
    ? 'right'
    : 'unknown';
}
