import { archived, invalid } from '../../core/errors.js';
import { childrenOf } from '../../db/catalog.js';
import { lockProject } from '../scope/locks.js';

/** Locks the project that an item is in and the one that it moves to, which must be able to take it. */
export async function lockForMove(tx, { workspaceId, projectId }, targetId) {
  const isInWorkspace = await tx.db
    .selectFrom('projects')
    .select('id')
    .where((eb) => eb.and({ id: targetId, workspaceId }))
    .executeTakeFirst();
  const ids = isInWorkspace ? [projectId, targetId].sort() : [];
  const locked = await Promise.all(ids.map((id) => lockProject(tx, id)));
  const target = locked.find((project) => project?.id === targetId);
  if (!target || target.deletedAt) throw invalid('That project is not in this workspace');
  if (target.archived) throw archived();
}

/** Takes an item's comments, history, labels and search entry along to its new project. */
export const moveParts = ({ db }, { id, projectId }) =>
  Promise.all(
    childrenOf('items').map(({ name, parent }) =>
      db.updateTable(name).set({ projectId }).where(parent.by, '=', id).execute(),
    ),
  );
