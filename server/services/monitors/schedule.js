import { Cron } from 'croner';
import { MINUTE, SECOND } from '../../../rules/time.js';

// A job whose clock runs a little ahead must not be expected again seconds after it has reported.
const CLOCK_SKEW = 10 * SECOND;

// How long before its time a job's ping may come.
const EARLINESS = 5 * MINUTE;

/** Debian's cron takes either day field to be enough only when neither starts with a star. */
function needsBothDays(cron) {
  const [, , dayOfMonth = '', , dayOfWeek = ''] = cron.trim().split(/\s+/);
  return dayOfMonth.startsWith('*') || dayOfWeek.startsWith('*');
}

function nextCronRun({ cron, timeZone }, after) {
  const options = { timezone: timeZone, mode: '5-part', sloppyRanges: true };
  const schedule = new Cron(cron, { ...options, domAndDow: needsBothDays(cron) });
  return schedule.nextRun(new Date(after))?.getTime() ?? null;
}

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

/** Whether the ping that a heartbeat waits for could have been sent between two times. */
export function mayHavePinged(heartbeat, { from, to }) {
  const { dueAt, runningSince } = heartbeat;
  const grace = graceOf(heartbeat);
  return dueAt >= from && (runningSince ?? dueAt - grace - Math.min(grace, EARLINESS)) <= to;
}

/** The columns with which a monitor starts afresh, owing nothing for the time before `now`. */
export function freshStart(monitor, now) {
  if (monitor.kind === 'http') return { dueAt: now };
  // Nothing is expected of a job until it has reported once.
  return { runningSince: null, dueAt: monitor.hasReported ? deadlineAfter(monitor, now) : null };
}

/** How `changes` move a monitor's deadline. Only a new schedule forgives the run that is awaited. */
export function retimed(monitor, changes, now) {
  const changed = { ...monitor, ...changes };
  const schedule = ['intervalMinutes', 'cron', 'url', 'paused', changed.cron && 'timeZone'];
  if (schedule.some((field) => field in changes)) return freshStart(changed, now);
  if (monitor.kind === 'http' || !monitor.dueAt) return {};
  const allowanceOf = monitor.runningSince ? longestRunOf : graceOf;
  return { dueAt: monitor.dueAt - allowanceOf(monitor) + allowanceOf(changed) };
}
