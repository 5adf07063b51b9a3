import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTeam } from '../support/server.js';
import { refused, statusesOf } from './refusals.js';

async function rolesIn(path, user) {
  const { data } = await user.get(`${path}/members`);
  return Object.fromEntries(data.map(({ displayName, role }) => [displayName, role]));
}

test('the owner changes roles, but cannot make, demote or remove an owner that way', async (t) => {
  const { server, owner, path, addMember } = await startTeam(t);
  const [dev, stranger] = [await addMember(), await server.signIn('Stranger')];
  const setRole = (user, role) => owner.send('POST', `${path}/members/${user.id}`, { role });
  const live = await server.socket(dev);
  assert.equal((await setRole({ id: dev.id.toUpperCase() }, 'QA')).body.role, 'qa');
  await live.heard('workspace:changed');

  await refused(setRole(dev, 'owner'), 400);
  await refused(setRole(stranger, 'qa'), 404);
  await refused(setRole({ id: '%00' }, 'qa'), 404);
  await refused(setRole(owner, 'qa'), 409, /Transfer ownership/);
  await refused(owner.send('DELETE', `${path}/members/${owner.id}`), 409, /Transfer ownership/);
  await refused(owner.send('POST', `${path}/leave`), 409, /Transfer ownership/);
  await refused(owner.send('POST', `${path}/transfer`, { userId: stranger.id }), 404);
  assert.deepEqual(await rolesIn(path, dev), { 'Olive Owner': 'owner', 'Dev Member': 'qa' });
});

test('removal ends access and open assignments at once, and erases nothing', async (t) => {
  const { server, owner, workspace, project, path, ingest, addMember } = await startTeam(t);
  const dev = await addMember();
  const alertId = await ingest({ message: 'Disk full' });
  await owner.post(`/alerts/${alertId}`, { changes: { assigneeId: dev.id } });
  const file = (status) =>
    owner.post(`/projects/${project.id}/items`, {
      type: 'bug',
      title: 'A bug',
      status,
      assigneeId: dev.id,
    });
  const [open, done] = [await file('in_review'), await file('done')];
  await dev.post(`/items/${open.id}/comments`, { body: 'Looking' });
  const [gone, staying] = [await server.socket(dev), await server.socket(owner)];
  await Promise.all([gone.join(workspace.id), staying.join(workspace.id)]);

  await owner.delete(`${path}/members/${dev.id}`);

  await gone.heard('workspace:gone', ({ workspaceId }) => workspaceId === workspace.id);
  await ingest({ message: 'After the removal' });
  await staying.heard('alert:new', ({ title }) => title === 'After the removal');
  assert.deepEqual(await gone.join(workspace.id), { ok: false });
  assert.doesNotMatch(JSON.stringify(gone.received), /After the removal/);
  await refused(dev.send('GET', `/alerts/${alertId}`), 404);

  assert.equal((await owner.get(`/alerts/${alertId}`)).assigneeId, null);
  assert.equal((await owner.get(`/items/${open.id}`)).assigneeId, null);
  assert.equal((await owner.get(`/items/${done.id}`)).assigneeId, dev.id);
  const [change] = (await owner.get(`/items/${open.id}/history`)).data;
  assert.deepEqual([change.field, change.actorName], ['assigneeId', 'Olive Owner']);
  assert.equal((await owner.get(`/items/${open.id}/comments`)).data[0].authorName, 'Dev Member');
});

test('a transfer makes the old owner a developer, who can leave but not come back', async (t) => {
  const { owner, path, addMember } = await startTeam(t);
  const qa = await addMember('qa', 'Quinn');
  const kept = await owner.post(`${path}/invites`, { role: 'developer' });
  const after = await owner.post(`${path}/transfer`, { userId: qa.id });
  assert.deepEqual([after.ownerId, after.role], [qa.id, 'developer']);
  await refused(owner.send('POST', `${path}/invites`, { role: 'qa' }), 403);

  await owner.post(`${path}/leave`);
  await refused(owner.send('POST', `/invites/${kept.token}/accept`), 409, /revoked/);
  assert.deepEqual(await rolesIn(path, qa), { Quinn: 'owner' });
});

test('racing transfers and departures leave exactly one owner', async (t) => {
  const { server } = await startTeam(t);
  for (let round = 0; round < 5; round += 1) {
    const { owner, path, addMember } = await server.createTeam();
    const [a, b] = [await addMember('qa', 'A'), await addMember('qa', 'B')];
    const transfer = ({ id }) => owner.send('POST', `${path}/transfer`, { userId: id });
    const leaving = a.send('POST', `${path}/leave`);
    const statuses = await statusesOf([transfer(a), transfer(b)]);
    await leaving;
    assert.equal(statuses.filter((status) => status === 200).length, 1);
    const owners = (await b.get(`${path}/members`)).data.filter(({ role }) => role === 'owner');
    assert.deepEqual(
      owners.map(({ userId }) => userId),
      [(await b.get(path)).ownerId],
    );
  }
});
