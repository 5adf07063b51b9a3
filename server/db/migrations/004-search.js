import { sql } from 'kysely';
import { defineIndex, defineTable } from '../tables.js';

const SQLITE_INDEX = [
  `create virtual table search_index using fts5(words, content = 'search_entries',
     content_rowid = 'seq', tokenize = 'ascii', detail = 'none')`,
  `insert into search_index (search_index, rank) values ('secure-delete', 1)`,
  `create trigger search_entry_added after insert on search_entries begin
     insert into search_index (rowid, words) values (new.seq, new.words);
   end`,
  `create trigger search_entry_removed after delete on search_entries begin
     insert into search_index (search_index, rowid, words) values ('delete', old.seq, old.words);
   end`,
];

const POSTGRES_INDEX = [
  `create index search_index on search_entries
     using gin (array_to_tsvector(string_to_array(words, ' ')))`,
];

async function up(db, { name, types }) {
  await defineTable(db, 'search_entries', {
    recordId: 'text',
    projectId: 'text',
    kind: 'text',
    words: 'text',
  })
    .addColumn('seq', types.serial, (column) => column.primaryKey())
    .execute();
  await defineIndex(db, 'search_entries', ['recordId']).unique().execute();
  for (const statement of name === 'sqlite' ? SQLITE_INDEX : POSTGRES_INDEX) {
    await sql.raw(statement).execute(db);
  }
}

export default { name: '004-search', up };
