import * as z from 'zod';
import { monitorEdit, newMonitor } from '../../../rules/monitors.js';
import { notFound, Refusal } from '../../core/errors.js';
import { anyone, inProject, onProjectRecord } from '../../services/access/rules.js';
import { acceptPing, findByToken } from '../../services/monitors/heartbeats.js';
import {
  createMonitor,
  deleteMonitor,
  editMonitor,
  rotatePingUrl,
} from '../../services/monitors/manage.js';
import { listMonitors, monitorView, readMonitor } from '../../services/monitors/records.js';
import { listResults, resultView } from '../../services/monitors/results.js';
import { uptimeOfDay, uptimeOfMonth } from '../../services/monitors/uptime.js';
import { pageOf, wholeList } from '../../services/views.js';
import { FROM_A_SOURCE } from '../plumbing/sourceRoute.js';

const uptimeView = z.object({
  points: z.array(z.number().nullable()),
  overall: z.number().nullable(),
});

const theMonitor = { reply: monitorView, read: (ctx, { id }) => readMonitor(ctx, id) };
const withPingUrl = {
  ...theMonitor,
  reply: monitorView.extend({
    pingUrl: z.string().optional(),
    shownKeyVersion: z.number().optional(),
  }),
};

const toRead = onProjectRecord('monitors', 'read');
const toManage = onProjectRecord('monitors', 'manageProjects');

const assertCallable = ({ outbound }, url) => url && outbound.assertCallable(url);

function pingOf(outcome = '') {
  const word = outcome.toLowerCase();
  if (word === '' || word === '0') return { signal: 'success' };
  if (word === 'start') return { signal: 'start' };
  if (word === 'fail') return { signal: 'failure' };
  if (!/^-?\d{1,10}$/.test(word)) throw notFound('That ending (use /start, /fail or an exit code)');
  return { signal: 'failure', detail: `The job exited with code ${word}` };
}

const pingRoute = (route, summary) => ({
  ...FROM_A_SOURCE,
  route,
  summary,
  access: anyone,
  async handle(ctx, { params }, request) {
    // A link preview must not pass for the job, but a plain `curl` should learn what is wrong.
    if (request.method !== 'POST') {
      const help = 'A ping must be a POST, as with: curl -X POST <url>';
      throw new Refusal(405, 'wrong_method', help, { headers: { allow: 'POST' } });
    }
    const ping = pingOf(params.outcome);
    const heartbeat = await findByToken(ctx, params.token);
    ctx.ingest.admit(heartbeat, 1, 'ping');
    await acceptPing(ctx, heartbeat, ping);
    return { ok: true };
  },
});

export default [
  {
    route: 'GET /projects/:id/monitors',
    summary: 'A project’s monitors, each with its uptime in the last 24 hours',
    access: inProject('read'),
    reply: pageOf(monitorView.extend({ uptime: uptimeView })),
    async read(ctx, { projectId }) {
      const monitors = await listMonitors(ctx, projectId);
      const uptimes = await uptimeOfDay(ctx, monitors);
      return wholeList(monitors.map((monitor, index) => ({ ...monitor, uptime: uptimes[index] })));
    },
  },
  {
    route: 'POST /projects/:id/monitors',
    summary: 'Create a heartbeat or an HTTP check',
    access: inProject('manageProjects'),
    body: newMonitor,
    creates: 'monitors',
    before: (ctx, { body }) => assertCallable(ctx, body.url),
    write: (tx, { projectId, body }) => createMonitor(tx, projectId, body),
    ...withPingUrl,
  },
  { route: 'GET /monitors/:id', summary: 'One monitor', access: toRead, ...theMonitor },
  {
    route: 'GET /monitors/:id/results',
    summary: 'A monitor’s latest results, newest first, and its uptime in the last 30 days',
    access: toRead,
    reply: pageOf(resultView, { uptime: uptimeView }),
    async read(ctx, { id }) {
      const [uptime] = await uptimeOfMonth(ctx, [{ id }]);
      return { ...wholeList(await listResults(ctx, id)), uptime };
    },
  },
  {
    route: 'POST /monitors/:id',
    summary: 'Edit, pause or resume a monitor',
    access: toManage,
    body: monitorEdit,
    before: (ctx, { body }) => assertCallable(ctx, body.changes.url),
    write: (tx, call) => editMonitor(tx, call, call.body),
    ...theMonitor,
  },
  {
    route: 'POST /monitors/:id/rotate',
    summary: 'Replace a heartbeat’s URL',
    access: toManage,
    write: rotatePingUrl,
    ...withPingUrl,
  },
  {
    route: 'DELETE /monitors/:id',
    summary: 'Delete a monitor',
    access: toManage,
    write: deleteMonitor,
  },
  pingRoute('GET|POST /heartbeats/:token', 'Report that a job succeeded'),
  pingRoute('GET|POST /heartbeats/:token/:outcome', 'Report start, fail or an exit code of a job'),
];
