import { sql } from 'kysely';
import { insertRows } from './insertRows.js';
import { listTables } from './schema.js';

const BATCH_ROWS = 500;

/**
 * PostgreSQL's counters do not notice rows that bring their own numbers. No rollback undoes this,
 * so they are only ever moved forward.
 */
async function advanceCounters(db, { name, serials }) {
  for (const column of serials) {
    const counter = sql`pg_get_serial_sequence(${name}, ${column})`;
    await sql`select setval(${counter}, greatest(max(${sql.ref(column)}), nextval(${counter})))
      from ${sql.table(name)}`.execute(db);
  }
}

/** One side of a copy is silent while the other works, and must not be taken for frozen. */
const patiently = (engine, work) => async (transaction) => {
  if (engine.name === 'postgres')
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(transaction);
  return work(transaction);
};

/**
 * Replaces every row of `target` with those of `source`, from one snapshot and in one transaction.
 * Each is of either engine, and both have had the same migrations. Resolves to the number of rows.
 */
export async function copyDatabase(source, target) {
  const tables = await listTables(target);

  async function copyTables(from, to) {
    let copied = 0;
    for (const table of tables) {
      await to.deleteFrom(table.name).execute();
      for await (const rows of source.readInBatches(from, table.name, BATCH_ROWS)) {
        await insertRows(to, table.name, rows);
        copied += rows.length;
      }
      if (target.name === 'postgres') await advanceCounters(to, table);
    }
    return copied;
  }

  const copyFrom = (from) =>
    target.db.transaction().execute(patiently(target, (to) => copyTables(from, to)));
  return source.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(patiently(source, copyFrom));
}
