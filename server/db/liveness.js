import { sql } from 'kysely';
import pg from 'pg';
import { SECOND } from '../../rules/time.js';
import { LISTEN } from './listeners.js';

// A frozen process or a cut cable closes no connection, so each end must notice the silence.

const PING_EVERY = 3 * SECOND;
const PINGS_MISSED = 3;

/** Makes PostgreSQL free the locks of a server that has frozen, or whose machine has vanished. */
const GIVE_UP_ON_SILENCE = `set idle_in_transaction_session_timeout = '15s';
  set tcp_keepalives_idle = 15; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3`;

const ignore = () => {};

/**
 * Call it before the pool's first use. Returns `connectListener`, which opens a connection of its
 * own for LISTEN: a pooled one that is lost would keep its place. When that one falls silent, all
 * are cut, so that their queries fail instead of waiting. No query has a time limit of its own,
 * since a migration or a purge may rightly take long.
 */
export function watchConnections(pool, log) {
  const pooled = new Set();
  pool.on('remove', (client) => pooled.delete(client));
  pool.on('connect', (client) => {
    pooled.add(client);
    client.query(GIVE_UP_ON_SILENCE).catch(ignore);
  });

  return async function connectListener() {
    const { connectionString } = pool.options;
    const listener = new pg.Client({ connectionString }).on('error', ignore);
    // Counted in ticks, so that a pause of this process is not taken for the database's.
    let missed = 0;
    let isWaiting = true;
    async function ping() {
      isWaiting = true;
      await listener.query(LISTEN).finally(() => {
        isWaiting = false;
        missed = 0;
      });
    }
    const timer = setInterval(() => {
      if (!isWaiting) ping().catch(ignore);
      else if (++missed === PINGS_MISSED) {
        log.warn('the database has stopped answering');
        for (const client of [listener, ...pooled]) client.connection.stream.destroy();
      }
    }, PING_EVERY).unref();
    listener.once('end', () => clearInterval(timer));
    try {
      await listener.connect();
      await listener.query(GIVE_UP_ON_SILENCE);
      await ping();
    } catch (error) {
      listener.connection.stream.destroy();
      throw error;
    }
    return Object.assign(listener, { release: () => listener.end() });
  };
}

/** Runs `work` unless another server is running it. The lock ends if this one dies or freezes. */
export const runExclusively = (db, name, work) =>
  db.transaction().execute(async (holder) => {
    const { rows } = await sql`select pg_try_advisory_xact_lock(hashtext(${name})) as held`.execute(
      holder,
    );
    if (!rows[0].held) return undefined;
    const timer = setInterval(() => sql`select 1`.execute(holder).catch(ignore), PING_EVERY);
    try {
      return await work();
    } finally {
      clearInterval(timer);
    }
  });
