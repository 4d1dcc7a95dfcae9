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
import { isSpelt } from '../notation/token.ts';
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
  if ((bracketCount(given) === 0) !== (bracketCount(wanted) === 0)) {
    return isSimplifying && isNoLonger ? 'unknown' : 'wrong';
  }
  if (bracketCount(wanted) === 0) return isNoLonger ? 'right' : 'unknown';
  const isAsFactorised =
    bracketCount(given) === bracketCount(wanted) &&
    outerFactorsOf(given) === outerFactorsOf(wanted);
  return isAsFactorised ? 'right' : 'unknown';
}

/** `original` is the number that the question asks to have written another way, if there is one. */
function judgeNumber(given: Value, wanted: Value, question: Reading, original?: Value): Verdict {
  if (mentions(question, 'simplify') && !isInLowestTerms(given.expression)) return 'wrong';
  if (!mentions(question, 'notation')) {
    const isInThirdUnit = !!original?.unit && !areEquivalent(given.expression, wanted.expression);
    return isInThirdUnit ? 'unknown' : 'right';
  }

  if (given.unit === PERCENT && wanted.unit === PERCENT) return 'right';
  const isAskedNotation =
    formOf(given.expression) === formOf(wanted.expression) &&
    (given.unit === PERCENT) === (wanted.unit === PERCENT) &&
    mantissaOf(given.expression)?.valueOf() === mantissaOf(wanted.expression)?.valueOf();
  if (isAskedNotation) return 'right';
  return original ? 'wrong' : 'unknown';
}

/** What the question gives that already equals the answer, and so is there to be rewritten. */
function originalsIn(question: Reading, wanted: Value): Value[] {
  // "Half of 1" holds the value of its answer by chance.
  const rewritesNumber =
    question.amounts.length === 1 || mentions(question, 'notation', 'simplify');
  return question.amounts.filter(
    (amount) =>
      (!amount.number || rewritesNumber) && compareValues(amount, wanted, question) === 'same'
  );
}

/** "305" for "Write 305 in words", or the other way round. */
function keepsSpelling({ number }: Value, wanted: Value, question: Reading): boolean {
  if (!number || !wanted.number || isSpelt(number) === isSpelt(wanted.number)) return false;
  return originalsIn(question, wanted).some(
    (original) => isWrittenAlike(original, wanted) && isSpelt(original.number) === isSpelt(number)
  );
}

/** Judges a value that equals the key's. It may still be the question, or only half-way there. */
export function judgeForm(given: Value, wanted: Value, question: Reading): Verdict {
  if (keepsSpelling(given, wanted, question)) {
    return mentions(question, 'notation') && question.amounts.length === 1 ? 'wrong' : 'unknown';
  }
  if (isWrittenAlike(given, wanted) || wanted.number?.style === 'time') return 'right';
  const originals = originalsIn(question, wanted);
  if (originals.some((original) => isWrittenAlike(original, given))) return 'wrong';

  const [givenForm, wantedForm] = [formOf(given.expression), formOf(wanted.expression)];
  if (givenForm === 'working') {
    return haveSameFactors(given.expression, wanted.expression) ? 'right' : 'unknown';
  }
  if (wantedForm === 'working') return originals.length > 0 ? 'unknown' : 'right';
  if (givenForm !== 'symbolic' && wantedForm !== 'symbolic') {
    return judgeNumber(
      given,
      wanted,
      question,
      originals.find(({ number }) => number)
    );
  }
  if (givenForm !== wantedForm) return 'unknown';
  return originals.length > 0
    ? judgeAlgebra(given, wanted, mentions(question, 'simplify'))
    : 'right';
}
