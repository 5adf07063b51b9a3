import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProject } from '../../services/projects/manage.js';
import { transact } from '../../services/transact.js';
import { startTeam } from '../support/server.js';
import { refused } from './refusals.js';

const EVENT = { message: 'Disk full', severity: 'critical' };

test('each of a user’s workspaces shows its open criticals', async (t) => {
  const { server, owner, project, ingest, addMember } = await startTeam(t);
  const side = await server.createTeam({ name: 'Side', owner });
  const counts = async () =>
    (await owner.get('/workspaces')).data.map((one) => [
      one.name,
      one.memberCount,
      one.openCriticals,
    ]);
  await addMember();
  await ingest({ ...EVENT, fingerprint: 'a' });
  await owner.post(`/alerts/${await ingest({ ...EVENT, fingerprint: 'b' })}/acknowledge`);
  await owner.post(`/alerts/${await ingest({ ...EVENT, fingerprint: 'c' })}/resolve`);
  await side.ingest({ ...EVENT, severity: 'error' });
  assert.deepEqual(await counts(), [
    ['Acme', 2, 2],
    ['Side', 1, 0],
  ]);
  await owner.post(`/projects/${project.id}/archive`);
  assert.deepEqual((await counts())[0], ['Acme', 2, 0]);
});

test('a workspace is renamed and moved to another time zone', async (t) => {
  const { server, owner, path, addMember } = await startTeam(t);
  const elsewhere = await server.socket(await addMember());
  const edit = (changes, base) => owner.send('POST', path, { changes, base });
  const { body } = await edit({ name: '  Acme  Labs ', timeZone: 'Asia/Kolkata' });
  assert.deepEqual([body.name, body.timeZone], ['Acme Labs', 'Asia/Kolkata']);
  await elsewhere.heard('workspace:changed');
  await refused(edit({ name: 'A' }), 400, /2–60 characters/);
  await refused(edit({ timeZone: 'Mars/Olympus' }), 400, /IANA/);
  await refused(edit({ name: 'Other' }, { name: 'Acme' }), 409, /name/);
  assert.ok((await owner.get('/time-zones')).data.includes('Europe/Berlin'));
});

test('a key is shown once and stored hashed, and rotation ends the old one at once', async (t) => {
  const { server, owner, path } = await startTeam(t);
  const made = await owner.post(`${path}/projects`, { name: 'API' });
  await server.client(made.ingestKey).post('/ingest', EVENT);
  const rotated = await owner.post(`/projects/${made.id}/rotate-key`);
  assert.match(rotated.ingestKey, /^[\da-f]{32}$/);
  assert.ok(rotated.dsn.includes(rotated.ingestKey));
  await refused(server.client(made.ingestKey).send('POST', '/ingest', EVENT), 401);
  await server.client(rotated.ingestKey).post('/ingest', EVENT);

  const later = [
    await owner.get(`${path}/projects`),
    await owner.get(`/projects/${made.id}`),
    await server.ctx.db.selectFrom('projects').selectAll().execute(),
  ];
  assert.ok(!JSON.stringify(later).includes(rotated.ingestKey));
});

test('two projects of a workspace cannot share a name', async (t) => {
  const { owner, project, path } = await startTeam(t);
  const api = await owner.post(`${path}/projects`, { name: 'API' });
  const rename = ({ id }, name) => owner.send('POST', `/projects/${id}`, { changes: { name } });
  await refused(
    owner.send('POST', `${path}/projects`, { name: ' web' }),
    400,
    /already called “Web”/,
  );
  await refused(rename(project, 'api'), 400, /already called “API”/);
  assert.equal((await rename(api, 'Api')).body.name, 'Api');
});

test('an archived project refuses events and writes, stays readable and can be restored', async (t) => {
  const { owner, project, path, source, ingest } = await startTeam(t);
  const alertId = await ingest(EVENT);
  assert.equal((await owner.post(`/projects/${project.id}/archive`)).archived, true);
  await refused(source.send('POST', '/ingest', EVENT), 403, /archived/);
  await refused(owner.send('POST', `/alerts/${alertId}/resolve`), 403, /archived/);
  assert.equal((await owner.get(`${path}/alerts`)).data.length, 0);
  assert.equal((await owner.get(`${path}/alerts?projectId=${project.id}`)).data.length, 1);

  await owner.post(`/projects/${project.id}/restore`);
  assert.equal(await ingest(EVENT), alertId);
});

test('a write that passed its access check just before a deletion makes no project', async (t) => {
  const { server, owner, workspace } = await startTeam(t);
  // The mark that deletion leaves until its purge has run.
  await server.ctx.db.updateTable('workspaces').set({ deletedAt: server.clock.now() }).execute();
  const caller = { workspaceId: workspace.id, userId: owner.id };
  const late = transact(server.ctx, (tx) => addProject(tx, caller, { name: 'Late' }));
  await assert.rejects(late, { status: 404 });
});
