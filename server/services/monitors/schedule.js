import { Cron } from 'croner';
import { MINUTE, SECOND } from '../../../rules/time.js';

// A job whose clock runs a little ahead must not be expected again seconds after it has reported.
const CLOCK_SKEW = 10 * SECOND;

const nextCronRun = ({ cron, timeZone }, after) =>
  new Cron(cron, { timezone: timeZone, mode: '5-part', sloppyRanges: true })
    .nextRun(new Date(after))
    ?.getTime() ?? null;

/** Whether a heartbeat has an interval, or a cron expression that is valid and ever comes. */
export function hasSchedule(heartbeat, now) {
  if (!heartbeat.cron) return Boolean(heartbeat.intervalMinutes);
  try {
    return nextCronRun(heartbeat, now) !== null;
  } catch {
    return false;
  }
}

export const graceOf = (heartbeat) => heartbeat.graceMinutes * MINUTE;

export const longestRunOf = (heartbeat) =>
  (heartbeat.maxRunMinutes ?? heartbeat.graceMinutes) * MINUTE;

/** When the run that follows `time` counts as missed. Null for a heartbeat with no schedule. */
export function deadlineAfter(heartbeat, time) {
  const expected = heartbeat.cron
    ? nextCronRun(heartbeat, time + CLOCK_SKEW)
    : heartbeat.intervalMinutes && time + heartbeat.intervalMinutes * MINUTE;
  return expected ? expected + graceOf(heartbeat) : null;
}

/** The columns with which a monitor starts afresh, owing nothing for the time before `now`. */
export function freshStart(monitor, now) {
  if (monitor.kind === 'http') return { dueAt: now };
  // Nothing is expected of a job until it has reported once.
  return { runningSince: null, dueAt: monitor.hasReported ? deadlineAfter(monitor, now) : null };
}
