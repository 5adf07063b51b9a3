import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';

const plainDate = (date) => formatISO(date, { representation: 'date' });

/** The calendar date, as YYYY-MM-DD, on which a moment falls in a time zone. */
export const dayOf = (time, timeZone) => plainDate(new TZDate(time, timeZone));

/** The last `count` calendar days up to and including today, oldest first, as `{day, start, end}`. */
export function recentDays(now, timeZone, count) {
  const today = new TZDate(now, timeZone);
  const midnight = (offset) => startOfDay(addDays(today, offset));
  return Array.from({ length: count }, (_, index) => {
    const start = midnight(index + 1 - count);
    return { day: plainDate(start), start: +start, end: +midnight(index + 2 - count) };
  });
}
