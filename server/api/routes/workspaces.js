import * as z from 'zod';
import { newWorkspace, workspaceEdit } from '../../../rules/workspaces.js';
import { inWorkspace, signedIn } from '../../services/access/rules.js';
import { projectView, shownOnceKey } from '../../services/projects/projects.js';
import { listProjects } from '../../services/scope/projects.js';
import { pageOf, wholeList } from '../../services/views.js';
import {
  createWorkspace,
  editWorkspace,
  listWorkspaces,
  readWorkspace,
  workspaceView,
} from '../../services/workspaces/workspaces.js';

const theWorkspace = {
  reply: workspaceView,
  read: (ctx, { userId, id }) => readWorkspace(ctx, userId, id),
};

export default [
  {
    route: 'GET /workspaces',
    summary: 'The workspaces that the caller belongs to',
    access: signedIn,
    reply: pageOf(workspaceView),
    read: async (ctx, { userId }) => wholeList(await listWorkspaces(ctx, userId)),
  },
  {
    route: 'POST /workspaces',
    summary: 'Create a workspace with its first project',
    access: signedIn,
    body: newWorkspace,
    reply: z.object({ workspace: workspaceView, project: projectView.optional(), ...shownOnceKey }),
    creates: 'workspaces',
    write: (tx, { userId, body }) => createWorkspace(tx, userId, body),
    read: async (ctx, { userId, id }) => ({
      workspace: await readWorkspace(ctx, userId, id),
      project: (await listProjects(ctx, id))[0],
    }),
  },
  {
    route: 'GET /workspaces/:id',
    summary: 'One workspace',
    access: inWorkspace('read'),
    ...theWorkspace,
  },
  {
    route: 'POST /workspaces/:id',
    summary: 'Change a workspace’s name or time zone',
    access: inWorkspace('manageWorkspace'),
    body: workspaceEdit,
    write: (tx, call) => editWorkspace(tx, call, call.body),
    ...theWorkspace,
  },
  {
    route: 'GET /time-zones',
    summary: 'The time zones to choose from',
    access: signedIn,
    reply: pageOf(z.string()),
    read: () => wholeList([...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])]),
  },
];
