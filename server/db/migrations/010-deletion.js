import { defineIndex, defineTable } from '../tables.js';

async function up(db) {
  // A row for each deletion whose bytes may still be in the database's files.
  await defineTable(db, 'due_wipes', { id: 'text' }).execute();

  await defineTable(db, 'erasures', {
    id: 'text',
    workspaceId: 'text',
    // Null once it has been erased.
    identifier: 'text?',
    state: 'text',
    events: 'big',
    records: 'big',
    updatedAt: 'time',
  }).execute();
  await defineIndex(db, 'search_entries', ['projectId']).execute();
  // Exports and erasures page through these. Without an index, every page would sort the project.
  for (const table of ['items', 'comments', 'item_history']) {
    await defineIndex(db, table, ['projectId', 'id']).execute();
  }
  await defineIndex(db, 'alert_history', ['projectId', 'alertId', 'id']).execute();
}

export default { name: '010-deletion', up };
