import { insertRows } from '../../db/insertRows.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { packEvent, unpackEvent } from '../../sources/packing.js';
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

/**
 * Stores a whole event in place of a row's. The project must be locked. Other events keep the stack
 * that it had, which stays until `removeUnusedStacks`.
 */
export async function rewriteEvent(tx, { seq, projectId, alertId }, event) {
  const { body, stack } = packEvent(event);
  const stacks = shareStacks(projectId, await findStacks(tx, projectId, [{ stack }]));
  const stackId = stacks.idOf(alertId, stack);
  await insertRows(tx.db, 'stacks', stacks.added);
  await tx.db.updateTable('events').set({ body, stackId }).where('seq', '=', seq).execute();
}
