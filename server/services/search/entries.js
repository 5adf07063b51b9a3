import { insertRows } from '../../db/insertRows.js';
import { findableWordsOf } from './words.js';

export const ENTRY_TABLES = { alert: 'alert_entries', item: 'item_entries' };

const storedWords = (text, marks = []) => [...findableWordsOf(text), ...marks].join(' ');

/**
 * Makes records of one kind findable. Each is `{id, projectId, text}`, with any other columns of its
 * table and any `marks`: words that are stored as they are, and that no text can hold.
 */
export const addToSearch = ({ db }, kind, records) =>
  insertRows(
    db,
    ENTRY_TABLES[kind],
    records.map(({ text, marks, ...columns }) => ({ ...columns, words: storedWords(text, marks) })),
  );

/** Replaces only the words. The database itself keeps an entry's other columns current. */
export const replaceInSearch = ({ db }, kind, { id, text, marks }) =>
  db
    .updateTable(ENTRY_TABLES[kind])
    .set({ words: storedWords(text, marks) })
    .where('id', '=', id)
    .execute();
