export type Clock = { now(): Date };

export const systemClock: Clock = { now: () => new Date() };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const after = (instant: Date, ms: number) => new Date(instant.getTime() + ms);
export const before = (instant: Date, ms: number) => after(instant, -ms);

export const secondsUntil = (instant: Date, now: Date) =>
  Math.ceil((instant.getTime() - now.getTime()) / SECOND);
