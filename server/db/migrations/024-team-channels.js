import { defineIndex, defineTable } from '../tables.js';

async function up(db) {
  // What a workspace's destination, of the same id, is to hear.
  await defineTable(db, 'team_channels', {
    id: 'text',
    workspaceId: 'text',
    minSeverity: 'text',
    // A list in JSON, empty for all.
    projectIds: 'text',
    // While it waits for a storm's summary, or for a failed post to get through.
    pausedUntil: 'time',
  }).execute();
  await defineIndex(db, 'team_channels', ['workspaceId']).execute();

  // One step of an alert that a team channel is to hear of.
  await defineTable(db, 'feed_lines', {
    id: 'text',
    channelId: 'text',
    projectId: 'text',
    alertId: 'text',
    kind: 'text',
    actorId: 'text?',
    at: 'time',
    // The alert's, which orders lines of the same millisecond.
    version: 'big',
    pushId: 'text?',
  }).execute();
  for (const columns of [['channelId', 'pushId'], ['pushId'], ['alertId']])
    await defineIndex(db, 'feed_lines', columns).execute();
}

export default { name: '024-team-channels', up };
