import { sql } from 'kysely';
import { TABLES, tablesOwnedBy } from '../../db/catalog.js';
import { deleteInBatches } from '../../db/deleteInBatches.js';

// Nothing is kept in memory: after a crash, the marks on projects, workspaces and users say what is
// left to do.

const ROWS_AN_UPDATE = 200;

// Stands for a former member where null cannot.
const NOBODY = '00000000-0000-0000-0000-000000000000';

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

/** Before the project's own rows, which alone say that these are about it. */
async function deleteRowsAbout(ctx, projectId, signal) {
  for (const { name, about } of TABLES.filter((table) => table.about)) {
    const records = ctx.db.selectFrom(about.table).select('id').where('projectId', '=', projectId);
    await deleteInBatches(ctx, name, (eb) => eb(about.by, 'in', records), signal);
  }
}

export async function deleteOwnRows(ctx, userId) {
  for (const { name } of tablesOwnedBy('userId')) {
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

async function forgetPerson(ctx, userId) {
  await deleteOwnRows(ctx, userId);
  for (const { name, people, actors, textsWithPeople } of TABLES) {
    for (const column of [...people, ...actors]) {
      const changes = { [column]: actors.includes(column) ? NOBODY : null };
      await updateInBatches(ctx, name, [column, '=', userId], changes);
    }
    for (const column of textsWithPeople) {
      const changes = { [column]: sql`replace(${sql.ref(column)}, ${userId}, ${NOBODY})` };
      await updateInBatches(ctx, name, [column, 'like', `%${userId}%`], changes);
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
  const marks = await db.selectFrom('due_wipes').select('id').where('bytesOnly', '=', 0).execute();
  const due = marks.map(({ id }) => id);
  if (due.length === 0) return;
  // A project's row is the mark that its content must go, so it goes only after that content.
  const contents = (column) => tablesOwnedBy(column).filter(({ name }) => name !== 'projects');
  const ownedBy = (column) => (id) => deleteOwned(ctx, contents(column), column, id, signal);

  await purgeMarked(ctx, 'projects', 'deletedAt', signal, async (id) => {
    await deleteRowsAbout(ctx, id, signal);
    await ownedBy('projectId')(id);
  });
  await purgeMarked(ctx, 'workspaces', 'deletedAt', signal, ownedBy('workspaceId'));
  await purgeMarked(ctx, 'users', 'deletionRequestedAt', signal, (id) => forgetPerson(ctx, id));

  if (!signal.aborted && (await engine.wipeFreedSpace())) {
    await db.deleteFrom('due_wipes').where('id', 'in', due).execute();
  }
}
