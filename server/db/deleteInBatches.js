// Each batch is a transaction of its own, and small enough that ingest never waits long for one.
const BATCH_ROWS = 400;

/** Deletes the rows that `matches`, until `signal` aborts. Resolves to how many went. */
export async function deleteInBatches({ db, engine }, table, matches, signal, rows = BATCH_ROWS) {
  const batch = db.selectFrom(table).select(engine.rowAddress).where(matches).limit(rows);
  let deleted = 0;
  while (!signal.aborted) {
    const { numDeletedRows } = await db
      .deleteFrom(table)
      .where(engine.rowAddress, 'in', batch)
      .executeTakeFirst();
    deleted += Number(numDeletedRows);
    if (numDeletedRows < rows) break;
  }
  return deleted;
}
