import { cleanExceptions } from '../details.js';
import { parseStack } from './parseStack.js';

// A stack is `{text, frames}`: the frames' lines of one that came as text, and a list of frames for
// each exception. The rest of an event keeps what differs each time, such as the messages.

const isIndented = (line) => line[0] === ' ' || line[0] === '\t';

/**
 * A stack's text as the `lines` of its frames and what is `around` them. Most languages indent the
 * frames and not the message. Those that indent nothing send no message either.
 */
export function splitStackText(text) {
  if (!text) return { lines: null, around: null };
  const all = text.split('\n');
  const first = all.findIndex(isIndented);
  if (first < 0) return { lines: text, around: ['', ''] };
  const lines = all.slice(first, all.findLastIndex(isIndented) + 1).join('\n');
  const start = all.slice(0, first).reduce((length, line) => length + line.length + 1, 0);
  return { lines, around: [text.slice(0, start), text.slice(start + lines.length)] };
}

export const isEmptyStack = ({ text, frames }) => !text && frames.every((list) => !list.length);

/** A clean event as its `stack`, null if it has none, and the `rest`. */
export function splitStack(event) {
  const { lines, around } = splitStackText(event.stack);
  const stack = { text: lines, frames: event.exceptions.map(({ frames }) => frames) };
  const exceptions = event.exceptions.map((exception) => ({ ...exception, frames: [] }));
  return {
    rest: { ...event, stack: around, exceptions },
    stack: isEmptyStack(stack) ? null : stack,
  };
}

/** Frames beside a text, as a source map leaves them, take the place of those in the text. */
export function joinStack(rest, { text: lines, frames }) {
  const text = rest.stack && rest.stack.join(lines ?? '');
  const isOnlyText = text && rest.exceptions.length === 0 && frames.length > 0;
  const exceptions = isOnlyText ? cleanExceptions(parseStack(text)) : rest.exceptions;
  return {
    ...rest,
    stack: text,
    exceptions: exceptions.map((exception, at) => ({
      ...exception,
      frames: frames[at] ?? exception.frames,
    })),
  };
}
