import { Fraction } from 'fraction.js';

import { evaluate } from './evaluate.ts';
import {
  childrenOf,
  isOperation,
  nodesOf,
  numberNode,
  rememberCompound,
  withoutSign,
  type Expression,
} from './expression.ts';

/** How a value is written. `working` is arithmetic that has yet to be done. */
type Form = 'decimal' | 'fraction' | 'mixed' | 'scientific' | 'symbolic' | 'working';

type Term = { negative: boolean; factors: Expression[] };

function asTerm(expression: Expression): Term {
  if (expression.type === 'negate') return negated(asTerm(expression.operand));
  if (expression.type !== 'operation' || expression.operator !== '*') {
    return { negative: false, factors: [expression] };
  }
  const [left, right] = [asTerm(expression.left), asTerm(expression.right)];
  return {
    negative: left.negative !== right.negative,
    factors: [...left.factors, ...right.factors],
  };
}

const negated = (term: Term): Term => ({ ...term, negative: !term.negative });

function termsOf(expression: Expression): Term[] {
  if (expression.type !== 'operation' || !isSum(expression)) return [asTerm(expression)];
  const last = asTerm(expression.right);
  return [...termsOf(expression.left), expression.operator === '-' ? negated(last) : last];
}

const isSum = (expression: Expression) => isOperation(expression, '+', '-');

/** A text that two expressions share when they differ only in the order of terms and factors. */
export const shapeOf = rememberCompound((expression): string => {
  if (expression.type === 'symbol') return expression.name;
  if (expression.type === 'number') {
    return expression.text.includes('/') ? expression.text : `#${expression.value.toFraction()}`;
  }
  if (expression.type === 'negate' || isOperation(expression, '+', '-', '*')) {
    const terms = termsOf(expression).map(
      ({ negative, factors }) => (negative ? '-' : '+') + factors.map(shapeOf).sort().join('*')
    );
    return `(${terms.sort().join('')})`;
  }
  const operands = childrenOf(expression).map(shapeOf).join();
  if (expression.type === 'root') return `root${expression.degree}(${operands})`;
  return `${expression.type === 'operation' ? expression.operator : '%'}(${operands})`;
});

function isPowerOfTen(expression: Expression | undefined): boolean {
  if (expression?.type !== 'operation' || expression.operator !== '^') return false;
  return evaluate(expression.left)?.equals(10) === true && evaluate(expression.right) !== null;
}

/** The number before the power of ten in "1.6 × 10⁻¹⁹". */
export function mantissaOf(expression: Expression): Fraction | null {
  const [first, second, ...rest] = asTerm(expression).factors;
  if (!second) return isPowerOfTen(first) ? new Fraction(1) : null;
  return first?.type === 'number' && isPowerOfTen(second) && rest.length === 0 ? first.value : null;
}

export function formOf(expression: Expression): Form {
  const unsigned = withoutSign(expression);
  if (unsigned.type === 'number') {
    if (!unsigned.text.includes('/')) return 'decimal';
    return unsigned.text.includes(' ') ? 'mixed' : 'fraction';
  }
  if (mantissaOf(expression)) return 'scientific';
  return evaluate(expression) ? 'working' : 'symbolic';
}

export function isInLowestTerms(expression: Expression): boolean {
  return nodesOf(expression).every(
    (node) =>
      node.type !== 'number' || !node.text.includes('/') || node.text.endsWith(`/${node.value.d}`)
  );
}

/** How many numbers and letters it takes to write. A fraction counts as its two numbers. */
export function lengthOf(expression: Expression): number {
  if (expression.type === 'number') return expression.text.split('/').length;
  if (expression.type === 'symbol') return 1;
  return childrenOf(expression).reduce((sum, child) => sum + lengthOf(child), 0);
}

/** How many bracketed sums are multiplied: 0 for x² + 2x + 1, and 2 for (x + 1)². */
export function bracketCount(expression: Expression): number {
  const countIn = (factor: Expression): number => {
    if (isSum(factor)) return 1;
    if (factor.type !== 'operation' || factor.operator !== '^') return 0;
    return countIn(factor.left) * (evaluate(factor.right)?.valueOf() ?? 1);
  };
  return termsOf(expression)
    .flatMap((term) => term.factors)
    .reduce((count, factor) => count + countIn(factor), 0);
}

/** The top and bottom of a fraction, or the brackets of a product. Anything else has no pieces. */
export function piecesOf(expression: Expression): Expression[] {
  if (expression.type === 'number' && formOf(expression) === 'fraction') {
    return [expression.value.n, expression.value.d].map((part) => numberNode(new Fraction(part)));
  }
  const brackets = asTerm(expression).factors.filter(isSum);
  return brackets.length > 1 ? brackets : [];
}

/** Whether two equal products are made of the same numbers: 2² × 3 and 2 × 2 × 3. */
export function haveSameFactors(a: Expression, b: Expression): boolean {
  const basesOf = (product: Expression) => {
    const bases = asTerm(product).factors.map((factor) =>
      shapeOf(factor.type === 'operation' && factor.operator === '^' ? factor.left : factor)
    );
    return [...new Set(bases)].sort().join();
  };
  return isOperation(b, '*') && basesOf(a) === basesOf(b);
}

/** What has been taken out of brackets and roots: the 4x of 4x(x + 3), the 2 of 2√3. */
export function outerFactorsOf(expression: Expression): string {
  return termsOf(expression)
    .flatMap((term) => term.factors)
    .filter((factor) => !nodesOf(factor).some((node) => isSum(node) || node.type === 'root'))
    .map(shapeOf)
    .sort()
    .join();
}
