import type { Clock } from '../../backend/clock.ts';

type MovableClock = Clock & { advance(ms: number): void; set(instant: string | Date): void };

/** Ticks like the real clock, from wherever it was moved to. */
export function createMovableClock(): MovableClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance(ms) {
      offset += ms;
    },
    set(instant) {
      offset = new Date(instant).getTime() - Date.now();
    },
  };
}
