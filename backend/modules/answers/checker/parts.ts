import type { Verdict } from '../key/answer-key.ts';
import type { Answer } from '../key/answer.ts';
import { unknownsIn, type Reading } from '../notation/read.ts';
import type { Result } from '../notation/statements.ts';
import { isSign } from '../notation/token.ts';
import { mentions } from '../notation/words.ts';
import { compareValues } from './compare.ts';
import { judgeForm } from './form.ts';

const namesOtherUnknown = (given: Result, wanted: Result) =>
  !!given.unknown && !!wanted.unknown && given.unknown !== wanted.unknown;

function judgeResult(given: Result, wanted: Result, question: Reading): Verdict {
  if (namesOtherUnknown(given, wanted)) return 'unknown';
  const likeness = compareValues(given, wanted, question);
  if (likeness === 'unsure') return 'unknown';
  if (given.relation !== wanted.relation) return given.unknown ? 'wrong' : 'unknown';
  return likeness === 'same' ? judgeForm(given, wanted, question) : 'wrong';
}

/** "y = 7, x = 4" is the point (4, 7). */
function inOrderOfUnknowns(given: Result[], wanted: Result[]): Result[] {
  const isNamed = ({ unknown }: Result) => !!unknown;
  if (wanted.some(isNamed) || !given.every(isNamed)) return given;
  return given.toSorted((a, b) => String(a.unknown).localeCompare(String(b.unknown)));
}

export function judgeParts(parts: Result[], answer: Answer, question: Reading): Verdict {
  const wanted = answer.results;
  const given = inOrderOfUnknowns(parts, wanted);
  const unknowns = new Set([
    ...wanted.flatMap(({ unknown }) => unknown ?? []),
    ...unknownsIn(question.amounts),
  ]);
  const table = wanted.map((target) => given.map((part) => judgeResult(part, target, question)));
  if (table.every((row, index) => row[index] === 'right')) return 'right';

  if (table.every((row) => row.includes('right'))) {
    const isOrdered =
      mentions(question, 'order') || mentions(answer, 'remainder') || isSign(answer.tokens[0], '(');
    if (isOrdered && unknowns.size === 0) return 'wrong';
    // Roots come in any order. Coordinates do not.
    const isOrderFree =
      unknowns.size === 1 || given.every(({ unknown }, index) => unknown && wanted[index]?.unknown);
    const usesEveryPart = given.every((_, index) => table.some((row) => row[index] === 'right'));
    return isOrderFree && usesEveryPart ? 'right' : 'unknown';
  }
  const isMissed = (target: Result) => {
    const tries = given.filter((part) => !namesOtherUnknown(part, target));
    return (
      tries.length > 0 && tries.every((part) => judgeResult(part, target, question) === 'wrong')
    );
  };
  return wanted.some(isMissed) ? 'wrong' : 'unknown';
}

function missesAll(part: Result, wanted: Result[], question: Reading): boolean {
  return wanted.every((target) => compareValues(part, target, question) === 'different');
}

/** More values than the answer has: one answer in two forms, or a list of guesses. */
export function judgeSurplus(
  claim: Reading,
  given: Result[],
  wanted: Result[],
  question: Reading
): Verdict {
  const isRight = (part: Result) =>
    wanted.some((target) => judgeResult(part, target, question) === 'right');
  if (wanted.length === 1 && given.every(isRight)) return 'right';
  const misses = given.map((part) => missesAll(part, wanted, question));
  if (mentions(claim, 'or') || given.some(({ twin }) => twin)) {
    return misses.includes(true) ? 'wrong' : 'unknown';
  }
  // Counting ends in the answer, and a reason follows it.
  const isScatter = given.length > wanted.length + 2 && misses[0] && misses.at(-1);
  return isScatter && !claim.tokens.some(({ kind }) => kind === 'word') ? 'wrong' : 'unknown';
}

/** One root of two is on the way. A value that is no root at all is wrong. */
export function judgeShortfall(given: Result[], wanted: Result[], question: Reading): Verdict {
  const areRoots = wanted.every(({ unknown, relation }) => unknown && relation === '=');
  const isNoRoot = (part: Result) => !!part.number && missesAll(part, wanted, question);
  const unknowns = new Set([...given, ...wanted].flatMap(({ unknown }) => unknown ?? []));
  return areRoots && unknowns.size === 1 && given.some(isNoRoot) ? 'wrong' : 'unknown';
}
