import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { event } from '../push/support.js';
import { startRotaTeam } from './support.js';

const OUTAGE = event('Database down', 'critical');
const NIGHT = { quietStart: '09:00', quietEnd: '12:00' };

test('a critical goes to the person on call, then the next, then everyone', async (t) => {
  const { ingest, pass, heard, ben, stepsOf } = await startRotaTeam(t);
  const id = await ingest(OUTAGE);
  assert.deepEqual(heard(), ['ana']);
  assert.deepEqual(await stepsOf(id, 'coming'), ['paged ben unanswered', 'everyone unanswered']);

  await pass(5 * MINUTE - SECOND);
  assert.deepEqual(heard(), []);
  await pass(SECOND);
  assert.deepEqual(heard(), ['ben']);
  assert.match(ben.hook.taken[0].body, /Nobody has responded/);
  await pass(5 * MINUTE);

  // Ana's is her first reminder.
  assert.deepEqual(heard(), ['owner', 'ana', 'cy']);
  assert.deepEqual(await stepsOf(id), [
    'paged ana on_call',
    'paged ben unanswered',
    'everyone unanswered',
  ]);
});

test('an answer of any kind stops it, and a lesser alert never moves on', async (t) => {
  const { ingest, pass, heard, cy } = await startRotaTeam(t);
  for (const action of ['acknowledge', 'mute', 'resolve'])
    await cy.post(`/alerts/${await ingest(event(action, 'critical'))}/${action}`, { hours: 1 });
  await ingest(event('Slow query'));

  await pass(30 * MINUTE);

  assert.deepEqual(heard(), ['ana', 'ana', 'ana', 'ana']);
});

test('whoever would not be told is passed over at once, and the log says why', async (t) => {
  const { ingest, heard, stepsOf, ana, ben, path, project } = await startRotaTeam(t);
  await ana.post('/me/notifications', { minSeverity: 'critical' });
  await ben.post('/me/notifications', NIGHT);
  const lesser = await ingest(event('Slow query'));
  await ana.post(`${path}/opt-outs`, { skippedProjectIds: [project.id] });
  await ben.delete(`/me/channels/${ben.hook.channel.id}`);
  const critical = await ingest(OUTAGE);

  assert.deepEqual(heard(), ['cy', 'cy']);
  assert.deepEqual(await stepsOf(lesser), [
    'passed_over ana below_minimum',
    'passed_over ben quiet',
    'paged cy next',
  ]);
  assert.deepEqual(await stepsOf(critical), [
    'passed_over ana opted_out',
    'passed_over ben no_destination',
    'paged cy next',
  ]);
});

test('when the whole rota sleeps, a lesser alert waits for the person on call', async (t) => {
  const { ingest, jumpTo, heard, ana, ben, cy } = await startRotaTeam(t);
  for (const sleeper of [ana, ben, cy]) await sleeper.post('/me/notifications', NIGHT);

  await ingest(event('Slow query'));
  assert.deepEqual(heard(), []);
  await jumpTo('2027-03-10T12:00:00Z');

  assert.deepEqual(heard(), ['ana']);
});

test('a critical that nobody in the rota would get goes to everyone at once', async (t) => {
  const { ingest, heard, ana, ben, cy } = await startRotaTeam(t);
  for (const one of [ana, ben, cy]) await one.delete(`/me/channels/${one.hook.channel.id}`);

  await ingest(OUTAGE);

  assert.deepEqual(heard(), ['owner']);
});

test('a page that does not arrive moves on within seconds', async (t) => {
  const { ingest, pass, heard, ana } = await startRotaTeam(t);
  ana.hook.status = 500;

  await ingest(event('Slow query'));
  await pass(15 * SECOND);

  assert.deepEqual(heard(), ['ben']);
});

test('an override decides the page, and an assignee is told as well', async (t) => {
  const { ingest, pass, heard, owner, ben, cy, path } = await startRotaTeam(t);
  await cy.post(`${path}/rota/overrides`, {
    userId: cy.id,
    from: '2027-03-10T09:00Z',
    to: '2027-03-10T18:00Z',
  });
  const id = await ingest(event('Disk full', 'warning'));
  await ben.post(`/alerts/${id}`, { changes: { assigneeId: owner.id } });
  await pass(SECOND);
  assert.deepEqual(heard(), ['owner', 'cy']);

  await ingest(event('Disk full', 'critical'));

  assert.deepEqual(heard(), ['owner', 'cy']);
  assert.equal(cy.hook.taken.at(-1).title, '[Critical] Disk full');
});

test('steps missed while the server was down are made up for at its start, once', async (t) => {
  const { ingest, server, clock, settle, heard, ana } = await startRotaTeam(t);
  await ana.post('/me/notifications', { reminders: false });
  await ingest(OUTAGE);
  heard();

  await server.stop();
  clock.advance(11 * MINUTE);
  await server.start();
  await settle();
  await server.restart();
  await settle();

  assert.deepEqual(heard(), ['owner', 'ben', 'cy']);
});

test('when the person on call goes mid-escalation, the next has it at once and it goes on', async (t) => {
  const { ingest, pass, heard, ana, ben } = await startRotaTeam(t);
  const id = await ingest(OUTAGE);
  heard();

  await ana.post('/me/deletion');
  await pass(SECOND);
  assert.deepEqual(heard(), ['ben']);
  assert.deepEqual(ben.hook.taken[0].alertIds, [id]);

  await pass(5 * MINUTE);
  assert.deepEqual(heard(), ['cy']);
});

test('a handover is one push, which names what is open and waits for quiet hours to end', async (t) => {
  const { ingest, jumpTo, heard, ben } = await startRotaTeam(t);
  await ben.post('/me/notifications', NIGHT);
  for (const title of ['Slow query', 'Bad gateway']) await ingest(event(title));
  await ingest(event('Below his minimum', 'info'));
  heard();

  await jumpTo('2027-03-15T09:00:00Z');
  assert.deepEqual(heard(), []);
  await jumpTo('2027-03-15T12:00:00Z');

  assert.deepEqual(heard(), ['ben']);
  const [{ title, body, count }] = ben.hook.taken;
  assert.match(title, /^You are on call for Acme until Mon,? 22 Mar, 09:00 GMT$/);
  assert.match(body, /^Still open: 2 alerts\n/);
  assert.deepEqual([count, /Slow query/.test(body), /Bad gateway/.test(body)], [2, true, true]);
});

test('an unanswered critical wakes whoever comes on call, and reminds them', async (t) => {
  const { ingest, jumpTo, pass, heard, ben } = await startRotaTeam(t);
  await ben.post('/me/notifications', NIGHT);
  await jumpTo('2027-03-15T08:58:00Z');
  const id = await ingest(OUTAGE);
  heard();

  await jumpTo('2027-03-15T09:00:00Z');
  assert.deepEqual(heard(), ['ben']);
  await pass(3 * MINUTE);
  assert.deepEqual(heard(), ['cy']);
  await pass(7 * MINUTE);

  assert.deepEqual(
    ben.hook.taken.map(({ kind, alertIds }) => [kind, alertIds]),
    [
      ['summary', [id]],
      ['reminder', [id]],
    ],
  );
});
