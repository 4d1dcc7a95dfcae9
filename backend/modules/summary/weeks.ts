import { DateTime } from 'luxon';

/** Monday to Sunday on the parent's clock, so 167 or 169 hours when the clocks change. */
export type Week = { weekStart: string; from: Date; until: Date; zone: string };

const WEEKLY_SUMMARY_HOUR = 8;

const isoDay = (day: DateTime) => day.toFormat('yyyy-MM-dd', { locale: 'en' });

/** The week that holds an instant, or a day written as 2027-01-31. */
export function weekOf(moment: Date | string, zone: string): Week {
  const iso = typeof moment === 'string' ? moment : moment.toISOString();
  const monday = DateTime.fromISO(iso, { zone }).startOf('week');
  return {
    weekStart: isoDay(monday),
    from: monday.toJSDate(),
    until: monday.plus({ weeks: 1 }).startOf('week').toJSDate(),
    zone,
  };
}

export const shiftWeek = ({ from, zone }: Week, weeks: number) =>
  weekOf(DateTime.fromJSDate(from, { zone }).plus({ weeks }).toJSDate(), zone);

/** The first Monday 08:00 in `zone` after `now`. */
export function nextWeeklyDue(now: Date, zone: string) {
  const due = DateTime.fromJSDate(now, { zone }).startOf('week').set({ hour: WEEKLY_SUMMARY_HOUR });
  return (due.toJSDate() > now ? due : due.plus({ weeks: 1 })).toJSDate();
}

/** Oldest first, ending today. */
export function lastSevenDays(now: Date, zone: string) {
  const today = DateTime.fromJSDate(now, { zone });
  return [6, 5, 4, 3, 2, 1, 0].map((days) => {
    const day = today.minus({ days }).startOf('day');
    return { date: isoDay(day), from: day.toJSDate() };
  });
}
