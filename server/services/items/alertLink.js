import { conflict, invalid } from '../../core/errors.js';
import { survivorOf } from '../alerts/parts.js';
import { changeAlert, lockAlert } from '../alerts/records.js';
import { announceItem, readItem } from './records.js';

const findAlert = ({ db }, { alertId, projectId }) =>
  db
    .selectFrom('alerts')
    .select('id')
    .where('id', '=', alertId)
    .where('projectId', '=', projectId)
    .executeTakeFirst();

/** Points an item's alert at it. The loser of a race is refused with the bug that won. */
export async function linkAlert(tx, item, actorId) {
  if (item.type !== 'bug') throw invalid('Only a bug can be linked to an alert');
  const alertId = await survivorOf(tx, item.alertId);
  if (alertId !== item.alertId) {
    await tx.db.updateTable('items').set({ alertId }).where('id', '=', item.id).execute();
    item.alertId = alertId;
  }
  if (!(await findAlert(tx, item))) throw invalid('That alert is not in this project');
  const alert = await lockAlert(tx, { projectId: item.projectId, id: item.alertId });
  const { linkedItemId } = alert;
  if (linkedItemId) {
    const { title } = await readItem(tx, linkedItemId);
    throw conflict(`This alert already has a bug: “${title}”`, { linkedItemId });
  }
  const entry = { kind: 'linked', actorId, details: { itemId: item.id } };
  await changeAlert(tx, alert, { linkedItemId: item.id }, entry);
}

/** Frees the alert of a bug that is being deleted. */
export async function unlinkAlert(tx, item, actorId) {
  if (!item.alertId || !(await findAlert(tx, item))) return;
  const alert = await lockAlert(tx, { projectId: item.projectId, id: item.alertId });
  await changeAlert(tx, alert, { linkedItemId: null }, { kind: 'unlinked', actorId });
}

/** Points the bug of any of these alerts, which are going, at another. */
export async function moveBug(tx, fromIds, alertId) {
  const bugs = await tx.db
    .updateTable('items')
    .set((eb) => ({ alertId, version: eb('version', '+', 1) }))
    .where('alertId', 'in', fromIds)
    .returning('id')
    .execute();
  for (const { id } of bugs) announceItem(tx, await readItem(tx, id));
}

/** Frees the bug of an alert that is being deleted. */
export const unlinkBug = (tx, alertId) => moveBug(tx, [alertId], null);
