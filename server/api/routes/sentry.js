import { INGEST } from '../../../rules/limits.js';
import { forbidden } from '../../core/errors.js';
import { pace } from '../../core/pacing.js';
import { acceptEnvelope, isUsedItem } from '../../services/ingest/envelopes.js';
import { readEnvelope } from '../../sources/sentry/envelope.js';
import { agreedKey, keyInDsn, keyInRequest } from '../../sources/sentry/key.js';
import { rateLimitsFor } from '../../sources/sentry/rateLimits.js';
import { readStoreBody } from '../../sources/sentry/store.js';
import { openBody, readBody } from '../plumbing/body.js';
import { refusalFor } from '../plumbing/errors.js';
import { refuseAsSentryDoes } from '../plumbing/sentryRefusal.js';
import { FROM_A_SOURCE, keyInAuthorization } from '../plumbing/sourceRoute.js';

const RATE_LIMITS = 'x-sentry-rate-limits';

/** Finds whose request it is, from no more of its body than an envelope's first line. */
async function identify(ctx, request, room, dsn) {
  const key =
    agreedKey(keyInRequest(request), keyInDsn(dsn)) ??
    keyInAuthorization(request.headers.authorization);
  if (!key) throw forbidden("Send the key in X-Sentry-Auth, sentry_key or the envelope's dsn");
  room.sender ??= await ctx.findSender(key);
}

const readEnvelopeRequest = async (ctx, request, room) =>
  readEnvelope(await openBody(request, INGEST.requestBytes, room), {
    onHeader: ({ dsn }) => identify(ctx, request, room, dsn),
    isUsed: isUsedItem,
    keep: room.keep,
  });

async function readStoreRequest(ctx, request, room) {
  const { method, query, raw } = request;
  const isEnvelope = /x-sentry-envelope/i.test(raw.headersDistinct['content-type']);
  if (method === 'POST' && isEnvelope) return readEnvelopeRequest(ctx, request, room);
  await identify(ctx, request, room);
  const bytes =
    method === 'POST'
      ? await readBody(request, INGEST.eventBytes, room)
      : Buffer.from(String(query.sentry_data ?? ''));
  const envelope = await pace(() => readStoreBody(bytes));
  // It may have been compressed with no header to say so.
  await room.keep(Math.max(0, envelope.items[0].payload.length - bytes.length));
  return envelope;
}

/** A key outside the body is checked first, so that a stranger's body is never read. */
async function readAndAccept(ctx, request, room, read) {
  const outerKey = keyInRequest(request);
  if (outerKey) room.sender = await ctx.findSender(outerKey);
  try {
    const envelope = await read(ctx, request, room);
    return await acceptEnvelope(ctx, room.sender, envelope);
  } catch (error) {
    const refusal = refusalFor(error, request);
    if (room.sender) ctx.ingest.countRefusal(room.sender.projectId, refusal);
    throw refusal;
  }
}

async function receive(ctx, request, reply, read) {
  const { id, refused, failure } = await ctx.ingest.withRoom(null, (room) =>
    readAndAccept(ctx, request, room, read),
  );
  const rateLimits = rateLimitsFor(refused);
  if (rateLimits) reply.header(RATE_LIMITS, rateLimits);
  if (failure) throw failure;
  return { id };
}

function refuseWithPause(error, request, reply) {
  const refusal = refusalFor(error, request);
  const rateLimits = reply.getHeader(RATE_LIMITS) ?? rateLimitsFor([{ refusal }]);
  if (rateLimits) reply.header(RATE_LIMITS, rateLimits);
  return refuseAsSentryDoes(refusal, request, reply);
}

// Hand-written clients and some proxies leave off the last slash.
const sentryRoutes = (route, summary, read) =>
  [`${route}/`, route].map((spelling) => ({
    ...FROM_A_SOURCE,
    route: spelling,
    summary,
    options: { ...FROM_A_SOURCE.options, errorHandler: refuseWithPause },
    handle: (ctx, _call, request, reply) => receive(ctx, request, reply, read),
  }));

export default [
  ...sentryRoutes('POST /api/:number/envelope', 'Send a Sentry envelope', readEnvelopeRequest),
  ...sentryRoutes(
    'GET|POST /api/:number/store',
    'Send an event as old Sentry SDKs do',
    readStoreRequest,
  ),
];
