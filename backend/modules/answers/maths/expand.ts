import { Fraction } from 'fraction.js';
import { Polynomial, type PolynomialField } from 'polynomial';

import { bitsOf, evaluate } from './evaluate.ts';
import { childrenOf, rememberCompound, type Expression } from './expression.ts';
import { shapeOf } from './shape.ts';

type Terms = Polynomial<Fraction>;
type Quotient = { top: Terms; bottom: Terms };

// The library knows one unknown, t, so the nth letter is written as t^(128ⁿ). While no power of a
// letter reaches 128, different terms stay different (Kronecker's substitution).
const LETTER_STEP = 128;
const MAX_LETTERS = 7;

// Each product is sized up before it is worked out.
const MAX_TERMS = 64;
const MAX_COEFFICIENT_BITS = 160;

const FRACTIONS: PolynomialField<Fraction> = {
  parse: (value: Fraction) => new Fraction(value),
  add: (left, right: Fraction) => left.add(right),
  sub: (left, right: Fraction) => left.sub(right),
  mul: (left, right: Fraction) => left.mul(right),
  div: (left, right: Fraction) => left.div(right),
  pow: (base, exponent) => base.pow(exponent),
  equals: (left, right: Fraction) => left.equals(right),
  empty: (value) => !value || value.n === 0n,
};

const term = (coefficient: Fraction, exponent = 0): Terms =>
  new Polynomial({ [exponent]: coefficient }, FRACTIONS);

const ONE = term(new Fraction(1));

function sizeOf({ coeff }: Terms) {
  const powersIn = (exponent: number): number[] =>
    exponent === 0 ? [] : [exponent % LETTER_STEP, ...powersIn(Math.floor(exponent / LETTER_STEP))];
  return {
    terms: Object.keys(coeff).length,
    power: Math.max(0, ...Object.keys(coeff).map(Number).flatMap(powersIn)),
    bits: Math.max(0, ...Object.values(coeff).map(bitsOf)),
  };
}

function multiply(left: Terms, right: Terms): Terms | null {
  if (left === ONE || right === ONE) return left === ONE ? right : left;
  const [a, b] = [sizeOf(left), sizeOf(right)];
  const fits =
    a.terms * b.terms <= MAX_TERMS &&
    a.power + b.power < LETTER_STEP &&
    a.bits + b.bits <= MAX_COEFFICIENT_BITS;
  return fits ? left.mul(right) : null;
}

function raise(base: Terms, exponent: number): Terms | null {
  if (base === ONE) return ONE;
  const { terms, power, bits } = sizeOf(base);
  const fits =
    terms ** exponent <= MAX_TERMS &&
    power * exponent < LETTER_STEP &&
    Math.max(bits, 1) * exponent <= MAX_COEFFICIENT_BITS;
  return fits ? base.pow(exponent) : null;
}

function quotient(top: Terms | null, bottom: Terms | null = ONE): Quotient | null {
  return top && bottom && !bottom.isZero() ? { top, bottom } : null;
}

function sum(a: Quotient, b: Quotient): Quotient | null {
  const [left, right] = [multiply(a.top, b.bottom), multiply(b.top, a.bottom)];
  return quotient(left && right && left.add(right), multiply(a.bottom, b.bottom));
}

export const difference = (a: Quotient, b: Quotient) => sum(a, { ...b, top: b.top.neg() });

/** An unknown, π, a root or a power such as 2ˣ: whatever cannot be multiplied out. */
function actsAsLetter(expression: Expression): boolean {
  if (expression.type === 'symbol' || expression.type === 'root') return true;
  return (
    expression.type === 'operation' &&
    expression.operator === '^' &&
    evaluate(expression.right)?.d !== 1n
  );
}

function findLetters(expression: Expression): string[] {
  if (evaluate(expression)) return [];
  return actsAsLetter(expression)
    ? [shapeOf(expression)]
    : childrenOf(expression).flatMap(findLetters);
}

/** The shapes of the parts that act as letters. */
export const lettersOf = rememberCompound(findLetters);

function multiplyOut(expression: Expression, letters: string[]): Quotient | null {
  const value = evaluate(expression);
  if (value) return quotient(term(value));
  if (actsAsLetter(expression)) {
    const place = letters.slice(0, MAX_LETTERS).indexOf(shapeOf(expression));
    return place < 0 ? null : quotient(term(new Fraction(1), LETTER_STEP ** place));
  }

  const [a, b] = childrenOf(expression).map((child) => multiplyOut(child, letters));
  if (!a) return null;
  if (expression.type === 'negate') return { ...a, top: a.top.neg() };
  if (expression.type === 'percent') return { ...a, bottom: a.bottom.mul(100) };
  if (expression.type !== 'operation' || !b) return null;
  switch (expression.operator) {
    case '+':
      return sum(a, b);
    case '-':
      return difference(a, b);
    case '*':
      return quotient(multiply(a.top, b.top), multiply(a.bottom, b.bottom));
    case '/':
      return quotient(multiply(a.top, b.bottom), multiply(a.bottom, b.top));
    case '^': {
      const exponent = Number(evaluate(expression.right));
      const [top, bottom] = exponent < 0 ? [a.bottom, a.top] : [a.top, a.bottom];
      return quotient(raise(top, Math.abs(exponent)), raise(bottom, Math.abs(exponent)));
    }
  }
}

const expansionsOf = rememberCompound(() => new Map<string, Quotient | null>());

/** An expression as one polynomial over another. Null when it is too large or has other letters. */
export function expand(expression: Expression, letters: string[]): Quotient | null {
  const [known, name] = [expansionsOf(expression), letters.join()];
  if (!known.has(name)) known.set(name, multiplyOut(expression, letters));
  return known.get(name) ?? null;
}
