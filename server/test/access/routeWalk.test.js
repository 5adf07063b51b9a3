import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addRoute } from '../../api/plumbing/route.js';
import { WEEKLY } from '../onCall/support.js';
import { startServer } from '../support/server.js';
import {
  AUTHOR_ONLY,
  EVEN_IF_ARCHIVED,
  OPEN_ROUTES,
  OWN_RECORDS,
  OWNER_ONLY,
  PROJECT_RECORDS,
  RECORDS,
  SECRET,
} from './expectations.js';

const REFUSALS = [401, 403, 404];

// HEAD is answered by its GET, and the one OPTIONS route is the CORS preflight.
const routesOf = ({ routeTable }) =>
  routeTable
    .flatMap((route) => [route.method].flat().map((method) => ({ ...route, method })))
    .map((route) => ({ ...route, name: `${route.method} ${route.url}` }))
    .filter(({ method, name }) => method !== 'HEAD' && name !== 'OPTIONS *');

function call(client, { name, method, url }, params, { body = {}, query = '' } = {}) {
  const path = url.replace(/:(\w+)/g, (_match, param) => {
    assert.ok(params[param], `${name} has no fixture for :${param}`);
    return params[param];
  });
  return client.send(method, path + query, ['POST', 'PUT'].includes(method) ? body : undefined);
}

const summary = (route, who, { status, body }) =>
  `${route.name} as ${who}: ${status} ${JSON.stringify(body)}`;

const assertStatus = (route, who, reply, status) =>
  assert.equal(reply.status, status, summary(route, who, reply));

/** Past the access check. The empty body may still be refused as invalid. */
const assertLetIn = (route, who, reply) =>
  assert.ok(!REFUSALS.includes(reply.status) && reply.status < 500, summary(route, who, reply));

async function recordFor({ name, access: { table } }, team, author) {
  assert.ok(RECORDS[table], `${name} has no fixture for the table ${table}`);
  return (await RECORDS[table](team, author)).id;
}

async function startWalk(t) {
  const server = await startServer(t, { env: { WATCHPOST_OUTBOUND_ALLOW: '127.0.0.1' } });
  const [owner, developer, qa, removed] = await Promise.all(
    ['Owner', 'Developer', 'QA', 'Removed'].map((name) => server.signIn(name)),
  );
  const elsewhere = await server.createTeam({ name: 'Elsewhere' });

  let lastTeam;
  async function newTeam() {
    // One person can own only so many. The route that was walked last may have ended it already.
    if (lastTeam) await owner.send('DELETE', lastTeam.path);
    const team = await server.createTeam({ owner, projectName: SECRET });
    lastTeam = team;
    for (const [user, role] of [
      [developer, 'developer'],
      [qa, 'qa'],
      [removed, 'developer'],
    ]) {
      const { token } = await owner.post(`${team.path}/invites`, { role });
      await user.post(`/invites/${token}/accept`);
    }
    await owner.delete(`${team.path}/members/${removed.id}`);
    await owner.post(`${team.path}/rota`, { ...WEEKLY, memberIds: [owner.id] });
    return team;
  }

  const routes = routesOf(server);
  const ofKind = (kind) => routes.filter(({ access }) => access?.kind === kind);
  return { server, routes, ofKind, newTeam, elsewhere, owner, developer, qa, removed };
}

test('every route declares a rule, and only the known ones are open to anyone', async (t) => {
  const { routes, ofKind } = await startWalk(t);
  const walked = ['anyone', 'signedIn', 'member', 'ingestKey', 'deployToken'].flatMap(ofKind);
  const namesOf = (some) => some.map(({ name }) => name).sort();
  assert.deepEqual(namesOf(walked), namesOf(routes));
  assert.deepEqual(namesOf(ofKind('anyone')), [...OPEN_ROUTES].sort());
  const promised = [...OWNER_ONLY, ...EVEN_IF_ARCHIVED, ...Object.keys(AUTHOR_ONLY)];
  assert.deepEqual(
    promised.filter((name) => !namesOf(ofKind('member')).includes(name)),
    [],
  );
  assert.throws(() => addRoute({}, {}, { route: 'GET /later' }), /declares no access rule/);
});

test('a workspace’s routes, as nobody, a key, an outsider, a removed member and each role', async (t) => {
  const { server, ofKind, newTeam, elsewhere, owner, developer, qa, removed } = await startWalk(t);
  for (const route of ofKind('member')) {
    // A team for each route, and the owner last, because some routes end the team.
    const team = await newTeam();
    const send = (client, id) => call(client, route, { id, userId: qa.id });
    const id = await recordFor(route, team, owner);

    assertStatus(route, 'nobody', await send(server.client(), id), 401);
    assertStatus(route, 'its ingest key', await send(team.source, id), 401);
    const missing = await send(owner, randomUUID());
    assertStatus(route, 'the owner, for no record', missing, 404);
    for (const [who, client] of Object.entries({ outsider: elsewhere.owner, removed })) {
      const reply = await send(client, id);
      assertStatus(route, who, reply, 404);
      assert.deepEqual(reply.body, missing.body, `${route.name} reveals that the record exists`);
    }

    for (const [role, client] of Object.entries({ developer, qa, owner })) {
      const reply = await send(client, await recordFor(route, team, client));
      if (role !== 'owner' && OWNER_ONLY.includes(route.name))
        assertStatus(route, role, reply, 403);
      else assertLetIn(route, role, reply);
    }
  }
});

test('what one member wrote is not another’s to change', async (t) => {
  const { ofKind, newTeam, developer, qa } = await startWalk(t);
  const team = await newTeam();
  for (const route of ofKind('member').filter(({ name }) => name in AUTHOR_ONLY)) {
    const id = await recordFor(route, team, developer);
    const reply = await call(qa, route, { id }, { body: AUTHOR_ONLY[route.name] });
    assertStatus(route, 'a teammate', reply, 403);
  }
});

test('an archived project can be read by every route, and changed by none', async (t) => {
  const { ofKind, newTeam, owner } = await startWalk(t);
  const team = await newTeam();
  const routes = ofKind('member').filter(
    ({ name, access }) => access.table in PROJECT_RECORDS && !EVEN_IF_ARCHIVED.includes(name),
  );
  const ids = [];
  for (const route of routes) ids.push(await recordFor(route, team, owner));
  await owner.post(`/projects/${team.project.id}/archive`);
  for (const [index, route] of routes.entries()) {
    const reply = await call(owner, route, { id: ids[index] });
    assertStatus(route, 'the owner', reply, route.method === 'GET' ? 200 : 403);
  }
});

test('naming another workspace’s project in one’s own lists reveals nothing', async (t) => {
  const { ofKind, newTeam, elsewhere, owner } = await startWalk(t);
  const team = await newTeam();
  for (const make of Object.values(RECORDS)) await make(team, owner);
  const query = `?projectId=${team.project.id}`;
  const leaks = async (client, id) => {
    const lists = ofKind('member').filter(({ name }) => name.startsWith('GET /workspaces/'));
    const replies = await Promise.all(lists.map((route) => call(client, route, { id }, { query })));
    return lists
      .filter((_, n) => JSON.stringify(replies[n].body).includes(SECRET))
      .map(({ url }) => url);
  };
  assert.ok((await leaks(owner, team.workspace.id)).includes('/workspaces/:id/alerts'));
  assert.deepEqual(await leaks(elsewhere.owner, elsewhere.workspace.id), []);
});

test('a person’s own routes, as nobody, a key, an ended session, someone else and themselves', async (t) => {
  const { server, ofKind, elsewhere } = await startWalk(t);
  const ended = await server.signIn('Ended');
  await ended.post('/auth/sign-out');
  for (const route of ofKind('signedIn')) {
    const user = await server.signIn('Someone');
    const own = OWN_RECORDS[Object.keys(OWN_RECORDS).find((start) => route.url.startsWith(start))];
    const params = {
      id: own && (await own(user, server)).id,
      token: route.url.startsWith('/invites/') && (await RECORDS.invites(elsewhere)).token,
    };
    const send = (client) => call(client, route, params, { body: { code: '12345678' } });
    for (const [who, client] of Object.entries({
      nobody: server.client(),
      key: elsewhere.source,
      ended,
    })) {
      assertStatus(route, who, await send(client), 401);
    }
    if (own) assertStatus(route, 'someone else', await send(elsewhere.owner), 404);
    assertLetIn(route, 'themselves', await send(user));
  }
});

test('the ingest routes take a current key, and no session', async (t) => {
  const { server, ofKind, newTeam, owner } = await startWalk(t);
  const team = await newTeam();
  const { ingestKey } = await owner.post(`/projects/${team.project.id}/rotate-key`);
  for (const route of ofKind('ingestKey')) {
    const send = (key) =>
      call(
        server.client(key),
        route,
        { number: 1 },
        { query: `?sentry_data={}&sentry_key=${key ?? ''}` },
      );
    for (const [who, key] of Object.entries({
      nobody: undefined,
      session: owner.token,
      rotated: team.ingestKey,
    })) {
      const reply = await send(key);
      assert.ok([401, 403].includes(reply.status), summary(route, who, reply));
    }
    assertLetIn(route, 'the key', await send(ingestKey));
  }
});

test('the build tools’ routes take a deploy token, and nothing else', async (t) => {
  const { server, ofKind, newTeam, owner } = await startWalk(t);
  const team = await newTeam();
  const [current, revoked] = await Promise.all([1, 2].map(() => RECORDS.deploy_tokens(team)));
  await owner.delete(`/deploy-tokens/${revoked.id}`);
  const params = { org: 'acme', project: 'web', version: '1.0.0' };
  for (const route of ofKind('deployToken')) {
    const send = (token) => call(server.client(token), route, params);
    for (const [who, token] of Object.entries({
      nobody: undefined,
      session: owner.token,
      key: team.ingestKey,
      revoked: revoked.token,
    })) {
      assertStatus(route, who, await send(token), 401);
    }
    assertLetIn(route, 'the token', await send(current.token));
  }
});

test('a route that carries its own token refuses every other kind', async (t) => {
  const { ofKind, newTeam, owner } = await startWalk(t);
  const team = await newTeam();
  for (const route of ofKind('anyone').filter(({ url }) => url.includes(':token'))) {
    for (const token of ['made-up', owner.token, team.ingestKey]) {
      const reply = await call(owner, route, { token, outcome: 'start' });
      // A ping by GET is refused for its method, before its token is looked at.
      const refusals = route.name.startsWith('GET /heartbeats') ? [405] : REFUSALS;
      assert.ok(refusals.includes(reply.status), summary(route, 'the wrong token', reply));
    }
  }
});

test('socket rooms, as nobody, a key, an outsider, a removed member and each role', async (t) => {
  const { server, newTeam, elsewhere, owner, developer, qa, removed } = await startWalk(t);
  const team = await newTeam();
  const workspaceId = team.workspace.id;
  for (const token of [undefined, 'made-up', { not: 'text' }, team.ingestKey]) {
    await assert.rejects(server.socket({ token }), /unauthorized/);
  }
  const members = await Promise.all([owner, developer, qa].map(server.socket));
  const strangers = await Promise.all([elsewhere.owner, removed].map(server.socket));
  for (const member of members) assert.deepEqual(await member.join(workspaceId), { ok: true });
  for (const stranger of strangers) {
    for (const room of [
      workspaceId,
      `workspace:${workspaceId}`,
      `user:${owner.id}`,
      owner.id,
      [workspaceId],
      null,
    ]) {
      assert.deepEqual(await stranger.join(room), { ok: false });
    }
  }

  for (const make of Object.values(RECORDS)) await make(team, owner);
  await owner.post('/me', { displayName: SECRET });
  for (const member of members)
    await Promise.all(['alert:new', 'comment:new'].map((event) => member.heard(event)));
  for (const stranger of strangers) {
    // Its answer comes after anything that was sent to this socket before.
    await stranger.join(workspaceId);
    assert.deepEqual(stranger.received, []);
  }
});
