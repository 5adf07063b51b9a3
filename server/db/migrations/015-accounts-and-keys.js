import { defineIndex, defineTable } from '../tables.js';

const startingAt = (value) => (column) => column.notNull().defaultTo(value);

async function addRetiredKeys(db) {
  for (const table of ['projects', 'monitors'])
    await db.schema.alterTable(table).addColumn('keyVersion', 'integer', startingAt(1)).execute();
  await db.schema.alterTable('projects').addColumn('oldKeysFrom', 'integer').execute();
  for (const column of ['oldKeysUntil', 'oldKeyUsedAt', 'oldKeyRefusedAt'])
    await db.schema.alterTable('projects').addColumn(column, 'bigint').execute();
  // `id` is the key's hash.
  await defineTable(db, 'retired_keys', {
    id: 'text',
    projectId: 'text',
    keyVersion: 'int',
  }).execute();
  await defineIndex(db, 'retired_keys', ['projectId']).execute();
}

async function addFormerMembers(db) {
  await defineTable(db, 'former_members', { workspaceId: 'text', userId: 'text' })
    .addPrimaryKeyConstraint('former_members_key', ['workspaceId', 'userId'])
    .execute();
  await defineIndex(db, 'former_members', ['userId']).execute();
  // Whoever has left either came by an invite or, as the founder, made one.
  const named = (column) =>
    db
      .selectFrom('invites')
      .select(['workspaceId', `${column} as userId`])
      .where(column, 'is not', null);
  await db
    .insertInto('former_members')
    .columns(['workspaceId', 'userId'])
    .expression(
      named('usedBy')
        .union(named('createdBy'))
        .except(db.selectFrom('memberships').select(['workspaceId', 'userId'])),
    )
    .execute();
}

async function up(db) {
  await addRetiredKeys(db);
  await addFormerMembers(db);
  await db.schema.alterTable('applied_writes').addColumn('sealedSecrets', 'text').execute();
  await db.schema
    .alterTable('push_destinations')
    .addColumn('wrongCodes', 'integer', startingAt(0))
    .execute();
}

export default { name: '015-accounts-and-keys', up };
