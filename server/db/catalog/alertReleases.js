export default {
  alert_releases: {
    ownedBy: ['projectId'],
    parent: { table: 'alerts', by: 'alertId', onMerge: { key: ['release'], min: ['firstSeen'] } },
    isBulky: true,
    order: ['release', 'firstSeen', 'alertId'],
    inWorkspaceExport: 'alertReleases',
    plain: ['alertId', 'projectId', 'release'],
    times: ['firstSeen'],
  },
};
