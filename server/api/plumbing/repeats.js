import { invalid } from '../../core/errors.js';

const SHORTEST_RECOVERY_KEY = 32;

/** What `writeOnce` needs to know a request again. */
export function repeatOf({ method, url, headers, body }) {
  const recoveryKey = headers['recovery-key'];
  if (recoveryKey && recoveryKey.length < SHORTEST_RECOVERY_KEY) {
    throw invalid(`Recovery-Key must be at least ${SHORTEST_RECOVERY_KEY} random characters`);
  }
  return { key: headers['idempotency-key'], recoveryKey, request: [method, url, body] };
}
