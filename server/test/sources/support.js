import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { recentDays } from '../../../rules/days.js';
import { crashFreeByDay, p95ByDay } from '../../services/health/series.js';
import { prepareEvent } from '../../sources/event.js';
import { unpackEvent } from '../../sources/packing.js';
import { startTeam } from '../support/server.js';

export const prepare = (draft) => prepareEvent(draft, { source: 'api', receivedAt: 0 });

/** A draft as it would be read back from the database. */
export function stored(draft) {
  const { body, stack } = prepare(draft);
  return unpackEvent(body, stack?.body);
}

/** An envelope of `[type, payload]` items. */
export const envelope = (items, header = {}) =>
  [header, ...items.flatMap(([type, payload]) => [{ type }, payload])]
    .map((line) => JSON.stringify(line))
    .join('\n');

/** Posts with exactly these headers, chunked unless they give a length, which fetch cannot do. */
export const postRaw = (url, body, headers = {}) =>
  new Promise((resolve, reject) => {
    const call = request(url, { method: 'POST', headers, agent: false }, async (reply) => {
      const answer = JSON.parse(await text(reply));
      resolve({ status: reply.statusCode, headers: reply.headers, body: answer });
    });
    call.on('error', reject).write(body);
    call.end();
  });

/** A team, with ways to send as a Sentry SDK and to see what came of it. */
export async function startSourceTeam(t, options) {
  const team = await startTeam(t, options);
  const { server, owner, project, path, ingestKey, clock } = team;
  const envelopeUrl = `${server.url}/api/1/envelope/?sentry_key=${ingestKey}`;
  const series =
    (read) =>
    (count = 1, timeZone = 'UTC') =>
      read(server.ctx, [project.id], recentDays(clock.now(), timeZone, count));
  return {
    ...team,
    envelopeUrl,
    sendItems: (...items) => postRaw(envelopeUrl, envelope(items)),
    alerts: async () => (await owner.get(`${path}/alerts?limit=200`)).data,
    eventsOf: async (alertId) => (await owner.get(`/alerts/${alertId}/events`)).data,
    crashFree: series(crashFreeByDay),
    p95: series(p95ByDay),
    async refusals() {
      const { refusals } = await owner.get(`/projects/${project.id}/connection`);
      return Object.fromEntries(refusals.map(({ reason, count }) => [reason, count]));
    },
  };
}
