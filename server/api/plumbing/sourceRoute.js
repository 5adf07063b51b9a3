import { bearerToken } from '../../core/tokens.js';
import { ingestKey } from '../../services/access/rules.js';
import { readBody } from './body.js';
import { refusalFor } from './errors.js';

/** A bearer token, or the password of Basic authentication with any user name. */
export function keyInAuthorization(header) {
  const token = bearerToken(header);
  if (token) return token;
  const basic = /^basic +(\S+)$/i.exec(header ?? '')?.[1];
  return basic && Buffer.from(basic, 'base64').toString().split(':').at(-1);
}

/** Senders label bodies in every way, and Fastify would refuse a label that it cannot parse. */
function ignoreContentType(request, _reply, _payload, done) {
  request.raw.headers['content-type'] = undefined;
  done();
}

/** What a route's definition needs to be handed any body, unread. */
export const FROM_A_SOURCE = {
  access: ingestKey,
  rawBody: true,
  options: { preParsing: ignoreContentType },
};

/**
 * Defines a route that a source calls with its ingest key. `receive(ctx, sender, {read, headers})`
 * gets the body from `read(limit)`, asks `ctx.ingest.admit` and makes the reply. What it refuses is
 * counted for the Connect screen, and then passed through `reword`.
 */
export const sourceRoute = ({ receive, reword = (refusal) => refusal, ...definition }) => ({
  ...FROM_A_SOURCE,
  ...definition,
  async handle(ctx, _call, request) {
    const sender = await ctx.findSender(keyInAuthorization(request.headers.authorization));
    try {
      return await ctx.ingest.withRoom(sender, (room) => {
        const read = (limit) => readBody(request, limit, room);
        return receive(ctx, sender, { read, headers: request.headers });
      });
    } catch (error) {
      const refusal = refusalFor(error, request);
      ctx.ingest.countRefusal(sender.projectId, refusal);
      throw reword(refusal);
    }
  },
});
