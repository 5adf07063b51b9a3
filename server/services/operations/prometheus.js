import { SECOND } from '../../../rules/time.js';
import { notFound, unauthorized } from '../../core/errors.js';
import { sha256 } from '../../core/tokens.js';
import { readOpenWrites } from '../../db/openWrites.js';
import { readSize } from '../../db/size.js';
import { readBacklog } from '../delivery/backlog.js';

/** Hashes are compared, so the time that it takes says nothing of the token. */
export function assertMetricsToken({ settings }, token) {
  if (!settings.metricsToken) throw notFound('That route');
  if (sha256(token ?? '') !== sha256(settings.metricsToken)) {
    throw unauthorized('Send WATCHPOST_METRICS_TOKEN as a bearer token');
  }
}

/** Each is `[name, help, value]`. None names a workspace or a project. */
async function readGauges(ctx) {
  const writes = readOpenWrites(ctx);
  const pushes = await readBacklog(ctx);
  return [
    ['events_queued', 'Events waiting to be stored', ctx.ingest.figures().queued],
    ['writes_open', 'Transactions that are waiting or running', writes.count],
    ['oldest_write_seconds', 'The age of the oldest of them', writes.age / SECOND],
    ['push_causes_queued', 'Alerts whose pushes are not yet decided', pushes.causes],
    ['push_deliveries_queued', 'Pushes that a destination has yet to take', pushes.deliveries],
    ['oldest_undelivered_push_seconds', 'The age of the oldest of either', pushes.age / SECOND],
    ['jobs_failing', 'Background jobs whose last run failed', ctx.failingJobs().length],
    ['database_bytes', 'The size of the database', await readSize(ctx.engine)],
    ['memory_bytes', 'Resident memory of this process', process.memoryUsage.rss()],
  ];
}

/** This server's figures as Prometheus reads them: `{contentType, text}`. */
export async function readMetrics(ctx) {
  // Loaded only by a server that is watched, to save memory.
  const { Counter, Gauge, Registry } = await import('prom-client');
  const registry = new Registry();
  const define = (Kind, name, help, labelNames = []) =>
    new Kind({ name: `watchpost_${name}`, help, labelNames, registers: [registry] });

  const { taken, refused } = ctx.ingest.figures();
  define(Counter, 'events_taken_total', 'Events that were accepted').inc(taken);
  const refusals = define(Counter, 'events_refused_total', 'Refusals of sources', ['reason']);
  for (const [reason, count] of Object.entries(refused)) refusals.inc({ reason }, count);
  for (const [name, help, value] of await readGauges(ctx)) define(Gauge, name, help).set(value);
  return { contentType: registry.contentType, text: await registry.metrics() };
}
