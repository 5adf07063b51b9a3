// A job that knows nothing of Watchpost: `node scheduledJob.js <dsn> <fail|succeed>`.
import * as Sentry from '@sentry/node';

const [dsn, outcome] = process.argv.slice(2);

Sentry.init({ dsn });
const job = async () => {
  if (outcome === 'fail') throw new Error('No space left on device');
};
await Sentry.withMonitor('nightly-backup', job, {
  schedule: { type: 'crontab', value: '0 3 * * *' },
  timezone: 'Europe/Berlin',
}).catch(() => {});
await Sentry.close(20_000);
