import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../../rules/time.js';
import { cleanExceptions } from '../details.js';
import { unpack } from '../packing.js';
import { forgettable } from '../remembering.js';
import { parseStack } from '../stacks/parseStack.js';
import { keysOfFrame } from './keys.js';

// A real stack runs through a few files, and a made-up one must not cost a query for each frame.
const MAX_KEYS = 60;
const SCRIPT = /(?:\.[cm]?js|bundle|\.hbc)\b/;

const recent = forgettable(
  new LRUCache({ max: 5000, maxSize: 8_000_000, ttl: MINUTE, ttlAutopurge: true }),
);

/** A frame of JavaScript that no map has been asked about. */
export const awaitsMap = ({ mapped, line, column, debugId, file }) =>
  mapped === undefined && line && column && (debugId || SCRIPT.test(file));

/** A stack's lists of frames, also if it came as text. */
export function framesOf({ text, frames }) {
  if (frames.length > 0 || !SCRIPT.test(text)) return frames;
  return cleanExceptions(parseStack(text)).map((thrown) => thrown.frames);
}

/** The keys under which an upload could still make some of these frames readable. */
export function awaitedKeys(frames, build) {
  const keys = frames
    .flat()
    .filter(awaitsMap)
    .flatMap((frame) => keysOfFrame(frame, build));
  return [...new Set(keys)].slice(0, MAX_KEYS);
}

/** The same as a stack's `awaitedMaps`: the JSON of `{keys, build}`, or null with no keys. */
export function awaitedMapsOf(frames, build) {
  const keys = awaitedKeys(frames, build);
  return keys.length > 0 ? JSON.stringify({ keys, build }) : null;
}

/**
 * What to store for a sent stack, as `{stack, packed}`, where `packed` has its `awaitedMaps`. Maps
 * are in the database, so the caller applies them and sends the event again with a `mappedStack`.
 * That is kept for the stack's later events, for as long as they name the same `mapsVersion`.
 */
export function withMaps(sent, { build, mapsVersion, mappedStack }) {
  // With no release, only a debug id finds a map, and text has none.
  if (!sent.packed || (!build.release && sent.stack.frames.length === 0)) return sent;
  const key = `${sent.packed.hash} ${mapsVersion} ${build.release}\n${build.dist}`;
  if (mappedStack) {
    const mapped = { stack: unpack(mappedStack.body), packed: mappedStack };
    // Packed, a stack is about a fifth of its size.
    recent.set(key, { mapped }, { size: 5 * mappedStack.body.length });
    return mapped;
  }
  let known = recent.get(key);
  if (!known) {
    known = { awaitedMaps: awaitedMapsOf(framesOf(sent.stack), build) };
    recent.set(key, known, { size: key.length + (known.awaitedMaps?.length ?? 0) });
  }
  const { mapped, awaitedMaps } = known;
  return mapped ?? (awaitedMaps ? { ...sent, packed: { awaitedMaps, ...sent.packed } } : sent);
}
