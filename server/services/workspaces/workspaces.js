import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { ACTIVE_STATUSES } from '../../../rules/alerts.js';
import { ALLOWANCES } from '../../../rules/allowances.js';
import { ROLES } from '../../../rules/permissions.js';
import { severityRank } from '../../../rules/severity.js';
import { notFound, overLimit } from '../../core/errors.js';
import { acceptedChanges } from '../edits.js';
import { createProject } from '../projects/projects.js';
import { lockAsOwner } from '../scope/locks.js';
import { liveMemberships } from '../scope/membership.js';
import { time } from '../views.js';
import { addMember, announceWorkspace } from './members.js';

export const workspaceView = z.object({
  id: z.string(),
  name: z.string(),
  ownerId: z.string(),
  timeZone: z.string(),
  createdAt: time,
  role: z.enum(ROLES),
  memberCount: z.number(),
  openCriticals: z.number(),
  erasureCount: z.number(),
  version: z.number(),
});

const memberCount = (eb) =>
  eb
    .selectFrom('memberships as all')
    .select(({ fn }) => fn.countAll().as('count'))
    .whereRef('all.workspaceId', '=', 'workspaces.id');

/** As the Dashboard counts them, so acknowledged ones too. */
const openCriticals = (eb) =>
  eb
    .selectFrom('projects')
    .innerJoin('alert_tallies', 'alert_tallies.projectId', 'projects.id')
    .select(({ fn, lit }) => fn.coalesce(fn.sum('count'), lit(0)).as('count'))
    .whereRef('projects.workspaceId', '=', 'workspaces.id')
    .where('status', 'in', ACTIVE_STATUSES)
    .where('severityRank', '=', severityRank('critical'))
    .where('projects.archived', '=', 0)
    .where('projects.deletedAt', 'is', null);

const workspacesOf = (db, userId) =>
  liveMemberships(db)
    .selectAll('workspaces')
    .select('memberships.role')
    .select((eb) => [memberCount(eb).as('memberCount'), openCriticals(eb).as('openCriticals')])
    .where('memberships.userId', '=', userId);

export const listWorkspaces = ({ db }, userId) =>
  workspacesOf(db, userId).orderBy('memberships.joinedAt').orderBy('workspaces.name').execute();

export const readWorkspace = ({ db }, userId, id) =>
  workspacesOf(db, userId)
    .where('workspaces.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That workspace'));

async function assertMayOwnMore({ db }, userId) {
  // An update, so that this person's other creates wait for the transaction.
  await db
    .updateTable('users')
    .set(({ ref }) => ({ createdAt: ref('createdAt') }))
    .where('id', '=', userId)
    .execute();
  const owned = await liveMemberships(db)
    .select('workspaces.id')
    .where('memberships.userId', '=', userId)
    .where('memberships.role', '=', 'owner')
    .execute();
  if (owned.length < ALLOWANCES.ownedWorkspaces) return;
  throw overLimit(
    `You can own at most ${ALLOWANCES.ownedWorkspaces} workspaces. Add a project to one of them, or delete one`,
  );
}

export async function createWorkspace(
  tx,
  userId,
  { id = randomUUID(), name, timeZone, projectName },
) {
  await assertMayOwnMore(tx, userId);
  await tx.db
    .insertInto('workspaces')
    .values({ id, name, timeZone, ownerId: userId, createdAt: tx.clock.now(), version: 1 })
    .execute();
  await addMember(tx, { workspaceId: id, userId, role: 'owner' });
  return { ...(await createProject(tx, id, { name: projectName })), id };
}

export async function editWorkspace(tx, { workspaceId, userId }, edit) {
  await lockAsOwner(tx, { workspaceId, userId });
  const workspace = await readWorkspace(tx, userId, workspaceId);
  const changes = acceptedChanges(workspaceView, workspace, edit);
  if (Object.keys(changes).length === 0) return;
  await tx.db
    .updateTable('workspaces')
    .set({ ...changes, version: workspace.version + 1 })
    .where('id', '=', workspaceId)
    .execute();
  await announceWorkspace(tx, workspaceId);
}
