import { rooms } from '../../core/rooms.js';
import { unlinkBug } from '../items/alertLink.js';
import { removeFromSearch } from '../search/entries.js';
import { lockAlert } from './records.js';

const TABLES_OF_AN_ALERT = [
  'events',
  'event_ids',
  'alert_counts',
  'alert_history',
  'push_causes',
  'push_pages',
];

/** Its bug stays, and so do the project's totals: the events did happen. */
export async function deleteAlert(tx, { id, projectId, workspaceId }) {
  const alert = await lockAlert(tx, { id, projectId });
  for (const table of TABLES_OF_AN_ALERT) {
    await tx.db
      .deleteFrom(table)
      .where((eb) => eb.and({ projectId, alertId: id }))
      .execute();
  }
  await removeFromSearch(tx, 'alert', id);
  await tx.db.deleteFrom('alerts').where('id', '=', id).execute();
  if (alert.linkedItemId) await unlinkBug(tx, id);
  tx.publish(rooms.workspace(workspaceId), 'alert:delete', { id, workspaceId });
}
