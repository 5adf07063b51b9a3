import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { startTeam } from '../support/server.js';

async function startWithAlerts(t) {
  const team = await startTeam(t);
  const events = [
    { message: 'Disk full', severity: 'critical' },
    { message: 'Slow "checkout" page', severity: 'warning', environment: 'staging' },
    { message: 'Slow "checkout" page', severity: 'warning', environment: 'staging' },
    { message: 'ОШИБКА оплаты' },
    { message: 'Login refused' },
  ];
  const ids = [];
  for (const event of events) {
    team.clock.advance(MINUTE);
    ids.push(await team.ingest(event));
  }
  const list = (query) => team.owner.get(`${team.path}/alerts?${new URLSearchParams(query)}`);
  const titles = async (query) => (await list(query)).data.map(({ title }) => title.split(' ')[0]);
  return { ...team, ids, list, titles };
}

test('sorts worst first, by last seen or by count, alike on one page and on many', async (t) => {
  const { list, titles } = await startWithAlerts(t);
  const orders = {
    '': ['Disk', 'Login', 'ОШИБКА', 'Slow'],
    lastSeen: ['Login', 'ОШИБКА', 'Slow', 'Disk'],
    eventCount: ['Slow', 'Login', 'ОШИБКА', 'Disk'],
  };
  for (const [sort, expected] of Object.entries(orders)) {
    assert.deepEqual(await titles({ sort }), expected);
    const first = await list({ sort, limit: 3 });
    assert.equal(first.total, 4);
    assert.deepEqual(await titles({ sort, cursor: first.nextCursor }), expected.slice(3));
  }
});

test('filters by status, severity, environment, assignee and project', async (t) => {
  const { owner, ids, titles, list, project, path, server } = await startWithAlerts(t);
  await owner.post(`/alerts/${ids[0]}/resolve`);
  await owner.post(`/alerts/${ids[4]}`, { changes: { assigneeId: owner.id } });

  assert.deepEqual(await titles({ status: 'Resolved,muted' }), ['Disk']);
  assert.deepEqual(await titles({ severity: 'ERROR', assigneeId: 'none' }), ['ОШИБКА']);
  assert.deepEqual(await titles({ assigneeId: owner.id }), ['Login']);
  assert.deepEqual(await titles({ environment: 'staging', projectId: project.id }), ['Slow']);
  const other = await server.createTeam({ name: 'Other' });
  await other.ingest({ message: 'Theirs', environment: 'secret' });
  assert.equal((await list({ projectId: other.project.id })).total, 0);
  const environments = await owner.get(`${path}/alerts/environments`);
  assert.deepEqual(environments.data, ['production', 'staging']);

  const refused = await owner.send('GET', `${path}/alerts?status=closed`);
  assert.match(refused.body.error.message, /status must be one of open/);
});

test('search ignores case in any script, matches word starts and takes punctuation as text', async (t) => {
  const { titles } = await startWithAlerts(t);
  assert.deepEqual(await titles({ q: 'ошиб' }), ['ОШИБКА']);
  assert.deepEqual(await titles({ q: '"CHECK slow' }), ['Slow']);
  assert.deepEqual(await titles({ q: 'heckout' }), []);
  assert.deepEqual(await titles({ q: 'disk OR login*' }), []);
});

test('a common word and a rare one are both paged and counted in full', async (t) => {
  const { clock, ingest, owner, path } = await startTeam(t);
  const messages = Array.from({ length: 30 }, (_, n) => `Shard ${n < 3 ? 'lost' : 'slow'} ${n}`);
  for (const message of messages) {
    clock.advance(MINUTE);
    await ingest({ message, fingerprint: message });
  }
  for (const q of ['shar', 'lost', 'slow', '"']) {
    const expected = messages.filter((message) => message.toLowerCase().includes(q)).reverse();
    const read = (more) =>
      owner.get(`${path}/alerts?${new URLSearchParams({ q, limit: 2, ...more })}`);
    const pages = [await read()];
    while (pages.at(-1).nextCursor) pages.push(await read({ cursor: pages.at(-1).nextCursor }));
    assert.equal(pages[0].total, expected.length);
    assert.deepEqual(
      pages.flatMap(({ data }) => data.map(({ title }) => title)),
      expected,
    );
  }
});

test('a row carries the events of each of the last 24 hours', async (t) => {
  const { clock, ingest, list } = await startWithAlerts(t);
  clock.advance(23 * HOUR);
  await ingest({ message: 'Slow "checkout" page', environment: 'staging' });
  const trend = async () => (await list({ q: 'slow' })).data[0].trend;
  assert.deepEqual(await trend(), [2, ...Array(22).fill(0), 1]);
  clock.advance(HOUR);
  assert.deepEqual(await trend(), [...Array(22).fill(0), 1, 0]);
});
