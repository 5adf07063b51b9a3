import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { startTeam } from '../support/server.js';

const failure = { message: 'Payment failed', fingerprint: 'payment' };

const expiriesOf = async ({ ctx }) => {
  const entries = ctx.db.selectFrom('alert_history').select('details');
  const rows = await entries.where('kind', '=', 'mute_expired').orderBy('version').execute();
  return rows.map(({ details }) => JSON.parse(details).hadEvents);
};

test('a mute ends on time with no event, across a restart', async (t) => {
  const { server, clock, owner, ingest } = await startTeam(t);
  const id = await ingest(failure);
  await owner.post(`/alerts/${id}/mute`, { hours: 1 });

  clock.advance(59 * MINUTE);
  await server.restart();
  await server.runJob('mute-expiry');
  assert.equal((await owner.get(`/alerts/${id}`)).status, 'muted');

  clock.advance(MINUTE);
  await server.runJob('mute-expiry');
  const alert = await owner.get(`/alerts/${id}`);
  assert.deepEqual([alert.status, alert.mutedUntil], ['open', null]);
  assert.deepEqual(await expiriesOf(server), [false]);
});

test('only the events of this mute count towards a push at its end', async (t) => {
  const { server, clock, owner, ingest } = await startTeam(t);
  const id = await ingest(failure);
  for (const events of [2, 0]) {
    await owner.post(`/alerts/${id}/mute`, { hours: 1 });
    for (let sent = 0; sent < events; sent += 1) await ingest(failure);
    clock.advance(HOUR);
    await server.runJob('mute-expiry');
  }
  assert.deepEqual(await expiriesOf(server), [true, false]);
  assert.equal((await owner.get(`/alerts/${id}`)).eventCount, 3);
});

test('more mutes than fit one transaction all end in one run', async (t) => {
  const { server, clock, owner, path, ingest } = await startTeam(t);
  const fingerprints = Array.from({ length: 120 }, (_, index) => `problem ${index}`);
  const ids = await Promise.all(
    fingerprints.map((fingerprint) => ingest({ ...failure, fingerprint })),
  );
  for (const id of ids) await owner.post(`/alerts/${id}/mute`, { hours: 1 });

  clock.advance(HOUR);
  await server.runJob('mute-expiry');

  assert.equal((await owner.get(`${path}/alerts?status=open&limit=200`)).data.length, 120);
});
