import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { event } from '../push/support.js';
import { EXTENSION_STACK, startNoisyTeam } from './support.js';

const TIMEOUT = event('Checkout timed out');
const spiking = (count, usual = 'under 1') => `Spiking: ${count} in 5 min, usually ${usual}`;

test('a spike needs acknowledging again, and pushes once for its spell', async (t) => {
  const { server, send, pass, read, act, reasons } = await startNoisyTeam(t);
  const id = await send(TIMEOUT, 24);
  await act(id, 'acknowledge');
  await pass(65 * MINUTE);
  await send(TIMEOUT, 49);
  assert.equal((await read(id)).spikingSince, null);
  await send(TIMEOUT, 11);
  const { status, severity, spikingSince } = await read(id);
  assert.deepEqual([status, severity, spikingSince], ['open', 'error', '2027-03-10T11:05:00.000Z']);

  await act(id, 'acknowledge');
  await server.restart();
  for (const count of [70, 30, 70]) {
    await pass(6 * MINUTE);
    await send(TIMEOUT, count);
  }
  const during = await read(id);
  assert.deepEqual([during.status, during.spikeCount], ['acknowledged', 70]);
  await pass(16 * MINUTE);
  assert.equal((await read(id)).spikingSince, null);
  await send(TIMEOUT, 55);
  assert.deepEqual(reasons(), ['New alert', spiking(60, 2), spiking(55, 1)]);
});

test('an alert that is busy from the start, and stays so, never spikes', async (t) => {
  const { send, pass, reasons } = await startNoisyTeam(t);
  for (let round = 0; round < 6; round += 1) {
    await send(TIMEOUT, 60);
    await pass(4 * MINUTE);
  }
  assert.deepEqual(reasons(), ['New alert']);
});

test('a nightly burst spikes the first time, and again only when it is far larger', async (t) => {
  const { known, send, pass, reasons } = await startNoisyTeam(t);
  await known(TIMEOUT);
  for (const [count, wait] of [
    [60, DAY + 20 * MINUTE],
    [70, DAY - HOUR],
    [55, DAY],
    [200, 0],
  ]) {
    await send(TIMEOUT, count);
    await pass(wait);
  }
  assert.deepEqual(reasons(), ['New alert', spiking(60), spiking(200)]);
});

test('a regression that comes as a flood is pushed once', async (t) => {
  const { known, send, pass, read, act, reasons } = await startNoisyTeam(t);
  const warning = event('Slow query', 'warning');
  const id = await known(warning);
  await act(id, 'resolve');
  await pass(MINUTE);
  await send(warning, 60);
  assert.ok((await read(id)).spikingSince);
  await pass(11 * MINUTE);
  assert.deepEqual(reasons(), ['Came back after it was resolved']);
});

test('of the mutes, a spike ends only the one that waits for it', async (t) => {
  const { owner, path, send, pass, read, reasons } = await startNoisyTeam(t);
  const lengths = [{ hours: 24 }, { until: 'forever' }, { until: 'spike' }];
  const ids = [];
  for (const [index, length] of lengths.entries()) {
    ids.push(await send(event(`Noise ${index}`)));
    await owner.post(`${path}/alerts/bulk`, { action: 'mute', ids: [ids[index]], ...length });
  }
  await pass(HOUR);
  for (const index of lengths.keys()) await send(event(`Noise ${index}`), 50);
  const states = async () =>
    (await Promise.all(ids.map(read))).map(({ status, muteEnd }) => `${status} ${muteEnd}`);
  assert.deepEqual(await states(), ['muted null', 'muted forever', 'open null']);
  assert.deepEqual(reasons().slice(3), [spiking(50)]);
  await pass(30 * DAY);
  assert.deepEqual(await states(), ['open null', 'muted forever', 'open null']);
});

test('a mute has one length, and a longer one replaces a teammate’s', async (t) => {
  const { owner, send, act } = await startNoisyTeam(t);
  const id = await send(TIMEOUT);
  for (const body of [{}, { hours: 1, until: 'spike' }, { until: 'monday' }])
    assert.equal((await owner.send('POST', `/alerts/${id}/mute`, body)).status, 400);
  await act(id, 'mute', { hours: 1 });
  const muted = await act(id, 'mute', { until: 'Forever' });
  assert.deepEqual([muted.muteEnd, muted.mutedUntil], ['forever', null]);
  assert.equal((await act(id, 'mute', { until: 'forever' })).version, muted.version);
});

test('an extension’s error starts muted, until it spikes or comes from our own code', async (t) => {
  const { known, send, read, reasons } = await startNoisyTeam(t);
  const noise = { message: 'wallet is undefined', stack: EXTENSION_STACK };
  const id = await known(noise);
  const { status, muteEnd, muteReason } = await read(id);
  assert.deepEqual([status, muteEnd, muteReason, reasons()], ['muted', 'spike', 'extension', []]);
  await send(noise, 50);
  assert.deepEqual(reasons(), [spiking(50)]);

  const shared = await send({ ...noise, fingerprint: 'wallet' });
  assert.equal((await read(shared)).status, 'muted');
  const stack = `${EXTENSION_STACK}\n    at pay (https://shop.example.test/app.js:1:9)`;
  await send({ ...noise, stack, fingerprint: 'wallet' });
  assert.deepEqual([(await read(shared)).status, reasons().at(-1)], ['open', 'New alert']);
});

test('merging into a quiet alert keeps a spell, and does not push it again', async (t) => {
  const { known, send, pass, read, act, reasons } = await startNoisyTeam(t);
  const [kept, part] = [await known(event('Cart timed out')), await known(TIMEOUT)];
  await send(TIMEOUT, 60);
  await act(kept, 'merge', { ids: [part] });
  await pass(MINUTE);
  await send(TIMEOUT, 60);
  assert.ok((await read(kept)).spikingSince);
  await pass(16 * MINUTE);
  assert.equal((await read(kept)).spikingSince, null);
  assert.deepEqual(reasons(), ['New alert', 'New alert', spiking(60)]);
});
