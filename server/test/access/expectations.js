// What the product promises, written apart from the routes so that a wrong rule cannot agree with
// itself. A new route or table fails the walk until it is accounted for here.

/** Routes that need no session and no ingest key. Those with a token check that themselves. */
export const OPEN_ROUTES = [
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /health',
  'GET /metrics',
  'GET /openapi.json',
  'GET /auth/options',
  'GET /auth/google/return',
  'POST /auth/google/start',
  'POST /auth/google',
  'POST /auth/invite',
  'POST /auth/link',
  'POST /auth/link/preview',
  'GET /invites/:token/preview',
  'GET /heartbeats/:token',
  'GET /heartbeats/:token/:outcome',
  'POST /heartbeats/:token',
  'POST /heartbeats/:token/:outcome',
  'GET /calendars/:token/on-call.ics',
  'POST /push/acknowledge/:token',
];

/** Every other route of a workspace is open to all three roles. */
export const OWNER_ONLY = [
  'POST /workspaces/:id',
  'DELETE /workspaces/:id',
  'GET /workspaces/:id/export',
  'POST /workspaces/:id/erasures',
  'GET /erasures/:id',
  'POST /erasures/:id/confirm',
  'GET /workspaces/:id/invites',
  'POST /workspaces/:id/invites',
  'DELETE /invites/:id',
  'POST /workspaces/:id/members/:userId',
  'DELETE /workspaces/:id/members/:userId',
  'POST /workspaces/:id/transfer',
  'GET /workspaces/:id/channels',
  'POST /workspaces/:id/channels',
  'POST /channels/:id',
  'POST /channels/:id/test',
  'DELETE /channels/:id',
  'POST /workspaces/:id/rota',
  'DELETE /workspaces/:id/rota',
  'POST /workspaces/:id/projects',
  'POST /projects/:id',
  'DELETE /projects/:id',
  'POST /projects/:id/archive',
  'POST /projects/:id/restore',
  'POST /projects/:id/rotate-key',
  'POST /projects/:id/end-old-keys',
  'GET /projects/:id/deploy-tokens',
  'POST /projects/:id/deploy-tokens',
  'DELETE /deploy-tokens/:id',
  'POST /projects/:id/monitors',
  'POST /monitors/:id',
  'POST /monitors/:id/rotate',
  'DELETE /monitors/:id',
  'DELETE /alerts/:id',
  'POST /workspaces/:id/alerts/deletion',
];

/** Refused to a teammate who is neither the record's author nor the owner, with a valid body. */
export const AUTHOR_ONLY = {
  'POST /comments/:id': { changes: { body: 'Reworded' } },
  'DELETE /comments/:id': undefined,
  'DELETE /alert-notes/:id': undefined,
  'DELETE /items/:id': undefined,
  'DELETE /reports/:id': undefined,
};

/** The only writes that an archived project takes. */
export const EVEN_IF_ARCHIVED = [
  'DELETE /deploy-tokens/:id',
  'DELETE /projects/:id',
  'POST /projects/:id/archive',
  'POST /projects/:id/restore',
  'POST /projects/:id/rotate-key',
  'POST /projects/:id/end-old-keys',
];

/** In the text of every record below, so that a leak can be searched for. */
export const SECRET = 'Confidential';

let serial = 0;

const inProject = (kind, fields) => (team, author) =>
  author.post(`/projects/${team.project.id}/${kind}`, fields(++serial));

const alert = async (team) => ({
  id: await team.ingest({ message: SECRET, environment: SECRET, fingerprint: `f${++serial}` }),
});

const item = inProject('items', () => ({ type: 'bug', title: SECRET, labels: [SECRET] }));

/** By table: makes a record of a project, by `author` where a member may. */
export const PROJECT_RECORDS = {
  projects: (team) => team.project,
  alerts: alert,
  alert_history: async (team, author) =>
    author.post(`/alerts/${(await alert(team)).id}/notes`, { body: SECRET }),
  items: item,
  comments: async (team, author) =>
    author.post(`/items/${(await item(team, author)).id}/comments`, { body: SECRET }),
  releases: inProject('releases', (n) => ({ version: `1.0.${n}-${SECRET}` })),
  metric_points: inProject('metrics', (n) => ({
    name: 'custom',
    customName: `${SECRET} ${n}`,
    value: 1,
    day: '2027-03-10',
  })),
  deploy_tokens: (team) => inProject('deploy-tokens', () => ({ name: SECRET }))(team, team.owner),
  monitors: (team) =>
    inProject('monitors', (n) => ({
      kind: 'heartbeat',
      name: `${SECRET} ${n}`,
      intervalMinutes: 60,
    }))(team, team.owner),
};

export const RECORDS = {
  ...PROJECT_RECORDS,
  workspaces: (team) => team.workspace,
  invites: ({ owner, path }) => owner.post(`${path}/invites`, { role: 'qa' }),
  rota_overrides: ({ path }, author) =>
    author.post(`${path}/rota/overrides`, {
      userId: author.id,
      from: '2027-03-11T00:00Z',
      to: '2027-03-12T00:00Z',
    }),
  // Its address is this test's own server, which answers 404.
  team_channels: ({ owner, path, server }) =>
    owner.post(`${path}/channels`, { kind: 'chat', url: `${server.url}/hook/${++serial}` }),
  reports: ({ path }, author) => author.post(`${path}/reports`, { periodDays: 7 }),
  erasures: ({ owner, path }) =>
    owner.post(`${path}/erasures`, { identifier: 'someone@example.com' }),
};

/** By the start of the route: makes a record that belongs to one person. */
export const OWN_RECORDS = {
  '/me/sessions/:id': async (user) => (await user.get('/me/sessions')).data[0],
  // Its address is this test's own server, which answers 404.
  '/me/channels/:id': (user, server) =>
    user.post('/me/channels', { kind: 'webhook', url: `${server.url}/hook` }),
};
