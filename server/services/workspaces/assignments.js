import { rooms } from '../../core/rooms.js';
import { listProjects, lockProject } from '../projects/projects.js';

const FINISHED = { alerts: ['resolved'], items: ['done', 'closed'] };

/** Takes a person off the workspace's unfinished alerts and items. */
export async function clearAssignments(tx, { workspaceId, userId }) {
  const projectIds = (await listProjects(tx, workspaceId)).map(({ id }) => id);
  for (const id of projectIds.sort()) await lockProject(tx, id);
  for (const [table, finished] of Object.entries(FINISHED)) {
    await tx.db
      .updateTable(table)
      .set((eb) => ({ assigneeId: null, version: eb('version', '+', 1) }))
      .where((eb) => eb.and({ workspaceId, assigneeId: userId }))
      .where('status', 'not in', finished)
      .execute();
  }
  for (const kind of ['alert', 'item']) {
    tx.publish(rooms.workspace(workspaceId), `${kind}:changed`, { workspaceId });
  }
}
