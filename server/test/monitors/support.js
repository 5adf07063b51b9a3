import { once } from 'node:events';
import { createServer } from 'node:http';
import { MINUTE } from '../../../rules/time.js';
import { startTeam } from '../support/server.js';

/** A loopback server that answers with `site.answer(request, response)` and lists what it was asked. */
export async function startSite(t, answer = (_request, response) => response.end()) {
  const site = { answer, requests: [] };
  const server = createServer((request, response) => {
    site.requests.push(request.url);
    site.answer(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  function close() {
    server.close();
    server.closeAllConnections();
  }
  t.after(close);
  return Object.assign(site, { port, url: `http://127.0.0.1:${port}`, close });
}

export const answering = (status, headers) => (_request, response) =>
  response.writeHead(status, headers).end();

/** A team whose server lives through each minute that `pass` lets go by, as a running one does. */
export async function startWatching(t, options) {
  const team = await startTeam(t, options);
  const { server, clock, owner, project, path } = team;
  const monitorsPath = `/projects/${project.id}/monitors`;
  await server.runJob('monitors');
  return {
    ...team,
    monitorsPath,
    create: (fields) => owner.post(monitorsPath, fields),
    read: ({ id }) => owner.get(`/monitors/${id}`),
    edit: ({ id }, changes) => owner.post(`/monitors/${id}`, { changes }),
    ping: ({ pingUrl }, ending = '') =>
      server.client().send('POST', new URL(pingUrl).pathname + ending),
    alerts: async () => (await owner.get(`${path}/alerts`)).data,
    async pass(minutes) {
      for (let passed = 0; passed < minutes; passed += 1) {
        clock.advance(MINUTE);
        await server.runJob('monitors');
        await server.runJob('http-checks');
      }
    },
  };
}

export const summaryOf = ({ status, severity, eventCount }) => [status, severity, eventCount];
