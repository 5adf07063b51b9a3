import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { ALLOWANCES } from '../../../rules/allowances.js';
import { dayOf } from '../../../rules/days.js';
import { manualPoint, metricLabel, seriesOf, settledPoint } from '../../../rules/metrics.js';
import { conflict, invalid, notFound, overLimit } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { wipeSoon } from '../../db/wipeSoon.js';
import { acceptedChanges } from '../edits.js';
import { timeZoneOf } from '../scope/calendar.js';
import { lockProject } from '../scope/locks.js';
import { publishRecord } from '../views.js';

// The zone in which a new day begins first, so that a member's own today is always accepted.
const EARLIEST_ZONE = 'Pacific/Kiritimati';

export const pointView = z.object({
  id: z.string(),
  workspaceId: z.string(),
  projectId: z.string(),
  name: z.string(),
  customName: z.string().nullable(),
  value: z.number(),
  unit: z.string().nullable(),
  day: z.string(),
  source: z.string(),
  version: z.number(),
});

export const readPoint = ({ db }, id) =>
  db
    .selectFrom('metric_points')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That value'));

function columnsOf({ clock }, fields) {
  if (fields.day > dayOf(clock.now(), EARLIEST_ZONE)) throw invalid('Date cannot be in the future');
  return { ...settledPoint(fields), series: seriesOf(fields) };
}

async function assertRoomForName({ db }, projectId, series) {
  const sent = db.selectFrom('metric_points').where((eb) => eb.and({ projectId, source: 'auto' }));
  if (await sent.select('id').where('series', '=', series).limit(1).executeTakeFirst()) return;
  const { count } = await sent
    .select(({ fn }) => fn.count('series').distinct().as('count'))
    .where('series', 'like', 'custom:%')
    .executeTakeFirstOrThrow();
  if (count < ALLOWANCES.metricNames) return;
  throw overLimit(
    `Sources can send at most ${ALLOWANCES.metricNames} custom metrics to a project. Use a name that it has`,
  );
}

/** Stores what `autoPoint` accepted, in place of that day's earlier automatic value. */
export async function saveAutoPoint(tx, { workspaceId, projectId, ...fields }) {
  const day = fields.day ?? dayOf(tx.clock.now(), await timeZoneOf(tx, workspaceId));
  const columns = columnsOf(tx, { ...fields, day });
  if (fields.name === 'custom') await assertRoomForName(tx, projectId, columns.series);
  const point = await tx.db
    .insertInto('metric_points')
    .values({ ...columns, id: randomUUID(), workspaceId, projectId, source: 'auto', version: 1 })
    .onConflict((clash) =>
      clash
        .columns(['projectId', 'series', 'day', 'source'])
        .doUpdateSet((eb) => ({ ...columns, version: eb('metric_points.version', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  publishRecord(tx, workspaceId, 'metric:update', pointView, point);
  return point;
}

async function removePoints(tx, matches) {
  const removed = await tx.db
    .deleteFrom('metric_points')
    .where(matches)
    .returning(['id', 'workspaceId', 'value', 'unit'])
    .execute();
  for (const { id, workspaceId } of removed) {
    tx.publish(rooms.workspace(workspaceId), 'metric:delete', { id });
  }
  return removed;
}

/** A day has one manual value of a metric, so the newer takes the older one's place or is refused. */
async function makeRoomFor(tx, point, { replace = true }) {
  const { id, projectId, series, day } = point;
  const [older] = await removePoints(tx, (eb) =>
    eb.and({ projectId, series, day, source: 'manual' }).and('id', '<>', id),
  );
  if (!older || replace) return;
  const value = [older.value, older.unit].join(' ').trim();
  throw conflict(`${metricLabel(point)} already has a value for ${day}: ${value}`);
}

export async function addPoint(tx, call, { id = randomUUID(), ...fields }) {
  const { workspaceId, projectId, query } = call;
  await lockProject(tx, projectId);
  const columns = columnsOf(tx, fields);
  const point = { ...columns, id, workspaceId, projectId, source: 'manual', version: 1 };
  await makeRoomFor(tx, point, query);
  await tx.db.insertInto('metric_points').values(point).execute();
  publishRecord(tx, workspaceId, 'metric:new', pointView, point);
  return { id };
}

export async function editPoint(tx, { id, projectId, query }, edit) {
  await lockProject(tx, projectId);
  const stored = await readPoint(tx, id);
  if (stored.source !== 'manual') {
    throw invalid('An automatic value cannot be edited. Add a manual one for its day, which wins');
  }
  const changes = acceptedChanges(pointView, stored, edit);
  if (Object.keys(changes).length === 0) return;
  // The old unit does not follow a value to another metric.
  const { data, error } = manualPoint.safeParse({
    ...stored,
    ...(changes.name && { unit: edit.changes.unit }),
    ...changes,
  });
  if (error) throw invalid(error.issues[0].message);
  const point = { ...stored, ...columnsOf(tx, data), version: stored.version + 1 };
  await makeRoomFor(tx, point, query);
  await tx.db.updateTable('metric_points').set(point).where('id', '=', id).execute();
  publishRecord(tx, point.workspaceId, 'metric:update', pointView, point);
}

export async function deletePoint(tx, id) {
  await removePoints(tx, (eb) => eb('id', '=', id));
  await wipeSoon(tx);
}
