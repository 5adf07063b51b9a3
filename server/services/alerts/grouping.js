import {
  EFFECTS_OF_AN_EVENT,
  isAlreadyFixed,
  stepOf,
  takesEventAt,
} from '../../../rules/alertLifecycle.js';
import { newOrderedId } from '../../core/tokens.js';
import { withRank } from './records.js';
import { originOf } from './variants.js';

/**
 * Applies one project's events to its alerts, in memory and in order of arrival. `candidates` are
 * the stored alerts of the group keys that the events lead to. What there is to write collects in
 * `touched` (by alert id: `{alert, isNew, changes, events}`), `history`, `causes`, `origins`, and
 * the `sightings` of releases that an alert may not have had before.
 *
 * An event that a member caused has their `actorId`, and may name the `alertId` of a new alert.
 */
export function createGrouping(project, candidates) {
  const touched = new Map();
  const history = [];
  const causes = [];
  const origins = [];
  const sightings = [];
  const matches = bestMatches(candidates);

  function touch(alert, isNew = false) {
    if (!touched.has(alert.id)) touched.set(alert.id, { alert, isNew, changes: null, events: 0 });
    return touched.get(alert.id);
  }

  function change(alert, changes) {
    const entry = touch(alert);
    entry.changes = { ...entry.changes, ...changes };
    Object.assign(alert, changes);
  }

  /** Takes an alert through the step of its lifecycle that an event or a report stands for. */
  function step(alert, type, event) {
    const { actorId, receivedAt: at } = event;
    const { changes, kind, details, cause } = stepOf(alert, { ...event, type, at });
    change(alert, withRank(changes));
    if (type !== 'fireFromOldRelease') touch(alert).isUrgent = true;
    if (kind) {
      alert.version += 1;
      history.push({ alert: { ...alert }, kind, actorId, at, details });
    }
    if (cause) causes.push({ alert, cause });
  }

  function open(event) {
    const alert = {
      id: event.alertId ?? newOrderedId(),
      workspaceId: project.workspaceId,
      projectId: project.id,
      groupKey: event.leadsTo,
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
      userCount: 0,
      inNextRelease: 0,
      oldReleaseEvents: 0,
      hasRecovered: 0,
      version: 0,
    };
    matches.set(alert.groupKey, alert);
    touch(alert, true);
    if (event.basis) origins.push(originOf(alert, event));
    step(alert, 'open', event);
    return alert;
  }

  /** Returns the alert that the event now belongs to. */
  function add(event) {
    const match = matches.get(event.leadsTo);
    const joins = match && (takesEventAt(match, event.receivedAt) || isAlreadyFixed(match, event));
    const alert = joins ? match : open(event);
    for (const { type, applies } of EFFECTS_OF_AN_EVENT) {
      if (applies(alert, event)) step(alert, type, event);
    }
    const { release, receivedAt } = event;
    if (release && (!joins || release !== alert.lastRelease))
      sightings.push({ alertId: alert.id, release, firstSeen: receivedAt });
    touch(alert).events += 1;
    alert.eventCount += 1;
    alert.version += 1;
    alert.lastSeen = Math.max(alert.lastSeen, event.receivedAt);
    alert.lastRelease = event.release ?? alert.lastRelease;
    return alert;
  }

  /** Takes a script's word that all is well again. Returns the alert that it is about, if any. */
  function recover(report) {
    const alert = matches.get(report.leadsTo);
    // A DSN may be public, so its key ends no alert that came by another way.
    if (alert?.source !== report.source) return undefined;
    if (alert.status !== 'resolved' && !alert.hasRecovered) step(alert, 'recover', report);
    return alert;
  }

  return {
    add,
    recover,
    matchOf: (event) => matches.get(event.leadsTo),
    change,
    step,
    touched,
    history,
    causes,
    origins,
    sightings,
  };
}

const bestMatchLast = (a, b) =>
  (a.status !== 'resolved') - (b.status !== 'resolved') || a.lastSeen - b.lastSeen;

/** By group key, its unresolved alert, or else the one that was seen last. */
export const bestMatches = (alerts) =>
  new Map(alerts.toSorted(bestMatchLast).map((alert) => [alert.groupKey, alert]));
