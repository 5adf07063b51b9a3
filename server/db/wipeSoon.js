import { randomUUID } from 'node:crypto';

/**
 * Has what this transaction deletes or overwrites leave the database's files within a minute.
 * People delete a comment because they pasted a secret.
 */
export const wipeSoon = ({ db }) =>
  db.insertInto('due_wipes').values({ id: randomUUID(), bytesOnly: 1 }).execute();

/** One wipe serves every deletion since the last. If a reader holds it up, they stay due. */
export async function wipeDeletedRecords({ db, engine }) {
  const due = await db
    .selectFrom('due_wipes')
    .select('id')
    .where('bytesOnly', '=', 1)
    .limit(10_000)
    .execute();
  if (due.length === 0 || !(await engine.wipeFreedSpace({ quick: true }))) return;
  const ids = due.map(({ id }) => id);
  await db.deleteFrom('due_wipes').where('id', 'in', ids).execute();
}
