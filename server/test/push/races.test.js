import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { eventually } from '../support/waiting.js';
import { addWebhook, event, startPagedTeam } from './support.js';

test('an event that a resolve overtakes in the queue still pages as a regression', async (t) => {
  const { ingest, hook, pass, server, clock, owner } = await startPagedTeam(t);
  const id = await ingest(event('Disk full'));
  await pass(10 * MINUTE);
  const queue = server.ctx.ingest;
  const { submit } = queue;
  t.mock.method(queue, 'submit', async (...args) => {
    clock.advance(5);
    await owner.post(`/alerts/${id}/resolve`);
    return submit(...args);
  });
  await ingest(event('Disk full'));
  assert.equal(hook.taken.length, 2);
  assert.match(hook.taken[1].body, /Came back/);
});

test('a slow channel that takes a push after the resolve is logged, and starts the 10 minutes', async (t) => {
  const { ingest, ingestOnly, hook, server, clock, owner, settle, logOf } = await startPagedTeam(t);
  const broken = await addWebhook(t, owner);
  hook.status = null;
  broken.status = 500;
  const id = await ingestOnly(event('Disk full'));
  await eventually(async () => {
    assert.ok((await logOf(id)).deliveries.some(({ error }) => error));
    assert.equal(hook.unanswered.length, 1);
  });
  await owner.post(`/alerts/${id}/resolve`);
  clock.advance(2 * SECOND);
  await server.runJob('push');
  hook.status = 200;
  hook.unanswered[0].end();
  await settle();
  assert.equal((await logOf(id)).state, 'sent');

  await ingest(event('Disk full'));
  assert.deepEqual([hook.calls.length, (await logOf(id)).reason], [1, 'window']);
});
