import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { RECORDS, SECRET } from './access/expectations.js';
import { startIssuer } from './accounts/openIdIssuer.js';
import { startServer, startTeam } from './support/server.js';

const operationsOf = ({ paths }) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
  );

const namesIn = ({ parameters = [] }, place) =>
  parameters.filter((parameter) => parameter.in === place).map(({ name }) => name);

test('a script signs in with a token from an issuer that has only keys', async (t) => {
  const issuer = Object.assign(await startIssuer(t), { hasPage: false });
  const server = await startServer(t, { env: issuer.env, now: null });
  for (const iss of [issuer.url, `${issuer.url}/`]) {
    const idToken = issuer.mint({ iss });
    const { token, profile } = await server.client().post('/auth/google', { idToken });
    assert.deepEqual(await server.client(token).get('/me'), profile);
  }
});

test('the description has each route once, with its parameters and its success', async (t) => {
  const description = await (await startServer(t)).client().get('/openapi.json');
  const { schema } = description.paths['/workspaces'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['name', 'projectName']);
  const shapes = Object.keys(description.paths).map((path) => path.replace(/{\w+}|\/$/g, ''));
  assert.equal(new Set(shapes).size, shapes.length);
  for (const operation of operationsOf(description)) {
    const { path, responses } = operation;
    assert.deepEqual(namesIn(operation, 'path'), path.match(/(?<={)\w+/g) ?? [], path);
    assert.ok(responses[200] ?? responses[204], path);
    const isList = responses[200]?.content?.['application/json'].schema.properties?.nextCursor;
    if (isList && operation.method === 'get')
      assert.ok(namesIn(operation, 'query').includes('limit'), path);
  }
});

test('a short list comes whole, or in pages when given a limit', async (t) => {
  const { owner, path, addMember } = await startTeam(t);
  await addMember('developer');
  await addMember('qa');
  const whole = await owner.get(`${path}/members`);
  const first = await owner.get(`${path}/members?limit=2`);
  const rest = await owner.get(`${path}/members?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual([whole.data.length, first.data.length, rest.nextCursor], [3, 2, null]);
  assert.deepEqual([...first.data, ...rest.data], whole.data);
  for (const query of ['limit=0', 'limit=201', 'cursor=nonsense'])
    assert.equal((await owner.send('GET', `${path}/members?${query}`)).status, 400, query);
});

test('an action takes an empty body of any type', async (t) => {
  const { owner, ingest } = await startTeam(t);
  const id = await ingest({ message: 'Boom' });
  const form = { 'content-type': 'application/x-www-form-urlencoded' };
  assert.equal((await owner.post(`/alerts/${id}/acknowledge`, '', form)).status, 'acknowledged');
});

test('racing repeats of a create with its own id all get the one record', async (t) => {
  const team = await startTeam(t);
  const { owner, path, project } = team;
  const item = await RECORDS.items(team, owner);
  for (const [route, fields] of Object.entries({
    '/workspaces': { name: 'Second', projectName: 'Web' },
    [`${path}/projects`]: { name: 'Mobile' },
    [`${path}/invites`]: { role: 'qa' },
    [`/projects/${project.id}/items`]: { type: 'task', title: 'Write it down' },
    [`/projects/${project.id}/releases`]: { version: '1.0.0' },
    [`/items/${item.id}/comments`]: { body: 'Seen' },
  })) {
    const id = randomUUID();
    const replies = await Promise.all([1, 2, 3, 4].map(() => owner.post(route, { id, ...fields })));
    for (const reply of replies) assert.equal((reply.workspace ?? reply).id, id, route);
  }
});

test('another workspace’s ids in a body neither read nor change its records', async (t) => {
  const theirs = await startTeam(t);
  const { owner, path, project, ingest } = await theirs.server.createTeam({ name: 'Mine' });
  const [alert, item, release] = await Promise.all(
    ['alerts', 'items', 'releases'].map((table) => RECORDS[table](theirs, theirs.owner)),
  );
  const stranger = theirs.owner.id;
  const bug = { type: 'bug', title: 'My own bug' };
  const items = `/projects/${project.id}/items`;
  const mine = await owner.post(items, bug);
  const myAlertId = await ingest({ message: 'Mine' });
  const snapshot = () =>
    Promise.all([`/alerts/${alert.id}`, `/items/${item.id}`].map((url) => theirs.owner.get(url)));
  const before = await snapshot();

  for (const [route, body] of [
    [items, { ...bug, id: item.id }],
    [items, { ...bug, alertId: alert.id }],
    [items, { ...bug, releaseId: release.id }],
    [items, { ...bug, assigneeId: stranger }],
    [`/items/${mine.id}`, { changes: { releaseId: release.id } }],
    [`/items/${mine.id}`, { changes: { assigneeId: stranger } }],
    [`/items/${mine.id}/comments`, { body: 'Look', mentions: [stranger] }],
    [`/alerts/${myAlertId}`, { changes: { assigneeId: stranger } }],
    [`/projects/${project.id}/releases`, { id: release.id, version: '2.0.0' }],
    [`${path}/projects`, { id: theirs.project.id, name: 'Taken' }],
    [`${path}/reports`, { periodDays: 7, projectId: theirs.project.id }],
    [`${path}/transfer`, { userId: stranger }],
  ]) {
    const reply = await owner.send('POST', route, body);
    assert.ok([400, 404, 409].includes(reply.status), `${JSON.stringify(body)}: ${reply.status}`);
    assert.ok(!JSON.stringify(reply.body).includes(SECRET));
  }
  for (const choice of [{ ids: [alert.id] }, { filter: { projectId: theirs.project.id } }]) {
    const { changed } = await owner.post(`${path}/alerts/bulk`, { action: 'resolve', ...choice });
    assert.equal(changed, 0);
  }
  assert.deepEqual(await snapshot(), before);
});
