import { clamp } from 'es-toolkit/math';
import { HOUR, SECOND } from '../../rules/time.js';
import { ChannelFailure } from './failure.js';

// ntfy 2.21 names no time, and allows another request after 5 seconds.
const PAUSE = { usual: 5 * SECOND, shortest: SECOND, longest: HOUR };

/** Retry-After holds seconds or a date. */
function pauseOf(retryAfter = '', now) {
  const asked = /^[\d.]+$/.test(retryAfter) ? retryAfter * SECOND : Date.parse(retryAfter) - now;
  return Number.isNaN(asked) ? PAUSE.usual : clamp(Math.ceil(asked), PAUSE.shortest, PAUSE.longest);
}

/** Posts JSON text to a member's address. Only a 2xx counts as taken; a redirect is not followed. */
export async function postJson({ outbound, clock }, url, { headers, ...options }) {
  const { ok, status, retryAfter } = await outbound.request(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    ...options,
  });
  if (ok) return;
  throw new ChannelFailure(`The address answered with status ${status}`, {
    isRefused: [401, 403].includes(status),
    pause: status === 429 ? pauseOf(retryAfter, clock.now()) : undefined,
  });
}
