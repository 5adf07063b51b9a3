export default {
  alert_customers: {
    ownedBy: ['projectId'],
    parent: {
      table: 'alerts',
      by: 'alertId',
      within: 'projectId',
      onMerge: { key: ['hash'], max: ['aliasOf'], min: ['countedAt'] },
    },
    isBulky: true,
    inErasure: ['entry in a count of customers', 'entries in counts of customers'],
    internal: ['hash', 'alertId', 'projectId', 'aliasOf', 'cameAlone', 'countedAt'],
  },
  backfills: {
    ownedBy: ['projectId'],
    internal: ['projectId', 'stage', 'cursor', 'until'],
  },
};
