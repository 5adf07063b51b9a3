import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLog } from '../../core/log.js';
import { createAccount } from '../../services/accounts/profiles.js';
import { LOOPBACK_ALLOWED } from '../push/support.js';
import { startServer, startTeam } from '../support/server.js';
import { eventually } from '../support/waiting.js';
import {
  assertEveryTableUsed,
  assertGone,
  assertOnDisk,
  dumpTables,
  tablesHolding,
  useEverything,
} from './support.js';

const PERSON = {
  displayName: 'Zebulon Quixotry',
  email: 'zq.7731@unique.example',
  googleId: '908172635445362718',
};

test('a deleted account leaves no name, address, Google id or user id, and the work still reads', async (t) => {
  const logged = [];
  const log = createLog('trace', { write: (line) => logged.push(line) });
  const server = await startServer(t, { env: LOOPBACK_ALLOWED, log });
  const user = await server.signIn({ id: await createAccount(server.ctx, PERSON) });
  const team = await server.createTeam({ owner: user });
  const teammate = await team.addMember();
  const { item, report, alertId } = await useEverything(t, team, {
    user,
    teammate,
    word: 'checkout',
  });
  await user.post(`${team.path}/transfer`, { userId: teammate.id });
  const otherTeam = await server.createTeam({ owner: teammate });
  const { token } = await teammate.post(`${otherTeam.path}/invites`, { role: 'qa' });
  await user.post(`/invites/${token}/accept`);
  const [phone, teammatesPhone] = [await server.socket(user), await server.socket(teammate)];
  await teammatesPhone.join(team.workspace.id);

  const markers = [...Object.values(PERSON), 'quixotry', user.id];
  const before = await dumpTables(server);
  assertEveryTableUsed(before);
  for (const marker of markers) {
    assert.notDeepEqual(tablesHolding(before, marker), []);
    assertOnDisk(server, marker);
  }

  const receipt = await user.post('/me/deletion');

  assert.equal(
    Date.parse(receipt.goneBy) - Date.parse(receipt.deletionRequestedAt),
    30 * 86_400_000,
  );
  await teammatesPhone.heard('member:erased');
  await eventually(() => assert.ok(phone.socket.disconnected));
  assert.equal((await user.send('GET', '/me')).body.error.code, 'session_ended');
  await server.runJob('purge');
  await assertGone(server, markers);
  assert.ok(logged.length > 0);
  for (const marker of markers) assert.ok(!logged.join('').includes(marker), marker);

  const comments = (await teammate.get(`/items/${item.id}/comments`)).data;
  assert.deepEqual(comments.map(({ authorName, body }) => [authorName, body]).sort(), [
    ['Dev Member', 'Thanks @Former member'],
    ['Former member', 'I looked at checkout'],
  ]);
  assert.equal((await teammate.get(`/reports/${report.id}`)).authorName, 'Former member');
  for (const history of [`/items/${item.id}/history`, `/alerts/${alertId}/history`]) {
    assert.match(JSON.stringify(await teammate.get(history)), /Former member/);
  }
  assert.notEqual(await createAccount(server.ctx, PERSON), user.id);
});

test('names read "Former member" before the purge, which runs at the next start', async (t) => {
  const { server, owner, project, addMember } = await startTeam(t);
  const member = await addMember('qa', PERSON.displayName);
  const item = await member.post(`/projects/${project.id}/items`, { title: 'Check the cart' });
  await member.post(`/items/${item.id}/comments`, { body: 'On it' });
  server.ctx.wake = () => {};

  await member.post('/me/deletion');

  assert.equal((await owner.get(`/items/${item.id}/comments`)).data[0].authorName, 'Former member');
  assert.notDeepEqual(tablesHolding(await dumpTables(server), member.id), []);
  await server.stop();
  await server.start({ jobs: true });
  await eventually(() => assertGone(server, [member.id, PERSON.displayName]));
});

test('an owner is refused with the workspaces that they own', async (t) => {
  const { owner, workspace, path } = await startTeam(t);

  const { status, body } = await owner.send('POST', '/me/deletion');

  assert.equal(status, 409);
  assert.deepEqual(body.workspaces, [{ id: workspace.id, name: 'Acme', memberCount: 1 }]);
  await owner.delete(path);
  await owner.post('/me/deletion');
});

test('a workspace that is handed to someone who is leaving never loses its owner', async (t) => {
  const { owner, path, addMember } = await startTeam(t);
  const heir = await addMember();

  const [transfer, deletion] = await Promise.all([
    owner.send('POST', `${path}/transfer`, { userId: heir.id }),
    heir.send('POST', '/me/deletion'),
  ]);

  const wasHandedOver = transfer.status < 300;
  assert.equal(deletion.body.workspaces?.length, wasHandedOver ? 1 : undefined);
  const owners = (await owner.get(`${path}/members`)).data.filter(({ role }) => role === 'owner');
  assert.deepEqual(
    owners.map(({ userId }) => userId),
    [wasHandedOver ? heir.id : owner.id],
  );
});
