import { INGEST, LENGTHS } from '../../rules/limits.js';
import { cut, oneLine } from '../../rules/text.js';
import { sha256 } from '../core/tokens.js';
import { endpointOf } from './culprit.js';
import { customerOf } from './customer.js';
import {
  cleanBreadcrumbs,
  cleanExceptions,
  cleanLinks,
  cleanPayload,
  cleanRequest,
  cleanUser,
} from './details.js';
import { groupOf } from './grouping/keys.js';
import { withMaps } from './maps/awaiting.js';
import { pack } from './packing.js';
import { asText, cleanData, cleanLine, cleanTags, cleanText, makeStorable } from './repair.js';
import { scrubText } from './scrub/text.js';
import { severityNamed } from './severityWords.js';
import { isFromExtension } from './stacks/extensions.js';
import { parseStack } from './stacks/parseStack.js';
import { cleanStack } from './stacks/sharedStack.js';
import { joinStack, splitStackText } from './stacks/splitting.js';
import { readTime, recordsIn } from './values.js';

// ASP.NET says "Production" where everything else says "production".
const USUAL_ENVIRONMENT =
  /^(?:prod(?:uction)?|stag(?:e|ing)|dev(?:elopment)?|test(?:ing)?|qa|local)$/i;
const UUID = /^[\da-f]{8}(?:-?[\da-f]{4}){3}-?[\da-f]{12}$/i;

export function cleanEnvironment(value) {
  const name = cleanLine(value, LENGTHS.environment.max) ?? 'production';
  return USUAL_ENVIRONMENT.test(name) ? name.toLowerCase() : name;
}

/** What a repeat is known by. A UUID is the same with or without hyphens, in either case. */
function eventKey(value) {
  const id = asText(value).trim();
  if (UUID.test(id)) return id.replaceAll('-', '').toLowerCase();
  return id ? sha256(id).slice(0, 32) : null;
}

/** For an event with no message: what was thrown, or else where. */
function describeThrown(exceptions, stack) {
  const [thrown] = exceptions.length === 0 && stack ? parseStack(stack) : exceptions;
  const heading = [thrown?.type, thrown?.value].filter(Boolean).join(': ');
  const top = thrown?.frames.find((frame) => frame.inApp) ?? thrown?.frames[0];
  return heading || top?.function || top?.file || stack?.split('\n', 1)[0];
}

/** What was `thrown`, whole, and the same in two parts: its `packedStack` and the `rest`. */
function cleanThrown(draft, maps) {
  const { lines, around } = splitStackText(cleanText(draft.stack, INGEST.stackLength));
  const headings = recordsIn(draft.exceptions).map(({ type, value }) => ({ type, value }));
  const rest = { stack: around, exceptions: cleanExceptions(headings) };
  const { stack, packed } = withMaps(cleanStack(draft, lines), maps);
  return { thrown: joinStack(rest, stack), rest, packedStack: packed };
}

/** What else decides an event's group, kept for a map that comes later. Most events have none. */
function groupingHints({ fingerprint, template, errorCode }, packedStack) {
  const hasHints = packedStack?.awaitedMaps && (fingerprint ?? template ?? errorCode);
  return hasHints ? cleanData({ fingerprint, template, errorCode }) : undefined;
}

/**
 * Turns what any source read into the one kind of event that ingest stores. Any field may hold
 * anything: it is repaired, scrubbed and cut to the limits.
 *
 * A draft may hold `message`, `title`, `severity`, `fingerprint` (text or a list), `environment`,
 * `release`, `timestamp`, `eventId`, `tags`, `stack` (text), `payload`, and:
 * - `template`: what to group by in place of the message;
 * - `errorCode`: a number that tells errors of one type apart, and so must not be masked;
 * - `exceptions`: `[{type, value, frames}]`, the thrown one first and then its causes. A frame is
 *   `{function, file, url, debugId, line, column, inApp, code, before, after}`, innermost first;
 * - `breadcrumbs`: `[{timestamp, category, level, message, data}]`, oldest first;
 * - `request`: `{method, url, headers, query, data}`; `user`: `{id, email, username, ip}`;
 * - `links`: `[{label, url}]`, back to the source.
 *
 * `mapsVersion` and `mappedStack` are described in maps/awaiting.js.
 */
export function prepareEvent(draft, { source, receivedAt, mapsVersion, mappedStack }) {
  const statedSeverity = severityNamed(asText(draft.severity));
  const timestamp = readTime(draft.timestamp);
  const release = cleanLine(draft.release, INGEST.releaseLength);
  const tags = cleanTags(draft.tags);
  const maps = { build: { release, dist: tags.dist }, mapsVersion, mappedStack };
  const { thrown, rest, packedStack } = cleanThrown(draft, maps);
  const { stack, exceptions } = thrown;
  const givenTitle = cleanLine(draft.title, LENGTHS.title.max);
  const message =
    cleanText(draft.message, INGEST.messageLength) ??
    givenTitle ??
    cleanText(describeThrown(exceptions, stack), INGEST.messageLength) ??
    '';
  const record = {
    eventId: cleanLine(draft.eventId, INGEST.tagLength),
    title: givenTitle ?? (cut(oneLine(message), LENGTHS.title.max) || 'Unknown error'),
    message,
    severity: statedSeverity ?? 'error',
    environment: cleanEnvironment(draft.environment),
    release,
    timestamp: timestamp && new Date(timestamp).toISOString(),
    stack,
    exceptions,
    breadcrumbs: cleanBreadcrumbs(draft.breadcrumbs),
    request: cleanRequest(draft.request),
    user: cleanUser(draft.user),
    links: cleanLinks(draft.links),
    tags,
    payload: cleanPayload(draft.payload),
  };
  const { fingerprint, ...group } = groupOf(record, draft);
  return {
    source,
    receivedAt,
    timestamp,
    eventId: eventKey(draft.eventId),
    title: record.title,
    message,
    severity: record.severity,
    statesSeverity: Boolean(statedSeverity),
    isFromExtension: isFromExtension(thrown),
    environment: record.environment,
    release: record.release,
    component: record.tags.component || null,
    customer: customerOf(record),
    endpoint: endpointOf(record),
    // This copy is only shown. The group key is made from the fingerprint as it came.
    fingerprint: makeStorable(cut(scrubText(fingerprint), INGEST.stackLength)),
    ...group,
    body: pack({ groupedBy: groupingHints(draft, packedStack), ...record, ...rest }),
    stack: packedStack,
  };
}
