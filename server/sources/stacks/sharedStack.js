import { attempt } from 'es-toolkit/util';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../../rules/time.js';
import { sha256 } from '../../core/tokens.js';
import { cleanExceptions } from '../details.js';
import { packStack } from '../packing.js';
import { forgettable } from '../remembering.js';
import { recordsIn } from '../values.js';
import { isEmptyStack } from './splitting.js';

// What a frame takes in memory, with no source.
const FRAME_BYTES = 100;

// Briefly, since an erasure empties only the cache of the server that runs it.
const recent = forgettable(
  new LRUCache({ max: 4000, maxSize: 16_000_000, ttl: MINUTE, ttlAutopurge: true }),
);

function clean(text, sentFrames) {
  const stack = { text, frames: cleanExceptions(sentFrames).map(({ frames }) => frames) };
  const packed = isEmptyStack(stack) ? null : packStack(stack);
  // Source is most of a stack, and nothing but the packed one needs it.
  for (const frame of stack.frames.flat()) frame.code = frame.before = frame.after = undefined;
  return { stack, packed };
}

const sizeOf = ({ stack: { text, frames }, packed }) =>
  1 + (text?.length ?? 0) + FRAME_BYTES * frames.flat().length + (packed?.body.length ?? 0);

/**
 * A draft's clean `stack` without its lines of source, and all of it `packed`, given the clean
 * `text` of its frames. A storm is the same few stacks over and over, and only the first of each is
 * cleaned and compressed. The result is shared between events, and must not be changed.
 */
export function cleanStack(draft, text) {
  const sentFrames = recordsIn(draft.exceptions).map(({ frames }) => ({ frames }));
  // This fails on a field nested thousands deep, which cleaning cuts.
  const [, sent] = attempt(() => JSON.stringify([text, sentFrames]));
  if (!sent) return clean(text, sentFrames);
  const key = sha256(sent);
  let cleaned = recent.get(key);
  if (!cleaned) {
    cleaned = clean(text, sentFrames);
    recent.set(key, cleaned, { size: sizeOf(cleaned) });
  }
  return cleaned;
}
