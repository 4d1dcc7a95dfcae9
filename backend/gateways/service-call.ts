import { after, SECOND, type Clock } from '../clock.ts';

export const CALL_TIMEOUT = 10 * SECOND;

export const callService = (url: string, init?: RequestInit) =>
  fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(CALL_TIMEOUT) });

export const unexpectedAnswer = (service: string, status: number) =>
  new Error(`${service} answered ${status}.`);

/** Shares one bearer token between calls, until it is old or the service turns it down. */
export function reusedToken(clock: Clock, lifetime: number, issue: (now: Date) => Promise<string>) {
  let held: { token: Promise<string>; until: Date } | undefined;
  const forget = () => {
    held = undefined;
  };

  return {
    forget,
    get() {
      const now = clock.now();
      if (!held || now >= held.until) {
        held = { token: issue(now), until: after(now, lifetime) };
        held.token.catch(forget);
      }
      return held.token;
    },
  };
}
