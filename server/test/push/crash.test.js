import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createFirstTeam, scratchSettings, serveProcess } from '../support/process.js';
import { eventually } from '../support/waiting.js';
import { addWebhook, event, LOOPBACK_ALLOWED, titlesOf } from './support.js';

const DIES_AFTER_COMMIT = fileURLToPath(new URL('dieAfterCommit.js', import.meta.url));

async function startPagedProcess(t) {
  const env = { ...(await scratchSettings(t)), ...LOOPBACK_ALLOWED };
  const server = await serveProcess(t, env);
  const team = await createFirstTeam(server);
  return { ...team, env, server, hook: await addWebhook(t, server.client(team.token)) };
}

/** A shutdown ends every send, so what has arrived by then is all that will. */
async function assertOnePushAfterRestart(t, { env, hook }) {
  const server = await serveProcess(t, env);
  await eventually(() => assert.notEqual(hook.taken.length, 0), 60_000);
  await server.kill('SIGTERM');
  assert.deepEqual(titlesOf(hook), ['[Critical] Database down']);
}

test('killing the server between commit and send loses nothing', async (t) => {
  const team = await startPagedProcess(t);
  await team.server.kill();
  const doomed = await serveProcess(t, team.env, { cli: DIES_AFTER_COMMIT });
  await assert.rejects(
    doomed.client(team.ingestKey).post('/ingest', event('Database down', 'critical')),
    /fetch failed/,
  );
  assert.deepEqual(team.hook.calls, []);
  await assertOnePushAfterRestart(t, team);
});

test('killing the server in the middle of a send loses nothing', async (t) => {
  const team = await startPagedProcess(t);
  team.hook.status = null;
  await team.server.client(team.ingestKey).post('/ingest', event('Database down', 'critical'));
  await eventually(() => assert.equal(team.hook.calls.length, 1));
  await team.server.kill();
  team.hook.status = 200;
  await assertOnePushAfterRestart(t, team);
});
