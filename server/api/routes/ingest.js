import * as z from 'zod';
import { INGEST } from '../../../rules/limits.js';
import { autoPoint } from '../../../rules/metrics.js';
import { SEVERITIES } from '../../../rules/severity.js';
import { transactAsSender } from '../../services/ingest/keys.js';
import { pointView, saveAutoPoint } from '../../services/metrics/points.js';
import { pageOf, wholeList } from '../../services/views.js';
import { readMetricPoints } from '../../sources/metrics.js';
import { sourceRoute } from '../plumbing/sourceRoute.js';

// For /openapi.json only. A field of another shape is repaired, not refused.
const usualEvent = z
  .object({
    title: z.string(),
    severity: z.enum(SEVERITIES),
    fingerprint: z.union([z.string(), z.array(z.string())]),
    environment: z.string(),
    stack: z.string(),
    release: z.string(),
    timestamp: z.iso.datetime({ offset: true }),
    eventId: z.string(),
    status: z.literal('resolved'),
    tags: z.record(z.string(), z.string()),
    user: z
      .looseObject({ id: z.string(), email: z.string(), name: z.string(), ip: z.string() })
      .partial(),
    payload: z.record(z.string(), z.unknown()),
  })
  .partial()
  .extend({ message: z.string() });

export default [
  sourceRoute({
    route: 'POST /ingest',
    summary: 'Send an event, or report its recovery',
    body: usualEvent,
    async receive(ctx, sender, { read, headers }) {
      ctx.ingest.admit(sender);
      const bytes = await read(INGEST.eventBytes);
      const idempotencyKey = headers['idempotency-key'];
      const event = await ctx.ingest.prepare(sender, {
        source: 'api',
        bytes,
        idempotencyKey,
        receivedAt: ctx.clock.now(),
      });
      return { alertId: await ctx.ingest.submit(sender, event) };
    },
  }),
  sourceRoute({
    route: 'POST /ingest/metrics',
    summary: "Send a metric's value for a day, or a list of them",
    body: z.union([autoPoint, z.array(autoPoint)]),
    reply: pageOf(pointView),
    async receive(ctx, sender, { read }) {
      const points = readMetricPoints(await read(INGEST.eventBytes));
      ctx.ingest.admit(sender, points.length, 'metric');
      const { workspaceId, projectId } = sender;
      return transactAsSender(ctx, sender, async (tx) => {
        const saved = [];
        for (const point of points) {
          saved.push(await saveAutoPoint(tx, { ...point, workspaceId, projectId }));
        }
        return wholeList(saved);
      });
    },
  }),
];
