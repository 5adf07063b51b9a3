export default {
  metric_points: {
    ownedBy: ['projectId', 'workspaceId'],
    inWorkspaceExport: 'metrics',
    plain: [
      'id',
      'workspaceId',
      'projectId',
      'name',
      'customName',
      'value',
      'unit',
      'day',
      'source',
      'version',
    ],
    internal: ['series'],
  },
  health_days: {
    ownedBy: ['projectId'],
    order: ['day'],
    inWorkspaceExport: 'health',
    plain: ['projectId', 'day', 'sessions', 'crashes'],
    json: ['durations'],
  },
  crashed_sessions: {
    ownedBy: ['projectId'],
    internal: ['projectId', 'sessionHash', 'receivedAt'],
  },
  // A risk area in a snapshot may be an event's component.
  reports: {
    ownedBy: ['workspaceId', 'projectId'],
    inWorkspaceExport: 'reports',
    inAccountExport: 'reports',
    author: 'authorId',
    plain: ['id', 'workspaceId', 'projectId', 'authorId', 'periodDays'],
    times: ['createdAt'],
    json: ['snapshot'],
    people: ['authorId'],
    customerTexts: ['snapshot'],
  },
};
