import { LRUCache } from 'lru-cache';
import { SECOND } from '../../../rules/time.js';
import { archived, unauthorized } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { sha256 } from '../../core/tokens.js';
import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';

const badKey = () => unauthorized('That ingest key is wrong, or has been rotated');

const acceptsKey = (project, { keyVersion, at }) =>
  keyVersion === project.keyVersion ||
  (at < project.oldKeysUntil && keyVersion >= project.oldKeysFrom);

/** Why a project's row does not accept this sender, if it does not. */
export function refusalOf(project, sender) {
  if (!project || project.deletedAt) return badKey();
  if (!acceptsKey(project, sender)) return Object.assign(badKey(), { reason: 'rotated_key' });
  return project.archived ? archived() : undefined;
}

/** One who has the project's current key. */
export const senderOf = (project) => ({
  projectId: project.id,
  workspaceId: project.workspaceId,
  keyVersion: project.keyVersion,
});

async function findKey({ db }, keyHash) {
  const projects = db.selectFrom('projects').selectAll('projects');
  const current = await projects.where('ingestKeyHash', '=', keyHash).executeTakeFirst();
  if (current) return { project: current, keyVersion: current.keyVersion };
  const retired = await projects
    .innerJoin('retired_keys', 'retired_keys.projectId', 'projects.id')
    .select('retired_keys.keyVersion as retiredVersion')
    .where('retired_keys.id', '=', keyHash)
    .executeTakeFirst();
  if (!retired) throw badKey();
  return { project: retired, keyVersion: retired.retiredVersion };
}

async function noteOldKeyUse(ctx, { projectId, workspaceId, at }) {
  await ctx.db
    .updateTable('projects')
    .set({ oldKeyUsedAt: at })
    .where('id', '=', projectId)
    .execute();
  ctx.publish(rooms.workspace(workspaceId), 'key:changed', { projectId });
}

/**
 * Finds the sender, `{projectId, workspaceId, keyVersion, at}`, that an ingest key stands for. The
 * cache only saves a query: each write checks the key again under the project's lock, so a rotation
 * holds at once on every server. `forget()` empties it.
 */
export function createSenderLookup(ctx) {
  const senders = new LRUCache({ max: 10_000, ttl: 5 * SECOND });
  async function findSender(key) {
    if (!key) throw unauthorized('Send the ingest key as "Authorization: Bearer <key>"');
    const at = ctx.clock.now();
    const cached = senders.get(key);
    if (cached) return { ...cached, at };
    const { project, keyVersion } = await findKey(ctx, sha256(key.trim().toLowerCase()));
    const sender = { at, ...senderOf(project), keyVersion };
    const refusal = refusalOf(project, sender);
    if (refusal) {
      ctx.ingest.countRefusal(project.id, refusal);
      throw refusal;
    }
    const isNewlyCached = !senders.has(key);
    senders.set(key, sender);
    if (isNewlyCached && keyVersion < project.keyVersion) await noteOldKeyUse(ctx, sender);
    return sender;
  }
  return Object.assign(findSender, { forget: () => senders.clear() });
}

/** Runs `work(tx, project)` under the project's lock, if the sender's key still holds. */
export const transactAsSender = (ctx, sender, work) =>
  transact(ctx, async (tx) => {
    const project = await lockProject(tx, sender.projectId);
    const refusal = refusalOf(project, sender);
    if (refusal) throw refusal;
    return work(tx, project);
  });
