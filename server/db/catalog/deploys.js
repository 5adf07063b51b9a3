export default {
  deploy_tokens: {
    ownedBy: ['projectId', 'workspaceId'],
    internal: ['id', 'workspaceId', 'projectId', 'name', 'createdAt', 'lastUsedAt'],
    secret: ['tokenHash'],
  },
  deploys: {
    ownedBy: ['projectId', 'workspaceId'],
    inWorkspaceExport: 'deploys',
    plain: ['id', 'workspaceId', 'projectId', 'release', 'environment'],
    times: ['at'],
  },
  // A map is a team's source code, and is never served whole: no export has these.
  upload_chunks: {
    ownedBy: ['projectId'],
    internal: ['projectId', 'checksum', 'receivedAt', 'body'],
  },
  map_uploads: {
    ownedBy: ['projectId'],
    internal: ['id', 'projectId', 'release', 'maps', 'refused', 'problem', 'at'],
  },
  source_maps: {
    ownedBy: ['projectId'],
    internal: ['id', 'projectId', 'size', 'lastUsedAt'],
  },
  source_map_keys: {
    ownedBy: ['projectId'],
    parent: { table: 'source_maps', by: 'mapId' },
    internal: ['projectId', 'key', 'mapId'],
  },
  source_map_parts: {
    ownedBy: ['projectId'],
    parent: { table: 'source_maps', by: 'mapId' },
    internal: ['mapId', 'projectId', 'name', 'body'],
  },
};
