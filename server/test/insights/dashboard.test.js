import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../rules/time.js';
import { startServer, startTeam } from '../support/server.js';

async function addProject({ server, owner, path }, name) {
  const project = await owner.post(`${path}/projects`, { name });
  const source = server.client(project.ingestKey);
  return { project, ingest: async (event) => (await source.post('/ingest', event)).alertId };
}

const ingestMany = ({ ingest }, count, event = { message: 'Timeout' }) =>
  Promise.all(Array.from({ length: count }, () => ingest(event)));

/** Alerts of each severity and status, and items of each type, priority and status. */
async function fill(owner, { project, ingest }) {
  const actions = [null, null, 'acknowledge', 'mute', 'resolve'];
  for (const [rank, severity] of ['info', 'warning', 'error', 'critical'].entries()) {
    for (const [position, action] of actions.slice(rank).entries()) {
      const id = await ingest({ message: 'Failed', severity, fingerprint: severity + position });
      if (action) await owner.post(`/alerts/${id}/${action}`, { hours: 1 });
    }
  }
  const statuses = ['todo', 'in_progress', 'in_review', 'done', 'closed'];
  for (const type of ['bug', 'task']) {
    const add = (fields) =>
      owner.post(`/projects/${project.id}/items`, { type, title: 'Item', ...fields });
    for (const [rank, priority] of ['P0', 'P1', 'P2', 'P3'].entries()) {
      for (const status of statuses.slice(rank)) await add({ priority, status });
    }
    const { id } = await add({ status: 'in_progress' });
    await owner.post(`/items/${id}`, { changes: { cancelled: true } });
  }
}

test('each number on a card is the length of the list that it opens', async (t) => {
  const team = await startTeam(t);
  const { server, owner, path } = team;
  const [api, old] = [await addProject(team, 'API'), await addProject(team, 'Old')];
  for (const source of [team, api, old]) await fill(owner, source);
  await owner.post(`/projects/${old.project.id}/archive`);
  const strangers = await server.createTeam();
  await strangers.ingest({ message: 'Not ours' });

  const all = await owner.get(`${path}/dashboard`);
  assert.deepEqual(all.openAlerts, {
    total: 12,
    bySeverity: { info: 6, warning: 4, error: 2, critical: 0 },
  });
  assert.deepEqual(all.openBugs, { total: 12, byPriority: { P0: 6, P1: 4, P2: 2, P3: 0 } });
  assert.equal(all.tasksInProgress, 4);

  for (const projectId of ['', api.project.id, old.project.id]) {
    const cards = await owner.get(`${path}/dashboard?projectId=${projectId}`);
    const alerts = 'alerts?status=open,acknowledged';
    const bugs = 'items?type=bug&status=todo,in_progress,in_review';
    const lists = [
      [alerts, cards.openAlerts.total],
      ...Object.entries(cards.openAlerts.bySeverity).map(([key, count]) => [
        `${alerts}&severity=${key}`,
        count,
      ]),
      [bugs, cards.openBugs.total],
      ...Object.entries(cards.openBugs.byPriority).map(([key, count]) => [
        `${bugs}&priority=${key}`,
        count,
      ]),
      ['items?type=task&status=in_progress', cards.tasksInProgress],
    ];
    for (const [list, count] of lists) {
      assert.equal(
        (await owner.get(`${path}/${list}&projectId=${projectId}`)).data.length,
        count,
        list,
      );
    }
  }
  const foreign = await owner.send('GET', `${path}/dashboard?projectId=${strangers.project.id}`);
  assert.equal(foreign.status, 404);
});

test('with every project archived, the counts are zero', async (t) => {
  const { owner, path, project, ingest } = await startTeam(t);
  await ingest({ message: 'Failed' });
  await owner.post(`/projects/${project.id}/archive`);
  const { openAlerts, nextRelease, projects, errorsByDay } = await owner.get(`${path}/dashboard`);
  assert.deepEqual([openAlerts.total, nextRelease, projects], [0, null, []]);
  assert.deepEqual(
    errorsByDay.map(({ count }) => count),
    [0, 0, 0, 0, 0, 0, 0],
  );
  assert.equal((await owner.get(`${path}/insights`)).errors.value, 0);
});

test('the next release is the earliest one still to come, with its progress', async (t) => {
  const { owner, path, project } = await startTeam(t);
  const add = (version, targetDate) =>
    owner.post(`/projects/${project.id}/releases`, { version, targetDate });
  await add('3.0.0');
  const next = await add('2.0.0', '2027-04-01');
  const shipped = await add('1.0.0', '2027-03-20');
  await owner.post(`/releases/${shipped.id}`, { changes: { state: 'released' } });
  for (const status of ['todo', 'done']) {
    await owner.post(`/projects/${project.id}/items`, {
      type: 'task',
      title: 'Item',
      status,
      releaseId: next.id,
    });
  }
  const { nextRelease } = await owner.get(`${path}/dashboard`);
  assert.deepEqual([nextRelease.version, nextRelease.progress], ['2.0.0', 50]);
});

test('a day ends at the workspace’s midnight, even a quarter off the hour', async (t) => {
  const server = await startServer(t, { now: '2027-03-09T18:14:59Z' });
  const team = await server.createTeam({ timeZone: 'Asia/Kathmandu' });
  await ingestMany(team, 2);
  server.clock.set('2027-03-09T18:15:00Z');
  await ingestMany(team, 3);
  const { errorsByDay } = await team.owner.get(`${team.path}/dashboard`);
  assert.deepEqual(errorsByDay.slice(-3), [
    { day: '2027-03-08', count: 0 },
    { day: '2027-03-09', count: 2 },
    { day: '2027-03-10', count: 3 },
  ]);
});

test('health lines come worst first, with today against the usual day', async (t) => {
  const team = await startTeam(t);
  const { owner, path, clock } = team;
  await addProject(team, 'Idle');
  const api = await addProject(team, 'API');
  for (const count of [2, 30, 4]) {
    await ingestMany(team, count);
    clock.advance(DAY);
  }
  await ingestMany(team, 11);
  await api.ingest({ message: 'Down', severity: 'critical' });

  const lines = async () =>
    (await owner.get(`${path}/dashboard`)).projects.map((health) => [
      health.name,
      health.worstSeverity,
      health.errorsToday,
      health.usualErrors,
      health.lastEventAt,
    ]);
  assert.deepEqual(await lines(), [
    ['API', 'critical', 1, null, '2027-03-13T10:00:00.000Z'],
    ['Web', 'error', 11, 4, '2027-03-13T10:00:00.000Z'],
    ['Idle', null, 0, null, null],
  ]);
});

test('a project with a monitor that is down comes first', async (t) => {
  const team = await startTeam(t);
  const { owner, path } = team;
  await team.ingest({ message: 'Down', severity: 'critical' });
  const { project } = await addProject(team, 'Jobs');
  const backup = { kind: 'heartbeat', name: 'Nightly backup', intervalMinutes: 60 };
  const { pingUrl } = await owner.post(`/projects/${project.id}/monitors`, backup);
  await team.server.client().post(`${new URL(pingUrl).pathname}/fail`);

  const { projects } = await owner.get(`${path}/dashboard`);
  assert.deepEqual(
    projects.map(({ name, monitorsDown }) => [name, monitorsDown]),
    [
      ['Jobs', 1],
      ['Web', 0],
    ],
  );
});
