import { newToken } from '../core/tokens.js';

/** A signing secret, made on first use and kept in the database so that all servers share it. */
export async function signingSecret({ db }, id) {
  const find = () =>
    db.selectFrom('secrets').select('value').where('id', '=', id).executeTakeFirst();
  const known = await find();
  if (known) return known.value;
  await db
    .insertInto('secrets')
    .values({ id, value: newToken() })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return (await find()).value;
}
