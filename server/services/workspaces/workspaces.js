import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { ROLES } from '../../../rules/permissions.js';
import { notFound } from '../../core/errors.js';
import { liveMemberships } from '../access/membership.js';
import { createProject } from '../projects/projects.js';
import { time } from '../views.js';
import { addMember } from './members.js';

export const workspaceView = z.object({
  id: z.string(),
  name: z.string(),
  ownerId: z.string(),
  timeZone: z.string(),
  createdAt: time,
  role: z.enum(ROLES),
  version: z.number(),
});

const workspacesOf = (db, userId) =>
  liveMemberships(db)
    .selectAll('workspaces')
    .select('memberships.role')
    .where('memberships.userId', '=', userId);

export const listWorkspaces = ({ db }, userId) =>
  workspacesOf(db, userId).orderBy('memberships.joinedAt').execute();

export const readWorkspace = ({ db }, userId, id) =>
  workspacesOf(db, userId)
    .where('workspaces.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That workspace'));

export async function timeZoneOf({ db }, workspaceId) {
  const { timeZone } = await db
    .selectFrom('workspaces')
    .select('timeZone')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return timeZone;
}

export async function createWorkspace(
  tx,
  userId,
  { id = randomUUID(), name, timeZone, projectName },
) {
  await tx.db
    .insertInto('workspaces')
    .values({ id, name, timeZone, ownerId: userId, createdAt: tx.clock.now(), version: 1 })
    .execute();
  await addMember(tx, { workspaceId: id, userId, role: 'owner' });
  const { ingestKey, dsn } = await createProject(tx, id, { name: projectName });
  return { id, ingestKey, dsn };
}
