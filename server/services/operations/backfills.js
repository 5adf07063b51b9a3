import { tableNamed } from '../../db/catalog.js';
import { readPage } from '../../db/paging.js';
import { learnFromEvents } from '../alerts/backfill.js';
import { indexPlaces } from '../alerts/places.js';
import { reindexItem } from '../items/search.js';
import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';

// What an upgrade left to do, which would have made its migration long. Each page is one
// transaction with its place in `backfills`, so ingest goes on and a restart loses nothing.

const ROWS_A_TURN = 100;

/** In order, each table with what is done to a page of a project's rows. */
const STAGES = {
  events: learnFromEvents,
  alerts: (tx, _project, rows) => Promise.all(rows.map((alert) => indexPlaces(tx, alert))),
  items: (tx, _project, rows) => Promise.all(rows.map((item) => reindexItem(tx, item))),
};

const stageAfter = (stage) => Object.keys(STAGES)[Object.keys(STAGES).indexOf(stage) + 1];

function readTurn({ db }, { projectId, stage, cursor, until }) {
  const rows = db
    .selectFrom(stage)
    .selectAll()
    .where('projectId', '=', projectId)
    .$if(stage === 'events', (events) => events.where('receivedAt', '<=', until));
  const order = tableNamed(stage).order.map((column) => [column, 'asc']);
  return readPage(rows, order, { limit: ROWS_A_TURN, cursor });
}

/** Reads under the lock, or it could bring back a customer who was erased meanwhile. */
async function takeTurn(tx, backfill) {
  const { projectId } = backfill;
  const project = await lockProject(tx, projectId);
  if (project && !project.deletedAt) {
    const { data, nextCursor: cursor } = await readTurn(tx, backfill);
    if (data.length > 0) await STAGES[backfill.stage](tx, project, data);
    const stage = cursor ? backfill.stage : stageAfter(backfill.stage);
    const next = tx.db.updateTable('backfills').set({ stage, cursor });
    if (stage) return next.where('projectId', '=', projectId).execute();
  }
  return tx.db.deleteFrom('backfills').where('projectId', '=', projectId).execute();
}

export async function runBackfills(ctx, signal) {
  while (!signal.aborted) {
    const backfills = await ctx.db.selectFrom('backfills').selectAll().execute();
    if (backfills.length === 0) return;
    for (const backfill of backfills) {
      if (!signal.aborted) await transact(ctx, (tx) => takeTurn(tx, backfill));
    }
  }
}
