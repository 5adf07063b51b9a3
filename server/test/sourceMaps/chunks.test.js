import assert from 'node:assert/strict';
import { hash, randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { SOURCE_MAPS } from '../../../rules/deploys.js';
import { MINUTE } from '../../../rules/time.js';
import { insertRows } from '../../db/insertRows.js';
import { KEPT_CHUNKS } from '../../services/sourceMaps/chunks.js';
import {
  bundleOf,
  cartSource,
  minify,
  ORGANIZATION,
  sendChunk,
  startBuildTeam,
} from './support.js';

const assemble = (tool, archive, chunks) =>
  tool.post(`${ORGANIZATION}/artifactbundle/assemble/`, {
    checksum: hash('sha1', archive),
    chunks: chunks.map((bytes) => hash('sha1', bytes)),
  });

test('a build keeps a chunk that it was told not to send, when another build ends', async (t) => {
  const { server, tool, upload, clock } = await startBuildTeam(t);
  const code = randomBytes(SOURCE_MAPS.chunkBytes).toString('hex');
  const [first, second] = [0, 1].map((build) => bundleOf({ ...minify(cartSource(build)), code }));
  const shared = first.subarray(0, SOURCE_MAPS.chunkBytes);
  const own = second.subarray(SOURCE_MAPS.chunkBytes);
  await sendChunk(server.url, tool.token, shared);

  const { missingChunks } = await assemble(tool, second, [shared, own]);
  assert.deepEqual(missingChunks, [hash('sha1', own)]);
  assert.equal((await upload(first)).state, 'ok');
  clock.advance(59 * MINUTE);
  assert.deepEqual((await assemble(tool, second, [shared, own])).missingChunks, missingChunks);
  clock.advance(2 * MINUTE);
  await server.runJob('old-builds');
  await sendChunk(server.url, tool.token, own);

  assert.equal((await assemble(tool, second, [shared, own])).state, 'ok');
});

test('the oldest chunks make room for a new upload', async (t) => {
  const { server, project, upload, clock } = await startBuildTeam(t);
  const earlier = range(KEPT_CHUNKS).map((age) => ({
    projectId: project.id,
    checksum: String(age),
    receivedAt: clock.now() - 1 - age,
    body: Buffer.from('x'),
  }));
  await insertRows(server.ctx.db, 'upload_chunks', earlier);

  assert.equal((await upload(bundleOf(minify(cartSource())))).state, 'ok');

  const kept = await server.ctx.db.selectFrom('upload_chunks').select('checksum').execute();
  assert.equal(kept.length, KEPT_CHUNKS);
  assert.ok(!kept.some(({ checksum }) => checksum === earlier.at(-1).checksum));
});
