import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { can, FORMER_MEMBER } from '../../../rules/permissions.js';
import { forbidden, notFound } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { deleteRecord } from '../../db/deleteRecord.js';
import { readPage } from '../../db/paging.js';
import { publishRecord, storedJson, time } from '../views.js';
import { readInsights } from './insights.js';

export const reportView = z.object({
  id: z.string(),
  workspaceId: z.string(),
  projectId: z.string().nullable(),
  authorId: z.string().nullable(),
  authorName: z.string(),
  periodDays: z.number(),
  createdAt: time,
  snapshot: storedJson,
});

const NEWEST_FIRST = [
  ['reports.createdAt', 'desc'],
  ['reports.id', 'asc'],
];

const reports = (db) =>
  db
    .selectFrom('reports')
    .leftJoin('users', 'users.id', 'reports.authorId')
    .leftJoin('projects', 'projects.id', 'reports.projectId')
    .selectAll('reports')
    .select((eb) => eb.fn.coalesce('users.displayName', eb.val(FORMER_MEMBER)).as('authorName'))
    .where('projects.deletedAt', 'is', null);

export const listReports = ({ db }, workspaceId, page) =>
  readPage(reports(db).where('reports.workspaceId', '=', workspaceId), NEWEST_FIRST, page);

export const readReport = ({ db }, id) =>
  reports(db)
    .where('reports.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That report'));

/** The server works the figures out itself, so a report says only what was really so. */
export async function saveReport(tx, { workspaceId, userId }, { id = randomUUID(), ...scope }) {
  const snapshot = await readInsights(tx, workspaceId, scope);
  await tx.db
    .insertInto('reports')
    .values({
      ...scope,
      id,
      workspaceId,
      authorId: userId,
      createdAt: tx.clock.now(),
      snapshot: JSON.stringify(snapshot),
    })
    .execute();
  publishRecord(tx, workspaceId, 'report:new', reportView, await readReport(tx, id));
  return { id };
}

export async function deleteReport(tx, { id, workspaceId, userId, role }) {
  const { authorId } = await readReport(tx, id);
  if (authorId !== userId && !can(role, 'manageWorkspace')) {
    throw forbidden('Only its author or the owner can delete a report');
  }
  await deleteRecord(tx, 'reports', { id });
  tx.publish(rooms.workspace(workspaceId), 'report:delete', { id });
}

/** A report on all projects keeps its totals, but a custom metric is one project's alone. */
export async function dropProjectFromReports(tx, { workspaceId, projectId }) {
  // The update only locks them, so that an erasure meanwhile is not undone.
  const charting = await tx.db
    .updateTable('reports')
    .set((eb) => ({ snapshot: eb.ref('snapshot') }))
    .where('workspaceId', '=', workspaceId)
    .where('projectId', 'is', null)
    .where('snapshot', 'like', `%${projectId}%`)
    .returning(['id', 'snapshot'])
    .execute();
  for (const { id, snapshot } of charting) {
    const saved = JSON.parse(snapshot);
    const customMetrics = saved.customMetrics?.filter((metric) => metric.projectId !== projectId);
    await tx.db
      .updateTable('reports')
      .set({ snapshot: JSON.stringify({ ...saved, customMetrics }) })
      .where('id', '=', id)
      .execute();
    publishRecord(tx, workspaceId, 'report:update', reportView, await readReport(tx, id));
  }
}
