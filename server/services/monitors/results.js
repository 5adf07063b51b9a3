import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { KEPT_RESULTS } from '../../../rules/monitors.js';
import { prepareEvent } from '../../sources/event.js';
import { survivorOf } from '../alerts/parts.js';
import { readAlerts } from '../alerts/records.js';
import { stepAlerts } from '../alerts/steps.js';
import { storeEvents } from '../alerts/storeEvents.js';
import { flag, time } from '../views.js';
import { changeMonitor } from './records.js';

export const resultView = z.object({
  id: z.string(),
  at: time,
  ok: flag,
  detail: z.string(),
  durationMs: z.number().nullable(),
});

export const listResults = ({ db }, monitorId) =>
  db
    .selectFrom('monitor_results')
    .selectAll()
    .where('monitorId', '=', monitorId)
    .orderBy('version', 'desc')
    .execute();

function draftOf(monitor, { detail = '', release }) {
  const { id, kind, name, url, severity, environment } = monitor;
  return {
    title: kind === 'http' ? `${name} is down` : `Heartbeat down: ${name}`,
    message: kind === 'http' ? `${detail}: ${url}` : detail,
    fingerprint: `monitor:${id}`,
    severity,
    environment,
    release,
    tags: { monitor: name },
    links: kind === 'http' ? [{ label: 'Checked address', url }] : [],
  };
}

/** Reports the monitor's current outage, or its end, just as Alertmanager reports an occurrence. */
async function reportOutage(tx, monitor, { isOver, actorId, ...result }) {
  const receivedAt = tx.clock.now();
  const event = prepareEvent(draftOf(monitor, result), { source: 'monitor', receivedAt });
  const project = { id: monitor.projectId, workspaceId: monitor.workspaceId };
  const occurrence = { ordinal: monitor.outages, isOver };
  const [alertId] = await storeEvents(tx, project, [{ ...event, occurrence, actorId }]);
  return alertId;
}

/** For a monitor that a member stops: nothing else would ever resolve its alert. */
export async function endOutage(tx, monitor, actorId) {
  if (monitor.state === 'down') await reportOutage(tx, monitor, { isOver: true, actorId });
}

/** The alert of a monitor that is down has the severity that a member now gives the monitor. */
export async function restateSeverity(tx, monitor, severity, actorId) {
  if (monitor.state !== 'down' || !monitor.alertId) return;
  const alerts = await readAlerts(tx, [await survivorOf(tx, monitor.alertId)]);
  const differing = alerts.filter((alert) => alert.severity !== severity);
  await stepAlerts(tx, differing, { type: 'setSeverity', actorId, severity });
}

async function afterSuccess(tx, monitor) {
  await endOutage(tx, monitor);
  return { state: 'up', failures: 0, lastSuccessAt: tx.clock.now() };
}

async function afterFailure(tx, monitor, result) {
  const failures = monitor.failures + 1;
  const wasDown = monitor.state === 'down';
  if (!wasDown && failures < monitor.failuresToAlert) return { state: monitor.state, failures };
  const outages = monitor.outages + (wasDown ? 0 : 1);
  const alertId = await reportOutage(tx, { ...monitor, outages }, { ...result, isOver: false });
  return { state: 'down', failures, outages, alertId };
}

async function keepResult({ db, clock }, monitor, { ok, detail, durationMs = null }) {
  const { id: monitorId, projectId, version } = monitor;
  const result = { monitorId, projectId, version, ok: Number(ok), detail, durationMs };
  await db
    .insertInto('monitor_results')
    .values({ id: randomUUID(), at: clock.now(), ...result })
    .execute();
  const ofMonitor = ['monitorId', '=', monitorId];
  const oldestKept = db
    .selectFrom('monitor_results')
    .select('version')
    .where(...ofMonitor)
    .orderBy('version', 'desc')
    .limit(1)
    .offset(KEPT_RESULTS - 1);
  await db
    .deleteFrom('monitor_results')
    .where(...ofMonitor)
    .where('version', '<', oldestKept)
    .execute();
}

/**
 * Records how a check or a run went, `{ok, detail, durationMs, release}`, together with other
 * `changes`, and raises or resolves the monitor's alert. The project must be locked.
 */
export async function recordResult(tx, monitor, result, changes) {
  const outcome = await (result.ok ? afterSuccess : afterFailure)(tx, monitor, result);
  const stateSince = outcome.state === monitor.state ? monitor.stateSince : tx.clock.now();
  const changed = await changeMonitor(tx, monitor, {
    ...changes,
    ...outcome,
    stateSince,
    excusedAt: null,
  });
  await keepResult(tx, changed, result);
}
