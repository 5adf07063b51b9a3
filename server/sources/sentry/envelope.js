import { INGEST } from '../../../rules/limits.js';
import { invalid, tooLarge } from '../../core/errors.js';
import { overLimit } from '../sizes.js';
import { isRecord, parseJson } from '../values.js';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;

const isLineEnd = (byte) => byte === LINE_FEED || byte === CARRIAGE_RETURN;

/** Splits an envelope into `{header, items: [{type, payload}]}`. Payloads stay as bytes. */
export function readEnvelope(bytes) {
  let offset = 0;

  function takeLine() {
    const lineFeed = bytes.indexOf(LINE_FEED, offset);
    const line = bytes.subarray(offset, lineFeed < 0 ? bytes.length : lineFeed);
    offset += line.length + 1;
    return line;
  }

  function takeBytes(length) {
    const end = offset + length;
    const fits = Number.isInteger(length) && length >= 0 && end <= bytes.length;
    if (!fits || (end < bytes.length && !isLineEnd(bytes[end]))) {
      throw invalid("An envelope item's length is not that of its payload, in bytes");
    }
    const payload = bytes.subarray(offset, end);
    offset = end;
    return payload;
  }

  function takeHeader() {
    const line = takeLine();
    if (line.length > INGEST.envelopeHeaderBytes) {
      throw overLimit('An envelope header', INGEST.envelopeHeaderBytes);
    }
    const header = parseJson(line);
    if (!isRecord(header)) throw invalid('An envelope header must be a JSON object on one line');
    return header;
  }

  function hasMore() {
    while (isLineEnd(bytes[offset]) || bytes[offset] === SPACE) offset += 1;
    return offset < bytes.length;
  }

  if (!hasMore()) throw invalid('The envelope is empty');
  const header = takeHeader();
  const items = [];
  while (hasMore()) {
    if (items.length === INGEST.envelopeItems) {
      throw tooLarge(`The envelope is over the limit of ${INGEST.envelopeItems} items`);
    }
    const { type, length } = takeHeader();
    items.push({ type, payload: typeof length === 'number' ? takeBytes(length) : takeLine() });
  }
  return { header, items };
}

/** An item's payload, for the types that hold one JSON object. */
export function readItem({ type, payload }) {
  if (payload.length > INGEST.eventBytes) throw overLimit(`The ${type}`, INGEST.eventBytes);
  const value = parseJson(payload);
  if (!isRecord(value)) throw invalid(`The ${type} must be a JSON object`);
  return value;
}
