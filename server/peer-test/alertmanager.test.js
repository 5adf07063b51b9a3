import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { connectionGuides } from '../../rules/snippets.js';
import { freePort } from '../../scripts/postgres.js';
import { findProgram } from '../../scripts/programs.js';
import { startWatching, summaryOf } from '../test/monitors/support.js';
import { createClient } from '../test/support/client.js';
import { eventually } from '../test/support/waiting.js';

const ROUTE =
  'route: {receiver: watchpost, group_wait: 0s, group_interval: 1s, repeat_interval: 1s}';

/** The real Alertmanager, with the receiver that the Connect screen shows. */
async function startAlertmanager(t, { server, ingestKey }) {
  const program = findProgram('prometheus-alertmanager', 'alertmanager');
  assert.ok(program, 'Install Alertmanager, so that it is on the PATH');
  const folder = await mkdtemp(join(tmpdir(), 'watchpost-alertmanager-'));
  const guide = connectionGuides(server.url, ingestKey).find(({ name }) => name === 'Alertmanager');
  await writeFile(join(folder, 'config.yml'), `${ROUTE}\n${guide.steps[0].text}\n`);
  const address = `127.0.0.1:${await freePort()}`;
  const child = spawn(
    program,
    [
      `--config.file=${join(folder, 'config.yml')}`,
      `--storage.path=${folder}`,
      `--web.listen-address=${address}`,
      '--cluster.listen-address=',
    ],
    { stdio: 'ignore' },
  );
  const closed = once(child, 'close');
  t.after(async () => {
    child.kill();
    await closed;
    await rm(folder, { recursive: true });
  });
  const client = createClient(`http://${address}`);
  await eventually(() => client.get('/-/ready'));
  return client;
}

test('Alertmanager raises an alert, repeats it, and recovers it across our restart', async (t) => {
  const team = await startWatching(t, { now: null });
  const alertmanager = await startAlertmanager(t, team);
  const alert = {
    labels: { alertname: 'QueueStuck', severity: 'critical', env: 'staging' },
    annotations: { summary: 'The order queue is stuck' },
    startsAt: new Date(Date.now() - 60_000).toISOString(),
  };
  const hasState = (expected) =>
    eventually(async () => assert.deepEqual((await team.alerts()).map(summaryOf), [expected]));

  await alertmanager.post('/api/v2/alerts', [alert]);
  await eventually(async () => {
    const metrics = await alertmanager.get('/metrics');
    const [, sent] = /^alertmanager_notifications_total\{integration="webhook".* (\d+)$/m.exec(
      metrics,
    );
    assert.ok(sent >= 3);
  });
  await hasState(['open', 'critical', 1]);
  const [{ title, environment }] = await team.alerts();
  assert.deepEqual([title, environment], ['The order queue is stuck', 'staging']);

  await team.server.stop();
  await alertmanager.post('/api/v2/alerts', [{ ...alert, endsAt: new Date().toISOString() }]);
  await team.server.start();
  await hasState(['resolved', 'critical', 1]);
});
