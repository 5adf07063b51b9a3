import { sql } from 'kysely';

// For `"word"*`, FTS5 first merges the whole lists of all the terms that begin so. A few terms
// joined by OR are read side by side instead, which is about five times quicker.
const MAX_TERMS = sql.lit(16);

/** The part of a full-text query that finds the terms that begin with `word`. */
function termsBeginning(index, word) {
  const termFrom = (start) => sql`(
    select term from ${sql.table(`${index}_terms`)}
    where term >= ${start} and term <= ${`${word}\u{10ffff}`} limit 1)`;
  return sql`(
    with recursive found (term) as (
      select ${termFrom(word)}
      union all
      select ${termFrom(sql`found.term || char(1)`)} from found where term is not null
      limit ${MAX_TERMS} + 1
    )
    select case when count(term) between 1 and ${MAX_TERMS}
      then '("' || group_concat(term, '" OR "') || '")'
      else ${`"${word}"*`} end
    from found)`;
}

const searchIndexOf = (entries) => `search_index_of_${entries}`;

export async function rebuildSearchIndexes(db) {
  for (const entries of ['alert_entries', 'item_entries']) {
    const index = sql.table(searchIndexOf(entries));
    await sql`insert into ${index} (${index}) values ('rebuild')`.execute(db);
  }
}

/** The rows of the table `entries` that have a word beginning with each of `words`. */
export function withWordStarts(db, entries, words) {
  const index = searchIndexOf(entries);
  const parts = words.map((word) => termsBeginning(index, word));
  const query = sql.join(parts, sql` || ' AND ' || `);
  // A cross join makes SQLite start from the matches, whatever else the rows are filtered by.
  return db
    .selectFrom(sql`(select rowid as "foundSeq" from ${sql.table(index)}(${query}))`.as('matches'))
    .crossJoin(entries)
    .whereRef('seq', '=', 'foundSeq');
}
