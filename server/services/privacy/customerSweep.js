import { differences } from '../../../rules/edits.js';
import { tableNamed, TABLES } from '../../db/catalog.js';
import { eachPage } from '../../db/eachPage.js';
import { searchEntryOf } from '../alerts/records.js';
import { removeUnusedStacks } from '../alerts/stacks.js';
import { rewriteEvent, withWholeEvents } from '../alerts/wholeEvents.js';
import { reindexItem } from '../items/search.js';
import { lockProject } from '../scope/locks.js';
import { listProjects } from '../scope/projects.js';
import { replaceInSearch } from '../search/entries.js';
import { transact } from '../transact.js';

/** Records that screens hold by version, and that search finds by their text. */
const REINDEX = {
  alerts: (tx, alert) => replaceInSearch(tx, 'alert', searchEntryOf(alert)),
  items: reindexItem,
};

const tablesWithCustomers = (owner) =>
  TABLES.filter(({ ownedBy, customerTexts }) => ownedBy[0] === owner && customerTexts.length > 0);

/** Each text of a row, read out of its JSON where that is how it is stored. */
function mapRow(table, row, change) {
  const { customerTexts, json } = tableNamed(table);
  const changeJson = (text) =>
    JSON.stringify(
      JSON.parse(text, (_key, value) => (typeof value === 'string' ? change(value) : value)),
    );
  return Object.fromEntries(
    customerTexts.map((column) => [
      column,
      row[column] && (json.includes(column) ? changeJson : change)(row[column]),
    ]),
  );
}

/** Reads the rows under the project's lock, so that a member's edit meanwhile is not lost. */
async function eraseFromRows(tx, table, [column, value], erase) {
  const reindex = REINDEX[table];
  const rows = await tx.db.selectFrom(table).selectAll().where(column, '=', value).execute();
  for (const row of rows) {
    const changes = differences(row, mapRow(table, row, erase));
    if (Object.keys(changes).length === 0) continue;
    if (reindex) changes.version = row.version + 1;
    await tx.db.updateTable(table).set(changes).where('id', '=', row.id).execute();
    await reindex?.(tx, { ...row, ...changes });
  }
}

/** Its alert, and a bug made from that, may repeat what only the event shows to be the customer. */
async function eraseFromEvent(tx, matcher, row) {
  const { alertId } = row;
  const { event, erase } = matcher.eraseFrom(row.event);
  await rewriteEvent(tx, row, event);
  await eraseFromRows(tx, 'alerts', ['id', alertId], erase);
  await eraseFromRows(tx, 'items', ['alertId', alertId], erase);
}

/**
 * Resolves to how many `events` and other `records` of a workspace hold the customer and, if
 * `erasing`, erases them there.
 */
export async function sweepWorkspace(ctx, workspaceId, { matcher, erasing, signal }) {
  const found = { events: 0, records: 0 };

  async function sweep(table, owner, holds, erase) {
    for await (const rows of eachPage(ctx, table, owner)) {
      if (signal.aborted) return;
      const holding = (table === 'events' ? await withWholeEvents(ctx, rows) : rows).filter(holds);
      found[table === 'events' ? 'events' : 'records'] += holding.length;
      if (!erasing || holding.length === 0) continue;
      await transact(ctx, async (tx) => {
        if (owner.projectId) await lockProject(tx, owner.projectId);
        for (const row of holding) await erase(tx, row);
      });
    }
  }

  async function sweepTexts({ name: table, customerTexts }, owner) {
    if (!matcher.isFoundInText) return;
    await sweep(
      table,
      owner,
      (row) => customerTexts.some((column) => matcher.isIn(row[column])),
      (tx, { id }) => eraseFromRows(tx, table, ['id', id], matcher.eraseText),
    );
  }

  for (const table of tablesWithCustomers('workspaceId')) await sweepTexts(table, { workspaceId });
  for (const { id: projectId } of await listProjects(ctx, workspaceId)) {
    for (const table of tablesWithCustomers('projectId')) await sweepTexts(table, { projectId });
    await sweep(
      'events',
      { projectId },
      ({ event }) => matcher.isIn(event),
      (tx, row) => eraseFromEvent(tx, matcher, row),
    );
    if (erasing) await removeUnusedStacks(ctx, projectId, signal);
  }
  if (erasing) await ctx.ingest.forgetCached();
  return found;
}
