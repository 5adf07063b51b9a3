import { sql } from 'kysely';

/** What Socket.IO's adapter sends. Repeating it is harmless, and it marks a server of any version. */
export const LISTEN = 'LISTEN "socket.io#/"';

/** Whether any server is running on this PostgreSQL database. */
export async function hasListeners(db) {
  const { rows } = await sql`select 1 from pg_stat_activity
    where datname = current_database() and query = ${LISTEN}`.execute(db);
  return rows.length > 0;
}
