import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { startTeam } from '../support/server.js';

const EVENT = { message: 'Payment failed', severity: 'warning' };

async function startWithAlert(t, event = EVENT) {
  const team = await startTeam(t);
  const url = `/alerts/${await team.ingest(event)}`;
  const history = async () => (await team.owner.get(`${url}/history`)).data;
  return { ...team, url, history };
}

test('only the specified transitions happen, and repeating one changes nothing', async (t) => {
  const { owner, addMember, url, history } = await startWithAlert(t);
  const qa = await addMember('qa', 'Quinn Tester');
  const first = await qa.post(`${url}/acknowledge`);
  assert.equal(first.acknowledgedBy, qa.id);
  assert.deepEqual(await owner.post(`${url}/acknowledge`), first);

  const unmute = await owner.send('POST', `${url}/unmute`);
  assert.equal(unmute.status, 409);
  assert.equal(unmute.body.current.status, 'acknowledged');
  assert.equal((await owner.post(`${url}/mute`, { hours: 1 })).acknowledgedBy, null);

  await owner.post(`${url}/resolve`);
  assert.equal((await owner.send('POST', `${url}/acknowledge`)).status, 409);
  assert.deepEqual(
    (await history()).map(({ kind, actorName }) => [kind, actorName]),
    [
      ['resolved', 'Olive Owner'],
      ['muted', 'Olive Owner'],
      ['acknowledged', 'Quinn Tester'],
      ['new', null],
    ],
  );
});

test('an acknowledged alert that rises can be acknowledged once more', async (t) => {
  const { owner, addMember, clock, ingest, url } = await startWithAlert(t);
  const member = await addMember();
  await owner.post(`${url}/acknowledge`);
  clock.advance(MINUTE);
  await ingest({ ...EVENT, severity: 'critical' });

  const again = await member.post(`${url}/acknowledge`);
  assert.equal(again.acknowledgedBy, member.id);
  assert.deepEqual(await owner.post(`${url}/acknowledge`), again);
});

test('a mute lasts 1, 8 or 24 hours, events still count, and unmute ends it', async (t) => {
  const { owner, clock, ingest, url } = await startWithAlert(t);
  const odd = await owner.send('POST', `${url}/mute`, { hours: 2 });
  assert.equal(odd.body.error.message, 'hours must be 1, 8 or 24');
  const muted = await owner.post(`${url}/mute`, { hours: '8' });
  assert.equal(Date.parse(muted.mutedUntil), clock.now() + 8 * HOUR);
  await ingest(EVENT);
  assert.equal((await owner.get(url)).status, 'muted');
  const { status, mutedUntil, eventCount } = await owner.post(`${url}/unmute`);
  assert.deepEqual([status, mutedUntil, eventCount], ['open', null, 2]);
});

test('a resolve that predates a regression or a rise is a conflict, unless the rise was its own', async (t) => {
  const { owner, clock, ingest, url } = await startWithAlert(t);
  const resolve = ({ escalatedAt }) =>
    owner.send('POST', `${url}/resolve`, { seenEscalatedAt: escalatedAt });

  const beforeRegression = await owner.post(`${url}/resolve`);
  clock.advance(MINUTE);
  await ingest(EVENT);
  const stale = await resolve(beforeRegression);
  assert.equal(stale.status, 409);
  assert.deepEqual(stale.body.conflicts, ['status']);

  clock.advance(MINUTE);
  await ingest({ ...EVENT, severity: 'critical' });
  const risen = await resolve(stale.body.current);
  assert.equal(risen.body.error.message, 'This alert has risen to critical since you saw it');

  clock.advance(MINUTE);
  await owner.post(url, { changes: { severity: 'info' } });
  await owner.post(url, { changes: { severity: 'error' } });
  assert.equal((await resolve(risen.body.current)).body.status, 'resolved');
});

test('after a resolve, a known event id changes nothing and an older event says that it is older', async (t) => {
  const known = { ...EVENT, eventId: 'a1' };
  const { owner, clock, ingest, url, history } = await startWithAlert(t, known);
  const timestamp = new Date(clock.now()).toISOString();
  clock.advance(MINUTE);
  const resolved = await owner.post(`${url}/resolve`);

  await ingest(known);
  assert.deepEqual(await owner.get(url), resolved);

  await ingest({ ...EVENT, timestamp, release: '2.1.0' });
  const { status, regressedRelease } = await owner.get(url);
  assert.deepEqual([status, regressedRelease], ['open', '2.1.0']);
  const [{ kind, details }] = await history();
  assert.deepEqual([kind, details.predatesResolve], ['regression', true]);
});

test('a note joins the history, keeps its author’s name, and only its author deletes it', async (t) => {
  const { owner, addMember, url, history } = await startWithAlert(t);
  const member = await addMember();
  const blank = await member.send('POST', `${url}/notes`, { body: '  ' });
  assert.equal(blank.body.error.message, 'Note must be 1–4000 characters');

  const draft = { id: crypto.randomUUID(), body: 'Rolling back' };
  const note = await member.post(`${url}/notes`, draft);
  await member.post(`${url}/notes`, draft);
  const [latest, opening] = await history();
  assert.deepEqual(latest, note);
  assert.deepEqual([note.actorName, note.details.body], ['Dev Member', 'Rolling back']);

  assert.equal((await owner.send('DELETE', `/alert-notes/${note.id}`)).status, 403);
  assert.equal((await owner.send('DELETE', `/alert-notes/${opening.id}`)).status, 404);
  await member.delete(`/alert-notes/${note.id}`);
  assert.deepEqual(await history(), [opening]);
});
