import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { ALLOWANCES } from '../../rules/allowances.js';
import { DAY } from '../../rules/time.js';
import { listRefusals } from '../services/ingest/refusals.js';
import { startAiServer } from './support/aiServer.js';
import { startTeam } from './support/server.js';

const refusalsOf = ({ server, project }) => listRefusals(server.ctx, project.id);

function checkIn({ server, ingestKey }, slugs, status = 'ok') {
  const items = slugs.flatMap((slug) => [{ type: 'check_in' }, { monitor_slug: slug, status }]);
  const envelope = [{}, ...items].map((line) => JSON.stringify(line)).join('\n');
  return server.client().send('POST', `/api/1/envelope/?sentry_key=${ingestKey}`, envelope);
}

test('a key’s monitors leave the owner’s allowance alone, and each refusal is counted', async (t) => {
  const team = await startTeam(t);
  const { owner, project, path } = team;
  await checkIn(
    team,
    range(ALLOWANCES.monitorsFromCheckIns + 50).map((n) => `junk-${n}`),
  );
  const refused = await checkIn(team, ['nightly-backup'], 'error');
  assert.equal(refused.status, 409);
  assert.match(refused.body.error.message, /at most 200 monitors/);
  assert.deepEqual(await refusalsOf(team), [{ reason: 'over_limit', count: 51 }]);

  const heartbeat = { kind: 'heartbeat', name: 'Nightly backup', intervalMinutes: 60 };
  await owner.post(`/projects/${project.id}/monitors`, heartbeat);
  assert.equal((await checkIn(team, ['nightly-backup'], 'error')).status, 200);
  assert.equal((await owner.get(`${path}/alerts`)).data.length, 1);
});

test('a check-in that cannot be read is counted too', async (t) => {
  const team = await startTeam(t);
  assert.equal((await checkIn(team, [undefined])).status, 200);
  assert.deepEqual(await refusalsOf(team), [{ reason: 'invalid', count: 1 }]);
});

test('past a key’s allowance of metric names, known names and members still work', async (t) => {
  const team = await startTeam(t);
  const { source, owner, project } = team;
  const point = (customName) => ({ name: 'custom', customName, value: 1 });
  for (const start of range(0, ALLOWANCES.metricNames, 100)) {
    await source.post(
      '/ingest/metrics',
      range(start, start + 100).map((n) => point(`Name ${n}`)),
    );
  }

  const refused = await source.send('POST', '/ingest/metrics', point('One more'));
  assert.equal(refused.status, 409);
  assert.match(refused.body.error.message, /at most 200 custom metrics/);
  assert.deepEqual(await refusalsOf(team), [{ reason: 'over_limit', count: 1 }]);
  const taken = await source.post('/ingest/metrics', [
    { ...point('NAME 7'), day: '2027-03-09' },
    { name: 'uptime_pct', value: 99 },
  ]);
  assert.equal(taken.data.length, 2);
  await owner.post(`/projects/${project.id}/metrics`, { ...point('One more'), day: '2027-03-10' });
});

test('racing creates stop at the allowance of workspaces, and deleting one makes room', async (t) => {
  const { owner, path } = await startTeam(t);
  const create = () => owner.send('POST', '/workspaces', { name: 'More', projectName: 'Web' });

  const replies = await Promise.all(range(ALLOWANCES.ownedWorkspaces + 2).map(create));

  const refused = replies.filter(({ status }) => status === 409);
  assert.equal(refused.length, 3);
  assert.match(refused[0].body.error.message, /at most 20 workspaces/);
  await owner.delete(path);
  assert.equal((await create()).status, 200);
});

test('a person’s drafts for a day run out, across a restart, and others’ do not', async (t) => {
  const ai = await startAiServer(t, {
    title: 'Checkout hangs',
    description: '',
    priority: 'P1',
    labels: [],
  });
  const { server, clock, owner, addMember } = await startTeam(t, { env: ai.env });
  const draft = (user) => user.send('POST', '/ai/draft', { text: 'Checkout hangs' });
  for (let made = 0; made < ALLOWANCES.draftsADay; made += 1) await draft(owner);
  await server.restart();

  const refused = await draft(owner);
  assert.deepEqual([refused.status, ai.requests.length], [429, ALLOWANCES.draftsADay]);
  assert.match(refused.body.error.message, /200 drafts.*14 hours/);
  assert.equal((await draft(await addMember())).status, 200);
  clock.advance(DAY);
  assert.equal((await draft(owner)).status, 200);
});
