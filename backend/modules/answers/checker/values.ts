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
import { holdsWord, isContent, mentions, wordsBesideValues } from '../notation/words.ts';
import { compareValues } from './compare.ts';
import { judgeForm } from './form.ts';

const MAX_WORDS = 8;
const BARE_NO = /^(no|non|nie|nein|ні)$/;

/** The "not" of "it's not 4". In "no, 4" the comma cuts it off. */
function negationOf({ start }: Statement, { tokens, lexicon }: Reading): Token[] {
  const negations: Token[] = [];
  for (const token of tokens.slice(Math.max(0, start - 4), start).reverse()) {
    if (lexicon.hasRole(token, 'not')) negations.push(token);
    else if (token.kind !== 'word' || isContent(token, lexicon)) break;
  }
  return negations;
}

function judgeResult(given: Result, wanted: Result, question: Reading): Verdict {
  if (given.unknown && wanted.unknown && given.unknown !== wanted.unknown) return 'unknown';
  const likeness = compareValues(given, wanted, question);
  if (likeness === 'unsure') return 'unknown';
  if (given.relation !== wanted.relation) return given.unknown ? 'wrong' : 'unknown';
  return likeness === 'same' ? judgeForm(given, wanted, question) : 'wrong';
}

function judgeParts(given: Result[], wanted: Result[], question: Reading): Verdict {
  const unknowns = new Set([
    ...wanted.flatMap(({ unknown }) => unknown ?? []),
    ...unknownsIn(question.amounts),
  ]);
  const table = wanted.map((target) => given.map((part) => judgeResult(part, target, question)));
  if (table.every((row, index) => row[index] === 'right')) return 'right';

  if (table.every((row) => row.includes('right'))) {
    if (mentions(question, 'order') && unknowns.size === 0) return 'wrong';
    // Roots come in any order. Coordinates do not.
    const isOrderFree =
      unknowns.size === 1 || given.every(({ unknown }, index) => unknown && wanted[index]?.unknown);
    const usesEveryPart = given.every((_, index) => table.some((row) => row[index] === 'right'));
    return isOrderFree && usesEveryPart ? 'right' : 'unknown';
  }
  const isMissed = (row: Verdict[], target: Result | undefined) =>
    row.includes('wrong') &&
    row.every(
      (verdict, index) =>
        verdict === 'wrong' || (verdict === 'unknown' && given[index]?.unknown !== target?.unknown)
    );
  return table.some((row, index) => isMissed(row, wanted[index])) ? 'wrong' : 'unknown';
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

/** More values than the answer has: one answer in two forms, or a list of guesses. */
function judgeSurplus(
  claim: Reading,
  given: Result[],
  wanted: Result[],
  question: Reading
): Verdict {
  const isRight = (part: Result) =>
    wanted.some((target) => judgeResult(part, target, question) === 'right');
  if (wanted.length === 1 && given.every(isRight)) return 'right';
  const isOff = (part: Result) =>
    wanted.every((target) => compareValues(part, target, question) === 'different');
  return mentions(claim, 'or') && given.some(isOff) ? 'wrong' : 'unknown';
}

function judgeWorking(working: Statement, wanted: Result[], question: Reading): Verdict {
  if (isQuotedFrom(question, working)) return 'wrong';
  const namesWhatIsAsked = working.terms.some(
    (term) => !term.number && isQuotedFrom(question, { ...working, terms: [term] })
  );
  const isUnsolved =
    unknownsIn(working.terms).size > 0 && unknownsIn(wanted).size === 0 && !namesWhatIsAsked;
  if (wanted.length > 1 || isUnsolved) return 'unknown';
  const verdict = judgeParts(resultsOf(working), wanted, question);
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
    // "No it's 4" is more likely a correction than a denial.
    const isDenial = negations.some((word) => !BARE_NO.test(word.text));
    return isDenial && judgeParts(denied, wanted, question) === 'right' ? 'wrong' : 'unknown';
  }

  const final = finalStatements(affirmed);
  const given = final.flatMap(resultsOf);
  if (final.some(isWorking)) return judgeWorking(last, wanted, question);
  const goesOnElsewhere = isWorking(last) && !usesAny(last, given, question);
  if (goesOnElsewhere || given.length < wanted.length) return 'unknown';
  if (given.length > wanted.length) return judgeSurplus(claim, given, wanted, question);

  const verdict = judgeParts(given, wanted, question);
  const isMixed = negations.length > 0 || (isWorking(last) && usesAny(last, wanted, question));
  // "5, no 4" may take back either number.
  return (verdict === 'wrong' && isMixed) || negations.some(({ text }) => BARE_NO.test(text))
    ? 'unknown'
    : verdict;
}
