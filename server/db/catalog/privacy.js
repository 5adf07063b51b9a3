export default {
  due_wipes: {
    ownedBy: [],
    internal: ['id', 'bytesOnly'],
  },
  erasures: {
    ownedBy: ['workspaceId'],
    internal: ['id', 'workspaceId', 'state', 'events', 'records', 'updatedAt'],
    secret: ['identifier', 'findings'],
  },
};
