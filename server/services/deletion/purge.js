import { sql } from 'kysely';
import { listTables } from '../../db/schema.js';

// All of this follows the live schema, so that a new table cannot be forgotten. Nothing is kept
// in memory: after a crash, the marks on projects, workspaces and users say what is left to do.

// Small enough that ingest, which takes turns with the purge, never waits long.
const BATCH_ROWS = 400;

const PERSON_COLUMNS = [
  'actorId',
  'authorId',
  'assigneeId',
  'createdBy',
  'usedBy',
  'acknowledgedBy',
];

/** Text that may hold a person's id, as a mention or as a former assignee. */
const TEXTS_WITH_IDS = {
  comments: ['body'],
  item_history: ['oldValue', 'newValue'],
  alert_history: ['details'],
};
// Also a history's actor, where null would mean that Watchpost itself had acted.
const NOBODY = '00000000-0000-0000-0000-000000000000';

const having = (tables, column) => tables.filter(({ columns }) => columns.includes(column));

async function deleteInBatches({ db, engine }, table, column, id, signal) {
  const batch = db
    .selectFrom(table)
    .select(engine.rowAddress)
    .where(column, '=', id)
    .limit(BATCH_ROWS);
  let deleted = 0;
  while (!signal.aborted) {
    const { numDeletedRows } = await db
      .deleteFrom(table)
      .where(engine.rowAddress, 'in', batch)
      .executeTakeFirst();
    if (numDeletedRows === 0n) break;
    deleted += Number(numDeletedRows);
  }
  return deleted;
}

/** Passes over the tables until one finds nothing, in case a job in flight added a row. */
async function deleteOwned(ctx, tables, column, id, signal) {
  let deleted;
  do {
    deleted = 0;
    for (const { name } of tables) deleted += await deleteInBatches(ctx, name, column, id, signal);
  } while (deleted > 0);
}

export async function deleteOwnRows(ctx, userId) {
  for (const { name } of having(await listTables({ ...ctx.engine, db: ctx.db }), 'userId')) {
    await ctx.db.deleteFrom(name).where('userId', '=', userId).execute();
  }
}

async function forgetPerson(ctx, tables, userId) {
  await deleteOwnRows(ctx, userId);
  for (const column of PERSON_COLUMNS) {
    for (const { name } of having(tables, column)) {
      await ctx.db
        .updateTable(name)
        .set({ [column]: column === 'actorId' ? NOBODY : null })
        .where(column, '=', userId)
        .execute();
    }
  }
  for (const [table, columns] of Object.entries(TEXTS_WITH_IDS)) {
    for (const column of columns) {
      await ctx.db
        .updateTable(table)
        .set({ [column]: sql`replace(${sql.ref(column)}, ${userId}, ${NOBODY})` })
        .where(column, 'like', `%${userId}%`)
        .execute();
    }
  }
}

/** Removes every row of what has been deleted, and then its bytes. */
export async function purge(ctx, signal) {
  const { db, engine } = ctx;
  const due = await db.selectFrom('due_wipes').select('id').execute();
  if (due.length === 0) return;
  const tables = await listTables(engine);

  const steps = [
    [
      'projects',
      'deletedAt',
      (id) => deleteOwned(ctx, having(tables, 'projectId'), 'projectId', id, signal),
    ],
    [
      'workspaces',
      'deletedAt',
      (id) =>
        deleteOwned(
          ctx,
          having(tables, 'workspaceId').filter(({ name }) => name !== 'projects'),
          'workspaceId',
          id,
          signal,
        ),
    ],
    ['users', 'deletionRequestedAt', (id) => forgetPerson(ctx, tables, id)],
  ];
  for (const [table, mark, removeRows] of steps) {
    for (const { id } of await db
      .selectFrom(table)
      .select('id')
      .where(mark, 'is not', null)
      .execute()) {
      await removeRows(id);
      if (signal.aborted) return;
      await db.deleteFrom(table).where('id', '=', id).execute();
    }
  }

  if (await engine.wipeFreedSpace()) {
    await db
      .deleteFrom('due_wipes')
      .where(
        'id',
        'in',
        due.map(({ id }) => id),
      )
      .execute();
  }
}
