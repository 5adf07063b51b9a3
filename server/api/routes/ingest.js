import { INGEST } from '../../../rules/limits.js';
import { bearerToken } from '../../core/tokens.js';
import { ingestKey } from '../../services/access/rules.js';
import { prepareEvent } from '../../sources/event.js';
import { readJsonEvent } from '../../sources/json.js';
import { readEnvelope } from '../../sources/sentry/envelope.js';
import { readSentryEvent } from '../../sources/sentry/event.js';
import { readBody } from '../plumbing/body.js';

const submit = (ctx, sender, source, draft) =>
  ctx.ingest.submit(sender, prepareEvent(draft, { source, receivedAt: ctx.clock.now() }));

export default [
  {
    route: 'POST /ingest',
    summary: 'Send an event',
    access: ingestKey,
    rawBody: true,
    async handle(ctx, _call, request) {
      const sender = await ctx.findSender(bearerToken(request.headers.authorization));
      const draft = readJsonEvent(await readBody(request, INGEST.eventBytes));
      return { alertId: await submit(ctx, sender, 'api', draft) };
    },
  },
  {
    route: 'POST /api/:number/envelope/',
    summary: 'Send a Sentry envelope',
    access: ingestKey,
    rawBody: true,
    async handle(ctx, { query }, request) {
      const sender = await ctx.findSender(query.sentry_key);
      const { header, items } = readEnvelope(await readBody(request, INGEST.requestBytes));
      const drafts = items
        .filter((item) => item.header.type === 'event')
        .map((item) => readSentryEvent(JSON.parse(item.payload)));
      await Promise.all(drafts.map((draft) => submit(ctx, sender, 'sentry', draft)));
      return { id: header.event_id };
    },
  },
];
