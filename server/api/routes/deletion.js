import * as z from 'zod';
import { accountDeletion, newErasure } from '../../../rules/deletion.js';
import {
  inProject,
  inWorkspace,
  onWorkspaceRecord,
  signedIn,
} from '../../services/access/rules.js';
import { confirmErasure, startErasure } from '../../services/privacy/erasures.js';
import { erasureView, readErasure } from '../../services/privacy/erasureView.js';
import { deleteAccount, deleteProject, deleteWorkspace } from '../../services/privacy/requests.js';
import { transact } from '../../services/transact.js';
import { time } from '../../services/views.js';

const theErasure = { reply: erasureView, read: (ctx, { id }) => readErasure(ctx, id) };

export default [
  {
    route: 'POST /me/deletion',
    summary: 'Delete my data, and the listed workspaces of one. An owner of any other gets 409',
    access: signedIn,
    body: accountDeletion,
    reply: z.object({ deletionRequestedAt: time, goneBy: time }),
    handle: (ctx, { userId, body }) => transact(ctx, (tx) => deleteAccount(tx, userId, body)),
  },
  {
    route: 'DELETE /workspaces/:id',
    summary: 'Delete a workspace and all that is in it',
    access: inWorkspace('manageWorkspace'),
    write: deleteWorkspace,
  },
  {
    route: 'DELETE /projects/:id',
    summary: 'Delete a project and all that is in it',
    access: inProject('manageProjects', { evenIfArchived: true }),
    write: deleteProject,
  },
  {
    route: 'POST /workspaces/:id/erasures',
    summary: 'Start counting the records that hold a customer’s e-mail address or id',
    access: inWorkspace('manageWorkspace'),
    body: newErasure,
    // Not `write`: the hash that makes a write repeatable would be a trace of the address.
    reply: erasureView,
    async handle(ctx, { workspaceId, body }) {
      const { id } = await transact(ctx, (tx) => startErasure(tx, workspaceId, body));
      return readErasure(ctx, id);
    },
  },
  {
    route: 'GET /erasures/:id',
    summary: 'How far a count or an erasure has come',
    access: onWorkspaceRecord('erasures', 'manageWorkspace'),
    ...theErasure,
  },
  {
    route: 'POST /erasures/:id/confirm',
    summary: 'Erase the customer that was counted',
    access: onWorkspaceRecord('erasures', 'manageWorkspace'),
    write: (tx, { id }) => confirmErasure(tx, id),
    ...theErasure,
  },
];
