import { invalid } from '../../core/errors.js';
import { findMembership } from '../access/membership.js';

const findRelease = ({ db }, projectId, id) =>
  db
    .selectFrom('releases')
    .select('id')
    .where('id', '=', id)
    .where('projectId', '=', projectId)
    .executeTakeFirst();

/** Refuses an assignee from outside the workspace, and a release from outside the project. */
export async function checkReferences(tx, { workspaceId, projectId }, { assigneeId, releaseId }) {
  if (assigneeId && !(await findMembership(tx, assigneeId, workspaceId))) {
    throw invalid('The assignee is not a member of this workspace');
  }
  if (releaseId && !(await findRelease(tx, projectId, releaseId))) {
    throw invalid('That release is not in this project');
  }
}
