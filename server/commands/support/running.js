import { systemClock } from '../../core/clock.js';
import { createLog } from '../../core/log.js';
import { readSettings } from '../../core/settings.js';
import { withMigratedEngine } from '../../db/open.js';

export const operatorContext = () => ({
  settings: readSettings(process.env),
  log: createLog('warn'),
});

/** Runs `work(ctx)` on the server's database, whether or not the server is running. */
export function withDatabase(work) {
  const { settings, log } = operatorContext();
  return withMigratedEngine(settings, log, (engine) => {
    const { db } = engine;
    return work({ settings, log, engine, db, clock: systemClock, outages: {}, publish() {} });
  });
}

export const untilStopSignal = (...otherSignals) =>
  new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', ...otherSignals]) process.on(signal, resolve);
  });
