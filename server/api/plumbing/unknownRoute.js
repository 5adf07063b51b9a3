import { notFound, Refusal } from '../../core/errors.js';
import { keyInRequest } from '../../sources/sentry/key.js';

const SENTRY_ROUTE = /^\/api\/[1-9]\d*\//;
// Unreal Engine's crash reporter, and check-ins by URL.
const KEY_IN_PATH = /\/(?:unreal|cron\/[^/]+)\/([\da-f]{32})\b/;

const notServed = () =>
  new Refusal(404, 'not_served', "Of Sentry's routes, Watchpost serves only envelope and store");

/** A minidump, say, is counted, or its project would look healthy while every crash is dropped. */
export async function refuseUnknownRoute(ctx, request) {
  const { url } = request;
  const key = SENTRY_ROUTE.test(url) && (keyInRequest(request) ?? KEY_IN_PATH.exec(url)?.[1]);
  if (!key) throw notFound('That route');
  const { projectId } = await ctx.findSender(key);
  const refusal = notServed();
  ctx.ingest.countRefusal(projectId, refusal);
  throw refusal;
}
