import type { Fraction } from 'fraction.js';

import type { LessonLanguage } from '../../../../schemas/languages.ts';
import type { Expression } from './expression.ts';

const MAX_PLACES = 30;
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const BINDING = { '+': 1, '-': 1, '*': 2, '/': 2, '^': 3 };
const TIGHTEST = 4;

// The signs that each country's schoolbooks use.
const SIGNS: Record<LessonLanguage, { '*': string; '/': string }> = {
  en: { '*': '×', '/': '÷' },
  fr: { '*': '×', '/': '÷' },
  de: { '*': '·', '/': ':' },
  es: { '*': '×', '/': '÷' },
  it: { '*': '×', '/': ':' },
  pl: { '*': '·', '/': ':' },
  uk: { '*': '·', '/': ':' },
};

function localise(digits: string, language: LessonLanguage): string {
  return digits.replace('-', '−').replace('.', language === 'en' ? '.' : ',');
}

export function hasFiniteDecimal(value: Fraction, places = MAX_PLACES): boolean {
  return 10n ** BigInt(places) % value.d === 0n;
}

/** Never rounds: a value whose decimal does not end stays a fraction. */
export function formatNumber(
  value: Fraction,
  language: LessonLanguage,
  style: 'fraction' | 'decimal' = 'decimal'
): string {
  const asDecimal = style === 'decimal' && hasFiniteDecimal(value);
  return localise(asDecimal ? value.toString(MAX_PLACES) : value.toFraction(), language);
}

function bindingOf(expression: Expression): number {
  if (expression.type === 'operation') return BINDING[expression.operator];
  return expression.type === 'number' && expression.text.includes('/') ? BINDING['^'] : TIGHTEST;
}

/** Plain Unicode maths, with the brackets that it needs and no others. */
export function formatExpression(expression: Expression, language: LessonLanguage): string {
  const side = (operand: Expression, binding: number, mayBeNegative = false) => {
    const text = formatExpression(operand, language);
    const isBare = bindingOf(operand) >= binding && (mayBeNegative || !text.startsWith('−'));
    return isBare ? text : `(${text})`;
  };

  switch (expression.type) {
    case 'number':
      return localise(expression.text, language);
    case 'symbol':
      return expression.name;
    case 'negate':
      return `−${side(expression.operand, BINDING['*'])}`;
    case 'percent':
      return `${side(expression.operand, TIGHTEST)}%`;
    case 'root':
      return `${expression.degree === 3 ? '∛' : '√'}${side(expression.operand, TIGHTEST)}`;
    case 'operation': {
      const { operator } = expression;
      if (operator === '^') {
        return side(expression.left, TIGHTEST) + raised(side(expression.right, TIGHTEST, true));
      }
      const left = side(expression.left, BINDING[operator], true);
      const right = side(expression.right, BINDING[operator] + 1);
      const isAlgebra = /^(\p{L}|\(.*\p{L})/u.test(right) && !/[/÷:]/.test(left);
      if (operator === '*' && isAlgebra) return left + right;
      return `${left} ${{ '+': '+', '-': '−', ...SIGNS[language] }[operator]} ${right}`;
    }
  }
}

function raised(exponent: string): string {
  if (!/^−?\d+$/.test(exponent)) return `^${exponent}`;
  return exponent.replace('−', '⁻').replace(/\d/g, (digit) => SUPERSCRIPTS.charAt(Number(digit)));
}
