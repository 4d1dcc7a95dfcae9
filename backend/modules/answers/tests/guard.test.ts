import { describe, expect, test } from 'vitest';

import { keyFrom, leaksAnswer, statesAnswer } from '../index.ts';
import { fixture } from './fixtures.ts';

const linear = keyFrom({ question: '2x+3=11, find x', answer: '4' });
const roots = keyFrom({ question: 'Solve x² − 12x + 35 = 0', answer: 'x = 5 or x = 7' });
const childSaid = (text) => [{ role: 'child', text }];

test.each(fixture('leak-forms'))('$reply', (row) => {
  expect(leaksAnswer(keyFrom(row), row.reply)).toBe(row.reveals);
});

test.each(fixture('notations').filter((row) => row.leaks ?? row.innocent))(
  '$language: $question',
  (row) => {
    const key = keyFrom(row);
    for (const reply of row.leaks ?? []) expect.soft(leaksAnswer(key, reply), reply).toBe(true);
    for (const reply of row.innocent ?? []) expect.soft(leaksAnswer(key, reply), reply).toBe(false);
  }
);

describe('what the child has written', () => {
  test('does not excuse stating the answer', () => {
    expect(leaksAnswer(linear, 'Stay with 4.', childSaid('3 or 4 or 5'))).toBe(true);
  });

  test('lets the tutor name a root that they found, and no other', () => {
    expect(leaksAnswer(roots, 'Yes, 5 works. Is there another?', childSaid('x = 5'))).toBe(false);
    expect(leaksAnswer(roots, 'Yes, 5 works. Is there another?')).toBe(true);
    expect(leaksAnswer(roots, 'Now try 7.', childSaid('x = 5'))).toBe(true);
  });

  test('lets the tutor name the part of a list that they found', () => {
    const key = keyFrom({
      question: 'What does photosynthesis make?',
      answer: 'glucose and oxygen',
    });
    expect(leaksAnswer(key, 'Oxygen is one. What else?', childSaid('oxygen'))).toBe(false);
    expect(leaksAnswer(key, 'And what about glucose?', childSaid('oxygen'))).toBe(true);
  });
});

test.each([
  ['words', 'Keep going. '.repeat(500)],
  ['numbers', '9, '.repeat(150)],
])('an answer cannot hide behind too many %s', (_, padding) => {
  expect(leaksAnswer(linear, `${padding} x = 4`)).toBe(true);
});

test('a reveal must hold every part of the answer', () => {
  expect(statesAnswer(linear, '2x = 8, so x = 4.')).toBe(true);
  expect(statesAnswer(linear, 'Subtract 3, then divide.')).toBe(false);
  expect(statesAnswer(roots, 'The roots are 7 and 5.')).toBe(true);
  expect(statesAnswer(roots, 'One root is 5.')).toBe(false);
});
