import { systemClock } from '../../core/clock.js';
import { createLog } from '../../core/log.js';
import { readSettings } from '../../core/settings.js';
import { openDatabase } from '../../db/open.js';

/** Runs `work(ctx)` on the server's database, whether or not the server is running. */
export async function withDatabase(work) {
  const settings = readSettings(process.env);
  const log = createLog('warn');
  const engine = await openDatabase(settings, log);
  try {
    return await work({
      settings,
      log,
      engine,
      db: engine.db,
      clock: systemClock,
      outages: {},
      publish() {},
    });
  } finally {
    await engine.db.destroy();
  }
}

export const untilStopSignal = (...otherSignals) =>
  new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', ...otherSignals]) process.on(signal, resolve);
  });
