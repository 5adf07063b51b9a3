import { refusalFor } from './errors.js';

/** Sentry's SDKs and tools show `detail` and the header. `error` is there as on every other route. */
export function refuseAsSentryDoes(error, request, reply) {
  const { status, code, message, headers } = refusalFor(error, request);
  return reply
    .code(status)
    .headers({ ...headers, 'x-sentry-error': message.replace(/[^ -~]/g, '?') })
    .send({ detail: message, error: { code, message } });
}
