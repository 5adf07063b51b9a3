import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../../rules/time.js';
import { startTeam } from '../support/server.js';

// Each test ends on 10 March, so 7 days are 4–10 March, and the period before is 25 February–3 March.
const TODAY = '2027-03-10T10:00:00Z';

async function start(t) {
  const team = await startTeam(t, { now: '2027-02-20T10:00:00Z' });
  const { owner, clock, project, path } = team;
  return {
    ...team,
    async addBug(createdAt, { doneAt, ...fields } = {}) {
      clock.set(createdAt);
      const item = { type: 'bug', title: 'Broken', ...fields };
      const { id } = await owner.post(`/projects/${project.id}/items`, item);
      if (doneAt) {
        clock.set(doneAt);
        await owner.post(`/items/${id}`, { changes: { status: 'done' } });
      }
      return id;
    },
    insights(query = '') {
      clock.set(TODAY);
      return owner.get(`${path}/insights?${query}`);
    },
  };
}

test('error frequency is events a day, against the period before', async (t) => {
  const { clock, ingest, insights, owner, path } = await start(t);
  assert.deepEqual((await insights()).errors.points, Array(7).fill(null));
  const counts = {
    '02-24T23:59': 9,
    '02-25T00:00': 1,
    '03-03T23:59': 3,
    '03-04T00:00': 2,
    '03-09T12:00': 3,
  };
  for (const [time, count] of Object.entries(counts)) {
    clock.set(`2027-${time}Z`);
    for (let sent = 0; sent < count; sent++) await ingest({ message: 'Timeout' });
  }
  const week = await insights('periodDays=7');
  assert.deepEqual([week.days[0], week.days.at(-1)], ['2027-03-04', '2027-03-10']);
  assert.deepEqual(week.errors, {
    points: [2, 0, 0, 0, 0, 3, 0],
    value: 5,
    previous: 4,
    trend: 25,
  });
  const { errors } = await insights('periodDays=90');
  assert.deepEqual([errors.points.length, errors.value, errors.trend], [90, 18, null]);
  assert.equal((await owner.send('GET', `${path}/insights?periodDays=14`)).status, 400);
});

test('resolve time and bug flow count bugs, and leave out cancelled and reopened ones', async (t) => {
  const { owner, addBug, insights } = await start(t);
  assert.equal((await insights()).resolveTimeMs.value, null);
  await addBug('2027-02-26T00:00Z', { doneAt: '2027-02-28T00:00Z' });
  await addBug('2027-03-03T00:00Z', { doneAt: '2027-03-05T00:00Z' });
  await addBug('2027-03-05T01:00Z', { doneAt: '2027-03-05T07:00Z' });
  const closed = await addBug('2027-03-08T00:00Z', { doneAt: '2027-03-08T18:00Z' });
  await addBug('2027-03-06T00:00Z', { doneAt: '2027-03-09T00:00Z', type: 'task' });
  const cancelled = await addBug('2027-03-06T00:00Z', { doneAt: '2027-03-09T00:00Z' });
  const reopened = await addBug('2027-03-06T00:00Z', { doneAt: '2027-03-09T00:00Z' });
  await owner.post(`/items/${closed}`, { changes: { status: 'closed' } });
  await owner.post(`/items/${cancelled}`, { changes: { cancelled: true } });
  await owner.post(`/items/${reopened}`, { changes: { status: 'todo' } });

  const { resolveTimeMs, bugsOpened, bugsClosed } = await insights();
  // 48, 6 and 18 hours, against 48.
  assert.deepEqual(resolveTimeMs, {
    points: [null, 27 * HOUR, null, null, 18 * HOUR, null, null],
    value: 24 * HOUR,
    previous: 48 * HOUR,
    trend: -50,
  });
  assert.deepEqual(bugsOpened, { points: [0, 1, 1, 0, 1, 0, 0], value: 3, previous: 2, trend: 50 });
  assert.deepEqual(bugsClosed, {
    points: [0, 2, 0, 0, 1, 0, 0],
    value: 3,
    previous: 1,
    trend: 200,
  });
});

test('a manual value wins over a posted one, and that over a measured one', async (t) => {
  const { server, owner, source, project, path, insights } = await start(t);
  const other = await owner.post(`${path}/projects`, { name: 'API' });
  const measured = (projectId, day, sessions, crashes) => ({
    projectId,
    day,
    sessions,
    crashes,
    durations: '{}',
  });
  await server.ctx.db
    .insertInto('health_days')
    .values([
      measured(project.id, '2027-03-07', 100, 1),
      measured(project.id, '2027-03-08', 100, 50),
      measured(project.id, '2027-03-09', 100, 50),
      measured(other.id, '2027-03-07', 300, 15),
    ])
    .execute();
  assert.deepEqual((await insights()).crashFreeRate.points.slice(3), [96, 50, 50, null]);

  const point = (day, value) => ({ name: 'crash_free_rate', day, value });
  await owner.post(`/projects/${project.id}/metrics`, point('2027-03-09', 98));
  await source.post('/ingest/metrics', point('2027-03-08', 97));
  await source.post('/ingest/metrics', point('2027-03-09', 60));
  const own = (await insights(`projectId=${project.id}`)).crashFreeRate;
  assert.deepEqual([own.points.slice(3), own.value, own.trend], [[99, 97, 98, null], 98, null]);
  assert.deepEqual((await insights()).crashFreeRate.points.slice(3), [95, 97, 98, null]);
});

test('risk areas join the labels of bugs with the components of reopened alerts', async (t) => {
  const { owner, clock, ingest, addBug, insights } = await start(t);
  async function regress(at, message, component, times = 1) {
    clock.set(at);
    const event = { message, tags: { component } };
    const id = await ingest(event);
    for (let round = 0; round < times; round++) {
      await owner.post(`/alerts/${id}/resolve`);
      await ingest(event);
    }
    return id;
  }
  await regress('2027-03-03T10:00Z', 'Before the period', 'search');
  await regress('2027-03-05T10:00Z', 'Queue stalls', 'Worker');
  const alertId = await regress('2027-03-06T10:00Z', 'Card declined', 'PAYMENTS', 3);
  await addBug('2027-03-07T10:00Z', { labels: ['Payments', 'iOS'], alertId });
  await addBug('2027-02-21T10:00Z', { labels: ['Payments'] });
  await addBug('2027-03-07T10:00Z', { labels: ['docs'], doneAt: '2027-03-08T10:00Z' });
  await addBug('2027-02-21T10:00Z', { labels: ['old'], doneAt: '2027-03-08T10:00Z' });
  const cancelled = await addBug('2027-03-07T10:00Z', { labels: ['Payments'] });
  await owner.post(`/items/${cancelled}`, { changes: { cancelled: true } });
  await addBug('2027-03-07T10:00Z', { labels: ['chores'], type: 'task' });

  assert.deepEqual((await insights()).riskAreas, [
    { label: 'Payments', score: 8, openBugs: 2, reopenedAlerts: 1, newBugs: 1 },
    { label: 'iOS', score: 6, openBugs: 1, reopenedAlerts: 1, newBugs: 1 },
    { label: 'Worker', score: 3, openBugs: 0, reopenedAlerts: 1, newBugs: 0 },
    { label: 'docs', score: 1, openBugs: 0, reopenedAlerts: 0, newBugs: 1 },
  ]);
});

test('a report is frozen, seen by members only, and deleted by its author or the owner', async (t) => {
  const { server, owner, path, ingest, insights, addMember, workspace } = await start(t);
  await insights();
  const [qa, developer] = [await addMember('qa', 'Quinn'), await addMember()];
  const socket = await server.socket(developer);
  await socket.join(workspace.id);
  await ingest({ message: 'Timeout' });
  const then = await insights('periodDays=30');
  const { id } = await qa.post(`${path}/reports`, { periodDays: 30 });
  await socket.heard('report:new', (report) => report.snapshot.errors.value === 1);
  await ingest({ message: 'Timeout' });

  const [report] = (await developer.get(`${path}/reports`)).data;
  assert.deepEqual([report.id, report.authorName, report.snapshot], [id, 'Quinn', then]);
  assert.equal((await insights('periodDays=30')).errors.value, 2);

  const strangers = await server.createTeam();
  assert.equal((await strangers.owner.send('GET', `/reports/${id}`)).status, 404);
  const foreign = { periodDays: 7, projectId: strangers.project.id };
  assert.equal((await qa.send('POST', `${path}/reports`, foreign)).status, 404);
  assert.equal((await developer.send('DELETE', `/reports/${id}`)).status, 403);
  await qa.delete(`/reports/${id}`);
  await owner.delete(`/reports/${(await qa.post(`${path}/reports`, { periodDays: 7 })).id}`);
  assert.deepEqual((await qa.get(`${path}/reports`)).data, []);
});

test('uptime is pooled by time watched, and a day unwatched is a gap', async (t) => {
  const { server, owner, path, project } = await startTeam(t, { timeZone: 'UTC' });
  const other = await server.createTeam({ owner });
  const row = (time, up, watched, projectId = project.id) => ({
    projectId,
    quarter: Date.parse(time),
    up,
    watched,
  });
  await server.ctx.db
    .insertInto('project_uptime')
    .values([
      row('2027-03-08T23:45Z', 100, 100),
      row('2027-03-10T00:00Z', 100, 100),
      row('2027-03-10T00:15Z', 200, 300),
      row('2027-03-10T00:15Z', 0, 900, other.project.id),
    ])
    .execute();

  const { uptime } = await owner.get(`${path}/insights`);
  assert.deepEqual([uptime.points.slice(-3), uptime.value], [[100, null, 75], 80]);
});
