import { differences } from '../../../rules/edits.js';
import { eachPage } from '../../db/eachPage.js';
import { packEvent, unpackEvent } from '../../sources/packing.js';
import { searchEntryOf as alertEntryOf } from '../alerts/records.js';
import { searchEntryOf as itemEntryOf } from '../items/changes.js';
import { lockProject } from '../projects/projects.js';
import { replaceInSearch } from '../search/entries.js';
import { transact } from '../transact.js';

/** Where text from an event ends up, or is copied to by a member. */
const TEXTS = {
  alerts: {
    columns: ['title', 'message', 'fingerprint', 'component'],
    search: ['alert', alertEntryOf],
  },
  items: { columns: ['title', 'description', 'stepsToReproduce'], search: ['item', itemEntryOf] },
  comments: { columns: ['body'] },
  item_history: { columns: ['oldValue', 'newValue'] },
  alert_history: { columns: ['details'], isJson: true },
};

function changesTo(table, row, erase) {
  const { columns, isJson } = TEXTS[table];
  const eraseJson = (text) =>
    JSON.stringify(JSON.parse(text), (_key, value) =>
      typeof value === 'string' ? erase(value) : value,
    );
  const erased = columns.map((column) => [
    column,
    row[column] && (isJson ? eraseJson : erase)(row[column]),
  ]);
  return differences(row, Object.fromEntries(erased));
}

/** Reads the row again under the project's lock, so that a member's edit meanwhile is not lost. */
async function eraseFromRow(tx, table, id, erase) {
  const row = await tx.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  const changes = row ? changesTo(table, row, erase) : {};
  if (Object.keys(changes).length === 0) return;
  const { search } = TEXTS[table];
  if (search) changes.version = row.version + 1;
  await tx.db.updateTable(table).set(changes).where('id', '=', id).execute();
  if (search) await replaceInSearch(tx, search[0], search[1]({ ...row, ...changes }));
}

async function eraseFromEvent(tx, matcher, { seq, alertId, body }) {
  const { event, erase } = matcher.eraseFrom(unpackEvent(body));
  await tx.db
    .updateTable('events')
    .set({ body: packEvent(event) })
    .where('seq', '=', seq)
    .execute();
  await eraseFromRow(tx, 'alerts', alertId, erase);
}

/** Counts a project's events and other records that hold the customer and, if told to, erases. */
export async function sweepProject(ctx, projectId, { matcher, erasing, found, signal }) {
  async function sweep(table, key, holds, erase) {
    for await (const rows of eachPage(
      ctx.db.selectFrom(table).selectAll().where('projectId', '=', projectId),
      key,
    )) {
      if (signal.aborted) return;
      const holding = rows.filter(holds);
      found[table === 'events' ? 'events' : 'records'] += holding.length;
      if (!erasing || holding.length === 0) continue;
      await transact(ctx, async (tx) => {
        await lockProject(tx, projectId);
        for (const row of holding) await erase(tx, row);
      });
    }
  }

  for (const table of matcher.isFoundInText ? Object.keys(TEXTS) : []) {
    await sweep(
      table,
      ['id'],
      (row) => TEXTS[table].columns.some((column) => matcher.isIn(row[column])),
      (tx, { id }) => eraseFromRow(tx, table, id, matcher.eraseText),
    );
  }
  await sweep(
    'events',
    ['receivedAt', 'seq'],
    ({ body }) => matcher.isIn(unpackEvent(body)),
    (tx, row) => eraseFromEvent(tx, matcher, row),
  );
}
