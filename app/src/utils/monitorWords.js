import { plural } from '../../../rules/text';
import { MINUTE, SECOND } from '../../../rules/time';
import { formatAgo, formatMeasure, formatMoment } from './format';

const UNITS = [
  ['week', 7 * 1440],
  ['day', 1440],
  ['hour', 60],
  ['minute', 1],
];

/** In the largest unit that is exact: "90 minutes", "2 hours". */
export function formatMinutes(minutes) {
  const [unit, size] = UNITS.find(([, length]) => minutes % length === 0);
  return plural(minutes / size, unit);
}

export function formatRunTime(milliseconds) {
  if (milliseconds < SECOND) return `${milliseconds} ms`;
  return milliseconds < 2 * MINUTE
    ? formatMeasure(milliseconds / SECOND, 's', 1)
    : formatMeasure(milliseconds / MINUTE, 'min', 0);
}

/** Rounded down, so that any downtime keeps it under 100%. */
export const formatUptime = (percent) =>
  percent === null ? '–' : formatMeasure(Math.floor(percent * 100 + 1e-6) / 100, '%');

export function describeSchedule({ cron, timeZone, intervalMinutes }) {
  if (cron) return `${cron} (${timeZone})`;
  if (!intervalMinutes) return 'No schedule';
  return `Every ${formatMinutes(intervalMinutes).replace(/^1 /, '')}`;
}

/** A key of MONITOR_STATUS_LOOKS. Archiving a project pauses its monitors. */
export function statusOf(monitor, project) {
  if (monitor.paused || project?.archived) return 'paused';
  if (monitor.state === 'down') return 'down';
  if (monitor.failures > 0) return 'failing';
  return monitor.runningSince ? 'running' : monitor.state;
}

const STATUS_LINES = {
  paused: () => 'Not being watched',
  down: ({ stateSince }) => `Down since ${formatMoment(stateSince)}`,
  failing: ({ failures, failuresToAlert }) =>
    `${plural(failures, 'failure')} in a row. Alerts at ${failuresToAlert}`,
  running: ({ runningSince }, now) => `Started ${formatAgo(runningSince, now)}`,
  waiting: ({ kind, dueAt }) =>
    dueAt
      ? `Waiting for a ${kind === 'http' ? 'check' : 'ping'}`
      : 'Watching starts with the first ping',
  up: ({ kind, lastSuccessAt }, now) =>
    `${kind === 'http' ? 'Checked' : 'Last ping'} ${formatAgo(lastSuccessAt, now)}`,
};

export const describeStatus = (status, monitor, now) => STATUS_LINES[status](monitor, now);
