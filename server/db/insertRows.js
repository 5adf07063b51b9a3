import { chunk } from 'es-toolkit/array';
import { sendWithoutWaiting } from './reuse.js';

// Both engines take at most 32,766 parameters in a statement.
const MAX_PARAMETERS = 30_000;

// Each number of rows is another prepared statement, whose memory is freed only long after its last
// use. So a storm's batches, which come in every size, go in parts of few sizes.
export const ROWS_IN_A_PART = 48;
const SIZE_STEP = 8;

function inFewSizes(rows) {
  const even = rows.length - (rows.length % SIZE_STEP);
  return [...chunk(rows.slice(0, even), ROWS_IN_A_PART), ...chunk(rows.slice(even), SIZE_STEP)];
}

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

async function insertInParts(db, table, rows, { shape, finish = (insert) => insert }) {
  if (rows.length === 0) return;
  const columns = columnsOf(rows);
  const filled = (row) =>
    Object.fromEntries(columns.map((column) => [column, row[column] ?? null]));
  const build = (part) => finish(db.insertInto(table).values(part.map(filled)));
  const reuse = (part) =>
    sendWithoutWaiting(db, `${shape} ${table} ${columns}`, parametersOf(part, columns), () =>
      build(part),
    );
  if (shape) await Promise.all(inFewSizes(rows).map(reuse));
  else
    for (const part of chunk(rows, Math.floor(MAX_PARAMETERS / columns.length)))
      await build(part).execute();
}

/**
 * Inserts any number of rows, none included. What a row lacks is null. `finish` may add `onConflict`.
 * Inside `transact`, a failure may come only from a later statement: see `sendWithoutWaiting`.
 */
export const insertRows = (db, table, rows, finish) =>
  insertInParts(db, table, rows, finish ? { finish } : { shape: 'insert' });

/** The same, leaving out those whose key is there already. */
export const insertNewRows = (db, table, rows) =>
  insertInParts(db, table, rows, {
    shape: 'insert new',
    finish: (insert) => insert.onConflict((clash) => clash.doNothing()),
  });

/** Inserts rows of totals, adding `amounts` to those of a row that has the same `key` already. */
export function addToTotals(db, table, rows, { key, amounts }) {
  const sums = (eb) =>
    Object.fromEntries(
      amounts.map((name) => [name, eb(`${table}.${name}`, '+', eb.ref(`excluded.${name}`))]),
    );
  return insertInParts(db, table, rows, {
    shape: `add ${amounts} by ${key}`,
    finish: (insert) => insert.onConflict((clash) => clash.columns(key).doUpdateSet(sums)),
  });
}
