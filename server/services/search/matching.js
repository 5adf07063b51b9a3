import { sql } from 'kysely';
import { countOf } from '../../db/counting.js';
import { readPage } from '../../db/paging.js';
import { ENTRY_TABLES } from './entries.js';
import { wordsOf } from './words.js';

// A word is common if this many pages of a list hold one page of matches.
export const PAGES_SAMPLED = 12;

// One letter begins so many words that it is quicker tested on what the other words have found.
const isInitial = (word) => /^\p{LC}$/u.test(word);

/** Words and marks hold nothing that means anything to `like`. */
const holding = (entries, words) =>
  words.reduce((kept, word) => kept.where(sql`' ' || words`, 'like', `% ${word}%`), entries);

/**
 * A search for the records of a kind that hold a word beginning with each word of `text`, and all
 * of `marks`. `scope` is a further mark, which only spares the index what the caller leaves out.
 * - `entries` are their rows in the search table, found by its index;
 * - `test(idColumn)` judges one record that was reached some other way.
 */
export function searchFor({ db, engine }, kind, text, { marks = [], scope = [] } = {}) {
  const table = ENTRY_TABLES[kind];
  const typed = wordsOf(text);
  const words = [...typed, ...marks];
  const all = db.selectFrom(table).where(sql.lit(typed.length > 0));
  const tested = words.every(isInitial) ? [] : words.filter(isInitial);
  const indexed = [...words.filter((word) => !tested.includes(word)), ...scope];
  return {
    entries: typed.length > 0 ? holding(engine.withWordStarts(db, table, indexed), tested) : all,
    // Not `exists`, which PostgreSQL might turn into a join that reads every entry.
    test: (idColumn) => (eb) =>
      eb(holding(all, words).select('seq').whereRef(`${table}.id`, '=', idColumn), 'is not', null),
  };
}

/**
 * A common word is slow to look up, but fills a page from the next few records of a list.
 * `nextKeys(count)` selects the keys of that many in `order`. Undefined if they were not enough.
 */
export async function searchNextRecords({ db }, search, nextKeys, order, { limit }) {
  const sampled = limit * PAGES_SAMPLED;
  const next = db.selectFrom(nextKeys(sampled).as('next'));
  const page = await readPage(next.selectAll().where(search.test('next.id')), order, { limit });
  if (page.nextCursor) return page;
  return (await countOf(next)) < sampled ? page : undefined;
}
