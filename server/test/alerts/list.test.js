import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALERT_ORDERS } from '../../../rules/alerts.js';
import { SEVERITIES, severityRank } from '../../../rules/severity.js';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { storeEvents } from '../../services/alerts/storeEvents.js';
import { transact } from '../../services/transact.js';
import { prepareEvent } from '../../sources/event.js';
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

async function readWhole(read, query, cursor = '') {
  const page = await read({ ...query, cursor });
  const rest = page.nextCursor ? (await readWhole(read, query, page.nextCursor)).data : [];
  return { total: page.total, data: [...page.data, ...rest] };
}

const byOrder = (order) => (a, b) => {
  const [column, direction] = order.find(([name]) => a[name] !== b[name]);
  return a[column] < b[column] === (direction === 'asc') ? -1 : 1;
};

test('every sort of a long list is whole and in order, however common the words', async (t) => {
  const { server, clock, owner, project, path } = await startTeam(t);
  // "early" is common but last in most orders, and "node" begins more words than are tried singly.
  const events = Array.from({ length: 1500 }, (_, n) => {
    const number = n % 1100;
    const message = `Shard ${number < 330 ? 'early' : 'late'} node${number % 40} x${number}`;
    const severity = SEVERITIES[number < 330 ? 0 : number % 4];
    const environment = number % 3 === 0 ? 'staging' : 'production';
    const receivedAt = clock.now() - (1100 - number) * MINUTE - (number % 2) * MINUTE;
    const draft = { message, fingerprint: message, severity, environment };
    return prepareEvent(draft, { source: 'api', receivedAt });
  });
  await transact({ ...server.ctx, wake() {} }, (tx) => storeEvents(tx, project, events));
  await owner.post(`${path}/alerts/bulk`, { action: 'resolve', filter: { q: 'node7' } });
  await owner.post(`${path}/alerts/bulk`, { action: 'acknowledge', filter: { q: 'node3' } });
  const stored = await server.ctx.db.selectFrom('alerts').selectAll().execute();
  assert.equal(stored.filter(({ status }) => status === 'resolved').length, 28);

  const read = (query) => owner.get(`${path}/alerts?${new URLSearchParams(query)}`);
  const cases = [
    [{ limit: 200 }, () => true],
    [{ q: 'node', limit: 200 }, () => true],
    [{ q: 'early', limit: 40 }, ({ title }) => title.includes('early')],
    [{ q: 'node1 l', limit: 40 }, ({ title }) => title.includes('late node1')],
    [
      { q: 's', status: 'open,resolved', severity: 'info,error', environment: 'staging' },
      (alert) =>
        alert.status !== 'acknowledged' &&
        severityRank(alert.severity) % 2 === 0 &&
        alert.environment === 'staging',
    ],
  ];
  for (const [sort, order] of Object.entries(ALERT_ORDERS)) {
    for (const [query, passes] of cases) {
      const ids = stored
        .filter(passes)
        .sort(byOrder(order))
        .map(({ id }) => id);
      const { total, data } = await readWhole(read, { ...query, sort });
      assert.deepEqual([total, data.map(({ id }) => id)], [ids.length, ids], JSON.stringify(query));
    }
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
