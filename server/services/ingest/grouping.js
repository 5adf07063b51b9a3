import { randomUUID } from 'node:crypto';
import { REGRESSION_WINDOW } from '../../../rules/limits.js';
import { isWorse, oneStepWorse } from '../../../rules/severity.js';
import { severityColumns } from '../alerts/records.js';

const REOPENED = { status: 'open', resolvedAt: null, acknowledgedBy: null };

/**
 * Applies one project's events to its alerts, in memory and in order of arrival. `candidates` are
 * the stored alerts that share a group key with an event. What there is to write collects in
 * `touched` (by alert id: `{alert, isNew, changes}`), `history` and `causes`.
 *
 * An event that a member caused has their `actorId`, and may name the `alertId` of a new alert.
 */
export function createGrouping(project, candidates) {
  const touched = new Map();
  const history = [];
  const causes = [];
  const matches = new Map();
  for (const alert of candidates.toSorted(bestMatchLast)) matches.set(alert.groupKey, alert);

  function touch(alert, isNew = false) {
    if (!touched.has(alert.id)) touched.set(alert.id, { alert, isNew, changes: null });
    return touched.get(alert.id);
  }

  function change(alert, changes) {
    const entry = touch(alert);
    entry.changes = { ...entry.changes, ...changes };
    Object.assign(alert, changes);
  }

  function record(alert, event, kind, changes, details) {
    change(alert, changes);
    alert.version += 1;
    const { actorId, receivedAt: at } = event;
    history.push({ alert: { ...alert }, kind, actorId, at, details });
  }

  function escalate(alert, event, cause, changes, details) {
    const at = event.receivedAt;
    const severity = changes.severity ?? alert.severity;
    const facts = { release: event.release, severity, ...details };
    record(alert, event, cause, { ...changes, escalatedAt: at }, facts);
    causes.push({ alert, cause });
  }

  function open(event) {
    const alert = {
      id: event.alertId ?? randomUUID(),
      workspaceId: project.workspaceId,
      projectId: project.id,
      groupKey: event.groupKey,
      fingerprint: event.fingerprint,
      fingerprintVersion: event.fingerprintVersion,
      environment: event.environment,
      title: event.title,
      message: event.message,
      source: event.source,
      component: event.component,
      firstRelease: event.release,
      lastRelease: event.release,
      firstSeen: event.receivedAt,
      lastSeen: event.receivedAt,
      eventCount: 0,
      version: 0,
    };
    matches.set(alert.groupKey, alert);
    touch(alert, true);
    escalate(alert, event, 'new', { status: 'open', ...severityColumns(event.severity) });
    return alert;
  }

  function regress(alert, event) {
    const predatesResolve = event.timestamp !== null && event.timestamp < alert.resolvedAt;
    const changes = {
      ...REOPENED,
      ...severityColumns(oneStepWorse(alert.severity)),
      regressedAt: event.receivedAt,
      regressedRelease: event.release,
    };
    escalate(alert, event, 'regression', changes, { from: alert.severity, predatesResolve });
  }

  /** Returns the alert that the event now belongs to. */
  function add(event) {
    let alert = matches.get(event.groupKey);
    const isResolved = alert?.status === 'resolved';
    if (!alert || (isResolved && event.receivedAt - alert.lastSeen > REGRESSION_WINDOW)) {
      alert = open(event);
    } else if (isResolved) {
      regress(alert, event);
    }
    if (event.statesSeverity && isWorse(event.severity, alert.severity)) {
      escalate(alert, event, 'rise', severityColumns(event.severity), { from: alert.severity });
    }
    if (alert.status === 'muted' && alert.firedInMuteUntil !== alert.mutedUntil) {
      change(alert, { firedInMuteUntil: alert.mutedUntil });
    }
    touch(alert);
    alert.eventCount += 1;
    alert.version += 1;
    alert.lastSeen = Math.max(alert.lastSeen, event.receivedAt);
    alert.lastRelease = event.release ?? alert.lastRelease;
    return alert;
  }

  return {
    add,
    matchOf: (event) => matches.get(event.groupKey),
    /** For a source that goes on failing after a resolve: no new event, and no rise. */
    reopen: (alert, event) => escalate(alert, event, 'still_failing', REOPENED),
    change,
    record,
    touched,
    history,
    causes,
  };
}

const bestMatchLast = (a, b) =>
  (a.status !== 'resolved') - (b.status !== 'resolved') || a.lastSeen - b.lastSeen;
