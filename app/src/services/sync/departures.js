import { dropChoicesOf } from '../session/choices';
import { openWorkspace, useSession } from '../session/session';
import { showToast, useToast } from '../ui/toast';
import { changeRecords } from './cache/records';
import { forgetAndRefetch, watchTainted } from './cache/tainted';
import { findQueries, queryClient } from './queryClient';
import { partsOf, workspaceKeys } from './queryKeys';
import { onSocketEvent } from './socket';
import { dropWritesOf, useWriteQueue } from './writeQueue';

const WENT_WITH_IT = 'went with a workspace that you are no longer in';

const isWorkspaceList = (query) => partsOf(query).url === '/workspaces';

function forgetProject(id) {
  const kinds = new Set(findQueries().map((query) => partsOf(query).kind));
  for (const kind of [...kinds].filter(Boolean)) {
    changeRecords(kind, (records) => records.filter(({ projectId }) => projectId !== id));
  }
  forgetAndRefetch();
}

function forgetWorkspace(id) {
  const lost = useWriteQueue.getState().writes.filter(({ workspaceId }) => workspaceId === id);
  if (lost.length > 0) {
    const changes = lost.length === 1 ? 'One unsent change' : `${lost.length} unsent changes`;
    showToast(`${changes} ${WENT_WITH_IT}`);
  }
  dropWritesOf(id);
  dropChoicesOf(id);
  if (id === useSession.getState().workspaceId) {
    const cache = queryClient.getQueryCache();
    findQueries({ predicate: (query) => !isWorkspaceList(query) }).forEach((query) =>
      cache.remove(query),
    );
    openWorkspace(null);
  }
  forgetAndRefetch();
}

/** Replaces any toast but that of lost changes, which says as much and more. */
export function announceDeparture() {
  if (useToast.getState().toast?.message.endsWith(WENT_WITH_IT)) return;
  showToast('You are no longer in that workspace');
}

const erasuresIn = ({ id, erasureCount = 0 }) => `${id} ${erasureCount}`;

/** A kept filter or search may name whoever was erased. */
function forgetErased(erasures) {
  dropChoicesOf(`${erasures.split(' ')[0]}:alertFilters`);
  forgetAndRefetch();
}

const ROSTERS = [
  { url: /^\/workspaces$/, idOf: ({ id }) => id, forget: forgetWorkspace },
  { url: /^\/workspaces$/, idOf: erasuresIn, forget: forgetErased },
  { url: /^\/workspaces\/[^/]+\/projects$/, idOf: ({ id }) => id, forget: forgetProject },
  { url: /^\/workspaces\/[^/]+\/members$/, idOf: ({ userId }) => userId, forget: forgetAndRefetch },
];

/** Compares a list with its last copy, which also finds what went while offline. */
function watchRoster({ url: pattern, idOf, forget }) {
  const known = new Map();
  function compare(query) {
    const { kind, url, params } = partsOf(query);
    const { state } = query;
    if (!pattern.test(url) || kind || params || !state.data) return;
    const ids = state.data.data.map(idOf);
    const gone = known.get(url)?.filter((id) => !ids.includes(id)) ?? [];
    known.set(url, ids);
    gone.forEach((id) => forget(id));
  }
  findQueries().forEach(compare);
  return queryClient
    .getQueryCache()
    .subscribe(({ query, action }) => action?.type === 'success' && compare(query));
}

const dropFromWorkspaceList = ({ workspaceId }) =>
  queryClient.setQueryData(
    workspaceKeys.all(),
    (list) => list && { ...list, data: list.data.filter(({ id }) => id !== workspaceId) },
  );

/** Drops from the device what the account can no longer see. Returns a stop. */
export function watchDepartures() {
  const stops = [
    watchTainted(),
    ...ROSTERS.map(watchRoster),
    onSocketEvent('workspace:gone', dropFromWorkspaceList),
    onSocketEvent('project:delete', ({ id }) => forgetProject(id)),
    onSocketEvent('member:erased', forgetAndRefetch),
    onSocketEvent('customer:erased', forgetAndRefetch),
  ];
  return () => stops.forEach((stop) => stop());
}
