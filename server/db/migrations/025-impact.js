import { sql } from 'kysely';
import { defineIndex, defineTable } from '../tables.js';

const addText = (db, table, column) =>
  db.schema.alterTable(table).addColumn(column, 'text').execute();

async function widenAlerts(db) {
  await db.schema
    .alterTable('alerts')
    .addColumn('userCount', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  // The last two hold one entry a line.
  for (const column of ['culprit', 'places', 'ownCode']) await addText(db, 'alerts', column);
  await db.schema.alterTable('alerts').addColumn('placesChangedAt', 'bigint').execute();
  await db.schema.dropIndex('alerts_listed').execute();
  await db.schema
    .createIndex('alerts_listed')
    .on('alerts')
    .columns(['workspaceId', 'status', 'severityRank desc', 'lastSeen desc', 'id'])
    .columns(['projectId', 'eventCount', 'userCount', 'environment', 'assigneeId'])
    .execute();
}

async function addCustomers(db) {
  await addText(db, 'projects', 'customerKey');
  await defineTable(db, 'alert_customers', {
    hash: 'big',
    alertId: 'text',
    projectId: 'text',
    // For an address that came with an id, the id's hash. The rows with 0 are the ones counted.
    aliasOf: 'big',
    // 1 if the row began as one that is counted.
    cameAlone: 'int',
    countedAt: 'time',
  })
    .addPrimaryKeyConstraint('alert_customers_key', ['hash', 'alertId'])
    .execute();
  await defineIndex(db, 'alert_customers', ['projectId', 'alertId']).execute();
}

/** What is stored already is filled in by a job, which keeps its place here. */
async function planBackfills(db) {
  await defineTable(db, 'backfills', {
    projectId: 'text',
    stage: 'text',
    cursor: 'text?',
    until: 'time',
  }).execute();
  await sql`
    insert into backfills ("projectId", stage, "until")
    select id, 'events', coalesce((select max("receivedAt") from events where "projectId" = projects.id), 0)
    from projects`.execute(db);
}

async function up(db) {
  await widenAlerts(db);
  await addCustomers(db);
  await planBackfills(db);
}

export default { name: '025-impact', up };
