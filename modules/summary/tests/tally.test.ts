import { expect, test } from '@jest/globals';

import { helpedIn, slicesOf } from '../logic/tally';

const NONE = { solved_alone: 0, solved_with_hints: 0, revealed: 0, abandoned: 0 };

test('help is hints and reveals, not sessions that were left', () => {
  const outcomes = { solved_alone: 1, solved_with_hints: 2, revealed: 4, abandoned: 8 };
  expect(helpedIn({ outcomes })).toBe(6);
});

test('slices go once round the ring, and skip what did not occur', () => {
  const outcomes = { ...NONE, solved_alone: 4, revealed: 3, abandoned: 1 };
  expect(slicesOf({ sessions: 8, outcomes })).toEqual([
    { outcome: 'solved_alone', start: 0, share: 0.5 },
    { outcome: 'revealed', start: 0.5, share: 0.375 },
    { outcome: 'abandoned', start: 0.875, share: 0.125 },
  ]);
});

test('an empty week has no slices', () => {
  expect(slicesOf({ sessions: 0, outcomes: NONE })).toEqual([]);
});
