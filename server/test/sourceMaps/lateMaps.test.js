import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../../rules/time.js';
import { bundleOf, cartSource, minify, startBuildTeam } from './support.js';

const checkOut = (shop) => shop.checkOut({});
const quote = (shop) => shop.quote({});

for (const [grouping, fields] of Object.entries({
  'by default': {},
  'with a part of the sender’s': { fingerprint: ['{{ default }}', 'eu'] },
  'by the sender': { fingerprint: ['cart'] },
})) {
  test(`a late map makes earlier stacks readable, and splits no alert grouped ${grouping}`, async (t) => {
    const { owner, upload, send, alerts, eventsOf, clock } = await startBuildTeam(t);
    const [first, next] = [0, 1].map((number) => minify(cartSource(number)));
    await send(first.crash(checkOut, fields));
    const [{ id }] = await alerts();
    const filesOf = async () =>
      (await eventsOf(id)).map(({ exceptions }) => exceptions[0].frames[0].file);
    assert.deepEqual(await filesOf(), ['https://shop.example/app.js']);

    clock.advance(HOUR);
    await upload(bundleOf(first));
    assert.deepEqual(await filesOf(), ['src/cart.js']);
    await upload(bundleOf(next));
    for (const build of [next, first]) await send(build.crash(checkOut, fields));

    assert.deepEqual(
      (await alerts()).map((alert) => [alert.id, alert.eventCount]),
      [[id, 3]],
    );
    assert.deepEqual(await filesOf(), Array(3).fill('src/cart.js'));
    // Every push has its cause in the history.
    assert.deepEqual(
      (await owner.get(`/alerts/${id}/history`)).data.map(({ kind }) => kind),
      ['new'],
    );
  });
}

test('a late map gives the alert the culprit of a timely one, and search its file', async (t) => {
  const [late, timely] = [await startBuildTeam(t), await startBuildTeam(t)];
  const build = minify(cartSource());
  const crash = () => ({ ...build.crash(checkOut), request: undefined });
  await timely.upload(bundleOf(build));
  await timely.send(crash());
  await late.send(crash());
  const culpritOf = async ({ alerts }) => (await alerts())[0].culprit;
  assert.notEqual(await culpritOf(late), await culpritOf(timely));

  await late.upload(bundleOf(build));

  assert.equal(await culpritOf(late), await culpritOf(timely));
  const found = await late.owner.get(`${late.path}/alerts?q=src/cart.js`);
  assert.equal(found.data.length, 1);
});

test('after a late map, another bug with the same message gets an alert of its own', async (t) => {
  const { upload, send, alerts } = await startBuildTeam(t);
  const build = minify(cartSource());
  // As in a large bundle, where every name is minified.
  const nameless = (event) => JSON.parse(JSON.stringify(event).replace(/"function":"[^"]*",/g, ''));
  await send(nameless(build.crash(checkOut)));
  await upload(bundleOf(build));
  await send(nameless(build.crash(quote)));
  assert.equal((await alerts()).length, 2);
});

test('events that race their map end up readable, in one alert', async (t) => {
  const { server, upload, send, alerts, eventsOf } = await startBuildTeam(t);
  const build = minify(cartSource());
  const event = build.crash(checkOut);
  let isUploaded = false;
  await Promise.all([
    upload(bundleOf(build)).then(() => (isUploaded = true)),
    ...[1, 2, 3].map(async () => {
      while (!isUploaded) await send(event);
      await send(event);
    }),
  ]);
  await server.runJob('late-maps');

  const [alert, ...others] = await alerts();
  assert.deepEqual(others, []);
  const stacks = await server.ctx.db.selectFrom('stacks').select('awaitedMaps').execute();
  assert.ok(stacks.every(({ awaitedMaps }) => awaitedMaps === null));
  assert.equal((await eventsOf(alert.id))[0].exceptions[0].frames[0].file, 'src/cart.js');
});

test('a known bug that came ahead of its next map goes back into its alert, with no new push', async (t) => {
  const { owner, upload, send, alerts, clock } = await startBuildTeam(t);
  const [first, next] = [0, 1].map((number) => minify(cartSource(number)));
  await upload(bundleOf(first));
  await send(first.crash(checkOut));
  const [{ id }] = await alerts();
  await owner.post(`/alerts/${id}/acknowledge`);
  clock.advance(HOUR);
  await send(next.crash(checkOut));
  assert.equal((await alerts()).length, 2);

  await upload(bundleOf(next));
  await send(next.crash(checkOut));

  assert.deepEqual(
    (await alerts()).map((one) => [one.id, one.eventCount, one.status]),
    [[id, 3, 'acknowledged']],
  );
  assert.equal(
    (await owner.get(`/alerts/${id}/history`)).data.filter(({ kind }) => kind === 'new').length,
    2,
  );
});
