import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../rules/time.js';
import { createSignInLink } from '../../services/accounts/signInLinks.js';
import { startServer, startTeam } from '../support/server.js';
import { eventually } from '../support/waiting.js';
import { refused, statusesOf } from './refusals.js';

const FIREFOX = 'Mozilla/5.0 (X11; Ubuntu; Linux x86_64; rv:128.0) Gecko/20100101 Firefox/128.0';

const spend = (server, { token }, headers) =>
  server.client().send('POST', '/auth/link', { token, displayName: 'Dana' }, headers);

test('a link is stored hashed, lasts 10 minutes, and is spent only by the confirming POST', async (t) => {
  const server = await startServer(t);
  const olive = await server.signIn();
  const [link, late] = [
    await olive.post('/me/sign-in-links'),
    await olive.post('/me/sign-in-links'),
  ];
  assert.equal(link.url, `${server.url}/app/sign-in#link=${link.token}`);
  const stored = await server.ctx.db.selectFrom('sign_in_links').selectAll().execute();
  assert.ok(!JSON.stringify(stored).includes(link.token));
  assert.deepEqual(await server.client().post('/auth/link/preview', link), {
    userId: olive.id,
    displayName: 'Olive Owner',
  });

  server.clock.advance(10 * MINUTE - 1);
  assert.deepEqual(await statusesOf([spend(server, link), spend(server, link)]), [200, 401]);
  server.clock.advance(1);
  await refused(spend(server, late), 401, /expired or was already used/);
});

test('first-start links make one account between them', async (t) => {
  const server = await startServer(t);
  const links = await Promise.all([1, 2, 3].map(() => createSignInLink(server.ctx)));
  assert.deepEqual(await statusesOf(links.map((link) => spend(server, link))), [200, 401, 401]);
});

test('signing a device out ends its calls, its socket and the links that it made', async (t) => {
  const server = await startServer(t);
  const [phone, stranger] = [await server.signIn(), await server.signIn('Stranger')];
  const { body } = await spend(server, await phone.post('/me/sign-in-links'), {
    'user-agent': FIREFOX,
  });
  const laptop = server.client(body.token);
  const link = await laptop.post('/me/sign-in-links');
  const live = await server.socket(laptop);

  const { data: devices } = await phone.get('/me/sessions');
  assert.equal(devices.length, 2);
  const { id, deviceName } = devices.find(({ current }) => !current);
  assert.equal(deviceName, 'Firefox on Ubuntu');
  await refused(stranger.send('DELETE', `/me/sessions/${id}`), 404);
  await phone.delete(`/me/sessions/${id}`);

  assert.equal((await refused(laptop.send('GET', '/me'), 401)).body.error.code, 'session_ended');
  await live.heard('session:ended');
  await eventually(() => assert.equal(live.socket.connected, false));
  await assert.rejects(server.socket(laptop), /session_ended/);
  await refused(spend(server, link), 401);

  await phone.post('/auth/sign-out');
  await refused(phone.send('GET', '/me'), 401);
});

test('a session slides while it is used, and expires after 90 idle days', async (t) => {
  const server = await startServer(t);
  const used = await server.signIn();
  const idle = await server.signIn(used);
  for (const days of [89, 89]) {
    server.clock.advance(days * DAY);
    await used.get('/me');
  }
  assert.equal((await refused(idle.send('GET', '/me'), 401)).body.error.code, 'unauthorized');
  assert.equal((await used.get('/me/sessions')).data.length, 1);
  await server.runJob('sign-in-expiry');
  assert.equal((await server.ctx.db.selectFrom('sessions').select('id').execute()).length, 1);
});

test('a new name reaches teammates', async (t) => {
  const { server, owner, workspace, path, addMember } = await startTeam(t);
  const member = await addMember();
  const live = await server.socket(owner);
  await live.join(workspace.id);
  await refused(member.send('POST', '/me', { displayName: '  ' }), 400, /Your name must be/);
  await member.post('/me', { displayName: ' Sam\n Okafor ' });
  await live.heard('member:changed');
  const { data } = await owner.get(`${path}/members`);
  assert.equal(data.find(({ userId }) => userId === member.id).displayName, 'Sam Okafor');
});
