import * as z from 'zod';
import { grantedRole, newOwner } from '../../../rules/workspaces.js';
import { inWorkspace } from '../../services/access/rules.js';
import { listFormerMembers } from '../../services/scope/formerMembers.js';
import { lockAsOwner } from '../../services/scope/locks.js';
import { listMembers, readMember } from '../../services/scope/members.js';
import { pageOf, wholeList } from '../../services/views.js';
import {
  changeRole,
  memberView,
  removeMember,
  transferOwnership,
} from '../../services/workspaces/members.js';
import { readWorkspace, workspaceView } from '../../services/workspaces/workspaces.js';

const namedMember = ({ workspaceId, params }) => ({
  workspaceId,
  userId: params.userId.toLowerCase(),
});

const asOwner = (write) => async (tx, call) => {
  await lockAsOwner(tx, call);
  await write(tx, call);
};

export default [
  {
    route: 'GET /workspaces/:id/members',
    summary: 'A workspace’s members, and the names of former ones',
    access: inWorkspace('read'),
    reply: pageOf(memberView, {
      formerMembers: z.array(memberView.pick({ userId: true, displayName: true })),
    }),
    read: async (ctx, { workspaceId }) => ({
      ...wholeList(await listMembers(ctx, workspaceId)),
      formerMembers: await listFormerMembers(ctx, workspaceId),
    }),
  },
  {
    route: 'POST /workspaces/:id/members/:userId',
    summary: 'Change a member’s role',
    access: inWorkspace('manageMembers'),
    body: grantedRole,
    reply: memberView,
    write: asOwner((tx, call) => changeRole(tx, namedMember(call), call.body.role)),
    read: (ctx, call) => readMember(ctx, namedMember(call)),
  },
  {
    route: 'DELETE /workspaces/:id/members/:userId',
    summary: 'Remove a member',
    access: inWorkspace('manageMembers'),
    write: asOwner((tx, call) => removeMember(tx, namedMember(call), call.userId)),
  },
  {
    route: 'POST /workspaces/:id/leave',
    summary: 'Leave a workspace',
    access: inWorkspace('read'),
    write: (tx, call) => removeMember(tx, call),
  },
  {
    route: 'POST /workspaces/:id/transfer',
    summary: 'Make a member the owner, and the caller a developer',
    access: inWorkspace('manageMembers', { givesItUp: true }),
    body: newOwner,
    reply: workspaceView,
    write: asOwner((tx, { workspaceId, body }) => transferOwnership(tx, { workspaceId, ...body })),
    read: (ctx, { userId, id }) => readWorkspace(ctx, userId, id),
  },
];
