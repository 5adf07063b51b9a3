import { notFound } from '../../core/errors.js';

const liveProjects = (db) => db.selectFrom('projects').where('projects.deletedAt', 'is', null);

export const listProjects = ({ db }, workspaceId) =>
  liveProjects(db)
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

export const readProject = ({ db }, id) =>
  liveProjects(db)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That project'));

/**
 * The projects that a list or a count covers, so that cards and lists always agree: the one asked
 * for, archived or not, or else all that are not archived. Empty for another workspace's project.
 */
export async function projectIdsInScope(ctx, workspaceId, projectId) {
  const projects = await listProjects(ctx, workspaceId);
  return projects
    .filter((project) => (projectId ? project.id === projectId : !project.archived))
    .map((project) => project.id);
}
