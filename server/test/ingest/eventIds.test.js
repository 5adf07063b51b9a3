import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { REMEMBERED_EVENT_IDS } from '../../../rules/limits.js';
import { HOUR } from '../../../rules/time.js';
import { insertRows } from '../../db/insertRows.js';
import { startSourceTeam } from '../sources/support.js';

test("in a crash loop ids level off, and a kept event's id is never forgotten", async (t) => {
  const env = { WATCHPOST_KEEP_EVENTS: '2' };
  const { server, project, clock, ingest, alerts } = await startSourceTeam(t, { env });
  const { db } = server.ctx;
  const send = (message, eventId) => ingest({ message, eventId });
  const counts = async () =>
    Object.fromEntries((await alerts()).map(({ title, eventCount }) => [title, eventCount]));
  await send('Quiet', 'quiet');
  const alertId = await send('Loop', 'loop first');
  await send('Slow', 'slow trimmed');
  clock.advance(HOUR);
  for (const id of ['slow kept', 'slow last']) await send('Slow', id);

  /** The ids that so many events of the loop would leave, and then enough real ones to trim. */
  async function loop(round, events) {
    const receivedAt = clock.now() + 1;
    const rows = range(events - 3).map((at) => ({
      projectId: project.id,
      eventId: `${round} ${at}`,
      alertId,
      receivedAt: receivedAt + at,
    }));
    await db.transaction().execute((tx) => insertRows(tx, 'event_ids', rows));
    clock.advance(HOUR);
    for (const at of range(3)) await send('Loop', `loop ${round} ${at}`);
    await server.runJob('retention');
    const counted = db.selectFrom('event_ids').select(({ fn }) => fn.countAll().as('ids'));
    return (await counted.executeTakeFirst()).ids;
  }
  assert.equal(await loop('a', REMEMBERED_EVENT_IDS + 1000), REMEMBERED_EVENT_IDS + 3);
  assert.equal(await loop('b', 5000), REMEMBERED_EVENT_IDS + 3);

  await send('Quiet', 'quiet');
  await send('Slow', 'slow kept');
  await send('Loop', 'loop a 0');
  assert.deepEqual(await counts(), { Quiet: 1, Slow: 3, Loop: 7 });
  await send('Slow', 'slow trimmed');
  await send('Loop', 'loop first');
  assert.deepEqual(await counts(), { Quiet: 1, Slow: 4, Loop: 8 });
});
