import { insertRows } from '../../db/insertRows.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { awaitedMapsOf, framesOf } from '../../sources/maps/awaiting.js';
import { packEvent, unpack, unpackEvent } from '../../sources/packing.js';
import { findStacks, shareStacks } from './stacks.js';

/** Rows of `events`, each with its whole `event`. One whose stack has just been removed is left out. */
export async function withWholeEvents({ db }, rows) {
  const ids = [...new Set(rows.map(({ stackId }) => stackId).filter(Boolean))];
  const stacks = await rowsWhereIn(db.selectFrom('stacks').select(['id', 'body']), 'id', ids);
  const bodies = new Map(stacks.map(({ id, body }) => [id, body]));
  return rows
    .filter(({ stackId }) => !stackId || bodies.has(stackId))
    .map((row) => ({ ...row, event: unpackEvent(row.body, bodies.get(row.stackId)) }));
}

/** A packed stack that waits for its source maps, if the stored one that it replaces did. */
async function stillAwaiting({ db }, stack, earlierId) {
  const earlier = db.selectFrom('stacks').select('awaitedMaps').where('id', '=', earlierId);
  const awaited = stack && earlierId && (await earlier.executeTakeFirst())?.awaitedMaps;
  if (!awaited) return stack;
  const { build } = JSON.parse(awaited);
  return { ...stack, awaitedMaps: awaitedMapsOf(framesOf(unpack(stack.body)), build) };
}

/**
 * Stores a whole event in place of a row's. The project must be locked. Other events keep the stack
 * that it had, which stays until `removeUnusedStacks`.
 */
export async function rewriteEvent(tx, { seq, projectId, alertId, stackId: earlierId }, event) {
  const { body, stack } = packEvent(event);
  const stacks = shareStacks(projectId, await findStacks(tx, projectId, [{ stack }]));
  const stackId = stacks.idOf(alertId, await stillAwaiting(tx, stack, earlierId));
  await insertRows(tx.db, 'stacks', stacks.added);
  await tx.db.updateTable('events').set({ body, stackId }).where('seq', '=', seq).execute();
}
