import { readPage } from './paging.js';

const PAGE_ROWS = 200;

/** A query's rows a page at a time, sorted by `key` columns. No read stays open in between. */
export async function* eachPage(query, key = ['id']) {
  const order = key.map((column) => [column, 'asc']);
  let cursor;
  do {
    const page = await readPage(query, order, { limit: PAGE_ROWS, cursor });
    if (page.data.length > 0) yield page.data;
    cursor = page.nextCursor;
  } while (cursor);
}
