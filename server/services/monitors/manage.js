import { CRON_HELP, MONITOR_FIELDS, slugOf } from '../../../rules/monitors.js';
import { conflict, invalid } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { newToken, sha256 } from '../../core/tokens.js';
import { deleteRecord } from '../../db/deleteRecord.js';
import { acceptedChanges } from '../edits.js';
import { lockProject } from '../scope/locks.js';
import { changeMonitor, findMonitor, insertMonitor, monitorView, readMonitor } from './records.js';
import { endOutage, restateSeverity } from './results.js';
import { hasSchedule, retimed } from './schedule.js';

function assertSchedule({ clock }, monitor) {
  if (hasSchedule(monitor, clock.now())) return;
  throw invalid(monitor.cron ? CRON_HELP : 'A monitor needs an interval or a cron schedule');
}

function issuePingUrl({ settings }) {
  const token = newToken();
  return { tokenHash: sha256(token), pingUrl: `${settings.publicUrl}/heartbeats/${token}` };
}

export async function createMonitor(tx, projectId, body) {
  const fields = { ...body, environment: body.environment ?? 'production' };
  assertSchedule(tx, fields);
  const project = await lockProject(tx, projectId);
  if (fields.kind === 'http') {
    const { id } = await insertMonitor(tx, project, { ...fields, dueAt: tx.clock.now() });
    tx.wake('http-checks');
    return { id };
  }
  const { environment, name } = fields;
  const slug = slugOf(name);
  if (!slug) throw invalid('Name must hold a letter or a digit');
  if (await findMonitor(tx, { projectId, slug, environment })) {
    throw conflict(`This project has a heartbeat called ${slug} in ${environment} already`);
  }
  const { tokenHash, pingUrl } = issuePingUrl(tx);
  const { id } = await insertMonitor(tx, project, { ...fields, slug, tokenHash });
  return { id, pingUrl, shownKeyVersion: 1 };
}

async function lockMonitor(tx, { id, projectId }) {
  await lockProject(tx, projectId);
  return readMonitor(tx, id);
}

export async function editMonitor(tx, call, edit) {
  const monitor = await lockMonitor(tx, call);
  const changes = acceptedChanges(monitorView, monitor, edit);
  const fields = Object.keys(changes);
  if (fields.length === 0) return;
  const foreign = fields.find((name) => name !== 'paused' && !MONITOR_FIELDS[monitor.kind][name]);
  if (foreign) throw invalid(`This kind of monitor has no ${foreign}`);

  if ('cron' in changes || 'intervalMinutes' in changes) {
    // One kind of schedule replaces the other.
    if (changes.cron) changes.intervalMinutes = null;
    if (changes.intervalMinutes) changes.cron = null;
    assertSchedule(tx, { ...monitor, ...changes });
  }
  const now = tx.clock.now();
  Object.assign(changes, retimed(monitor, changes, now));
  tx.wake('http-checks');
  if (changes.severity) await restateSeverity(tx, monitor, changes.severity, call.userId);
  if (changes.paused) {
    await endOutage(tx, monitor, call.userId);
    Object.assign(changes, { state: 'waiting', stateSince: now, failures: 0, dueAt: null });
  }
  await changeMonitor(tx, monitor, {
    ...changes,
    paused: Number(changes.paused ?? monitor.paused),
  });
}

export async function rotatePingUrl(tx, call) {
  const monitor = await lockMonitor(tx, call);
  if (monitor.kind !== 'heartbeat') throw invalid('Only a heartbeat has a URL of its own');
  const { tokenHash, pingUrl } = issuePingUrl(tx);
  const keyVersion = monitor.keyVersion + 1;
  await changeMonitor(tx, monitor, { tokenHash, keyVersion });
  return { pingUrl, shownKeyVersion: keyVersion };
}

export async function deleteMonitor(tx, call) {
  const monitor = await lockMonitor(tx, call);
  const { id, workspaceId } = monitor;
  await endOutage(tx, monitor, call.userId);
  await deleteRecord(tx, 'monitors', monitor);
  tx.publish(rooms.workspace(workspaceId), 'monitor:delete', { id, workspaceId });
}
