import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../rules/time.js';
import { event, startPagedTeam } from '../push/support.js';

test('a push says where, and how many are hit by the time that it is sent', async (t) => {
  const { hook, ingest, pass } = await startPagedTeam(t);
  const hit = (user) =>
    ingest(event('Cart failed', 'critical', { user, tags: { transaction: 'POST /carts/81' } }));

  for (const user of ['ann@shop.example', 'bo@shop.example']) await hit(user);
  await pass(10 * MINUTE);

  assert.deepEqual(
    hook.taken.map(({ body }) => body.split('\n')[1]),
    ['POST /carts/:id · 1 customer', 'POST /carts/:id · 2 customers'],
  );
  assert.doesNotMatch(JSON.stringify(hook.taken), /shop\.example/);
});
