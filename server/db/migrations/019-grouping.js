import { defineIndex, defineTable } from '../tables.js';

async function up(db) {
  // Further group keys of an alert. They lead to its key, and so to its successors too.
  await defineTable(db, 'alert_keys', {
    projectId: 'text',
    groupKey: 'text',
    leadsTo: 'text',
    alertId: 'text',
    // The merged alert that the key came with.
    partId: 'text?',
    // For a key of the fingerprint's first version: the codes that an event must state.
    codes: 'text?',
  })
    .addPrimaryKeyConstraint('alert_keys_key', ['projectId', 'groupKey'])
    .execute();
  await defineIndex(db, 'alert_keys', ['alertId']).execute();

  // What each derived fingerprint was made from. `id` is the alert that it opened.
  await defineTable(db, 'alert_origins', {
    id: 'text',
    alertId: 'text',
    projectId: 'text',
    groupKey: 'text',
    // The same for messages of one place that could be variants of each other.
    shapeKey: 'text',
    varies: 'int',
    openedAt: 'time',
    basis: 'text',
  }).execute();
  await defineIndex(db, 'alert_origins', ['alertId']).execute();
  await db.schema
    .createIndex('alert_origins_by_shape')
    .on('alert_origins')
    .columns(['projectId', 'shapeKey', 'varies', 'openedAt'])
    .execute();

  // Alerts that were merged into another, each under the id that it had.
  await defineTable(db, 'alert_parts', {
    id: 'text',
    alertId: 'text',
    projectId: 'text',
    title: 'text',
    eventCount: 'big',
    mergedAt: 'time',
    splitAt: 'time?',
  }).execute();
  await defineIndex(db, 'alert_parts', ['alertId']).execute();
  await defineIndex(db, 'alert_parts', ['projectId', 'id']).execute();
  // Their titles again, one a line, so that an alert's row holds all that search finds it by.
  await db.schema.alterTable('alerts').addColumn('mergedTitles', 'text').execute();
}

export default { name: '019-grouping', up };
