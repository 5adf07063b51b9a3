import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FAILED_TRIES } from '../../../rules/accounts.js';
import { MINUTE } from '../../../rules/time.js';
import { startServer } from '../support/server.js';
import { newKeyPair, startIssuer } from './openIdIssuer.js';
import { refused, statusesOf } from './refusals.js';

async function startWithGoogle(t, env) {
  const issuer = await startIssuer(t, () => server.clock.now());
  const server = await startServer(t, { env: { ...issuer.env, ...env } });
  const nobody = server.client();
  return {
    issuer,
    server,
    nobody,
    send: (body) => nobody.send('POST', '/auth/google', body),
    signIn: (claims, more) =>
      nobody.post('/auth/google', { idToken: issuer.mint(claims), ...more }),
  };
}

test('an account is keyed on sub, and never on name or address', async (t) => {
  const { server, signIn } = await startWithGoogle(t);
  const { token, profile } = await signIn({ picture: 'https://photos.example/dana' });
  assert.deepEqual(await server.client(token).get('/me'), profile);
  assert.deepEqual(
    [profile.displayName, profile.email, profile.avatarUrl, profile.hasGoogle],
    ['Dana Reyes', 'dana@example.com', null, true],
  );

  const moved = (await signIn({ email: 'dana@new.example' })).profile;
  assert.deepEqual([moved.id, moved.email], [profile.id, 'dana@new.example']);
  assert.notEqual((await signIn({ sub: '1002' })).profile.id, profile.id);

  const racers = await Promise.all([1, 2, 3].map(() => signIn({ sub: '1003' })));
  assert.equal(new Set(racers.map((racer) => racer.profile.id)).size, 1);
});

test('what Google really sends is accepted', async (t) => {
  const { issuer, signIn } = await startWithGoogle(t);
  await signIn({ iss: issuer.url.replace('http://', '') });
  await signIn({ aud: 'second.apps.example', azp: 'android.apps.example' });
  const nameOf = async (claims) => (await signIn(claims)).profile.displayName;
  assert.equal(await nameOf({ sub: '2', name: undefined }), 'Dana');
  assert.equal(await nameOf({ sub: '3', name: undefined, email: undefined }), 'Member');
  assert.equal((await nameOf({ sub: '4', name: `A\0${'b'.repeat(200)}` })).length, 60);
  assert.equal((await signIn({ sub: '5', email_verified: false })).profile.email, null);
});

test('a forged, expired, wrong-audience or wrong-issuer token gets 401', async (t) => {
  const { issuer, server, send } = await startWithGoogle(t);
  const [header, , signature] = issuer.mint().split('.');
  const tokens = [
    [issuer.mint({}, { key: newKeyPair().privateKey }), /not valid/],
    [issuer.mint({}, { header: { kid: 'unknown' } }), /not valid/],
    [issuer.mint({}, { header: { alg: 'none' } }).replace(/[^.]+$/, ''), /not valid/],
    [issuer.mint({}, { header: { alg: 'HS256' } }), /not valid/],
    [[header, issuer.mint({ sub: 'other' }).split('.')[1], signature].join('.'), /not valid/],
    [issuer.mint({ exp: server.clock.now() / 1000 - 120 }), /expired/],
    [issuer.mint({ exp: undefined }), /no expiry/],
    [issuer.mint({ sub: undefined }), /no subject/],
    [issuer.mint({ aud: 'someone.else' }), /"aud"/],
    [issuer.mint({ iss: 'https://issuer.example' }), /"iss"/],
    ['not a token', /not valid/],
    ['', /not valid/],
  ];
  for (const [idToken, why] of tokens) await refused(send({ idToken }), 401, why);
  await refused(send({}), 400, /idToken/);
  assert.deepEqual(await server.ctx.db.selectFrom('users').select('id').execute(), []);
});

test('a token with a nonce needs its verifier, and works once', async (t) => {
  const { issuer, server, nobody, send } = await startWithGoogle(t);
  const { url, verifier } = await nobody.post('/auth/google/start', { client: 'web' });
  const back = new URL((await fetch(url, { redirect: 'manual' })).headers.get('location'));
  assert.equal(back.origin + back.pathname, `${server.url}/auth/google/return`);
  const idToken = new URLSearchParams(back.hash.slice(1)).get('id_token');

  await refused(send({ idToken }), 401, /nonce/);
  await refused(send({ idToken, verifier: 'a guess' }), 401, /nonce/);
  await refused(send({ idToken: issuer.mint(), verifier }), 401, /nonce/);
  assert.deepEqual(await statusesOf([1, 2].map(() => send({ idToken, verifier }))), [200, 401]);
  server.clock.advance(59 * MINUTE);
  await server.runJob('sign-in-expiry');
  await refused(send({ idToken, verifier }), 401, /already used/);
});

test('an issuer that is down is a 503, and is tried again', async (t) => {
  const { issuer, send, signIn } = await startWithGoogle(t);
  issuer.isDown = true;
  await refused(send({ idToken: issuer.mint() }), 503, /cannot reach Google/);
  issuer.isDown = false;
  await send({ idToken: 'discovers the issuer, but needs no key' });
  issuer.isDown = true;
  await refused(send({ idToken: issuer.mint() }), 503, /cannot reach Google/);
  issuer.isDown = false;
  await signIn();
});

test('without client ids, Google sign-in names the setting', async (t) => {
  const nobody = (await startServer(t)).client();
  assert.equal((await nobody.get('/auth/options')).google, false);
  await refused(nobody.send('POST', '/auth/google', { idToken: 'x' }), 401, /GOOGLE_CLIENT_IDS/);
});

test('an account that began with a link can link Google, but not take another’s', async (t) => {
  const { issuer, server, signIn } = await startWithGoogle(t);
  const [olive, other] = [await server.signIn(), await server.signIn('Other')];
  const link = (user, claims) =>
    user.send('POST', '/auth/google/link', { idToken: issuer.mint(claims) });
  assert.equal((await link(olive)).body.hasGoogle, true);
  const { profile } = await signIn();
  assert.deepEqual([profile.id, profile.displayName], [olive.id, 'Olive Owner']);
  await refused(link(other), 409, /account of its own/);
  await refused(link(olive, { sub: '2' }), 409, /already linked/);
});

test('with sign-up by invite, one invite lets in one new account', async (t) => {
  const { issuer, server, nobody, send, signIn } = await startWithGoogle(t, {
    WATCHPOST_SIGN_UP: 'invited',
  });
  const { owner, path } = await server.createTeam();
  const { token: invite } = await owner.post(`${path}/invites`, { role: 'qa' });
  await refused(send({ idToken: issuer.mint() }), 403, /invite/);
  await refused(
    nobody.send('POST', '/auth/invite', { token: invite, displayName: 'Dana' }),
    403,
    /Google/,
  );

  const dana = server.client((await signIn({}, { invite })).token);
  assert.equal((await dana.post(`/invites/${invite}/accept`)).role, 'qa');
  await refused(send({ idToken: issuer.mint({ sub: '2' }), invite }), 409, /already used/);
  await refused(send({ idToken: issuer.mint({ sub: '2' }) }), 403);
  await signIn();
});

test('sign-up domains are proved by hd, not by the address', async (t) => {
  const env = { WATCHPOST_SIGN_UP_DOMAINS: '@Example.com, acme.test' };
  const { issuer, send, signIn } = await startWithGoogle(t, env);
  await refused(send({ idToken: issuer.mint() }), 403);
  await refused(send({ idToken: issuer.mint({ hd: 'notexample.com' }) }), 403);
  await signIn({ hd: 'example.com' });
});

test('failures are limited, and an office behind one address still signs in', async (t) => {
  const { server, send, signIn } = await startWithGoogle(t);
  await Promise.all(Array.from({ length: 100 }, (_, person) => signIn({ sub: `p${person}` })));
  for (let tries = 0; tries < FAILED_TRIES.max; tries += 1)
    await refused(send({ idToken: 'x' }), 401);
  const { headers } = await refused(send({ idToken: 'x' }), 429);
  assert.equal(headers.get('retry-after'), '60');
  await signIn();
  server.clock.advance(MINUTE);
  await refused(send({ idToken: 'x' }), 401);
});
