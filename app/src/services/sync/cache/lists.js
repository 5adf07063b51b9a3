import { PAGE_SIZE } from '../../../../../rules/limits';
import { api } from '../http';
import { queryClient } from '../queryClient';
import { partsOf } from '../queryKeys';
import { pause } from './pauses';
import { fetchRecords } from './records';
import { refreshQuery } from './refresh';

// A list is cached as `{records, nextCursor, firstPage, wanted}`, where `wanted` is how far the
// user has scrolled. React Query's infinite queries would refetch every page on every change.

// After a refetch of many pages, only the first is refetched for this long a page.
const REST_PER_PAGE_MS = 2000;

const rests = new WeakMap();

const queryOf = (queryKey) => queryClient.getQueryCache().find({ queryKey });
const pageSizeOf = (params) => params?.limit ?? PAGE_SIZE.usual;

/** A record that moved between two calls can be in both answers. */
function joined(first, second) {
  const ids = new Set(first.map(({ id }) => id));
  return [...first, ...second.filter(({ id }) => !ids.has(id))];
}

/** Until it ends, the pages after the first change by socket events alone. */
async function beginRest(query, pages) {
  const rest = { wasUsed: false };
  rests.set(query, rest);
  if (!(await pause(pages * REST_PER_PAGE_MS))) return;
  rests.delete(query);
  if (rest.wasUsed) refreshQuery(query);
}

async function readFromTheTop(query, url, params) {
  const wanted = () => query.state.data?.wanted ?? pageSizeOf(params);
  const readPage = (cursor, held) =>
    api.get(url, { ...params, cursor, limit: Math.min(PAGE_SIZE.max, wanted() - held) });

  const { data, ...firstPage } = await readPage(undefined, 0);
  const list = { records: data, nextCursor: firstPage.nextCursor, firstPage };
  const held = query.state.data;
  if (rests.has(query) && list.nextCursor && held) {
    rests.get(query).wasUsed = true;
    return { ...held, firstPage, records: joined(data, held.records) };
  }
  let pages = 1;
  for (; list.nextCursor && list.records.length < wanted(); pages += 1) {
    const page = await readPage(list.nextCursor, list.records.length);
    Object.assign(list, { records: joined(list.records, page.data), nextCursor: page.nextCursor });
  }
  if (pages > 1) beginRest(query, pages);
  return { ...list, wanted: wanted() };
}

/** The query function of a list: as many records as the user had reached, in few calls. */
export function fetchList({ queryKey }) {
  const { url, params } = partsOf({ queryKey });
  return fetchRecords(queryKey, () => readFromTheTop(queryOf(queryKey), url, params));
}

export async function fetchNextPage(queryKey) {
  const { url, params } = partsOf({ queryKey });
  const query = queryOf(queryKey);
  const cursor = query.state.data.nextCursor;
  const page = await fetchRecords(queryKey, async () => {
    const { data, nextCursor } = await api.get(url, { ...params, cursor });
    return { records: data, nextCursor };
  });
  const list = query.state.data;
  if (!list) return;
  query.setState({
    data: {
      ...list,
      records: joined(list.records, page.records),
      nextCursor: page.nextCursor,
      wanted: list.wanted + pageSizeOf(params),
    },
  });
  // A refetch moved the list's end meanwhile, which may have left a gap before this page.
  if (list.nextCursor !== cursor) refreshQuery(query);
}
