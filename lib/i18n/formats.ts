import type { Locale } from '@/schemas/languages';

import { i18n } from '.';

/** An instant, or a calendar day such as `2027-01-04`. */
type Moment = Date | string;

const DAY_MS = 86_400_000;
const CALENDAR_DAY = /^\d{4}-\d{2}-\d{2}$/;

function toDate(moment: Moment): Date {
  // Read alone, a calendar day is midnight in Greenwich: the day before, anywhere to its west.
  return new Date(
    typeof moment === 'string' && CALENDAR_DAY.test(moment) ? `${moment}T12:00:00` : moment
  );
}

const dayNumber = (date: Date) =>
  Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;

/**
 * Hermes has Intl.DateTimeFormat, but no ranges, relative times or durations, so those are built
 * from translations. `tag` carries the device's region, which orders dates and picks the clock.
 */
export function createFormats(locale: Locale, tag: string) {
  const t = i18n.getFixedT(locale, 'common');
  const formatter = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(tag, options);
    // A date stays on one line.
    return (moment: Moment) => format.format(toDate(moment)).replace(/\s/g, '\u00A0');
  };
  const dayAndMonth = formatter({ day: 'numeric', month: 'short' });
  const fullDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const time = formatter({ hour: 'numeric', minute: '2-digit' });

  const date = (moment: Moment) =>
    toDate(moment).getFullYear() === new Date().getFullYear()
      ? dayAndMonth(moment)
      : fullDate(moment);

  return {
    date,
    time,
    weekday: formatter({ weekday: 'short' }),
    dateTime: (moment: Moment) => `${date(moment)}, ${time(moment)}`,

    /** In lower case, to stand inside a sentence. After a week it is the date. */
    relativeDay: (moment: Moment): string => {
      const count = dayNumber(new Date()) - dayNumber(toDate(moment));
      if (count === 0) return t('time.today');
      if (count === 1) return t('time.yesterday');
      return count > 1 && count < 7 ? t('time.daysAgo', { count }) : date(moment);
    },

    week: (start: Moment) => {
      const end = toDate(start);
      end.setDate(end.getDate() + 6);
      return `${dayAndMonth(start)} – ${date(end)}`;
    },

    duration: (totalMinutes: number): string => {
      const hours = Math.floor(Math.round(totalMinutes) / 60);
      const minutes = Math.round(totalMinutes) % 60;
      if (hours === 0) return t('time.minutes', { minutes });
      if (minutes === 0) return t('time.hours', { hours });
      return `${t('time.hours', { hours })} ${t('time.minutes', { minutes })}`;
    },
  };
}
