import { decodedMappings, encodedMappings, presortedDecodedMap } from '@jridgewell/trace-mapping';
import { decode } from 'vlq';

const SEGMENTS_A_PAGE = 4096;

/** Decoded all at once, a map's mappings would take thirty times their size in memory. */
function* readInTurn(mappings) {
  const position = [0, 0, 0, 0];
  let line = 0;
  for (const [text] of mappings.matchAll(/;|[^;,]+/g)) {
    if (text === ';') {
      line += 1;
      position[0] = 0;
      continue;
    }
    const steps = decode(text).slice(0, position.length);
    yield [line, steps.map((step, field) => (position[field] += step))];
  }
}

function* readJoined(map) {
  for (const [line, segments] of decodedMappings(map).entries()) {
    for (const segment of segments) yield [line, segment.slice(0, 4)];
  }
}

function finish({ start, lines }) {
  const page = presortedDecodedMap({ version: 3, sources: [], names: [], mappings: lines });
  return { start, mappings: encodedMappings(page) };
}

/** A map's mappings in stretches that each stand alone, as `{start, mappings}`. Names are dropped. */
export function* pagesOf(json, map) {
  let page = null;
  for (const [line, segment] of json.sections ? readJoined(map) : readInTurn(json.mappings)) {
    page ??= { start: [line, segment[0]], lines: [], size: 0 };
    while (page.lines.length <= line - page.start[0]) page.lines.push([]);
    page.lines.at(-1).push(segment);
    if ((page.size += 1) < SEGMENTS_A_PAGE) continue;
    yield finish(page);
    page = null;
  }
  if (page) yield finish(page);
}
