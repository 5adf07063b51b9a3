import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { event } from '../push/support.js';
import { startTeam } from '../support/server.js';

test('each spell of an alert is timed to its first answer, and Insights has the medians', async (t) => {
  const { owner, path, ingest, clock } = await startTeam(t);
  async function answerAfter(minutes, id, action) {
    clock.advance(minutes * MINUTE);
    await owner.post(`/alerts/${id}/${action}`);
  }
  const timesOf = (id) => owner.get(`/alerts/${id}/response-times`);

  const id = await ingest(event('Disk full'));
  await answerAfter(4, id, 'acknowledge');
  await ingest(event('Disk full', 'critical'));
  await answerAfter(20, id, 'acknowledge');
  await answerAfter(36, id, 'resolve');
  assert.deepEqual(await timesOf(id), { acknowledgeMs: 4 * MINUTE, resolveMs: HOUR });

  clock.advance(HOUR);
  await ingest(event('Disk full'));
  assert.deepEqual(await timesOf(id), { acknowledgeMs: null, resolveMs: null });
  await answerAfter(2, id, 'acknowledge');
  await answerAfter(30, await ingest(event('Slow query')), 'acknowledge');

  const { responseTimes } = await owner.get(`${path}/insights?periodDays=7`);
  assert.deepEqual(responseTimes, { acknowledgeMs: 4 * MINUTE, resolveMs: HOUR });
});
