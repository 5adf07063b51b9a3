import { importFolder } from '../core/importFolder.js';

// What every table and column is. Purge, deletion, erasure and export all follow from this, and a
// test fails on anything in the database that it lacks. Each file of catalog/ has some entries:
// - `ownedBy`: the columns, among projectId, workspaceId and userId, whose owner takes the rows with
//   it. The first says whose data they are. It is empty for the server's own, and for the owners.
// - `parent`: `{table, by, within}`, the record that they go with. `within` is a column that the two
//   share, for a table with no index on `by`. With none on both either, `scanBy` is an indexed
//   column by which to go through all the rows `within`.
//   A child of alerts adds `onMerge`: its rows `'move'` to the surviving alert, or they `'drop'`, or
//   they combine by `{key, sum, min, max}`, where `key` is the rest of their unique key.
// - `about`: `{table, by}`, for a table with no projectId, a record whose project takes the row with it.
// - `isBulky`, for a child of alerts that has rows without number. They go after their alert, by a job.
// - `order`: the columns of an index to page by after the owner, unless that is `id`.
// - `inWorkspaceExport`, `inAccountExport`: the name of their list there. An account's export has
//   the rows that it owns, or those whose `author` column names it.
// - `inErasure`: `[noun, plural]` for an erasure's findings, where the table's name would not do.
// - `unique`: the columns of a unique key that an erasure may change. A row that it would make the
//   same as another goes.
// - `isDerived`, and nothing else, for a table that empties by itself and is never copied.

/** Every column is in exactly one of these lists. `packed` is an event, as sources/packing.js stores it. */
export const COLUMN_KINDS = ['plain', 'times', 'flags', 'json', 'packed', 'internal', 'secret'];

/**
 * A column may be in any of these too.
 * - `people` hold a member's id, which becomes null when they delete their data;
 * - `actors` do too, where null would mean that Watchpost had acted, or is not allowed;
 * - `textsWithPeople` may hold a member's id, as a mention or a former assignee;
 * - `customerTexts` may name a customer. So may whatever is `packed`;
 * - `customerKeys` are those among them in which a program joins names, as in cart-ann@x.io.
 */
export const COLUMN_TRAITS = [
  'people',
  'actors',
  'textsWithPeople',
  'customerTexts',
  'customerKeys',
];

const DEFAULTS = {
  order: ['id'],
  ...Object.fromEntries([...COLUMN_KINDS, ...COLUMN_TRAITS].map((list) => [list, []])),
};

const ENTRIES = Object.assign({}, ...(await importFolder(new URL('catalog/', import.meta.url))));

/** The tables that hold data, each with its `name`. */
export const TABLES = Object.entries(ENTRIES)
  .filter(([, entry]) => !entry.isDerived)
  .map(([name, entry]) => ({ name, ...DEFAULTS, ...entry }));

export const tableNamed = (name) => TABLES.find((table) => table.name === name);

export const tablesOwnedBy = (column) => TABLES.filter(({ ownedBy }) => ownedBy.includes(column));

export const childrenOf = (name) => TABLES.filter(({ parent }) => parent?.table === name);

/** SQLite keeps a search index as several tables, whose names it chooses. */
export const isDerived = (name) =>
  name.startsWith('search_index') || Boolean(ENTRIES[name]?.isDerived);
