export default {
  events: {
    ownedBy: ['projectId'],
    parent: { table: 'alerts', by: 'alertId', onMerge: 'move' },
    isBulky: true,
    order: ['receivedAt', 'seq'],
    inWorkspaceExport: 'events',
    plain: ['alertId', 'projectId'],
    times: ['receivedAt'],
    packed: ['body'],
    internal: ['seq', 'stackId'],
  },
  // Exported and searched for customers as part of each event that has it.
  stacks: {
    ownedBy: ['projectId'],
    parent: { table: 'alerts', by: 'alertId', onMerge: 'move' },
    isBulky: true,
    order: ['hash', 'id'],
    packed: ['body'],
    internal: ['id', 'projectId', 'alertId', 'hash', 'awaitedMaps'],
  },
  event_ids: {
    ownedBy: ['projectId'],
    parent: {
      table: 'alerts',
      by: 'alertId',
      within: 'projectId',
      scanBy: 'receivedAt',
      onMerge: 'move',
    },
    isBulky: true,
    internal: ['projectId', 'eventId', 'alertId', 'receivedAt'],
  },
  project_counts: {
    ownedBy: ['projectId'],
    order: ['quarter'],
    inWorkspaceExport: 'projectCounts',
    plain: ['projectId', 'count'],
    times: ['quarter'],
  },
  refusal_counts: {
    ownedBy: ['projectId'],
    internal: ['projectId', 'hour', 'reason', 'count'],
  },
};
