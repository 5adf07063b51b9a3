import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../../rules/time.js';
import { summaryOf } from '../monitors/support.js';
import { event } from '../push/support.js';
import { startNoisyTeam } from './support.js';

const FAILED = event('The build failed');
const PASSED = { status: 'resolved', fingerprint: FAILED.fingerprint };

test('a script’s recovery resolves, and only a member’s resolve makes a return worse', async (t) => {
  const { known, send, pass, read, act, reasons } = await startNoisyTeam(t);
  assert.equal(await send(PASSED), null);
  const id = await known(FAILED);
  assert.equal(await send({ ...FAILED, status: undefined, Status: ' Resolved ' }, 2), id);
  assert.deepEqual(summaryOf(await read(id)), ['resolved', 'error', 1]);
  await send({ ...FAILED, status: 500 });
  assert.deepEqual(summaryOf(await read(id)), ['open', 'error', 2]);
  assert.deepEqual(reasons(), ['New alert', 'Failing again after it recovered']);
  await act(id, 'resolve');
  await pass(HOUR);
  await send(FAILED);
  assert.deepEqual(summaryOf(await read(id)), ['open', 'critical', 3]);
  await send(PASSED);
  await send(FAILED);
  assert.deepEqual(summaryOf(await read(id)), ['open', 'error', 4]);
});

test('a recovery that is sent again does not end the next failure', async (t) => {
  const { send, read } = await startNoisyTeam(t);
  const id = await send({ ...FAILED, eventId: 'run-1' });
  await send({ ...PASSED, eventId: 'run-1' });
  assert.equal((await read(id)).status, 'resolved');
  await send(FAILED);
  await send({ ...PASSED, eventId: 'run-1' });
  assert.equal((await read(id)).status, 'open');
});

test('a muted alert that recovered resolves when its mute ends, unless it failed again', async (t) => {
  const { send, pass, read, act } = await startNoisyTeam(t);
  const id = await send(FAILED);
  for (const [reports, status] of [
    [[PASSED, FAILED], 'open'],
    [[FAILED, PASSED], 'resolved'],
  ]) {
    await act(id, 'mute', { hours: 1 });
    for (const report of reports) await send(report);
    assert.equal((await read(id)).status, 'muted');
    await pass(HOUR);
    assert.equal((await read(id)).status, status);
  }
});

test('a recovery names its failure, and ends no other source’s alert', async (t) => {
  const { owner, path, source, send } = await startNoisyTeam(t);
  const refusal = await source.send('POST', '/ingest', { status: 'resolved' });
  assert.equal(refusal.status, 400);
  await source.post('/ingest/alertmanager', { alerts: [{ fingerprint: 'disk', labels: {} }] });
  assert.equal(await send({ status: 'resolved', fingerprint: 'disk' }), null);
  assert.equal((await owner.get(`${path}/alerts`)).data[0].status, 'open');
});
