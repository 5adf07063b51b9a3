import * as z from 'zod';
import { editOf } from './edits.js';
import {
  choice,
  clearable,
  filter,
  filterList,
  id,
  line,
  paragraph,
  searchText,
  title,
} from './fields.js';
import { INGEST, LENGTHS } from './limits.js';
import { SEVERITIES } from './severity.js';

export const ALERT_STATUSES = ['open', 'acknowledged', 'muted', 'resolved'];

/** What the Alerts tab shows first, and what the Dashboard counts. */
export const ACTIVE_STATUSES = ['open', 'acknowledged'];

export const MUTE_HOURS = [1, 8, 24];

/** What `until` may be, for a mute with no time. */
export const MUTE_ENDS = ['spike', 'forever'];

export const ALERT_ACTIONS = {
  acknowledge: { from: ['open'], to: 'acknowledged' },
  mute: { from: ['open', 'acknowledged'], to: 'muted' },
  unmute: { from: ['muted'], to: 'open' },
  resolve: { from: ['open', 'acknowledged', 'muted'], to: 'resolved' },
  reopen: { from: ['acknowledged', 'resolved'], to: 'open' },
};

export const canApply = (action, status) => ALERT_ACTIONS[action].from.includes(status);

/** An acknowledgement does not cover a later rise, which is announced until someone acts again. */
export const hasOutgrownAcknowledgement = ({ status, escalatedAt, actedAt }) =>
  status === 'acknowledged' && escalatedAt > actedAt;

/** Whether an action, with these options, says more than the same one that was taken before. */
const ADDS_TO_THE_LAST = {
  acknowledge: hasOutgrownAcknowledgement,
  mute: (alert, { until }) => until && (until !== alert.muteEnd || alert.muteReason),
  resolve: (alert, { inNextRelease }) => inNextRelease && alert.lastRelease && !alert.inNextRelease,
};

/** Whether an action would do anything to this alert. */
export const isOffered = (action, alert, options = {}) =>
  canApply(action, alert.status) ||
  (alert.status === ALERT_ACTIONS[action].to &&
    Boolean(ADDS_TO_THE_LAST[action]?.(alert, options)));

/** Whether an alert has neither opened, reopened nor got worse since an ISO time. */
export const standsAsAt = ({ escalatedAt, reopenedAt }, time) =>
  escalatedAt <= time && !(reopenedAt > time);

const NEWEST_FIRST = [
  ['lastSeen', 'desc'],
  ['id', 'asc'],
];

/** The keys of each sort, for the server's pages and for the app when it places a new row. */
export const ALERT_ORDERS = {
  severity: [['severityRank', 'desc'], ...NEWEST_FIRST],
  lastSeen: NEWEST_FIRST,
  eventCount: [['eventCount', 'desc'], ...NEWEST_FIRST],
  userCount: [['userCount', 'desc'], ...NEWEST_FIRST],
};

export const TREND_HOURS = 24;
export const CHART_PERIODS = ['24h', '7d', '30d'];

/** As a filter's `assigneeId`, the alerts that nobody is assigned to. */
export const UNASSIGNED = 'none';

const MAX_BULK_IDS = 10_000;

const severity = choice('Severity', SEVERITIES);
const environment = line('Environment', LENGTHS.environment);

const moment = (label) =>
  z.iso.datetime({ offset: true, error: `${label} must be an ISO 8601 time` });

const muteHours = z.preprocess(
  (hours) => (typeof hours === 'string' ? Number(hours) : hours),
  z.literal(MUTE_HOURS, 'hours must be 1, 8 or 24'),
);

export const alertFilters = {
  status: filterList(choice('status', ALERT_STATUSES)),
  severity: filterList(choice('severity', SEVERITIES)),
  projectId: filter(id('projectId')),
  environment: filter(environment),
  assigneeId: filter(
    z.union([z.literal(UNASSIGNED), id('assigneeId')], 'assigneeId must be a UUID or "none"'),
  ),
  user: filter(line('Customer', { min: 1, max: INGEST.lineLength })),
  release: filter(line('Release', { min: 1, max: INGEST.releaseLength })),
  q: searchText,
};

export const alertSort = filter(choice('sort', Object.keys(ALERT_ORDERS)));

/** Whether only the server can say which alerts pass. */
export const needsServer = ({ q, user, release } = {}) => Boolean(q || user || release);

/** Whether an alert passes those of the filters that its own fields answer. */
export const matchesFilters = (alert, filters) =>
  (!filters.status?.length || filters.status.includes(alert.status)) &&
  (!filters.severity?.length || filters.severity.includes(alert.severity)) &&
  (!filters.projectId || filters.projectId === alert.projectId) &&
  (!filters.environment || filters.environment === alert.environment) &&
  (!filters.assigneeId || filters.assigneeId === (alert.assigneeId ?? UNASSIGNED));

const muteLength = {
  hours: clearable(muteHours),
  until: clearable(choice('until', MUTE_ENDS)),
};
const hasOneLength = ({ hours, until }) => Boolean(hours) !== Boolean(until);
const MUTE_HELP = 'Send either hours (1, 8 or 24) or until (spike or forever)';

const inNextRelease = z.boolean('inNextRelease must be true or false').nullish();

const seenEscalatedAt = moment('seenEscalatedAt').optional();

export const ACTION_BODIES = {
  acknowledge: z.object({ seenEscalatedAt }),
  mute: z.object(muteLength).refine(hasOneLength, MUTE_HELP),
  resolve: z.object({ seenEscalatedAt, inNextRelease }),
};

const idList = (label) =>
  z
    .array(id(`Each of ${label}`), `${label} must be a list`)
    .max(MAX_BULK_IDS, `${label} may hold at most ${MAX_BULK_IDS} ids`);

/** Some alerts by `ids`, or all that passed a `filter`, as they were at `asOf`. */
export const alertSelection = z
  .object({
    ids: idList('ids').optional(),
    // Strict, since a misspelt filter that was ignored would change every alert.
    filter: z.strictObject(alertFilters).optional(),
    except: idList('except').optional(),
    asOf: moment('asOf').optional(),
  })
  .refine((body) => Boolean(body.ids) !== Boolean(body.filter), 'Send either ids or a filter');

export const bulkTriage = alertSelection
  .safeExtend({
    action: choice('action', Object.keys(ALERT_ACTIONS)),
    ...muteLength,
    inNextRelease,
  })
  .refine((body) => body.action !== 'mute' || hasOneLength(body), MUTE_HELP);

export const bulkAssignment = alertSelection.safeExtend({
  assigneeId: id('assigneeId').nullable(),
});

/** An event can give a title too short to type, which must not block a change of severity. */
export const alertFormOf = (alert) =>
  z.object({ title: z.union([z.literal(alert.title), title]), severity });

export const alertEdit = editOf({ title, severity, assigneeId: clearable(id('Assignee')) });

export const newAlert = z.object({
  id: id().optional(),
  title,
  message: clearable(paragraph('Message', { min: 0, max: INGEST.messageLength })),
  severity: severity.default('error'),
  environment: clearable(environment),
});

export const noteBody = paragraph('Note', LENGTHS.comment);

export const newNote = z.object({ id: id().optional(), body: noteBody });
