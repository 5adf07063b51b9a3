import { INGEST } from '../../../rules/limits.js';
import { invalid, tooLarge } from '../../core/errors.js';
import { overLimit } from '../sizes.js';
import { isRecord, parseJson } from '../values.js';
import { readPieces } from './pieces.js';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;

const isLineEnd = (byte) => byte === LINE_FEED || byte === CARRIAGE_RETURN;
const isBlank = (byte) => isLineEnd(byte) || byte === SPACE;

/** The next header line, or null at the end. */
async function takeHeader(bytes) {
  await bytes.skipWhile(isBlank, INGEST.envelopeHeaderBytes);
  if ((await bytes.peek()) === undefined) return null;
  const parts = [];
  let size = 0;
  await bytes.takeLine((part) => {
    size += part.length;
    if (size > INGEST.envelopeHeaderBytes) {
      throw overLimit('An envelope header', INGEST.envelopeHeaderBytes);
    }
    parts.push(part);
  });
  await bytes.skipWhile(isLineEnd, 1);
  const header = parseJson(Buffer.concat(parts));
  if (!isRecord(header)) throw invalid('An envelope header must be a JSON object on one line');
  return header;
}

async function passPayload(bytes, length, use) {
  if (typeof length !== 'number') return bytes.takeLine(use);
  const fits = Number.isInteger(length) && (await bytes.takeBytes(length, use));
  if (!fits || !isLineEnd((await bytes.peek()) ?? LINE_FEED)) {
    throw invalid("An envelope item's length is not that of its payload, in bytes");
  }
}

/** Of a payload past the limit, only enough is kept for `readItem` to refuse it. */
async function takePayload(bytes, length, keep) {
  const parts = [];
  let size = 0;
  await passPayload(bytes, length, async (part) => {
    if (size > INGEST.eventBytes) return;
    size += part.length;
    await keep(part.length);
    parts.push(part);
  });
  return Buffer.concat(parts);
}

/**
 * Reads an envelope from an iterator of its pieces, as `{header, items: [{type, payload}]}` with the
 * payloads as bytes. It waits for `onHeader(header)` before it reads on, and for `keep(bytes)` before
 * it keeps any. An item of a type that is not `isUsed`, such as an attachment, is dropped as it passes.
 */
export async function readEnvelope(pieces, { onHeader, isUsed, keep }) {
  const bytes = readPieces(pieces);
  try {
    const header = await takeHeader(bytes);
    if (!header) throw invalid('The envelope is empty');
    await onHeader(header);
    const items = [];
    for (let count = 0, item; (item = await takeHeader(bytes)); count += 1) {
      if (count === INGEST.envelopeItems) {
        throw tooLarge(`The envelope is over the limit of ${INGEST.envelopeItems} items`);
      }
      const { type, length } = item;
      if (isUsed(type)) items.push({ type, payload: await takePayload(bytes, length, keep) });
      else await passPayload(bytes, length, () => {});
    }
    return { header, items };
  } finally {
    await pieces.return?.();
  }
}

/** An item's payload, for the types that hold one JSON object. */
export function readItem({ type, payload }) {
  if (payload.length > INGEST.eventBytes) throw overLimit(`The ${type}`, INGEST.eventBytes);
  const value = parseJson(payload);
  if (!isRecord(value)) throw invalid(`The ${type} must be a JSON object`);
  return value;
}
