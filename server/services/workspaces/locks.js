import { forbidden, notFound } from '../../core/errors.js';

/** Makes other changes to a workspace's members wait for the transaction. Take it before projects. */
export const lockWorkspace = ({ db }, id) =>
  db
    .updateTable('workspaces')
    .set((eb) => ({ version: eb.ref('version') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('That workspace'));

/** The same, for an owner's action: since the route's check, the workspace may have moved or gone. */
export async function lockAsOwner(tx, { workspaceId, userId }) {
  const { ownerId, deletedAt } = await lockWorkspace(tx, workspaceId);
  if (deletedAt) throw notFound('That workspace');
  if (ownerId !== userId) throw forbidden('You are no longer the owner of this workspace');
}
