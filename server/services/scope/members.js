import { storable } from '../../../rules/text.js';
import { notFound } from '../../core/errors.js';

const membersOf = (db, workspaceId) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select(['users.displayName', 'users.email'])
    .where('workspaceId', '=', workspaceId);

export const listMembers = ({ db }, workspaceId) =>
  membersOf(db, workspaceId).orderBy('joinedAt').orderBy('userId').execute();

export const readMember = ({ db }, { workspaceId, userId }) =>
  membersOf(db, workspaceId)
    .where('userId', '=', storable(userId))
    .executeTakeFirstOrThrow(() => notFound('That member'));
