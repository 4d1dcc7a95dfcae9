import { Fraction } from 'fraction.js';

import type { Lexicon } from '../languages/lexicon.ts';
import { measureSameThing, MONEY, PERCENT, unitSpelling, type Unit } from '../languages/units.ts';
import { numberNode, type Expression } from '../maths/expression.ts';
import { hasFiniteDecimal } from '../maths/format.ts';
import { parseExpression } from './parser.ts';
import { isSign, isSpelt, type NumberToken, type Token } from './token.ts';

/** A run of tokens; `end` is the first one after it. */
export type Span = { start: number; end: number };

/** A number or expression with its unit. */
export type Amount = Span & {
  expression: Expression;
  unit: Unit | null;
  /** The second value of "±3". */
  twin?: Expression;
  /** Its only number, when it is no more than that. */
  number?: NumberToken;
};

type FoundUnit = { unit: Unit; end: number } | null;

const CURRENCY_SIGNS = '$€£₴';

function namedUnit(token: Token | undefined, { units, stem }: Lexicon): Unit | undefined {
  if (!token || token.kind === 'symbol' || token.kind === 'number') return undefined;
  const unit = units.get(unitSpelling(token.raw)) ?? units.get(token.text);
  return unit ?? (token.text.length > 5 ? units.get(stem(token.raw)) : undefined);
}

/** "cm", "cm²", "cm2", "square centimetres", "centimètres carrés" */
function poweredUnitAt(tokens: Token[], start: number, lexicon: Lexicon): FoundUnit {
  const powerWord = (token: Token | undefined) =>
    (lexicon.hasRole(token, 'square') && 2) || (lexicon.hasRole(token, 'cubic') && 3);
  const before = powerWord(tokens[start]);
  const next = start + (before ? 2 : 1);
  const unit = namedUnit(tokens[next - 1], lexicon);
  if (!unit) return null;

  const raised = (power: number, end: number) => ({
    unit: { ...unit, power: unit.power * power, size: unit.size.pow(power) },
    end,
  });
  if (before) return raised(before, next);
  const after = powerWord(tokens[next]);
  if (after) return raised(after, next + 1);
  const digitAt = isSign(tokens[next], '^') ? next + 1 : next;
  const digit = tokens[digitAt];
  return digit?.glued && /^[23]$/.test(digit.raw)
    ? raised(Number(digit.raw), digitAt + 1)
    : { unit, end: next };
}

/** A unit, or a rate of two: "km/h", "kilometres per hour". */
export function unitAt(tokens: Token[], start: number, lexicon: Lexicon): FoundUnit {
  const top = poweredUnitAt(tokens, start, lexicon);
  if (!top) return null;
  const isRate = isSign(tokens[top.end], '/') || lexicon.hasRole(tokens[top.end], 'per');
  const bottom = isRate ? poweredUnitAt(tokens, top.end + 1, lexicon) : null;
  if (!bottom) return top;
  const measure = `${top.unit.measure}/${bottom.unit.measure}${bottom.unit.power}`;
  return {
    unit: { ...top.unit, measure, size: top.unit.size.div(bottom.unit.size) },
    end: bottom.end,
  };
}

/** What a number with no unit of its own counts in "1h30", "3 euros 50" and "an hour and a half". */
function impliedShare(unit: Unit, part: NumberToken): Fraction | null {
  if (part.style === 'everyday') return part.value.lt(1) ? new Fraction(1) : null;
  if (!/^\d\d$/.test(part.digits)) return null;
  if (unit.measure === 's' && unit.size.equals(3600)) return new Fraction(1, 60);
  return unit.measure.startsWith(`${MONEY} `) ? new Fraction(1, 100) : null;
}

/** Adds the smaller part of "2 m 50 cm" or "3 dollars and 50 cents" to the larger. */
function withSmallerPart(amount: Amount, tokens: Token[], lexicon: Lexicon): Amount {
  const { expression, unit, start } = amount;
  const isJoined = lexicon.hasRole(tokens[amount.end], 'and');
  const at = amount.end + (isJoined ? 1 : 0);
  const part = tokens[at];
  if (!unit || expression.type !== 'number' || part?.kind !== 'number') return amount;

  const smaller = unitAt(tokens, at + 1, lexicon);
  if (
    smaller
      ? !measureSameThing(unit, smaller.unit)
      : isJoined && part.value.gte(1) && isSpelt(tokens[at + 1])
  ) {
    return amount;
  }
  const share = smaller ? smaller.unit.size.div(unit.size) : impliedShare(unit, part);
  if (!share || (smaller && share.gte(1)) || part.value.mul(share).gte(1)) return amount;
  const total = expression.value.add(part.value.mul(share));
  const digits = hasFiniteDecimal(total) ? total.toString() : total.toFraction();
  return { expression: numberNode(total, digits), unit, start, end: smaller?.end ?? at + 1 };
}

/** A dash between a word and a space, or a spoken "plus", is not the sign of what follows. */
function isPunctuation(tokens: Token[], index: number, lexicon: Lexicon): boolean {
  const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (isSpelt(token)) return isSign(token, '+');
  const followsWord = before?.kind === 'word' && !lexicon.hasRole(before, 'is');
  return (
    isSign(token, '+-') &&
    (followsWord || isSign(before, `°${CURRENCY_SIGNS}`)) &&
    token?.glued === after?.glued
  );
}

export function amountAt(tokens: Token[], start: number, lexicon: Lexicon): Amount | null {
  if (tokens[start]?.kind === 'word' || isPunctuation(tokens, start, lexicon)) return null;
  const currency = isSign(tokens[start], CURRENCY_SIGNS)
    ? namedUnit(tokens[start], lexicon)
    : undefined;
  const from = currency ? start + 1 : start;
  const parsed = parseExpression(tokens, from, lexicon);
  if (!parsed) return null;

  const own = tokens.slice(from, parsed.end);
  const amount: Amount = { ...parsed, start, unit: currency ?? null };
  const [only, ...others] = own.filter((token) => !isSign(token, '+-±%()'));
  if (only?.kind === 'number' && others.length === 0) amount.number = only;
  if (own.some((token) => isSign(token, '±'))) {
    amount.twin = parseExpression(tokens, from, lexicon, '-')?.expression;
  }
  if (parsed.expression.type === 'percent') {
    return { ...amount, expression: parsed.expression.operand, unit: PERCENT };
  }
  if (currency) return amount;
  if (amount.number?.style === 'time') return { ...amount, unit: lexicon.units.get('min') ?? null };
  // The article of "half an hour".
  const skipsArticle =
    amount.number?.style === 'everyday' && /^an?$/.test(tokens[parsed.end]?.text ?? '');
  const found = unitAt(tokens, parsed.end + (skipsArticle ? 1 : 0), lexicon);
  const whole = withSmallerPart({ ...amount, ...found }, tokens, lexicon);
  if (!isSign(tokens[whole.end], '↓')) return whole;
  return {
    ...whole,
    expression: { type: 'negate', operand: whole.expression },
    end: whole.end + 1,
  };
}
