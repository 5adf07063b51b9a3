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
 * One page of a query as `{data, nextCursor}`. `order` is `[[column, 'asc' | 'desc'], …]`; its
 * columns must be selected, never null, and unique together.
 */
export async function readPage(query, order, { limit, cursor }) {
  const remaining = cursor
    ? query.where((eb) => after(eb, order, decodeCursor(cursor, order)))
    : query;
  const rows = await order
    .reduce((sorted, [column, direction]) => sorted.orderBy(column, direction), remaining)
    .limit(limit + 1)
    .execute();
  const data = rows.slice(0, limit);
  const keyOf = (row) => order.map(([column]) => row[column.split('.').at(-1)]);
  return { data, nextCursor: rows.length > limit ? encodeCursor(keyOf(data.at(-1))) : null };
}
