import { OPEN_ITEM_STATUSES } from '../../../rules/items.js';
import { editAlert } from '../alerts/edit.js';
import { editItem } from '../items/changes.js';
import { lockProject } from '../scope/locks.js';
import { listProjects } from '../scope/projects.js';

const UNASSIGN = { changes: { assigneeId: null }, base: {} };

const ASSIGNABLE = [
  { table: 'alerts', unfinished: ['status', '<>', 'resolved'], edit: editAlert },
  { table: 'items', unfinished: ['status', 'in', OPEN_ITEM_STATUSES], edit: editItem },
];

/** Takes a person off the workspace's unfinished alerts and items, as edits by `actorId`. */
export async function clearAssignments(tx, { workspaceId, userId }, actorId) {
  // An assignment checks membership under its project's lock, so none can slip in behind this.
  const projectIds = (await listProjects(tx, workspaceId)).map(({ id }) => id).sort();
  for (const id of projectIds) await lockProject(tx, id);
  for (const { table, unfinished, edit } of ASSIGNABLE) {
    const records = await tx.db
      .selectFrom(table)
      .select(['id', 'projectId'])
      .where((eb) => eb.and({ workspaceId, assigneeId: userId }))
      .where(...unfinished)
      .execute();
    for (const record of records.filter(({ projectId }) => projectIds.includes(projectId))) {
      await edit(tx, { ...record, workspaceId, userId: actorId }, UNASSIGN);
    }
  }
}
