import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import { readWebhook } from '../../sources/alertmanager.js';
import { prepareEvent } from '../../sources/event.js';
import { startPagedTeam } from '../push/support.js';
import { startWatching, summaryOf } from './support.js';

const ROUTE = '/ingest/alertmanager';
const FIRST = '2027-03-10T09:00:00.123456789Z';
const SECOND_START = '2027-03-10T09:30:00Z';

const report = (status, more) => ({
  status,
  labels: { alertname: 'DiskFull', severity: 'warning', env: 'staging' },
  annotations: { summary: 'Disk is full on db-1', description: '97% used' },
  startsAt: FIRST,
  fingerprint: 'ff72fb65d9701532',
  generatorURL: 'https://prometheus.example.com/graph',
  ...more,
});
const firing = (more) => report('firing', more);
const resolved = (more) => report('resolved', more);

async function start(t, options) {
  const team = await startWatching(t, options);
  const send = (...alerts) => team.source.post(ROUTE, { version: '4', status: 'firing', alerts });
  const state = async () => (await team.alerts()).map(summaryOf);
  const act = async (action, body) =>
    team.owner.post(`/alerts/${(await team.alerts())[0].id}/${action}`, body);
  return { ...team, send, state, act };
}

test('labels and annotations make the alert, with only web links back', async (t) => {
  const { owner, send, alerts } = await start(t);
  await send(firing({ silenceURL: 'javascript:alert(1)' }));

  const [alert] = await alerts();
  assert.deepEqual(
    [alert.title, alert.message, alert.severity, alert.environment, alert.source],
    ['Disk is full on db-1', '97% used', 'warning', 'staging', 'alertmanager'],
  );
  const [event] = (await owner.get(`/alerts/${alert.id}/events`)).data;
  assert.deepEqual(event.links, [{ label: 'Graph', url: 'https://prometheus.example.com/graph' }]);
  assert.equal(event.tags.alertname, 'DiskFull');
});

test('Grafana may PUT with the key as a Basic password, and needs no summary', async (t) => {
  const { server, ingestKey, alerts } = await start(t);
  const authorization = `Basic ${btoa(`grafana:${ingestKey}`)}`;
  const labels = { alertname: 'TestAlert', Severity: 'CRITICAL', environment: 'eu', env: 'x' };
  const put = (status) =>
    server
      .client()
      .send(
        'PUT',
        ROUTE,
        { orgId: 1, alerts: [report(status, { labels, annotations: null, values: null })] },
        { authorization },
      );

  assert.equal((await put('firing')).status, 200);
  const [{ title, severity, environment, source }] = await alerts();
  assert.deepEqual(
    [title, severity, environment, source],
    ['TestAlert', 'critical', 'eu', 'grafana'],
  );
  await put('resolved');
  assert.equal((await alerts())[0].status, 'resolved');
});

test('repeats are one event, recovery resolves, and a new start reopens with no rise', async (t) => {
  const { send, state, act } = await start(t);
  await Promise.all([send(firing()), send(firing()), send(firing())]);
  assert.deepEqual(await state(), [['open', 'warning', 1]]);

  await act('acknowledge');
  await send(resolved());
  await send(firing());
  assert.deepEqual(await state(), [['resolved', 'warning', 1]]);

  await send(firing({ startsAt: SECOND_START }));
  assert.deepEqual(await state(), [['open', 'warning', 2]]);
});

test("Grafana's own faults name the rule, and not the summary that did not fire", () => {
  const wording = (alertname, more) => {
    const labels = { alertname, rulename: 'Disk space', datasource_uid: 'prom', ref_id: 'A' };
    const annotations = { summary: 'Disk is full on [no value]', ...more };
    const { reports } = readWebhook({ orgId: 1, alerts: [firing({ labels, annotations })] });
    const { title, message } = prepareEvent(reports[0].draft, { source: 'grafana', receivedAt: 0 });
    return [title, message];
  };
  assert.deepEqual(wording('DatasourceNoData'), ['No data: Disk space', 'No data: Disk space']);
  assert.deepEqual(wording('DatasourceError', { Error: 'timed out' }), [
    'Query failed: Disk space',
    'timed out',
  ]);
});

test("an alert tells of its latest occurrence, but keeps a member's title", async (t) => {
  const { owner, path, send, alerts } = await start(t);
  const fire = (minute, summary, description) =>
    send(
      firing({ startsAt: `2027-03-10T09:${minute}:00Z`, annotations: { summary, description } }),
    );
  const wording = async () => (await alerts()).map(({ title, message }) => [title, message]);
  const found = async (word) => (await owner.get(`${path}/alerts?q=${word}`)).data.length;
  await fire(10, 'Disk at 91%', 'Logs grew');
  await fire(20, 'Disk at 99%', 'Backups piled up');
  assert.deepEqual(await wording(), [['Disk at 99%', 'Backups piled up']]);
  assert.deepEqual([await found('logs'), await found('backups')], [0, 1]);

  await owner.post(`/alerts/${(await alerts())[0].id}`, { changes: { title: 'Buy a disk' } });
  await fire(30, 'Disk at 95%', 'Core dumps');
  assert.deepEqual(await wording(), [['Buy a disk', 'Core dumps']]);
});

test('a late recovery of an earlier occurrence resolves nothing', async (t) => {
  const { send, state } = await start(t);
  await send(firing(), firing({ startsAt: SECOND_START }));
  await send(resolved());
  assert.deepEqual(await state(), [['open', 'warning', 2]]);
  await send(resolved({ startsAt: SECOND_START }));
  assert.deepEqual(await state(), [['resolved', 'warning', 2]]);
});

test('an alert that flapped between two notifications is resolved by the later one', async (t) => {
  const { send, state } = await start(t);
  await send(firing());
  await send(resolved({ startsAt: SECOND_START }));
  assert.deepEqual(await state(), [['resolved', 'warning', 1]]);
});

test('a recovery that overtakes its failure opens no alert', async (t) => {
  const { send, state } = await start(t);
  await send(resolved());
  await send(firing());
  assert.deepEqual(await state(), []);
});

test('a failure and its recovery in one batch leave a resolved alert', async (t) => {
  const { send, state } = await start(t);
  await send(
    firing({ fingerprint: 'first' }),
    firing({ fingerprint: 'other' }),
    firing(),
    resolved(),
  );
  assert.deepEqual((await state()).map(([status]) => status).sort(), ['open', 'open', 'resolved']);
});

test('recovery leaves alone an alert that another source opened', async (t) => {
  const { send, state, ingest } = await start(t);
  await ingest({ message: 'Mine', fingerprint: firing().fingerprint, environment: 'staging' });
  await send(firing());
  await send(resolved());
  assert.deepEqual(await state(), [['open', 'error', 2]]);
});

test('a source still failing 10 minutes after a resolve reopens it, with no rise', async (t) => {
  const { server, clock, send, state, act } = await start(t);
  await send(firing());
  await act('resolve');

  clock.advance(10 * MINUTE - SECOND);
  await send(firing());
  assert.deepEqual(await state(), [['resolved', 'warning', 1]]);

  await server.restart();
  clock.advance(SECOND);
  await send(firing());
  assert.deepEqual(await state(), [['open', 'warning', 1]]);
  await send(resolved());
  assert.deepEqual(await state(), [['resolved', 'warning', 1]]);
});

for (const [firesAgain, outcome] of [
  [false, ['resolved', 'warning', 1]],
  [true, ['open', 'warning', 2]],
]) {
  test(`recovered while muted${firesAgain ? ' and fired again' : ''}: ${outcome[0]} at the mute’s end`, async (t) => {
    const { server, clock, send, state, act } = await start(t);
    await send(firing());
    await act('mute', { hours: 1 });
    await send(resolved());
    await send(resolved());
    if (firesAgain) await send(firing({ startsAt: SECOND_START }));
    await server.runJob('mute-expiry');
    assert.equal((await state())[0][0], 'muted');

    clock.advance(HOUR);
    await server.runJob('mute-expiry');
    assert.deepEqual(await state(), [outcome]);
  });
}

test('a failure is pushed, and again if it outlasts a resolve, but its repeats are not', async (t) => {
  const { owner, source, hook, pass } = await startPagedTeam(t);
  const alerts = [firing({ labels: { severity: 'error' } })];
  async function reportLater() {
    await pass(11 * MINUTE);
    await source.post(ROUTE, { alerts });
    await pass(0);
    return hook.taken.length;
  }

  assert.deepEqual([await reportLater(), await reportLater()], [1, 1]);
  await owner.post(`/alerts/${hook.taken[0].alertIds[0]}/resolve`);
  assert.equal(await reportLater(), 2);
  assert.match(hook.taken[1].body, /Still failing/);
});

test('unmuting an alert that has recovered resolves it', async (t) => {
  const { server, send, state, act } = await start(t);
  await send(firing());
  await act('mute', { hours: 8 });
  await send(resolved());
  await act('unmute');
  await server.runJob('mute-expiry');
  assert.deepEqual(await state(), [['resolved', 'warning', 1]]);
});

test('a deleted alert comes back while its source goes on failing', async (t) => {
  const { owner, send, state, alerts } = await start(t);
  await send(firing());
  await owner.delete(`/alerts/${(await alerts())[0].id}`);
  await send(firing());
  assert.deepEqual(await state(), [['open', 'warning', 1]]);
});

test('overload is a 503, and a storm of errors does not cause it', async (t) => {
  const { source, send, ingest } = await start(t, { env: { WATCHPOST_INGEST_RATE: '1' } });
  await ingest({ message: 'Uses up the allowance of errors' });
  await send(firing());

  const { status, headers } = await source.send('POST', ROUTE, { alerts: [firing()] });
  assert.deepEqual([status, headers.get('retry-after')], [503, '1']);
});

test('a wrong key or a body that is no webhook is refused with the cause', async (t) => {
  const { server, source } = await start(t);
  assert.equal(
    (await server.client('f'.repeat(32)).send('POST', ROUTE, { alerts: [] })).status,
    401,
  );
  for (const body of ['{', 'null', { title: 'From a custom template' }]) {
    const refused = await source.send('POST', ROUTE, body);
    assert.equal(refused.status, 400);
    assert.match(refused.body.error.message, /list of "alerts"/);
  }
});

test('any values in a webhook make events with a title and a whole ordinal', () => {
  const value = fc.jsonValue({ maxDepth: 2 });
  const withKeys = (keys, values) =>
    fc.record(Object.fromEntries(keys.map((key) => [key, values])), { requiredKeys: [] });
  const map = fc.oneof(value, withKeys(['summary', 'severity', 'env', 'runbook_url'], value));
  const alert = withKeys([...Object.keys(firing()), 'values'], map);
  const property = fc.property(fc.array(fc.oneof(value, alert)), (alerts) => {
    for (const { draft, occurrence } of readWebhook({ alerts }).reports) {
      assert.ok(prepareEvent(draft, { source: 'alertmanager', receivedAt: 1 }).title);
      assert.ok(Number.isSafeInteger(occurrence.ordinal));
    }
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
