import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { event } from '../push/support.js';
import { EXTENSION_STACK, reasonOf, startNoisyTeam } from './support.js';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONDAY = Date.parse('2027-03-08T00:00:00Z');

const cart = (release) => event('Cart is empty', 'error', { release });
const coupon = (release) => event('Coupon applied twice', 'error', { release });
const SEARCH = event('Search timed out');
const EXPORT = event('Export row skipped');
const EXTENSION = { message: 'wallet is undefined', stack: EXTENSION_STACK };
const NO_DATABASE = 'connect ECONNREFUSED 10.0.0.5:5432';

test('a bad week pushes each real incident once, and of the rest only the first sight', async (t) => {
  const team = await startNoisyTeam(t, { now: new Date(MONDAY).toISOString() });
  const { clock, source, hook, send, pass, act } = team;
  const pushes = [];
  const ids = {};

  async function flapDisk() {
    const labels = { alertname: 'Disk almost full', severity: 'warning' };
    const startsAt = new Date(clock.now()).toISOString();
    for (const status of ['firing', 'resolved']) {
      await source.post('/ingest/alertmanager', { alerts: [{ status, labels, startsAt }] });
      await pass(2 * MINUTE);
    }
  }

  async function keepUp(minutes, sendSome) {
    for (let minute = 0; minute < minutes; minute += 4) {
      await sendSome();
      await pass(4 * MINUTE);
    }
  }

  const fromEndpoint = (_, index) => ({
    message: NO_DATABASE,
    stack: `Error: ${NO_DATABASE}\n    at endpoint${index} (/srv/api/route${index}.js:8:3)`,
  });

  const story = {
    'Mon 9': async () => (ids.cart = await send(cart('web@2.3.0'), 3)),
    'Mon 12': async () => (ids.coupon = await send(coupon('web@2.3.0'))),
    'Mon 15': async () => {
      for (const id of [ids.cart, ids.coupon]) await act(id, 'resolve', { inNextRelease: true });
    },
    'Wed 12': () => keepUp(24, () => send(SEARCH, 120)),
    'Thu 15': () => send(coupon('web@2.4.0'), 60).then((id) => act(id, 'acknowledge')),
    'Sat 21': () =>
      keepUp(24, async () => {
        await Promise.all(
          Array.from({ length: 40 }, fromEndpoint)
            .flatMap((one) => [one, one])
            .map(team.ingestOnly),
        );
      }),
  };

  for (let hour = 0; hour < 7 * 24; hour += 3) {
    const moment = `${DAYS[Math.floor(hour / 24)]} ${hour % 24}`;
    await pass(MONDAY + hour * HOUR - clock.now());
    await Promise.all([SEARCH, EXTENSION].map(team.ingestOnly));
    if (hour % 24 === 3) await send(EXPORT, 60 + (hour % 7) * 3);
    if (hour % 24 === 6) for (let flap = 0; flap < 3; flap += 1) await flapDisk();
    if (hour > 15 && hour % 24 === 18)
      await send(cart(hour % 48 === 18 ? 'web@2.3.0' : 'web@2.1.0'));
    await story[moment]?.();
    await pass(11 * MINUTE);
    for (const push of hook.taken.splice(0))
      pushes.push(`${moment}: ${push.title}. ${reasonOf(push)}`);
  }

  assert.deepEqual(pushes, [
    'Mon 0: [Error] Search timed out. New alert',
    'Mon 3: [Error] Export row skipped. New alert',
    'Mon 9: [Error] Cart is empty. New alert',
    'Mon 12: [Error] Coupon applied twice. New alert',
    'Wed 12: [Error] Search timed out. Spiking: 121 in 5 min, usually under 1',
    'Thu 15: [Critical] Coupon applied twice. Came back after it was resolved',
    `Sat 21: [Error] ${NO_DATABASE}. New alert`,
  ]);
  assert.equal((await team.read(ids.cart)).oldReleaseEvents, 7);
});
