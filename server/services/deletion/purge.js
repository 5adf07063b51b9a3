import { sql } from 'kysely';
import { deleteInBatches } from '../../db/deleteInBatches.js';
import { listTables } from '../../db/schema.js';

// All of this follows the live schema, so that a new table cannot be forgotten. Nothing is kept
// in memory: after a crash, the marks on projects, workspaces and users say what is left to do.

const ROWS_AN_UPDATE = 200;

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

/** Passes over the tables until one finds nothing, in case a job in flight added a row. */
async function deleteOwned(ctx, tables, column, id, signal) {
  let deleted;
  do {
    deleted = 0;
    for (const { name } of tables) {
      deleted += await deleteInBatches(ctx, name, (eb) => eb(column, '=', id), signal);
    }
  } while (deleted > 0);
}

export async function deleteOwnRows(ctx, userId) {
  for (const { name } of having(await listTables({ ...ctx.engine, db: ctx.db }), 'userId')) {
    await ctx.db.deleteFrom(name).where('userId', '=', userId).execute();
  }
}

/** No index finds these rows, so the search is a read of its own, for which no writer waits. */
async function updateInBatches({ db }, table, condition, changes) {
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where(...condition)
    .execute();
  while (rows.length > 0) {
    const ids = rows.splice(-ROWS_AN_UPDATE).map(({ id }) => id);
    await db
      .updateTable(table)
      .set(changes)
      .where('id', 'in', ids)
      .where(...condition)
      .execute();
  }
}

async function forgetPerson(ctx, tables, userId) {
  await deleteOwnRows(ctx, userId);
  for (const column of PERSON_COLUMNS) {
    const changes = { [column]: column === 'actorId' ? NOBODY : null };
    for (const { name } of having(tables, column)) {
      await updateInBatches(ctx, name, [column, '=', userId], changes);
    }
  }
  for (const [table, columns] of Object.entries(TEXTS_WITH_IDS)) {
    for (const column of columns) {
      const changes = { [column]: sql`replace(${sql.ref(column)}, ${userId}, ${NOBODY})` };
      await updateInBatches(ctx, table, [column, 'like', `%${userId}%`], changes);
    }
  }
}

/** Empties each marked row of `table` by `removeRows(id)`, and then removes the row itself. */
async function purgeMarked({ db }, table, mark, signal, removeRows) {
  const marked = await db.selectFrom(table).select('id').where(mark, 'is not', null).execute();
  for (const { id } of marked) {
    await removeRows(id);
    if (signal.aborted) return;
    await db.deleteFrom(table).where('id', '=', id).execute();
  }
}

/** Removes every row of what has been deleted, and then its bytes. */
export async function purge(ctx, signal) {
  const { db, engine } = ctx;
  const due = (await db.selectFrom('due_wipes').select('id').execute()).map(({ id }) => id);
  if (due.length === 0) return;
  const tables = await listTables(engine);
  // A project's row is the mark that its content must go, so it goes only after that content.
  const contents = tables.filter(({ name }) => name !== 'projects');
  const ownedBy = (column) => (id) =>
    deleteOwned(ctx, having(contents, column), column, id, signal);

  await purgeMarked(ctx, 'projects', 'deletedAt', signal, ownedBy('projectId'));
  await purgeMarked(ctx, 'workspaces', 'deletedAt', signal, ownedBy('workspaceId'));
  await purgeMarked(ctx, 'users', 'deletionRequestedAt', signal, (id) =>
    forgetPerson(ctx, tables, id),
  );

  if (!signal.aborted && (await engine.wipeFreedSpace())) {
    await db.deleteFrom('due_wipes').where('id', 'in', due).execute();
  }
}
