import { LRUCache } from 'lru-cache';
import { SECOND } from '../../../rules/time.js';
import { archived, unauthorized } from '../../core/errors.js';
import { sha256 } from '../../core/tokens.js';
import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';

const badKey = () => unauthorized('That ingest key is wrong, or has been rotated');

/** Why a project's row does not accept this sender, if it does not. */
export function refusalOf(project, sender) {
  if (!project || project.deletedAt || project.ingestKeyHash !== sender.keyHash) return badKey();
  return project.archived ? archived() : undefined;
}

export const senderOf = (project) => ({
  projectId: project.id,
  workspaceId: project.workspaceId,
  keyHash: project.ingestKeyHash,
});

/**
 * Finds the sender, `{projectId, workspaceId, keyHash}`, that an ingest key stands for. The cache
 * only saves a query: each write checks the key again under the project's lock, so a rotation
 * holds at once on every server.
 */
export function createSenderLookup(ctx) {
  const senders = new LRUCache({ max: 10_000, ttl: 5 * SECOND });
  return async function findSender(key) {
    if (!key) throw unauthorized('Send the ingest key as "Authorization: Bearer <key>"');
    const cached = senders.get(key);
    if (cached) return cached;
    const keyHash = sha256(key.trim().toLowerCase());
    const project = await ctx.db
      .selectFrom('projects')
      .selectAll()
      .where('ingestKeyHash', '=', keyHash)
      .executeTakeFirst();
    const refusal = refusalOf(project, { keyHash });
    if (refusal) {
      if (project) ctx.ingest.countRefusal(project.id, refusal);
      throw refusal;
    }
    const sender = senderOf(project);
    senders.set(key, sender);
    return sender;
  };
}

/** Runs `work(tx, project)` under the project's lock, if the sender's key still holds. */
export const transactAsSender = (ctx, sender, work) =>
  transact(ctx, async (tx) => {
    const project = await lockProject(tx, sender.projectId);
    const refusal = refusalOf(project, sender);
    if (refusal) throw refusal;
    return work(tx, project);
  });
