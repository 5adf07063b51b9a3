import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { notFound } from '../../core/errors.js';
import { newIngestKey, sha256 } from '../../core/tokens.js';
import { runReusing } from '../../db/reuse.js';
import { flag, publishRecord, time } from '../views.js';

export const projectView = z.object({
  id: z.string(),
  workspaceId: z.string(),
  name: z.string(),
  archived: flag,
  createdAt: time,
  lastEventAt: time.nullable(),
  version: z.number(),
});

/** In a reply only when the key has just been made. */
export const shownOnceKey = { ingestKey: z.string().optional(), dsn: z.string().optional() };

const liveProjects = (db) => db.selectFrom('projects').where('projects.deletedAt', 'is', null);

export const listProjects = ({ db }, workspaceId) =>
  liveProjects(db)
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

export const readProject = ({ db }, id) =>
  liveProjects(db)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That project'));

/**
 * The projects that a list or a count covers, so that cards and lists always agree: the one asked
 * for, archived or not, or else all that are not archived. Empty for another workspace's project.
 */
export async function projectIdsInScope(ctx, workspaceId, projectId) {
  const projects = await listProjects(ctx, workspaceId);
  return projects
    .filter((project) => (projectId ? project.id === projectId : !project.archived))
    .map((project) => project.id);
}

/**
 * Makes other writers of this project wait for the transaction. SQLite has no row locks, so an
 * update is the portable way. Take it before reading anything that the write depends on, and for
 * several projects take them in the order of their ids.
 */
export async function lockProject({ db }, id) {
  const [project] = await runReusing(db, 'lock project', [id], () =>
    db
      .updateTable('projects')
      .set((eb) => ({ lastEventAt: eb.ref('lastEventAt') }))
      .where('id', '=', id)
      .returningAll(),
  );
  return project;
}

export function issueKey({ settings }) {
  const ingestKey = newIngestKey();
  // The key alone finds the project, but SDKs insist on a whole number at the end.
  const dsn = `${settings.publicUrl.replace('://', `://${ingestKey}@`)}/1`;
  return { ingestKey, dsn, ingestKeyHash: sha256(ingestKey) };
}

export async function createProject(tx, workspaceId, { id = randomUUID(), name }) {
  const { ingestKeyHash, ...shownOnce } = issueKey(tx);
  const project = await tx.db
    .insertInto('projects')
    .values({
      id,
      workspaceId,
      name,
      archived: 0,
      ingestKeyHash,
      createdAt: tx.clock.now(),
      version: 1,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  publishRecord(tx, workspaceId, 'project:new', projectView, project);
  return { id, ...shownOnce };
}
