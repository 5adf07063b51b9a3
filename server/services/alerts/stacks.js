import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit/array';
import { lookUpReusing } from '../../db/reuse.js';
import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';

const STACKS_A_DELETE = 400;

/** The stored stacks that are the same as any of these events'. */
export function findStacks({ db }, projectId, events) {
  const values = [...new Set(events.map(({ stack }) => stack?.hash).filter(Boolean))];
  const select = () => db.selectFrom('stacks').select(['id', 'alertId', 'hash']);
  return lookUpReusing(db, 'known stacks', select, { projectId, column: 'hash', values });
}

/** A packed stack's columns. */
const storedStack = ({ hash, body, awaitedMaps = null }) => ({ hash, body, awaitedMaps });

/** `idOf` names an alert's row for a packed stack. Those that are not `stored` collect in `added`. */
export function shareStacks(projectId, stored) {
  const ids = new Map(stored.map(({ id, alertId, hash }) => [alertId + hash, id]));
  const added = [];
  function idOf(alertId, stack) {
    if (!stack) return null;
    const key = alertId + stack.hash;
    if (!ids.has(key)) {
      ids.set(key, randomUUID());
      added.push({ id: ids.get(key), projectId, alertId, ...storedStack(stack) });
    }
    return ids.get(key);
  }
  const isNew = (alertId, stack) => Boolean(stack) && !ids.has(alertId + stack.hash);
  return { idOf, isNew, added };
}

/** Changes a stack for every event that has it. */
export const replaceStack = ({ db }, id, packed) =>
  db.updateTable('stacks').set(storedStack(packed)).where('id', '=', id).execute();

export const isUnused = ({ not, exists, selectFrom }) =>
  not(exists(selectFrom('events').select('stackId').whereRef('stackId', '=', 'stacks.id')));

/** Removes a project's stacks that no event has. Under its lock, as an event may be about to. */
export async function removeUnusedStacks(ctx, projectId, signal) {
  const unused = await ctx.db
    .selectFrom('stacks')
    .select('id')
    .where('projectId', '=', projectId)
    .where(isUnused)
    .execute();
  for (const batch of chunk(unused, STACKS_A_DELETE)) {
    if (signal.aborted) return;
    const ids = batch.map(({ id }) => id);
    await transact(ctx, async (tx) => {
      await lockProject(tx, projectId);
      await tx.db.deleteFrom('stacks').where('id', 'in', ids).where(isUnused).execute();
    });
  }
}
