import { LRUCache } from 'lru-cache';
import { INGEST } from '../../../rules/limits.js';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { cleanFrame } from '../../sources/details.js';
import { awaitedKeys, awaitedMapsOf, awaitsMap, framesOf } from '../../sources/maps/awaiting.js';
import { keysOfFrame } from '../../sources/maps/keys.js';
import { locate, PART_READERS } from '../../sources/maps/locate.js';
import { unpackPart } from '../../sources/maps/parts.js';
import { packStack } from '../../sources/packing.js';

const CACHE_BYTES = 32 * 2 ** 20;
// What a character of a stored part comes to in memory, once it is decoded or split into lines.
const BYTES_A_CHARACTER = { index: 8, page: 20, shelf: 3 };

/** The ids of a project's maps, by those of `keys` that have one. They count as used. */
async function findMaps({ db, clock }, projectId, keys) {
  const maps = db
    .selectFrom('source_map_keys')
    .innerJoin('source_maps', 'source_maps.id', 'mapId')
    .select(['key', 'mapId', 'lastUsedAt'])
    .where('source_map_keys.projectId', '=', projectId);
  const found = await rowsWhereIn(maps, 'key', keys);
  const lastUsedAt = clock.now();
  const unmarked = found
    .filter((map) => lastUsedAt - map.lastUsedAt > HOUR)
    .map(({ mapId }) => mapId);
  if (unmarked.length > 0) {
    await db.updateTable('source_maps').set({ lastUsedAt }).where('id', 'in', unmarked).execute();
  }
  return new Map(found.map(({ key, mapId }) => [key, mapId]));
}

/**
 * Makes `(projectId, stack, build)`, which resolves to that stack packed, with its frames as they
 * were written wherever a map knows them, and with the `awaitedMaps` of the rest.
 */
export function createStackMapper(ctx, thread) {
  // A map's id comes from its content, so a cached part is never out of date.
  const parts = new LRUCache({
    max: 2000,
    maxSize: CACHE_BYTES,
    ttl: 10 * MINUTE,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: { mapId, name }, options }) {
      const { body } = await ctx.db
        .selectFrom('source_map_parts')
        .select('body')
        .where((eb) => eb.and({ mapId, name }))
        .executeTakeFirstOrThrow();
      const [kind] = name.split(' ');
      const json = unpackPart(body);
      options.size = json.length * BYTES_A_CHARACTER[kind];
      return PART_READERS[kind](JSON.parse(json));
    },
  });

  const findMarks = ({ content, path }) =>
    thread.run('findMarks', () => ({ content, path })).catch(() => null);

  async function mapFrame(frame, mapId) {
    const readPart = (name) => parts.fetch(mapId + name, { context: { mapId, name } });
    const original = await locate(frame, { readPart, findMarks });
    return original ? { ...cleanFrame(original), mapped: true } : { ...frame, mapped: false };
  }

  return async function mapStack(projectId, stack, build) {
    const sent = framesOf(stack);
    const mapIds = await findMaps(ctx, projectId, awaitedKeys(sent, build));
    const mapOf = (frame) =>
      awaitsMap(frame) && mapIds.get(keysOfFrame(frame, build).find((key) => mapIds.has(key)));
    // In turn, so that one stack never holds more of a map than the cache does.
    const frames = sent.map((list) => [...list]);
    // Anyone with the public key can send thousands of frames, each in another file.
    let allowance = INGEST.frames;
    for (const list of frames) {
      for (const [at, frame] of list.entries()) {
        const mapId = mapOf(frame);
        if (!mapId) continue;
        allowance -= 1;
        list[at] = allowance < 0 ? { ...frame, mapped: false } : await mapFrame(frame, mapId);
      }
    }
    const packed = packStack(mapIds.size > 0 ? { ...stack, frames } : stack);
    return { ...packed, awaitedMaps: awaitedMapsOf(frames, build) };
  };
}
