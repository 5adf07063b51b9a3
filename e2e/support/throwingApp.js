// A program that knows nothing of Watchpost: `node throwingApp.js <dsn> <times>`.
import * as Sentry from '@sentry/node';

const [dsn, times] = process.argv.slice(2);

// The SDK drops an error that equals the one before it, so each names another order.
function charge(order) {
  throw new TypeError(`Cannot charge order ${order}`);
}

Sentry.init({ dsn, release: 'shop@1.4.2' });
for (let order = 1; order <= Number(times); order += 1) {
  try {
    charge(order);
  } catch (error) {
    Sentry.captureException(error);
  }
}
await Sentry.close(20_000);
