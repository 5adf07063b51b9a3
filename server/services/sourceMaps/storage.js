import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { SOURCE_MAPS } from '../../../rules/deploys.js';
import { COUNT_RETENTION } from '../../../rules/limits.js';
import { HOUR } from '../../../rules/time.js';
import { sha256 } from '../../core/tokens.js';
import { deleteInBatches } from '../../db/deleteInBatches.js';
import { deleteRecord } from '../../db/deleteRecord.js';
import { insertRows } from '../../db/insertRows.js';
import { lockForBuild } from '../deploys/deploys.js';
import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';

// About a megabyte, so that ingest never waits long for its turn to write.
const PARTS_A_WRITE = 32;

const unlessThere = (insert) => insert.onConflict((clash) => clash.doNothing());

/** Stores a map once, however many builds have it. No event finds it before `saveKeys`. */
export async function saveMap(ctx, projectId, { checksum, parts }) {
  const id = sha256(projectId + checksum).slice(0, 32);
  const lastUsedAt = ctx.clock.now();
  const size = sumBy(parts, ({ body }) => body.length);
  const isWhole = await transact(ctx, async (tx) => {
    await lockForBuild(tx, projectId);
    await tx.db
      .insertInto('source_maps')
      .values({ id, projectId, size, lastUsedAt })
      .onConflict((clash) => clash.column('id').doUpdateSet({ lastUsedAt }))
      .execute();
    return tx.db
      .selectFrom('source_map_keys')
      .select('key')
      .where('mapId', '=', id)
      .limit(1)
      .executeTakeFirst();
  });
  for (const batch of isWhole ? [] : chunk(parts, PARTS_A_WRITE)) {
    const rows = batch.map((part) => ({ mapId: id, projectId, ...part }));
    await transact(ctx, async (tx) => {
      await lockForBuild(tx, projectId);
      await insertRows(tx.db, 'source_map_parts', rows, unlessThere);
    });
  }
  return id;
}

/** `mapIds` is a Map from key to map. The latest upload of a key wins. */
export const saveKeys = ({ db }, projectId, mapIds) =>
  insertRows(
    db,
    'source_map_keys',
    [...mapIds].map(([key, mapId]) => ({ projectId, key, mapId })),
    (insert) =>
      insert.onConflict((clash) =>
        clash
          .columns(['projectId', 'key'])
          .doUpdateSet(({ ref }) => ({ mapId: ref('excluded.mapId') })),
      ),
  );

/** Unless an upload or an event has used it since it was read. */
const removeMap = (ctx, { id, projectId, lastUsedAt }) =>
  transact(ctx, async (tx) => {
    await lockProject(tx, projectId);
    const unused = await tx.db
      .selectFrom('source_maps')
      .select('id')
      .where((eb) => eb.and({ id, lastUsedAt }))
      .executeTakeFirst();
    if (unused) await deleteRecord(tx, 'source_maps', unused);
  });

/** Keeps a project within its total. A refusal would leave its newest build with no map instead. */
export async function removeSurplusMaps(ctx, projectId) {
  const maps = await ctx.db
    .selectFrom('source_maps')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('lastUsedAt', 'desc')
    .execute();
  let total = 0;
  for (const map of maps) {
    total += map.size;
    if (total > SOURCE_MAPS.projectBytes) await removeMap(ctx, map);
  }
}

export async function forgetOldBuilds(ctx, signal) {
  const now = ctx.clock.now();
  const unused = await ctx.db
    .selectFrom('source_maps')
    .selectAll()
    .where('lastUsedAt', '<', now - SOURCE_MAPS.keptUnused)
    .execute();
  for (const map of unused) if (!signal.aborted) await removeMap(ctx, map);

  const removeOlder = (table, column, age) =>
    deleteInBatches(ctx, table, (eb) => eb(column, '<', now - age), signal);
  await removeOlder('upload_chunks', 'receivedAt', HOUR);
  await removeOlder('map_uploads', 'at', COUNT_RETENTION);
  await removeOlder('deploys', 'at', COUNT_RETENTION);
}
