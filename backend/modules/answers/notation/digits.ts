import { Fraction } from 'fraction.js';

import type { LessonLanguage } from '../../../../schemas/languages.ts';
import type { NumberMeaning } from './token.ts';

const MAX_LENGTH = 60;
const THOUSANDS_MARK: Partial<Record<LessonLanguage, string>> = {
  en: ',',
  de: '.',
  es: '.',
  it: '.',
};

const DECIMAL = /^\d*[.,]?\d*(\(\d+\))?$/;
const GROUPED = /^([1-9]\d{0,2}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

export function numberFrom(digits: string, style: NumberMeaning['style']): NumberMeaning {
  return { kind: 'number', value: new Fraction(digits), digits, style };
}

/** Reads digits with their decimal and thousands marks. Null for a list or a date: "2,3,5". */
export function readDigits(text: string, language: LessonLanguage): NumberMeaning | null {
  if (text.length > MAX_LENGTH) return null;
  const decimal = DECIMAL.test(text)
    ? numberFrom(text.replace(',', '.').replace(/^\./, '0.'), 'digits')
    : null;
  const [, whole, mark, places] = GROUPED.exec(text) ?? [];
  if (!whole) return decimal;

  const grouped = numberFrom(whole.replace(/\D/g, '') + (places ? `.${places}` : ''), 'digits');
  if (!decimal) return grouped;
  const [usual, other] =
    mark === THOUSANDS_MARK[language] ? [grouped, decimal] : [decimal, grouped];
  // Calculators and the web teach everyone the English marks, but not the other way round.
  return language === 'en' ? usual : { ...usual, otherValue: other.value };
}
