import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localTimeOf } from '../../rules/onCall.js';
import { MINUTE } from '../../rules/time.js';
import { startRotaTeam } from '../test/onCall/support.js';
import { event } from '../test/push/support.js';
import { serveProcess } from '../test/support/process.js';
import { startServer } from '../test/support/server.js';
import { eventually } from '../test/support/waiting.js';

const OUTAGE = event('Database down', 'critical');

test('with two servers, each step of an escalation and each handover happens once', async (t) => {
  const { server, ingest, heard, ana, cy } = await startRotaTeam(t);
  const other = await startServer(t, { env: server.env });
  await ana.post('/me/notifications', { reminders: false });
  async function passOnBoth(minutes) {
    for (const { clock } of [server, other]) clock.advance(minutes * MINUTE);
    for (const job of ['push', 'push-attempts'])
      await Promise.all([server, other].map((one) => one.runJob(job)));
    return heard();
  }

  const id = await ingest(OUTAGE);
  assert.deepEqual(
    [heard(), await passOnBoth(5), await passOnBoth(5)],
    [['ana'], ['ben'], ['owner', 'cy']],
  );
  await cy.post(`/alerts/${id}/acknowledge`);
  assert.deepEqual(await passOnBoth(5 * 24 * 60), ['ben']);
  await other.stop();
});

test('an escalation outlives a server that is killed', async (t) => {
  const team = await startRotaTeam(t, { now: null });
  const { server, owner, path, ana, ben, cy, heard } = team;
  await owner.delete(`${path}/rota`);
  await team.setRota([ana, ben, cy], {
    timeZone: 'UTC',
    firstHandover: localTimeOf(Date.now(), 'UTC'),
  });
  await server.stop();
  const doomed = await serveProcess(t, server.env);

  const { alertId } = await doomed.client(team.ingestKey).post('/ingest', OUTAGE);
  await eventually(async () => {
    const { data } = await doomed.client(ana.token).get(`/alerts/${alertId}/deliveries`);
    assert.equal(data[0]?.state, 'sent');
  });
  await doomed.kill();
  assert.deepEqual(heard(), ['ana']);
  await server.start();
  await team.pass(5 * MINUTE);

  assert.deepEqual(heard(), ['ben']);
});
