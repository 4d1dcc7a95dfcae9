import { expect, jest, test } from '@jest/globals';

import { ERROR_STATUS, REASONS } from '@/schemas/errors';

import { en } from '../i18n/en';
import { uk } from '../i18n/uk';

// Hermes has none of these, so they go before the translations load.
for (const missing of ['PluralRules', 'RelativeTimeFormat', 'DurationFormat']) delete Intl[missing];
const { i18n } = jest.requireActual('../i18n');
const { createFormats } = jest.requireActual('../i18n/formats');

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`)
  );
const english = new Map(flatten(en));
const ukrainian = new Map(flatten(uk));

test('Ukrainian has every English key, with all four forms of each plural', () => {
  const wanted = [...english.keys()].flatMap((key) =>
    key.endsWith('_other')
      ? ['one', 'few', 'many', 'other'].map((form) => key.replace(/other$/, form))
      : key
  );
  expect(new Set(ukrainian.keys())).toEqual(new Set(wanted));
});

test('a translation uses only the placeholders that its English text has', () => {
  const strays = [...ukrainian].flatMap(([key, text]) => {
    const source = english.get(key.replace(/_(one|few|many)$/, '_other'));
    return (text.match(/{{.+?}}/g) ?? [])
      .filter((name) => !source.includes(name))
      .map((name) => key + name);
  });
  expect(strays).toEqual([]);
});

test('every error code and reason has a text', () => {
  expect(Object.keys(en.errors.codes)).toEqual(expect.arrayContaining(Object.keys(ERROR_STATUS)));
  expect(new Set(Object.keys(en.errors.reasons))).toEqual(new Set(REASONS));
});

test.each([
  [1, '1 день тому'],
  [2, '2 дні тому'],
  [5, '5 днів тому'],
  [15, '15 днів тому'],
  [21, '21 день тому'],
])('%i takes its Ukrainian plural', (count, text) => {
  expect(i18n.t('time.daysAgo', { count, lng: 'uk' })).toBe(text);
});

test.each(["Мар'яна <3", '{{label}}', '$t(cancel)'])('the name %s stays as typed', (label) => {
  expect(i18n.t('increase', { label, lng: 'en' })).toBe(`Increase: ${label}`);
});

test('days are counted by the calendar, not in spans of 24 hours', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 0, 10) });
  const { relativeDay } = createFormats('en', 'en-GB');

  expect(relativeDay(new Date(2027, 0, 7, 0, 1))).toBe('today');
  expect(relativeDay(new Date(2027, 0, 6, 23, 55))).toBe('yesterday');
  expect(relativeDay('2027-01-01')).toBe('6 days ago');
  expect(relativeDay('2026-12-31')).toBe('31\u00A0Dec\u00A02026');
});

test('weeks and durations read naturally in Ukrainian', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7) });
  const { week, duration } = createFormats('uk', 'uk-UA');

  expect(week('2026-12-28')).toBe('28\u00A0груд. – 3\u00A0січ.');
  expect([0, 59.6, 95].map(duration)).toEqual(['0\u00A0хв', '1\u00A0год', '1\u00A0год 35\u00A0хв']);
});
