import { looksInApp } from '../stacks/inApp.js';
import { asRecord, firstText, isBlank, isRecord, recordsIn } from '../values.js';

/** Sentry's lists come as `{values}`, as a bare list, or from old SDKs as their one entry. */
export function valuesOf(container) {
  if (!isRecord(container)) return recordsIn(container);
  return 'values' in container ? recordsIn(container.values) : [container];
}

// Unless they are told otherwise, these SDKs mark the frames of dependencies as the team's own.
const DEPENDENCY_FOLDERS = new Map([
  ['go', '/pkg/mod/'],
  ['php', '/vendor/'],
]);

/** The debug id of each script that has one, by the script's address. */
const readDebugIds = ({ debug_meta: meta }) =>
  new Map(
    recordsIn(asRecord(meta).images)
      .filter(({ type }) => type === 'sourcemap')
      .map((image) => [image.code_file, image.debug_id]),
  );

function readFrames(stacktrace, { platform, debugIds }) {
  const dependencies = DEPENDENCY_FOLDERS.get(platform);
  const frames = recordsIn(asRecord(stacktrace).frames);
  const marksInApp = frames.some((frame) => typeof frame.in_app === 'boolean');
  return frames.reverse().map((frame) => {
    const name = firstText(frame.function, frame.raw_function, frame.symbol);
    const file = firstText(frame.filename, frame.abs_path, frame.module, frame.package);
    const isDependency = dependencies && file?.includes(dependencies);
    const url = firstText(frame.abs_path, frame.filename);
    return {
      function: name ?? frame.instruction_addr,
      file,
      line: frame.lineno,
      column: frame.colno,
      url: frame.colno && url !== file ? url : undefined,
      debugId: debugIds.get(url),
      inApp: marksInApp
        ? frame.in_app && !isDependency
        : looksInApp(firstText(frame.module, name), file),
      code: frame.context_line,
      before: frame.pre_context,
      after: frame.post_context,
    };
  });
}

/** Where the stack is when the exception has none, or there is only a message. */
function framesElsewhere(event, threadId, origin) {
  const threads = valuesOf(event.threads);
  const thread =
    threads.find(({ id }) => threadId !== undefined && id === threadId) ??
    threads.find(({ crashed }) => crashed) ??
    threads.find(({ current }) => current) ??
    (threads.length === 1 ? threads[0] : undefined);
  return readFrames(event.stacktrace ?? thread?.stacktrace, origin);
}

const saysAnything = ({ type, value, stacktrace }) =>
  !isBlank(type) || !isBlank(value) || stacktrace;

/** Sentry lists causes oldest first. In a group of exceptions, the root is the one thrown. */
function thrownFirst(values, platform) {
  const newestFirst = values.filter(saysAnything).reverse();
  // Until late 2025, Go's SDK gave the root's id to the oldest cause.
  if (platform === 'go') return newestFirst;
  const root = newestFirst.find(({ mechanism }) => mechanism?.exception_id === 0);
  return root ? [root, ...newestFirst.filter((other) => other !== root)] : newestFirst;
}

/** An event's `exceptions`, the thrown one first, and the `mechanism` that caught it. */
export function readExceptions(event) {
  const values = thrownFirst(valuesOf(event.exception), event.platform);
  const origin = { platform: event.platform, debugIds: readDebugIds(event) };
  const exceptions = values.map(({ type, value, stacktrace }) => ({
    type,
    value,
    frames: readFrames(stacktrace, origin),
  }));
  if (!exceptions[0]?.frames.length) {
    const frames = framesElsewhere(event, values[0]?.thread_id, origin);
    if (frames.length > 0) exceptions[0] = { ...exceptions[0], frames };
  }
  return { exceptions, mechanism: asRecord(values[0]?.mechanism) };
}
