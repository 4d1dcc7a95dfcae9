import { expect, test } from '@jest/globals';

import { appendNew, attemptsOf, starterLanguageOf } from '../logic/chat';
import { appendWords, inputModeOf, insertSign, isSendable } from '../logic/draft';
import { signsFor } from '../logic/signs';

const photo = { id: 'photo', uri: 'file:///photo.jpg' };

test.each([
  ['words', { text: 'why?' }, true],
  ['a photo alone', { text: '', photo }, true],
  ['spaces and invisible marks', { text: ' \n\u200B' }, false],
  ['2,000 characters between spaces', { text: ` ${'a'.repeat(2000)}\n` }, true],
  ['2,000 letters typed with separate accents', { text: 'e\u0301'.repeat(2000) }, true],
  ['2,001 characters, even with a photo', { text: 'a'.repeat(2001), photo }, false],
])('whether a draft of %s can be sent', (_name, draft, sendable) => {
  expect(isSendable({ photo: null, ...draft })).toBe(sendable);
});

test.each([
  [{ photo: null, dictated: false }, 'text'],
  [{ photo: null, dictated: true }, 'voice'],
  [{ photo, dictated: true }, 'photo'],
])('%j is sent as %s', (draft, mode) => {
  expect(inputModeOf(draft)).toBe(mode);
});

test.each([
  [undefined, 'x + 1²', 6],
  [{ start: 1, end: 1 }, 'x² + 1', 2],
  [{ start: 1, end: 5 }, 'x²', 2],
  [{ start: 5, end: 1 }, 'x²', 2],
  [{ start: 9, end: 9 }, 'x + 1²', 6],
])('a sign typed at %j gives %s', (selection, text, cursor) => {
  expect(insertSign('x + 1', '²', selection)).toEqual({ text, cursor });
});

test.each([
  ['', 'five'],
  ['It is', 'It is five'],
  ['It is ', 'It is five'],
  ['First\n', 'First\nfive'],
])('dictation after %j reads %j', (typed, expected) => {
  expect(appendWords(typed, 'five')).toBe(expected);
});

test('the counter never shows more than the limit', () => {
  expect(attemptsOf({ attemptCount: 1, attemptLimit: 3 })).toEqual({ used: 1, limit: 3, left: 2 });
  expect(attemptsOf({ attemptCount: 5, attemptLimit: 3 })).toEqual({ used: 3, limit: 3, left: 0 });
});

test('a message that arrives twice shows once', () => {
  expect(appendNew([{ id: 'a' }], [{ id: 'a' }, { id: 'b' }])).toEqual([{ id: 'a' }, { id: 'b' }]);
});

test('starter phrases wait for a question, and pause after a flagged message', () => {
  const unreadable = { language: 'de', hintLevel: null, flagged: false };
  const opening = { ...unreadable, hintLevel: 0 };
  expect(starterLanguageOf([unreadable])).toBeNull();
  expect(starterLanguageOf([unreadable, opening])).toBe('de');
  expect(starterLanguageOf([opening, { ...unreadable, flagged: true }])).toBeNull();
});

test('only subjects that use signs get keys', () => {
  expect(signsFor('mathematics')).toContain('root');
  expect(signsFor('chemistry')).toContain('lowTwo');
  expect([signsFor('reading'), signsFor(null)]).toEqual([[], []]);
});
