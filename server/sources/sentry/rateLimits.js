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
 * a bare 429 would make the SDK drop everything for a minute, and a bare 503 would not slow it. A
 * refusal with no `type` is of a whole envelope, and pauses every category.
 */
export function rateLimitsFor(refused) {
  const limits = refused
    .filter(({ refusal }) => refusal.headers?.['retry-after'])
    .map(
      ({ type, refusal }) =>
        `${refusal.headers['retry-after']}:${CATEGORIES.get(type) ?? ''}:project`,
    );
  return [...new Set(limits)].join(',');
}
