import { wrongAlternatives, yesOrNo } from '../checker/closed-questions.ts';
import type { Expectation } from '../key/expectation.ts';
import type { Reading } from '../notation/read.ts';
import { isSign, type Token } from '../notation/token.ts';
import { CLAUSE_ENDS, contentOf, holdsWord, spanAround } from '../notation/words.ts';
import { askingPart, endsInQuestionMark } from './clause.ts';

/** The words of each clause that tells rather than asks. */
function assertionsIn(reply: Reading): Token[][] {
  const { tokens, lexicon } = reply;
  return tokens.flatMap((_, start) => {
    if (start > 0 && !isSign(tokens[start - 1], CLAUSE_ENDS)) return [];
    const clause = spanAround(tokens, { start, end: start }, CLAUSE_ENDS);
    const words = contentOf({ tokens: tokens.slice(start, clause.end), lexicon });
    const offersChoice = words.some((word) => lexicon.hasRole(word, 'or'));
    return offersChoice || endsInQuestionMark(reply, clause) ? [] : [words];
  });
}

/** "51 isn't prime" settles "Is 51 prime?", and so does "it's not prime" "Prime or composite?". */
export function settlesClosedQuestion(reply: Reading, expectation: Expectation): boolean {
  const { lexicon } = reply;
  const verdict = yesOrNo(expectation.answer);
  const others = wrongAlternatives(expectation);
  if (!verdict && others.length !== 1) return false;

  const isTopic = (word: Token) => !lexicon.hasRole(word, 'yes', 'no', 'not', 'or');
  const asked = askingPart(expectation.question);
  const claimed = verdict ? contentOf(asked).filter(isTopic) : others;
  const settles = (words: Token[]) =>
    words.some((word) => lexicon.hasRole(word, 'not')) === (verdict !== 'yes') &&
    words.filter(isTopic).every((word) => holdsWord(asked, word)) &&
    claimed.every((word) => holdsWord({ tokens: words, lexicon }, word));
  return claimed.length > 0 && assertionsIn(reply).some(settles);
}
