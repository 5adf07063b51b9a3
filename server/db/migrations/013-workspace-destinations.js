import { defineIndex } from '../tables.js';

/** SQLite cannot drop a constraint, so the column is replaced. */
async function letUserBeNull(db, table) {
  await db.schema.alterTable(table).renameColumn('userId', 'requiredUserId').execute();
  await db.schema.alterTable(table).addColumn('userId', 'text').execute();
  await db
    .updateTable(table)
    .set(({ ref }) => ({ userId: ref('requiredUserId') }))
    .execute();
  await db.schema.alterTable(table).dropColumn('requiredUserId').execute();
}

/** A destination belongs to a member or to a workspace, and so do its pushes. */
async function up(db) {
  for (const index of ['push_destinations_by_userId', 'pushes_by_userId_createdAt'])
    await db.schema.dropIndex(index).execute();
  for (const table of ['push_destinations', 'pushes', 'push_deliveries'])
    await letUserBeNull(db, table);
  await db.schema.alterTable('push_destinations').addColumn('workspaceId', 'text').execute();
  await defineIndex(db, 'push_destinations', ['userId']).execute();
  await defineIndex(db, 'push_destinations', ['workspaceId']).execute();
  await defineIndex(db, 'pushes', ['userId', 'createdAt']).execute();
}

export default { name: '013-workspace-destinations', up };
