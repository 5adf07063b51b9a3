import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { cut, oneLine, plural, storable } from '../../../rules/text.js';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { Refusal } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { sha256 } from '../../core/tokens.js';
import { lockForBuild } from '../deploys/deploys.js';
import { transact } from '../transact.js';
import { flag, time } from '../views.js';
import { findMissingChunks, joinChunks, removeChunks } from './chunks.js';
import { removeSurplusMaps, saveKeys, saveMap } from './storage.js';

// Under the 30 seconds after which the tools give up on a request. They then ask again.
const LONGEST_WAIT = 20 * SECOND;
// As long as the tools go on asking. The same archive after that is read afresh.
const OUTCOME_HOLDS = 5 * MINUTE;

export const uploadView = z.object({
  release: z.string().nullable(),
  maps: z.number(),
  refused: flag,
  problem: z.string().nullable(),
  at: time,
});

export const readLastUpload = async ({ db }, projectId) =>
  (await db
    .selectFrom('map_uploads')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst()) ?? null;

function describeProblem({ maps, broken, keyless }) {
  const name = (paths) => `${plural(paths.length, 'map')}, such as ${paths[0]},`;
  if (broken.length > 0) return `${name(broken)} could not be read`;
  if (keyless.length > 0) return `${name(keyless)} came with no debug id and no release`;
  return maps.length === 0 ? 'The upload had no source maps. Turn them on in the bundler' : null;
}

async function storeMaps(ctx, projectId, read) {
  const mapIds = new Map();
  for (const map of read.maps) {
    const id = await saveMap(ctx, projectId, map);
    for (const key of map.keys) mapIds.set(key, id);
  }
  const refused = read.maps.length === 0 && read.broken.length + read.keyless.length > 0;
  return { mapIds, maps: read.maps.length, refused, problem: describeProblem(read) };
}

/** Resolves to the upload's row, or to null if its chunks have gone meanwhile. */
async function assemble(ctx, thread, { id, projectId, workspaceId }, { build, ...sent }) {
  let outcome;
  try {
    const read = await thread.run('readUpload', async () => {
      const archive = await joinChunks(ctx, projectId, sent);
      return archive && { archive, build };
    });
    if (!read) return null;
    outcome = await storeMaps(ctx, projectId, read);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    outcome = { mapIds: [], maps: 0, refused: true, problem: error.message };
  }
  const upload = await transact(ctx, async (tx) => {
    await lockForBuild(tx, projectId);
    // Times tell one state of a project's maps from the next, so no two uploads share one.
    const last = await readLastUpload(tx, projectId);
    const row = {
      id,
      projectId,
      release: build.release,
      maps: outcome.maps,
      refused: Number(outcome.refused),
      problem: outcome.problem && cut(oneLine(storable(outcome.problem)), 300),
      at: Math.max(tx.clock.now(), (last?.at ?? 0) + 1),
    };
    await saveKeys(tx, projectId, outcome.mapIds);
    await tx.db.deleteFrom('map_uploads').where('id', '=', id).execute();
    await tx.db.insertInto('map_uploads').values(row).execute();
    if (outcome.refused) await removeChunks(tx, projectId, sent.chunks);
    tx.publish(rooms.workspace(workspaceId), 'project:changed', { id: projectId });
    return row;
  });
  await removeSurplusMaps(ctx, projectId);
  return upload;
}

const stateOf = ({ refused, problem }) => ({
  state: refused ? 'error' : 'ok',
  detail: problem,
  missingChunks: [],
});

/**
 * Makes `(caller, {checksum, chunks, build})`, which a tool calls until its archive is stored. It
 * answers with the archive's `state`. `onStored(projectId)` runs before the tool hears "ok".
 */
export function createAssembler(ctx, thread, onStored) {
  const running = new Map();

  async function start(upload, sent) {
    try {
      const row = await assemble(ctx, thread, upload, sent);
      if (!row) return { state: 'not_found', missingChunks: sent.chunks };
      await onStored(upload.projectId);
      return stateOf(row);
    } finally {
      running.delete(upload.id);
    }
  }

  async function check(upload, sent) {
    const known = await ctx.db
      .selectFrom('map_uploads')
      .selectAll()
      .where('id', '=', upload.id)
      .where('at', '>', ctx.clock.now() - OUTCOME_HOLDS)
      .executeTakeFirst();
    if (known) return stateOf(known);
    const missingChunks = await findMissingChunks(ctx, upload.projectId, sent.chunks);
    if (missingChunks.length > 0) return { state: 'not_found', missingChunks };
    if (!running.has(upload.id)) running.set(upload.id, start(upload, sent));
    return running.get(upload.id);
  }

  return ({ projectId, workspaceId }, sent) => {
    const id = sha256(JSON.stringify([projectId, sent])).slice(0, 32);
    return Promise.race([
      running.get(id) ?? check({ id, projectId, workspaceId }, sent),
      sleep(LONGEST_WAIT, { state: 'assembling', missingChunks: [] }, { ref: false }),
    ]);
  };
}
