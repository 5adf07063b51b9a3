import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KEPT_RESULTS, MAX_MONITORS } from '../../../rules/monitors.js';
import { startWatching } from './support.js';

const JOB = { kind: 'heartbeat', name: 'Send invoices', intervalMinutes: 60 };

test('a monitor that cannot work is refused with the cause', async (t) => {
  const { owner, monitorsPath, create } = await startWatching(t);
  await create(JOB);
  const cron = (text) => ({ kind: 'heartbeat', name: 'Job', cron: text });
  const check = (url) => ({ kind: 'http', name: 'Site', url });
  for (const [fields, status, message] of [
    [{ name: 'Job' }, 400, /kind must be heartbeat or http/],
    [cron(''), 400, /either an interval or a cron/],
    [{ ...JOB, cron: '@daily' }, 400, /either an interval or a cron/],
    [cron('0 3 * *'), 400, /five fields/],
    [cron('61 3 * * *'), 400, /five fields/],
    [cron('0 0 30 2 *'), 400, /five fields/],
    [{ ...cron('@daily'), timeZone: 'Mars' }, 400, /IANA/],
    [{ ...JOB, intervalMinutes: 0.5 }, 400, /Interval, in minutes, must be a whole number/],
    [{ ...JOB, name: 'SEND-invoices' }, 409, /called send-invoices in production already/],
    [check('ftp://localhost/'), 400, /must be a web address/],
    [check(' '), 400, /must be a web address/],
    [check('https://me:secret@localhost/'), 400, /name or password/],
  ]) {
    const refused = await owner.send('POST', monitorsPath, fields);
    assert.equal(refused.status, status, JSON.stringify(fields));
    assert.match(refused.body.error.message, message);
  }
  assert.equal((await owner.get(monitorsPath)).data.length, 1);
});

test('an edit swaps the schedule, moves the deadline and reports conflicts', async (t) => {
  const { owner, create, edit, ping } = await startWatching(t);
  const job = await create(JOB);
  await ping(job);

  const edited = await edit(job, { cron: '30 12 * * MON-FRI', name: 'Invoices' });
  assert.deepEqual(
    [edited.intervalMinutes, edited.dueAt, edited.slug],
    [null, '2027-03-10T12:35:00.000Z', 'send-invoices'],
  );
  const send = (body) => owner.send('POST', `/monitors/${job.id}`, body);
  assert.equal((await send({ changes: { cron: null } })).status, 400);
  const stale = await send({ changes: { name: 'Bills' }, base: { name: JOB.name } });
  assert.deepEqual([stale.status, stale.body.conflicts], [409, ['name']]);
});

test('members see monitors change live, and only the owner changes them', async (t) => {
  const { server, workspace, monitorsPath, addMember, create, ping } = await startWatching(t);
  const member = await addMember();
  const phone = await server.socket(member);
  await phone.join(workspace.id);
  const job = await create(JOB);
  await ping(job);

  assert.equal((await phone.heard('monitor:new')).pingUrl, undefined);
  await phone.heard('monitor:update', ({ state }) => state === 'up');
  assert.equal((await member.get(monitorsPath)).data.length, 1);
  assert.equal((await member.send('POST', `/monitors/${job.id}/rotate`)).status, 403);
});

test('only the latest results are kept, and deletion resolves the open alert', async (t) => {
  const { owner, create, ping, alerts } = await startWatching(t);
  const job = await create(JOB);
  for (let sent = 0; sent < KEPT_RESULTS + 2; sent += 1) await ping(job);
  await ping(job, '/fail');
  const { data } = await owner.get(`/monitors/${job.id}/results`);
  assert.deepEqual([data.length, data[0].ok], [KEPT_RESULTS, false]);

  await owner.delete(`/monitors/${job.id}`);
  assert.equal((await alerts())[0].status, 'resolved');
  assert.equal((await ping(job)).status, 401);
});

test('a project’s monitors are limited', async (t) => {
  const { owner, monitorsPath, create } = await startWatching(t);
  for (let made = 0; made < MAX_MONITORS; made += 1) await create({ ...JOB, name: `Job ${made}` });
  const { status, body } = await owner.send('POST', monitorsPath, JOB);
  assert.deepEqual([status, body.error.message], [409, 'A project can have at most 200 monitors']);
});
