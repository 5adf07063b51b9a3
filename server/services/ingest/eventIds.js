import { INGEST, REMEMBERED_EVENT_IDS } from '../../../rules/limits.js';
import { MINUTE } from '../../../rules/time.js';
import { readPage } from '../../db/paging.js';

// Trimming takes turns with ingest, and has two rows to delete for each event. With smaller turns
// than this it would fall ever further behind a storm.
export const TRIMMED_AT_ONCE = 8 * INGEST.batchEvents;
// Events are stored in nearly the order of their receipt, and never further out of it than this.
const DISORDER = MINUTE;
const ORDER = [
  ['receivedAt', 'asc'],
  ['eventId', 'asc'],
];

/** When the oldest raw event came, for each of a project's alerts that has lost older ones. */
async function oldestKeptByAlert({ db, settings }, projectId) {
  const alerts = await db
    .selectFrom('alerts')
    .select(({ selectFrom }) => [
      'id',
      selectFrom('events')
        .select('receivedAt')
        .whereRef('alertId', '=', 'alerts.id')
        .orderBy('seq')
        .limit(1)
        .as('oldestKept'),
    ])
    .where('projectId', '=', projectId)
    .where('eventCount', '>', settings.keepEvents)
    .execute();
  return new Map(alerts.map(({ id, oldestKept }) => [id, oldestKept ?? Infinity]));
}

/** Forgets a project's event ids, but for its newest and those whose raw events are kept. */
export async function forgetOldEventIds(ctx, projectId, signal) {
  const ids = ctx.db.selectFrom('event_ids').where('projectId', '=', projectId);
  const lastRemembered = await ids
    .select('receivedAt')
    .orderBy('receivedAt', 'desc')
    .limit(1)
    .offset(REMEMBERED_EVENT_IDS - 1)
    .executeTakeFirst();
  if (!lastRemembered) return;

  const oldestKept = await oldestKeptByAlert(ctx, projectId);
  const isTrimmed = ({ alertId, receivedAt }) =>
    oldestKept.has(alertId) && receivedAt < oldestKept.get(alertId) - DISORDER;
  const older = ids
    .select(['eventId', 'alertId', 'receivedAt'])
    .where('receivedAt', '<', lastRemembered.receivedAt);
  let cursor;
  do {
    const page = await readPage(older, ORDER, { limit: TRIMMED_AT_ONCE, cursor });
    const forgotten = page.data.filter(isTrimmed).map(({ eventId }) => eventId);
    if (forgotten.length > 0) {
      await ctx.db
        .deleteFrom('event_ids')
        .where('projectId', '=', projectId)
        .where('eventId', 'in', forgotten)
        .execute();
    }
    cursor = page.nextCursor;
  } while (cursor && !signal.aborted);
}
