import { defineIndex } from '../tables.js';

async function up(db) {
  await db.schema.alterTable('alerts').addColumn('unindexedSince', 'bigint').execute();
  await defineIndex(db, 'alerts', ['unindexedSince'])
    .where('unindexedSince', 'is not', null)
    .execute();
}

export default { name: '027-unindexed-alerts', up };
