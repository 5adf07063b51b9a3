import { invalid } from '../../core/errors.js';

const keyInAuthHeader = (header) => /sentry_key *= *"?(\w+)/i.exec(header ?? '')?.[1];

/** The key in an envelope header's `dsn`, which is all that a tunnel passes on. */
export const keyInDsn = (dsn) =>
  typeof dsn === 'string' ? /^https?:\/\/(\w+)[:@]/i.exec(dsn)?.[1] : undefined;

/** The one key that all of its carriers hold, if any holds one. */
export function agreedKey(...carried) {
  const keys = carried.filter((key) => typeof key === 'string' && key !== '');
  if (keys.some((key) => key.toLowerCase() !== keys[0].toLowerCase())) {
    throw invalid('The request carries two different keys');
  }
  return keys[0];
}

export const keyInRequest = ({ headers, query }) =>
  agreedKey(
    keyInAuthHeader(headers['x-sentry-auth'] ?? headers.authorization),
    ...[query.sentry_key].flat(),
  );
