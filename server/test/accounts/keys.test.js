import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../../rules/time.js';
import { startTeam } from '../support/server.js';

async function startKeys(t) {
  const team = await startTeam(t);
  const { server, owner } = team;
  const url = `/projects/${team.project.id}`;
  const send = (key) => server.client(key).send('POST', '/ingest', { message: 'Boom' });
  return {
    ...team,
    url,
    now: () => new Date(team.clock.now()).toISOString(),
    rotate: async (body) => (await owner.post(`${url}/rotate-key`, body)).ingestKey,
    statuses: (...keys) => Promise.all(keys.map(async (key) => (await send(key)).status)),
    connection: () => owner.get(`${url}/connection`),
  };
}

test('a rotation ends the old key at once, and its refusals are counted', async (t) => {
  const { ingestKey, rotate, statuses, connection, owner, url, now } = await startKeys(t);
  await statuses(ingestKey);
  const [second, third] = [await rotate(), await rotate()];

  assert.deepEqual(await statuses(ingestKey, second, third, '0'.repeat(32)), [401, 401, 200, 401]);
  assert.deepEqual((await connection()).refusals, [{ reason: 'rotated_key', count: 2 }]);
  const { keyVersion, oldKeyRefusedAt } = await owner.get(url);
  assert.deepEqual([keyVersion, oldKeyRefusedAt], [3, now()]);
});

test('an old key works for the chosen time, and its last use is known', async (t) => {
  const { ingestKey, rotate, statuses, connection, clock, now } = await startKeys(t);
  await statuses(ingestKey);
  const fresh = await rotate({ graceHours: 24 });
  await statuses(fresh);
  assert.equal((await connection()).oldKeyUsedAt, null);

  clock.advance(24 * HOUR - 1);
  assert.deepEqual(await statuses(ingestKey, fresh), [200, 200]);
  assert.equal((await connection()).oldKeyUsedAt, now());
  clock.advance(1);
  assert.deepEqual(await statuses(ingestKey, fresh), [401, 200]);
  assert.deepEqual((await connection()).refusals, [{ reason: 'rotated_key', count: 1 }]);
});

test('a second rotation keeps what works, revives nothing, and can be cut short', async (t) => {
  const { ingestKey: first, rotate, statuses, owner, url } = await startKeys(t);
  const second = await rotate();
  const third = await rotate({ graceHours: 1 });
  const fourth = await rotate({ graceHours: '168' });
  assert.deepEqual(await statuses(first, second, third, fourth), [401, 200, 200, 200]);

  await owner.post(`${url}/end-old-keys`);
  assert.deepEqual(await statuses(second, third, fourth), [401, 401, 200]);
  for (const graceHours of [-1, 2161, 'soon']) {
    const { status, body } = await owner.send('POST', `${url}/rotate-key`, { graceHours });
    assert.deepEqual(
      [status, body.error.message],
      [400, 'graceHours must be a whole number from 0 to 2160'],
    );
  }
});

test('a deleted project takes its old keys along', async (t) => {
  const { ingestKey, rotate, statuses, owner, url } = await startKeys(t);
  await rotate({ graceHours: 24 });
  await owner.delete(url);
  assert.deepEqual(await statuses(ingestKey), [401]);
});
