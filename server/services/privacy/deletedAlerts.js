import { chunk } from 'es-toolkit/array';
import { childrenOf } from '../../db/catalog.js';
import { readIds } from '../../db/readIds.js';
import { wipeSoon } from '../../db/wipeSoon.js';

// Nothing is kept in memory: after a crash, `deleted_alerts` says what is left to do.

// On SQLite, other reads wait for each, so none looks at more rows than this.
const ROWS_A_READ = 4000;
// Each is a transaction of its own, and small enough that ingest never waits long for one.
const ROWS_A_WRITE = 400;

const isOfDeletedAlert =
  ({ name, parent }) =>
  ({ exists, selectFrom }) =>
    exists(
      selectFrom('deleted_alerts')
        .select('id')
        .whereRef('deleted_alerts.id', '=', `${name}.${parent.by}`),
    );

/** Deletes the rows that `search` selects, which is a read so that no writer waits. Resolves to how many. */
async function deleteFound({ db, engine: { rowAddress } }, table, search, signal) {
  const found = await search.select(`${rowAddress} as address`).execute();
  // By now an address may be another row's.
  const removal = db.deleteFrom(table.name).where(isOfDeletedAlert(table));
  const addresses = found.map(({ address }) => address);
  for (const some of chunk(addresses, ROWS_A_WRITE)) {
    if (!signal.aborted) await removal.where(rowAddress, 'in', some).execute();
  }
  return found.length;
}

async function deleteByAlert(ctx, table, rows, alertIds, signal) {
  for (const some of chunk(alertIds, ROWS_A_WRITE)) {
    const search = rows.where(table.parent.by, 'in', some).limit(ROWS_A_READ);
    while (!signal.aborted && (await deleteFound(ctx, table, search, signal)) === ROWS_A_READ);
  }
}

/** Goes once through a project's rows, a stretch at a time. */
async function deleteByScan(ctx, table, rows, signal) {
  const { scanBy } = table.parent;
  for (let rest = rows; rest && !signal.aborted;) {
    const last = await rest
      .select(scanBy)
      .orderBy(scanBy)
      .limit(1)
      .offset(ROWS_A_READ)
      .executeTakeFirst();
    const stretch = last ? rest.where(scanBy, '<=', last[scanBy]) : rest;
    await deleteFound(ctx, table, stretch.where(isOfDeletedAlert(table)), signal);
    rest = last && rows.where(scanBy, '>', last[scanBy]);
  }
}

function deleteRowsOf(ctx, table, projectId, alertIds, signal) {
  const { within, scanBy } = table.parent;
  const all = ctx.db.selectFrom(table.name);
  const rows = within ? all.where(within, '=', projectId) : all;
  return scanBy
    ? deleteByScan(ctx, table, rows, signal)
    : deleteByAlert(ctx, table, rows, alertIds, signal);
}

/** Removes the bulky rows that deleted alerts left behind, in turns with ingest. */
export async function emptyDeletedAlerts(ctx, signal) {
  const marks = ctx.db.selectFrom('deleted_alerts');
  const bulky = childrenOf('alerts').filter(({ isBulky }) => isBulky);
  for (const { projectId } of await marks.select('projectId').distinct().execute()) {
    const ids = await readIds(ctx.db, marks.where('projectId', '=', projectId));
    for (const table of bulky) await deleteRowsOf(ctx, table, projectId, ids, signal);
    if (signal.aborted) return;
    await wipeSoon(ctx);
    for (const some of chunk(ids, ROWS_A_WRITE))
      await ctx.db.deleteFrom('deleted_alerts').where('id', 'in', some).execute();
  }
}
