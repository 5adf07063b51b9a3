import { HOUR } from '../../../rules/time.js';
import { lockAsOwner, lockProject } from '../scope/locks.js';
import { changeProject } from './manage.js';
import { issueKey } from './projects.js';

// Keys are numbered. Those from `oldKeysFrom` on are accepted before `oldKeysUntil`. Ingest checks
// that under the project's lock, so a change holds from its commit.

async function lockKeys(tx, caller) {
  await lockAsOwner(tx, caller);
  const project = await lockProject(tx, caller.projectId);
  return { ...project, acceptsOldKeys: project.oldKeysUntil > tx.clock.now() };
}

/** Makes a new key. Every key that works now goes on working for `graceHours`. */
export async function rotateKey(tx, caller, { graceHours }) {
  const project = await lockKeys(tx, caller);
  const keyVersion = project.keyVersion + 1;
  // Kept so that a source which still has it can be accepted, or counted as refused.
  await tx.db
    .insertInto('retired_keys')
    .values({ id: project.ingestKeyHash, projectId: project.id, keyVersion: project.keyVersion })
    .execute();
  const { ingestKeyHash, ...shownOnce } = issueKey(tx, keyVersion);
  const oldestWorking = project.acceptsOldKeys ? project.oldKeysFrom : project.keyVersion;
  await changeProject(tx, project.id, {
    ingestKeyHash,
    keyVersion,
    oldKeysFrom: graceHours > 0 ? oldestWorking : keyVersion,
    oldKeysUntil: tx.clock.now() + graceHours * HOUR,
    oldKeyUsedAt: null,
    oldKeyRefusedAt: null,
  });
  tx.afterCommit(tx.findSender.forget);
  return shownOnce;
}

export async function endOldKeys(tx, caller) {
  const { id, keyVersion, acceptsOldKeys } = await lockKeys(tx, caller);
  if (!acceptsOldKeys) return;
  await changeProject(tx, id, { oldKeysFrom: keyVersion, oldKeysUntil: tx.clock.now() });
}
