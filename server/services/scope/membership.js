import { runReusing } from '../../db/reuse.js';

/** Memberships that give access now: those of a workspace that has not been deleted. */
export const liveMemberships = (db) =>
  db
    .selectFrom('memberships')
    .innerJoin('workspaces', 'workspaces.id', 'memberships.workspaceId')
    .where('workspaces.deletedAt', 'is', null);

const membershipsOf = (db, userId) =>
  liveMemberships(db)
    .select(['memberships.workspaceId', 'memberships.role'])
    .where('memberships.userId', '=', userId);

/** A user's `{workspaceId, role}` in a workspace, or undefined. */
export async function findMembership({ db }, userId, workspaceId) {
  const [membership] = await runReusing(db, 'membership', [userId, workspaceId], () =>
    membershipsOf(db, userId).where('memberships.workspaceId', '=', workspaceId),
  );
  return membership;
}

/** The same, by way of a row in a table that has a `workspaceId`. */
export const findMembershipByRecord = ({ db }, userId, table, id) =>
  membershipsOf(db, userId)
    .where(
      'memberships.workspaceId',
      '=',
      db.selectFrom(table).select('workspaceId').where('id', '=', id),
    )
    .executeTakeFirst();

/** The same with `{projectId, archived}`, by way of a project or a row that has a `projectId`. */
export function findMembershipByProject({ db }, userId, table, id) {
  const projectId =
    table === 'projects' ? id : db.selectFrom(table).select('projectId').where('id', '=', id);
  return membershipsOf(db, userId)
    .innerJoin('projects', 'projects.workspaceId', 'memberships.workspaceId')
    .select(['projects.id as projectId', 'projects.archived'])
    .where('projects.id', '=', projectId)
    .where('projects.deletedAt', 'is', null)
    .executeTakeFirst();
}
