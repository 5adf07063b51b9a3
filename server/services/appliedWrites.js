import { IDEMPOTENCY_LIFETIME } from '../../rules/limits.js';
import { conflict } from '../core/errors.js';
import { sha256 } from '../core/tokens.js';

/**
 * Runs `write` unless this user has sent `key` before, in which case only the id of the record
 * comes back. Call it inside the write's transaction: claiming the key first makes a racing
 * repeat wait for the outcome.
 */
export async function writeOnce(tx, { userId, workspaceId, key, request }, write) {
  const claim = { userId, keyHash: sha256(key) };
  const requestHash = sha256(JSON.stringify(request));
  const claimed = await tx.db
    .insertInto('applied_writes')
    .values({ ...claim, requestHash, workspaceId, at: tx.clock.now() })
    .onConflict((clash) => clash.doNothing())
    .returning('userId')
    .executeTakeFirst();

  if (claimed) {
    const result = await write();
    await tx.db
      .updateTable('applied_writes')
      .set({ recordId: result?.id ?? null })
      .where((eb) => eb.and(claim))
      .execute();
    return result;
  }

  const earlier = await tx.db
    .selectFrom('applied_writes')
    .select(['requestHash', 'recordId'])
    .where((eb) => eb.and(claim))
    .executeTakeFirstOrThrow();
  if (earlier.requestHash !== requestHash) {
    throw conflict('That Idempotency-Key was already used for a different request');
  }
  return earlier.recordId ? { id: earlier.recordId } : undefined;
}

function belongsTo(row, { userId, workspaceId, projectId }) {
  if (projectId) return row.projectId === projectId;
  if (workspaceId) return row.workspaceId === workspaceId;
  return (row.ownerId ?? row.userId) === userId;
}

/** Whether a create with its own id has already happened. An id in use elsewhere is refused. */
export async function alreadyCreated({ db }, table, id, call) {
  const row = await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) return false;
  if (!belongsTo(row, call)) throw conflict('That id is already in use');
  return true;
}

export const forgetOldWrites = ({ db, clock }) =>
  db
    .deleteFrom('applied_writes')
    .where('at', '<', clock.now() - IDEMPOTENCY_LIFETIME)
    .execute();
