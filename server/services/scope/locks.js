import { forbidden, notFound } from '../../core/errors.js';
import { runReusing } from '../../db/reuse.js';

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

/**
 * Makes other writers of this project wait for the transaction. SQLite has no row locks, so an
 * update is the portable way. Take it before reading anything that the write depends on, and for
 * several projects take them in the order of their ids.
 */
export async function lockProject({ db }, id) {
  const [project] = await runReusing(db, 'lock project', [id], () =>
    db
      .updateTable('projects')
      .set((eb) => ({ lastEventAt: eb.ref('lastEventAt') }))
      .where('id', '=', id)
      .returningAll(),
  );
  return project;
}
