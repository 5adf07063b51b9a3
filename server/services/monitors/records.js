import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { ALLOWANCES } from '../../../rules/allowances.js';
import { MAX_MONITORS, MONITOR_KINDS, MONITOR_STATES } from '../../../rules/monitors.js';
import { SEVERITIES } from '../../../rules/severity.js';
import { notFound, overLimit } from '../../core/errors.js';
import { lockProject } from '../scope/locks.js';
import { flag, publishRecord, time } from '../views.js';

const optionalText = z.string().nullable();
const optionalNumber = z.number().nullable();

export const monitorView = z.object({
  id: z.string(),
  workspaceId: z.string(),
  projectId: z.string(),
  kind: z.enum(MONITOR_KINDS),
  name: z.string(),
  environment: z.string(),
  severity: z.enum(SEVERITIES),
  paused: flag,
  failuresToAlert: z.number(),
  intervalMinutes: optionalNumber,
  slug: optionalText,
  cron: optionalText,
  timeZone: optionalText,
  graceMinutes: optionalNumber,
  maxRunMinutes: optionalNumber,
  fromCheckIn: flag,
  url: optionalText,
  state: z.enum(MONITOR_STATES),
  stateSince: time,
  failures: z.number(),
  alertId: optionalText,
  runningSince: time.nullable(),
  dueAt: time.nullable(),
  lastSuccessAt: time.nullable(),
  excusedAt: time.nullable(),
  createdAt: time,
  keyVersion: z.number(),
  version: z.number(),
});

export const findMonitor = ({ db }, columns) =>
  db
    .selectFrom('monitors')
    .selectAll()
    .where((eb) => eb.and(columns))
    .executeTakeFirst();

export async function readMonitor(ctx, id) {
  const monitor = await findMonitor(ctx, { id });
  if (!monitor) throw notFound('That monitor');
  return monitor;
}

export const listMonitors = ({ db }, projectId) =>
  db
    .selectFrom('monitors')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

/** Monitors that are being watched: not paused, and of a project that is live. */
export const watchedMonitors = ({ db }) =>
  db
    .selectFrom('monitors')
    .innerJoin('projects', 'projects.id', 'monitors.projectId')
    .where('projects.archived', '=', 0)
    .where('projects.deletedAt', 'is', null)
    .where('paused', '=', 0)
    .where('asleep', '=', 0);

/** Locks a monitor's project, and then reads the monitor again if it is still being watched. */
export async function lockIfWatched(tx, { id, projectId }) {
  await lockProject(tx, projectId);
  return watchedMonitors(tx).selectAll('monitors').where('monitors.id', '=', id).executeTakeFirst();
}

async function assertRoomFor({ db }, projectId, { fromCheckIn = 0 }) {
  const { count } = await db
    .selectFrom('monitors')
    .select((eb) => eb.fn.countAll().as('count'))
    .where((eb) => eb.and({ projectId, fromCheckIn }))
    .executeTakeFirstOrThrow();
  const most = fromCheckIn ? ALLOWANCES.monitorsFromCheckIns : MAX_MONITORS;
  if (count < most) return;
  throw overLimit(
    fromCheckIn
      ? `Check-ins can make at most ${most} monitors in a project. Delete some, or add this one in the app`
      : `A project can have at most ${most} monitors`,
  );
}

/** Adds a monitor to a locked project. */
export async function insertMonitor(tx, project, fields) {
  await assertRoomFor(tx, project.id, fields);
  const now = tx.clock.now();
  const monitor = await tx.db
    .insertInto('monitors')
    .values({
      id: randomUUID(),
      workspaceId: project.workspaceId,
      projectId: project.id,
      paused: 0,
      asleep: 0,
      fromCheckIn: 0,
      hasReported: 0,
      state: 'waiting',
      stateSince: now,
      failures: 0,
      outages: 0,
      createdAt: now,
      version: 1,
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  publishRecord(tx, monitor.workspaceId, 'monitor:new', monitorView, monitor);
  return monitor;
}

/** Changes a monitor whose project is locked, and tells open screens. */
export async function changeMonitor(tx, monitor, changes) {
  const changed = await tx.db
    .updateTable('monitors')
    .set({ ...changes, version: monitor.version + 1 })
    .where('id', '=', monitor.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  publishRecord(tx, monitor.workspaceId, 'monitor:update', monitorView, changed);
  return changed;
}
