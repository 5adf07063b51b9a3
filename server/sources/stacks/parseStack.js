import { readFrameLine } from './frameLine.js';

const PYTHON_FRAME = /^[ \t]*File "/m;
const CAUSE = /^(?:Caused by:|\[cause\]:|--->) */;

/** "TypeError: x is not a function" has a type, and "disk is full: /data" does not. */
function readHeading(line) {
  const text = line.replace(/^(?:Exception in thread "[^"]*"|Uncaught|Unhandled exception\.) /, '');
  const [, type, value] = /^([a-z_][\w$.\\]*)(?:: (.*)|:?)$/i.exec(text) ?? [];
  return type ? { type, value } : { type: null, value: text };
}

function* trimmedLines(text) {
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start) + 1 || text.length;
    const line = text.slice(start, end).trim();
    if (line) yield line;
    start = end;
  }
}

/** Most languages: a heading, its frames innermost first, and then each cause in the same way. */
function parseInnermostFirst(text, wantedInApp) {
  const exceptions = [{ frames: [] }];
  let before = '';
  let inApp = 0;
  for (const line of trimmedLines(text)) {
    const frame = readFrameLine(line, before);
    if (frame) exceptions.at(-1).frames.push(frame);
    else if (!before && !/^\d+: /.test(line)) Object.assign(exceptions[0], readHeading(line));
    else if (CAUSE.test(line))
      exceptions.push({ ...readHeading(line.replace(CAUSE, '')), frames: [] });
    if (frame?.inApp && (inApp += 1) >= wantedInApp) break;
    before = line;
  }
  return exceptions;
}

/** Python: causes first, frames outermost first with their code indented below, the heading last. */
function parsePython(text) {
  const exceptions = [];
  let frames = [];
  for (const line of text.split(/\r?\n/)) {
    const trimmed = line.trim();
    const frame = trimmed.startsWith('File "') && readFrameLine(trimmed, '');
    if (frame) frames.push(frame);
    else if (frames.length === 0 || !trimmed) continue;
    else if (/^\s/.test(line)) frames.at(-1).code ??= trimmed;
    else {
      exceptions.push({ ...readHeading(trimmed), frames: frames.reverse() });
      frames = [];
    }
  }
  if (frames.length > 0) exceptions.push({ frames: frames.reverse() });
  return exceptions.reverse();
}

/**
 * Reads a stack that came as text into `[{type, value, frames}]`, or none if it has no frame that
 * is recognised. It may stop once it has `wantedInApp` frames of the team's own code.
 */
export function parseStack(text, wantedInApp = Infinity) {
  const isPython = text.includes('File "') && PYTHON_FRAME.test(text);
  const exceptions = isPython ? parsePython(text) : parseInnermostFirst(text, wantedInApp);
  return exceptions.some(({ frames }) => frames.length > 0) ? exceptions : [];
}
