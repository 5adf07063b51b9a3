import { keyRotation, newProject, projectEdit } from '../../../rules/workspaces.js';
import { inProject, inWorkspace } from '../../services/access/rules.js';
import { addProject, editProject, setArchived } from '../../services/projects/manage.js';
import { projectView, shownOnceKey } from '../../services/projects/projects.js';
import { endOldKeys, rotateKey } from '../../services/projects/rotation.js';
import { listProjects, readProject } from '../../services/scope/projects.js';
import { pageOf, wholeList } from '../../services/views.js';

const theProject = { reply: projectView, read: (ctx, { id }) => readProject(ctx, id) };
const withItsKey = { ...theProject, reply: projectView.extend(shownOnceKey) };
const ownerEvenIfArchived = inProject('manageProjects', { evenIfArchived: true });

export default [
  {
    route: 'GET /workspaces/:id/projects',
    summary: 'A workspace’s projects, archived ones included',
    access: inWorkspace('read'),
    reply: pageOf(projectView),
    read: async (ctx, { workspaceId }) => wholeList(await listProjects(ctx, workspaceId)),
  },
  {
    route: 'POST /workspaces/:id/projects',
    summary: 'Create a project, whose key only this reply shows',
    access: inWorkspace('manageProjects'),
    body: newProject,
    creates: 'projects',
    write: (tx, call) => addProject(tx, call, call.body),
    ...withItsKey,
  },
  { route: 'GET /projects/:id', summary: 'One project', access: inProject('read'), ...theProject },
  {
    route: 'POST /projects/:id',
    summary: 'Rename a project',
    access: inProject('manageProjects'),
    body: projectEdit,
    write: (tx, call) => editProject(tx, call, call.body),
    ...theProject,
  },
  {
    route: 'POST /projects/:id/archive',
    summary: 'Make a project read-only and refuse its events',
    access: ownerEvenIfArchived,
    write: (tx, call) => setArchived(tx, call, true),
    ...theProject,
  },
  {
    route: 'POST /projects/:id/restore',
    summary: 'Bring an archived project back',
    access: ownerEvenIfArchived,
    write: (tx, call) => setArchived(tx, call, false),
    ...theProject,
  },
  {
    route: 'POST /projects/:id/rotate-key',
    summary:
      'Make a new ingest key, which only this reply shows. The old one ends after graceHours',
    access: ownerEvenIfArchived,
    body: keyRotation,
    write: (tx, call) => rotateKey(tx, call, call.body),
    ...withItsKey,
  },
  {
    route: 'POST /projects/:id/end-old-keys',
    summary: 'Stop accepting the keys that a rotation left working',
    access: ownerEvenIfArchived,
    write: endOldKeys,
    ...theProject,
  },
];
