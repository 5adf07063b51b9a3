import { intersection, sortBy, uniq } from 'es-toolkit/array';
import { sql } from 'kysely';

/** What `ids` selects as `id`. As one text, since 100,000 rows would keep other reads waiting. */
async function readAll(db, ids) {
  const { text } = await db
    .selectFrom(ids.as('chosen'))
    .select(sql`string_agg(id, ' ')`.as('text'))
    .executeTakeFirstOrThrow();
  return text?.split(' ') ?? [];
}

/** The `id` of each of `rows`, sorted. */
export const readIds = async (db, rows) => (await readAll(db, rows.select('id'))).sort();

/**
 * The `id` of each of many `rows` that is in all of the large `sets`, which select an `id`.
 * `narrowRows` are the same ones in a smaller table, for an engine that reads a table, not its index.
 */
export async function readIdsAmong({ db, engine }, { rows, narrowRows = rows }, sets) {
  const among = (kept, set) => kept.where('id', 'in', set);
  if (engine.name === 'postgres') return readAll(db, sets.reduce(among, narrowRows.select('id')));
  // SQLite has no hash join, and the tree that it builds instead takes twice as long as this.
  const lists = await Promise.all([rows.select('id'), ...sets].map((list) => readAll(db, list)));
  // `intersection` makes a set of its second list, so that is the shorter.
  return uniq(sortBy(lists, ['length']).reduce((kept, list) => intersection(list, kept)));
}
