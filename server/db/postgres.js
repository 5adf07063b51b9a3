import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { SECOND } from '../../rules/time.js';
import { OperatorError } from '../core/errors.js';
import { dropAttachments } from './attachments.js';
import { runExclusively, watchConnections } from './liveness.js';

const { INT8, NUMERIC } = pg.types.builtins;

/** Times, counts and sums all fit in a double, and SQLite returns them as numbers. */
const types = {
  getTypeParser: (oid, format) =>
    oid === INT8 || oid === NUMERIC ? Number : pg.types.getTypeParser(oid, format),
};

function createPool(connectionString, max, log) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max,
    pipeline: true,
    connectionTimeoutMillis: 5 * SECOND,
  });
  // Without a handler on the pool and on each client, a lost connection ends the process.
  pool.on('error', (err) => log.warn({ err }, 'lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export async function openPostgres(url, log) {
  const pool = createPool(url, 20, log);
  const connectListener = watchConnections(pool, log);
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new OperatorError(
      `Cannot connect to the database in WATCHPOST_DATABASE_URL (${error.message || error.code})`,
    );
  }
  const dialect = new PostgresDialect({ pool });
  const db = new Kysely({ dialect });
  return {
    name: 'postgres',
    db,
    dialect,
    pool,
    connectListener,
    // Its files are PostgreSQL's own: autovacuum frees dead rows in its own time.
    async wipeFreedSpace() {
      await dropAttachments(db);
      return true;
    },
    rowAddress: 'ctid',
    async *readInBatches(transaction, table, size) {
      await sql`declare reading cursor for select * from ${sql.table(table)}`.execute(transaction);
      for (;;) {
        const { rows } = await sql`fetch ${sql.lit(size)} from reading`.execute(transaction);
        if (rows.length === 0) break;
        yield rows;
      }
      await sql`close reading`.execute(transaction);
    },
    types: { bytes: 'bytea', serial: 'bigserial' },
    exclusively: (name, work) => runExclusively(db, name, work),
    withWordStarts(handle, entries, words) {
      const query = words.map((word) => `'${word}':*`).join(' & ');
      // As a subquery, or under a limit the planner may scan every entry in place of the index.
      return handle
        .selectFrom(entries)
        .where(sql`array_to_tsvector(string_to_array(words, ' ')) @@ (select ${query}::tsquery)`);
    },
  };
}
