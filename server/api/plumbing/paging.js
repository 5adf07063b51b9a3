import * as z from 'zod';
import { filter } from '../../../rules/fields.js';
import { PAGE_SIZE } from '../../../rules/limits.js';
import { invalid } from '../../core/errors.js';

const badLimit = `limit must be a whole number from 1 to ${PAGE_SIZE.max}`;

/** The query of a list route: its own filters, with `limit` and `cursor`. */
export const pagedQuery = (filters = {}, usual = PAGE_SIZE.usual) =>
  z.object({
    ...filters,
    limit: filter(
      z.coerce.number(badLimit).int(badLimit).min(1, badLimit).max(PAGE_SIZE.max, badLimit),
    ).transform((limit) => limit ?? usual),
    cursor: filter(z.string()),
  });

function cutPage(list, { limit, cursor = '0' }) {
  if (!/^\d+$/.test(cursor)) throw invalid('That cursor does not belong to this list');
  const start = Number(cursor);
  const end = start + limit;
  const nextCursor = end < list.data.length ? String(end) : null;
  return { ...list, data: list.data.slice(start, end), nextCursor };
}

/** Gives `limit` and `cursor` to a route that reads a short list whole. With no limit it is all. */
export function withPaging(definition) {
  const { reply, query, read } = definition;
  const isWholeList = read && reply?.shape?.nextCursor && !query?.shape.limit;
  if (!isWholeList) return definition;
  return {
    ...definition,
    query: pagedQuery(query?.shape, Infinity),
    read: async (ctx, call) => cutPage(await read(ctx, call), call.query),
  };
}
