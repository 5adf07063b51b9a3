import { invalid } from '../core/errors.js';

const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

function decodeCursor(cursor, order) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    const isPlain = (value) => Number.isFinite(value) || /^[^\0]*$/.test(value.normalize());
    if (values.length === order.length && values.every(isPlain)) return values;
  } catch {
    // Refused below, like any other cursor that this server did not make.
  }
  throw invalid('That cursor does not belong to this list');
}

function after(eb, [[column, direction], ...laterKeys], [value, ...laterValues]) {
  const beyond = eb(column, direction === 'desc' ? '<' : '>', value);
  if (laterKeys.length === 0) return beyond;
  // The redundant bound lets both engines start from an index instead of filtering every row.
  return eb.and([
    eb(column, direction === 'desc' ? '<=' : '>=', value),
    eb.or([beyond, after(eb, laterKeys, laterValues)]),
  ]);
}

/**
 * The first `limit` rows of a query after `cursor`, as a query. `order` is
 * `[[column, 'asc' | 'desc'], …]`; its columns must be never null, and unique together.
 */
export function nextInOrder(query, order, { limit, cursor }) {
  const remaining = cursor
    ? query.where((eb) => after(eb, order, decodeCursor(cursor, order)))
    : query;
  return order
    .reduce((sorted, [column, direction]) => sorted.orderBy(column, direction), remaining)
    .limit(limit);
}

export const keysOf = (order) => order.map(([column]) => column);

/** One page of a query as `{data, nextCursor}`. It must select the columns of `order`. */
export async function readPage(query, order, { limit, cursor }) {
  const rows = await nextInOrder(query, order, { limit: limit + 1, cursor }).execute();
  const data = rows.slice(0, limit);
  const keyOf = (row) => order.map(([column]) => row[column.split('.').at(-1)]);
  return { data, nextCursor: rows.length > limit ? encodeCursor(keyOf(data.at(-1))) : null };
}

/** Those of `rows` that are in a page of keys, in its order. */
export function inOrderOf(ids, rows) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.map((id) => byId.get(id)).filter(Boolean);
}
