export default {
  workspaces: {
    ownedBy: [],
    plain: ['id', 'name', 'ownerId', 'timeZone', 'version'],
    times: ['createdAt'],
    internal: ['deletedAt', 'erasureCount'],
    actors: ['ownerId'],
  },
  memberships: {
    ownedBy: ['workspaceId', 'userId'],
    plain: ['workspaceId', 'userId', 'role'],
    times: ['joinedAt'],
  },
  former_members: {
    ownedBy: ['workspaceId', 'userId'],
    internal: ['workspaceId', 'userId'],
  },
  invites: {
    ownedBy: ['workspaceId'],
    internal: [
      'id',
      'workspaceId',
      'role',
      'createdBy',
      'createdAt',
      'expiresAt',
      'usedAt',
      'usedBy',
      'revokedAt',
    ],
    secret: ['tokenHash'],
    people: ['createdBy', 'usedBy'],
  },
  projects: {
    ownedBy: ['workspaceId'],
    plain: ['id', 'workspaceId', 'name', 'version'],
    times: ['createdAt', 'lastEventAt'],
    flags: ['archived'],
    internal: [
      'deletedAt',
      'keyVersion',
      'oldKeysFrom',
      'oldKeysUntil',
      'oldKeyUsedAt',
      'oldKeyRefusedAt',
    ],
    secret: ['ingestKeyHash', 'customerKey'],
  },
  retired_keys: {
    ownedBy: ['projectId'],
    internal: ['projectId', 'keyVersion'],
    secret: ['id'],
  },
};
