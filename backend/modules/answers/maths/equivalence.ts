import { Fraction } from 'fraction.js';

import { approximate, evaluate, type Bindings } from './evaluate.ts';
import { unknownsOf, type Expression } from './expression.ts';

// Two different school expressions do not meet at all of these unremarkable points.
const SAMPLE_POINTS = ['137/59', '-211/43', '1009/83', '29/101'].map((text) => new Fraction(text));
const RELATIVE_TOLERANCE = 1e-13;

function equalAt(a: Expression, b: Expression, bindings?: Bindings): boolean | null {
  const [exactA, exactB] = [evaluate(a, bindings), evaluate(b, bindings)];
  if (exactA && exactB) return exactA.equals(exactB);
  const [x, y] = [approximate(a, bindings), approximate(b, bindings)];
  if (!Number.isFinite(x) || !Number.isFinite(y)) return null;
  return Math.abs(x - y) <= RELATIVE_TOLERANCE * Math.max(Math.abs(x), Math.abs(y));
}

/** Whether two expressions are equal whatever their unknowns are; null when that can't be told. */
export function areEquivalent(a: Expression, b: Expression): boolean | null {
  const unknowns = [...new Set([...unknownsOf(a), ...unknownsOf(b)])];
  if (unknowns.length === 0) return equalAt(a, b);

  const results = SAMPLE_POINTS.map((point) => {
    const valueFor = (index: number) =>
      point.mul(index + 1).add(point.inverse().mul(index ** 2, 7));
    return equalAt(a, b, new Map(unknowns.map((name, index) => [name, valueFor(index)])));
  });
  if (results.includes(false)) return false;
  return results.includes(true) ? true : null;
}
