import assert from 'node:assert/strict';
import { floorTo, HOUR } from '../../../rules/time.js';

const counted = (table, ...by) => ({ table, by, sums: { count: () => 1 } });
const inBlocks = (table, ...columns) => ({
  table,
  by: ['projectId', 'block'],
  sums: Object.fromEntries(columns.map((column) => [column, (row) => row[column]])),
});
const FACETS = ['projectId', 'status', 'severityRank', 'environment', 'assigneeId'];
export const TALLIES = {
  alert_tallies: counted('alerts', ...FACETS),
  item_tallies: counted('items', 'projectId', 'type', 'status', 'cancelled', 'priority'),
  release_tallies: counted(
    'items',
    'releaseId',
    'projectId',
    'cancelled',
    'status',
    'type',
    'severity',
  ),
  label_tallies: counted('item_labels', 'projectId', 'folded', 'openBug'),
  event_tallies: inBlocks('project_counts', 'count'),
  uptime_tallies: inBlocks('project_uptime', 'up', 'watched'),
};

export const rowsOf = (db, table) => db.selectFrom(table).selectAll().execute();
const keyOf = (row, columns) => columns.map((column) => row[column] || '').join();

/** Works out every tally afresh and compares. Resolves to the names of those that are empty. */
export async function assertTalliesTrue(db) {
  const empty = [];
  for (const [name, { table, by, sums }] of Object.entries(TALLIES)) {
    const [kept, rows] = [await rowsOf(db, name), await rowsOf(db, table)];
    for (const [column, amountOf] of Object.entries(sums)) {
      const expected = new Map();
      for (const row of rows) {
        const key = keyOf({ ...row, block: floorTo(row.quarter, 4 * HOUR) }, by);
        expected.set(key, (expected.get(key) ?? 0) + amountOf(row));
      }
      assert.deepEqual(new Map(kept.map((row) => [keyOf(row, by), row[column]])), expected, name);
    }
    if (kept.length === 0) empty.push(name);
  }
  const facetsIn = async (table) =>
    (await rowsOf(db, table)).map((row) => keyOf(row, ['id', ...FACETS])).sort();
  assert.deepEqual(await facetsIn('alert_entries'), await facetsIn('alerts'));
  return empty;
}
