import { queryClient } from './queryClient';

// Query keys are [kind, 'one', id], [kind, 'list', url, params] or [url, params]. A query is
// refetched when a kind of record that it names in `meta.watches` changes.

const REFRESH_PAUSE_MS = 1000;

const isOlder = (record, held) =>
  (record.revision ?? record.version) < (held.revision ?? held.version);
const merged = (held, record) => (held && isOlder(record, held) ? held : { ...held, ...record });

const changeLists = (kind, change) =>
  queryClient.setQueriesData(
    { queryKey: [kind, 'list'] },
    (list) =>
      list && { ...list, pages: list.pages.map((page) => ({ ...page, data: change(page.data) })) },
  );

const pauses = new Map();

/** Refetches what watches a kind: at once, then at most once a pause for as long as changes come. */
export function refreshWatchers(kind) {
  if (pauses.has(kind)) {
    pauses.set(kind, 'due');
    return;
  }
  pauses.set(kind, 'quiet');
  queryClient.invalidateQueries({
    predicate: ({ meta }) => meta?.watches?.includes(kind) ?? false,
  });
  setTimeout(() => {
    const isDue = pauses.get(kind) === 'due';
    pauses.delete(kind);
    if (isDue) refreshWatchers(kind);
  }, REFRESH_PAUSE_MS);
}

/** Puts a record from the server wherever an older copy of it is cached. */
export function storeRecord(kind, record) {
  queryClient.setQueryData([kind, 'one', record.id], (held) => held && merged(held, record));
  changeLists(kind, (records) =>
    records.map((held) => (held.id === record.id ? merged(held, record) : held)),
  );
  refreshWatchers(kind);
}

export function dropRecord(kind, id) {
  queryClient.resetQueries({ queryKey: [kind, 'one', id] });
  changeLists(kind, (records) => records.filter((held) => held.id !== id));
  refreshWatchers(kind);
}

/** Applies a socket event: `<kind>:new` and `:update` carry a record, `:delete` its id. */
export function applyLiveEvent(event, payload) {
  const [kind, change] = event.split(':');
  if (change === 'new' || change === 'update') storeRecord(kind, payload);
  else if (change === 'delete') dropRecord(kind, payload.id);
  else refreshWatchers(kind);
}

/** A record from any cached list, so that its detail screen opens at once, and offline. */
export const findInLists = (kind, id) =>
  queryClient
    .getQueriesData({ queryKey: [kind, 'list'] })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.data) ?? [])
    .find((record) => record.id === id);
