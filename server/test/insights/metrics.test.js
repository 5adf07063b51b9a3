import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startTeam } from '../support/server.js';

const UPTIME = { name: 'uptime_pct', value: 99.5, day: '2027-03-10' };

async function start(t) {
  const team = await startTeam(t);
  const url = `/projects/${team.project.id}/metrics`;
  return {
    ...team,
    url,
    add: (fields) => team.owner.post(url, { ...UPTIME, ...fields }),
    values: async (query = '') =>
      (await team.owner.get(`${team.path}/metrics?${query}`)).data.map(({ value }) => value),
  };
}

test('a value is added as typed, heard live, and replaces that day’s other one', async (t) => {
  const { server, workspace, addMember, add, values } = await start(t);
  const socket = await server.socket(await addMember('qa'));
  await socket.join(workspace.id);

  const first = await add({ name: 'Uptime pct', value: ' 99,5 % ' });
  assert.deepEqual([first.value, first.unit, first.source], [99.5, '%', 'manual']);
  await socket.heard('metric:new', ({ id }) => id === first.id);

  const id = randomUUID();
  await add({ id, value: 98 });
  await add({ id, value: 98 });
  await socket.heard('metric:delete', (gone) => gone.id === first.id);
  await add({ name: 'custom', customName: 'Build time', value: 7, day: '2027-03-09' });
  await add({ name: 'custom', customName: 'BUILD  TIME', value: 8, day: '2027-03-09' });
  assert.deepEqual(await values(), [98, 8]);
});

test('a wrong value is refused with its cause', async (t) => {
  const { owner, url } = await start(t);
  const refusals = [
    [{ value: 101 }, 'Value must be from 0 to 100'],
    [{ value: '99,995' }, 'Value could be 99995 or 99.995. Type one of those'],
    [{ name: 'p95_ms', unit: 's' }, 'p95 response time is measured in ms'],
    [{ name: 'custom', customName: ' ' }, 'A custom metric needs a name'],
    [{ day: '2027-03-12' }, 'Date cannot be in the future'],
    [{ day: '2027-02-30' }, 'Date must be a real date, written like 2027-03-12'],
  ];
  for (const [fields, message] of refusals) {
    const { status, body } = await owner.send('POST', url, { ...UPTIME, ...fields });
    assert.deepEqual([status, body.error.message], [400, message]);
  }
});

test('edits merge by field, conflict on the same one, and keep a value valid', async (t) => {
  const { owner, path, source, add, values } = await start(t);
  const url = `/metrics/${(await add()).id}`;
  await owner.post(url, { changes: { value: '97,5' }, base: { value: 99.5 } });
  const moved = await owner.post(url, {
    changes: { name: 'p95_ms' },
    base: { name: 'uptime_pct' },
  });
  assert.deepEqual([moved.value, moved.unit], [97.5, 'ms']);

  const late = await owner.send('POST', url, { changes: { value: 1 }, base: { value: 99.5 } });
  assert.deepEqual(
    [late.status, late.body.conflicts, late.body.current.value],
    [409, ['value'], 97.5],
  );
  assert.equal((await owner.send('POST', url, { changes: { value: -1 } })).status, 400);

  await add({ name: 'p95_ms', value: 300, day: '2027-03-08' });
  await owner.post(url, { changes: { day: '2027-03-08' } });
  assert.deepEqual(await values(), [97.5]);
  await owner.delete(url);
  assert.deepEqual(await values(), []);

  await source.post('/ingest/metrics', UPTIME);
  const [auto] = (await owner.get(`${path}/metrics?source=auto`)).data;
  assert.equal(
    (await owner.send('POST', `/metrics/${auto.id}`, { changes: { value: 1 } })).status,
    400,
  );
});

test('search finds the beginnings of words in any case, and the list pages', async (t) => {
  const { owner, path, add, values } = await start(t);
  await add({ value: 1 });
  await add({ name: 'crash_free_rate', value: 2, day: '2027-03-09' });
  await add({ name: 'custom', customName: 'Größe "APK"', value: 3, day: '2027-03-08' });

  assert.deepEqual(await values('q=CRASH-fr'), [2]);
  assert.deepEqual(await values(`q=${encodeURIComponent('"apk GRÖSS')}`), [3]);
  assert.deepEqual(await values('q=time'), []);
  assert.deepEqual(await values('q=%25'), []);
  const { nextCursor } = await owner.get(`${path}/metrics?limit=2`);
  assert.deepEqual(await values(`cursor=${nextCursor}`), [3]);
});
