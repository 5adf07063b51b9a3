import { INGEST } from '../../../rules/limits.js';
import { unavailable } from '../../core/errors.js';
import { pace } from '../../core/pacing.js';
import { readWebhook } from '../../sources/alertmanager.js';
import { prepareEvent } from '../../sources/event.js';
import { parseUnlessBroad } from '../../sources/sizes.js';
import { sourceRoute } from '../plumbing/sourceRoute.js';

export default [
  sourceRoute({
    route: 'POST|PUT /ingest/alertmanager',
    summary: 'Send a webhook of Alertmanager or Grafana',
    async receive(ctx, sender, { read }) {
      const bytes = await read(INGEST.requestBytes);
      const webhook = await pace(() => parseUnlessBroad(bytes, INGEST.webhookValues));
      const { source, reports } = await pace(() => readWebhook(webhook));
      // A lane of its own: a storm of errors is just when these must get through.
      ctx.ingest.admit(sender, reports.length, 'alert');
      const submit = async ({ draft, occurrence }) =>
        ctx.ingest.submit(sender, {
          ...(await pace(() => prepareEvent(draft, { source, receivedAt: ctx.clock.now() }))),
          occurrence,
        });
      // A batch at a time, or a group larger than the queue would be refused at every retry.
      for (let start = 0; start < reports.length; start += INGEST.batchEvents) {
        await Promise.all(reports.slice(start, start + INGEST.batchEvents).map(submit));
      }
      return { accepted: reports.length };
    },
    // Alertmanager retries a 503 at once, but not a 429.
    reword: (refusal) => (refusal.status === 429 ? unavailable(refusal.message, 1) : refusal),
  }),
];
