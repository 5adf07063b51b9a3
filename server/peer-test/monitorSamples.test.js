// Replays requests recorded from Alertmanager, and check-ins recorded from Sentry's Node SDK.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { startWatching } from '../test/monitors/support.js';

const SAMPLES = process.env.WATCHPOST_TEST_SAMPLES;
assert.ok(SAMPLES, 'Set WATCHPOST_TEST_SAMPLES to the folder with captures/');

function bodyOf(name) {
  const { bodyBase64 } = JSON.parse(readFileSync(join(SAMPLES, 'captures', `${name}.json`)));
  return Buffer.from(bodyBase64, 'base64');
}

const start = (t) => startWatching(t, { now: '2027-01-06T06:30:00Z' });

test('a recorded group’s life: firing, a repeat, one recovery, then the other', async (t) => {
  const { source, alerts } = await start(t);
  for (const [step, statuses] of [
    ['1-firing', ['open', 'open']],
    ['2-repeat', ['open', 'open']],
    ['3-mixed', ['resolved', 'open']],
    ['4-resolved', ['resolved', 'resolved']],
  ]) {
    await source.post('/ingest/alertmanager', bodyOf(`alertmanager-${step}`));
    assert.deepEqual(
      (await alerts())
        .map(({ title, severity, eventCount, status }) => [title, severity, eventCount, status])
        .sort(),
      statuses.map((status, at) => [`HighErrorRate on web-${at + 1}:9100`, 'critical', 1, status]),
      step,
    );
  }
});

test('recorded check-ins set up a heartbeat, and its failed run alerts', async (t) => {
  const { server, owner, ingestKey, monitorsPath, alerts } = await start(t);
  async function replay(step) {
    const route = `/api/1/envelope/?sentry_key=${ingestKey}`;
    await server.client().post(route, bodyOf(`node-checkin-${step}`));
    return (await owner.get(monitorsPath)).data;
  }

  await replay('1-start');
  const [{ slug, cron, state, dueAt }] = await replay('2-ok');
  assert.deepEqual(
    [slug, cron, state, dueAt],
    ['nightly-backup', '0 3 * * *', 'up', '2027-01-07T03:05:00.000Z'],
  );
  assert.deepEqual(await alerts(), []);

  await replay('3-start');
  const down = (await replay('4-error')).filter((monitor) => monitor.state === 'down');
  assert.deepEqual(
    (await alerts()).map(({ title, lastRelease }) => [title, lastRelease]),
    [[`Heartbeat down: ${down[0].name}`, 'shop@1.4.2']],
  );
});
