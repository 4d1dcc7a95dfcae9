import { Fraction } from 'fraction.js';

import type { Lexicon } from '../languages/lexicon.ts';
import { numberNode, operation, type Expression, type Operator } from '../maths/expression.ts';
import { isSign, type Token } from './token.ts';

type Parsed = { expression: Expression; end: number } | null;

const MAX_DEPTH = 16;
const MAX_TOKENS = 120;

/**
 * Reads the longest expression that starts at a token, and leaves the rest: maths here stands in
 * the middle of sentences. "±" is read as `plusOrMinus`.
 */
export function parseExpression(
  tokens: Token[],
  start: number,
  lexicon: Lexicon,
  plusOrMinus: '+' | '-' = '+'
): Parsed {
  const minus = plusOrMinus === '-' ? '-±' : '-';

  function atom(at: number, depth: number): Parsed {
    const token = tokens[at];
    if (token?.kind === 'number') {
      return { expression: numberNode(token.value, token.digits), end: at + 1 };
    }
    if (token?.kind === 'symbol') {
      return { expression: { type: 'symbol', name: token.name }, end: at + 1 };
    }
    if (depth > MAX_DEPTH) return null;
    if (isSign(token, '√∛')) {
      const degree = isSign(token, '√') ? 2 : 3;
      return wrap(atom(at + 1, depth + 1), (operand) => ({ type: 'root', degree, operand }));
    }
    const inner = isSign(token, '([') ? sum(at + 1, depth + 1) : null;
    return inner && isSign(tokens[inner.end], ')]') ? { ...inner, end: inner.end + 1 } : null;
  }

  function power(at: number, depth: number): Parsed {
    if (depth > MAX_DEPTH || at - start > MAX_TOKENS) return null;
    if (isSign(tokens[at], '+-±')) {
      const signed = power(at + 1, depth + 1);
      return isSign(tokens[at], minus)
        ? wrap(signed, (operand) => ({ type: 'negate', operand }))
        : signed;
    }
    const base = atom(at, depth);
    if (!base) return null;
    const { expression, end } = base;
    if (isSign(tokens[end], '%')) {
      return { expression: { type: 'percent', operand: expression }, end: end + 1 };
    }
    if (isSign(tokens[end], '²³')) {
      const exponent = numberNode(new Fraction(isSign(tokens[end], '²') ? 2 : 3));
      return { expression: operation('^', expression, exponent), end: end + 1 };
    }
    const exponent = isSign(tokens[end], '^') ? power(end + 1, depth + 1) : null;
    return wrap(exponent, (right) => operation('^', expression, right)) ?? base;
  }

  /** The multiplication or division at a token, written or implied, and where its operand starts. */
  function productSign(at: number, left: Expression): [Operator, number] | null {
    const [before, token, after] = [tokens[at - 1], tokens[at], tokens[at + 1]];
    if (isSign(token, '*')) return ['*', at + 1];
    // A colon with a space only after it is punctuation.
    if (isSign(token, '/÷') || (isSign(token, ':') && token?.glued === after?.glued)) {
      return ['/', at + 1];
    }
    if (token?.kind === 'symbol' || isSign(token, '√')) return ['*', at];
    if (token?.kind === 'number' && token.glued && isSign(before, ')')) return ['*', at];
    if (isSign(token, '(')) {
      const isAlgebra = tokens.slice(at + 1, at + 4).some(({ kind }) => kind === 'symbol');
      return token?.glued || isSign(before, ')') || isAlgebra ? ['*', at] : null;
    }
    const isShare = left.type === 'percent' || (left.type === 'number' && left.text.includes('/'));
    return isShare && lexicon.hasRole(token, 'of') ? ['*', at + 1] : null;
  }

  function sumSign(at: number): [Operator, number] | null {
    return isSign(tokens[at], '+-±') ? [isSign(tokens[at], minus) ? '-' : '+', at + 1] : null;
  }

  const product = (at: number, depth: number) =>
    chain(at, (next) => power(next, depth), productSign);
  const sum = (at: number, depth: number): Parsed =>
    chain(at, (next) => product(next, depth), sumSign);

  return sum(start, 0);
}

function wrap(parsed: Parsed, build: (inner: Expression) => Expression): Parsed {
  return parsed && { expression: build(parsed.expression), end: parsed.end };
}

/** Operands joined from left to right, up to the first sign that has no operand after it. */
function chain(
  start: number,
  operandAt: (at: number) => Parsed,
  signAt: (at: number, left: Expression) => [Operator, number] | null
): Parsed {
  let left = operandAt(start);
  while (left) {
    const sign = signAt(left.end, left.expression);
    const right = sign && operandAt(sign[1]);
    if (!sign || !right) break;
    left = { expression: operation(sign[0], left.expression, right.expression), end: right.end };
  }
  return left;
}
