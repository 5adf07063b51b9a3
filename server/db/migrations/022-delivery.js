import { defineIndex } from '../tables.js';

const COLUMNS = {
  // Since when it refuses this server's credentials, and until when it has asked to be left alone.
  push_destinations: { parkedAt: 'bigint', pausedUntil: 'bigint' },
  // The parked channel that a push tells of.
  pushes: { channelId: 'text' },
  // The one alert that it named, if any, and the push that has replaced its notification for good.
  push_deliveries: { alertId: 'text', cause: 'text', causeAt: 'bigint', endingId: 'text' },
};

async function up(db) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const [column, type] of Object.entries(columns))
      await db.schema.alterTable(table).addColumn(column, type).execute();
  }
  await defineIndex(db, 'push_deliveries', ['alertId']).where('alertId', 'is not', null).execute();
}

export default { name: '022-delivery', up };
