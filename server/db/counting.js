import { sumBy } from 'es-toolkit/math';
import { sql } from 'kysely';

const valueOf = async (rows, aggregate) =>
  (await rows.select(aggregate.as('value')).executeTakeFirst()).value;

/** How many rows a query has. It must select nothing yet. */
export const countOf = (rows) => valueOf(rows, sql`count(*)`);

/** How many records some rows of a tally stand for. */
export const totalOf = (tallies) => valueOf(tallies, sql`coalesce(sum(count), 0)`);

/** The total `count` of rows that were grouped and counted. */
export const countOfGroups = (groups) => sumBy(groups, ({ count }) => count);

/** The same for each of some `values` of a column. */
export const countsBy = (groups, column, values) =>
  Object.fromEntries(
    values.map((value) => [
      value,
      countOfGroups(groups.filter((group) => group[column] === value)),
    ]),
  );
