import { defineIndex, defineTable } from '../tables.js';

async function up(db) {
  await defineTable(db, 'rotas', {
    // The workspace's id, since it has one rota.
    id: 'text',
    workspaceId: 'text',
    timeZone: 'text',
    firstHandover: 'text',
    shiftDays: 'int',
    escalateAfterMinutes: 'int',
    // Who was last found on call, and when to look again.
    holderId: 'text?',
    checkAt: 'time?',
    version: 'int',
  }).execute();

  await defineTable(db, 'rota_members', { workspaceId: 'text', userId: 'text', position: 'int' })
    .addPrimaryKeyConstraint('rota_members_key', ['workspaceId', 'userId'])
    .execute();

  await defineTable(db, 'rota_overrides', {
    id: 'text',
    workspaceId: 'text',
    userId: 'text',
    from: 'time',
    to: 'time',
    isKept: 'int',
    // Of two that overlap, the higher holds.
    position: 'int',
  }).execute();
  await defineIndex(db, 'rota_overrides', ['workspaceId']).execute();

  // How far the latest cause of an alert, or of a flood, has gone through the rota.
  await defineTable(db, 'escalations', {
    id: 'text',
    workspaceId: 'text',
    projectId: 'text',
    cause: 'text',
    causeAt: 'time',
    wasAcknowledged: 'int',
    isFirstCritical: 'int',
    // As rules/escalation.js has it, in JSON.
    progress: 'text',
    checkAt: 'time?',
  }).execute();
  await defineIndex(db, 'escalations', ['checkAt']).where('checkAt', 'is not', null).execute();
  await defineIndex(db, 'escalations', ['workspaceId', 'causeAt']).execute();

  await defineTable(db, 'calendar_feeds', {
    id: 'text',
    workspaceId: 'text',
    userId: 'text',
    tokenHash: 'text',
    createdAt: 'time',
  }).execute();
  await defineIndex(db, 'calendar_feeds', ['workspaceId', 'userId']).unique().execute();
  await defineIndex(db, 'calendar_feeds', ['tokenHash']).unique().execute();
}

export default { name: '023-rota', up };
