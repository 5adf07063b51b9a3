import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { SOURCE_MAPS } from '../../../rules/deploys.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { readUpload } from '../../sources/maps/upload.js';
import { dumpTables, tablesHolding } from '../deletion/support.js';
import {
  bundleOf,
  cartSource,
  minify,
  ORGANIZATION,
  sendChunk,
  startBuildTeam,
  zip,
} from './support.js';

const ASSEMBLE = `${ORGANIZATION}/artifactbundle/assemble/`;
const rowsOf = ({ ctx }, table) => ctx.db.selectFrom(table).selectAll().execute();

test('a deploy token is shown once, stored hashed, and ends when it is revoked', async (t) => {
  const { server, owner, project, path, tool, source } = await startBuildTeam(t);
  const tokens = `/projects/${project.id}/deploy-tokens`;
  const options = `${ORGANIZATION}/chunk-upload/`;
  await tool.get(options);

  const [listed] = (await owner.get(tokens)).data;
  assert.deepEqual([listed.name, listed.token], ['CI', undefined]);
  assert.equal(listed.lastUsedAt, '2027-03-10T10:00:00.000Z');
  assert.deepEqual(tablesHolding(await dumpTables(server), tool.token), []);
  assert.equal((await tool.send('GET', `${path}/alerts`)).status, 401);
  assert.equal((await tool.send('POST', '/ingest', { message: 'Hello' })).status, 401);
  assert.match((await source.send('GET', options)).body.detail, /An ingest key cannot upload/);

  await owner.post(`/projects/${project.id}/archive`);
  assert.equal((await tool.send('GET', options)).status, 403);
  await owner.delete(`/deploy-tokens/${listed.id}`);
  assert.equal((await tool.send('GET', options)).status, 401);
});

test('a map is stored once however often it comes, and Connect shows the last upload', async (t) => {
  const { server, upload, lastUpload, clock } = await startBuildTeam(t);
  const archive = bundleOf(minify(cartSource()));
  assert.equal(await lastUpload(), null);

  const answers = await Promise.all([1, 2].map(() => upload(archive, { version: 'web@1.0.0' })));
  clock.advance(HOUR);
  answers.push(await upload(archive, { version: 'web@1.1.0' }));

  assert.deepEqual(
    answers.map(({ state }) => state),
    ['ok', 'ok', 'ok'],
  );
  assert.equal((await rowsOf(server, 'source_maps')).length, 1);
  assert.deepEqual(await lastUpload(), {
    release: 'web@1.1.0',
    maps: 1,
    refused: false,
    problem: null,
    at: '2027-03-10T11:00:00.000Z',
  });
});

test('a bad archive is refused with its cause, and nothing of it is kept', async (t) => {
  const { server, upload, lastUpload } = await startBuildTeam(t);
  const listing = (files) => ({ 'manifest.json': JSON.stringify({ files }) });
  const map = { 'a.map': { type: 'source_map' } };
  const many = Object.fromEntries(
    [...'abcdefghi'].map((name) => [name, { text: '', claimedSize: SOURCE_MAPS.fileBytes }]),
  );
  for (const [archive, cause, fields] of [
    [Buffer.from('no zip at all'), /cannot be read/],
    [zip({ 'a.js': '' }), /no manifest.json/],
    [zip({ '../../etc/a.map': '{}' }), /invalid relative path: \.\.\/\.\.\/etc/],
    [zip({ '/etc/a.map': '{}' }), /absolute path/],
    [zip(listing({ '../b.map': {} })), /\.\.\/b\.map, which is outside the archive/],
    [zip({ 'a.map': { text: '', claimedSize: 2 ** 30 } }), /a.map is over the limit of 128 MiB/],
    [zip(many), /inflated archive is over the limit of 1024 MiB/],
    [
      zip({ ...listing(map), 'a.map': { text: ' '.repeat(1e6), claimedSize: 9 } }),
      /too many bytes/,
    ],
    [bundleOf(minify(cartSource())), /does not match its SHA-1/, { checksum: '0'.repeat(40) }],
    [bundleOf({ map: '{"version":3', debugId: randomUUID() }), /app.js.map, could not be read/],
    [bundleOf({ map: minify(cartSource()).map }), /no debug id and no release/],
  ]) {
    const { state, detail } = await upload(archive, fields);
    assert.equal(state, 'error', String(cause));
    assert.match(detail, cause);
    assert.equal((await lastUpload()).problem, detail);
  }
  for (const table of ['source_maps', 'source_map_parts', 'upload_chunks']) {
    assert.deepEqual(await rowsOf(server, table), []);
  }
});

test('a chunk must match its name and its limit, and is its own project’s', async (t) => {
  const { server, tool, owner } = await startBuildTeam(t);
  const other = await server.createTeam({ owner, name: 'Other' });
  const { token } = await owner.post(`/projects/${other.project.id}/deploy-tokens`, { name: 'CI' });
  const bytes = Buffer.from('some bytes');
  const checksum = hash('sha1', bytes);
  const send = (...chunk) => sendChunk(server.url, tool.token, ...chunk);

  assert.match((await send(bytes, '0'.repeat(40))).body.detail, /does not match/);
  assert.equal((await send(Buffer.alloc(SOURCE_MAPS.chunkBytes + 1))).status, 413);
  assert.match(
    (await tool.send('POST', `${ORGANIZATION}/chunk-upload/`, {})).body.detail,
    /multipart/,
  );
  const tooLong = await tool.send('POST', ASSEMBLE, {
    checksum,
    chunks: Array(513).fill(checksum),
  });
  assert.match(tooLong.body.detail, /over the limit of 128 MiB/);
  assert.equal((await send(bytes)).status, 200);
  assert.deepEqual(await server.client(token).post(ASSEMBLE, { checksum, chunks: [checksum] }), {
    state: 'not_found',
    missingChunks: [checksum],
  });

  server.clock.advance(2 * HOUR);
  await server.runJob('old-builds');
  assert.deepEqual(await rowsOf(server, 'upload_chunks'), []);
});

test('past a project’s total, the maps that were unused longest make room', async (t) => {
  const { server, upload, clock } = await startBuildTeam(t);
  const builds = [0, 1, 2].map((build) => minify(cartSource(build)));
  for (const build of builds) {
    await server.ctx.db
      .updateTable('source_maps')
      .set({ size: SOURCE_MAPS.projectBytes / 2 })
      .execute();
    await upload(bundleOf(build));
    clock.advance(DAY);
  }
  const kept = (await rowsOf(server, 'source_map_keys')).map(({ key }) => key);
  assert.deepEqual(kept.sort(), [builds[1].debugId, builds[2].debugId].sort());
});

test('what would not fit in a 512 MiB machine is refused before it is inflated', async (t) => {
  t.mock.method(process, 'constrainedMemory', () => 512 * 2 ** 20);
  t.mock.method(process.memoryUsage, 'rss', () => 200 * 2 ** 20);
  const huge = { text: '{}', claimedSize: 100_000_000 };
  const manifest = JSON.stringify({ files: { 'app.js.map': { type: 'source_map' } } });
  const read = (archive) => readUpload(archive, {});

  await assert.rejects(read(zip({ 'app.js.map': huge, 'manifest.json': manifest })), {
    status: 413,
    message: /app.js.map is too large to read in this server's memory/,
  });
  await assert.rejects(read(zip({ 'manifest.json': huge })), { status: 413, message: /manifest/ });
  assert.equal((await read(bundleOf(minify(cartSource())))).maps.length, 1);
});
