export default {
  due_wipes: {
    ownedBy: [],
    internal: ['id', 'bytesOnly'],
  },
  deleted_alerts: {
    ownedBy: ['projectId'],
    internal: ['id', 'projectId'],
  },
  erasures: {
    ownedBy: ['workspaceId'],
    internal: ['id', 'workspaceId', 'state', 'events', 'records', 'updatedAt'],
    secret: ['identifier', 'findings'],
  },
};
