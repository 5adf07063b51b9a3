import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAiServer } from '../support/aiServer.js';
import { startTeam } from '../support/server.js';

const DRAFT = { title: 'Checkout hangs', description: 'On Safari.', priority: 'P1', labels: [] };

async function start(t, content, env) {
  const ai = await startAiServer(t, content);
  const team = await startTeam(t, { env: { ...ai.env, ...env } });
  return { ai, ...team, draft: (body) => team.owner.send('POST', '/ai/draft', body) };
}

function assertUnavailable({ status, body }) {
  assert.deepEqual([status, body.error.message], [503, 'AI unavailable, fill in manually']);
}

test('only the typed text and the labels reach the model, and nothing is saved', async (t) => {
  const env = { WATCHPOST_AI_MODEL: 'small', WATCHPOST_AI_KEY: 'local-key' };
  const { ai, draft, owner, path, workspace, project } = await start(t, DRAFT, env);
  const { body } = await draft({ text: ' checkout hangs on safari ', labels: ['Payments'] });

  assert.deepEqual(body, DRAFT);
  const [{ url, headers, body: sent }] = ai.requests;
  assert.deepEqual(
    [url, headers.authorization, sent.model],
    ['/v1/chat/completions', 'Bearer local-key', 'small'],
  );
  assert.match(sent.messages[0].content, /\["Payments"\]/);
  assert.deepEqual(sent.messages[1], { role: 'user', content: 'checkout hangs on safari' });
  assert.deepEqual(sent.response_format.json_schema.schema.required, Object.keys(DRAFT));
  for (const secret of [owner.token, owner.id, 'Olive', workspace.id, 'Acme', project.id]) {
    assert.ok(!JSON.stringify(ai.requests).includes(secret), secret);
  }
  assert.deepEqual((await owner.get(`${path}/items`)).data, []);
});

test('an untidy draft is made into one that can be saved', async (t) => {
  const labels = ['payments', 'PAYMENTS', ' ', 'x'.repeat(31), ...'abcdefghijkl'];
  const untidy = {
    title: 'Slow\n'.repeat(50),
    description: ' a\0b ',
    priority: 'p0',
    labels,
    id: 1,
  };
  const { draft, owner, project } = await start(t, untidy);
  const { body } = await draft({ text: 'slow', labels: ['Payments'] });

  assert.deepEqual(body.labels, ['Payments', ...'abcdefghi']);
  const item = await owner.post(`/projects/${project.id}/items`, { type: 'bug', ...body });
  assert.deepEqual([item.title.length, item.priority], [120, 'P0']);
});

test('alerts and metric values are drafted too', async (t) => {
  const alert = { title: 'Payments fail', message: 'In Europe.', severity: 'critical' };
  const { ai, draft } = await start(t, alert);
  assert.deepEqual((await draft({ kind: 'alert', text: 'payments fail' })).body, alert);

  ai.content = {
    name: 'uptime_pct',
    customName: 'Uptime',
    value: 99.9,
    unit: 'percent',
    daysAgo: 1,
  };
  assert.deepEqual((await draft({ kind: 'metric', text: '99.9 up yesterday' })).body, {
    ...ai.content,
    customName: null,
    unit: '%',
  });
  ai.content.value = 999;
  assertUnavailable(await draft({ kind: 'metric', text: '999 up' }));
});

test('every failure of the AI server gives the one message', async (t) => {
  const { ai, draft } = await start(t);
  for (const content of [
    'Sure!',
    '{"title": "Cut o',
    { ...DRAFT, priority: 'high' },
    { ...DRAFT, title: 'x' },
    null,
  ]) {
    ai.content = content;
    assertUnavailable(await draft({ text: 'slow' }));
  }
  Object.assign(ai, { content: DRAFT, status: 503 });
  assertUnavailable(await draft({ text: 'slow' }));
  ai.hangs = true;
  assertUnavailable(await draft({ text: 'slow' }));
  ai.stop();
  assertUnavailable(await draft({ text: 'slow' }));
});

test('one user cannot queue up work for the model', async (t) => {
  const { ai, draft, server } = await start(t, DRAFT);
  const other = await server.signIn('Sam Second');
  ai.hangs = true;
  const drafts = [1, 2, 3].map(() => draft({ text: 'slow' }));
  assert.equal((await Promise.race(drafts)).status, 429);

  ai.hangs = false;
  assert.equal((await other.send('POST', '/ai/draft', { text: 'slow' })).status, 200);
  ai.stop();
  await Promise.all(drafts);
  assertUnavailable(await draft({ text: 'slow' }));
});

test('with no AI server set, it says so, and it needs a session and some text', async (t) => {
  const { server, owner } = await startTeam(t);
  assertUnavailable(await owner.send('POST', '/ai/draft', { text: 'slow', labels: [] }));
  assert.equal((await owner.send('POST', '/ai/draft', { text: '  ' })).status, 400);
  assert.equal((await server.client().send('POST', '/ai/draft', { text: 'slow' })).status, 401);
});
