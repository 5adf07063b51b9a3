import { rooms } from '../../core/rooms.js';
import { childrenOf } from '../../db/catalog.js';
import { insertRows } from '../../db/insertRows.js';
import { lockAlert } from '../alerts/records.js';
import { beginOnSelection } from '../alerts/selection.js';
import { unlinkBug } from '../items/alertLink.js';

// Past this, open screens fetch their lists again instead of hearing of each alert.
const MOST_ANNOUNCED = 50;

// Fewer than for triage: an alert has rows in a dozen tables and indexes.
const DELETED_PER_TRANSACTION = 100;

function announceDeleted(tx, workspaceId, ids) {
  const room = rooms.workspace(workspaceId);
  if (ids.length > MOST_ANNOUNCED) tx.publish(room, 'alert:changed', { workspaceId });
  else for (const id of ids) tx.publish(room, 'alert:delete', { id, workspaceId });
}

/**
 * Deletes alerts of one workspace, whose projects are locked, and leaves their bulky rows to a job.
 * Their bugs stay, and so do the projects' totals: the events did happen.
 */
async function deleteAlerts(tx, alerts) {
  if (alerts.length === 0) return 0;
  const { db } = tx;
  const ids = alerts.map(({ id }) => id);
  for (const { name, parent, isBulky } of childrenOf('alerts')) {
    if (!isBulky) await db.deleteFrom(name).where(parent.by, 'in', ids).execute();
  }
  const deleted = await db
    .deleteFrom('alerts')
    .where('id', 'in', ids)
    .returning(['id', 'projectId', 'linkedItemId'])
    .execute();
  for (const { id, linkedItemId } of deleted) if (linkedItemId) await unlinkBug(tx, id);
  const marks = deleted.map(({ id, projectId }) => ({ id, projectId }));
  await insertRows(db, 'deleted_alerts', marks, (insert) =>
    insert.onConflict((clash) => clash.doNothing()),
  );
  announceDeleted(tx, alerts[0].workspaceId, ids);
  return deleted.length;
}

export async function deleteAlert(tx, { id, projectId }) {
  await deleteAlerts(tx, [await lockAlert(tx, { id, projectId })]);
  tx.wake('deleted-alerts');
}

export async function beginDeletionOfMany(ctx, call) {
  const finish = await beginOnSelection(ctx, call, deleteAlerts, DELETED_PER_TRANSACTION);
  return (tx) => {
    // Only now, since each run of the job goes through all of the project's event ids.
    tx.wake('deleted-alerts');
    return finish(tx);
  };
}
