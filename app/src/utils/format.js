import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { DAY, HOUR, MINUTE } from '../../../rules/time';

const dayPattern = (date) => (isThisYear(date) ? 'd MMM' : 'd MMM yyyy');

/** A plain date (YYYY-MM-DD) reads the same in every time zone; a moment reads in the device's. */
export function formatDay(day) {
  const date = parseISO(day);
  return format(date, dayPattern(date));
}

export const formatTime = (time) => format(time, 'HH:mm');

export const formatMoment = (time) => format(time, `${dayPattern(time)}, HH:mm`);

export function formatAgo(time, now) {
  const age = now - new Date(time);
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  return age < 30 * DAY ? `${Math.floor(age / DAY)} d ago` : format(time, dayPattern(time));
}

/** 9,999, then 10.0k and 1.2M. Rounded down, so that a count is never overstated. */
export function formatCount(count) {
  if (count < 10_000) return count.toLocaleString('en');
  const [unit, suffix] = count < 1e6 ? [1e3, 'k'] : [1e6, 'M'];
  return `${Math.floor((count / unit) * 10) / 10}${suffix}`;
}

export const initialsOf = (name) =>
  name
    .split(' ')
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "99.5%", "1,250 ms" */
export function formatMeasure(value, unit, decimals = 6) {
  const number = value.toLocaleString('en', { maximumFractionDigits: decimals });
  return unit === '%' || !unit ? number + (unit ?? '') : `${number} ${unit}`;
}

export const formatWeekday = (day) => format(parseISO(day), 'EEE');

/** The largest of days, hours and minutes that fits a duration once. */
export function timeUnitFor(duration) {
  if (duration >= DAY) return { size: DAY, symbol: 'd' };
  return duration >= HOUR ? { size: HOUR, symbol: 'h' } : { size: MINUTE, symbol: 'min' };
}

/** "2.0 d", "5.5 h", "12.0 min" */
export function formatDuration(duration) {
  const { size, symbol } = timeUnitFor(duration);
  return `${(duration / size).toFixed(1)} ${symbol}`;
}

/** With no year, for the axis of a chart. */
export const formatShortDay = (day) => format(parseISO(day), 'd MMM');

export const formatDayRange = (days) => `${formatDay(days[0])} – ${formatDay(days.at(-1))}`;
