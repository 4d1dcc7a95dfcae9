import type { Verdict } from '../key/answer-key.ts';
import type { Answer } from '../key/expectation.ts';
import { numbersIn, unknownsOf } from '../maths/expression.ts';
import { tokensOutside, type Reading } from '../notation/read.ts';
import {
  finalStatements,
  isQuotedFrom,
  isWorking,
  resultsOf,
  type Result,
  type Statement,
} from '../notation/statements.ts';
import { isSign, type Token } from '../notation/token.ts';
import { holdsWord, isContent } from '../notation/words.ts';
import { compareValues } from './compare.ts';
import { judgeForm } from './form.ts';

/** The words of a message beside its maths, without "I think it's" and the like. */
export function wordsBesideValues({ tokens, statements, lexicon }: Reading): Token[] {
  return tokensOutside(tokens, statements).filter(
    (token) => isContent(token, lexicon) && !lexicon.hasRole(token, 'or', 'roughly')
  );
}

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
    ...question.amounts.flatMap(({ expression }) => unknownsOf(expression)),
  ]);
  const table = wanted.map((target) => given.map((part) => judgeResult(part, target, question)));
  if (table.every((row, index) => row[index] === 'right')) return 'right';

  if (table.every((row) => row.includes('right'))) {
    // Roots come in any order. Coordinates, and numbers to be sorted, do not.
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

/** "2·4 + 3 = 11" checks the answer 4. It does not claim 11. */
function usesAnswer({ terms }: Statement, { results }: Answer, question: Reading): boolean {
  const numbers = terms.flatMap(({ expression }) => numbersIn(expression));
  return numbers.some((expression) =>
    results.some((wanted) => compareValues({ expression, unit: null }, wanted, question) === 'same')
  );
}

/** Words that the task itself uses may stand beside the value, but "south" is not "north". */
export function fitsTask(words: Token[], answer: Answer, question: Reading): boolean {
  const hasLabel = words.some((word) => holdsWord(answer, word));
  if (words.length > 0 && answer.label.length > 0 && !hasLabel) return false;
  return words.every(
    (word) =>
      !isSign(word, '+-*/÷^√%<>≤≥≠±|') && (holdsWord(answer, word) || holdsWord(question, word))
  );
}

export function checkValues(claim: Reading, answer: Answer, question: Reading): Verdict {
  const { lexicon } = claim;
  const negations = claim.statements.flatMap((statement) => negationOf(statement, claim));
  const words = wordsBesideValues(claim).filter((word) => !negations.includes(word));
  if (words.some((word) => lexicon.hasRole(word, 'not')) || !fitsTask(words, answer, question))
    return 'unknown';

  const final = finalStatements(
    claim.statements.filter((each) => negationOf(each, claim).length === 0)
  );
  const given = final.flatMap(resultsOf);
  const wanted = answer.results;
  const working = final.find(isWorking);
  if (working && isQuotedFrom(question, working)) return 'wrong';
  const hasUnknowns = (values: Pick<Result, 'expression'>[]) =>
    values.some(({ expression }) => unknownsOf(expression).length > 0);
  if (working && hasUnknowns(working.terms) && !hasUnknowns(wanted)) return 'unknown';

  if (given.length > wanted.length) {
    const isRight = (part: Result) =>
      wanted.some((target) => judgeResult(part, target, question) === 'right');
    if (wanted.length === 1 && given.every(isRight)) return 'right';
    const isOff = (part: Result) =>
      wanted.every((target) => compareValues(part, target, question) === 'different');
    const isGuessing = claim.tokens.some((token) => lexicon.hasRole(token, 'or'));
    return isGuessing && given.some(isOff) ? 'wrong' : 'unknown';
  }
  if (given.length < wanted.length) return 'unknown';

  const verdict = judgeParts(given, wanted, question);
  // "5, no 4" may take back either number.
  if (
    negations.length > 0 &&
    (verdict === 'wrong' || negations.some(({ text }) => /^(no|non|nie|nein|ні)$/.test(text)))
  )
    return 'unknown';
  return verdict === 'wrong' && working && usesAnswer(working, answer, question)
    ? 'unknown'
    : verdict;
}
