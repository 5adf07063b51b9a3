import { INGEST } from '../../../rules/limits.js';
import { forbidden } from '../../core/errors.js';
import { acceptEnvelope } from '../../services/ingest/envelopes.js';
import { readEnvelope } from '../../sources/sentry/envelope.js';
import { agreedKey, keyInDsn, keyInRequest } from '../../sources/sentry/key.js';
import { rateLimitsFor } from '../../sources/sentry/rateLimits.js';
import { readStoreBody } from '../../sources/sentry/store.js';
import { readBody } from '../plumbing/body.js';
import { refusalFor } from '../plumbing/errors.js';
import { FROM_A_SOURCE, keyInAuthorization } from '../plumbing/sourceRoute.js';

const readEnvelopeRequest = async (request) =>
  readEnvelope(await readBody(request, INGEST.requestBytes));

async function readStoreRequest(request) {
  const { method, query, raw } = request;
  if (method !== 'POST') return readStoreBody(Buffer.from(String(query.sentry_data ?? '')));
  const isEnvelope = /x-sentry-envelope/i.test(raw.headersDistinct['content-type']);
  return isEnvelope
    ? readEnvelopeRequest(request)
    : readStoreBody(await readBody(request, INGEST.eventBytes));
}

/** A key outside the body is checked first, so that a stranger's body is never read. */
async function identify(ctx, request, read) {
  const outerKey = keyInRequest(request);
  const known = outerKey && (await ctx.findSender(outerKey));
  try {
    const envelope = await read(request);
    const key =
      agreedKey(outerKey, keyInDsn(envelope.header.dsn)) ??
      keyInAuthorization(request.headers.authorization);
    if (!key) throw forbidden("Send the key in X-Sentry-Auth, sentry_key or the envelope's dsn");
    return { envelope, sender: known ?? (await ctx.findSender(key)) };
  } catch (error) {
    if (known) ctx.ingest.countRefusal(known.projectId, error);
    throw error;
  }
}

async function receive(ctx, request, reply, read) {
  const { sender, envelope } = await identify(ctx, request, read);
  const { id, refused, failure } = await acceptEnvelope(ctx, sender, envelope);
  for (const { refusal } of refused) ctx.ingest.countRefusal(sender.projectId, refusal);
  const rateLimits = rateLimitsFor(refused);
  if (rateLimits) reply.header('x-sentry-rate-limits', rateLimits);
  if (failure) throw failure;
  return { id };
}

/** SDKs log `detail` and the header. `error` is there as on every other route. */
function refuseAsSentryDoes(error, request, reply) {
  const { status, code, message, headers } = refusalFor(error, request);
  return reply
    .code(status)
    .headers({ ...headers, 'x-sentry-error': message })
    .send({ detail: message, error: { code, message } });
}

// Hand-written clients and some proxies leave off the last slash.
const sentryRoutes = (route, summary, read) =>
  [`${route}/`, route].map((spelling) => ({
    ...FROM_A_SOURCE,
    route: spelling,
    summary,
    options: { ...FROM_A_SOURCE.options, errorHandler: refuseAsSentryDoes },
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
