import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../rules/time.js';
import { startSourceTeam } from './support.js';

const START = 1_804_672_800;
const transaction = (ms) => [
  'transaction',
  { start_timestamp: START, timestamp: START + ms / 1000 },
];
const assertNear = (actual, expected) =>
  assert.ok(Math.abs(actual / expected - 1) <= 0.015, `${actual} is not near ${expected}`);

test('a session counts once, however often it is updated or its crash is repeated', async (t) => {
  const { sendItems, crashFree } = await startSourceTeam(t);
  const update = (sid, init, status) => sendItems(['session', { sid, init, status }]);
  await update('a', true, 'ok');
  await update('a', false, 'unhandled');
  await update('a', false, 'unhandled');
  await update('b', true, 'crashed');
  await update('c', true, 'ok');
  await update('c', false, 'exited');
  await update('d', true, 'abnormal');
  assert.deepEqual(await crashFree(2), { points: [null, 50], overall: 50 });
});

test("sessions count on the day that they began, in the workspace's time zone", async (t) => {
  const { server, workspace, sendItems, crashFree } = await startSourceTeam(t);
  const timeZone = 'Asia/Kathmandu';
  await server.ctx.db
    .updateTable('workspaces')
    .set({ timeZone })
    .where('id', '=', workspace.id)
    .execute();
  const aggregates = [
    { started: '2027-03-09T18:14:00Z', exited: 1, crashed: 1 },
    { started: '2027-03-09T18:15:00Z', exited: 4, errored: 2, abnormal: 1, unhandled: 1 },
    { started: '1999-01-01T00:00:00Z', exited: 2, crashed: -5, errored: 'many' },
  ];
  await sendItems(['sessions', { aggregates }]);
  assert.deepEqual(await crashFree(2, timeZone), { points: [50, 90], overall: 1000 / 12 });
});

test('p95 is taken over all requests, and never averaged over days', async (t) => {
  const { clock, sendItems, p95 } = await startSourceTeam(t);
  await Promise.all(Array.from({ length: 100 }, (_, index) => sendItems(transaction(index + 1))));
  clock.advance(2 * DAY);
  await sendItems(transaction(5000), transaction(-1), ['transaction', {}]);

  const { points, overall } = await p95(3);
  assertNear(points[0], 95);
  assert.equal(points[1], null);
  assertNear(points[2], 5000);
  assertNear(overall, 96);
});

test('of streamed spans, only the root of a request is timed', async (t) => {
  const { sendItems, p95, alerts } = await startSourceTeam(t);
  const span = (seconds, fields) => ({
    start_timestamp: START,
    end_timestamp: START + seconds,
    ...fields,
  });
  const click = { 'sentry.op': { value: 'ui.interaction.click', type: 'string' } };
  const items = [
    span(0.2, { is_segment: true, parent_span_id: 'upstream' }),
    span(9, { is_segment: false }),
    span(9, { is_segment: true, attributes: click }),
  ];
  await sendItems(['span', { version: 2, items }]);
  assertNear((await p95()).overall, 200);
  assert.deepEqual(await alerts(), []);
});

test('a posted metric becomes the automatic point of its day', async (t) => {
  const { source } = await startSourceTeam(t);
  const post = async (body) => (await source.post('/ingest/metrics', body)).data;
  const [first] = await post({ name: 'p95_ms', value: 240 });
  const [second, custom] = await post([
    { name: 'P95_MS', value: '250' },
    { name: 'custom', customName: 'Queue depth', value: 12, unit: 'jobs', day: '2027-03-09' },
  ]);
  assert.deepEqual(
    [second.id, second.value, second.day, second.source],
    [first.id, 250, '2027-03-10', 'auto'],
  );
  assert.deepEqual(
    [custom.customName, custom.unit, custom.day],
    ['Queue depth', 'jobs', '2027-03-09'],
  );
});

test('a list of metrics with a bad point is refused whole, naming it', async (t) => {
  const { server, source } = await startSourceTeam(t);
  const good = { name: 'uptime_pct', value: 99 };
  const { status, body } = await source.send('POST', '/ingest/metrics', [
    good,
    { ...good, value: 101 },
  ]);
  assert.deepEqual([status, body.error.message], [400, 'Point 2: Value must be from 0 to 100']);
  assert.deepEqual(await server.ctx.db.selectFrom('metric_points').selectAll().execute(), []);
});
