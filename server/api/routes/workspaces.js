import * as z from 'zod';
import { newInvite, newWorkspace } from '../../../rules/workspaces.js';
import { inWorkspace, signedIn } from '../../services/access/rules.js';
import { listProjects, projectView, shownOnceKey } from '../../services/projects/projects.js';
import { pageOf, wholeList } from '../../services/views.js';
import { acceptInvite, createInvite } from '../../services/workspaces/invites.js';
import { listMembers, memberView } from '../../services/workspaces/members.js';
import {
  createWorkspace,
  listWorkspaces,
  readWorkspace,
  workspaceView,
} from '../../services/workspaces/workspaces.js';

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
    route: 'GET /workspaces/:id/projects',
    summary: 'A workspace’s projects, archived ones included',
    access: inWorkspace('read'),
    reply: pageOf(projectView),
    read: async (ctx, { workspaceId }) => wholeList(await listProjects(ctx, workspaceId)),
  },
  {
    route: 'GET /workspaces/:id/members',
    summary: 'A workspace’s members',
    access: inWorkspace('read'),
    reply: pageOf(memberView),
    read: async (ctx, { workspaceId }) => wholeList(await listMembers(ctx, workspaceId)),
  },
  {
    route: 'POST /workspaces/:id/invites',
    summary: 'Create an invite link',
    access: inWorkspace('manageMembers'),
    body: newInvite,
    reply: z.object({ id: z.string(), token: z.string().optional(), url: z.string().optional() }),
    write: (tx, call) => createInvite(tx, call, call.body),
    read: (_ctx, { id }) => ({ id }),
  },
  {
    route: 'POST /invites/:token/accept',
    summary: 'Join the workspace that an invite is for',
    access: signedIn,
    reply: workspaceView,
    write: (tx, { userId, params }) => acceptInvite(tx, userId, params.token),
    read: (ctx, { userId, id }) => readWorkspace(ctx, userId, id),
  },
];
