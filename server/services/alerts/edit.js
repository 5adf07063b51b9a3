import { acceptedChanges } from '../edits.js';
import { replaceInSearch } from '../search/entries.js';
import { assignAlert } from './assign.js';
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

const SETTERS = { title: retitle, severity: setSeverity, assigneeId: assignAlert };

export async function editAlert(tx, call, edit) {
  let alert = await lockAlert(tx, call);
  for (const [field, value] of Object.entries(acceptedChanges(alertView, alert, edit))) {
    alert = await SETTERS[field](tx, alert, value, call.userId);
  }
}
