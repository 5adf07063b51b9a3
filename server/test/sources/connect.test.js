import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { connectionGuides } from '../../../rules/snippets.js';
import { startSourceTeam } from './support.js';

test('any member can send a test event, and each one is a new alert', async (t) => {
  const { server, owner, workspace, project, addMember, alerts } = await startSourceTeam(t);
  const path = `/projects/${project.id}`;
  const phone = await server.socket(owner);
  await phone.join(workspace.id);
  assert.equal((await owner.get(`${path}/connection`)).lastEventAt, null);

  const member = await addMember('qa');
  for (const key of 'aab') await member.post(`${path}/test-event`, {}, { 'idempotency-key': key });

  await phone.heard('project:changed');
  assert.deepEqual(
    (await alerts()).map((alert) => alert.eventCount),
    [1, 1],
  );
  assert.equal((await owner.get(`${path}/connection`)).lastEventAt, '2027-03-10T10:00:00.000Z');
  const stranger = await server.signIn('Stranger');
  assert.equal((await stranger.send('POST', `${path}/test-event`)).status, 404);
});

test('the snippets hold the real DSN, and the ones for curl run as they are', async (t) => {
  const { server, ingestKey, dsn, alerts } = await startSourceTeam(t);
  const [curl, node] = connectionGuides(server.url, ingestKey);
  assert.ok(node.steps[1].text.includes(`dsn: '${dsn}'`));

  const replies = [];
  for (const { text } of curl.steps) replies.push(JSON.parse((await promisify(exec)(text)).stdout));
  assert.equal(replies[0].alertId, (await alerts())[0].id);
  assert.equal(replies[1].data[0].value, 240);
});
