import { LENGTHS } from '../../rules/limits.js';
import { MAX_FAILURES_TO_ALERT, MAX_MINUTES, slugOf } from '../../rules/monitors.js';
import { cut, oneLine, storable } from '../../rules/text.js';
import { SECOND } from '../../rules/time.js';
import { isTimeZone } from '../../rules/zones.js';

const SIGNALS = new Map([
  ['in_progress', 'start'],
  ['ok', 'success'],
  ['error', 'failure'],
]);

// A month and a year at their longest, so that neither is ever missed early.
const MINUTES_IN = new Map([
  ['minute', 1],
  ['hour', 60],
  ['day', 1440],
  ['week', 7 * 1440],
  ['month', 31 * 1440],
  ['year', 366 * 1440],
]);

// Sentry's own defaults, which a job that was written for it relies on.
export const CHECK_IN_DEFAULTS = { graceMinutes: 1, maxRunMinutes: 30 };

const asLine = (value, max) =>
  ['string', 'number'].includes(typeof value) ? cut(oneLine(storable(String(value))), max) : '';

const asNumber = (value) => Number(asLine(value, 30) || NaN);

const upTo = (max, number) => (number > 0 ? Math.min(Math.ceil(number), max) : null);

function readConfig(config) {
  const { schedule } = config ?? {};
  if (!schedule) return null;
  const timeZone = asLine(config.timezone, 100) || 'UTC';
  const minutes = (value, unit = 1) => upTo(MAX_MINUTES, asNumber(value) * unit);
  const isInterval = schedule.type === 'interval';
  const unit = MINUTES_IN.get(asLine(schedule.unit, 10).toLowerCase().replace(/s$/, '')) ?? 0;
  if (!isTimeZone(timeZone)) return null;
  return {
    intervalMinutes: isInterval ? minutes(schedule.value, unit) : null,
    cron: isInterval ? null : asLine(schedule.value ?? schedule, 200) || null,
    timeZone,
    graceMinutes: minutes(config.checkin_margin) ?? CHECK_IN_DEFAULTS.graceMinutes,
    maxRunMinutes: minutes(config.max_runtime) ?? CHECK_IN_DEFAULTS.maxRunMinutes,
    failuresToAlert: upTo(MAX_FAILURES_TO_ALERT, asNumber(config.failure_issue_threshold)) ?? 1,
  };
}

/** Reads the payload of Sentry's `check_in` item. Null when it names no monitor or no status. */
export function readCheckIn(payload) {
  const name = asLine(payload?.monitor_slug, LENGTHS.name.max);
  const signal = SIGNALS.get(asLine(payload?.status, 20).toLowerCase());
  if (!slugOf(name) || !signal) return null;
  const runId = asLine(payload.check_in_id, 64);
  return {
    name,
    environment: asLine(payload.environment, LENGTHS.environment.max) || 'production',
    config: readConfig(payload.monitor_config),
    ping: {
      signal,
      // An id of zeros means "the latest run", and so tells no two runs apart.
      runId: /[^0-]/.test(runId) ? runId : null,
      durationMs: upTo(MAX_MINUTES * 60 * SECOND, asNumber(payload.duration) * SECOND),
      release: asLine(payload.release, 1000),
    },
  };
}
