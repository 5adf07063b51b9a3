import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { dayOf } from '../../../rules/days.js';
import { BLAME_WINDOW, blameDeploy, onsetOf } from '../../../rules/deploys.js';
import { MINUTE } from '../../../rules/time.js';
import { notFound } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { readPage } from '../../db/paging.js';
import { timeZoneOf } from '../scope/calendar.js';
import { lockProject } from '../scope/locks.js';
import { projectIdsInScope } from '../scope/projects.js';
import { time, wholeList } from '../views.js';

// The tools send no id, and repeat a call whose reply was lost.
const SAME_DEPLOY_WITHIN = MINUTE;

export const deployView = z.object({
  id: z.string(),
  workspaceId: z.string(),
  projectId: z.string(),
  release: z.string(),
  environment: z.string(),
  at: time,
  day: z.string(),
});

/** Locks a project for a build's write, unless it was deleted while the build was at work. */
export async function lockForBuild(tx, projectId) {
  const project = await lockProject(tx, projectId);
  if (!project || project.deletedAt) throw notFound('That project');
}

export async function recordDeploy(tx, { workspaceId, projectId }, { release, environment, at }) {
  await lockForBuild(tx, projectId);
  const repeated = await tx.db
    .selectFrom('deploys')
    .selectAll()
    .where((eb) => eb.and({ projectId, release, environment }))
    .where((eb) => eb.between('at', at - SAME_DEPLOY_WITHIN, at + SAME_DEPLOY_WITHIN))
    .executeTakeFirst();
  if (repeated) return repeated;
  const deploy = { id: randomUUID(), workspaceId, projectId, release, environment, at };
  await tx.db.insertInto('deploys').values(deploy).execute();
  tx.publish(rooms.workspace(workspaceId), 'deploy:changed', {});
  return deploy;
}

/** Gives each alert its `afterDeploy`, the words of `blameDeploy`. */
export async function noteDeploys({ db }, alerts) {
  if (alerts.length === 0) return;
  const onsets = alerts.map(onsetOf).sort((a, b) => a - b);
  const deploys = await db
    .selectFrom('deploys')
    .selectAll()
    .where('projectId', 'in', [...new Set(alerts.map(({ projectId }) => projectId))])
    .where((eb) => eb.between('at', onsets[0] - BLAME_WINDOW, onsets.at(-1)))
    .execute();
  for (const alert of alerts) alert.afterDeploy = blameDeploy(alert, deploys);
}

/** Newest first, each with the workspace's `day` that it fell on. */
export async function listDeploys(ctx, workspaceId, { projectId, environment, before, ...paging }) {
  const projectIds = await projectIdsInScope(ctx, workspaceId, projectId);
  if (projectIds.length === 0) return wholeList([]);
  const isThere = ({ eb, fn, val }) =>
    eb(fn('lower', ['environment']), '=', fn('lower', [val(environment)]));
  const deploys = ctx.db
    .selectFrom('deploys')
    .selectAll()
    .where('projectId', 'in', projectIds)
    .$if(Boolean(environment), (query) => query.where(isThere))
    .$if(Boolean(before), (query) => query.where('at', '<=', Date.parse(before)));
  const order = ['at', 'id'].map((column) => [column, 'desc']);
  const [page, timeZone] = await Promise.all([
    readPage(deploys, order, paging),
    timeZoneOf(ctx, workspaceId),
  ]);
  return {
    ...page,
    data: page.data.map((deploy) => ({ ...deploy, day: dayOf(deploy.at, timeZone) })),
  };
}
