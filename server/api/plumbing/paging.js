import * as z from 'zod';
import { filter } from '../../../rules/fields.js';
import { PAGE_SIZE } from '../../../rules/limits.js';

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
