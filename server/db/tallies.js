import { mapValues } from 'es-toolkit/object';
import { onChangeOf, quoted, runAll, trigger } from './triggers.js';

// A tally is a small table that sums up a large one. Triggers keep it right whoever writes, and
// remove each of its rows along with the last that it stands for. So it is never copied or purged,
// which schema.js knows by a name that ends in `_tallies`.
//
// Released migrations call these, so what they create must not change.

/**
 * Creates and fills a tally. `keys` is `{column: [type, valueOf]}` and `amounts` is
 * `{column: valueOf}`, where `valueOf(row)` is SQL. The first amount must count rows.
 * `onUpdate({add, remove, adjust})` chooses what follows a change to the `watched` columns.
 */
async function defineTally(db, engine, { name, of: table, keys, amounts, watched, onUpdate }) {
  const key = quoted(Object.keys(keys));
  const sums = Object.keys(amounts);
  const keyOf = (row) => Object.values(keys).map(([, valueOf]) => valueOf(row));
  const increases = sums.map((sum) => `"${sum}" = ${name}."${sum}" + excluded."${sum}"`);
  const upsert = (rows) =>
    `insert into ${name} (${key}, ${quoted(sums)}) ${rows} on conflict (${key}) do update set ${increases}`;
  const each = (amountOf) => Object.values(amounts).map(amountOf);
  const addToRow = (row, amountOf) => upsert(`values (${keyOf(row)}, ${each(amountOf)})`);
  const addRows = (rows, sign) =>
    upsert(
      `select ${keyOf(rows)}, ${each((of) => `${sign}sum(${of(rows)})`)} from ${rows} group by ${keyOf(rows)}`,
    );
  const dropEmpty = (rows) =>
    `delete from ${name} where "${sums[0]}" = 0 and (${key}) in (${rows})`;

  const add = [addToRow('new', (of) => of('new'))];
  const remove = [addToRow('old', (of) => `-${of('old')}`), dropEmpty(`select ${keyOf('old')}`)];
  const adjust = [addToRow('new', (of) => `${of('new')} - ${of('old')}`)];
  const { storage, added, removed } = {
    sqlite: {
      storage: 'without rowid',
      added: [`after insert on ${table}`, add],
      removed: [`after delete on ${table}`, remove],
    },
    // By statement, since each update of a row in one transaction is slower than the one before.
    postgres: {
      storage: '',
      added: [`after insert on ${table} referencing new table as added`, [addRows('added', '+')]],
      removed: [
        `after delete on ${table} referencing old table as removed`,
        [addRows('removed', '-'), dropEmpty(`select ${keyOf('removed')} from removed`)],
      ],
    },
  }[engine.name];

  const columns = [
    ...Object.entries(keys).map(([column, [type]]) => `"${column}" ${type} not null`),
    ...sums.map((sum) => `"${sum}" bigint not null`),
  ];
  const changed = [onChangeOf(table, watched), onUpdate({ add, remove, adjust })];
  await runAll(db, [
    `create table ${name} (${columns}, primary key (${key})) ${storage}`,
    addRows(table, '+'),
    ...trigger(engine, `${name}_added`, ...added),
    ...trigger(engine, `${name}_removed`, ...removed),
    ...trigger(engine, `${name}_changed`, ...changed),
  ]);
}

const columnOf = (column) => (row) => `${row}."${column}"`;

const BLANKS = { text: "''", integer: '0' };

/**
 * The `count` of a table's rows for each combination of the columns in `by`, which is
 * `{column: 'text' | 'integer'}`. A null is counted as '' or 0.
 */
export const defineCounts = (db, engine, { by, ...names }) =>
  defineTally(db, engine, {
    ...names,
    keys: mapValues(by, (type, column) => [
      type,
      (row) => `coalesce(${row}."${column}", ${BLANKS[type]})`,
    ]),
    amounts: { count: () => 1 },
    watched: Object.keys(by),
    onUpdate: ({ add, remove }) => [...remove, ...add],
  });

/** The `sums` of a table of projects' quarter hours, for each `block` of `length` milliseconds. */
export const defineBlocks = (db, engine, { sums, length, ...names }) =>
  defineTally(db, engine, {
    ...names,
    keys: {
      projectId: ['text', columnOf('projectId')],
      block: ['bigint', (row) => `${row}.quarter - ${row}.quarter % ${length}`],
    },
    amounts: { quarters: () => 1, ...Object.fromEntries(sums.map((sum) => [sum, columnOf(sum)])) },
    watched: sums,
    onUpdate: ({ adjust }) => adjust,
  });
