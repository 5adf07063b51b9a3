import { sql } from 'kysely';

/** Where Socket.IO's adapter parks, for under a minute, a message too large for NOTIFY. */
async function up(db, { name }) {
  if (name !== 'postgres') return;
  await sql`create unlogged table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
  )`.execute(db);
}

export default { name: '011-cluster', up };
