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
}

export default { name: '010-deletion', up };
