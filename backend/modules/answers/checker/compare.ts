import type { Fraction } from 'fraction.js';

import { measureSameThing, PERCENT, type Unit } from '../languages/units.ts';
import { areEquivalent } from '../maths/equivalence.ts';
import { approximate, evaluate } from '../maths/evaluate.ts';
import {
  isOperation,
  numberNode,
  operation,
  unknownsOf,
  withoutSign,
  type Expression,
} from '../maths/expression.ts';
import { hasFiniteDecimal } from '../maths/format.ts';
import { formOf, mantissaOf } from '../maths/shape.ts';
import { unitAt, type Amount } from '../notation/amounts.ts';
import { tokensOutside, type Reading } from '../notation/read.ts';
import { isSign } from '../notation/token.ts';
import { remember } from '../remember.ts';

type Likeness = 'same' | 'unsure' | 'different';
export type Value = Pick<Amount, 'expression' | 'unit' | 'number'>;

// A child who leaves the unit out may be counting in the next one up or down.
const UNIT_STEPS = [60, 100, 1000].flatMap((step) => [step, 1 / step]);

const times = (expression: Expression, factor: Fraction) =>
  operation('*', expression, numberNode(factor));

/** 0.33 for 1/3, or 3.14 for π. Whether that will do depends on the task. */
function isRoundingOf(rounded: Expression, exact: Expression): boolean {
  const written = withoutSign(rounded);
  const places = written.type === 'number' ? /\.(\d+)$/.exec(written.text)?.[1]?.length : undefined;
  const value = evaluate(exact);
  if (!places || (value && hasFiniteDecimal(value, Math.max(places, 2)))) return false;
  return Math.abs(approximate(rounded) - approximate(exact)) < 10 ** -places;
}

/** A key that is recalled or in powers of ten may be rounded: 9.8 for 9.81, 6.02 × 10²³. */
function mayBeMorePrecise(given: Expression, wanted: Expression, question: Reading): boolean {
  const isRecalled = question.amounts.length === 0 && question.tokens.length > 0;
  const leading = mantissaOf(wanted) ?? (isRecalled ? evaluate(wanted) : null);
  const places = leading && /\.(\d+)$/.exec(leading.toString())?.[1]?.length;
  if (!places || formOf(wanted) === 'fraction') return false;
  const error = Math.abs((approximate(given) / approximate(wanted) - 1) * leading.valueOf());
  return error < 10 ** -places / 2;
}

function compareExpressions(a: Expression, b: Expression): Likeness {
  const isEqual = areEquivalent(a, b);
  if (isEqual) return 'same';
  return isEqual === null || isRoundingOf(a, b) || isRoundingOf(b, a) ? 'unsure' : 'different';
}

const unitsWithoutNumber = remember(({ tokens, amounts, lexicon }: Reading) => {
  const loose = tokensOutside(tokens, amounts);
  return loose.flatMap((token, index) => {
    if (isSign(token, '%')) return PERCENT;
    return lexicon.hasRole(loose[index - 1], 'per')
      ? []
      : (unitAt(loose, index, lexicon)?.unit ?? []);
  });
});

/** The units in which the question may want an answer that measures what `given` does. */
function askedUnits(question: Reading, given: Unit): Unit[] {
  const fits = (unit: Unit) => measureSameThing(unit, given);
  const named = unitsWithoutNumber(question).filter(fits);
  const units =
    named.length > 0 ? named : question.amounts.flatMap(({ unit }) => unit ?? []).filter(fits);
  return [...new Set(units)];
}

function compareWithUnits(given: Value, wanted: Value, question: Reading): Likeness {
  const bare = compareExpressions(given.expression, wanted.expression);
  const scaled = (factor: Fraction) =>
    compareExpressions(times(given.expression, factor), wanted.expression);

  if (!given.unit) {
    if (!wanted.unit || bare !== 'different') return bare;
    if (wanted.unit === PERCENT) return scaled(PERCENT.size.inverse());
    const mayBeClockTime = wanted.unit.measure === 's' && isOperation(given.expression, '/');
    const ratio = approximate(given.expression) / approximate(wanted.expression);
    const mayBeNextUnit = UNIT_STEPS.some((step) => Math.abs(ratio * step - 1) < 1e-9);
    return mayBeClockTime || mayBeNextUnit ? 'unsure' : 'different';
  }
  const { size } = given.unit;
  if (wanted.unit) {
    return measureSameThing(given.unit, wanted.unit)
      ? scaled(size.div(wanted.unit.size))
      : unlikeUnits(given.unit, wanted.unit, bare);
  }

  const asked = askedUnits(question, given.unit).map((unit) => scaled(size.div(unit.size)));
  if (given.unit === PERCENT) {
    if (bare !== 'same') return scaled(size);
    return asked.length > 0 ? 'same' : 'unsure';
  }
  if (asked.length === 0) return bare;
  if (asked.every((likeness) => likeness === 'same')) return 'same';
  return asked.every((likeness) => likeness === bare) ? bare : 'unsure';
}

/** "60 km" may be short for 60 km/h, and pounds are both money and weight. */
function unlikeUnits(a: Unit, b: Unit, bare: Likeness): Likeness {
  const isLoose = [a, b].some(({ measure }) => /[/£]|^C$/.test(measure));
  return isLoose && bare !== 'different' ? 'unsure' : 'different';
}

function readingsOf(value: Value): Value[] {
  const other = value.number?.otherValue;
  if (!other) return [value];
  const expression = numberNode(value.expression.type === 'negate' ? other.neg() : other);
  return [value, { ...value, expression }];
}

/** Whether two values are equal, however each is written. */
export function compareValues(given: Value, wanted: Value, question: Reading): Likeness {
  const [givenLetters, wantedLetters] = [
    unknownsOf(given.expression),
    unknownsOf(wanted.expression),
  ];
  // Such a letter may be a unit or an abbreviation: "4b" for four buses.
  if (givenLetters.some((letter) => !wantedLetters.includes(letter))) return 'unsure';
  const isTime = wanted.number?.style === 'time';
  if (isTime !== (given.number?.style === 'time')) {
    // "2:15" may be a duration, and a bare "3" may be three o'clock.
    return given.unit && compareWithUnits(given, wanted, question) === 'same' ? 'same' : 'unsure';
  }

  const [usual = 'unsure', ...others] = readingsOf(wanted).flatMap((target) =>
    readingsOf(given).map((reading) => compareWithUnits(reading, target, question))
  );
  // The number that was to be rounded is no rounding of the answer.
  if (usual === 'unsure' && isRoundingOf(wanted.expression, given.expression)) {
    const isGiven = ({ number }: Amount) => !!number && number.digits === given.number?.digits;
    return question.amounts.some(isGiven) ? 'different' : 'unsure';
  }
  if (usual !== 'different') return usual;
  if (others.includes('same')) return isTime ? 'same' : 'unsure';
  const isNear =
    mayBeMorePrecise(given.expression, wanted.expression, question) &&
    !areEquivalent(given.expression, wanted.expression);
  return isNear ? 'unsure' : 'different';
}
