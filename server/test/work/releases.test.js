import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextRelease } from '../../services/releases/reads.js';
import { refusalOf, startWork } from './support.js';

test('progress and open bugs leave out cancelled items', async (t) => {
  const { owner, add, edit, addRelease } = await startWork(t);
  const { id: releaseId, progress } = await addRelease('1.0.0');
  assert.equal(progress, 0);
  const items = [];
  for (const fields of [{}, { severity: 'critical' }, {}, { type: 'task' }]) {
    items.push(await add({ releaseId, ...fields }));
  }
  await add({ releaseId, status: 'done', cancelled: true });
  await add({ releaseId, severity: 'error', cancelled: true });

  await edit(items[0], { status: 'done' });

  const release = await owner.get(`/releases/${releaseId}`);
  assert.deepEqual([release.progress, release.doneCount, release.itemCount], [25, 1, 4]);
  assert.deepEqual(release.openBugsBySeverity, {
    info: 0,
    warning: 0,
    error: 0,
    critical: 1,
    none: 1,
  });
  await edit(items[1], { status: 'closed' });
  assert.equal((await owner.get(`/releases/${releaseId}`)).progress, 50);
});

test('versions are semantic, unique in a project, and paged in semver order', async (t) => {
  const { owner, path, project, addRelease } = await startWork(t);
  const versions = ['1.9.0', ' V1.10.0 ', '1.10.0-beta.2', '1.10.0-beta.11'];
  const [lowest] = await Promise.all(versions.map((version) => addRelease(version)));
  const refusal = async (url, body) => refusalOf(await owner.send('POST', url, body));
  const taken = [409, 'This project already has version 1.10.0'];

  assert.deepEqual(
    await refusal(`/projects/${project.id}/releases`, { version: 'v1.10.0' }),
    taken,
  );
  assert.deepEqual(
    await refusal(`/releases/${lowest.id}`, { changes: { version: '1.10.0' } }),
    taken,
  );
  for (const version of ['1.2', 'spring', 'vv1.0.0', 7]) {
    assert.deepEqual(await refusal(`/projects/${project.id}/releases`, { version }), [
      400,
      'Version must look like 1.4.0 or 2.0.0-beta.1',
    ]);
  }
  const first = await owner.get(`${path}/releases?limit=3`);
  const second = await owner.get(`${path}/releases?limit=3&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.data, ...second.data].map(({ version }) => version),
    ['1.10.0', '1.10.0-beta.11', '1.10.0-beta.2', '1.9.0'],
  );
  assert.equal(second.nextCursor, null);
});

test('the next release is the earliest upcoming one, undated last', async (t) => {
  const { server, owner, project, addRelease } = await startWork(t);
  const next = async () => (await nextRelease(server.ctx, [project.id]))?.version;
  const move = ({ id }, state) => owner.post(`/releases/${id}`, { changes: { state } });
  assert.equal(await next(), undefined);
  await addRelease('0.9.0');
  const later = await addRelease('1.0.0', { targetDate: '2027-06-01' });
  const sooner = await addRelease('2.0.0', { targetDate: '2027-05-01', state: 'in progress' });

  assert.equal(await next(), '2.0.0');
  assert.equal((await move(sooner, 'released')).releasedAt, '2027-03-10T10:00:00.000Z');
  assert.equal(await next(), '1.0.0');
  await move(later, 'cancelled');
  assert.equal(await next(), '0.9.0');
  assert.equal((await move(sooner, 'planned')).releasedAt, null);
});
