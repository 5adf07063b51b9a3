import * as z from 'zod';
import { editOf } from './edits.js';
import { choice, clearable, id, line, timeZone } from './fields.js';
import { LENGTHS } from './limits.js';
import { SEVERITIES } from './severity.js';
import { foldCase } from './text.js';
import { DAY, MINUTE, SECOND } from './time.js';

export const MONITOR_KINDS = ['heartbeat', 'http'];
export const MONITOR_STATES = ['waiting', 'up', 'down'];

export const MAX_MONITORS = 200;
export const MAX_MINUTES = (366 * DAY) / MINUTE;
export const MAX_FAILURES_TO_ALERT = 10;
export const KEPT_RESULTS = 100;
export const HTTP_CHECK_TIMEOUT = 10 * SECOND;
export const UPTIME_DAYS = 30;

/** How long after a resolve a source that still reports failure reopens the alert. */
export const STILL_FAILING_AFTER = 10 * MINUTE;

export const MONITOR_DEFAULTS = {
  heartbeat: { timeZone: 'UTC', graceMinutes: 5, failuresToAlert: 1 },
  http: { intervalMinutes: 1, failuresToAlert: 3 },
};

/** The name by which Sentry check-ins find a heartbeat: "Nightly backup" is nightly-backup. */
export const slugOf = (name) =>
  foldCase(name)
    .replace(/[^\p{L}\p{M}\p{N}\p{So}_]+/gu, '-')
    .replace(/^-|-$/g, '');

function wholeNumber(label, max) {
  const message = `${label} must be a whole number from 1 to ${max}`;
  return z.coerce.number(message).int(message).min(1, message).max(max, message);
}

const URL_HELP = 'Address must be a web address, such as https://example.com/health';

const webAddress = line('Address', { min: 0, max: 2000 })
  .overwrite((text) => (text.includes('://') ? text : `https://${text}`))
  .pipe(z.url({ protocol: /^https?$/, error: URL_HELP }))
  .refine((url) => !/^[^/]*\/\/[^/?#]*@/.test(url), 'Address must not hold a name or password');

export const CRON_HELP = 'Schedule must be a cron expression of five fields, such as 0 3 * * *';

const SHARED_FIELDS = {
  name: line('Name', LENGTHS.name),
  severity: choice('Severity', SEVERITIES),
  failuresToAlert: wholeNumber('Failures before an alert', MAX_FAILURES_TO_ALERT),
};

const minutes = (label) => wholeNumber(`${label}, in minutes,`, MAX_MINUTES);

/** What a member may change, by kind. The environment is fixed, since it is part of the alert. */
export const MONITOR_FIELDS = {
  heartbeat: {
    ...SHARED_FIELDS,
    intervalMinutes: clearable(minutes('Interval')),
    cron: clearable(
      line('Schedule', { min: 0, max: 200 }).regex(/^(@\w+|\S+( \S+){4})$/, CRON_HELP),
    ),
    timeZone,
    graceMinutes: minutes('Grace'),
    maxRunMinutes: clearable(minutes('Longest run')),
  },
  http: { ...SHARED_FIELDS, url: webAddress, intervalMinutes: minutes('Interval') },
};

function newOfKind(kind) {
  const defaults = { severity: 'error', ...MONITOR_DEFAULTS[kind] };
  const fields = Object.entries(MONITOR_FIELDS[kind]).map(([name, schema]) => [
    name,
    name in defaults ? schema.default(defaults[name]) : schema,
  ]);
  return z.object({
    id: id().optional(),
    kind: z.literal(kind),
    environment: clearable(line('Environment', LENGTHS.environment)),
    ...Object.fromEntries(fields),
  });
}

/** Only a heartbeat that a check-in made can be without a schedule. */
export const anyMonitor = z.discriminatedUnion(
  'kind',
  MONITOR_KINDS.map(newOfKind),
  'kind must be heartbeat or http',
);

export const newMonitor = anyMonitor.refine(
  ({ intervalMinutes, cron }) => Boolean(intervalMinutes) !== Boolean(cron),
  {
    path: ['cron'],
    error: 'A heartbeat needs either an interval or a cron schedule',
  },
);

export const monitorEdit = editOf({
  ...MONITOR_FIELDS.http,
  ...MONITOR_FIELDS.heartbeat,
  paused: z.boolean('paused must be true or false'),
});
