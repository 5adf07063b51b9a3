/** Those who left or were removed. What they did stays under their name, until they delete it. */
export const listFormerMembers = ({ db }, workspaceId) =>
  db
    .selectFrom('former_members')
    .innerJoin('users', 'users.id', 'former_members.userId')
    .select(['userId', 'displayName'])
    .where('workspaceId', '=', workspaceId)
    .where('deletionRequestedAt', 'is', null)
    .orderBy('userId')
    .execute();
