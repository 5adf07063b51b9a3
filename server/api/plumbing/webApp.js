import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { notFound } from '../../core/errors.js';
import { anyone } from '../../services/access/rules.js';

const BUILD = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // React Native for Web writes its style sheet at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** Serves the web build under /app/. Any address there that is no file is one of its screens. */
export async function webApp(http) {
  await http.register(helmet, {
    contentSecurityPolicy,
    strictTransportSecurity: false,
  });
  await http.register(staticFiles, {
    root: BUILD,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  const options = { schema: { hide: true }, config: { access: anyone } };

  for (const url of ['/', '/app'])
    http.get(url, options, (_request, reply) => reply.redirect('/app/'));

  http.get('/app/*', options, (request, reply) => {
    const path = request.params['*'];
    if (HASHED_NAME.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    if (!existsSync(join(BUILD, 'index.html')))
      throw notFound('The web build, which "npm start" makes,');
    return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html');
  });
}
