import * as z from 'zod';
import { newInvite } from '../../../rules/workspaces.js';
import { anyone, inWorkspace, onWorkspaceRecord, signedIn } from '../../services/access/rules.js';
import { limitGuesses } from '../../services/accounts/failedTries.js';
import { transact } from '../../services/transact.js';
import { pageOf, wholeList } from '../../services/views.js';
import {
  acceptInvite,
  createInvite,
  invitePreview,
  inviteView,
  listOpenInvites,
  previewInvite,
  readInvite,
  revokeInvite,
} from '../../services/workspaces/invites.js';
import { readWorkspace, workspaceView } from '../../services/workspaces/workspaces.js';

export default [
  {
    route: 'GET /workspaces/:id/invites',
    summary: 'The invites that can still be used',
    access: inWorkspace('manageMembers'),
    reply: pageOf(inviteView),
    read: async (ctx, { workspaceId }) => wholeList(await listOpenInvites(ctx, workspaceId)),
  },
  {
    route: 'POST /workspaces/:id/invites',
    summary: 'Create an invite link, which only this reply shows',
    access: inWorkspace('manageMembers'),
    body: newInvite,
    creates: 'invites',
    reply: inviteView.extend({ token: z.string().optional(), url: z.string().optional() }),
    write: (tx, call) => createInvite(tx, call, call.body),
    read: (ctx, { id }) => readInvite(ctx, id),
  },
  {
    route: 'DELETE /invites/:id',
    summary: 'Revoke an invite',
    access: onWorkspaceRecord('invites', 'manageMembers'),
    write: revokeInvite,
  },
  {
    route: 'GET /invites/:token/preview',
    summary: 'Who invites to what, without spending the invite',
    access: anyone,
    reply: invitePreview,
    handle: (ctx, { params }, { ip }) =>
      limitGuesses(ctx, ip, () => previewInvite(ctx, params.token)),
  },
  {
    route: 'POST /invites/:token/accept',
    summary: 'Join the workspace that an invite is for',
    access: signedIn,
    reply: workspaceView,
    async handle(ctx, { userId, params }) {
      const accept = () => transact(ctx, (tx) => acceptInvite(tx, userId, params.token));
      return readWorkspace(ctx, userId, await limitGuesses(ctx, userId, accept));
    },
  },
];
