import { MAX_HINT_LEVEL } from '../../../schemas/limits.ts';
import type { Judged, Outcome } from '../../../schemas/sessions.ts';

export type Progress = { attemptCount: number; hintLevel: number; outcome: Outcome | null };

export const NO_PROGRESS: Progress = { attemptCount: 0, hintLevel: 0, outcome: null };

/** What a child did: a message with its final verdict, or a press of "Show me". */
export type Move = Judged | 'asked_for_help' | 'reveal';

export const canReveal = ({ attemptCount, outcome }: Progress, attemptLimit: number) =>
  outcome === null && attemptCount >= attemptLimit;

/** The rules of attempts, hints, the unlock and the outcome. */
export function advance(before: Progress, move: Move, attemptLimit: number): Progress {
  const { attemptCount, hintLevel, outcome } = before;
  const unchanged = { attemptCount, hintLevel, outcome };
  if (outcome) return unchanged;

  switch (move) {
    case 'correct':
      return { ...unchanged, outcome: hintLevel === 0 ? 'solved_alone' : 'solved_with_hints' };
    case 'incorrect':
      return {
        ...unchanged,
        attemptCount: attemptCount + 1,
        hintLevel: Math.min(hintLevel + 1, MAX_HINT_LEVEL),
      };
    case 'asked_for_help':
      return { ...unchanged, hintLevel: Math.max(hintLevel, 1) };
    case 'reveal':
      return canReveal(before, attemptLimit) ? { ...unchanged, outcome: 'revealed' } : unchanged;
    case 'not_attempt':
      return unchanged;
  }
}
