import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { sumBy } from 'es-toolkit/math';
import { createClient } from '../support/client.js';
import { eventually } from '../support/waiting.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

test('the demo shows a full product, goes on live, and leaves no trace', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'watchpost-test-'));
  const env = {
    TMPDIR: folder,
    WATCHPOST_PORT: '0',
    // A server that read any of these would write there, or refuse to start.
    WATCHPOST_DATA_DIR: join(folder, 'real-data'),
    WATCHPOST_DATABASE_URL: 'not an address',
    WATCHPOST_SMTP_URL: 'not an address',
  };
  const child = spawn(process.execPath, [CLI, 'demo'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  t.after(async () => {
    child.kill();
    await closed;
    await rm(folder, { recursive: true });
  });
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  const [, url, link] = await eventually(() => {
    assert.match(output, /#link=/);
    return /(http\S+)\/app\/sign-in#link=(\S+)/.exec(output);
  }, 120_000);

  const { token, profile } = await createClient(url).post('/auth/link', { token: link });
  const owner = createClient(url, token);
  const [workspace] = (await owner.get('/workspaces')).data;
  assert.deepEqual([profile.displayName, workspace.name], ['Alex Sample', 'Sample data']);
  const list = async (kind) => (await owner.get(`/workspaces/${workspace.id}/${kind}`)).data;
  const kindsOf = (records, field) => [...new Set(records.map((record) => record[field]))].sort();

  const alerts = await list('alerts');
  assert.deepEqual(kindsOf(alerts, 'status'), ['acknowledged', 'muted', 'open', 'resolved']);
  assert.deepEqual(kindsOf(alerts, 'source'), ['alertmanager', 'monitor', 'sentry']);
  assert.ok(alerts.some(({ regressedAt }) => regressedAt));
  assert.ok(alerts.some(({ linkedItemId }) => linkedItemId));
  assert.ok(alerts.some(({ places, userCount }) => places.length > 1 && userCount > 1));
  assert.ok((await list('alerts?user=ada@example.com')).length > 1);
  assert.equal((await list('alerts/urgent'))[0].severity, 'critical');
  const minified = alerts.find(({ title }) => title.includes("'price'"));
  const [event] = (await owner.get(`/alerts/${minified.id}/events`)).data;
  const [{ function: name, file, line }] = event.exceptions[0].frames;
  assert.deepEqual([name, file, line], ['cheapestRate', 'src/checkout/delivery.js', 3]);
  assert.equal(kindsOf(await list('items'), 'status').length, 5);
  assert.deepEqual(kindsOf(await list('releases'), 'state'), [
    'in_progress',
    'planned',
    'released',
  ]);

  const eventsIn = (records) => sumBy(records, ({ eventCount }) => eventCount);
  await eventually(async () => assert.ok(eventsIn(await list('alerts')) > eventsIn(alerts)));

  child.kill('SIGHUP');
  assert.deepEqual(await closed, [0, null]);
  assert.deepEqual(await readdir(folder), []);
});
