// Sentry's categories for each type of item. `default` is an event with no exception.
const CATEGORIES = new Map([
  ['event', 'default;error'],
  ['transaction', 'transaction;span'],
  ['span', 'transaction;span'],
  ['session', 'session'],
  ['sessions', 'session'],
  ['check_in', 'monitor'],
]);

/**
 * The value of X-Sentry-Rate-Limits for refused items, or empty. It names their categories, since
 * a bare 429 would make the SDK drop everything for a minute.
 */
export function rateLimitsFor(refused) {
  const limits = refused
    .filter(({ refusal }) => refusal.status === 429)
    .map(
      ({ type, refusal }) => `${refusal.headers['retry-after']}:${CATEGORIES.get(type)}:project`,
    );
  return [...new Set(limits)].join(',');
}
