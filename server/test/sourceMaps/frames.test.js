import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../rules/time.js';
import { marksOfCode } from '../../sources/maps/functions.js';
import { lastAtOrBefore } from '../../sources/maps/parts.js';
import { bundleOf, cartSource, minify, startBuildTeam } from './support.js';

const checkOut = (shop) => shop.checkOut({});
const quote = (shop) => shop.quote({});
const placesOf = (frames) => frames.map((frame) => `${frame.function} ${frame.file}:${frame.line}`);
const IN_TOTAL = ['total src/cart.js:4', 'checkOut src/cart.js:9'];

test('a frame gets its file, line, function and scrubbed source, by debug id', async (t) => {
  const { upload, send, frames } = await startBuildTeam(t);
  const build = minify(cartSource());
  await upload(bundleOf({ ...build, debugId: build.debugId.toUpperCase().replaceAll('-', '') }));
  await send(build.crash(checkOut));

  assert.deepEqual(placesOf(await frames()), IN_TOTAL);
  const [{ code, before, after, inApp }] = await frames();
  assert.equal(code, '  return cart.items.length + apiKey;');
  assert.deepEqual(before.slice(1), ['const apiKey = "[Filtered]";', 'function total(cart) {']);
  assert.deepEqual([after.length, inApp], [5, true]);
});

test('one bug is one alert across builds, and two bugs with one message are two', async (t) => {
  const { upload, send, alerts } = await startBuildTeam(t);
  for (const build of [0, 1, 2].map((number) => minify(cartSource(number)))) {
    await upload(bundleOf(build));
    await Promise.all([checkOut, checkOut, quote].map((call) => send(build.crash(call))));
  }
  const all = await alerts();
  assert.equal(all[0].title, all[1].title);
  assert.deepEqual(all.map(({ eventCount }) => eventCount).sort(), [3, 6]);
});

test('with no debug id, a map is found by release, dist and address', async (t) => {
  const { upload, send, alerts, eventsOf, ingest } = await startBuildTeam(t);
  const build = minify(cartSource());
  await upload(bundleOf({ ...build, debugId: undefined }), { version: 'web@1.0.0', dist: '7' });
  await upload(bundleOf({ ...build, debugId: undefined }), { version: 'web@2.0.0' });
  const isMapped = async (release, dist) => {
    const environment = `${release} ${dist}`;
    await send(build.crash(checkOut, { debug_meta: undefined, release, dist, environment }));
    const alert = (await alerts()).find((one) => one.environment === environment);
    return (await eventsOf(alert.id))[0].exceptions[0].frames[0].file === 'src/cart.js';
  };
  assert.equal(await isMapped('web@1.0.0', '7'), true);
  assert.equal(await isMapped('web@1.0.0', '8'), false);
  assert.equal(await isMapped('web@2.0.0', '8'), true);
  assert.equal(await isMapped('web@3.0.0'), false);

  const { stack } = build.crash(checkOut).extra;
  const [asText] = await eventsOf(await ingest({ message: 'Failed', stack, release: 'web@2.0.0' }));
  assert.deepEqual(placesOf(asText.exceptions[0].frames.slice(0, 2)), IN_TOTAL);
  assert.equal(asText.exceptions[0].type, 'TypeError');
});

const MAP_SHAPES = {
  'an indexed map': ({ map }) => ({
    version: 3,
    sections: [
      { offset: { line: 0, column: 0 }, map },
      { offset: { line: 9, column: 0 }, map: minify('export const other = 1').map },
    ],
  }),
  'a map with no sources inside': ({ map }) => ({ ...map, sourcesContent: undefined }),
  'a map by webpack': ({ map }) => ({ ...map, sources: ['webpack://shop/./src/cart.js?5a1c'] }),
  'a map with a guard line': ({ map }) => `)]}'\n${JSON.stringify(map)}`,
};

for (const [shape, reshape] of Object.entries(MAP_SHAPES)) {
  test(`${shape} gives the same places`, async (t) => {
    const { upload, send, frames } = await startBuildTeam(t);
    const build = minify(cartSource());
    await upload(bundleOf({ ...build, map: reshape(build) }));
    await send(build.crash(checkOut));
    assert.deepEqual(placesOf(await frames()), IN_TOTAL);
  });
}

test('a place deep in a map of many pages is found', async (t) => {
  const { upload, send, frames } = await startBuildTeam(t);
  const filler = Array.from({ length: 3000 }, (_, n) => `export const f${n} = (a) => a.b + ${n};`);
  for (const minifyWhitespace of [true, false]) {
    const build = minify(`${filler.join('\n')}\n${cartSource()}`, {
      minify: false,
      minifyWhitespace,
    });
    await upload(bundleOf(build));
    await send(build.crash(checkOut));
    assert.deepEqual(placesOf(await frames()), [
      'total src/cart.js:3004',
      'checkOut src/cart.js:3009',
    ]);
  }
});

test('a library’s frames are told by their folder, or by the map’s own list', async (t) => {
  const { upload, send, frames } = await startBuildTeam(t);
  const inFolder = minify(cartSource(), { file: 'node_modules/cart/index.js' });
  const listed = minify(cartSource(1));
  await upload(
    bundleOf(inFolder, { ...listed, path: 'b.js', map: { ...listed.map, ignoreList: [0] } }),
  );
  for (const build of [inFolder, listed]) {
    await send(build.crash(checkOut, { fingerprint: ['one'] }));
    assert.deepEqual(
      (await frames()).map(({ mapped, inApp }) => mapped && !inApp),
      [true, true],
    );
  }
});

test('the function around a position is the nearest one with a name', () => {
  const code = `class Cart<T> { total(): number { return this.items.map((item) => HERE); } #pay = () => HERE }
    const Row = memo(() => <b onClick={() => HERE} />);
    exports.quote = function () { function inner() {} return HERE; };
    const api = { async 'load'() { HERE } }; HERE`;
  const marks = marksOfCode(code, 'cart.tsx');
  const names = code
    .split('\n')
    .flatMap((text, line) =>
      [...text.matchAll(/HERE/g)].map(({ index }) => marks[lastAtOrBefore(marks, line, index)][2]),
    );
  assert.deepEqual(names, ['Cart.total', 'Cart.pay', 'Row', 'quote', 'load', null]);
});

test('a broken or foreign map costs no event, which keeps its debug id and columns', async (t) => {
  const { server, owner, upload, send, frames, alerts } = await startBuildTeam(t, {
    env: { WATCHPOST_LOG_LEVEL: 'silent' },
  });
  const [broken, good, damaged] = [0, 1, 2].map((number) => minify(cartSource(number)));
  const answer = await upload(bundleOf({ ...broken, map: '[]' }, { ...good, path: 'b.js' }));
  assert.deepEqual(
    [answer.state, answer.detail],
    ['ok', '1 map, such as app.js.map, could not be read'],
  );

  const other = await server.createTeam({ owner, name: 'Other' });
  await other.source.post('/api/1/store/', good.crash(checkOut));
  const [foreign] = (await owner.get(`${other.path}/alerts`)).data;
  assert.doesNotMatch(JSON.stringify(await owner.get(`/alerts/${foreign.id}/events`)), /cart\.js/);

  await upload(bundleOf(damaged));
  await server.ctx.db
    .updateTable('source_map_parts')
    .set({ body: Buffer.from('?') })
    .execute();
  for (const build of [broken, damaged]) {
    assert.equal((await send(build.crash(checkOut, { fingerprint: ['one'] }))).status, 200);
    const [{ debugId, column, file }] = await frames();
    assert.deepEqual([debugId, file], [build.debugId, 'https://shop.example/app.js']);
    assert.ok(column > 100);
  }
  assert.equal((await alerts())[0].eventCount, 2);
});

test('a map goes when no event has used it for 90 days', async (t) => {
  const { server, upload, send, clock } = await startBuildTeam(t);
  const [used, unused] = [0, 1].map((number) => minify(cartSource(number)));
  await upload(bundleOf(used, { ...unused, path: 'b.js' }));
  const keptAfter = async (days) => {
    clock.advance(days * DAY);
    await server.runJob('old-builds');
    return (await server.ctx.db.selectFrom('source_map_keys').select('key').execute()).map(
      ({ key }) => key,
    );
  };
  assert.equal((await keptAfter(89)).length, 2);
  await send(used.crash(checkOut));
  assert.deepEqual(await keptAfter(2), [used.debugId]);
  assert.deepEqual(await keptAfter(89), []);
  assert.deepEqual(await server.ctx.db.selectFrom('source_map_parts').selectAll().execute(), []);
});
