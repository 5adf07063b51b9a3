import { sql } from 'kysely';
import { insertRows } from '../../db/insertRows.js';
import { wordsOf } from './words.js';

/** Makes `[{recordId, projectId, text}]` of one kind findable. */
export const addToSearch = ({ db }, kind, records) =>
  insertRows(
    db,
    'search_entries',
    records.map(({ text, ...ids }) => ({ ...ids, kind, words: wordsOf(text).join(' ') })),
  );

export const removeFromSearch = ({ db }, recordId) =>
  db.deleteFrom('search_entries').where('recordId', '=', recordId).execute();

export async function replaceInSearch(tx, kind, record) {
  await removeFromSearch(tx, record.recordId);
  await addToSearch(tx, kind, [record]);
}

/** The ids of the records of a kind that hold a word beginning with each word of `text`. */
export function idsMatching({ db, engine }, kind, text) {
  const words = wordsOf(text);
  return db
    .selectFrom('search_entries')
    .select('recordId')
    .where('kind', '=', kind)
    .where(words.length > 0 ? engine.matchesWordStarts(words) : sql`1 = 0`);
}

const entryOf = ({ db }, idColumn) =>
  db.selectFrom('search_entries').select('seq').whereRef('recordId', '=', idColumn);

/** For `exists`: the same test for the row whose id is in `idColumn`, when most rows will pass. */
export const entryInIndex = (ctx, idColumn, text) =>
  // Without `is true`, SQLite tries every match in turn for every row.
  entryOf(ctx, idColumn).where(sql`(${ctx.engine.matchesWordStarts(wordsOf(text))}) is true`);

/** The same without the index, for a few rows. Words hold nothing that means anything to `like`. */
export function entryMatching(ctx, idColumn, text) {
  const words = wordsOf(text);
  return words.reduce(
    (entry, word) => entry.where(sql`' ' || words`, 'like', `% ${word}%`),
    entryOf(ctx, idColumn).where(sql.lit(words.length > 0)),
  );
}
