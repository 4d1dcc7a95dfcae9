import { Fraction } from 'fraction.js';

import { evaluate } from './evaluate.ts';
import { expand } from './expand.ts';
import { isOperation, nodesOf, numberNode, type Expression } from './expression.ts';

type Coefficients = { constant: Fraction; linear: Fraction; quadratic: Fraction };

/** Null unless the expression is a polynomial in `unknown` alone, of degree two at most. */
export function coefficientsOf(expression: Expression, unknown: string): Coefficients | null {
  // To divide by the unknown anywhere, even in 1/(1/x), may rule a root out.
  const isPolynomial = nodesOf(expression)
    .filter((part) => isOperation(part, '/', '^'))
    .every((part) => expand(part, [unknown])?.bottom.degree() === 0);
  const expanded = expand(expression, [unknown]);
  if (!isPolynomial || !expanded || expanded.top.degree() > 2) return null;
  const { coeff } = expanded.top.div(expanded.bottom);
  const at = (power: number) => coeff[power] ?? new Fraction(0);
  return { constant: at(0), linear: at(1), quadratic: at(2) };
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
