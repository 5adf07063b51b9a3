import { DAY, HOUR, MINUTE, SECOND } from './time.js';

const KIB = 1024;
const MIB = 1024 * KIB;

/** Lengths of what people type, in code points after trimming. */
export const LENGTHS = {
  workspaceName: { min: 2, max: 60 },
  projectName: { min: 1, max: 60 },
  displayName: { min: 1, max: 60 },
  name: { min: 1, max: 60 },
  title: { min: 3, max: 120 },
  description: { min: 0, max: 20_000 },
  comment: { min: 1, max: 4000 },
  label: { min: 1, max: 30 },
  environment: { min: 1, max: 64 },
  search: { min: 0, max: 200 },
};

export const MAX_LABELS = 10;
export const PAGE_SIZE = { usual: 50, max: 200 };
export const MAX_API_BODY_BYTES = MIB;

/** What a source may send. Past a size or a count of items it is refused; the rest is cut to fit. */
export const INGEST = {
  // Sentry's own limit for an event, so that no SDK is surprised.
  eventBytes: MIB,
  // After decompression, so that a small body cannot grow to fill memory.
  requestBytes: 20 * MIB,
  // Nearly every event is smaller. A larger body waits its turn for memory.
  smallBodyBytes: 128 * KIB,
  waitForTurn: 10 * SECOND,
  // Per project.
  waitingBodies: 64,
  messageLength: 8192,
  stackLength: 64 * KIB,
  releaseLength: 200,
  tags: 100,
  tagLength: 200,
  // Of each exception. Runaway recursion gives thousands, and the innermost tell the story.
  frames: 250,
  exceptions: 20,
  // Of source, on each side of a frame's own line.
  contextLines: 5,
  lineLength: 500,
  urlLength: 2000,
  links: 10,
  // The most that Sentry's SDKs keep by default.
  breadcrumbs: 100,
  // An SDK sends a handful. Each costs work, however small it is.
  envelopeItems: 1000,
  envelopeHeaderBytes: 64 * KIB,
  metricPoints: 100,
  // Far deeper than real payloads, and far from the call stack's end.
  depth: 20,
  // Of one object or list, and at every depth of a payload or of a part of a request.
  entries: 1000,
  values: 5000,
  breadcrumbValues: 200,
  // A webhook is parsed at once, which for more than this would stall other requests.
  webhookValues: 250_000,
  // Per project, so that one project's storm leaves room for the others.
  queuedEvents: 5000,
  // Bounds how long one transaction keeps other writers waiting.
  batchEvents: 500,
};

// For any request to arrive whole, or uploads that trickle would hold connections and memory.
export const UPLOAD_TIME = MINUTE;
// Longer than a burst, and with gaps longer than any pause that a refusal asks for.
export const LASTING_REFUSALS = { after: 15 * SECOND, longestGap: 10 * SECOND };
// Of a project, beside those of raw events that are kept. A retry comes within minutes.
export const REMEMBERED_EVENT_IDS = 200_000;

export const REGRESSION_WINDOW = 14 * DAY;
export const SESSION_LIFETIME = 90 * DAY;
export const SIGN_IN_LINK_LIFETIME = 10 * MINUTE;
export const INVITE_LIFETIME = 7 * DAY;
export const COUNT_RETENTION = 400 * DAY;
export const REFUSAL_RETENTION = 7 * DAY;
// How long Sentry's protocol lets an SDK go on updating a session.
export const SESSION_UPDATE_WINDOW = 5 * DAY;
// As long as a session lasts, so that any queue that can still be replayed is harmless.
export const IDEMPOTENCY_LIFETIME = SESSION_LIFETIME;
// How long the repeat of a write can still be shown its secrets.
export const RECOVERY_LIFETIME = HOUR;
export const CALL_TIMEOUT = 15 * SECOND;
export const UNDO_WINDOW = 5 * SECOND;
