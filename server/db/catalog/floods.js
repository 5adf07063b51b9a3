export default {
  push_paces: {
    ownedBy: ['projectId'],
    internal: ['projectId', 'severity', 'periodStart', 'causes', 'lastCauseAt', 'floodsUntil'],
  },
  push_floods: {
    ownedBy: ['projectId', 'workspaceId'],
    internal: [
      'id',
      'workspaceId',
      'projectId',
      'severity',
      'environment',
      'cause',
      'follows',
      'openedAt',
      'isOpen',
    ],
  },
  push_flood_alerts: {
    ownedBy: ['projectId'],
    parent: { table: 'alerts', by: 'alertId', onMerge: 'drop' },
    internal: ['alertId', 'floodId', 'projectId', 'causeAt', 'wasAcknowledged'],
  },
};
