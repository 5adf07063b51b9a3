import { sql } from 'kysely';

const SIZES = {
  sqlite: sql`select page_count * page_size as bytes from pragma_page_count(), pragma_page_size()`,
  postgres: sql`select pg_database_size(current_database()) as bytes`,
};

/** The database's size in bytes, without its write-ahead log. */
export const readSize = async ({ name, db }) => (await SIZES[name].execute(db)).rows[0].bytes;
