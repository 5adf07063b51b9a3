import * as z from 'zod';
import { choice, title } from '../../../rules/fields.js';
import { PRIORITIES } from '../../../rules/items.js';
import { LENGTHS, MAX_LABELS } from '../../../rules/limits.js';
import { autoPoint, METRIC_NAMES, settledPoint } from '../../../rules/metrics.js';
import { SEVERITIES } from '../../../rules/severity.js';
import { countCodePoints, cut, foldCase, oneLine, storable } from '../../../rules/text.js';

// A kind of draft has a `subject`, the `fields` that the model fills in, as flat JSON Schema
// properties, and `accept`, which turns a reply into values that the form will take, or throws.

const text = (description) => ({ type: 'string', description });
const oneOf = (values, description) => ({ ...text(description), enum: values });

const titleField = text(`one short line, at most ${LENGTHS.title.max} characters`);
const draftTitle = z
  .string()
  .transform((given) => cut(oneLine(given), LENGTHS.title.max))
  .pipe(title);
const draftText = z.string().transform((given) => cut(storable(given).trim(), LENGTHS.comment.max));

/** Without repeats or over-long ones, and spelt as the project spells them. */
function usableLabels(drafted, known) {
  const bySpelling = (labels) => new Map(labels.map((label) => [foldCase(label), label]));
  const knownSpellings = bySpelling(known);
  return [...bySpelling(drafted.map((label) => oneLine(storable(label))))]
    .map(([folded, label]) => knownSpellings.get(folded) ?? label)
    .filter((label) => label !== '' && countCodePoints(label) <= LENGTHS.label.max)
    .slice(0, MAX_LABELS);
}

const item = {
  subject: 'a bug or task in an issue tracker',
  fields: {
    title: titleField,
    description: text('a clear account in plain text'),
    priority: oneOf(PRIORITIES, 'P0 for an outage or data loss, P1 urgent, P2 normal, P3 minor'),
    labels: {
      type: 'array',
      items: { type: 'string' },
      description: 'a list of up to three short labels, the known ones where they fit',
    },
  },
  accept: (reply, known) =>
    z
      .object({
        title: draftTitle,
        description: draftText,
        priority: choice('priority', PRIORITIES),
        labels: z.array(z.string()).transform((drafted) => usableLabels(drafted, known)),
      })
      .parse(reply),
};

const alert = {
  subject: 'an alert about a problem in a running system',
  fields: {
    title: titleField,
    message: text('what is wrong, in plain text'),
    severity: oneOf(
      SEVERITIES,
      'critical for an outage, error for a failure, else warning or info',
    ),
  },
  accept: (reply) =>
    z
      .object({ title: draftTitle, message: draftText, severity: choice('severity', SEVERITIES) })
      .parse(reply),
};

const metric = {
  subject: 'one measured value of a metric',
  fields: {
    name: oneOf(
      METRIC_NAMES,
      'crash_free_rate or uptime_pct in percent, p95_ms in milliseconds, else custom',
    ),
    customName: text('the name of a custom metric, else empty'),
    value: { type: 'number', description: 'the number' },
    unit: text('the unit of a custom metric, else empty'),
    // Relative, since the model is told nothing but the typed text, not even the date.
    daysAgo: { type: 'integer', description: '0 for today or if not said, 1 for yesterday' },
  },
  accept: (reply) => ({
    // A known metric has its own unit, however the model spelt it.
    ...settledPoint(autoPoint.parse({ ...settledPoint(reply), day: undefined })),
    daysAgo: z.int().min(0).max(366).parse(reply.daysAgo),
  }),
};

export const DRAFT_KINDS = { item, alert, metric };
