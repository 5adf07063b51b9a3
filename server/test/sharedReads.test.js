import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createSharing } from '../core/sharing.js';
import { startTeam } from './support/server.js';

function startSharing() {
  const runs = [];
  const share = createSharing();
  const work = () => new Promise((resolve, reject) => runs.push({ resolve, reject }));
  return { runs, ask: (key) => share(key, work) };
}

test('callers that come during a run share the next one', async () => {
  const { runs, ask } = startSharing();
  const answers = Promise.all([ask('a'), ask('b'), ask('a'), ask('a')]);
  assert.equal(runs.length, 2);
  runs[0].resolve('old');
  runs[1].resolve('other');
  await nextTurn();
  runs[2].resolve('new');
  assert.deepEqual(await answers, ['old', 'other', 'new', 'new']);
  await nextTurn();
  ask('a');
  assert.equal(runs.length, 4);
});

test('a run that fails does not fail those who wait for the next', async () => {
  const { runs, ask } = startSharing();
  const [first, second] = [ask('a'), ask('a')];
  runs[0].reject(new Error('lost'));
  await assert.rejects(first, /lost/);
  await nextTurn();
  runs[1].resolve('back');
  assert.equal(await second, 'back');
});

test('in a crowd, each list has its own filter and the event sent just before it', async (t) => {
  const { owner, path, ingest } = await startTeam(t);
  async function sendThenList(_, index) {
    const environment = index % 2 ? 'staging' : 'production';
    const id = await ingest({ message: 'Down', fingerprint: String(index), environment });
    const { data } = await owner.get(`${path}/alerts?environment=${environment}`);
    assert.ok(data.some((alert) => alert.id === id));
    assert.ok(data.every((alert) => alert.environment === environment));
  }
  await Promise.all(Array.from({ length: 60 }, sendThenList));
});
