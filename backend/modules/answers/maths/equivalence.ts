import { approximate, evaluate } from './evaluate.ts';
import { difference, expand, lettersOf } from './expand.ts';
import { unknownsOf, type Expression } from './expression.ts';

const RELATIVE_TOLERANCE = 1e-13;

function areEqualNumbers(a: Expression, b: Expression): boolean | null {
  const [exactA, exactB] = [evaluate(a), evaluate(b)];
  if (exactA && exactB) return exactA.equals(exactB);
  const [x, y] = [approximate(a), approximate(b)];
  if (!Number.isFinite(x) || !Number.isFinite(y)) return null;
  return Math.abs(x - y) <= RELATIVE_TOLERANCE * Math.max(Math.abs(x), Math.abs(y));
}

/** Whether two expressions are equal whatever their unknowns are; null when that can't be told. */
export function areEquivalent(a: Expression, b: Expression): boolean | null {
  if (unknownsOf(a).length + unknownsOf(b).length === 0) return areEqualNumbers(a, b);

  const letters = [...new Set([...lettersOf(a), ...lettersOf(b)])].sort();
  const [left, right] = [expand(a, letters), expand(b, letters)];
  const gap = left && right && difference(left, right);
  if (!gap) return null;
  if (gap.top.isZero()) return true;
  // Roots and powers that look different may yet be related, as √8 and √2 are.
  return letters.every((letter) => letter.length === 1) ? false : null;
}
