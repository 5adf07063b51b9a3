import { groupBy } from 'es-toolkit/array';
import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';
import { indexPlaces } from './places.js';
import { readAlerts } from './records.js';

// Replacing an alert's words costs more than storing an event, and a storm may bring a new endpoint
// with each one. So ingest only marks the alert, and its words are replaced here, once for many.

// Among 50,000 alerts, each takes SQLite about 4 ms, for which events must wait.
const ALERTS_A_TURN = 5;
const MILLISECONDS_IN_A_STORM = 25;

async function reindex(tx, projectId, ids) {
  const [, alerts] = await Promise.all([lockProject(tx, projectId), readAlerts(tx, ids)]);
  await Promise.all(alerts.map((alert) => indexPlaces(tx, alert, { unindexedSince: null })));
}

/** Makes search find alerts by their new places and code. It gives way to a storm. */
export async function indexNewPlaces(ctx, signal) {
  const oldest = ctx.db
    .selectFrom('alerts')
    .select(['id', 'projectId'])
    .where('unindexedSince', 'is not', null)
    .orderBy('unindexedSince')
    .limit(ALERTS_A_TURN);
  const end = performance.now() + MILLISECONDS_IN_A_STORM;
  const hasTime = () => !ctx.ingest.isBusy() || performance.now() < end;
  let due;
  do {
    due = await oldest.execute();
    for (const [projectId, own] of Object.entries(groupBy(due, (alert) => alert.projectId))) {
      const ids = own.map(({ id }) => id);
      await transact(ctx, (tx) => reindex(tx, projectId, ids));
    }
  } while (due.length === ALERTS_A_TURN && hasTime() && !signal.aborted);
}
