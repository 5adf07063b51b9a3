import { defineIndex, defineTable } from '../tables.js';

async function addDeploys(db) {
  await defineTable(db, 'deploy_tokens', {
    id: 'text',
    workspaceId: 'text',
    projectId: 'text',
    name: 'text',
    tokenHash: 'text',
    createdAt: 'time',
    lastUsedAt: 'time?',
  }).execute();
  await defineIndex(db, 'deploy_tokens', ['tokenHash']).unique().execute();
  await defineIndex(db, 'deploy_tokens', ['projectId']).execute();

  await defineTable(db, 'deploys', {
    id: 'text',
    workspaceId: 'text',
    projectId: 'text',
    release: 'text',
    environment: 'text',
    at: 'time',
  }).execute();
  await defineIndex(db, 'deploys', ['projectId', 'at']).execute();

  // For the alerts that are new or back in a release.
  for (const column of ['firstRelease', 'regressedRelease']) {
    await defineIndex(db, 'alerts', ['projectId', column]).where(column, 'is not', null).execute();
  }
}

async function addMaps(db, types) {
  const withBytes = (table, columns, key) =>
    defineTable(db, table, columns)
      .addColumn('body', types.bytes, (column) => column.notNull())
      .addPrimaryKeyConstraint(`${table}_key`, key)
      .execute();

  await withBytes('upload_chunks', { projectId: 'text', checksum: 'text', receivedAt: 'time' }, [
    'projectId',
    'checksum',
  ]);

  await defineTable(db, 'map_uploads', {
    id: 'text',
    projectId: 'text',
    release: 'text?',
    maps: 'int',
    refused: 'int',
    problem: 'text?',
    at: 'time',
  }).execute();
  await defineIndex(db, 'map_uploads', ['projectId', 'at']).execute();

  await defineTable(db, 'source_maps', {
    id: 'text',
    projectId: 'text',
    size: 'big',
    lastUsedAt: 'time',
  }).execute();
  await defineIndex(db, 'source_maps', ['projectId', 'lastUsedAt']).execute();

  await withBytes('source_map_parts', { mapId: 'text', projectId: 'text', name: 'text' }, [
    'mapId',
    'name',
  ]);
  await defineIndex(db, 'source_map_parts', ['projectId']).execute();

  // Builds share most of their maps, so one map has many keys: debug ids, and releases' addresses.
  await defineTable(db, 'source_map_keys', { projectId: 'text', key: 'text', mapId: 'text' })
    .addPrimaryKeyConstraint('source_map_keys_key', ['projectId', 'key'])
    .execute();
  await defineIndex(db, 'source_map_keys', ['mapId']).execute();

  // JSON: the keys of the maps that would make the stack readable, and its event's build.
  await db.schema.alterTable('stacks').addColumn('awaitedMaps', 'text').execute();
  await defineIndex(db, 'stacks', ['projectId', 'id'])
    .where('awaitedMaps', 'is not', null)
    .execute();
}

async function up(db, { types }) {
  await addDeploys(db);
  await addMaps(db, types);
}

export default { name: '020-source-maps', up };
