import { invalid } from '../../core/errors.js';
import { notifyMembers } from '../paging/notices.js';
import { findMembership } from '../scope/membership.js';
import { beginOnSelection } from './selection.js';
import { stepAlerts } from './steps.js';

/** Under the alerts' locks, so that nobody is assigned behind their own removal. */
async function giveTo(tx, alerts, { workspaceId, userId: actorId }, assigneeId) {
  if (assigneeId && !(await findMembership(tx, assigneeId, workspaceId))) {
    throw invalid('The assignee must be a member of this workspace');
  }
  return stepAlerts(tx, alerts, { type: 'assign', actorId, assigneeId });
}

const tellAssignee = (tx, { id, workspaceId, projectId, assigneeId }, about) =>
  notifyMembers(tx, {
    alertId: id,
    workspaceId,
    projectId,
    ...about,
    userIds: [assigneeId],
    reason: 'assignment',
  });

export async function assignAlert(tx, alert, assigneeId, actorId) {
  const [changed] = await giveTo(tx, [alert], { ...alert, userId: actorId }, assigneeId);
  await tellAssignee(tx, changed, { actorId });
  return changed;
}

/** Assigns a selection. However large it is, its assignee gets one push. */
export async function beginAssigningMany(ctx, call) {
  const { assigneeId } = call.body;
  let first;
  const finish = await beginOnSelection(ctx, call, async (tx, selected) => {
    const others = selected.filter((alert) => alert.assigneeId !== assigneeId);
    const changed = await giveTo(tx, others, call, assigneeId);
    first ??= changed[0];
    return changed.length;
  });
  return async function finishAndTell(tx) {
    const tally = await finish(tx);
    const bundle = tally.changed > 1 ? 'several' : null;
    if (first) await tellAssignee(tx, first, { actorId: call.userId, bundle });
    return tally;
  };
}
