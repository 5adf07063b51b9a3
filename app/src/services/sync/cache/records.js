import { findQueries, queryClient } from '../queryClient';
import { keysOf, partsOf } from '../queryKeys';
import { goneError } from '../queue/failures';

// A record is cached in any number of lists and by itself. A change is a function from records to
// records, applied to all of those, and again to the answer of each fetch that it overtook.

const fetchesInFlight = new Set();

// A release's `version` is its name, so its count of changes is called `revision`.
const versionOf = (record) => record.revision ?? record.version;

const isSameList = (a, b) => a.length === b.length && a.every((record, at) => record === b[at]);

export const markGone = (query) =>
  query.setState({ data: undefined, status: 'error', error: goneError() });

/** Queries are written to directly, since `setQueryData` would make stale data look fetched. */
export function changeRecords(kind, change, isConcerned = () => true) {
  for (const fetch of fetchesInFlight) {
    if (partsOf(fetch.query).kind === kind && isConcerned(fetch.query)) fetch.missed.push(change);
  }
  for (const query of findQueries({ queryKey: keysOf.kind(kind), predicate: isConcerned })) {
    const { data } = query.state;
    if (data && partsOf(query).isList) {
      const records = change(data.records);
      if (!isSameList(records, data.records)) query.setState({ data: { ...data, records } });
    } else if (data) {
      const record = change([data]).find(({ id }) => id === data.id);
      if (!record) markGone(query);
      else if (record !== data) query.setState({ data: record });
    }
  }
}

const isOlder = (record, other) => versionOf(record) < versionOf(other);

function replacing(records, isReplaced) {
  const byId = new Map();
  for (const record of records) {
    const earlier = byId.get(record.id);
    if (!earlier || !isOlder(record, earlier)) byId.set(record.id, record);
  }
  return (heldRecords) =>
    heldRecords.map((held) => {
      const record = byId.get(held.id);
      return record && isReplaced(held, record) ? { ...held, ...record } : held;
    });
}

/** Puts records wherever a copy of them is cached, unless that copy is newer. */
export const putRecords = (kind, records) =>
  changeRecords(
    kind,
    replacing(records, (held, record) => !isOlder(record, held)),
  );

/**
 * Resolves to what `fetch` does, `{records, ...}`, with every change that arrived meanwhile. Older
 * copies of those records in other queries are brought up to date.
 */
export async function fetchRecords(queryKey, fetch) {
  const query = queryClient.getQueryCache().find({ queryKey });
  const inFlight = { query, missed: [] };
  if (query) fetchesInFlight.add(inFlight);
  const answer = await fetch().finally(() => fetchesInFlight.delete(inFlight));
  const records = inFlight.missed.reduce((current, change) => change(current), answer.records);
  changeRecords(
    partsOf({ queryKey }).kind,
    replacing(records, isOlder),
    (other) => other !== query,
  );
  return { ...answer, records };
}

/** Every cached record of a kind, by id. */
export const cachedRecords = (kind) =>
  new Map(
    findQueries({ queryKey: keysOf.kind(kind) })
      .flatMap(({ queryKey, state: { data } }) =>
        partsOf({ queryKey }).isList ? (data?.records ?? []) : (data ?? []),
      )
      .map((record) => [record.id, record]),
  );

/** When a record was last fetched as part of a list, or 0. */
export const listedAt = (kind, id) =>
  Math.max(
    0,
    ...findQueries({ queryKey: keysOf.kind(kind) })
      .filter(({ state }) => state.data?.records?.some((record) => record.id === id))
      .map(({ state }) => state.dataUpdatedAt),
  );
