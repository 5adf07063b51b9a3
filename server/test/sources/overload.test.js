import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '../../../rules/time.js';
import { unavailable } from '../../core/errors.js';
import { addWebhook } from '../push/support.js';
import { eventually } from '../support/waiting.js';
import { startSourceTeam } from './support.js';

const WARNING = ['event', { message: 'Slow query', level: 'warning' }];
const SPAN = ['transaction', { start_timestamp: 1, timestamp: 2 }];

async function start(t) {
  const team = await startSourceTeam(t, {
    env: {
      WATCHPOST_INGEST_RATE: '1',
      WATCHPOST_OUTBOUND_ALLOW: '127.0.0.1',
      WATCHPOST_LOG_LEVEL: 'silent',
    },
  });
  /** Sends twice the rate every `step` seconds, and resolves to the critical alerts. */
  async function flood(item, times, step) {
    for (let sent = 0; sent < times; sent += 1) {
      await team.sendItems(item, item);
      team.clock.advance(step * SECOND);
    }
    await team.server.ctx.ingest.saveRefusals();
    return (await team.alerts()).filter(({ severity }) => severity === 'critical');
  }
  return { ...team, flood };
}

test('refusals that last raise one critical alert, which is pushed', async (t) => {
  const { owner, flood } = await start(t);
  const hook = await addWebhook(t, owner);
  assert.deepEqual(await flood(WARNING, 3, 5), []);
  const [alert] = await flood(WARNING, 5, 5);
  assert.deepEqual([alert.title, alert.eventCount], ['Watchpost is refusing events', 1]);
  assert.match((await owner.get(`/alerts/${alert.id}`)).message, /limit of 1 event a second/);
  await eventually(() => assert.ok(hook.taken.some(({ alertIds }) => alertIds.includes(alert.id))));

  const later = await flood(WARNING, 12, 5);
  assert.deepEqual(
    later.map(({ id, eventCount }) => [id, eventCount]),
    [[alert.id, 2]],
  );
});

test('bursts far apart, and refused spans, wake nobody', async (t) => {
  const { flood, refusals } = await start(t);
  assert.deepEqual(await flood(WARNING, 5, 11), []);
  assert.deepEqual(await flood(SPAN, 10, 5), []);
  assert.deepEqual(await refusals(), { too_fast: 15 });
});

test('a 503 tells an SDK how long to pause, and lasting ones raise the alert too', async (t) => {
  const { server, clock, sendItems, flood } = await start(t);
  const pauseFor = async (error) => {
    t.mock.method(server.ctx.ingest, 'submit', () => Promise.reject(error));
    clock.advance(SECOND);
    const { status, headers } = await sendItems(WARNING);
    return [status, headers['x-sentry-rate-limits']];
  };
  assert.deepEqual(await pauseFor(unavailable('Full', 1)), [503, '1:default;error:project']);
  const diskFull = Object.assign(new Error('full'), { code: 'SQLITE_FULL' });
  assert.deepEqual(await pauseFor(diskFull), [503, '5::project']);
  assert.equal((await flood(WARNING, 5, 5)).length, 1);
});
