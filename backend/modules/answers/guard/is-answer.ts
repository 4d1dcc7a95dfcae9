import { compareValues } from '../checker/compare.ts';
import { judgeForm } from '../checker/form.ts';
import { PERCENT } from '../languages/units.ts';
import { areEquivalent } from '../maths/equivalence.ts';
import { approximate } from '../maths/evaluate.ts';
import { isOperation, numbersIn } from '../maths/expression.ts';
import { formOf, shapeOf } from '../maths/shape.ts';
import type { Amount } from '../notation/amounts.ts';
import type { Reading } from '../notation/read.ts';
import { unknownNamedBy, type Result, type Statement } from '../notation/statements.ts';

const CLOSE_ROUNDING = 0.02;

function calculatesWithFractions({ amounts }: Reading): boolean {
  return amounts.some(
    ({ number, expression }) =>
      !number && numbersIn(expression).some((part) => formOf(part) === 'fraction')
  );
}

/** Whether a value that equals the answer is written in a way that tells it. */
function isTellingForm(
  amount: Amount,
  statement: Statement,
  wanted: Result,
  question: Reading
): boolean {
  const verdict = judgeForm(amount, wanted, question);
  if (verdict === 'right') return true;
  const { expression } = amount;
  const form = formOf(expression);
  if (form === 'symbolic') return false;
  // "What is 8/2?" sets a step, while "x = 8/2" is the answer as a fraction.
  if (form === 'working') {
    const isFraction = isOperation(expression, '/') && numbersIn(expression).length === 2;
    return (
      isFraction &&
      verdict !== 'wrong' &&
      (calculatesWithFractions(question) || statement.terms.some(unknownNamedBy))
    );
  }
  const isAsSet = question.amounts.some(
    (given) => shapeOf(given.expression) === shapeOf(expression)
  );
  const isHalfCancelled = form === 'fraction' && formOf(wanted.expression) === 'fraction';
  return verdict === 'unknown' || !(isAsSet || isHalfCancelled);
}

/** Whether an amount is the answer itself, and not a sum that would lead to it. */
export function isAnswer(
  amount: Amount,
  statement: Statement,
  wanted: Result,
  question: Reading
): boolean {
  if (amount.twin && areEquivalent(amount.twin, wanted.expression)) return true;
  const likeness = compareValues(amount, wanted, question);
  if (likeness === 'same') return isTellingForm(amount, statement, wanted, question);
  const isNumber = !!amount.number || formOf(amount.expression) === 'scientific';
  if (likeness === 'different' || !isNumber || amount.unit === PERCENT) return false;
  const target = approximate(wanted.expression);
  const isClose = (value = NaN) => Math.abs(value / target - 1) < CLOSE_ROUNDING;
  return isClose(approximate(amount.expression)) || isClose(amount.number?.otherValue?.valueOf());
}
