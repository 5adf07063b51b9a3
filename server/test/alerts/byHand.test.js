import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../rules/time.js';
import { addWebhook, startPushTeam } from '../push/support.js';
import { startTeam } from '../support/server.js';

const rowsOf = ({ ctx }, table, alertId) =>
  ctx.db.selectFrom(table).selectAll().where('alertId', '=', alertId).execute();

test('an alert raised by hand has the id that the app made, and groups by its title', async (t) => {
  const { owner, project } = await startTeam(t);
  const raise = (fields) => owner.post(`/projects/${project.id}/alerts`, fields);
  const draft = { id: crypto.randomUUID(), title: 'Shard 1\nis down', severity: 'Warning' };

  const alert = await raise(draft);
  assert.deepEqual(
    [alert.id, alert.title, alert.severity, alert.environment, alert.source],
    [draft.id, 'Shard 1 is down', 'warning', 'production', 'manual'],
  );
  assert.deepEqual({ ...(await raise(draft)), outcome: 'opened' }, alert);
  const [opening] = (await owner.get(`/alerts/${alert.id}/history`)).data;
  assert.equal(opening.actorName, 'Olive Owner');

  const again = { id: crypto.randomUUID(), title: 'SHARD 1 is down' };
  await raise(again);
  const joined = await raise(again);
  assert.deepEqual([joined.id, joined.eventCount], [alert.id, 2]);
  assert.notEqual((await raise({ title: 'Shard 2 is down' })).id, alert.id);
});

test('edits merge by field, are found by search, and outlast later events', async (t) => {
  const { owner, ingest, path, addMember, server } = await startTeam(t);
  const url = `/alerts/${await ingest({ message: 'ECONNRESET' })}`;
  const member = await addMember();

  const short = await owner.send('POST', url, { changes: { title: 'no' } });
  assert.equal(short.body.error.message, 'Title must be 3–120 characters');
  await owner.post(url, { changes: { title: 'Gateway drops' }, base: { title: 'ECONNRESET' } });
  await member.post(url, { changes: { severity: 'info' }, base: { severity: 'error' } });
  const stale = { changes: { title: 'Mine' }, base: { title: 'ECONNRESET' } };
  assert.deepEqual((await member.send('POST', url, stale)).body.conflicts, ['title']);

  await ingest({ message: 'ECONNRESET' });
  const [found] = (await owner.get(`${path}/alerts?q=gateway`)).data;
  assert.deepEqual([found.title, found.severity, found.eventCount], ['Gateway drops', 'info', 2]);

  const stranger = await server.signIn('Stranger');
  const assign = (assigneeId) => owner.send('POST', url, { changes: { assigneeId } });
  assert.equal((await assign(stranger.id)).status, 400);
  assert.equal((await assign(member.id)).body.assigneeId, member.id);
  assert.equal((await assign('')).body.assigneeId, null);
});

test('raising, worsening and assigning by hand each reach a teammate', async (t) => {
  const { owner, project, addMember, pass } = await startPushTeam(t);
  const member = await addMember();
  const hook = await addWebhook(t, member);
  const pushed = async () => {
    await pass(11 * MINUTE);
    return hook.taken.splice(0).map(({ title, url }) => [title, url.split('/').at(-1)]);
  };
  const raise = (fields) => owner.post(`/projects/${project.id}/alerts`, fields);

  const loud = await raise({ title: 'Invoices are late' });
  const quiet = await raise({ title: 'Disk is filling', severity: 'info' });
  assert.deepEqual(await pushed(), [['[Error] Invoices are late', loud.id]]);

  await owner.post(`/alerts/${quiet.id}`, { changes: { severity: 'error' } });
  await owner.post(`/alerts/${loud.id}`, { changes: { severity: 'warning' } });
  assert.deepEqual(await pushed(), [['[Error] Disk is filling', quiet.id]]);

  await owner.post(`/alerts/${loud.id}`, { changes: { assigneeId: member.id } });
  assert.deepEqual(await pushed(), [['Invoices are late', loud.id]]);
});

test('only the owner deletes an alert, and nothing of it stays', async (t) => {
  const { server, owner, ingest, path, addMember, workspace } = await startTeam(t);
  const event = { message: 'Leaked', eventId: 'e1' };
  const id = await ingest(event);
  const member = await addMember();
  const watcher = await server.socket(member);
  await watcher.join(workspace.id);
  assert.equal((await member.send('DELETE', `/alerts/${id}`)).status, 403);

  await owner.delete(`/alerts/${id}`);

  await watcher.heard('alert:delete', (gone) => gone.id === id);
  assert.equal((await owner.send('GET', `/alerts/${id}`)).status, 404);
  assert.equal((await owner.get(`${path}/alerts?q=leaked`)).total, 0);
  await server.runJob('deleted-alerts');
  for (const table of ['events', 'event_ids', 'alert_counts', 'alert_history']) {
    assert.deepEqual(await rowsOf(server, table, id), [], table);
  }
  assert.notEqual(await ingest(event), id);
});
