import { startTeam } from '../support/server.js';

export const stackIn = (...frames) =>
  ['Error: failed', ...frames.map(([name, file]) => `    at ${name} (${file}:3:9)`)].join('\n');

/** A team, with ways to read an alert, to list titles by a query, and to send as Sentry's SDKs do. */
export async function startImpactTeam(t, options) {
  const team = await startTeam(t, options);
  const { owner, path, server, ingestKey } = team;
  const list = (query) => owner.get(`${path}/alerts?${new URLSearchParams(query)}`);
  return {
    ...team,
    list,
    read: (id) => owner.get(`/alerts/${id}`),
    titles: async (query) => (await list(query)).data.map(({ title }) => title).sort(),
    sendSentry: (event) => server.client().post(`/api/1/store/?sentry_key=${ingestKey}`, event),
  };
}
