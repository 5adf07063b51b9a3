import { chunk, groupBy } from 'es-toolkit/array';
import { childrenOf } from '../../db/catalog.js';
import { wipeSoon } from '../../db/wipeSoon.js';

// Nothing is kept in memory: after a crash, `deleted_alerts` says what is left to do.

// On SQLite, other reads wait for each.
const ROWS_A_READ = 4000;
// Each is a transaction of its own, and small enough that ingest never waits long for one.
const ROWS_A_WRITE = 400;

/** Not every table has an index for this, so the search is a read, for which no writer waits. */
async function deleteRowsOf({ db, engine }, { name, parent }, projectId, signal) {
  const { rowAddress } = engine;
  const marks = db.selectFrom('deleted_alerts').select('id');
  const search = db
    .selectFrom(name)
    .select(`${rowAddress} as address`)
    .where(parent.by, 'in', marks.where('projectId', '=', projectId))
    .$if(Boolean(parent.within), (rows) => rows.where(parent.within, '=', projectId))
    .limit(ROWS_A_READ);
  // By now an address may be another row's.
  const removal = db
    .deleteFrom(name)
    .where(({ exists }) =>
      exists(marks.whereRef('deleted_alerts.id', '=', `${name}.${parent.by}`)),
    );
  while (!signal.aborted) {
    const addresses = (await search.execute()).map(({ address }) => address);
    if (addresses.length === 0) return;
    for (const some of chunk(addresses, ROWS_A_WRITE)) {
      if (!signal.aborted) await removal.where(rowAddress, 'in', some).execute();
    }
  }
}

/** Removes the bulky rows that deleted alerts left behind, in turns with ingest. */
export async function emptyDeletedAlerts(ctx, signal) {
  const marks = await ctx.db.selectFrom('deleted_alerts').selectAll().execute();
  const bulky = childrenOf('alerts').filter(({ isBulky }) => isBulky);
  for (const [projectId, own] of Object.entries(groupBy(marks, (mark) => mark.projectId))) {
    for (const table of bulky) await deleteRowsOf(ctx, table, projectId, signal);
    if (signal.aborted) return;
    await wipeSoon(ctx);
    for (const some of chunk(own, ROWS_A_WRITE)) {
      const ids = some.map(({ id }) => id);
      await ctx.db.deleteFrom('deleted_alerts').where('id', 'in', ids).execute();
    }
  }
}
