import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { event } from '../push/support.js';
import { startBuildTeam } from '../sourceMaps/support.js';
import { startNoisyTeam } from './support.js';

const NEXT = { inNextRelease: true };
const bug = (release, message = 'Cart is empty') => event(message, 'error', { release });
const [FIRST, SECOND, THIRD, FOURTH] = ['f0', '9c', '3a', '1b'].map((pair) => pair.repeat(20));

test('old releases count and reopen nothing, and any other release is a regression', async (t) => {
  const { send, pass, read, act } = await startNoisyTeam(t);
  for (const release of [FIRST, SECOND, THIRD]) {
    await send(bug(release, 'Another problem'));
    await pass(MINUTE);
  }
  const cases = [
    [['web@1.9.0'], ['web@1.9.0', 'v1.9.0', 'web@1.2.0', 'web@1.9.0-rc.1'], 'web@1.10.0'],
    [['2.0.0', '1.4.0'], ['1.7.0'], '2.0.1'],
    [['app@1.0.0+9'], ['app@1.0.0+8'], 'app@1.0.0+10'],
    [['web@3.0.0'], [], 'api@2.0.0'],
    [[SECOND], [FIRST, SECOND.slice(0, 7), SECOND.toUpperCase()], THIRD],
    [[SECOND], [], FOURTH],
    [['1.0.0'], [], undefined],
  ];
  for (const [index, [seen, old, other]] of cases.entries()) {
    const from = (release) => send(bug(release, `Bug ${index}`));
    let id;
    for (const release of seen) id = await from(release);
    await act(id, 'resolve', NEXT);
    await pass(MINUTE);
    for (const release of old) await from(release);
    const { status, eventCount, oldReleaseEvents } = await read(id);
    assert.deepEqual(
      [index, status, eventCount, oldReleaseEvents],
      [index, 'resolved', seen.length + old.length, old.length],
    );
    await from(other);
    const back = await read(id);
    assert.deepEqual([index, back.status, back.severity], [index, 'open', 'critical']);
  }
});

test('deploys tell the order of commits, and that a lower version came later', async (t) => {
  const { clock, owner, ingest, deploy } = await startBuildTeam(t);
  async function statusAfter(seen, release, meanwhile) {
    const id = await ingest(bug(seen, seen));
    await owner.post(`/alerts/${id}/resolve`, NEXT);
    clock.advance(MINUTE);
    await meanwhile?.();
    await ingest(bug(release, seen));
    return (await owner.get(`/alerts/${id}`)).status;
  }
  await deploy(FIRST.slice(0, 8));
  clock.advance(HOUR);
  assert.equal(await statusAfter(SECOND, FIRST), 'resolved');
  assert.equal(await statusAfter('2.0.0', '1.9.1', () => deploy('1.9.1')), 'open');
});

test('a stale tab stays quiet after any time, until old releases spike', async (t) => {
  const { send, pass, read, act, reasons } = await startNoisyTeam(t);
  const id = await send(bug('1.0.0'));
  await act(id, 'resolve', NEXT);
  await pass(20 * DAY);
  assert.equal(await send({ ...bug('1.0.0'), severity: 'critical' }), id);
  await send(bug('1.0.0'), 49);
  const { status, severity, inNextRelease } = await read(id);
  assert.deepEqual([status, severity, inNextRelease], ['open', 'error', false]);
  assert.deepEqual(reasons(), ['New alert', 'Spiking: 50 in 5 min, usually under 1']);
});

test('in bulk it follows a plain resolve too, and an alert with no release is just resolved', async (t) => {
  const { owner, path, send, read, act } = await startNoisyTeam(t);
  const ids = [await send(bug('1.0.0', 'A')), await send(bug('1.0.0', 'B')), await send(bug())];
  await act(ids[1], 'resolve');
  const resolveAll = () => owner.post(`${path}/alerts/bulk`, { action: 'resolve', ids, ...NEXT });
  assert.deepEqual([(await resolveAll()).changed, (await resolveAll()).changed], [3, 0]);
  const alerts = await Promise.all(ids.map(read));
  assert.deepEqual(
    alerts.map(({ inNextRelease }) => inNextRelease),
    [true, true, false],
  );
  await act(ids[0], 'reopen');
  await act(ids[0], 'resolve');
  await send(bug('1.0.0', 'A'));
  assert.equal((await read(ids[0])).status, 'open');
});
