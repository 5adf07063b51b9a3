import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../rules/time.js';
import { event, startPagedTeam } from '../push/support.js';
import { startTeam } from '../support/server.js';

const EVENT = { message: 'Payment failed', severity: 'warning' };

test('a resolve or an acknowledgement is taken back, with no rise', async (t) => {
  const { owner, clock, ingest } = await startTeam(t);
  const url = `/alerts/${await ingest(EVENT)}`;
  const { escalatedAt } = await owner.get(url);
  for (const action of ['acknowledge', 'resolve']) {
    await owner.post(`${url}/${action}`);
    clock.advance(MINUTE);
    const alert = await owner.post(`${url}/reopen`);
    const taken = { acknowledgedBy: null, resolvedAt: null, regressedAt: null };
    assert.deepEqual(alert, {
      ...alert,
      ...taken,
      status: 'open',
      severity: 'warning',
      escalatedAt,
    });
    assert.deepEqual(await owner.post(`${url}/reopen`), alert);
  }
  const kinds = (await owner.get(`${url}/history`)).data.map(({ kind }) => kind);
  assert.deepEqual(kinds, ['reopened', 'resolved', 'reopened', 'acknowledged', 'new']);
});

test('of the alerts of one problem, only one is ever reopened', async (t) => {
  const { owner, clock, ingest, path } = await startTeam(t);
  const old = await ingest(EVENT);
  await owner.post(`/alerts/${old}/resolve`);
  clock.advance(15 * DAY);
  const newer = await ingest(EVENT);

  const refused = await owner.send('POST', `/alerts/${old}/reopen`);
  assert.equal(refused.status, 409);
  assert.match(refused.body.error.message, /Another alert/);

  await owner.post(`/alerts/${newer}/resolve`);
  const reply = await owner.post(`${path}/alerts/bulk`, { action: 'reopen', ids: [old, newer] });
  assert.deepEqual(reply, { changed: 1, skipped: 1 });
  assert.equal((await owner.get(`/alerts/${newer}`)).status, 'open');
});

test('raising by hand says what it did, and ends a mute', async (t) => {
  const { owner, project } = await startTeam(t);
  const raise = (severity) =>
    owner.post(`/projects/${project.id}/alerts`, { title: 'Invoices are late', severity });
  const factsOf = ({ outcome, status, severity }) => [outcome, status, severity];
  const first = await raise('error');
  assert.deepEqual(factsOf(first), ['opened', 'open', 'error']);
  assert.deepEqual(factsOf(await raise('info')), ['joined', 'open', 'error']);
  await owner.post(`/alerts/${first.id}/mute`, { hours: 8 });
  assert.deepEqual(factsOf(await raise('info')), ['unmuted', 'open', 'error']);
  await owner.post(`/alerts/${first.id}/resolve`);
  assert.deepEqual(factsOf(await raise('info')), ['reopened', 'open', 'critical']);
});

test('Reopen pages nobody, even for a critical alert', async (t) => {
  const { owner, hook, ingest, pass } = await startPagedTeam(t);
  const url = `/alerts/${await ingest(event('Ledger is down', 'critical'))}`;
  for (const action of ['acknowledge', 'resolve']) {
    await owner.post(`${url}/${action}`);
    await pass(11 * MINUTE);
    const before = hook.taken.length;
    await owner.post(`${url}/reopen`);
    for (let repeat = 0; repeat < 4; repeat++) await pass(11 * MINUTE);
    assert.equal(hook.taken.length, before, action);
  }
  assert.match(hook.taken[0].title, /Ledger is down/);
});

test('a raise that ends a mute pages the team', async (t) => {
  const { owner, addMember, project, hook, settle, pass } = await startPagedTeam(t);
  const member = await addMember();
  async function raise() {
    const body = { title: 'Invoices are late', severity: 'error' };
    const alert = await member.post(`/projects/${project.id}/alerts`, body);
    await settle();
    return alert;
  }
  await owner.post(`/alerts/${(await raise()).id}/mute`, { hours: 8 });
  await pass(11 * MINUTE);
  assert.equal(hook.taken.length, 1);

  await raise();

  assert.equal(hook.taken.length, 2);
});
