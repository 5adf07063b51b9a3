import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/waiting.js';
import { answering, startSite, startWatching, summaryOf } from './support.js';

async function start(t, fields) {
  const site = await startSite(t);
  const env = { WATCHPOST_OUTBOUND_ALLOW: `127.0.0.1:${site.port}` };
  const team = await startWatching(t, { env });
  const check = await team.create({ kind: 'http', name: 'Shop', url: `${site.url}/up`, ...fields });
  await team.server.runJob('http-checks');
  const latest = async () => (await team.owner.get(`/monitors/${check.id}/results`)).data[0];
  return { ...team, site, check, latest };
}

test('three failures in a row alert, fewer do not, and a success resolves', async (t) => {
  const { site, check, read, pass, alerts } = await start(t);
  assert.equal((await read(check)).state, 'up');
  for (const [status, minutes] of [
    [500, 2],
    [204, 1],
    [503, 2],
  ]) {
    site.answer = answering(status);
    await pass(minutes);
  }
  assert.deepEqual(await alerts(), []);

  await pass(3);
  const [alert] = await alerts();
  assert.deepEqual(
    [alert.title, alert.message, ...summaryOf(alert)],
    ['Shop is down', `Answered 503 Service Unavailable: ${site.url}/up`, 'open', 'error', 1],
  );
  site.answer = answering(200);
  await pass(1);
  assert.equal((await alerts())[0].status, 'resolved');
});

test('a check keeps its interval while up, and is made every minute while failing', async (t) => {
  const { site, pass } = await start(t, { intervalMinutes: 5 });
  await pass(4);
  assert.equal(site.requests.length, 1);
  site.answer = answering(500);
  await pass(3);
  assert.equal(site.requests.length, 4);
});

test('a site that is gone says so', async (t) => {
  const { site, pass, latest } = await start(t);
  site.close();
  await pass(1);
  assert.equal((await latest()).detail, 'The connection was refused');
});

test('an address that is not allowed is refused, typed or reached by a redirect', async (t) => {
  const { owner, monitorsPath, site, check, pass, latest } = await start(t);
  const inner = await startSite(t);
  for (const refused of [
    await owner.send('POST', monitorsPath, { kind: 'http', name: 'Inner', url: inner.url }),
    await owner.send('POST', `/monitors/${check.id}`, {
      changes: { url: `localhost:${inner.port}` },
    }),
  ]) {
    assert.equal(refused.status, 400);
    assert.match(refused.body.error.message, /WATCHPOST_OUTBOUND_ALLOW/);
  }

  site.answer = answering(302, { location: inner.url });
  await pass(1);
  assert.match((await latest()).detail, /127\.0\.0\.1 is a private address/);
  assert.deepEqual(inner.requests, []);
});

test('a paused check and one of an archived project call nothing', async (t) => {
  const { owner, project, site, check, edit, pass } = await start(t);
  await edit(check, { paused: true });
  await pass(2);
  assert.equal(site.requests.length, 1);

  await edit(check, { paused: false });
  await pass(1);
  const calls = site.requests.length;
  assert.ok(calls > 1);
  await owner.post(`/projects/${project.id}/archive`);
  await pass(2);
  assert.equal(site.requests.length, calls);
});

test('a check that our own shutdown cuts short is no failure', async (t) => {
  const { server, site, check, read, pass } = await start(t, { failuresToAlert: 1 });
  site.answer = () => {};
  const round = pass(1);
  await eventually(() => assert.equal(site.requests.length, 2));
  await server.restart();
  await round;
  assert.equal((await read(check)).state, 'up');
});
