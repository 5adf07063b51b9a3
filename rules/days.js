import { TZDate } from '@date-fns/tz';

const plainDate = (date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);

/** The calendar date, as YYYY-MM-DD, on which a moment falls in a time zone. */
export const dayOf = (time, timeZone) => plainDate(new TZDate(time, timeZone));

/** The last `count` calendar days up to and including today, oldest first, as `{day, start, end}`. */
export function recentDays(now, timeZone, count) {
  const today = new TZDate(now, timeZone);
  const [year, month, first] = [today.getFullYear(), today.getMonth(), today.getDate() + 1 - count];
  // Each of these costs several look-ups in the zone's rules, so none is made twice.
  const midnights = Array.from(
    { length: count + 1 },
    (_, index) => new TZDate(year, month, first + index, timeZone),
  );
  return midnights
    .slice(0, -1)
    .map((start, index) => ({ day: plainDate(start), start: +start, end: +midnights[index + 1] }));
}
