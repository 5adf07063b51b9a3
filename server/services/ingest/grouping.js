import { randomUUID } from 'node:crypto';
import { REGRESSION_WINDOW } from '../../../rules/limits.js';
import { isWorse, oneStepWorse } from '../../../rules/severity.js';
import { severityColumns } from '../alerts/records.js';

/**
 * Applies one project's events to its alerts, in memory and in order of arrival. `candidates` are
 * the stored alerts that share a group key with an event. What there is to write collects in
 * `touched` (by alert id: `{alert, isNew, changes}`), `history` and `causes`.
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

  function escalate(alert, event, cause, changes, details) {
    const at = event.receivedAt;
    const entry = touch(alert);
    entry.changes = { ...entry.changes, ...changes, escalatedAt: at };
    Object.assign(alert, entry.changes);
    alert.version += 1;
    history.push({
      alert: { ...alert },
      kind: cause,
      at,
      details: { release: event.release, severity: alert.severity, ...details },
    });
    causes.push({ alert, cause, at });
  }

  function open(event) {
    const alert = {
      id: randomUUID(),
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

  function reopen(alert, event) {
    const predatesResolve = event.timestamp !== null && event.timestamp < alert.resolvedAt;
    const changes = {
      status: 'open',
      ...severityColumns(oneStepWorse(alert.severity)),
      regressedAt: event.receivedAt,
      resolvedAt: null,
      acknowledgedBy: null,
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
      reopen(alert, event);
    }
    if (event.statesSeverity && isWorse(event.severity, alert.severity)) {
      escalate(alert, event, 'rise', severityColumns(event.severity), { from: alert.severity });
    }
    touch(alert);
    alert.eventCount += 1;
    alert.version += 1;
    alert.lastSeen = Math.max(alert.lastSeen, event.receivedAt);
    alert.lastRelease = event.release ?? alert.lastRelease;
    return alert;
  }

  return { add, touched, history, causes };
}

const bestMatchLast = (a, b) =>
  (a.status !== 'resolved') - (b.status !== 'resolved') || a.lastSeen - b.lastSeen;
