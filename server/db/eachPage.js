import { tableNamed } from './catalog.js';
import { readPage } from './paging.js';

const PAGE_ROWS = 200;

/** A table's rows that equal `match`, a page at a time. No read stays open in between. */
export async function* eachPage({ db }, table, match) {
  const query = db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(match));
  const order = tableNamed(table).order.map((column) => [column, 'asc']);
  let cursor;
  do {
    const page = await readPage(query, order, { limit: PAGE_ROWS, cursor });
    if (page.data.length > 0) yield page.data;
    cursor = page.nextCursor;
  } while (cursor);
}
