import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import { addWebhook, event } from '../push/support.js';
import { startRotaTeam } from './support.js';

const OUTAGE = event('Database down', 'critical');
const TIMEOUT = event('Checkout timed out');
const NIGHT = { quietStart: '09:00', quietEnd: '12:00' };

/** A rota's team with an error, `id`, that Ana was told of an hour ago. */
async function startSpikeTeam(t) {
  const team = await startRotaTeam(t, { env: { WATCHPOST_INGEST_RATE: '0' } });
  const id = await team.ingest(TIMEOUT);
  await team.pass(HOUR);
  team.heard();
  async function spike() {
    await Promise.all(Array.from({ length: 60 }, () => team.ingestOnly(TIMEOUT)));
    await team.server.runJob('spikes');
    await team.settle();
  }
  return { ...team, id, spike };
}

test('when a rota’s last member leaves, their page goes to everyone and pushes go on', async (t) => {
  const { ingest, pass, heard, setRota, owner, ana, path } = await startRotaTeam(t);
  await setRota([ana]);
  await ingest(event('Slow query'));
  heard();

  await owner.delete(`${path}/members/${ana.id}`);
  await pass(15 * SECOND);
  assert.deepEqual(heard(), ['owner', 'ben', 'cy']);

  await ingest(OUTAGE);
  assert.deepEqual(heard(), ['owner', 'ben', 'cy']);
});

test('deleting the rota gives an unanswered critical to the others at once, and once', async (t) => {
  const { ingest, pass, heard, stepsOf, owner, path } = await startRotaTeam(t);
  const id = await ingest(OUTAGE);
  await ingest(event('Slow query'));
  await pass(MINUTE);
  heard();

  await owner.delete(`${path}/rota`);
  await pass(SECOND);
  assert.deepEqual(heard(), ['owner', 'ben', 'cy']);
  assert.deepEqual(await stepsOf(id), ['paged ana on_call', 'everyone no_rota']);
  await pass(8 * MINUTE);
  assert.deepEqual(heard(), []);

  await owner.post(`/alerts/${id}/resolve`);
  await pass(SECOND);
  await ingest(OUTAGE);
  assert.deepEqual(await stepsOf(id), []);
});

test('the next person hears a spike’s figures, also on a channel that they add', async (t) => {
  const { spike, pass, heard, ben } = await startSpikeTeam(t);
  await spike();
  await pass(5 * MINUTE);
  assert.deepEqual(heard(), ['ana', 'ben']);
  assert.match(ben.hook.taken[0].body, /Spiking: 60 in 5 min.*\nNobody has responded/);

  const added = await addWebhook(t, ben);
  await pass(SECOND);
  assert.equal(added.taken.length, 1);
});

test('a spike that rises short of critical goes on through the rota', async (t) => {
  const { spike, ingest, pass, heard, owner, id } = await startSpikeTeam(t);
  await spike();
  await owner.post(`/alerts/${id}`, { changes: { severity: 'warning' } });
  await pass(MINUTE);
  await ingest(TIMEOUT);
  await pass(4 * MINUTE);

  assert.deepEqual(heard(), ['ana', 'ben']);
});

test('an error that comes back as a spike goes through the rota, with one push each', async (t) => {
  const { spike, ingest, pass, heard } = await startSpikeTeam(t);
  await ingest({ ...TIMEOUT, status: 'resolved' });
  await ingest(TIMEOUT);
  await pass(MINUTE);
  await spike();
  assert.deepEqual(heard(), ['ana']);

  await pass(5 * MINUTE);
  assert.deepEqual(heard(), ['ben']);
});

test('a spike that turns critical wakes the person on call, who had been left asleep', async (t) => {
  const { spike, ingest, pass, heard, ana } = await startSpikeTeam(t);
  await ana.post('/me/notifications', NIGHT);
  await spike();
  assert.deepEqual(heard(), ['ben']);

  await pass(MINUTE);
  await ingest({ ...TIMEOUT, severity: 'critical' });

  assert.deepEqual(heard(), ['ana']);
});

test('a critical that flaps moves on, and one that stayed well begins again', async (t) => {
  const { ingest, pass, heard, stepsOf } = await startRotaTeam(t);
  const id = await ingest(OUTAGE);
  await pass(2 * MINUTE);
  await ingest({ ...OUTAGE, status: 'resolved' });
  await pass(MINUTE);
  await ingest(OUTAGE);
  await pass(2 * MINUTE);
  assert.deepEqual(heard(), ['ana', 'ben']);

  await ingest({ ...OUTAGE, status: 'resolved' });
  await pass(HOUR);
  await ingest(OUTAGE);
  assert.deepEqual([heard(), await stepsOf(id)], [['ana'], ['paged ana on_call']]);
});

test('a flood of criticals goes through the rota as summaries, until it is answered', async (t) => {
  const { ingestOnly, settle, pass, heard, ben, path } = await startRotaTeam(t);
  const ids = await Promise.all(
    Array.from({ length: 80 }, (_, n) => ingestOnly(event(`Outage ${n}`, 'critical'))),
  );
  await settle();
  await pass(MINUTE);
  assert.deepEqual([...new Set(heard())], ['ana']);
  await pass(4 * MINUTE);
  await pass(MINUTE);
  assert.deepEqual([...new Set(heard())], ['ben']);
  assert.deepEqual(ben.hook.taken.flatMap(({ alertIds }) => alertIds).sort(), ids.toSorted());

  await ben.post(`${path}/alerts/bulk`, { action: 'acknowledge', ids });
  await pass(20 * MINUTE);
  assert.deepEqual(heard(), []);
});

test('a mute stops a critical, and its end begins again with whoever is then on call', async (t) => {
  const { server, clock, ingest, jumpTo, pass, heard, ana } = await startRotaTeam(t);
  await jumpTo('2027-03-15T08:30:00Z');
  await ana.post(`/alerts/${await ingest(OUTAGE)}/mute`, { hours: 1 });
  await ingest(OUTAGE);
  await pass(30 * MINUTE);
  assert.deepEqual(heard(), ['ana', 'ben']);

  clock.advance(30 * MINUTE);
  await server.runJob('mute-expiry');
  await pass(SECOND);
  assert.deepEqual(heard(), ['ben']);
  await pass(5 * MINUTE);
  assert.deepEqual(heard(), ['cy']);
});

test('a handover wakes someone for an acknowledged alert that has since turned critical', async (t) => {
  const { ingest, jumpTo, heard, ana, ben } = await startRotaTeam(t);
  await ben.post('/me/notifications', NIGHT);
  await ana.post(`/alerts/${await ingest(TIMEOUT)}/acknowledge`);
  await jumpTo('2027-03-15T08:58:00Z');
  await ingest({ ...TIMEOUT, severity: 'critical' });
  heard();

  await jumpTo('2027-03-15T09:00:00Z');

  assert.deepEqual(heard(), ['ben']);
});

test('someone who comes on call twice while asleep is told once', async (t) => {
  const { jumpTo, heard, ben, cy, path } = await startRotaTeam(t);
  await ben.post('/me/notifications', NIGHT);
  await cy.post(`${path}/rota/overrides`, {
    userId: cy.id,
    from: '2027-03-15T10:00Z',
    to: '2027-03-15T11:00Z',
  });

  for (const hour of ['09', '10', '11', '12']) await jumpTo(`2027-03-15T${hour}:00:00Z`);

  assert.deepEqual(heard(), ['ben', 'cy']);
});
