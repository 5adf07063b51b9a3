import { createHash, hash } from 'node:crypto';
import { SOURCE_MAPS } from '../../../rules/deploys.js';
import { MINUTE } from '../../../rules/time.js';
import { invalid } from '../../core/errors.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { overLimit } from '../../sources/sizes.js';
import { lockForBuild } from '../deploys/deploys.js';
import { transact } from '../transact.js';

// Chunks wait in the database, since each may reach another server. They stay for an hour after
// their last use, because a tool sends none that another build has sent, and fails if one then goes.

export const CHUNKS_AN_ARCHIVE = SOURCE_MAPS.archiveBytes / SOURCE_MAPS.chunkBytes;
export const KEPT_CHUNKS = 4 * CHUNKS_AN_ARCHIVE;
const MARKED_EVERY = 10 * MINUTE;

const chunksOf = (db, projectId) =>
  db.selectFrom('upload_chunks').where('projectId', '=', projectId);

/** Each chunk is `{checksum, bytes}`. */
export async function saveChunks(ctx, projectId, chunks) {
  for (const { checksum, bytes } of chunks) {
    if (bytes.length > SOURCE_MAPS.chunkBytes) throw overLimit('A chunk', SOURCE_MAPS.chunkBytes);
    if (hash('sha1', bytes) !== checksum)
      throw invalid('A chunk does not match its SHA-1 checksum');
  }
  const receivedAt = ctx.clock.now();
  await transact(ctx, async (tx) => {
    await lockForBuild(tx, projectId);
    for (const { checksum, bytes } of chunks) {
      await tx.db
        .insertInto('upload_chunks')
        .values({ projectId, receivedAt, checksum, body: bytes })
        .onConflict((clash) => clash.columns(['projectId', 'checksum']).doUpdateSet({ receivedAt }))
        .execute();
    }
    const surplus = await chunksOf(tx.db, projectId)
      .select('checksum')
      .orderBy('receivedAt', 'desc')
      .limit(KEPT_CHUNKS)
      .offset(KEPT_CHUNKS)
      .execute();
    if (surplus.length > 0)
      await removeChunks(
        tx,
        projectId,
        surplus.map((one) => one.checksum),
      );
  });
}

/** Those that are here count as used. */
export async function findMissingChunks({ db, clock }, projectId, checksums) {
  const receivedAt = clock.now();
  await db
    .updateTable('upload_chunks')
    .set({ receivedAt })
    .where('projectId', '=', projectId)
    .where('checksum', 'in', checksums)
    .where('receivedAt', '<', receivedAt - MARKED_EVERY)
    .execute();
  const held = await rowsWhereIn(chunksOf(db, projectId).select('checksum'), 'checksum', checksums);
  return [...new Set(checksums)].filter((one) => !held.some(({ checksum }) => checksum === one));
}

/** The archive, in a buffer of its own, or null if a chunk has gone meanwhile. */
export async function joinChunks({ db }, projectId, { checksum, chunks }) {
  const archive = new Uint8Array(chunks.length * SOURCE_MAPS.chunkBytes);
  const digest = createHash('sha1');
  let size = 0;
  for (const one of chunks) {
    const row = await chunksOf(db, projectId)
      .select('body')
      .where('checksum', '=', one)
      .executeTakeFirst();
    if (!row) return null;
    archive.set(row.body, size);
    digest.update(row.body);
    size += row.body.length;
  }
  if (digest.digest('hex') !== checksum)
    throw invalid('The archive does not match its SHA-1 checksum');
  return archive.subarray(0, size);
}

export const removeChunks = ({ db }, projectId, checksums) =>
  db
    .deleteFrom('upload_chunks')
    .where('projectId', '=', projectId)
    .where('checksum', 'in', checksums)
    .execute();
