export default {
  users: {
    ownedBy: [],
    plain: ['id', 'displayName', 'email', 'googleId'],
    times: ['createdAt', 'deletionRequestedAt'],
    internal: ['draftDay', 'drafts'],
  },
  sessions: {
    ownedBy: ['userId'],
    inAccountExport: 'sessions',
    plain: ['id', 'userId', 'deviceName'],
    times: ['createdAt', 'lastUsedAt'],
    secret: ['tokenHash'],
  },
  sign_in_links: {
    ownedBy: ['userId'],
    internal: ['id', 'userId', 'sessionId', 'expiresAt'],
    secret: ['tokenHash'],
  },
  applied_writes: {
    ownedBy: ['workspaceId', 'userId'],
    internal: ['userId', 'workspaceId', 'recordId', 'at'],
    secret: ['keyHash', 'requestHash', 'sealedSecrets'],
  },
  ended_sessions: {
    ownedBy: [],
    internal: ['expiresAt'],
    secret: ['id'],
  },
  spent_nonces: {
    ownedBy: [],
    internal: ['expiresAt'],
    secret: ['id'],
  },
  failed_tries: {
    ownedBy: [],
    internal: ['expiresAt'],
    secret: ['callerHash'],
  },
  secrets: {
    ownedBy: [],
    internal: ['id'],
    secret: ['value'],
  },
};
