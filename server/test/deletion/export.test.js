import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOOPBACK_ALLOWED } from '../push/support.js';
import { startTeam } from '../support/server.js';
import { useEverything } from './support.js';

const emptyLists = (exported) =>
  Object.keys(exported).filter((name) => exported[name].length === 0);

test('both exports fill every list, as plain JSON with no secret', async (t) => {
  const team = await startTeam(t, { env: LOOPBACK_ALLOWED });
  const { server, owner, path } = team;
  const teammate = await team.addMember();
  const { hook } = await useEverything(t, team, { user: owner, teammate, word: 'checkout' });
  await (await server.createTeam({ name: 'Neighbour' })).ingest({ message: 'Not yours' });

  const workspace = await owner.get(`${path}/export`);
  const account = await owner.get('/me/export');

  assert.deepEqual([emptyLists(workspace), emptyLists(account)], [[], []]);
  assert.equal(workspace.workspace.createdAt, '2027-03-10T10:00:00.000Z');
  assert.deepEqual(workspace.comments.map(({ body }) => body).sort(), [
    'I looked at checkout',
    'Thanks @Olive Owner',
  ]);
  assert.deepEqual(
    account.comments.map(({ body }) => body),
    ['I looked at checkout'],
  );
  const text = JSON.stringify([workspace, account]);
  assert.doesNotMatch(text, /Not yours|Hash"/);
  assert.ok(hook.channel.secret && !text.includes(hook.channel.secret));
});

test('an export spans pages, and keeps text as text', async (t) => {
  const { owner, path, ingest } = await startTeam(t);
  const message = '=SUM(A1)\n<b>"bold"</b>';
  for (let batch = 0; batch < 9; batch += 1)
    await Promise.all(Array.from({ length: 50 }, () => ingest({ message })));

  const { events } = await owner.get(`${path}/export`);

  assert.equal(new Set(events.map(({ id }) => id)).size, 450);
  assert.equal(events[449].message, message);
});
