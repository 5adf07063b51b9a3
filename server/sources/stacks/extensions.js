import { parseStack } from './parseStack.js';

// Safari hides an extension's address behind webkit-masked-url.
const SCHEME = /(?:(?:chrome|moz|safari(?:-web)?|ms-browser)-extension|webkit-masked-url):\/\//;

// The engine's own frames, such as Array.forEach, belong to whoever called them.
const BUILT_IN = /^(?:<anonymous>|native|\[native code\]|index \d+)$/;

const isExtension = ({ file, url }) => SCHEME.test(url ?? file ?? '');

/** Whether every frame of what was thrown, and of its causes, is a browser extension's. */
export function isFromExtension({ stack, exceptions }) {
  const thrown = stack && SCHEME.test(stack) ? [...exceptions, ...parseStack(stack)] : exceptions;
  const isNotOurs = (frame) => isExtension(frame) || !frame.file || BUILT_IN.test(frame.file);
  return (
    thrown.every(({ frames }) => frames.every(isNotOurs)) &&
    thrown.some(({ frames }) => frames.some(isExtension))
  );
}
