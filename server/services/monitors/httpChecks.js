import { EventEmitter, once, setMaxListeners } from 'node:events';
import { STATUS_CODES } from 'node:http';
import { HTTP_CHECK_TIMEOUT } from '../../../rules/monitors.js';
import { cut, oneLine } from '../../../rules/text.js';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { transact } from '../transact.js';
import { chooseChecks } from './checkTurns.js';
import { lockIfWatched, watchedMonitors } from './records.js';
import { recordResult } from './results.js';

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

const readDue = (ctx) =>
  watchedMonitors(ctx)
    .select(['monitors.id', 'monitors.workspaceId', 'projectId', 'url'])
    .where('kind', '=', 'http')
    .where('dueAt', '<=', ctx.clock.now())
    .orderBy('dueAt')
    .execute();

/**
 * Makes checks until none is due or under way. It looks for newly due ones every second, since a
 * run may last for as long as some sites hang.
 */
export async function runDueChecks(ctx, signal, reportWell) {
  const underWay = new Map();
  const failures = [];
  const changes = new EventEmitter();
  let due = new Set();
  let isStale = true;
  const ticker = setInterval(() => {
    isStale = true;
    changes.emit('change');
  }, SECOND);
  // Every check in flight listens for the shutdown.
  setMaxListeners(0, signal);

  async function check(monitor) {
    const result = await probe(ctx, monitor.url, signal);
    if (!signal.aborted)
      await recordCheck(ctx, monitor, result).catch((error) => failures.push(error));
    underWay.delete(monitor);
    changes.emit('change');
  }

  async function refresh() {
    isStale = false;
    // Taken first: a check that ends during the read may still be read as due.
    const taken = new Set([...underWay.keys()].map(({ id }) => id));
    due = new Set((await readDue(ctx)).filter(({ id }) => !taken.has(id)));
    reportWell();
  }

  try {
    while (!signal.aborted && failures.length === 0) {
      if (isStale) await refresh();
      for (const monitor of chooseChecks([...due], [...underWay.keys()])) {
        due.delete(monitor);
        underWay.set(monitor, check(monitor));
      }
      if (underWay.size === 0) break;
      await once(changes, 'change');
    }
  } finally {
    clearInterval(ticker);
    await Promise.all(underWay.values());
  }
  if (failures.length > 0) throw failures[0];
}
