import { pause } from './cache/pauses';
import { changeRecords, putRecords } from './cache/records';
import { refreshWatchers } from './cache/refresh';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { afterWrite } from './queue/overlay';

export { refreshWatchers };

const BATCH_MS = 100;

// Records that have arrived since the last batch was stored, by kind. Null while all is quiet.
let batch = null;

function storeRecords(kind, records) {
  putRecords(kind, records);
  refreshWatchers(kind);
}

/** Puts a record from the server wherever an older copy of it is cached. */
export const storeRecord = (kind, record) => storeRecords(kind, [record]);

export function dropRecord(kind, id) {
  changeRecords(kind, (records) => records.filter((held) => held.id !== id));
  queryClient.removeQueries({
    type: 'inactive',
    predicate: (query) => query.queryHash.includes(id),
  });
  refreshWatchers(kind);
}

async function beginBatch() {
  batch = new Map();
  const isStillSignedIn = await pause(BATCH_MS);
  const due = batch;
  batch = null;
  if (!isStillSignedIn) return;
  if (due.size > 0) beginBatch();
  due.forEach((records, kind) => storeRecords(kind, records));
}

/** The first record shows at once, and a storm's are drawn ten times a second. */
function storeInBatches(kind, record) {
  if (!batch) {
    beginBatch();
    storeRecord(kind, record);
  } else if (batch.has(kind)) {
    batch.get(kind).push(record);
  } else {
    batch.set(kind, [record]);
  }
}

/** Applies a socket event: `<kind>:new` and `:update` carry a record, `:delete` its id. */
export function applyLiveEvent(event, payload) {
  const [kind, change] = event.split(':');
  if (payload?.id && ['new', 'update'].includes(change)) storeInBatches(kind, payload);
  else if (payload?.id && change === 'delete') dropRecord(kind, payload.id);
  else refreshWatchers(kind);
}

/**
 * Makes the cache show what the overlay did, until the next fetch. Only that fetch can say which
 * lists a changed record is in, so until then it is `isUnplaced`, and each list judges for itself.
 */
export function applySentWrite(write, reply) {
  const { kind, patch, create, remove, workspaceId } = write;
  if (remove) return dropRecord(kind, remove);
  const isAnswered = Boolean(reply?.id) && (create ? [create.id] : patch?.ids)?.includes(reply.id);
  const settled = isAnswered
    ? { create: create && { ...create, ...reply }, patch: patch && { ...patch, values: {} } }
    : write;
  changeRecords(
    kind,
    (records) => afterWrite(records, settled, { isUnplaced: true }),
    ({ meta }) => !create || meta?.workspaceId === workspaceId,
  );
  if (create)
    queryClient.setQueryData(queryKeys.record(kind, create.id), (held) => held ?? settled.create);
  return reply?.id ? storeRecord(kind, reply) : refreshWatchers(kind);
}
