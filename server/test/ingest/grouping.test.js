import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../rules/time.js';
import { startTeam } from '../support/server.js';

const failure = { message: 'Payment failed', fingerprint: 'payment' };

test('two events with one fingerprint make one alert, announced live', async (t) => {
  const { server, owner, workspace, path, ingest } = await startTeam(t);
  const phone = await server.socket(owner);
  assert.deepEqual(await phone.join(workspace.id), { ok: true });

  await ingest(failure);
  await ingest(failure);

  assert.equal((await phone.heard('alert:new')).title, 'Payment failed');
  await phone.heard('alert:update', (alert) => alert.eventCount === 2);
  const { data } = await owner.get(`${path}/alerts`);
  assert.deepEqual(
    data.map((alert) => [alert.eventCount, alert.severity, alert.environment]),
    [[2, 'error', 'production']],
  );
});

test('another environment is another alert', async (t) => {
  const { ingest } = await startTeam(t);
  assert.notEqual(await ingest(failure), await ingest({ ...failure, environment: 'staging' }));
});

test('a resolved alert reopens one step higher however many events race', async (t) => {
  const { owner, clock, ingest } = await startTeam(t);
  const warning = { ...failure, severity: 'warning' };
  const id = await ingest(warning);
  await owner.post(`/alerts/${id}/resolve`);
  clock.advance(3 * DAY);

  await Promise.all(Array.from({ length: 30 }, () => ingest(warning)));

  const alert = await owner.get(`/alerts/${id}`);
  assert.deepEqual([alert.status, alert.severity, alert.eventCount], ['open', 'error', 31]);
  assert.equal(alert.firstSeen, '2027-03-10T10:00:00.000Z');
});

test('a resolved alert reopens for 14 days after it was last seen, and no longer', async (t) => {
  const { owner, clock, ingest } = await startTeam(t);
  const id = await ingest(failure);
  await owner.post(`/alerts/${id}/resolve`);
  clock.advance(14 * DAY);
  assert.equal(await ingest(failure), id);

  await owner.post(`/alerts/${id}/resolve`);
  clock.advance(14 * DAY + 1);
  assert.notEqual(await ingest(failure), id);
});

test('only a stated severity raises an alert, and none lowers it', async (t) => {
  const { owner, ingest } = await startTeam(t);
  const severityAfter = async (severity) =>
    (await owner.get(`/alerts/${await ingest({ ...failure, severity })}`)).severity;

  assert.equal(await severityAfter('WARN'), 'warning');
  assert.equal(await severityAfter(undefined), 'warning');
  assert.equal(await severityAfter('Fatal'), 'critical');
  assert.equal(await severityAfter('info'), 'critical');
});

test('a repeated event id counts once, even when the repeats race', async (t) => {
  const { owner, ingest } = await startTeam(t);
  const [id] = await Promise.all([1, 2, 3].map(() => ingest({ ...failure, eventId: 'abc' })));
  assert.equal((await owner.get(`/alerts/${id}`)).eventCount, 1);
  assert.equal((await owner.get(`/alerts/${id}/events`)).data.length, 1);
});

test('search finds the beginnings of words in any letter case', async (t) => {
  const { owner, path, ingest } = await startTeam(t);
  await ingest({ message: 'Ошибка оплаты "ORDER"' });
  await ingest({ message: 'Disk full' });
  const found = async (q) =>
    (await owner.get(`${path}/alerts?q=${encodeURIComponent(q)}`)).data.length;

  assert.equal(await found('ОШИБ "ord'), 1);
  assert.equal(await found('isk'), 0);
});
