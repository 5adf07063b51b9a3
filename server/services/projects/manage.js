import { foldCase } from '../../../rules/text.js';
import { invalid } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { acceptedChanges } from '../edits.js';
import { lockAsOwner } from '../scope/locks.js';
import { listProjects, readProject } from '../scope/projects.js';
import { publishRecord } from '../views.js';
import { createProject, projectView } from './projects.js';

/** Lists and counts of these leave archived projects out. */
const SCOPED_KINDS = ['alert', 'item', 'release'];

// Pushes, pickers and lists tell projects apart by name alone.
async function assertNameIsFree(tx, { workspaceId, projectId }, name) {
  const namesake = (await listProjects(tx, workspaceId)).find(
    (project) => project.id !== projectId && foldCase(project.name) === foldCase(name),
  );
  if (namesake) {
    const which = namesake.archived ? 'An archived project' : 'Another project';
    throw invalid(`${which} is already called “${namesake.name}”`);
  }
}

export async function changeProject(tx, id, changes) {
  const project = await tx.db
    .updateTable('projects')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  publishRecord(tx, project.workspaceId, 'project:update', projectView, project);
}

export async function addProject(tx, caller, fields) {
  await lockAsOwner(tx, caller);
  await assertNameIsFree(tx, caller, fields.name);
  return createProject(tx, caller.workspaceId, fields);
}

export async function editProject(tx, caller, edit) {
  await lockAsOwner(tx, caller);
  const { name } = acceptedChanges(projectView, await readProject(tx, caller.projectId), edit);
  if (!name) return;
  await assertNameIsFree(tx, caller, name);
  await changeProject(tx, caller.projectId, { name });
}

export async function setArchived(tx, { workspaceId, projectId }, isArchived) {
  await changeProject(tx, projectId, { archived: Number(isArchived) });
  for (const kind of SCOPED_KINDS) {
    tx.publish(rooms.workspace(workspaceId), `${kind}:changed`, { workspaceId });
  }
}
