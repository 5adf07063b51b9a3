import { setMaxListeners } from 'node:events';
import { STATUS_CODES } from 'node:http';
import { HTTP_CHECK_TIMEOUT } from '../../../rules/monitors.js';
import { cut, oneLine } from '../../../rules/text.js';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { transact } from '../transact.js';
import { lockIfWatched, watchedMonitors } from './records.js';
import { recordResult } from './results.js';

// Enough for a project whose every address hangs to take under a minute.
const AT_ONCE = 50;

const FAILURES = {
  ABORT_ERR: `No answer within ${HTTP_CHECK_TIMEOUT / SECOND} seconds`,
  ECONNREFUSED: 'The connection was refused',
  ECONNRESET: 'The connection was closed without an answer',
  ENOTFOUND: 'The name was not found in DNS',
  EAI_AGAIN: 'DNS did not answer',
  EPROTO: 'The server did not answer in TLS',
  CERT_HAS_EXPIRED: 'The certificate has expired',
};

async function probe({ outbound }, url, signal) {
  const start = performance.now();
  try {
    const { ok, status } = await outbound.request(url, { timeout: HTTP_CHECK_TIMEOUT, signal });
    const detail = `Answered ${status} ${STATUS_CODES[status] ?? ''}`.trim();
    return { ok, detail, durationMs: Math.round(performance.now() - start) };
  } catch (error) {
    const detail = FAILURES[error.code] ?? cut(oneLine(error.message || error.code), 300);
    return { ok: false, detail };
  }
}

/** Records the result of a check of `checked`, unless that was changed or stopped meanwhile. */
export const recordCheck = (ctx, checked, result) =>
  transact(ctx, async (tx) => {
    const monitor = await lockIfWatched(tx, checked);
    if (monitor?.url !== checked.url) return;
    // After a failure, every minute: a long interval should delay neither alert nor recovery.
    const wait = result.ok ? monitor.intervalMinutes * MINUTE : MINUTE;
    await recordResult(tx, monitor, result, { dueAt: tx.clock.now() + wait });
  });

export async function runDueChecks(ctx, signal) {
  const due = await watchedMonitors(ctx)
    .select(['monitors.id', 'projectId', 'url'])
    .where('kind', '=', 'http')
    .where('dueAt', '<=', ctx.clock.now())
    .orderBy('dueAt')
    .execute();
  // Every check in flight listens for the shutdown.
  setMaxListeners(0, signal);
  async function work() {
    while (due.length > 0 && !signal.aborted) {
      const monitor = due.shift();
      const result = await probe(ctx, monitor.url, signal);
      if (!signal.aborted) await recordCheck(ctx, monitor, result);
    }
  }
  const outcomes = await Promise.allSettled(Array.from({ length: AT_ONCE }, work));
  const failed = outcomes.find(({ status }) => status === 'rejected');
  if (failed) throw failed.reason;
}
