import { OUTCOMES } from '@/schemas/sessions';
import type { Tally } from '@/schemas/summary';

export const helpedIn = ({ outcomes }: Tally) => outcomes.solved_with_hints + outcomes.revealed;

/** The outcomes that occurred, laid end to end. `start` and `share` are parts of the whole. */
export function slicesOf({ outcomes, sessions }: Tally) {
  let before = 0;
  return OUTCOMES.filter((outcome) => outcomes[outcome] > 0).map((outcome) => {
    const start = before / sessions;
    before += outcomes[outcome];
    return { outcome, start, share: outcomes[outcome] / sessions };
  });
}
