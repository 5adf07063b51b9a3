import { sql } from 'kysely';
import { defineIndex, defineTable } from '../tables.js';

async function up(db) {
  await defineTable(db, 'alerts', {
    id: 'text',
    workspaceId: 'text',
    projectId: 'text',
    // A hash of fingerprint and environment: a fingerprint may be too long for an index.
    groupKey: 'text',
    status: 'text',
    severity: 'text',
    severityRank: 'int',
    environment: 'text',
    eventCount: 'big',
    firstSeen: 'time',
    lastSeen: 'time',
    // The last opening, regression or rise: what a queued resolve must have seen.
    escalatedAt: 'time',
    regressedAt: 'time?',
    // The last acknowledge, mute or resolve by a member.
    actedAt: 'time?',
    resolvedAt: 'time?',
    mutedUntil: 'time?',
    acknowledgedBy: 'text?',
    assigneeId: 'text?',
    linkedItemId: 'text?',
    version: 'big',
    source: 'text',
    component: 'text?',
    firstRelease: 'text?',
    lastRelease: 'text?',
    regressedRelease: 'text?',
    title: 'text',
    // 0 for a fingerprint that the sender supplied.
    fingerprintVersion: 'int',
    fingerprint: 'text',
    message: 'text',
  }).execute();
  await defineIndex(db, 'alerts', ['projectId', 'groupKey']).execute();
  await db.schema
    .createIndex('alerts_one_unresolved')
    .on('alerts')
    .columns(['projectId', 'groupKey'])
    .unique()
    .where(sql`status <> 'resolved'`)
    .execute();
  // Every event rewrites the indexes that hold lastSeen or eventCount, so there is just this one.
  // It has all that lists and counts filter or sort by, and they never visit the table's wide rows.
  await db.schema
    .createIndex('alerts_listed')
    .on('alerts')
    .columns(['workspaceId', 'status', 'severityRank desc', 'lastSeen desc', 'id'])
    .columns(['projectId', 'eventCount', 'environment', 'assigneeId'])
    .execute();
  await defineIndex(db, 'alerts', ['mutedUntil']).where('mutedUntil', 'is not', null).execute();

  await defineTable(db, 'alert_history', {
    id: 'text',
    alertId: 'text',
    projectId: 'text',
    kind: 'text',
    actorId: 'text?',
    details: 'text',
    at: 'time',
    // The alert's version after the change, which orders entries of the same millisecond.
    version: 'big',
  }).execute();
  await defineIndex(db, 'alert_history', ['alertId', 'version']).execute();
  await defineIndex(db, 'alert_history', ['projectId', 'kind', 'at']).execute();
}

export default { name: '002-alerts', up };
