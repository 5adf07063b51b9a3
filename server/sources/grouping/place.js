import { remembering } from '../remembering.js';
import { asText } from '../repair.js';
import { parseStack } from '../stacks/parseStack.js';
import { maskNumbers } from './firstVersion.js';

// Both versions of the fingerprint are made from this, so a change here strands stored alerts.

const TOP_FRAMES = 3;

/** Browsers disagree about `Cart.total` and `total/<`, and minifiers rename at every build. */
const functionName = remembering((name) => {
  const bare = name.replace(/ \[as .*|[/<]+$/, '');
  const last = bare.slice(bare.lastIndexOf('.') + 1);
  return last.length <= 2 || last === '<anonymous>' ? '' : maskNumbers(last);
});

/** The file's own name: no folder, query, extension or bundle hash. */
const fileName = remembering((path) => {
  // React Native names one bundle in two ways, for Android and for iOS.
  if (/\.(?:android\.|ios\.|js)bundle$/.test(path)) return '';
  const [name] = path.split(/[?#]/)[0].split(/[/\\]/).at(-1).split('.');
  const isHash = (part) => /\d|[A-Z].*[A-Z]/.test(part);
  return maskNumbers(
    name.replace(/-(?:[\w-]{8}|[\da-f]{6,})$/, (part) => (isHash(part) ? '' : part)),
  );
});

export const maskAsAtFirst = remembering(maskNumbers);

const isNative = ({ file }) => file === '[native code]' || file === '<anonymous>';

export const isOwn = (frame) => frame.inApp && !isNative(frame);

/** A framework's wrapper has none of the team's frames, which are then found in its cause. */
function topFrames(chain) {
  const own = chain.find(({ frames }) => frames.some(isOwn))?.frames.filter(isOwn);
  return (own ?? chain[0]?.frames.filter((frame) => !isNative(frame)) ?? []).slice(0, TOP_FRAMES);
}

/** Where an event comes from: its error's `type`, and the `frames` that count as "file function". */
export function placeOf({ stack, exceptions }, errorCode) {
  const chain = exceptions.length === 0 && stack ? parseStack(stack, TOP_FRAMES) : exceptions;
  return {
    type: maskAsAtFirst(chain[0]?.type ?? '') + asText(errorCode),
    frames: topFrames(chain).map(
      (frame) => `${fileName(frame.file ?? '')} ${functionName(frame.function ?? '')}`,
    ),
    causes: chain.map(({ type, value }) => `${type}: ${value}`),
  };
}
