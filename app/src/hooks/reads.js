import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../services/http';
import { findInLists } from '../services/liveCache';
import { withOverlay } from '../services/overlay';
import { useWriteQueue } from '../services/writeQueue';

// Each of these returns `{data, error, refetch}`, with `data` undefined until something is known.

const isGone = (error) => error?.status === 404;

/** Any reply, refetched when a kind of record in `watches` changes. `memoryOnly` is never stored. */
export function useRead(
  url,
  { params, watches, enabled, memoryOnly, keepPrevious, ...options } = {},
) {
  const { data, error, refetch } = useQuery({
    queryKey: [url, params],
    queryFn: () => api.get(url, params),
    meta: { watches, memoryOnly },
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
  return { data: isGone(error) ? undefined : data, error, refetch };
}

/** One record, kept current by its socket events, with queued writes laid over it. */
export function useRecord(kind, id, url, { watches } = {}) {
  const writes = useWriteQueue((queue) => queue.writes);
  const { data, error, refetch } = useQuery({
    queryKey: [kind, 'one', id],
    queryFn: () => api.get(url),
    meta: { watches: watches ?? [kind] },
    enabled: Boolean(id),
    initialData: () => findInLists(kind, id),
    initialDataUpdatedAt: 0,
  });
  const held = isGone(error) ? undefined : data;
  const record = useMemo(
    () => withOverlay(kind, held ? [held] : [], writes).find((shown) => shown.id === id),
    [kind, id, held, writes],
  );
  return { data: record, error, refetch };
}

/**
 * A paged list of records, with queued writes laid over it. `includes(record)` says whether a
 * record with unsent changes belongs in this list. `firstPage` has the reply's other fields.
 */
export function useRecordList(kind, url, { params, includes, watches, enabled } = {}) {
  const writes = useWriteQueue((queue) => queue.writes);
  const query = useInfiniteQuery({
    queryKey: [kind, 'list', url, params],
    queryFn: ({ pageParam }) => api.get(url, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { watches: watches ?? [kind] },
    enabled,
  });
  const pages = query.data?.pages;
  const overlaid = useMemo(() => {
    if (!pages) return undefined;
    // A record that moved between two fetches can be on two pages.
    const byId = new Map(pages.flatMap((page) => page.data).map((record) => [record.id, record]));
    return withOverlay(kind, [...byId.values()], writes);
  }, [kind, pages, writes]);
  return {
    data: includes ? overlaid?.filter((record) => !record.notSent || includes(record)) : overlaid,
    firstPage: pages?.[0],
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    loadMore: () => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage(),
  };
}
