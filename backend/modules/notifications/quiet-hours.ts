import { DateTime } from 'luxon';

const EVENING = 21;
const MORNING = 8;

/** The next 08:00 in the parent's zone, if it is night there now. */
export function endOfQuietHours(now: Date, zone: string) {
  const local = DateTime.fromJSDate(now, { zone });
  if (local.hour >= MORNING && local.hour < EVENING) return undefined;
  const day = local.hour >= EVENING ? local.plus({ days: 1 }) : local;
  return day.set({ hour: MORNING }).startOf('hour').toJSDate();
}
