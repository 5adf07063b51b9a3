import { invalid } from '../core/errors.js';

/** Reads the body of `POST /ingest` as a draft event. */
export function readJsonEvent(bytes) {
  let body;
  try {
    body = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw invalid('The body must be JSON, such as {"message": "Payment failed"}');
  }
  if (!body?.message) throw invalid('An event needs a "message"');
  const { message, title, severity, fingerprint, environment, stack, release } = body;
  const { timestamp, eventId, tags, payload } = body;
  return {
    message,
    title,
    severity,
    fingerprint,
    environment,
    stack,
    release,
    timestamp,
    eventId,
    tags,
    payload,
  };
}
