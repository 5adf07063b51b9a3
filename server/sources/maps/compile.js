import { decodedMappings, FlattenMap, traceSegment } from '@jridgewell/trace-mapping';
import { attempt } from 'es-toolkit/util';
import { looksInApp } from '../stacks/inApp.js';
import { byPosition, marksOfCode, marksOfMetro } from './functions.js';
import { pagesOf } from './pages.js';
import { MAX_PARSED_LENGTH, packPart } from './parts.js';

const CHARACTERS_A_SHELF = 200_000;
// A minified script's tree takes a hundred times its size in memory.
const MAX_SCRIPT_BYTES = 3_000_000;

const IS_SCRIPT = /\.[cm]?[jt]sx?$/;
const BUNDLERS_OWN = /^(?:webpack\/|__prelude__|\0)/;

/** `webpack://shop/./src/cart.js` and `../../src/cart.js` are both `src/cart.js`. */
const tidyPath = (source) =>
  source
    .replaceAll('\\', '/')
    .replace(/\?.*/, '')
    .replace(/^[a-z][\w+.-]*:\/\/(?:@[^/]*\/)?[^/]*\//i, '')
    .replace(/^(?:\.{0,2}\/)+/, '');

/** In the order in which the library joins the sections of an indexed map. */
const metroFunctionsIn = (json) =>
  json.sections?.flatMap(({ map }) => metroFunctionsIn(map)) ??
  json.sources.map((_, index) => json.x_facebook_sources?.[index]?.[0]);

function readSources(json, map) {
  const ignored = new Set(map.ignoreList);
  const metro = metroFunctionsIn(json);
  return map.resolvedSources.map((source, index) => {
    const path = tidyPath(source);
    const given = map.sourcesContent?.[index];
    const content = typeof given === 'string' && given.length <= MAX_PARSED_LENGTH ? given : null;
    return {
      path,
      isLibrary: ignored.has(index) || !looksInApp(null, path) || BUNDLERS_OWN.test(path),
      content,
      marks: metro[index] && attempt(() => marksOfMetro(metro[index]))[1],
    };
  });
}

const lacksFunctions = ({ path, content, marks }) => !marks && !(content && IS_SCRIPT.test(path));

/** For sources that are absent or no JavaScript: the minified script's functions, traced back. */
function markFromScript(map, sources, code) {
  const spell = ({ text, at }) => {
    const segment = traceSegment(map, ...at);
    return (segment?.[0] === at[1] && map.names[segment[4]]) || text;
  };
  const inScript = marksOfCode(code, '', spell);
  const marksOf = sources.map((source) => (lacksFunctions(source) ? [] : null));
  let next = 0;
  decodedMappings(map).forEach((segments, line) => {
    for (const [column, source, sourceLine, sourceColumn] of segments) {
      while (next < inScript.length && byPosition(inScript[next], [line, column]) <= 0) next += 1;
      marksOf[source]?.push([sourceLine, sourceColumn, inScript[next - 1]?.[2] ?? null]);
    }
  });
  marksOf.forEach((marks, index) => {
    if (!marks) return;
    sources[index].marks = marks
      .sort(byPosition)
      .filter((mark, at) => mark[2] !== marks[at - 1]?.[2]);
  });
}

function* shelvesOf(sources) {
  let first = 0;
  let size = 0;
  for (const [index, { path, content, marks }] of sources.entries()) {
    size += path.length + (content?.length ?? 0) + 20 * (marks?.length ?? 0);
    if (size < CHARACTERS_A_SHELF && index < sources.length - 1) continue;
    yield { first, sources: sources.slice(first, index + 1) };
    first = index + 1;
    size = 0;
  }
}

/** Turns a map's JSON into the parts of parts.js, as `{name, body}`. Throws if it is no map. */
export async function compileMap(json, script) {
  const map = new FlattenMap(json);
  const sources = readSources(json, map);
  const needsScript = sources.some((source) => !source.isLibrary && lacksFunctions(source));
  if (needsScript && script?.size <= MAX_SCRIPT_BYTES) {
    const code = (await script.read()).toString();
    // Hermes's bytecode is no script, and its frames then keep the names that they came with.
    attempt(() => markFromScript(map, sources, code));
  }

  const index = { pages: [], shelves: [] };
  const parts = [];
  const add = (name, value) => parts.push({ name, body: packPart(value) });
  for (const { start, mappings } of pagesOf(json, map)) {
    add(`page ${index.pages.push(start) - 1}`, mappings);
  }
  for (const shelf of shelvesOf(sources)) {
    add(`shelf ${index.shelves.push(shelf.first) - 1}`, shelf.sources);
  }
  add('index', index);
  return parts;
}
