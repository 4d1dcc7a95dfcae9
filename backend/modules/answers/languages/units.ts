import { convert, type Unit as ConvertibleUnit } from 'convert';
import { Fraction } from 'fraction.js';

import type { LessonLanguage } from '../../../../schemas/languages.ts';
import { fold } from './fold.ts';

/** `size` is in the base unit of the measure, raised to `power`: a litre is 0.001 length³. */
export type Unit = { measure: string; power: number; size: Fraction };

export const PERCENT: Unit = { measure: 'percent', power: 1, size: new Fraction(1, 100) };
export const MONEY = 'money';

// Symbols by base unit, each with the name under which Intl translates it.
const CONVERTIBLE: [base: ConvertibleUnit, Partial<Record<ConvertibleUnit, string>>][] = [
  ['m', { mm: 'millimeter', cm: 'centimeter', dm: '', m: 'meter', km: 'kilometer' }],
  ['m', { inch: 'inch', ft: 'foot', yd: 'yard', mile: 'mile' }],
  ['m2', { ha: 'hectare' }],
  ['m3', { ml: 'milliliter', cl: '', dl: '', l: 'liter' }],
  ['g', { mg: '', g: 'gram', kg: 'kilogram', t: '', oz: '', lb: '' }],
  ['s', { s: 'second', min: 'minute', h: 'hour', d: 'day', week: 'week' }],
  ['N', { N: '', kN: '' }],
  ['J', { J: '', kJ: '', MJ: '' }],
  ['W', { mW: '', W: '', kW: '', MW: '' }],
  ['Pa', { Pa: '', kPa: '' }],
];
const CURRENCIES = ['$', '€', '£', '₴', 'zł'];
const STANDALONE = ['°', '℉', 'C', 'K'];
// `convert` lacks these.
const PREFIXED = ['Hz', 'V', 'A', 'Ω', 'mol'];
const PREFIXES = Object.entries({ m: '0.001', '': '1', k: '1000' });
const INTERNATIONAL_NAMES = {
  kg: 'kilo kilos',
  N: 'newton newtons',
  J: 'joule joules',
  W: 'watt watts',
  V: 'volt volts',
  A: 'amp amps ampere amperes',
  C: 'coulomb coulombs',
  Ω: 'ohm ohms',
  K: 'kelvin',
  $: 'usd',
  '£': 'gbp',
  '₴': 'uah',
  zł: 'pln',
  '€': 'eur euro euros',
  '¢': 'ct cent cents',
};

const simple = (measure: string, size = new Fraction(1)): Unit => ({ measure, power: 1, size });

const UNITS = new Map<string, Unit>([
  ...STANDALONE.map((symbol) => [symbol, simple(symbol)] as const),
  ...CURRENCIES.map((symbol) => [symbol, simple(`${MONEY} ${symbol}`)] as const),
  ['¢', simple(MONEY, new Fraction(1, 100))],
  ...PREFIXED.flatMap((symbol) =>
    PREFIXES.map(([prefix, size]) => [prefix + symbol, simple(symbol, new Fraction(size))] as const)
  ),
]);
const INTL_NAMES = new Map([['°', 'degree']]);

for (const [base, members] of CONVERTIBLE) {
  for (const [symbol, intlName] of Object.entries(members)) {
    const size = convert(1, symbol as ConvertibleUnit).to(base);
    UNITS.set(symbol, {
      measure: base.replace(/\d/, ''),
      power: Number(/\d/.exec(base)?.[0] ?? 1),
      size: new Fraction(size.toFixed(9)),
    });
    if (intlName) INTL_NAMES.set(symbol, intlName);
  }
}

function translations(unit: string, language: LessonLanguage): string[] {
  const oneOfEachPlural = [1, 2, 5, 1.5];
  return (['long', 'short'] as const).flatMap((unitDisplay) => {
    const format = new Intl.NumberFormat(language, { style: 'unit', unit, unitDisplay });
    return oneOfEachPlural
      .flatMap((count) => format.formatToParts(count))
      .filter((part) => part.type === 'unit')
      .map((part) => part.value.replace('.', ''));
  });
}

/** Some symbols keep their case: "5 A" is a current and "5 a" is not, nor is mW the same as MW. */
export function unitSpelling(name: string): string {
  return /^(\p{Lu}|[mM]([AJVWΩ]|Hz))$/u.test(name) ? name : fold(name);
}

export function buildUnitNames(
  language: LessonLanguage,
  ownNames: Record<string, string>
): Map<string, Unit> {
  const lists: Record<string, string>[] = [INTERNATIONAL_NAMES, ownNames];
  return new Map(
    [...UNITS].flatMap(([symbol, unit]) => {
      const intlName = INTL_NAMES.get(symbol);
      return [
        symbol,
        ...(intlName ? translations(intlName, language) : []),
        ...lists.flatMap((list) => list[symbol]?.split(' ') ?? []),
      ].map((name) => [unitSpelling(name), unit] as const);
    })
  );
}

/** Cents belong to every currency. */
export function measureSameThing(a: Unit, b: Unit): boolean {
  const [general = '', specific = ''] = [a.measure, b.measure].sort();
  return (
    a.power === b.power && (general === MONEY ? specific.startsWith(MONEY) : general === specific)
  );
}
