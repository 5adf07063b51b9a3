import { readPage } from './paging.js';

const PAGE_ROWS = 200;

/** Tables that are not read in the order of `id`. An index has each of these after `projectId`. */
const KEYS = {
  alerts: ['groupKey', 'id'],
  alert_history: ['alertId', 'id'],
  events: ['receivedAt', 'seq'],
  alert_counts: ['hour', 'alertId'],
  project_counts: ['quarter'],
  project_uptime: ['quarter'],
  health_days: ['day'],
  item_labels: ['folded', 'itemId'],
  push_preferences: ['userId'],
};

/** A table's rows that equal `match`, a page at a time. No read stays open in between. */
export async function* eachPage({ db }, table, match) {
  const query = db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(match));
  const order = (KEYS[table] ?? ['id']).map((column) => [column, 'asc']);
  let cursor;
  do {
    const page = await readPage(query, order, { limit: PAGE_ROWS, cursor });
    if (page.data.length > 0) yield page.data;
    cursor = page.nextCursor;
  } while (cursor);
}
