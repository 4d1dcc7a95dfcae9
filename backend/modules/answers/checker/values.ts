import type { Verdict } from '../key/answer-key.ts';
import type { Answer } from '../key/answer.ts';
import { MAX_ANSWER_PARTS } from '../limits.ts';
import { numbersIn } from '../maths/expression.ts';
import { unknownsIn, type Reading } from '../notation/read.ts';
import {
  finalStatements,
  isQuotedFrom,
  isWorking,
  resultsOf,
  type Result,
  type Statement,
} from '../notation/statements.ts';
import { isSign, isSpelt, type Token } from '../notation/token.ts';
import { holdsWord, isContent, isDenial, mentions, wordsBesideValues } from '../notation/words.ts';
import { compareValues } from './compare.ts';
import { judgeParts, judgeShortfall, judgeSurplus } from './parts.ts';

const MAX_WORDS = 8;

/** The "not" of "it's not 4". In "no, 4" the comma cuts it off. */
function negationOf({ start }: Statement, { tokens, lexicon }: Reading): Token[] {
  const negations: Token[] = [];
  for (const token of tokens.slice(Math.max(0, start - 4), start).reverse()) {
    if (lexicon.hasRole(token, 'not')) negations.push(token);
    else if (token.kind !== 'word' || isContent(token, lexicon)) break;
  }
  return negations;
}

function usesAny({ terms }: Statement, results: Result[], question: Reading): boolean {
  const numbers = terms.flatMap(({ expression }) => numbersIn(expression));
  return numbers.some((expression) =>
    results.some((wanted) => compareValues({ expression, unit: null }, wanted, question) === 'same')
  );
}

/** Words that the task itself uses may stand beside the value, but "south" is not "north". */
export function fitsTask(
  message: Reading,
  words: Token[],
  answer: Answer,
  question: Reading
): boolean {
  const trailing = message.tokens.slice(message.statements.at(-1)?.end);
  const hasOtherLabel =
    words.some((word) => trailing.includes(word)) && !words.some((word) => holdsWord(answer, word));
  if (words.length > MAX_WORDS || (answer.label.length > 0 && hasOtherLabel)) return false;
  return words.every(
    (word) =>
      isSpelt(word) &&
      !isSign(word, '<>≤≥') &&
      !message.lexicon.hasRole(word, 'not') &&
      (holdsWord(answer, word) || holdsWord(question, word))
  );
}

function judgeWorking(working: Statement, answer: Answer, question: Reading): Verdict {
  const wanted = answer.results;
  if (isQuotedFrom(question, working)) return 'wrong';
  const namesWhatIsAsked = working.terms.some(
    (term) => !term.number && isQuotedFrom(question, { ...working, terms: [term] })
  );
  const isUnsolved =
    unknownsIn(working.terms).size > 0 && unknownsIn(wanted).size === 0 && !namesWhatIsAsked;
  if (wanted.length > 1 || isUnsolved) return 'unknown';
  const verdict = judgeParts(resultsOf(working), answer, question);
  // "2·4 + 3 = 11" checks the answer 4. It does not claim 11.
  return verdict === 'wrong' && usesAny(working, wanted, question) ? 'unknown' : verdict;
}

export function checkValues(claim: Reading, answer: Answer, question: Reading): Verdict {
  const negations = claim.statements.flatMap((statement) => negationOf(statement, claim));
  const words = wordsBesideValues(claim).filter((word) => !negations.includes(word));
  if (claim.amounts.length > 2 * MAX_ANSWER_PARTS || !fitsTask(claim, words, answer, question)) {
    return 'unknown';
  }

  const wanted = answer.results;
  const affirmed = claim.statements.filter(
    (statement) => negationOf(statement, claim).length === 0
  );
  const last = affirmed.at(-1);
  if (!last) {
    const denied = claim.statements.flatMap(resultsOf);
    return isDenial(claim) && judgeParts(denied, answer, question) === 'right'
      ? 'wrong'
      : 'unknown';
  }

  const final = finalStatements(affirmed);
  const given = final.flatMap(resultsOf);
  if (final.some(isWorking)) return judgeWorking(last, answer, question);
  const goesOnElsewhere = isWorking(last) && !usesAny(last, given, question);
  if (goesOnElsewhere) return 'unknown';
  if (given.length < wanted.length) return judgeShortfall(given, wanted, question);
  if (given.length > wanted.length) return judgeSurplus(claim, given, wanted, question);

  const verdict = judgeParts(given, answer, question);
  // "x > 1 or x < 3" has the bounds of "1 < x < 3", and another meaning.
  const joinsBounds = given.length > 1 && given.some(({ relation }) => relation !== '=');
  if (verdict === 'right' && joinsBounds && mentions(claim, 'or') !== mentions(answer, 'or')) {
    return 'unknown';
  }
  const isMixed = negations.length > 0 || (isWorking(last) && usesAny(last, wanted, question));
  // "5, no 4" may take back either number.
  const isTakenBack = negations.some((word) => claim.lexicon.hasRole(word, 'no'));
  return (verdict === 'wrong' && isMixed) || isTakenBack ? 'unknown' : verdict;
}
