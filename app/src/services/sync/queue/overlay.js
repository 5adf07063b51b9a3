import { isWaiting } from './plans.js';

/** Records as they are after one write. Those that it makes or changes get the fields of `mark`. */
export function afterWrite(records, { patch, create, remove }, mark) {
  if (remove) return records.filter(({ id }) => id !== remove);
  if (create) {
    const isThere = records.some(({ id }) => id === create.id);
    return isThere ? records : [{ ...create, ...mark }, ...records];
  }
  if (!patch) return records;
  const ids = new Set(patch.ids);
  return records.map((held) => (ids.has(held.id) ? { ...held, ...patch.values, ...mark } : held));
}

/** Records as they will be once the waiting `writes` are sent, with the changed ones `notSent`. */
export const withOverlay = (records, writes) =>
  writes
    .filter(isWaiting)
    .reduce((shown, write) => afterWrite(shown, write, { notSent: true }), records);

/** Records that a list lacks only because the writes that bring them into it are not sent yet. */
function arrivals(records, { writes, includes, elsewhere }) {
  const missing = new Set(writes.flatMap(({ patch }) => patch?.ids ?? []));
  for (const { id } of records) missing.delete(id);
  if (missing.size === 0 || !elsewhere) return [];
  const known = elsewhere();
  return [...missing].map((id) => known.get(id)).filter((record) => record && !includes(record));
}

/**
 * A filtered list as it will be. `includes(record)` judges the records that this device changed,
 * and `elsewhere()` gives the other records it knows, by id.
 */
export function listWithOverlay(records, { writes, includes, elsewhere }) {
  if (!includes) return withOverlay(records, writes);
  const isChanged = (record) => record.notSent || record.isUnplaced;
  if (writes.length === 0 && !records.some(isChanged)) return records;
  const candidates = [...arrivals(records, { writes, includes, elsewhere }), ...records];
  return withOverlay(candidates, writes).filter((record) => !isChanged(record) || includes(record));
}
