import type { SessionDetails } from '@/schemas/transcripts';

/** The session counts wrong attempts only. The right answer that ended it is one more. */
export function attemptsMade({ attemptCount, outcome }: SessionDetails): number {
  const solved = outcome === 'solved_alone' || outcome === 'solved_with_hints';
  return attemptCount + (solved ? 1 : 0);
}

/** The moment by which a session is listed. */
export const listedAt = ({ endedAt, startedAt }: SessionDetails) => endedAt ?? startedAt;

const dayOf = (session: SessionDetails) => new Date(listedAt(session)).toDateString();

export function startsDay(session: SessionDetails, above: SessionDetails | undefined): boolean {
  return !above || dayOf(above) !== dayOf(session);
}
