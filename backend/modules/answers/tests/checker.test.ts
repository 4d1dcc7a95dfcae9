import { describe, expect, test } from 'vitest';

import { checkAnswer, keyFrom } from '../index.ts';
import { fixture } from './fixtures.ts';

describe('forms that other checkers misjudge', () => {
  const rows = fixture('answer-forms');

  test.each(rows.filter((row) => row.correct))('$child is right for $question', (row) => {
    expect(checkAnswer(keyFrom(row), row.child)).toBe('right');
  });

  test('all but a lone root and a near-miss word are marked wrong', () => {
    const undecided = rows
      .filter((row) => !row.correct)
      .map((row) => [row.child, checkAnswer(keyFrom(row), row.child)])
      .filter(([, verdict]) => verdict !== 'wrong');
    expect(undecided).toEqual([
      ['3', 'unknown'],
      ['endothermic', 'unknown'],
    ]);
  });
});

const judged = fixture('notations').filter(
  (row) => row.right ?? row.wrong ?? row.unknown ?? row.notRight
);

test.each(judged)('$language: $question', (row) => {
  const key = keyFrom(row);
  for (const verdict of ['right', 'wrong', 'unknown']) {
    for (const claim of row[verdict] ?? []) {
      expect.soft(checkAnswer(key, claim), claim).toBe(verdict);
    }
  }
  for (const claim of row.notRight ?? []) {
    expect.soft(checkAnswer(key, claim), claim).not.toBe('right');
  }
});

test('an open question is left to the model', () => {
  const key = keyFrom({
    question: 'Why do you like the poem?',
    answer: 'its rhythm',
    kind: 'open',
  });
  expect(checkAnswer(key, 'its rhythm')).toBe('unknown');
});

test('a worked solution that restates the question is not judged by a given number', () => {
  const key = keyFrom({
    question: 'Ann has 3 more pens than Bo, who has 7. How many has Ann?',
    answer: '10',
  });
  expect(checkAnswer(key, 'Ann has 3 more pens, so she has 7+3=10 pens')).not.toBe('wrong');
});

test('initials in the options are not taken for their letters', () => {
  const key = keyFrom({
    question: 'Who flew a kite in a storm?\nA) B. Franklin\nB) A. Lincoln\nC) C. Darwin',
    answer: 'B. Franklin',
  });
  expect(['A', 'B. Franklin', 'B', 'A. Lincoln'].map((claim) => checkAnswer(key, claim))).toEqual([
    'right',
    'right',
    'wrong',
    'wrong',
  ]);
});

test.each(['9^9^9^9', '10^1000000', '(1/9)^9^9', '1/0', '9'.repeat(300)])(
  '%s is beyond judging',
  (claim) => {
    expect(checkAnswer(keyFrom({ question: 'What is 5 − 5?', answer: '0' }), claim)).toBe(
      'unknown'
    );
  }
);
