import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { MINUTE } from '../../../rules/time.js';
import { CHECKS_AT_ONCE, chooseChecks } from '../../services/monitors/checkTurns.js';
import { eventually } from '../support/waiting.js';
import { answering, startSite, startWatching } from './support.js';

const checksOf = (workspaceId, count) => range(count).map(() => ({ workspaceId }));
const sharesOf = (checks) => countBy(checks, ({ workspaceId }) => workspaceId);

test('workspaces share the places for checks, and each is assured of a few', () => {
  const due = ['a', 'b', 'c', 'd', 'e'].flatMap((id) => checksOf(id, 1000));
  const started = chooseChecks(due, []);
  assert.deepEqual(sharesOf(started), { a: 40, b: 40, c: 40, d: 40, e: 40 });
  assert.deepEqual(sharesOf(chooseChecks([...due, ...checksOf('f', 9)], started)), { f: 5 });
  assert.deepEqual(sharesOf(chooseChecks(checksOf('a', 1000), checksOf('a', 48))), { a: 2 });
});

test('a dead site alerts while another workspace’s checks all hang', async (t) => {
  const hanging = await startSite(t, () => {});
  const dead = await startSite(t, answering(503));
  const env = { WATCHPOST_OUTBOUND_ALLOW: `127.0.0.1:${hanging.port},127.0.0.1:${dead.port}` };
  const { server, clock, create, alerts, read } = await startWatching(t, { env });
  const other = await server.createTeam();
  const { wake } = server.ctx;
  server.ctx.wake = () => {};
  for (const n of range(CHECKS_AT_ONCE.workspace + 10)) {
    const check = { kind: 'http', name: `Site ${n}`, url: hanging.url };
    await other.owner.post(`/projects/${other.project.id}/monitors`, check);
  }
  server.ctx.wake = wake;
  wake('http-checks');
  await eventually(() => assert.ok(hanging.requests.length >= CHECKS_AT_ONCE.workspace));

  const check = await create({ kind: 'http', name: 'Shop', url: dead.url, failuresToAlert: 2 });
  await eventually(async () => assert.equal((await read(check)).failures, 1));
  clock.advance(MINUTE);
  await eventually(async () => assert.equal((await alerts())[0]?.title, 'Shop is down'));

  const { data } = await other.owner.get(`/projects/${other.project.id}/monitors`);
  assert.equal(dead.requests.length, 2);
  assert.ok(data.some(({ failures }) => failures === 0));
});
