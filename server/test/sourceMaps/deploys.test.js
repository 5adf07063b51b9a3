import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isOfVersion, releaseLabel, versionOf } from '../../../rules/deploys.js';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { addWebhook } from '../push/support.js';
import { eventually } from '../support/waiting.js';
import { ORGANIZATION, startBuildTeam } from './support.js';

test('a release is matched by its version, however it is spelled', () => {
  for (const release of [
    '1.2.0',
    'v1.2.0',
    'V1.2.0',
    'web@1.2.0',
    '@acme/web@v1.2.0',
    'web-1.2.0',
    'com.acme@1.2.0+42',
  ]) {
    assert.equal(versionOf(release), '1.2.0', release);
    assert.ok(isOfVersion(release, '1.2.0'), release);
  }
  for (const release of ['11.2.0', '1.2.01', '0.1.2.0', 'web@1.2.0-beta.1', 'a3f9c1e', '', null]) {
    assert.ok(!isOfVersion(release, '1.2.0'), release);
  }
  assert.deepEqual(
    ['app@1.2.0+42', 'app@1.2.0+43'].map((one) => isOfVersion(one, '1.2.0+42')),
    [true, false],
  );
  assert.equal(releaseLabel('a3f9c1e'.padEnd(40, '0')), 'a3f9c1e');
});

test('a deploy is kept with its environment and time, and a repeat adds none', async (t) => {
  const { owner, path, tool, deploy } = await startBuildTeam(t);
  await deploy('web@2.7.0', { environment: 'Staging', dateFinished: '2027-03-10T09:00:00+01:00' });
  await deploy('web@2.8.0');
  await deploy('web@2.8.0', { dateFinished: '2030-01-01T00:00:00Z' });
  const list = async (query = '') =>
    (await owner.get(`${path}/deploys${query}`)).data.map(
      (one) => `${one.release} ${one.environment} ${one.at}`,
    );

  const staging = 'web@2.7.0 staging 2027-03-10T08:00:00.000Z';
  assert.deepEqual(await list(), ['web@2.8.0 production 2027-03-10T10:00:00.000Z', staging]);
  assert.deepEqual(await list('?environment=staging'), [staging]);
  assert.deepEqual(await list('?before=2027-03-10T09:00:00Z'), [staging]);
  for (const [body, cause] of [
    [{}, /environment/],
    [{ environment: 'qa', dateFinished: 'yesterday' }, /dateFinished must be a time/],
  ]) {
    assert.match(
      (await tool.send('POST', `${ORGANIZATION}/releases/1/deploys/`, body)).body.detail,
      cause,
    );
  }
});

test('a push names the deploy to its environment in the hour before it began or came back', async (t) => {
  const { owner, deploy, ingest, clock } = await startBuildTeam(t, {
    env: { WATCHPOST_OUTBOUND_ALLOW: '127.0.0.1' },
  });
  const hook = await addWebhook(t, owner);
  async function pushFor(event) {
    const before = hook.taken.length;
    const id = await ingest(event);
    const isIt = ({ alertIds }) => alertIds.includes(id);
    await eventually(() => assert.ok(hook.taken.slice(before).some(isIt)));
    return { id, body: hook.taken.findLast(isIt).body };
  }

  await deploy('web@2.8.0');
  clock.advance(4 * MINUTE);
  const first = await pushFor({ message: 'Cart is empty' });
  assert.match(first.body, /New alert\nBegan 4 min after deploy 2\.8\.0/);
  assert.doesNotMatch(
    (await pushFor({ message: 'Disk is full', environment: 'staging' })).body,
    /deploy/,
  );
  await owner.post(`/alerts/${first.id}/resolve`);
  clock.advance(HOUR);
  assert.doesNotMatch((await pushFor({ message: 'Queue is stuck' })).body, /deploy/);

  await deploy('web@2.9.0');
  clock.advance(12 * MINUTE);
  assert.match(
    (await pushFor({ message: 'Cart is empty' })).body,
    /Came back 12 min after deploy 2\.9\.0/,
  );
});

test('a release lists the alerts that are new or back in it, unresolved ones first', async (t) => {
  const { owner, project, ingest } = await startBuildTeam(t);
  const create = (version) => owner.post(`/projects/${project.id}/releases`, { version });
  const [release, quiet] = [await create('1.2.0'), await create('1.3.0')];
  const fixed = await ingest({ message: 'Fixed', release: 'v1.2.0', severity: 'critical' });
  const back = await ingest({ message: 'Back', release: 'web@1.1.0' });
  for (const id of [fixed, back]) await owner.post(`/alerts/${id}/resolve`);
  await ingest({ message: 'Back', release: 'web@1.2.0' });
  await ingest({ message: 'New', release: '1.2.0' });
  for (const other of ['1.1.0', '1.2.0']) await ingest({ message: 'Old', release: other });
  await ingest({ message: 'Other', release: '11.2.0' });

  const first = await owner.get(`/releases/${release.id}/alerts?limit=2`);
  const rest = await owner.get(`/releases/${release.id}/alerts?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.data, ...rest.data].map(({ title }) => title),
    ['Back', 'New', 'Fixed'],
  );
  assert.deepEqual([first.total, first.active], [3, 2]);
  assert.deepEqual(await owner.get(`/releases/${quiet.id}/alerts`), {
    data: [],
    nextCursor: null,
    total: 0,
    active: 0,
  });
});
