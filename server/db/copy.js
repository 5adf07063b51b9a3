import { sql } from 'kysely';
import { OperatorError } from '../core/errors.js';
import { insertRows } from './insertRows.js';
import { listTables } from './schema.js';

const BATCH_ROWS = 500;

/** PostgreSQL's counters do not notice rows that bring their own numbers. */
async function advanceCounters(db, { name, serials }) {
  for (const column of serials) {
    await sql`select setval(pg_get_serial_sequence(${name}, ${column}), max(${sql.ref(column)})) from ${sql.table(name)}`.execute(
      db,
    );
  }
}

/**
 * Copies every row from one migrated database to another, of either engine, from one snapshot and
 * in one transaction. Resolves to the number of rows.
 */
export async function copyDatabase(source, target, { replace = false } = {}) {
  const tables = await listTables(target);
  let copied = 0;

  async function copyTables(from, to) {
    if (!replace && (await to.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
      throw new OperatorError(
        'The destination has accounts already. Add --replace to overwrite all that it holds',
      );
    }
    for (const table of tables) {
      await to.deleteFrom(table.name).execute();
      for await (const rows of source.readInBatches(from, table.name, BATCH_ROWS)) {
        await insertRows(to, table.name, rows);
        copied += rows.length;
      }
      if (target.name === 'postgres') await advanceCounters(to, table);
    }
  }

  await source.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((from) => target.db.transaction().execute((to) => copyTables(from, to)));
  return copied;
}
