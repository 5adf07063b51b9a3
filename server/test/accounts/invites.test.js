import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FAILED_TRIES } from '../../../rules/accounts.js';
import { DAY, MINUTE } from '../../../rules/time.js';
import { startTeam } from '../support/server.js';
import { refused, statusesOf } from './refusals.js';

async function startInviting(t, options) {
  const team = await startTeam(t, options);
  return {
    ...team,
    invite: (role = 'developer') => team.owner.post(`${team.path}/invites`, { role }),
    preview: ({ token }, headers) =>
      team.server.client().send('GET', `/invites/${token}/preview`, undefined, headers),
  };
}

const accept = (user, { token }) => user.send('POST', `/invites/${token}/accept`);

test('opening an invite shows who invites to what, and spends nothing', async (t) => {
  const { server, owner, path, invite, preview } = await startInviting(t);
  const made = await invite(' QA ');
  assert.deepEqual((await preview(made)).body, {
    workspaceName: 'Acme',
    inviterName: 'Olive Owner',
    role: 'qa',
    expiresAt: '2027-03-17T10:00:00.000Z',
  });
  assert.equal((await accept(owner, made)).body.role, 'owner');
  const listed = await owner.get(`${path}/invites`);
  assert.deepEqual(
    listed.data.map(({ id }) => id),
    [made.id],
  );
  const stored = await server.ctx.db.selectFrom('invites').selectAll().execute();
  assert.ok(!JSON.stringify([listed, stored]).includes(made.token));

  const dana = await server.signIn('Dana');
  assert.equal((await accept(dana, made)).body.role, 'qa');
  assert.equal((await accept(dana, made)).status, 200, 'a repeat is harmless');
  assert.deepEqual((await owner.get(`${path}/invites`)).data, []);
  await refused(owner.send('POST', `${path}/invites`, { role: 'owner' }), 400, /developer, qa/);
});

test('a used, revoked or expired invite says so, and names nobody', async (t) => {
  const { server, clock, owner, invite, preview } = await startInviting(t);
  const [used, revoked, expired] = [await invite(), await invite(), await invite()];
  await accept(await server.signIn('First'), used);
  await owner.delete(`/invites/${revoked.id}`);
  await refused(owner.send('DELETE', `/invites/${used.id}`), 409, /Remove the member/);
  clock.advance(7 * DAY - 1);
  assert.equal((await preview(expired)).status, 200);
  clock.advance(1);

  const late = await server.signIn('Late');
  for (const [why, closed] of Object.entries({ used, revoked, expired })) {
    await refused(accept(late, closed), 409, new RegExp(why));
    const { body } = await refused(preview(closed), 409, new RegExp(why));
    assert.doesNotMatch(JSON.stringify(body), /Acme|Olive/);
  }
  await refused(accept(late, { token: 'made-up' }), 404);
  assert.deepEqual((await late.get('/workspaces')).data, []);
});

test('of people racing for one invite, one gets in', async (t) => {
  const { server, owner, path, invite } = await startInviting(t);
  const made = await invite();
  const racers = await Promise.all(['A', 'B', 'C', 'D'].map((name) => server.signIn(name)));
  assert.deepEqual(
    await statusesOf(racers.map((racer) => accept(racer, made))),
    [200, 409, 409, 409],
  );
  assert.equal((await owner.get(`${path}/members`)).data.length, 2);
});

test('a member is removed and invited again: only the new link works, with its new role', async (t) => {
  const { server, owner, path, invite } = await startInviting(t);
  const dana = await server.signIn('Dana');
  const old = await invite('developer');
  await accept(dana, old);
  await owner.delete(`${path}/members/${dana.id}`);
  const fresh = await invite('qa');
  await refused(accept(dana, old), 409, /already used/);
  assert.equal((await accept(dana, fresh)).body.role, 'qa');
});

test('without Google an invite makes a new account, which is never matched by name', async (t) => {
  const { server, owner, invite } = await startInviting(t);
  const body = { token: (await invite('qa')).token, displayName: 'Olive Owner' };
  const { token, profile } = await server.client().post('/auth/invite', body);
  assert.notEqual(profile.id, owner.id);
  assert.equal((await server.client(token).get('/workspaces')).data[0].role, 'qa');
  await refused(server.client().send('POST', '/auth/invite', body), 409);
  assert.equal((await server.ctx.db.selectFrom('users').select('id').execute()).length, 2);
});

test('guesses are limited by address, and stale links are no guesses', async (t) => {
  const env = { WATCHPOST_TRUST_PROXY: '127.0.0.1' };
  const { clock, owner, invite, preview } = await startInviting(t, { env });
  const from = (address) => ({ 'x-forwarded-for': address });
  const [good, stale] = [await invite(), await invite()];
  await owner.delete(`/invites/${stale.id}`);
  for (let tries = 0; tries < FAILED_TRIES.max; tries += 1) {
    await refused(preview(stale, from('2001:db8::1')), 409);
    await refused(preview({ token: `guess${tries}` }, from(`2001:db8::${tries}`)), 404);
  }
  await refused(preview(good, from('2001:db8::ffff')), 429);
  assert.equal((await preview(good, from('2001:db8:0:1::1'))).status, 200);
  clock.advance(MINUTE);
  assert.equal((await preview(good, from('2001:db8::1'))).status, 200);
});

test('a signed-in guesser is limited alone, not with their office', async (t) => {
  const { server, invite } = await startInviting(t);
  const [guesser, colleague] = [await server.signIn('Guesser'), await server.signIn('Colleague')];
  const made = await invite();
  for (let tries = 0; tries < FAILED_TRIES.max; tries += 1) {
    await refused(accept(guesser, { token: `guess${tries}` }), 404);
  }
  await refused(accept(guesser, made), 429);
  assert.equal((await accept(colleague, made)).status, 200);
});
