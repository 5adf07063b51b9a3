import { defineIndex, defineTable } from '../tables.js';

async function up(db, { types }) {
  await defineTable(db, 'events', { alertId: 'text', projectId: 'text', receivedAt: 'time' })
    .addColumn('seq', types.serial, (column) => column.primaryKey())
    .addColumn('body', types.bytes, (column) => column.notNull())
    .execute();
  await defineIndex(db, 'events', ['alertId', 'seq']).execute();
  await defineIndex(db, 'events', ['projectId', 'receivedAt']).execute();

  // Apart from the bodies, so that a repeat is still known after its event was trimmed.
  await defineTable(db, 'event_ids', {
    projectId: 'text',
    eventId: 'text',
    alertId: 'text',
    receivedAt: 'time',
  })
    .addPrimaryKeyConstraint('event_ids_key', ['projectId', 'eventId'])
    .execute();
  await defineIndex(db, 'event_ids', ['projectId', 'receivedAt']).execute();

  await defineTable(db, 'alert_counts', {
    alertId: 'text',
    projectId: 'text',
    hour: 'time',
    count: 'big',
  })
    .addPrimaryKeyConstraint('alert_counts_key', ['alertId', 'hour'])
    .execute();
  await defineIndex(db, 'alert_counts', ['projectId', 'hour']).execute();

  // By quarter hour, so that a day adds up exactly in zones such as Asia/Kathmandu.
  await defineTable(db, 'project_counts', { projectId: 'text', quarter: 'time', count: 'big' })
    .addPrimaryKeyConstraint('project_counts_key', ['projectId', 'quarter'])
    .execute();
}

export default { name: '003-events', up };
