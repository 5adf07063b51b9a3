import cors from '@fastify/cors';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { MAX_API_BODY_BYTES, UPLOAD_TIME } from '../../rules/limits.js';
import { SECOND } from '../../rules/time.js';
import { invalid } from '../core/errors.js';
import { importFolder } from '../core/importFolder.js';
import { sendError } from './plumbing/errors.js';
import { describeApi } from './plumbing/openapi.js';
import { withPaging } from './plumbing/paging.js';
import { addRoute } from './plumbing/route.js';
import { refuseUnknownRoute } from './plumbing/unknownRoute.js';
import { webApp } from './plumbing/webApp.js';

// Within the 10 seconds that Docker gives before it kills.
const SHUTDOWN_GRACE = 8 * SECOND;

// Credentials travel only in headers that a page must set itself, so any origin is safe.
const crossOrigin = {
  origin: '*',
  methods: ['GET', 'POST', 'DELETE'],
  exposedHeaders: ['x-sentry-error', 'x-sentry-rate-limits', 'retry-after'],
  maxAge: 3600,
};

/** Or a phone's HTTP cache would keep a team's data after signing out. Files set their own. */
function forbidCaching(_request, reply, done) {
  reply.header('cache-control', 'no-store');
  done();
}

async function jsonRoutes(http, { ctx, definitions }) {
  const parse = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parse(request, text, done),
  );
  // HTTP libraries label even an empty POST, most often as a form.
  http.addContentTypeParser('*', { parseAs: 'string' }, (_request, text, done) =>
    done(
      text === '' ? null : invalid('Send the body as JSON, with Content-Type: application/json'),
    ),
  );
  for (const definition of definitions) addRoute(http, ctx, withPaging(definition));
}

async function rawRoutes(http, { ctx, definitions }) {
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('*', (_request, _stream, done) => done(null));
  for (const definition of definitions) addRoute(http, ctx, definition);
}

/** Builds the HTTP server from every file in routes/. `routeTable` lists what it answers. */
export async function createHttp(ctx) {
  const { trustProxy } = ctx.settings;
  const http = Fastify({
    loggerInstance: ctx.log,
    // Request lines would hold keys and tokens from the address.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_API_BODY_BYTES,
    requestTimeout: UPLOAD_TIME,
    http: { connectionsCheckingInterval: 5 * SECOND },
    trustProxy: trustProxy.length > 0 && trustProxy,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: (_error, request, reply) =>
      sendError(invalid('That address is malformed'), request, reply),
  });
  const routeTable = [];
  http.addHook('onRoute', ({ method, url, config }) => {
    routeTable.push({ method, url, access: config?.access });
  });
  http.addHook('onRequest', forbidCaching);
  http.decorateRequest('caller', null);
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request) => refuseUnknownRoute(ctx, request));

  const definitions = (await importFolder(new URL('routes/', import.meta.url))).flat();
  await http.register(cors, crossOrigin);
  await describeApi(http);
  await http.register(jsonRoutes, {
    ctx,
    definitions: definitions.filter(({ rawBody }) => !rawBody),
  });
  await http.register(rawRoutes, {
    ctx,
    definitions: definitions.filter(({ rawBody }) => rawBody),
  });
  await http.register(webApp);
  return { http, routeTable };
}

/** Lets requests in flight finish, but waits for no kept-alive connection and no slow client. */
export async function closeHttp(http) {
  const sweep = setInterval(() => http.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.server.closeAllConnections(), SHUTDOWN_GRACE);
  await http.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
