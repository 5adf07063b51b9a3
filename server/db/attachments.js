import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../rules/time.js';

// Another server reads a message as soon as it is told of it.
const TIME_TO_READ = SECOND;

/** Deletes the large socket messages, records among them, that are parked in PostgreSQL by now. */
export async function dropAttachments(db) {
  const { last } = await db
    .selectFrom('socket_io_attachments')
    .select(({ fn }) => fn.max('id').as('last'))
    .executeTakeFirst();
  if (last === null) return;
  await sleep(TIME_TO_READ);
  await db.deleteFrom('socket_io_attachments').where('id', '<=', last).execute();
}
