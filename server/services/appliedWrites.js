import { IDEMPOTENCY_LIFETIME, RECOVERY_LIFETIME } from '../../rules/limits.js';
import { conflict } from '../core/errors.js';
import { seal, unseal } from '../core/sealing.js';
import { sha256 } from '../core/tokens.js';

/** Stands for the user in a write that signs someone in. */
const NOBODY = '';

async function recordOutcome({ db }, claim, { id = null, ...secrets } = {}, recoveryKey) {
  const isRecoverable = recoveryKey && Object.keys(secrets).length > 0;
  await db
    .updateTable('applied_writes')
    .set({ recordId: id, sealedSecrets: isRecoverable ? await seal(secrets, recoveryKey) : null })
    .where((eb) => eb.and(claim))
    .execute();
}

async function earlierOutcome({ db, clock }, claim, requestHash, recoveryKey) {
  const earlier = await db
    .selectFrom('applied_writes')
    .selectAll()
    .where((eb) => eb.and(claim))
    .executeTakeFirstOrThrow();
  if (earlier.requestHash !== requestHash) {
    throw conflict('That Idempotency-Key was already used for a different request');
  }
  const isRecoverable =
    recoveryKey && earlier.sealedSecrets && clock.now() - earlier.at < RECOVERY_LIFETIME;
  return {
    ...(earlier.recordId && { id: earlier.recordId }),
    ...(isRecoverable && (await unseal(earlier.sealedSecrets, recoveryKey))),
  };
}

/**
 * Runs `write` unless this user has sent `key` before, in which case only the id of the record
 * comes back. The write's secrets come too if both calls bear the same `recoveryKey`, which
 * encrypts them and is never stored. Call it inside the write's transaction: claiming the key first
 * makes a racing repeat wait for the outcome.
 */
export async function writeOnce(tx, { userId, workspaceId, key, recoveryKey, request }, write) {
  // Strangers share no keys, and without a recovery key a repeat would have nothing to give them.
  if (!key || !(userId || recoveryKey)) return write();
  const claim = userId
    ? { userId, keyHash: sha256(key) }
    : { userId: NOBODY, keyHash: sha256(`${key} ${recoveryKey}`) };
  const requestHash = sha256(JSON.stringify(request));
  const claimed = await tx.db
    .insertInto('applied_writes')
    .values({ ...claim, requestHash, workspaceId, at: tx.clock.now() })
    .onConflict((clash) => clash.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!claimed) return earlierOutcome(tx, claim, requestHash, recoveryKey);

  const result = await write();
  await recordOutcome(tx, claim, result ?? undefined, recoveryKey);
  return result;
}

export const wasApplied = async ({ db }, userId, key) =>
  Boolean(
    key &&
    (await db
      .selectFrom('applied_writes')
      .select('userId')
      .where((eb) => eb.and({ userId, keyHash: sha256(key) }))
      .executeTakeFirst()),
  );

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

export async function forgetOldWrites({ db, clock }) {
  const isOlderThan = (eb, lifetime) => eb('at', '<', clock.now() - lifetime);
  await db
    .deleteFrom('applied_writes')
    .where((eb) =>
      eb.or([
        isOlderThan(eb, IDEMPOTENCY_LIFETIME),
        isOlderThan(eb, RECOVERY_LIFETIME).and('userId', '=', NOBODY),
      ]),
    )
    .execute();
  await db
    .updateTable('applied_writes')
    .set({ sealedSecrets: null })
    .where('sealedSecrets', 'is not', null)
    .where((eb) => isOlderThan(eb, RECOVERY_LIFETIME))
    .execute();
}
