import { looksInApp } from '../stacks/inApp.js';
import { asRecord, firstText, isBlank, isRecord, recordsIn } from '../values.js';

/** Sentry's lists come as `{values}`, as a bare list, or from old SDKs as their one entry. */
export function valuesOf(container) {
  if (!isRecord(container)) return recordsIn(container);
  return 'values' in container ? recordsIn(container.values) : [container];
}

function readFrames(stacktrace) {
  const frames = recordsIn(asRecord(stacktrace).frames);
  const marksInApp = frames.some((frame) => typeof frame.in_app === 'boolean');
  return frames.reverse().map((frame) => {
    const name = firstText(frame.function, frame.raw_function, frame.symbol);
    const file = firstText(frame.filename, frame.abs_path, frame.module, frame.package);
    return {
      function: name ?? (file ? null : frame.instruction_addr),
      file,
      line: frame.lineno,
      column: frame.colno,
      inApp: marksInApp ? frame.in_app : looksInApp(firstText(frame.module, name), file),
      code: frame.context_line,
      before: frame.pre_context,
      after: frame.post_context,
    };
  });
}

/** Where the stack is when the exception has none, or there is only a message. */
function framesElsewhere(event, threadId) {
  const threads = valuesOf(event.threads);
  const thread =
    threads.find(({ id }) => threadId !== undefined && id === threadId) ??
    threads.find(({ crashed }) => crashed) ??
    threads.find(({ current }) => current) ??
    (threads.length === 1 ? threads[0] : undefined);
  return readFrames(event.stacktrace ?? thread?.stacktrace);
}

const saysAnything = ({ type, value, stacktrace }) =>
  !isBlank(type) || !isBlank(value) || stacktrace;

/** Sentry lists causes oldest first. In a group of exceptions, the root is the one thrown. */
function thrownFirst(values) {
  const newestFirst = values.filter(saysAnything).reverse();
  const root = newestFirst.find(({ mechanism }) => mechanism?.exception_id === 0);
  return root ? [root, ...newestFirst.filter((other) => other !== root)] : newestFirst;
}

/** An event's `exceptions`, the thrown one first, and whether the program `handled` it. */
export function readExceptions(event) {
  const values = thrownFirst(valuesOf(event.exception));
  const exceptions = values.map(({ type, value, stacktrace }) => ({
    type,
    value,
    frames: readFrames(stacktrace),
  }));
  if (!exceptions[0]?.frames.length) {
    const frames = framesElsewhere(event, values[0]?.thread_id);
    if (frames.length > 0) exceptions[0] = { ...exceptions[0], frames };
  }
  return { exceptions, handled: values[0]?.mechanism?.handled };
}
