import { defineIndex, defineTable } from '../tables.js';

async function defineFloods(db) {
  // How fast a project's alerts of one severity are calling for pushes. See paging/pace.js.
  await defineTable(db, 'push_paces', {
    projectId: 'text',
    severity: 'text',
    periodStart: 'time',
    causes: 'int',
    lastCauseAt: 'time',
    floodsUntil: 'time',
  })
    .addPrimaryKeyConstraint('push_paces_key', ['projectId', 'severity'])
    .execute();

  // Alerts that are paged as one. A page's `alertId` may be the id of such a flood.
  await defineTable(db, 'push_floods', {
    id: 'text',
    workspaceId: 'text',
    projectId: 'text',
    severity: 'text',
    // Empty for all the environments that nobody has opted out of.
    environment: 'text',
    cause: 'text',
    // The flood that its alerts were in before, whose 10 minutes still hold for them.
    follows: 'text?',
    openedAt: 'time',
    isOpen: 'int',
  }).execute();
  await defineIndex(db, 'push_floods', ['projectId', 'openedAt']).execute();

  await defineTable(db, 'push_flood_alerts', {
    alertId: 'text',
    floodId: 'text',
    projectId: 'text',
    causeAt: 'time',
    wasAcknowledged: 'int',
  })
    .addPrimaryKeyConstraint('push_flood_alerts_key', ['alertId'])
    .execute();
  await defineIndex(db, 'push_flood_alerts', ['floodId', 'causeAt']).execute();
}

/** How many AI drafts a person has asked for on `draftDay`, which is a day's start in UTC. */
async function countDrafts(db) {
  await db.schema.alterTable('users').addColumn('draftDay', 'bigint').execute();
  await db.schema.alterTable('users').addColumn('drafts', 'integer').execute();
}

/** A deleted alert whose bulky rows are still to go. */
async function defineDeletedAlerts(db) {
  await defineTable(db, 'deleted_alerts', { id: 'text', projectId: 'text' }).execute();
  await defineIndex(db, 'deleted_alerts', ['projectId']).execute();
}

/** Projects take turns at planning. */
async function indexCauses(db) {
  await db.schema.dropIndex('push_causes_by_critical_workspaceId_at').execute();
  await defineIndex(db, 'push_causes', ['critical', 'projectId', 'at']).execute();
}

async function up(db) {
  await defineFloods(db);
  await indexCauses(db);
  await countDrafts(db);
  await defineDeletedAlerts(db);
}

export default { name: '018-limits', up };
