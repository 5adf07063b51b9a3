import { findQueries, queryClient } from '../queryClient';
import { pause } from './pauses';

const PAUSE_MS = 1000;

// For each query that is being refreshed, whether a change has come since its last fetch began.
const isDue = new Map();

/**
 * Refetches a query at once, then at most once a pause for as long as changes come. A fetch in
 * flight is waited for and never cancelled, so that a slow link still gets answers in a storm.
 */
export async function refreshQuery(query) {
  query.invalidate();
  const isRefreshing = isDue.has(query);
  if (!isRefreshing && !query.isActive() && !query.promise) return;
  isDue.set(query, true);
  if (isRefreshing) return;
  const itself = { predicate: (other) => other === query };
  while (isDue.get(query)) {
    await query.promise?.catch(() => {});
    isDue.set(query, false);
    await Promise.all([
      queryClient.invalidateQueries(itself, { cancelRefetch: false }),
      pause(PAUSE_MS),
    ]);
  }
  isDue.delete(query);
}

/** Refetches what names a kind of record in its `watches`. */
export const refreshWatchers = (kind) =>
  findQueries({ predicate: ({ meta }) => meta?.watches?.includes(kind) }).forEach(refreshQuery);

export const refreshFailed = () =>
  findQueries({ predicate: ({ state }) => state.status === 'error' }).forEach(refreshQuery);

/** For when events may have been missed. Calls that hang on the old connection are abandoned. */
export function refreshEverything() {
  // React Query lets a first fetch run on, and that one may have begun before the missed events.
  const firstFetches = findQueries({
    fetchStatus: 'fetching',
    predicate: ({ state }) => state.data === undefined,
  });
  queryClient.invalidateQueries();
  firstFetches.forEach(refreshQuery);
}
