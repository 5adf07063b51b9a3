import { invalid } from '../../core/errors.js';
import { acceptedChanges } from '../edits.js';
import { notifyMembers } from '../paging/notices.js';
import { findMembership } from '../scope/membership.js';
import { replaceInSearch } from '../search/entries.js';
import { changeAlert, lockAlert, searchEntryOf } from './records.js';
import { stepAlerts } from './steps.js';
import { alertView } from './views.js';

// History names no title: text from events stays where erasing a customer's data can find it.
async function retitle(tx, alert, title, actorId) {
  const changed = await changeAlert(tx, alert, { title }, { kind: 'retitled', actorId });
  await replaceInSearch(tx, 'alert', searchEntryOf(changed));
  return changed;
}

async function setSeverity(tx, alert, severity, actorId) {
  const [changed] = await stepAlerts(tx, [alert], { type: 'setSeverity', actorId, severity });
  return changed;
}

async function assign(tx, alert, assigneeId, actorId) {
  if (assigneeId && !(await findMembership(tx, assigneeId, alert.workspaceId))) {
    throw invalid('The assignee must be a member of this workspace');
  }
  const { id: alertId, workspaceId, projectId } = alert;
  const about = { alertId, workspaceId, projectId, actorId };
  await notifyMembers(tx, { ...about, userIds: [assigneeId], reason: 'assignment' });
  const entry = { kind: 'assigned', actorId, details: { assigneeId } };
  return changeAlert(tx, alert, { assigneeId }, entry);
}

const SETTERS = { title: retitle, severity: setSeverity, assigneeId: assign };

export async function editAlert(tx, call, edit) {
  let alert = await lockAlert(tx, call);
  for (const [field, value] of Object.entries(acceptedChanges(alertView, alert, edit))) {
    alert = await SETTERS[field](tx, alert, value, call.userId);
  }
}
