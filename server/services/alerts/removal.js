import { rooms } from '../../core/rooms.js';
import { unlinkBug } from '../items/alertLink.js';
import { removeFromSearch } from '../search/entries.js';
import { lockAlert } from './records.js';

const INDEXED_BY_ALERT = ['events', 'alert_counts', 'alert_history', 'push_causes', 'push_pages'];

/** Its bug stays, and so do the project's totals: the events did happen. */
export async function deleteAlert(tx, { id, projectId, workspaceId }) {
  const alert = await lockAlert(tx, { id, projectId });
  const rowsIn = (table) => tx.db.deleteFrom(table).where('alertId', '=', id);
  // Given the project too, SQLite would read all of the project's rows in place of the alert's.
  for (const table of INDEXED_BY_ALERT) await rowsIn(table).execute();
  await rowsIn('event_ids').where('projectId', '=', projectId).execute();
  await removeFromSearch(tx, 'alert', id);
  await tx.db.deleteFrom('alerts').where('id', '=', id).execute();
  if (alert.linkedItemId) await unlinkBug(tx, id);
  tx.publish(rooms.workspace(workspaceId), 'alert:delete', { id, workspaceId });
}
