import { array, assert, constantFrom, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import { advance, canReveal, NO_PROGRESS } from '../progress.ts';

const moves = array(
  constantFrom(
    'incorrect',
    'incorrect',
    'incorrect',
    'not_attempt',
    'asked_for_help',
    'reveal',
    'correct'
  ),
  { maxLength: 30, size: 'max' }
);

function forEveryStep(check) {
  assert(
    property(moves, integer({ min: 1, max: 10 }), (played, limit) => {
      let before = NO_PROGRESS;
      for (const move of played) {
        const after = advance(before, move, limit);
        check({ before, move, after, limit });
        before = after;
      }
    }),
    { seed: 4821, numRuns: 500 }
  );
}

test('only a wrong attempt counts, and attempts have no cap', () =>
  forEveryStep(({ before, move, after }) => {
    expect(after.attemptCount - before.attemptCount).toBe(
      move === 'incorrect' && !before.outcome ? 1 : 0
    );
  }));

test('the hint level rises one at a time to 3, and never falls', () =>
  forEveryStep(({ before, move, after }) => {
    const rises =
      (move === 'incorrect' && before.hintLevel < 3) ||
      (move === 'asked_for_help' && before.hintLevel === 0);
    expect(after.hintLevel - before.hintLevel).toBe(rises && !before.outcome ? 1 : 0);
  }));

test('nothing is revealed before the limit', () =>
  forEveryStep(({ before, move, after, limit }) => {
    if (before.outcome) return;
    expect(after.outcome === 'revealed').toBe(move === 'reveal' && before.attemptCount >= limit);
  }));

test('solved alone means no hint and no wrong attempt', () =>
  forEveryStep(({ before, move, after }) => {
    if (before.outcome || move !== 'correct') return;
    const hadHelp = before.hintLevel > 0 || before.attemptCount > 0;
    expect(after.outcome).toBe(hadHelp ? 'solved_with_hints' : 'solved_alone');
  }));

test('an outcome is final', () =>
  forEveryStep(({ before, after, limit }) => {
    if (!before.outcome) return;
    expect(after).toEqual(before);
    expect(canReveal(after, limit)).toBe(false);
  }));
