import { LRUCache } from 'lru-cache';
import { plural } from '../../../rules/text.js';
import { SECOND } from '../../../rules/time.js';
import { tooFast } from '../../core/errors.js';

/**
 * A token bucket for each project, which holds one second's worth. `admit` throws a 429 when it is
 * empty. A request may overdraw it, or one with more events than the rate could never pass.
 * Each `lane` has a bucket of its own, so that a flood of spans never costs an error its place.
 */
export function createRateLimit({ settings: { ingestRate: rate }, clock }) {
  const buckets = new LRUCache({ max: 10_000 });
  return function admit(sender, count = 1, lane = 'event') {
    if (rate === 0) return;
    const now = clock.now();
    const key = sender.projectId + lane;
    const bucket = buckets.get(key) ?? { tokens: rate, at: now };
    bucket.tokens = Math.min(rate, bucket.tokens + (Math.max(0, now - bucket.at) * rate) / SECOND);
    bucket.at = now;
    buckets.set(key, bucket);
    if (bucket.tokens < 1) {
      const message = `This project is over its limit of ${plural(rate, lane)} a second`;
      throw tooFast(message, (1 - bucket.tokens) / rate);
    }
    bucket.tokens -= count;
  };
}
