import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

/** The fastest level already halves a typical event. */
export function packEvent(record) {
  const packed = deflateRawSync(JSON.stringify(record), { level: constants.Z_BEST_SPEED });
  // A copy of its own: zlib returns a slice of a larger buffer, all of which a thread would be sent.
  return new Uint8Array(packed);
}

export const unpackEvent = (body) => JSON.parse(inflateRawSync(body).toString());
