import * as z from 'zod';
import { inProject } from '../../services/access/rules.js';
import { connectionView, readConnection, sendTestEvent } from '../../services/ingest/connection.js';

export default [
  {
    route: 'GET /projects/:id/connection',
    summary: "A project's last event, and what its sources were refused",
    access: inProject('read'),
    reply: connectionView,
    read: (ctx, { id }) => readConnection(ctx, id),
  },
  {
    route: 'POST /projects/:id/test-event',
    summary: 'Send a test event, with no ingest key',
    access: inProject('triage'),
    reply: z.object({ alertId: z.string() }),
    handle: (ctx, { id }, { headers }) => sendTestEvent(ctx, id, headers['idempotency-key']),
  },
];
