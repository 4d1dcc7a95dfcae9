import { expect, test } from '@jest/globals';

import { changesTo, childFormSchema, initialValues } from '../logic/child-form';

const mia = { name: 'Mia', attemptLimit: 3, grade: 5 };

const parse = (child, typed) =>
  childFormSchema(child).safeParse({ ...initialValues(child), ...typed });
const complaints = (child, typed) =>
  Object.fromEntries(parse(child, typed).error.issues.map(({ path, message }) => [path, message]));

test('a new child is sent tidied, and without the repeated PIN', () => {
  expect(parse(undefined, { name: ' Mia ', pin: '0482 ', pinAgain: ' 0482' }).data).toEqual({
    name: 'Mia',
    pin: '0482',
    attemptLimit: 3,
    grade: null,
  });
});

test.each([
  [{}, { name: 'required', pin: 'pin_format' }],
  [{ name: 'M'.repeat(31), pin: '4821', pinAgain: '4821' }, { name: 'name_too_long' }],
  [{ name: 'Mia', pin: '48210', pinAgain: '48210' }, { pin: 'pin_format' }],
  [
    { pin: '4821', pinAgain: '4812' },
    { name: 'required', pinAgain: 'pin_mismatch' },
  ],
])('a new child with %j is refused for every fault at once', (typed, expected) => {
  expect(complaints(undefined, typed)).toEqual(expected);
});

test.each([
  [{ pin: '48', pinAgain: '48' }, { pin: 'pin_format' }],
  [{ pin: '4821' }, { pinAgain: 'pin_mismatch' }],
  [{ pinAgain: '4821' }, { pinAgain: 'pin_mismatch' }],
])('half a new PIN, %j, is refused', (typed, expected) => {
  expect(complaints(mia, typed)).toEqual(expected);
});

test.each([
  [{}, {}],
  [{ attemptLimit: 5 }, { attemptLimit: 5 }],
  [
    { name: 'Mila', grade: null },
    { name: 'Mila', grade: null },
  ],
  [{ pin: '7310', pinAgain: '7310' }, { pin: '7310' }],
])('an edit of %j sends only %j', (typed, expected) => {
  expect(changesTo(mia, parse(mia, typed).data)).toEqual(expected);
});
