import { TraceMap, traceSegment } from '@jridgewell/trace-mapping';
import { INGEST } from '../../../rules/limits.js';
import { IN_BYTECODE } from './keys.js';
import { lastAtOrBefore } from './parts.js';

// Enough to scrub a secret that straddles the place where a line is then cut.
const LINE_READ = 4 * INGEST.lineLength;
const LONGEST_MINIFIED_NAME = 3;

/** How each kind of part is held in memory, from its stored value. */
export const PART_READERS = {
  index: (index) => index,
  page: (mappings) => new TraceMap({ version: 3, sources: [], names: [], mappings }),
  shelf: (sources) => sources,
};

async function trace(readPart, line, column) {
  const { pages, shelves } = await readPart('index');
  const page = lastAtOrBefore(pages, line, column);
  if (page < 0) return null;
  const segment = traceSegment(await readPart(`page ${page}`), line - pages[page][0], column);
  const shelf = shelves.findLastIndex((first) => first <= segment?.[1]);
  const source = shelf >= 0 && (await readPart(`shelf ${shelf}`))[segment[1] - shelves[shelf]];
  return source && { source, line: segment[2], column: segment[3] };
}

function linesAround(source, line) {
  source.lines ??= source.content?.split(/\r\n|[\n\r\u2028\u2029]/) ?? [];
  if (source.lines[line] === undefined) return {};
  const read = (start, end) =>
    source.lines.slice(Math.max(0, start), end).map((text) => text.slice(0, LINE_READ));
  return {
    before: read(line - INGEST.contextLines, line),
    code: read(line, line + 1)[0],
    after: read(line + 1, line + 1 + INGEST.contextLines),
  };
}

/** A name that a minifier made would change at the next build, and split the alert. */
const unlessMinified = (name) =>
  name?.split('.').at(-1).length > LONGEST_MINIFIED_NAME ? name : null;

/**
 * A frame as its author wrote it, not yet scrubbed, or null where the map says nothing.
 * `readPart(name)` gives a part of the map, and `findMarks(source)` its functions, or null.
 */
export async function locate(frame, { readPart, findMarks }) {
  const firstColumn = IN_BYTECODE.test(frame.file) ? 0 : 1;
  const found = await trace(readPart, frame.line - 1, frame.column - firstColumn);
  if (!found) return null;
  const { source, line, column } = found;
  // The source itself comes first, so that a function has one name whatever bundled it.
  const marks = (await (source.parsed ??= source.content && findMarks(source))) || source.marks;
  return {
    function: marks
      ? marks[lastAtOrBefore(marks, line, column)]?.[2]
      : unlessMinified(frame.function),
    file: source.path,
    line: line + 1,
    column: column + 1,
    inApp: !source.isLibrary,
    ...linesAround(source, line),
  };
}
