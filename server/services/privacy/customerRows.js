import { pick } from 'es-toolkit/object';
import { TABLES } from '../../db/catalog.js';
import { eachPage } from '../../db/eachPage.js';
import { searchEntryOf } from '../alerts/records.js';
import { reindexItem } from '../items/search.js';
import { replaceInSearch } from '../search/entries.js';

/** Records that screens hold by version, and that search finds by their text. */
const REINDEX = {
  alerts: (tx, alert) => replaceInSearch(tx, 'alert', searchEntryOf(alert)),
  items: reindexItem,
};

/** A label is searched for as part of its item. */
async function reindexLabelled(tx, { itemId }) {
  const item = tx.db.selectFrom('items').selectAll().where('id', '=', itemId);
  await reindexItem(tx, await item.executeTakeFirstOrThrow());
}

// These show that the rows before them concern the customer, so they are erased last.
const LEADING = ['items', 'alerts'];

export const TEXT_TABLES = TABLES.filter(({ customerTexts }) => customerTexts.length > 0).sort(
  (a, b) => LEADING.indexOf(a.name) - LEADING.indexOf(b.name),
);

/** `{values, changes}`: the columns that `eraserOf(column)` changes, and each `{before, after}`. */
function eraseColumns({ customerTexts, json }, row, eraserOf) {
  const values = {};
  const changes = [];
  for (const column of customerTexts.filter((name) => row[name])) {
    const earlier = changes.length;
    function erase(before) {
      const after = eraserOf(column)(before);
      if (after !== before) changes.push({ before, after });
      return after;
    }
    const eraseStrings = (_key, value) => (typeof value === 'string' ? erase(value) : value);
    const text = json.includes(column)
      ? JSON.stringify(JSON.parse(row[column], eraseStrings))
      : erase(row[column]);
    if (changes.length > earlier) values[column] = text;
  }
  return { values, changes };
}

/**
 * Resolves to a function from a catalog entry and its row to `{values, changes}`. A row concerns
 * the customer if it names them, or belongs to an alert or an item that does.
 */
export async function createRowEraser(ctx, projectIds, { alertIds }, texts) {
  const concerned = new Set(alertIds);
  const concernsThem = (table, row) =>
    [row.id, row.alertId, row[table.parent?.by]].some((id) => concerned.has(id)) ||
    eraseColumns(table, row, () => texts.anywhere).changes.length > 0;

  for (const table of TEXT_TABLES.filter(({ name }) => LEADING.includes(name)).reverse()) {
    for (const projectId of projectIds) {
      for await (const rows of eachPage(ctx, table.name, { projectId })) {
        for (const row of rows) if (concernsThem(table, row)) concerned.add(row.id);
      }
    }
  }

  return (table, row) =>
    concernsThem(table, row)
      ? eraseColumns(table, row, (column) =>
          table.customerKeys.includes(column) ? texts.inKey : texts.aboutThem,
        )
      : { values: {}, changes: [] };
}

/** Whether another row, such as an earlier customer's, has become what `row` is about to be. */
async function hasTwin({ db }, { name, unique }, row, isIt) {
  if (!unique) return false;
  const twin = db
    .selectFrom(name)
    .select(unique)
    .where((eb) => eb.and(pick(row, unique)).and(eb.not(isIt(eb))));
  return Boolean(await twin.executeTakeFirst());
}

/** Reads the row again under the project's lock, so that a member's edit meanwhile is not lost. */
export async function rewriteRow(tx, table, found, eraseRow) {
  const isIt = (eb) => eb.and(pick(found, found.id ? ['id'] : [table.ownedBy[0], ...table.order]));
  const row = await tx.db.selectFrom(table.name).selectAll().where(isIt).executeTakeFirst();
  const values = row && eraseRow(table, row).values;
  if (!row || Object.keys(values).length === 0) return;
  const reindex = REINDEX[table.name];
  if (reindex) values.version = row.version + 1;
  const erased = { ...row, ...values };
  const write = (await hasTwin(tx, table, erased, isIt))
    ? tx.db.deleteFrom(table.name)
    : tx.db.updateTable(table.name).set(values);
  await write.where(isIt).execute();
  await reindex?.(tx, erased);
  if (table.name === 'item_labels') await reindexLabelled(tx, erased);
}
