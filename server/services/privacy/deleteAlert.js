import { rooms } from '../../core/rooms.js';
import { deleteRecord } from '../../db/deleteRecord.js';
import { lockAlert } from '../alerts/records.js';
import { unlinkBug } from '../items/alertLink.js';

/** Its bug stays, and so do the project's totals: the events did happen. */
export async function deleteAlert(tx, { id, projectId, workspaceId }) {
  const alert = await lockAlert(tx, { id, projectId });
  await deleteRecord(tx, 'alerts', alert);
  if (alert.linkedItemId) await unlinkBug(tx, id);
  tx.publish(rooms.workspace(workspaceId), 'alert:delete', { id, workspaceId });
}
