import type { Verdict } from '../key/answer-key.ts';
import { PERCENT } from '../languages/units.ts';
import { areEquivalent } from '../maths/equivalence.ts';
import {
  bracketCount,
  formOf,
  haveSameFactors,
  isInLowestTerms,
  lengthOf,
  mantissaOf,
  outerFactorsOf,
  shapeOf,
} from '../maths/shape.ts';
import type { Reading } from '../notation/read.ts';
import { mentions } from '../notation/words.ts';
import { compareValues, type Value } from './compare.ts';

function isWrittenAlike(a: Value, b: Value): boolean {
  return shapeOf(a.expression) === shapeOf(b.expression);
}

function judgeAlgebra(
  { expression: given }: Value,
  { expression: wanted }: Value,
  isSimplifying: boolean
): Verdict {
  const isNoLonger = lengthOf(given) <= lengthOf(wanted);

  // Expanding removes brackets and factorising adds them.
  if ((bracketCount(given) === 0) !== (bracketCount(wanted) === 0))
    return isSimplifying && isNoLonger ? 'unknown' : 'wrong';
  if (bracketCount(wanted) === 0) return isNoLonger ? 'right' : 'unknown';
  const isAsFactorised =
    bracketCount(given) === bracketCount(wanted) &&
    outerFactorsOf(given) === outerFactorsOf(wanted);
  return isAsFactorised ? 'right' : 'unknown';
}

/** Judges a value that equals the key's. It may still be the question, or only half-way there. */
export function judgeForm(given: Value, wanted: Value, question: Reading): Verdict {
  if (isWrittenAlike(given, wanted) || wanted.number?.style === 'time') return 'right';
  const equals = question.amounts.filter(
    (amount) => compareValues(amount, wanted, question) === 'same'
  );
  const isNotationTask = mentions(question, 'notation');
  const isSimplifying = mentions(question, 'simplify');
  // "Half of 1" holds the value of its answer by chance.
  const toRewrite = equals.filter(
    (amount) => !amount.number || question.amounts.length === 1 || isNotationTask || isSimplifying
  );
  if (toRewrite.some((amount) => isWrittenAlike(amount, given))) return 'wrong';

  const [givenForm, wantedForm] = [formOf(given.expression), formOf(wanted.expression)];
  if (givenForm === 'working')
    return haveSameFactors(given.expression, wanted.expression) ? 'right' : 'unknown';
  if (wantedForm === 'working') return toRewrite.length > 0 ? 'unknown' : 'right';
  if (givenForm === 'symbolic' || wantedForm === 'symbolic') {
    if (givenForm !== wantedForm) return 'unknown';
    return toRewrite.length > 0 ? judgeAlgebra(given, wanted, isSimplifying) : 'right';
  }
  if (isSimplifying && !isInLowestTerms(given.expression)) return 'wrong';
  const isConversion = toRewrite.some(({ number, unit }) => number && unit);
  if (isConversion && !isNotationTask && !areEquivalent(given.expression, wanted.expression))
    return 'unknown';
  if (!isNotationTask) return 'right';

  const isAskedNotation =
    givenForm === wantedForm &&
    (given.unit === PERCENT) === (wanted.unit === PERCENT) &&
    mantissaOf(given.expression)?.valueOf() === mantissaOf(wanted.expression)?.valueOf();
  if (isAskedNotation) return 'right';
  return toRewrite.some(({ number }) => number) ? 'wrong' : 'unknown';
}
