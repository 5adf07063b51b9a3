import * as z from 'zod';
import { choice, clearable, id, line } from './fields.js';
import { LENGTHS } from './limits.js';
import { typedNumber } from './numbers.js';
import { plainDate } from './plainDate.js';
import { foldCase } from './text.js';

/** The metrics that Watchpost knows, each with its one unit and its range. */
export const KNOWN_METRICS = {
  crash_free_rate: { label: 'Crash-free rate', unit: '%', min: 0, max: 100 },
  p95_ms: { label: 'p95 response time', unit: 'ms', min: 0, max: 86_400_000 },
  uptime_pct: { label: 'Uptime', unit: '%', min: 0, max: 100 },
};

// Whole numbers up to this size are exact in a double.
const CUSTOM_RANGE = { min: -1e15, max: 1e15 };

export const METRIC_NAMES = [...Object.keys(KNOWN_METRICS), 'custom'];
export const METRIC_SOURCES = ['auto', 'manual'];

export const metricFields = {
  name: choice('Metric', METRIC_NAMES),
  customName: clearable(line('Name', LENGTHS.name)),
  value: typedNumber('Value'),
  unit: clearable(line('Unit', { min: 0, max: 20 })),
  day: plainDate('Date'),
};

function checkTogether({ name, customName, value, unit }, context) {
  const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  const known = KNOWN_METRICS[name];
  const { min, max } = known ?? CUSTOM_RANGE;
  if (!known && !customName) refuse('customName', 'A custom metric needs a name');
  if (known && unit && foldCase(unit) !== known.unit) {
    refuse('unit', `${known.label} is measured in ${known.unit}`);
  }
  if (value < min || value > max) {
    refuse(
      'value',
      `Value must be from ${min.toLocaleString('en')} to ${max.toLocaleString('en')}`,
    );
  }
}

/** A point as a source sends it. With no `day`, it is today's. */
export const autoPoint = z
  .object({ ...metricFields, day: clearable(metricFields.day) })
  .superRefine(checkTogether);

export const manualPoint = z
  .object({ id: id().optional(), ...metricFields })
  .superRefine(checkTogether);

/** A point's own fields as they are stored: a known metric has its unit and no custom name. */
export function settledPoint({ name, customName, value, unit, day }) {
  const known = KNOWN_METRICS[name];
  return {
    name,
    customName: known ? null : customName,
    value,
    unit: known?.unit ?? unit ?? null,
    day,
  };
}

/** What "one point a day" is judged by. */
export const seriesOf = ({ name, customName }) =>
  name === 'custom' ? `custom:${foldCase(customName)}` : name;

export const metricLabel = ({ name, customName }) => KNOWN_METRICS[name]?.label ?? customName;
