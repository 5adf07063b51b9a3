import { sql } from 'kysely';

/** A text column. The cast changes nothing, but keeps SQLite from leaving the index of a list. */
export const unindexed = (column) => sql`cast(${sql.ref(column)} as text)`;
