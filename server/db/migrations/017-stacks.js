import { defineIndex, defineTable } from '../tables.js';

/** Each distinct stack of an alert is stored once. Earlier events keep theirs in their bodies. */
async function up(db, { types }) {
  await defineTable(db, 'stacks', { id: 'text', projectId: 'text', alertId: 'text', hash: 'text' })
    .addColumn('body', types.bytes, (column) => column.notNull())
    .execute();
  await defineIndex(db, 'stacks', ['projectId', 'hash']).execute();
  await defineIndex(db, 'stacks', ['alertId']).execute();

  await db.schema.alterTable('events').addColumn('stackId', 'text').execute();
  await defineIndex(db, 'events', ['stackId']).where('stackId', 'is not', null).execute();
}

export default { name: '017-stacks', up };
