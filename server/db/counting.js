import { sql } from 'kysely';

const valueOf = async (rows, aggregate) =>
  (await rows.select(aggregate.as('value')).executeTakeFirst()).value;

/** How many rows a query has. It must select nothing yet. */
export const countOf = (rows) => valueOf(rows, sql`count(*)`);

/** How many records some rows of a tally stand for. */
export const totalOf = (tallies) => valueOf(tallies, sql`coalesce(sum(count), 0)`);
