import { INGEST, LENGTHS } from '../../rules/limits.js';
import { cut, oneLine, storable } from '../../rules/text.js';
import { sha256 } from '../core/tokens.js';
import { deriveFingerprint, FINGERPRINT_VERSION } from './fingerprint.js';
import { packEvent } from './packing.js';

const SEVERITY_NAMES = new Map([
  ['fatal', 'critical'],
  ['critical', 'critical'],
  ['error', 'error'],
  ['warn', 'warning'],
  ['warning', 'warning'],
  ['info', 'info'],
  ['debug', 'info'],
]);

const asText = (value) =>
  storable(typeof value === 'object' && value ? JSON.stringify(value) : String(value ?? ''));
const asLine = (value, max) => cut(oneLine(asText(value)), max) || null;

/**
 * Turns what any source read into the one kind of event that ingest stores.
 *
 * A draft may hold `message`, `title`, `severity`, `fingerprint`, `environment`, `release`,
 * `timestamp`, `eventId`, `tags`, `stack` (text), `payload`, and:
 * - `exceptions`: `[{type, value, frames}]`, the thrown one first and then its causes. A frame is
 *   `{function, file, line, column, inApp, code, before, after}`, innermost first;
 * - `breadcrumbs`: `[{timestamp, category, level, message, data}]`, oldest first;
 * - `request`: `{method, url, headers, query, data}`; `user`: `{id, email, username, ip}`;
 * - `links`: `[{label, url}]`, back to the source.
 */
export function prepareEvent(draft, { source, receivedAt }) {
  const statedSeverity = SEVERITY_NAMES.get(asText(draft.severity).trim().toLowerCase());
  const message = cut(asText(draft.message), INGEST.messageLength);
  const timestamp = new Date(draft.timestamp ?? NaN).getTime() || null;
  const record = {
    eventId: asLine(draft.eventId, INGEST.tagLength),
    title: asLine(draft.title || message, LENGTHS.title.max) ?? 'Unknown error',
    message,
    severity: statedSeverity ?? 'error',
    environment: asLine(draft.environment, LENGTHS.environment.max) ?? 'production',
    release: asLine(draft.release, INGEST.releaseLength),
    timestamp: timestamp && new Date(timestamp).toISOString(),
    stack: cut(asText(draft.stack), INGEST.stackLength) || null,
    exceptions: draft.exceptions ?? [],
    breadcrumbs: draft.breadcrumbs ?? [],
    request: draft.request ?? null,
    user: draft.user ?? null,
    links: draft.links ?? [],
    tags: draft.tags ?? {},
    payload: draft.payload ?? {},
  };
  const supplied = asText(draft.fingerprint);
  const fingerprint = supplied || deriveFingerprint(record);
  return {
    source,
    receivedAt,
    timestamp,
    eventId: record.eventId,
    title: record.title,
    message,
    severity: record.severity,
    statesSeverity: Boolean(statedSeverity),
    environment: record.environment,
    release: record.release,
    component: asLine(record.tags.component, INGEST.tagLength),
    fingerprint,
    fingerprintVersion: supplied ? 0 : FINGERPRINT_VERSION,
    groupKey: sha256(`${record.environment}\n${fingerprint}`).slice(0, 32),
    body: packEvent(record),
  };
}
