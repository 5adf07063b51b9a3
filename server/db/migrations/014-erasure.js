const addCount = (db, table, column) =>
  db.schema
    .alterTable(table)
    .addColumn(column, 'integer', (definition) => definition.notNull().defaultTo(0))
    .execute();

async function up(db) {
  // 1 after a few records were deleted, which leaves nothing to purge but their bytes.
  await addCount(db, 'due_wipes', 'bytesOnly');
  // By this a device that was away learns that its copy may hold someone who has been erased.
  await addCount(db, 'workspaces', 'erasureCount');
  await db.schema.alterTable('erasures').addColumn('findings', 'text').execute();
}

export default { name: '014-erasure', up };
