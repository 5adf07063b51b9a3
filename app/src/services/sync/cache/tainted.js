import { findQueries, queryClient } from '../queryClient';
import { refreshEverything } from './refresh';

// When a workspace, a project or a person goes, its data must leave the device. Replies mention
// them in too many ways to search for, so all that is off screen is dropped and the rest refetched.

const tainted = new WeakSet();

/** Whether a query still holds what it did before someone went. It must not be saved. */
export const isTainted = (query) => tainted.has(query);

export function forgetAndRefetch() {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  findQueries().forEach((query) => tainted.add(query));
  refreshEverything();
}

/** Clears the taint of what is fetched again. Returns a stop. */
export const watchTainted = () =>
  queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'success' && !action.manual) tainted.delete(query);
  });
