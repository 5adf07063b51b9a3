// Both engines take at most 32,766 parameters in a statement.
const MAX_PARAMETERS = 30_000;

/** Inserts any number of rows, none included. `finish` may add an `onConflict` clause. */
export async function insertRows(db, table, rows, finish = (insert) => insert) {
  if (rows.length === 0) return;
  const perStatement = Math.floor(MAX_PARAMETERS / Object.keys(rows[0]).length);
  for (let start = 0; start < rows.length; start += perStatement) {
    await finish(db.insertInto(table).values(rows.slice(start, start + perStatement))).execute();
  }
}

/** Inserts rows of totals, adding `amounts` to those of a row that has the same `key` already. */
export const addToTotals = (db, table, rows, { key, amounts }) =>
  insertRows(db, table, rows, (insert) =>
    insert.onConflict((clash) =>
      clash
        .columns(key)
        .doUpdateSet((eb) =>
          Object.fromEntries(
            amounts.map((name) => [name, eb(`${table}.${name}`, '+', eb.ref(`excluded.${name}`))]),
          ),
        ),
    ),
  );
