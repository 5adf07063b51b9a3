import { rooms } from '../../core/rooms.js';
import { announceWorkspace } from '../workspaces/members.js';

/**
 * Has every device drop its copy of a workspace, from which a `customer` or a `member` has been
 * erased. One that is away finds the count changed at its next contact.
 */
export async function announceErasure(tx, workspaceId, who) {
  await tx.db
    .updateTable('workspaces')
    .set((eb) => ({ erasureCount: eb('erasureCount', '+', 1) }))
    .where('id', '=', workspaceId)
    .execute();
  tx.publish(rooms.workspace(workspaceId), `${who}:erased`, { workspaceId });
  await announceWorkspace(tx, workspaceId);
}
