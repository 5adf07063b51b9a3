import { findMembership } from '../scope/membership.js';
import { addMember, transferOwnership } from './members.js';

// What the operator needs when a workspace's owner has vanished.

export const listAllWorkspaces = ({ db }) =>
  db
    .selectFrom('workspaces')
    .select(['id', 'name'])
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .execute();

/** The new owner need not be a member yet, since a solo workspace has nobody else. */
export async function appointOwner(tx, { workspaceId, userId }) {
  if (!(await findMembership(tx, userId, workspaceId))) {
    await addMember(tx, { workspaceId, userId, role: 'developer' });
  }
  await transferOwnership(tx, { workspaceId, userId });
}
