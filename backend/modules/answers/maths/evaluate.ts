import { Fraction } from 'fraction.js';

import { PI, rememberCompound, type Expression, type Operator } from './expression.ts';

// Every intermediate result stays below this size, so no input can make a step slow.
const MAX_BITS = 256;

export function bitsOf({ n, d }: Fraction): number {
  return (n > d ? n : d).toString(2).length;
}

function exactRoot(value: Fraction, degree: bigint): Fraction | null {
  if (degree === 1n) return value;
  if (degree > MAX_BITS || (value.s < 0n && degree % 2n === 0n)) return null;
  const guess = (whole: bigint) => BigInt(Math.round(Number(whole) ** (1 / Number(degree))));
  const root = new Fraction(value.s * guess(value.n), guess(value.d));
  return root.pow(degree).equals(value) ? root : null;
}

function power(base: Fraction, exponent: Fraction): Fraction | null {
  if (base.n === 0n && exponent.lte(0)) return null;
  // Fraction's own fractional power factorises the base, which can take hours.
  const root = exactRoot(base, exponent.d);
  const fits = root && bitsOf(root) * Number(exponent.n) <= 2 * MAX_BITS;
  return fits ? root.pow(exponent.s * exponent.n) : null;
}

const EXACT: Record<Operator, (left: Fraction, right: Fraction) => Fraction | null> = {
  '+': (left, right) => left.add(right),
  '-': (left, right) => left.sub(right),
  '*': (left, right) => left.mul(right),
  '/': (left, right) => (right.n === 0n ? null : left.div(right)),
  '^': power,
};

/** The exact value, or null when it is undefined, irrational or too large. */
export const evaluate = rememberCompound((expression): Fraction | null => {
  switch (expression.type) {
    case 'number':
      return expression.value;
    case 'symbol':
      return null;
    case 'negate':
      return evaluate(expression.operand)?.neg() ?? null;
    case 'percent':
      return evaluate(expression.operand)?.div(100) ?? null;
    case 'root': {
      const operand = evaluate(expression.operand);
      return operand && exactRoot(operand, BigInt(expression.degree));
    }
    case 'operation': {
      const left = evaluate(expression.left);
      const right = left && evaluate(expression.right);
      const result = left && right && EXACT[expression.operator](left, right);
      return result && bitsOf(result) <= MAX_BITS ? result : null;
    }
  }
});

const APPROXIMATE: Record<Operator, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  // A power too small to hold must not pass for zero.
  '^': (left, right) => (left === 0 ? left ** right : left ** right || NaN),
};

/** The value in floating point, for roots and π. It is not finite when there is none. */
export function approximate(expression: Expression): number {
  switch (expression.type) {
    case 'number':
      return expression.value.valueOf();
    case 'symbol':
      return expression.name === PI ? Math.PI : NaN;
    case 'negate':
      return -approximate(expression.operand);
    case 'percent':
      return approximate(expression.operand) / 100;
    case 'root':
      return approximate(expression.operand) ** (1 / expression.degree);
    case 'operation':
      return APPROXIMATE[expression.operator](
        approximate(expression.left),
        approximate(expression.right)
      );
  }
}
