import { DAY, floorTo, MINUTE } from './time.js';
import { offsetAt } from './zones.js';

const sinceMidnight = (text) => (Number(text.slice(0, 2)) * 60 + Number(text.slice(3))) * MINUTE;
const forward = (from, to) => (((to - from) % DAY) + DAY) % DAY;

/** When the quiet hours that `now` falls in are over, or null outside them. */
export function quietUntil({ quietStart, quietEnd, timeZone }, now) {
  if (!quietStart || !quietEnd) return null;
  const [start, end] = [quietStart, quietEnd].map(sinceMidnight);
  const wallClock = (time) => time + offsetAt(timeZone, time);
  const isQuiet = (time) => forward(start, wallClock(time)) < forward(start, end);
  if (!isQuiet(now)) return null;

  // The clocks may change on the way, so start from the earliest possible end and walk on.
  const unchanged = now + forward(wallClock(now), end);
  const skipped = Math.max(0, offsetAt(timeZone, unchanged) - offsetAt(timeZone, now));
  let until = Math.max(unchanged - skipped, floorTo(now, MINUTE));
  while (isQuiet(until)) until += MINUTE;
  return until;
}
