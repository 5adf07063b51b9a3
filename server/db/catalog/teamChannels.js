export default {
  team_channels: {
    ownedBy: ['workspaceId'],
    inWorkspaceExport: 'teamChannels',
    plain: ['id', 'workspaceId', 'minSeverity'],
    json: ['projectIds'],
    internal: ['pausedUntil'],
  },
  feed_lines: {
    ownedBy: ['projectId'],
    parent: { table: 'alerts', by: 'alertId', onMerge: 'drop' },
    internal: [
      'id',
      'channelId',
      'projectId',
      'alertId',
      'kind',
      'actorId',
      'at',
      'version',
      'pushId',
    ],
    actors: ['actorId'],
  },
};
