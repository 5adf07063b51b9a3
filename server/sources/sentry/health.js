import { SESSION_UPDATE_WINDOW } from '../../../rules/limits.js';
import { DAY } from '../../../rules/time.js';
import { sha256 } from '../../core/tokens.js';
import { asRecord, firstText, readPreciseTime, readTime, recordsIn } from '../values.js';

// Each reader turns an item's payload into samples: `{at, sessions, crashes}` or `{at, duration}`.

// Far more than one SDK sees in a minute, and far from overflowing a column.
const MAX_SESSION_COUNT = 1e9;

/** A session counts on the day that it began, unless its device's clock is plainly wrong. */
function startOf(started, receivedAt) {
  const time = readTime(started);
  const isLikely = time && time <= receivedAt && time >= receivedAt - SESSION_UPDATE_WINDOW;
  return isLikely ? time : receivedAt;
}

function readSession({ sid, init, started, status }, receivedAt) {
  const at = startOf(started, receivedAt);
  const samples = init === true ? [{ at, sessions: 1 }] : [];
  if (status === 'crashed' || status === 'unhandled') {
    samples.push({ at, crashes: 1, sessionHash: firstText(sid) && sha256(sid).slice(0, 32) });
  }
  return samples;
}

const count = (value) =>
  Number.isInteger(value) && value > 0 && value <= MAX_SESSION_COUNT ? value : 0;

const readAggregates = ({ aggregates }, receivedAt) =>
  recordsIn(aggregates).map(({ started, exited, errored, abnormal, crashed, unhandled }) => {
    const crashes = count(crashed) + count(unhandled);
    const sessions = crashes + count(exited) + count(errored) + count(abnormal);
    return { at: startOf(started, receivedAt), sessions, crashes };
  });

/** A click or a layout shift, which browsers send as spans of their own, is not a response. */
const isWebVital = (op) => /^ui\.(?:interaction|webvital)/.test(firstText(op));

function readDuration(span, at) {
  const start = readPreciseTime(span.start_timestamp);
  const end = readPreciseTime(span.end_timestamp ?? span.timestamp);
  const isSound = start && end && end >= start && end - start <= DAY;
  return isSound ? [{ at, duration: end - start }] : [];
}

/** Streamed spans come many to an item, older ones singly. Only a request's root is timed. */
const readSpans = (payload, receivedAt) =>
  recordsIn(payload.items ?? [payload])
    .filter((span) => span.is_segment ?? !span.parent_span_id)
    .filter((span) => !isWebVital(span.op ?? asRecord(span.attributes)['sentry.op']?.value))
    .flatMap((span) => readDuration(span, receivedAt));

/** By item type. */
export const HEALTH_READERS = new Map([
  ['session', readSession],
  ['sessions', readAggregates],
  ['transaction', readDuration],
  ['span', readSpans],
]);
