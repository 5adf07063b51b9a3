const parent = { table: 'alerts', by: 'alertId', onMerge: 'move' };

export default {
  alert_keys: {
    ownedBy: ['projectId'],
    parent,
    internal: ['projectId', 'groupKey', 'leadsTo', 'alertId', 'partId', 'codes'],
  },
  alert_origins: {
    ownedBy: ['projectId'],
    parent,
    inErasure: ['masked message'],
    json: ['basis'],
    internal: ['id', 'alertId', 'projectId', 'groupKey', 'shapeKey', 'varies', 'openedAt'],
    customerTexts: ['basis'],
  },
  alert_parts: {
    ownedBy: ['projectId'],
    parent,
    inWorkspaceExport: 'mergedAlerts',
    inErasure: ['merged alert'],
    plain: ['id', 'alertId', 'projectId', 'title', 'eventCount'],
    times: ['mergedAt', 'splitAt'],
    customerTexts: ['title'],
  },
};
