import { invalid } from '../../core/errors.js';
import { findMembership } from '../scope/membership.js';

const findRelease = ({ db }, projectId, id) =>
  db
    .selectFrom('releases')
    .select('id')
    .where('id', '=', id)
    .where('projectId', '=', projectId)
    .executeTakeFirst();

/** Refuses an assignee from outside the workspace, and a release from outside the project. */
export async function checkReferences(tx, { workspaceId, projectId }, { assigneeId, releaseId }) {
  const [hasAssignee, hasRelease] = await Promise.all([
    !assigneeId || findMembership(tx, assigneeId, workspaceId),
    !releaseId || findRelease(tx, projectId, releaseId),
  ]);
  if (!hasAssignee) throw invalid('The assignee is not a member of this workspace');
  if (!hasRelease) throw invalid('That release is not in this project');
}
