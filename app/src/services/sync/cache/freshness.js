import { findQueries } from '../queryClient';
import { isRoster, keysOf, partsOf } from '../queryKeys';

/** A list that never loaded shows what the other lists of its address hold. */
function fetchTimesOf(query) {
  const { kind, isList, url } = partsOf(query);
  const borrows = isList && !query.state.data;
  const sources = borrows ? findQueries({ queryKey: keysOf.lists(kind, url) }) : [query];
  return sources.map(({ state }) => state.dataUpdatedAt).filter(Boolean);
}

// What a screen is about: its records if it has any, else its replies, else the names around them.
const SUBJECTS = [(query) => partsOf(query).kind, (query) => !isRoster(query), isRoster];

/** The oldest last good fetch among what the screen with this route key is about. */
export function fetchTimeOfScreen(screenKey) {
  const shown = findQueries({
    predicate: ({ observers }) => observers.some(({ options }) => options.shownOn === screenKey),
  });
  const times = SUBJECTS.map((isSubject) => shown.filter(isSubject).flatMap(fetchTimesOf)).find(
    ({ length }) => length > 0,
  );
  return times && Math.min(...times);
}
