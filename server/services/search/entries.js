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
