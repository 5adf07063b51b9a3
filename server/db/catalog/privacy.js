export default {
  due_wipes: {
    ownedBy: [],
    internal: ['id'],
  },
  erasures: {
    ownedBy: ['workspaceId'],
    internal: ['id', 'workspaceId', 'state', 'events', 'records', 'updatedAt'],
    secret: ['identifier'],
  },
};
