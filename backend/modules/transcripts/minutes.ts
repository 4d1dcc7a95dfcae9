/**
 * SQL for the length of the session `s`. It ends at the last activity, not at the idle timeout,
 * and is rounded for each session, so that every total is the sum of the rows that a parent sees.
 */
export const SESSION_MINUTES =
  'GREATEST(1, (TIMESTAMPDIFF(SECOND, s.startedAt, s.lastActivityAt) + 30) DIV 60)';
