import { maxBy, minBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { ACTIVE_STATUSES, ALERT_STATUSES } from './alerts.js';
import { REGRESSION_WINDOW } from './limits.js';
import { isWorse, oneStepWorse, severityRank } from './severity.js';
import { HOUR } from './time.js';

// Every way in which an alert's state changes. What happened is `{type, at, actorId, ...}`, and its
// step is `{changes, kind, details, cause}`: the alert's new fields, the `kind` and `details` of its
// entry in the history if it has one, and its cause for a push if it is one. Times are milliseconds.

/** The fields of a step that hold a time. */
export const LIFECYCLE_TIMES = [
  'escalatedAt',
  'regressedAt',
  'reopenedAt',
  'actedAt',
  'resolvedAt',
  'mutedUntil',
];

/** The history's kinds that make an alert worse than a member last saw it. */
export const ESCALATIONS = ['regression', 'rise', 'still_failing'];

const STATE = ['status', 'acknowledgedBy', 'firedInMuteUntil', ...LIFECYCLE_TIMES];

const REOPENED = { status: 'open', resolvedAt: null, acknowledgedBy: null };

const unmuted = (at) => ({ status: 'open', mutedUntil: null, reopenedAt: at });

const resolved = (at) => ({ status: 'resolved', resolvedAt: at, mutedUntil: null });

const escalation = (cause, alert, { at, release }, changes, details) => ({
  changes: { ...changes, escalatedAt: at },
  kind: cause,
  details: { release, severity: changes.severity ?? alert.severity, ...details },
  cause,
});

const BY_MEMBERS = {
  acknowledge: (_alert, { at, actorId }) => ({
    changes: { status: 'acknowledged', actedAt: at, acknowledgedBy: actorId },
    kind: 'acknowledged',
  }),
  mute: (_alert, { at, hours }) => ({
    changes: { status: 'muted', actedAt: at, mutedUntil: at + hours * HOUR, acknowledgedBy: null },
    kind: 'muted',
    details: { hours },
  }),
  unmute: (_alert, { at }) => ({ changes: unmuted(at), kind: 'unmuted' }),
  reopen: (_alert, { at }) => ({
    changes: { ...REOPENED, actedAt: at, reopenedAt: at },
    kind: 'reopened',
  }),
  resolve: (_alert, { at }) => ({ changes: { ...resolved(at), actedAt: at }, kind: 'resolved' }),
  /** The alert keeps its state, unless that would close a part that is still going on. */
  merge(alert, { parts }) {
    const all = [alert, ...parts];
    const unresolved = all.filter(({ status }) => status !== 'resolved');
    const { severity } = maxBy(unresolved.length > 0 ? unresolved : all, (one) =>
      severityRank(one.severity),
    );
    const liveliest = minBy(all, ({ status }) => ALERT_STATUSES.indexOf(status));
    const state = alert.status === 'resolved' ? pick(liveliest, STATE) : {};
    const details = { count: parts.length, titles: parts.slice(0, 3).map(({ title }) => title) };
    return { changes: { ...state, severity }, kind: 'merged', details };
  },
  assign: (_alert, { assigneeId }) => ({
    changes: { assigneeId },
    kind: 'assigned',
    details: { assigneeId },
  }),
  setSeverity(alert, { at, severity }) {
    const details = { from: alert.severity, severity };
    if (!isWorse(severity, alert.severity))
      return { changes: { severity }, kind: 'lowered', details };
    const cause = ACTIVE_STATUSES.includes(alert.status) ? 'rise' : undefined;
    return { changes: { severity, escalatedAt: at }, kind: 'rise', details, cause };
  },
};

const BY_EVENTS = {
  open: (alert, event) =>
    escalation('new', alert, event, { status: 'open', severity: event.severity }),
  regress(alert, event) {
    const changes = {
      ...REOPENED,
      severity: oneStepWorse(alert.severity),
      regressedAt: event.at,
      regressedRelease: event.release,
    };
    const predatesResolve = event.timestamp !== null && event.timestamp < alert.resolvedAt;
    return escalation('regression', alert, event, changes, {
      from: alert.severity,
      predatesResolve,
    });
  },
  rise: (alert, event) =>
    escalation('rise', alert, event, { severity: event.severity }, { from: alert.severity }),
  raiseWhileMuted: (_alert, { at }) => ({
    changes: { ...unmuted(at), escalatedAt: at },
    kind: 'unmuted',
    details: { byRaising: true },
    cause: 'unmute',
  }),
  fireWhileMuted: (alert) => ({ changes: { firedInMuteUntil: alert.mutedUntil } }),
};

/** For sources that report a state, such as monitors and Alertmanager. */
const BY_REPORTS = {
  stillFailing: (alert, report) => escalation('still_failing', alert, report, REOPENED),
  /** With an `actorId`, a member has stopped the source, and nothing else would end its alert. */
  recover(alert, { at, actorId }) {
    if (alert.status === 'muted' && !actorId)
      return { changes: { status: 'muted' }, kind: 'recovered', details: { stillMuted: true } };
    return { changes: resolved(at), kind: actorId ? 'resolved' : 'recovered' };
  },
};

const BY_THE_CLOCK = {
  endMute(alert, { at }) {
    const hadEvents = alert.firedInMuteUntil === alert.mutedUntil;
    const cause = hadEvents ? 'unmute' : undefined;
    return { changes: unmuted(at), kind: 'mute_expired', details: { hadEvents }, cause };
  },
  recoverAfterMute: (_alert, { at }) => ({
    changes: resolved(at),
    kind: 'recovered',
    details: { afterMute: true },
  }),
};

const STEPS = { ...BY_MEMBERS, ...BY_EVENTS, ...BY_REPORTS, ...BY_THE_CLOCK };

export const stepOf = (alert, happened) => STEPS[happened.type](alert, happened);

/** Whether an event at this time joins an alert of its group, or is too late and opens another. */
export const takesEventAt = (alert, at) =>
  alert.status !== 'resolved' || at - alert.lastSeen <= REGRESSION_WINDOW;

/** What an event may do to the alert that it joins, in order. Each test sees the steps before it. */
export const EFFECTS_OF_AN_EVENT = [
  { type: 'regress', applies: (alert) => alert.status === 'resolved' },
  { type: 'raiseWhileMuted', applies: (alert, event) => alert.status === 'muted' && event.actorId },
  {
    type: 'rise',
    applies: (alert, event) => event.statesSeverity && isWorse(event.severity, alert.severity),
  },
  {
    type: 'fireWhileMuted',
    applies: (alert) => alert.status === 'muted' && alert.firedInMuteUntil !== alert.mutedUntil,
  },
];
