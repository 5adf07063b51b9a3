import { buildServer } from '../../app.js';
import { readSettings } from '../../core/settings.js';
import { IN_MEMORY } from '../../db/sqlite/engine.js';
import { createAccount } from '../../services/accounts/profiles.js';
import { createSignInLink } from '../../services/accounts/signInLinks.js';
import { createClient, openSocket } from './client.js';
import { createScratchDatabase } from './database.js';

/** Stands still at `start`, or with no start follows the real time. Either can be moved. */
function createTestClock(start) {
  const base = start ? () => Date.parse(start) : Date.now;
  let offset = 0;
  return {
    now: () => base() + offset,
    advance: (milliseconds) => void (offset += milliseconds),
    set: (time) => void (offset = Date.parse(time) - base()),
  };
}

/**
 * The real server on a free port and a database of its own, both gone when the test ends. Jobs
 * run only when woken or through `runJob`, unless `jobs` is true. `now: null` is the real time.
 * `prepare(env)` may fill the database first.
 */
export async function startServer(
  t,
  { env, now = '2027-03-10T10:00:00Z', jobs = false, log, inMemory = false, prepare } = {},
) {
  const database = await createScratchDatabase();
  const clock = createTestClock(now);
  let running;
  let port = '0';

  const server = {
    clock,
    env: { ...database.env, WATCHPOST_LOG_LEVEL: 'error', ...env },
    async start(options = { jobs }) {
      const settings = readSettings({ ...server.env, WATCHPOST_PORT: port });
      if (inMemory) settings.file = IN_MEMORY;
      running = await buildServer({ settings, clock, log });
      const url = await running.listen();
      port = new URL(url).port;
      Object.assign(server, { url, ctx: running.ctx, routeTable: running.routeTable });
      if (options.jobs) running.scheduler.start();
    },
    async stop() {
      await running?.close();
      running = null;
    },
    async restart() {
      await server.stop();
      await server.start();
    },
    runJob: (name) => running.scheduler.run(name),
    client: (token) => createClient(server.url, token),
    socket: (user) => openSocket(t, server.url, user.token),

    /** A signed-in client with its `id` and `profile`, for a new account or a further device. */
    async signIn(who = 'Olive Owner') {
      const userId = who.id ?? (await createAccount(server.ctx, { displayName: who }));
      const link = await createSignInLink(server.ctx, { userId });
      const { token, profile } = await server.client().post('/auth/link', { token: link.token });
      return { ...server.client(token), id: userId, profile };
    },

    /** A workspace with its `owner`, `project` and key, a way to `ingest`, and `addMember`. */
    async createTeam({ name = 'Acme', projectName = 'Web', owner: givenOwner, ...rest } = {}) {
      const owner = givenOwner ?? (await server.signIn());
      const created = await owner.post('/workspaces', { name, projectName, ...rest });
      const path = `/workspaces/${created.workspace.id}`;
      const source = server.client(created.ingestKey);
      return {
        ...created,
        server,
        owner,
        path,
        source,
        ingest: async (event) => (await source.post('/ingest', event)).alertId,
        async addMember(role = 'developer', displayName = 'Dev Member') {
          const member = await server.signIn(displayName);
          const { token } = await owner.post(`${path}/invites`, { role });
          await member.post(`/invites/${token}/accept`);
          return member;
        },
      };
    },
  };

  t.after(async () => {
    await server.stop();
    await database.remove();
  });
  await prepare?.(server.env);
  await server.start();
  return server;
}

/** A server with one team on it, which is how most tests begin. */
export async function startTeam(t, options) {
  const server = await startServer(t, options);
  return { clock: server.clock, ...(await server.createTeam()) };
}
