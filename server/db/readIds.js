import { sql } from 'kysely';

/** The `id` of each of `rows`, sorted. As one text, since 100,000 rows would keep other reads waiting. */
export async function readIds(db, rows) {
  const { ids } = await db
    .selectFrom(rows.select('id').as('chosen'))
    .select(sql`string_agg(id, ' ')`.as('ids'))
    .executeTakeFirstOrThrow();
  return ids?.split(' ').sort() ?? [];
}
