import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTeam } from '../support/server.js';

test('no reply of the API may be kept by an HTTP cache', async (t) => {
  const { server, owner, path } = await startTeam(t);
  const headers = { authorization: `Bearer ${owner.token}` };
  const statuses = [];

  for (const url of ['/me', `${path}/alerts`, `${path}/export`, '/alerts/none', '/nowhere']) {
    const reply = await fetch(server.url + url, { headers });
    await reply.arrayBuffer();
    statuses.push(reply.status);
    assert.equal(reply.headers.get('cache-control'), 'no-store', url);
  }
  assert.deepEqual(statuses, [200, 200, 200, 404, 404]);
});
