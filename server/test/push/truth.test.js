import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../rules/time.js';
import { startRotaTeam } from '../onCall/support.js';
import { event, startPagedTeam, startPushTeam } from './support.js';

test('the delivery log keeps each cause’s deliveries with that cause', async (t) => {
  const { owner, ingest, pass, logOf } = await startPagedTeam(t);
  const statesOf = ({ cause, deliveries }) => [cause, ...deliveries.map(({ state }) => state)];
  async function causes(id) {
    const entry = await logOf(id);
    return [entry.state, ...[entry, ...entry.earlier].map(statesOf)];
  }
  const id = await ingest(event('Disk full'));
  await pass(MINUTE);
  await ingest(event('Disk full', 'critical'));
  assert.deepEqual(await causes(id), ['waiting', ['rise'], ['new', 'sent']]);
  for (let n = 0; n < 2; n += 1) await pass(10 * MINUTE);
  assert.deepEqual(await causes(id), ['sent', ['rise', 'sent'], ['new', 'sent']]);
  await owner.post(`/alerts/${id}/resolve`);
  await ingest(event('Disk full'));
  await pass(MINUTE);
  await owner.post(`/alerts/${id}/acknowledge`);
  assert.deepEqual(await causes(id), [
    'skipped',
    ['regression'],
    ['rise', 'sent'],
    ['new', 'sent'],
  ]);
});

test('on call, an untried channel is called so and still paged, and projects that are off count', async (t) => {
  const { owner, ana, ben, cy, setRota, ingest, heard, path, project } = await startRotaTeam(t);
  await cy.post(`${path}/opt-outs`, { skippedProjectIds: [project.id] });
  await setRota([ana, ben, cy]);
  await ingest(event('Disk full'));
  heard();
  await ana.delete(`/me/channels/${ana.hook.channel.id}`);
  const reach = async () => {
    const all = (await owner.get(`${path}/on-call`)).reach;
    return [ana, ben, cy].map(({ id }) => all[id]);
  };
  assert.deepEqual(await reach(), ['never', 'untried', 'never']);
  await ingest(event('Queue stuck'));
  assert.deepEqual([heard(), await reach()], [['ben'], ['never', 'always', 'never']]);
});

test('a topic in one tap needs the operator’s setting, and says so', async (t) => {
  const { owner } = await startPushTeam(t);
  const { status, body } = await owner.send('POST', '/me/notifications/ntfy');
  assert.equal(status, 409);
  assert.match(body.error.message, /WATCHPOST_NTFY_URL/);
});
