import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { pick } from 'es-toolkit/object/pick';
import { ACTIVE_STATUSES, ALERT_STATUSES } from './alerts.js';
import { REGRESSION_WINDOW } from './limits.js';
import { isWorse, oneStepWorse, severityRank } from './severity.js';
import { mergeWatches, SPIKE } from './spikes.js';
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
export const ESCALATIONS = ['regression', 'rise', 'still_failing', 'spike'];

const NOT_MUTED = { mutedUntil: null, muteEnd: null, muteReason: null };

const NOT_RESOLVED = { resolvedAt: null, inNextRelease: 0, hasRecovered: 0 };

const REOPENED = { status: 'open', acknowledgedBy: null, ...NOT_RESOLVED };

const STATE = [
  ...Object.keys({ ...REOPENED, ...NOT_MUTED }),
  'firedInMuteUntil',
  ...LIFECYCLE_TIMES,
];

const unmuted = (at) => ({ status: 'open', ...NOT_MUTED, reopenedAt: at });

const resolved = (at, how) => ({
  ...NOT_MUTED,
  ...NOT_RESOLVED,
  status: 'resolved',
  resolvedAt: at,
  oldReleaseEvents: 0,
  spikingSince: null,
  ...how,
});

const recovered = (at) => resolved(at, { hasRecovered: 1 });

const recoverAfterMute = (_alert, { at }) => ({
  changes: recovered(at),
  kind: 'recovered',
  details: { afterMute: true },
});

const escalation = (cause, alert, { at, release }, changes, details) => ({
  // If the clock was set back, an earlier answer would seem to answer this too.
  changes: { ...changes, escalatedAt: at, ...(alert.actedAt > at && { actedAt: at - 1 }) },
  kind: cause,
  details: { release, severity: changes.severity ?? alert.severity, ...details },
  cause,
});

const BY_MEMBERS = {
  acknowledge: (_alert, { at, actorId }) => ({
    changes: { status: 'acknowledged', actedAt: at, acknowledgedBy: actorId },
    kind: 'acknowledged',
  }),
  mute: (_alert, { at, hours, until }) => ({
    changes: {
      ...NOT_MUTED,
      ...(until ? { muteEnd: until } : { mutedUntil: at + hours * HOUR }),
      status: 'muted',
      actedAt: at,
      acknowledgedBy: null,
    },
    kind: 'muted',
    details: { hours, until },
  }),
  unmute: (alert, { at }) =>
    alert.hasRecovered
      ? recoverAfterMute(alert, { at })
      : { changes: unmuted(at), kind: 'unmuted' },
  reopen: (_alert, { at }) => ({
    changes: { ...REOPENED, actedAt: at, reopenedAt: at },
    kind: 'reopened',
  }),
  resolve(alert, { at, inNextRelease: isAsked }) {
    const inNextRelease = Boolean(isAsked && alert.lastRelease);
    return {
      changes: resolved(at, { actedAt: at, inNextRelease: Number(inNextRelease) }),
      kind: 'resolved',
      details: inNextRelease ? { inNextRelease } : {},
    };
  },
  /** The alert keeps its state, unless that would close a part that is still going on. */
  merge(alert, { parts }) {
    const all = [alert, ...parts];
    const unresolved = all.filter(({ status }) => status !== 'resolved');
    const { severity } = maxBy(unresolved.length > 0 ? unresolved : all, (one) =>
      severityRank(one.severity),
    );
    const liveliest = minBy(all, ({ status }) => ALERT_STATUSES.indexOf(status));
    // Answering a lesser alert did not answer a critical one, which must go on paging.
    const unanswered =
      (alert.severity !== 'critical' || alert.status === 'resolved') &&
      parts.find((part) => part.status === 'open' && part.severity === 'critical');
    const leader = unanswered || (alert.status === 'resolved' && liveliest);
    const state = leader ? pick(leader, STATE) : {};
    const details = { count: parts.length, titles: parts.slice(0, 3).map(({ title }) => title) };
    // One source's recovery during a mute no longer speaks for the whole alert.
    const recovery = unresolved.length > 0 && { hasRecovered: 0 };
    const changes = { ...state, ...recovery, ...mergeWatches(all), severity };
    return { changes, kind: 'merged', details };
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
  open(alert, event) {
    const { severity, isFromExtension } = event;
    if (!isFromExtension) return escalation('new', alert, event, { status: 'open', severity });
    const changes = { status: 'muted', severity, muteEnd: 'spike', muteReason: 'extension' };
    return { ...escalation('new', alert, event, changes, { isFromExtension }), cause: undefined };
  },
  /** The step in severity says that a member's fix failed, which a source's recovery was not. */
  regress(alert, event) {
    const afterRecovery = Boolean(alert.hasRecovered);
    const changes = {
      ...REOPENED,
      severity: afterRecovery ? event.severity : oneStepWorse(alert.severity),
      regressedAt: event.at,
      regressedRelease: event.release,
    };
    const predatesResolve = event.timestamp !== null && event.timestamp < alert.resolvedAt;
    const details = {
      from: alert.severity,
      predatesResolve,
      ...(afterRecovery && { afterRecovery }),
    };
    const step = escalation('regression', alert, event, changes, details);
    return afterRecovery ? { ...step, cause: 'relapse' } : step;
  },
  fireFromOldRelease: (alert) => ({ changes: { oldReleaseEvents: alert.oldReleaseEvents + 1 } }),
  fireFromOwnCode: (_alert, { at }) => ({
    changes: { ...unmuted(at), escalatedAt: at },
    kind: 'own_code',
    cause: 'new',
  }),
  failAgain: () => ({ changes: { hasRecovered: 0 } }),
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
  recover(alert, { at, actorId, occurrence }) {
    if (alert.status !== 'muted' || actorId)
      return { changes: recovered(at), kind: actorId ? 'resolved' : 'recovered' };
    // An occurrence keeps its own record of a recovery during a mute.
    const changes = { hasRecovered: Number(!occurrence) };
    return { changes, kind: 'recovered', details: { stillMuted: true } };
  },
};

function isSpikeNews(alert, at) {
  if (alert.status === 'muted') return alert.muteEnd === 'spike';
  if (alert.status === 'resolved') return alert.oldReleaseEvents > 0;
  // One that has just come back or risen has paged for these same events.
  const hasJustPaged =
    at - alert.escalatedAt <= SPIKE.window && !(alert.actedAt >= alert.escalatedAt);
  return !hasJustPaged;
}

const BY_THE_RATE = {
  spike(alert, { at, count, usual }) {
    const figures = { spikeCount: count, spikeUsual: usual };
    const spiking = { ...figures, spikingSince: at };
    if (isSpikeNews(alert, at))
      return escalation('spike', alert, { at }, { ...REOPENED, ...NOT_MUTED, ...spiking }, figures);
    const changes = alert.status === 'resolved' ? figures : spiking;
    return { changes, kind: 'quiet_spike', details: figures };
  },
  spikeGrows: (_alert, { count }) => ({ changes: { spikeCount: count } }),
  calmDown: () => ({ changes: { spikingSince: null } }),
};

const BY_THE_CLOCK = {
  endMute(alert, { at }) {
    if (alert.hasRecovered) return recoverAfterMute(alert, { at });
    const hadEvents = alert.firedInMuteUntil === alert.mutedUntil;
    const cause = hadEvents ? 'unmute' : undefined;
    return { changes: unmuted(at), kind: 'mute_expired', details: { hadEvents }, cause };
  },
  recoverAfterMute,
};

const STEPS = { ...BY_MEMBERS, ...BY_EVENTS, ...BY_REPORTS, ...BY_THE_RATE, ...BY_THE_CLOCK };

export const stepOf = (alert, happened) => STEPS[happened.type](alert, happened);

/** Whether an event at this time joins an alert of its group, or is too late and opens another. */
export const takesEventAt = (alert, at) =>
  alert.status !== 'resolved' || at - alert.lastSeen <= REGRESSION_WINDOW;

/** Whether an event only counts, since its alert was resolved in a later release. */
export const isAlreadyFixed = (alert, event) =>
  Boolean(alert.inNextRelease && event.isOfOldRelease);

/** What an event may do to the alert that it joins, in order. Each test sees the steps before it. */
export const EFFECTS_OF_AN_EVENT = [
  { type: 'fireFromOldRelease', applies: isAlreadyFixed },
  {
    type: 'regress',
    applies: (alert, event) => alert.status === 'resolved' && !isAlreadyFixed(alert, event),
  },
  { type: 'failAgain', applies: (alert) => alert.hasRecovered },
  {
    type: 'fireFromOwnCode',
    applies: (alert, event) => alert.muteReason === 'extension' && !event.isFromExtension,
  },
  { type: 'raiseWhileMuted', applies: (alert, event) => alert.status === 'muted' && event.actorId },
  {
    type: 'rise',
    applies: (alert, event) =>
      alert.status !== 'resolved' &&
      event.statesSeverity &&
      isWorse(event.severity, alert.severity),
  },
  {
    type: 'fireWhileMuted',
    applies: (alert) => alert.mutedUntil && alert.firedInMuteUntil !== alert.mutedUntil,
  },
];
