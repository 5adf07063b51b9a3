import { defineTable } from '../tables.js';

async function up(db) {
  await defineTable(db, 'push_causes', {
    id: 'text',
    workspaceId: 'text',
    projectId: 'text',
    alertId: 'text',
    cause: 'text',
    severity: 'text',
    at: 'time',
  }).execute();
}

export default { name: '007-push', up };
