import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { startTeam } from '../support/server.js';

export const LOOPBACK_ALLOWED = { WATCHPOST_OUTBOUND_ALLOW: '127.0.0.1' };

/**
 * A webhook's far end. It lists every call in `calls` and the bodies that it accepted in `taken`.
 * Set `status` and `headers` to have it refuse, or to null to have it leave calls in `unanswered`.
 */
export async function startReceiver(t) {
  const receiver = { status: 200, calls: [], taken: [], unanswered: [] };
  const server = createServer(async (request, response) => {
    const raw = await text(request);
    receiver.calls.push({ raw, headers: request.headers, url: request.url });
    if (receiver.status === 200 && raw) receiver.taken.push(JSON.parse(raw));
    if (receiver.status) response.writeHead(receiver.status, receiver.headers).end();
    else receiver.unanswered.push(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  receiver.url = `http://127.0.0.1:${server.address().port}/hook`;
  return receiver;
}

/** Gives a member a channel, and resolves to its receiver with the `channel`. */
async function addReceiver(kind, t, member) {
  const receiver = await startReceiver(t);
  receiver.channel = await member.post('/me/channels', { kind, url: receiver.url });
  return receiver;
}

export const addWebhook = (t, member) => addReceiver('webhook', t, member);
export const addTopic = (t, member) => addReceiver('ntfy', t, member);

/** A team on a still clock. Its `ingest`, `pass` and `jumpTo` end once the outbox has come to rest. */
export async function startPushTeam(t, { env, ...options } = {}) {
  const team = await startTeam(t, { env: { ...LOOPBACK_ALLOWED, ...env }, ...options });
  const { server, clock, owner } = team;
  async function settle() {
    await server.runJob('push');
    await server.runJob('push-attempts');
  }
  const thenSettle =
    (act) =>
    async (...args) => {
      const result = await act(...args);
      await settle();
      return result;
    };
  return {
    ...team,
    settle,
    ingestOnly: team.ingest,
    ingest: thenSettle(team.ingest),
    pass: thenSettle(clock.advance),
    jumpTo: thenSettle(clock.set),
    logOf: async (alertId, member = owner) =>
      (await owner.get(`/alerts/${alertId}/deliveries`)).data.find(
        ({ userId }) => userId === member.id,
      ),
  };
}

/** The same, with a webhook for the owner as `hook`. */
export async function startPagedTeam(t, options) {
  const team = await startPushTeam(t, options);
  return { ...team, hook: await addWebhook(t, team.owner) };
}

export const event = (message, severity = 'error', more) => ({
  message,
  severity,
  fingerprint: message,
  ...more,
});

export const titlesOf = (receiver) => receiver.taken.map(({ title }) => title);
