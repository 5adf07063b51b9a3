import { serialize } from 'node:v8';
import { attempt } from 'es-toolkit/util';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../../rules/time.js';
import { sha256 } from '../../core/tokens.js';
import { cleanExceptions } from '../details.js';
import { awaitsMap } from '../maps/awaiting.js';
import { packStack } from '../packing.js';
import { forgettable } from '../remembering.js';
import { recordsIn } from '../values.js';
import { isEmptyStack } from './splitting.js';

// What a frame in brief takes in memory.
const FRAME_BYTES = 100;

// Briefly, since an erasure empties only the cache of the server that runs it.
const recent = forgettable(
  new LRUCache({ max: 4000, maxSize: 16_000_000, ttl: MINUTE, ttlAutopurge: true }),
);

/** All that grouping reads of a frame, and that finding its map does. The packed stack has the rest. */
function inBrief(frame) {
  const { function: name, file, url, inApp, line, column, debugId } = frame;
  return awaitsMap(frame)
    ? { function: name, file, url, inApp, line, column, debugId }
    : { function: name, file, url, inApp };
}

function clean(text, sentFrames) {
  const whole = { text, frames: cleanExceptions(sentFrames).map(({ frames }) => frames) };
  return {
    stack: { text, frames: whole.frames.map((frames) => frames.map(inBrief)) },
    packed: isEmptyStack(whole) ? null : packStack(whole),
  };
}

const sizeOf = ({ stack: { text, frames }, packed }) =>
  1 + (text?.length ?? 0) + FRAME_BYTES * frames.flat().length + (packed?.body.length ?? 0);

/**
 * A draft's clean `stack` in brief, and all of it `packed`, given the clean
 * `text` of its frames. A storm is the same few stacks over and over, and only the first of each is
 * cleaned and compressed. The result is shared between events, and must not be changed.
 */
export function cleanStack(draft, text) {
  const sentFrames = recordsIn(draft.exceptions).map(({ frames }) => ({ frames }));
  // Quicker than JSON, as it escapes nothing. It fails on a field nested thousands deep.
  const [, sent] = attempt(() => serialize([text, sentFrames]));
  if (!sent) return clean(text, sentFrames);
  const key = sha256(sent);
  let cleaned = recent.get(key);
  if (!cleaned) {
    cleaned = clean(text, sentFrames);
    recent.set(key, cleaned, { size: sizeOf(cleaned) });
  }
  return cleaned;
}
