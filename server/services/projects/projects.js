import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { newIngestKey, sha256 } from '../../core/tokens.js';
import { flag, publishRecord, time } from '../views.js';

export const projectView = z.object({
  id: z.string(),
  workspaceId: z.string(),
  name: z.string(),
  archived: flag,
  createdAt: time,
  lastEventAt: time.nullable(),
  keyVersion: z.number(),
  oldKeysUntil: time.nullable(),
  oldKeyRefusedAt: time.nullable(),
  version: z.number(),
});

/** In a reply only when the key has just been made. A project's `keyVersion` may have moved on. */
export const shownOnceKey = {
  ingestKey: z.string().optional(),
  dsn: z.string().optional(),
  shownKeyVersion: z.number().optional(),
};

export function issueKey({ settings }, shownKeyVersion = 1) {
  const ingestKey = newIngestKey();
  // The key alone finds the project, but SDKs insist on a whole number at the end.
  const dsn = `${settings.publicUrl.replace('://', `://${ingestKey}@`)}/1`;
  return { ingestKey, dsn, shownKeyVersion, ingestKeyHash: sha256(ingestKey) };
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
