import { runReusing, sendWithoutWaiting } from './reuse.js';

// Both engines take at most 32,766 parameters in a statement.
const MAX_PARAMETERS = 30_000;

// Each number of rows is another prepared statement, whose memory is freed only long after its last
// use. So a storm's batches, which come in every size, go in parts of few sizes.
export const ROWS_IN_A_PART = 50;

// Plain loops: these two run for every event, and `flatMap` is several times slower.
function columnsOf(rows) {
  const columns = new Set();
  for (const row of rows) for (const column in row) columns.add(column);
  return [...columns];
}

function parametersOf(rows, columns) {
  const parameters = [];
  for (const row of rows) for (const column of columns) parameters.push(row[column] ?? null);
  return parameters;
}

async function insertInParts(db, table, rows, { shape, finish = (insert) => insert, run }) {
  if (rows.length === 0) return;
  const columns = columnsOf(rows);
  const filled = (row) =>
    Object.fromEntries(columns.map((column) => [column, row[column] ?? null]));
  const perStatement =
    run === sendWithoutWaiting ? ROWS_IN_A_PART : Math.floor(MAX_PARAMETERS / columns.length);
  for (let start = 0; start < rows.length; start += perStatement) {
    const part = rows.slice(start, start + perStatement);
    const build = () => finish(db.insertInto(table).values(part.map(filled)));
    if (shape) await run(db, `${shape} ${table} ${columns}`, parametersOf(part, columns), build);
    else await build().execute();
  }
}

/** Inserts any number of rows, none included. What a row lacks is null. `finish` may add `onConflict`. */
export const insertRows = (db, table, rows, finish) =>
  insertInParts(db, table, rows, finish ? { finish } : { shape: 'insert', run: runReusing });

/** For ingest's batches, which cannot afford a round trip: see `sendWithoutWaiting`. */
export const insertRowsWithoutWaiting = (db, table, rows) =>
  insertInParts(db, table, rows, { shape: 'insert', run: sendWithoutWaiting });

/** The same, leaving out those whose key is there already. */
export const insertNewRowsWithoutWaiting = (db, table, rows) =>
  insertInParts(db, table, rows, {
    shape: 'insert new',
    run: sendWithoutWaiting,
    finish: (insert) => insert.onConflict((clash) => clash.doNothing()),
  });

const totalsAdder =
  (run) =>
  (db, table, rows, { key, amounts }) =>
    insertInParts(db, table, rows, {
      run,
      shape: `add ${amounts} by ${key}`,
      finish: (insert) =>
        insert.onConflict((clash) =>
          clash
            .columns(key)
            .doUpdateSet((eb) =>
              Object.fromEntries(
                amounts.map((name) => [
                  name,
                  eb(`${table}.${name}`, '+', eb.ref(`excluded.${name}`)),
                ]),
              ),
            ),
        ),
    });

/** Inserts rows of totals, adding `amounts` to those of a row that has the same `key` already. */
export const addToTotals = totalsAdder(runReusing);

export const addToTotalsWithoutWaiting = totalsAdder(sendWithoutWaiting);
