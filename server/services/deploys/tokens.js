import { randomBytes, randomUUID } from 'node:crypto';
import * as z from 'zod';
import { MAX_DEPLOY_TOKENS } from '../../../rules/deploys.js';
import { MINUTE } from '../../../rules/time.js';
import { archived, conflict, notFound, unauthorized } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { sha256 } from '../../core/tokens.js';
import { lockProject } from '../scope/locks.js';
import { time } from '../views.js';

export const deployTokenView = z.object({
  id: z.string(),
  projectId: z.string(),
  name: z.string(),
  createdAt: time,
  lastUsedAt: time.nullable(),
});

/** The prefix lets people and secret scanners tell it from an ingest key, which is public. */
const newDeployToken = () => `wpd_${randomBytes(32).toString('hex')}`;

const announce = (tx, workspaceId) =>
  tx.publish(rooms.workspace(workspaceId), 'deployToken:changed', {});

export const listDeployTokens = ({ db }, projectId) =>
  db
    .selectFrom('deploy_tokens')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

export const readDeployToken = ({ db }, id) =>
  db
    .selectFrom('deploy_tokens')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That token'));

export async function createDeployToken(
  tx,
  { workspaceId, projectId },
  { id = randomUUID(), name },
) {
  await lockProject(tx, projectId);
  if ((await listDeployTokens(tx, projectId)).length >= MAX_DEPLOY_TOKENS) {
    throw conflict(`A project can have ${MAX_DEPLOY_TOKENS} deploy tokens. Revoke one first`);
  }
  const token = newDeployToken();
  await tx.db
    .insertInto('deploy_tokens')
    .values({
      id,
      workspaceId,
      projectId,
      name,
      tokenHash: sha256(token),
      createdAt: tx.clock.now(),
    })
    .execute();
  announce(tx, workspaceId);
  return { id, token };
}

export async function revokeDeployToken(tx, { id, workspaceId }) {
  await tx.db.deleteFrom('deploy_tokens').where('id', '=', id).execute();
  announce(tx, workspaceId);
}

/** The `{projectId, workspaceId}` that a build tool's token stands for. */
export async function authenticateBuild({ db, clock }, token) {
  const found = await db
    .selectFrom('deploy_tokens')
    .innerJoin('projects', 'projects.id', 'deploy_tokens.projectId')
    .select(['deploy_tokens.id', 'projectId', 'projects.workspaceId', 'lastUsedAt', 'archived'])
    .where('tokenHash', '=', sha256(token?.toLowerCase() ?? ''))
    .where('projects.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!found) {
    throw unauthorized(
      'Set SENTRY_AUTH_TOKEN to a deploy token from the Connect screen. An ingest key cannot upload',
    );
  }
  if (found.archived) throw archived();
  const lastUsedAt = clock.now();
  if (lastUsedAt - found.lastUsedAt > MINUTE) {
    await db.updateTable('deploy_tokens').set({ lastUsedAt }).where('id', '=', found.id).execute();
  }
  return { projectId: found.projectId, workspaceId: found.workspaceId };
}
