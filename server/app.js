import { closeHttp, createHttp } from './api/http.js';
import { createSockets } from './api/sockets.js';
import { systemClock } from './core/clock.js';
import { OperatorError } from './core/errors.js';
import { createLog } from './core/log.js';
import { createOutbound } from './core/outbound.js';
import { localUrl } from './core/settings.js';
import { openDatabase } from './db/open.js';
import { createAnnouncer } from './services/alerts/announcer.js';
import { createSenderLookup } from './services/ingest/keys.js';
import { createIngestQueue } from './services/ingest/queue.js';
import { createSourceMaps } from './services/sourceMaps/sourceMaps.js';
import { createScheduler } from './workers/scheduler.js';

const LISTEN_FAILURES = {
  EADDRINUSE: ({ port }) => `Port ${port} is already in use. Set WATCHPOST_PORT to another`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Set WATCHPOST_PORT to another`,
  other: ({ host }) => `Cannot listen on ${host}. Set WATCHPOST_HOST to an address of this machine`,
};

/** Builds the server from its parts. `ctx` is what every service is handed. */
export async function buildServer({
  settings,
  clock = systemClock,
  log = createLog(settings.logLevel),
}) {
  const engine = await openDatabase(settings, log);
  try {
    return await assemble({ settings, clock, log, engine });
  } catch (error) {
    await engine.db.destroy();
    throw error;
  }
}

async function assemble({ settings, clock, log, engine }) {
  const ctx = {
    settings,
    clock,
    log,
    engine,
    db: engine.db,
    outages: { seen: false },
    outbound: createOutbound(settings.outboundAllow),
  };
  const { http, routeTable } = await createHttp(ctx);
  const sockets = await createSockets(ctx, http.server);
  const announcer = createAnnouncer(ctx, sockets.audienceOf);
  const scheduler = await createScheduler(ctx);
  Object.assign(ctx, {
    publish: sockets.publish,
    recheckSockets: sockets.recheckAccess,
    announceAlerts: announcer.announce,
    findSender: createSenderLookup(ctx),
    ingest: createIngestQueue(ctx),
    sourceMaps: createSourceMaps(ctx),
    wake: scheduler.wake,
    failingJobs: scheduler.failing,
  });

  async function listen() {
    const { host, port } = settings;
    try {
      await http.listen({ host, port, listenTextResolver: () => 'listening' });
    } catch (error) {
      if (!error.syscall) throw error;
      throw new OperatorError((LISTEN_FAILURES[error.code] ?? LISTEN_FAILURES.other)(settings));
    }
    const url = localUrl(host, http.server.address().port);
    // Port 0 asks for any free port, which is known only now.
    if (settings.publicUrl === localUrl(host, 0)) settings.publicUrl = url;
    return url;
  }

  async function close() {
    sockets.dropConnections();
    await closeHttp(http);
    await ctx.ingest.stop();
    await ctx.sourceMaps.stop();
    await scheduler.stop();
    announcer.stop();
    await sockets.leaveCluster();
    await engine.db.destroy();
  }

  return { ctx, http, routeTable, scheduler, listen, close };
}
