// A program that knows nothing of Watchpost: `node instrumentedShop.js <dsn> <scenario>`.
import { setTimeout as sleep } from 'node:timers/promises';
import * as Sentry from '@sentry/node';

const [dsn, scenario] = process.argv.slice(2);

function charge(order) {
  const cause = new RangeError('postgres://shop:hunter2@db/shop refused');
  throw new Error(`Cannot charge order ${order}`, { cause });
}

const SCENARIOS = {
  async work() {
    Sentry.setUser({ id: 7 });
    Sentry.addBreadcrumb({ category: 'cart', message: 'Checked out' });
    for (const order of [1841, 9022]) {
      try {
        charge(order);
      } catch (error) {
        // Large enough for the SDK to compress it.
        Sentry.captureException(error, { extra: { apiKey: 'abc', log: 'x'.repeat(40_000) } });
      }
    }
    Sentry.captureMessage('Disk 91% full', 'warning');
    await Sentry.startSpan({ name: 'POST /checkout', op: 'http.server' }, () => sleep(30));
    await Sentry.close(20_000);
  },
  crash: () => setImmediate(() => charge(1)),
  async flood() {
    for (const word of ['first', 'second', 'third']) {
      Sentry.captureMessage(word);
      await Sentry.flush(20_000);
    }
    Sentry.startSpan({ name: 'GET /' }, () => {});
    await Sentry.close(20_000);
  },
};

Sentry.init({ dsn, release: 'shop@1.4.2', tracesSampleRate: 1 });
await SCENARIOS[scenario]();
