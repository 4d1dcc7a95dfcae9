import { Fraction } from 'fraction.js';

import { evaluate } from './evaluate.ts';
import { numberNode, type Expression } from './expression.ts';

type Coefficients = { constant: Fraction; linear: Fraction; quadratic: Fraction };

/** The degree as written, or Infinity for what is no polynomial. */
function degreeOf(expression: Expression): number {
  if (expression.type === 'number') return 0;
  if (expression.type === 'symbol') return 1;
  if (expression.type === 'root') return degreeOf(expression.operand) === 0 ? 0 : Infinity;
  if (expression.type !== 'operation') return degreeOf(expression.operand);

  const [left, right] = [degreeOf(expression.left), degreeOf(expression.right)];
  if (expression.operator === '+' || expression.operator === '-') return Math.max(left, right);
  if (expression.operator === '*') return left + right;
  if (right > 0) return Infinity;
  if (expression.operator === '/' || left === 0) return left;
  const exponent = evaluate(expression.right);
  return exponent?.d === 1n && exponent.gt(0) ? left * exponent.valueOf() : Infinity;
}

/** Null unless the expression is a polynomial in `unknown` alone, of degree two at most. */
export function coefficientsOf(expression: Expression, unknown: string): Coefficients | null {
  if (degreeOf(expression) > 2) return null;
  const [below, constant, above] = [-1, 0, 1].map((point) =>
    evaluate(expression, new Map([[unknown, new Fraction(point)]]))
  );
  if (!below || !constant || !above) return null;
  return {
    constant,
    linear: above.sub(below).div(2),
    quadratic: above.add(below).div(2).sub(constant),
  };
}

/** All roots in rising order. Empty when there are none, endlessly many or irrational ones. */
export function rationalRoots({ constant, linear, quadratic }: Coefficients): Fraction[] {
  if (quadratic.n === 0n) return linear.n === 0n ? [] : [constant.neg().div(linear)];
  const discriminant = linear.mul(linear).sub(quadratic.mul(constant).mul(4));
  const root = evaluate({ type: 'root', degree: 2, operand: numberNode(discriminant) });
  if (!root) return [];
  const middle = linear.neg().div(quadratic.mul(2));
  const spread = root.div(quadratic.mul(2)).abs();
  return spread.n === 0n ? [middle] : [middle.sub(spread), middle.add(spread)];
}
