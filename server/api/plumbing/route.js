import * as z from 'zod';
import { createSharing } from '../../core/sharing.js';
import { isDuplicateKey } from '../../db/failures.js';
import { alreadyCreated, writeOnce } from '../../services/appliedWrites.js';
import { transact } from '../../services/transact.js';
import { repeatOf } from './repeats.js';

const errorReply = z.looseObject({ error: z.object({ code: z.string(), message: z.string() }) });

const SECURITY = {
  member: 'session',
  signedIn: 'session',
  ingestKey: 'ingestKey',
  deployToken: 'deployToken',
};

function successOf({ reply, read, handle }) {
  if (read || handle) return { 200: reply ?? z.unknown() };
  return { 204: z.undefined().describe('Done') };
}

function runWrite(ctx, { write, creates }, call, request) {
  const ownId = creates && request.body.id;
  const attempt = () =>
    transact(ctx, (tx) => {
      async function apply() {
        if (ownId && (await alreadyCreated(tx, creates, ownId, call))) return { id: ownId };
        return write(tx, call);
      }
      return writeOnce(tx, { ...call, ...repeatOf(request) }, apply);
    });
  // On PostgreSQL, a repeat that races the first create sees its row only in a new transaction.
  return attempt().catch((error) => {
    const lostRace = ownId && (isDuplicateKey(error) || [400, 409].includes(error.status));
    if (!lostRace) throw error;
    return attempt();
  });
}

/** In a storm every open screen asks for the same thing each second, and one reading serves many. */
function sharingReplies(ctx, { read }) {
  const share = createSharing();
  return async ({ url, caller: { workspaceId }, query }, reply) => {
    const bytes = await share(url, async () =>
      Buffer.from(reply.serialize(await read(ctx, { workspaceId, query }))),
    );
    return reply.type('application/json; charset=utf-8').send(bytes);
  };
}

async function answer(ctx, definition, request, reply) {
  const { params, query, body, caller } = request;
  const call = { id: params.id?.toLowerCase(), ...caller, params, query, body };
  if (definition.handle) return definition.handle(ctx, call, request, reply);
  await definition.before?.(ctx, call, request);
  const written = definition.write && (await runWrite(ctx, definition, call, request));
  if (!definition.read) return reply.code(204).send();
  const { id = call.id, ...shownOnce } = written ?? {};
  return { ...(await definition.read(ctx, { ...call, id })), ...shownOnce };
}

/**
 * Adds a route from its definition:
 * - `route`, such as "POST /alerts/:id/mute", and a `summary`;
 * - `access`, a rule from services/access/rules.js;
 * - `query`, `body` and `reply`, as zod schemas;
 * - `before(ctx, call, request)`, slow work, such as DNS, that must not hold up the transaction;
 * - `write(tx, call)`, run in one transaction and once per Idempotency-Key. It may return the `id`
 *   to read, and secrets that only the first reply shows, or a repeat with its Recovery-Key;
 * - `creates`, the table in which a body's own `id` marks a repeat;
 * - `read(ctx, call)`, which makes the reply. Without it, the reply is 204;
 * - `sameForAllMembers`, if `read` needs only `workspaceId` and `query`, so that calls can share it;
 * - or `handle(ctx, call, request, reply)` in place of `write` and `read`;
 * - `rawBody`, to be handed the request's stream unparsed, with `body` only describing it;
 * - `options`, for Fastify.
 *
 * `call` is the caller that the access rule found, with `id`, `params`, `query` and `body`.
 */
export function addRoute(http, ctx, definition) {
  const { route, summary, access, query, body, rawBody, options } = definition;
  if (!access) throw new Error(`${route} declares no access rule`);
  const [method, url] = route.split(' ');
  http.route({
    method: method.split('|'),
    url,
    schema: {
      summary,
      security: SECURITY[access.kind] ? [{ [SECURITY[access.kind]]: [] }] : [],
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { ...successOf(definition), ...(!rawBody && { '4xx': errorReply }) },
    },
    ...(rawBody && { validatorCompiler: () => () => true }),
    async onRequest(request) {
      request.caller = await access.check(ctx, request);
    },
    ...(body &&
      !rawBody && {
        async preValidation(request) {
          request.body ??= {};
        },
      }),
    handler: definition.sameForAllMembers
      ? sharingReplies(ctx, definition)
      : (request, response) => answer(ctx, definition, request, response),
    ...options,
    config: { ...options?.config, access },
  });
}
