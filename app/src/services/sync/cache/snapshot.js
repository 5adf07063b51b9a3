import { PAGE_SIZE } from '../../../../../rules/limits';
import { CACHE_NAME } from '../../session/accountStorage';
import { noteConnection, useConnection } from '../connection';
import { findQueries, queryClient } from '../queryClient';
import { isRoster, partsOf } from '../queryKeys';
import { isGone } from '../queue/failures';
import { isTainted } from './tainted';

// Changes when a cached reply changes shape, so that a new app never shows an old one's data.
const FORMAT = 1;
// At three bytes a character this fits in the 2 MB of a row on Android, and at two it leaves
// three quarters of a browser's 5 MB to the queue.
const MAX_CHARACTERS = 600_000;
const MAX_LIST_CHARACTERS = MAX_CHARACTERS / 3;
// One huge event must not crowd out the lists.
const MAX_REPLY_CHARACTERS = MAX_CHARACTERS / 6;
const MAX_UNUSED_QUERIES = 200;
const SAVE_PAUSE_MS = 1000;

const savedForms = new WeakMap();

const sizeOf = (value) => JSON.stringify(value).length;

function rankOf(query) {
  const { url = '', params } = partsOf(query);
  if (isRoster(query)) return 0;
  if (query.isActive()) return 1;
  return url.startsWith('/workspaces/') && !params?.q ? 2 : 3;
}

const mostNeededFirst = (queries) =>
  queries.sort((a, b) => rankOf(a) - rankOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt);

/** The top of a list. A cut one has no cursor to go on from, until it is refetched. */
function topOf(list) {
  let room = MAX_LIST_CHARACTERS;
  const records = list.records
    .slice(0, PAGE_SIZE.max)
    .filter((record) => (room -= sizeOf(record)) > 0);
  const cut = records.length < list.records.length && { isCut: true, nextCursor: null };
  return { ...list, ...cut, records, wanted: Math.min(list.wanted, PAGE_SIZE.max) };
}

/** What is saved of a query's data, and its size. Worked out once, since most data seldom changes. */
function savedForm(query) {
  const { data } = query.state;
  if (savedForms.get(query)?.source !== data) {
    const saved = partsOf(query).isList ? topOf(data) : data;
    savedForms.set(query, { source: data, data: saved, size: sizeOf(saved) });
  }
  return savedForms.get(query);
}

function entriesThatFit() {
  // A failed refetch leaves a query's data as good as it was, unless the answer was "gone".
  const isWorthSaving = ({ state, meta }) =>
    state.data !== undefined && !meta?.memoryOnly && !isGone(state.error);
  let room = MAX_CHARACTERS;
  return mostNeededFirst(findQueries({ predicate: isWorthSaving })).flatMap((query) => {
    const { data, size: dataSize } = savedForm(query);
    const { queryKey, meta, state } = query;
    const entry = { queryKey, meta, dataUpdatedAt: state.dataUpdatedAt };
    const size = dataSize + sizeOf({ ...entry, data: 0 });
    const isHuge = !partsOf(query).isList && rankOf(query) > 0 && size > MAX_REPLY_CHARACTERS;
    if (size > room || isHuge || (rankOf(query) > 0 && isTainted(query))) return [];
    room -= size;
    return { ...entry, data };
  });
}

function forgetLeastNeeded() {
  const unused = findQueries({ predicate: (query) => query.getObserversCount() === 0 });
  for (const query of mostNeededFirst(unused).slice(MAX_UNUSED_QUERIES)) {
    queryClient.getQueryCache().remove(query);
  }
}

function restore({ entries, updatedAt }) {
  for (const { queryKey, meta, ...state } of entries) {
    queryClient
      .getQueryCache()
      .build(queryClient, { queryKey, meta })
      .setState({ ...state, status: 'success', isInvalidated: true });
  }
  noteConnection({ updatedAt });
}

/** Loads an account's cache and keeps it saved. Resolves to `{save, stop}`. */
export async function startSnapshots(storage) {
  const saved = await storage.read(CACHE_NAME);
  queryClient.clear();
  if (saved?.format === FORMAT) restore(saved);
  let timer;

  function save() {
    forgetLeastNeeded();
    clearTimeout(timer);
    timer = undefined;
    const { updatedAt } = useConnection.getState();
    storage
      .save({ [CACHE_NAME]: { format: FORMAT, updatedAt, entries: entriesThatFit() } })
      // The older copy may hold what has since been deleted.
      .catch(() => storage.remove([CACHE_NAME]));
  }

  const stopWatching = queryClient.getQueryCache().subscribe(({ type, action }) => {
    const isChange = type === 'removed' || ['success', 'error', 'setState'].includes(action?.type);
    if (isChange) timer ??= setTimeout(save, SAVE_PAUSE_MS);
  });

  return {
    save,
    stop() {
      stopWatching();
      clearTimeout(timer);
      queryClient.clear();
    },
  };
}
