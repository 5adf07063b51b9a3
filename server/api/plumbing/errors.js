import { invalid, Refusal, tooLarge, unavailable } from '../../core/errors.js';
import { isOutage } from '../../db/failures.js';

const FRAMEWORK_CODES = { 404: 'not_found', 429: 'too_fast' };

function describeInvalidField({ instancePath, message }, part) {
  // Zod's own messages do not say which field they are about.
  if (!/^(Invalid|Too |Unrecognized)/.test(message)) return message;
  return `${instancePath.slice(1).replaceAll('/', '.') || `The ${part}`}: ${message}`;
}

/** What to tell the caller of any error. One that is the server's own fault is logged. */
export function refusalFor(error, request) {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    return new Refusal(
      400,
      'invalid',
      describeInvalidField(error.validation[0], error.validationContext),
    );
  }
  if (error.statusCode === 413) {
    return tooLarge(
      `The body is over the limit of ${request.routeOptions.bodyLimit / 2 ** 20} MiB`,
    );
  }
  if (error.statusCode === 415) return invalid('The Content-Type header is malformed');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(
      error.statusCode,
      FRAMEWORK_CODES[error.statusCode] ?? 'invalid',
      error.message,
    );
  }
  // The route's pattern, never its address, which may hold a key or a token.
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return isOutage(error)
    ? unavailable('The database is full or cannot be reached')
    : new Refusal(500, 'internal', 'Something went wrong on the server');
}

export function sendError(error, request, reply) {
  const { status, code, message, extra, headers } = refusalFor(error, request);
  return reply
    .code(status)
    .headers(headers ?? {})
    .send({ error: { code, message }, ...extra });
}
