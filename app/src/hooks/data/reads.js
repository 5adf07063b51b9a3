import { NavigationRouteContext } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useContext, useMemo, useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { needsServer } from '../../../../rules/alerts';
import { useSession } from '../../services/session/session';
import { fetchList, fetchNextPage } from '../../services/sync/cache/lists';
import { cachedRecords, fetchRecords, listedAt } from '../../services/sync/cache/records';
import { useConnection } from '../../services/sync/connection';
import { api } from '../../services/sync/http';
import { queryKeys } from '../../services/sync/queryKeys';
import { goneError, isGone, notSentError } from '../../services/sync/queue/failures';
import { listWithOverlay, withOverlay } from '../../services/sync/queue/overlay';
import { isWaiting } from '../../services/sync/queue/plans';
import { useWriteQueue } from '../../services/sync/writeQueue';

// Each of these returns `{data, error, refetch}`, with `data` undefined until something is known.

const NO_RECORDS = [];

/** A query's `shownOn`, by which the offline banner finds how old its screen's data is. */
const useScreenKey = () => useContext(NavigationRouteContext)?.key;

const useWaitingWrites = (kind) =>
  useWriteQueue(
    useShallow(({ writes }) => writes.filter((write) => write.kind === kind && isWaiting(write))),
  );

/** Whether an address is of a record that exists only in the queue, so the server would say 404. */
const useIsOnlyQueued = (url) =>
  useWriteQueue(({ writes }) =>
    writes.some((write) => write.create && isWaiting(write) && url?.includes(write.create.id)),
  );

/** Any reply, refetched when a kind of record in `watches` changes. `memoryOnly` is never stored. */
export function useRead(
  url,
  { params, watches, enabled = true, memoryOnly, keepPrevious, ...options } = {},
) {
  const isOnlyQueued = useIsOnlyQueued(url);
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.reply(url, params),
    queryFn: () => api.get(url, params),
    meta: { watches, memoryOnly },
    shownOn: useScreenKey(),
    enabled: enabled && !isOnlyQueued,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
  return { data: isGone(error) ? undefined : data, error, refetch };
}

async function fetchRecord(queryKey, url) {
  const { id, records } = await fetchRecords(queryKey, async () => {
    const fetched = await api.get(url);
    return { id: fetched.id, records: [fetched] };
  });
  const record = records.find((current) => current.id === id);
  if (!record) throw goneError();
  return record;
}

/**
 * One record, kept current by its socket events, with queued writes laid over it. One that was
 * merged into another gives that one's id as `movedTo`.
 */
export function useRecord(kind, givenId, url, { watches } = {}) {
  const id = givenId?.toLowerCase();
  const writes = useWaitingWrites(kind);
  const isOnlyQueued = useIsOnlyQueued(url);
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.record(kind, id),
    queryFn: ({ queryKey }) => fetchRecord(queryKey, url),
    meta: { watches: watches ?? [kind] },
    shownOn: useScreenKey(),
    enabled: Boolean(id) && !isOnlyQueued,
    // A record from any cached list opens at once, and offline.
    initialData: () => id && cachedRecords(kind).get(id),
    initialDataUpdatedAt: () => listedAt(kind, id),
  });
  const held = isGone(error) ? undefined : data;
  const record = useMemo(
    () => withOverlay(held ? [held] : [], writes).find((shown) => shown.id === id),
    [id, held, writes],
  );
  const isRemoved = Boolean(id) && writes.some(({ remove }) => remove === id);
  const refusal = useWriteQueue(
    (queue) => id && queue.writes.find(({ create }) => create?.id === id)?.problem?.message,
  );
  if (refusal && !record) return { error: notSentError(refusal), refetch };
  const movedTo = held && held.id !== id ? held.id : undefined;
  return { data: record, movedTo, error: isRemoved ? goneError() : error, refetch };
}

function useNextPage(queryKey, list) {
  const [failure, setFailure] = useState();
  const isLoading = useRef(false);
  async function loadMore() {
    if (!list?.nextCursor || isLoading.current) return;
    isLoading.current = true;
    await fetchNextPage(queryKey).catch((error) => setFailure({ error, list }));
    isLoading.current = false;
  }
  return { loadMore, error: failure && failure.list === list ? failure.error : null };
}

/**
 * A paged list of records, with queued writes laid over it. `includes(record)` says whether a
 * record belongs in the list. `firstPage` has the reply's other fields. It `isPartial` while the
 * device holds only some of it and cannot get the rest. A list that `isLookup` only supplies names.
 */
export function useRecordList(
  kind,
  url,
  { params, includes, watches, enabled = true, isLookup, memoryOnly } = {},
) {
  const workspaceId = useSession((session) => session.workspaceId);
  const waiting = useWaitingWrites(kind);
  const isOnlyQueued = useIsOnlyQueued(url);
  const screenKey = useScreenKey();
  const isOffline = useConnection(({ online }) => !online);
  const queryKey = queryKeys.list(kind, url, params);
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: fetchList,
    meta: { watches: watches ?? [kind], workspaceId, memoryOnly },
    shownOn: isLookup ? undefined : screenKey,
    enabled: enabled && !isOnlyQueued,
  });
  const list = isGone(error) ? undefined : data;
  const nextPage = useNextPage(queryKey, list);

  const isOutOfReach = !list && !isOnlyQueued && (error ? !isGone(error) : isOffline);
  const canJudge = includes && !needsServer(params);
  const isHere = (record) => [workspaceId, undefined].includes(record.workspaceId);
  const onHand =
    isOutOfReach && canJudge
      ? [...cachedRecords(kind).values()].filter((record) => isHere(record) && includes(record))
      : NO_RECORDS;

  const shown = listWithOverlay(list?.records ?? onHand, {
    writes: waiting.filter(isHere),
    includes,
    elsewhere: canJudge && (list || isOutOfReach) ? () => cachedRecords(kind) : undefined,
  });
  // A list that never loaded is not an empty one, but what the device knows to be in it shows.
  const isPartial = list ? Boolean(list.isCut) : isOutOfReach && shown.length > 0;
  const isKnown = list || isOnlyQueued || isPartial;

  return {
    data: isKnown ? shown : undefined,
    isPartial,
    firstPage: list?.firstPage,
    error: error ?? nextPage.error,
    refetch,
    hasMore: Boolean(list?.nextCursor),
    loadMore: nextPage.loadMore,
  };
}
