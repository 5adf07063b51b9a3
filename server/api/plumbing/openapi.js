import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../core/product.js';

const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });

const openapi = {
  openapi: '3.1.0',
  info: { title: 'Watchpost', version },
  components: {
    securitySchemes: {
      session: bearer('A session token'),
      ingestKey: bearer('An ingest key'),
      deployToken: bearer('A deploy token'),
    },
  },
};

/** A route that answers with and without its last slash is described once, with it. */
function dropSecondSpellings({ openapiObject }) {
  const { paths } = openapiObject;
  const kept = Object.entries(paths).filter(([path]) => !(`${path}/` in paths));
  return { ...openapiObject, paths: Object.fromEntries(kept) };
}

/** Makes `http.swagger()` describe the routes that are added after this. */
export const describeApi = (http) =>
  http.register(swagger, {
    openapi,
    transform: jsonSchemaTransform,
    transformObject: dropSecondSpellings,
  });
