import { notFound } from '../../core/errors.js';
import { projectIdsInScope } from '../scope/projects.js';

// No project has this id. It stands for an empty scope, since PostgreSQL refuses `in ()`.
const NO_PROJECT = '';

/** The projects that a count covers: the same as the lists', and never an empty list. */
export async function countedProjectIds(ctx, workspaceId, projectId) {
  const ids = await projectIdsInScope(ctx, workspaceId, projectId);
  if (ids.length > 0) return ids;
  if (projectId) throw notFound('That project');
  return [NO_PROJECT];
}
