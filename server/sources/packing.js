import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import { cleanExceptions } from './details.js';
import { parseStack } from './stacks/parseStack.js';

// The fastest level already halves a typical event, and small tables are quicker to set up.
const DEFLATE = { level: constants.Z_BEST_SPEED, windowBits: 13, memLevel: 5, chunkSize: 4000 };

export function packEvent(record) {
  const packed = deflateRawSync(JSON.stringify(record), DEFLATE);
  // A copy of its own: zlib returns a slice of a larger buffer, all of which a thread would be sent.
  return new Uint8Array(packed);
}

/** A stack that came as text is split into frames here, since few stored events are ever read. */
export function unpackEvent(body) {
  const record = JSON.parse(inflateRawSync(body).toString());
  if (!record.stack || record.exceptions.length > 0) return record;
  return { ...record, exceptions: cleanExceptions(parseStack(record.stack)) };
}
