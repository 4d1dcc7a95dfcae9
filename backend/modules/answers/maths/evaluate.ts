import { Fraction } from 'fraction.js';

import { PI, type Expression, type Operator } from './expression.ts';

export type Bindings = ReadonlyMap<string, Fraction>;

// Every intermediate result stays below this size, so no input can make a step slow.
const MAX_BITS = 512;
const LIMIT = 1n << BigInt(MAX_BITS);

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
  if (!root) return null;
  const bits = (root.n > root.d ? root.n : root.d).toString(2).length;
  return bits * Number(exponent.n) > 2 * MAX_BITS ? null : root.pow(exponent.s * exponent.n);
}

const EXACT: Record<Operator, (left: Fraction, right: Fraction) => Fraction | null> = {
  '+': (left, right) => left.add(right),
  '-': (left, right) => left.sub(right),
  '*': (left, right) => left.mul(right),
  '/': (left, right) => (right.n === 0n ? null : left.div(right)),
  '^': power,
};

/** The exact value, or null when it is undefined, irrational or too large. */
export function evaluate(expression: Expression, bindings?: Bindings): Fraction | null {
  switch (expression.type) {
    case 'number':
      return expression.value;
    case 'symbol':
      return bindings?.get(expression.name) ?? null;
    case 'negate':
      return evaluate(expression.operand, bindings)?.neg() ?? null;
    case 'percent':
      return evaluate(expression.operand, bindings)?.div(100) ?? null;
    case 'root': {
      const operand = evaluate(expression.operand, bindings);
      return operand && exactRoot(operand, BigInt(expression.degree));
    }
    case 'operation': {
      const left = evaluate(expression.left, bindings);
      const right = left && evaluate(expression.right, bindings);
      const result = left && right && EXACT[expression.operator](left, right);
      return result && result.n < LIMIT && result.d < LIMIT ? result : null;
    }
  }
}

const APPROXIMATE: Record<Operator, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  // A power too small to hold must not pass for zero.
  '^': (left, right) => (left === 0 ? left ** right : left ** right || NaN),
};

/** The value in floating point, for roots and π. It is not finite when there is none. */
export function approximate(expression: Expression, bindings?: Bindings): number {
  switch (expression.type) {
    case 'number':
      return expression.value.valueOf();
    case 'symbol':
      return expression.name === PI ? Math.PI : (bindings?.get(expression.name)?.valueOf() ?? NaN);
    case 'negate':
      return -approximate(expression.operand, bindings);
    case 'percent':
      return approximate(expression.operand, bindings) / 100;
    case 'root':
      return approximate(expression.operand, bindings) ** (1 / expression.degree);
    case 'operation':
      return APPROXIMATE[expression.operator](
        approximate(expression.left, bindings),
        approximate(expression.right, bindings)
      );
  }
}
