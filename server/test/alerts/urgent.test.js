import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { MINUTE } from '../../../rules/time.js';
import { isUrgent, URGENT } from '../../../rules/urgency.js';
import { startTeam } from '../support/server.js';

async function startWatching(t) {
  const team = await startTeam(t);
  const urgent = (query = '') => team.owner.get(`${team.path}/alerts/urgent${query}`);
  const titles = async (query) => (await urgent(query)).data.map(({ title }) => title);
  return { ...team, urgent, titles };
}

test('what is critical, spiking or regressed and unanswered is urgent, worst first', async (t) => {
  const { server, owner, path, ingest, titles } = await startWatching(t);
  const act = (id, action, body) => owner.post(`/alerts/${id}/${action}`, body);
  const critical = (message, user) => ingest({ message, severity: 'critical', user });
  await ingest({ message: 'Plain' });
  await ingest({ message: 'Spiking' });
  await act(await ingest({ message: 'Regressed', severity: 'warning' }), 'resolve');
  await act(await ingest({ message: 'Risen' }), 'acknowledge');
  await act(await critical('Answered'), 'acknowledge');
  await act(await critical('Muted'), 'mute', { hours: 8 });
  server.clock.advance(60 * MINUTE);
  for (const id of ['a', 'a', 'a']) await critical('One customer', { id });
  for (const id of ['a', 'b']) await critical('Two customers', { id });
  await critical('Risen');
  await ingest({ message: 'Regressed', severity: 'warning' });
  await Promise.all(range(60).map(() => ingest({ message: 'Spiking' })));
  await server.runJob('spikes');

  const expected = ['Two customers', 'One customer', 'Risen', 'Spiking', 'Regressed'];
  assert.deepEqual(await titles(), expected);
  const { data: all } = await owner.get(`${path}/alerts`);
  const byTheAppsRule = all.filter(isUrgent).map(({ title }) => title);
  assert.deepEqual(byTheAppsRule.sort(), expected.toSorted());
});

test('a flood is counted whole, by project, and an archived project is left out', async (t) => {
  const { owner, path, project, ingest, urgent, titles } = await startWatching(t);
  const quiet = await owner.post(`${path}/projects`, { name: 'Quiet' });
  for (const n of range(15))
    await ingest({ message: 'Down', fingerprint: `${n}`, severity: 'critical' });

  const { data, total } = await urgent();
  assert.deepEqual([data.length, total], [URGENT.listed, 15]);
  assert.deepEqual(await titles(`?projectId=${quiet.id}`), []);
  await owner.post(`/projects/${project.id}/archive`);
  assert.equal((await urgent()).total, 0);
});
