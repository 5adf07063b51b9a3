import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';

// A map is stored in small parts, so that an event reads a few kilobytes of it whatever its size:
// - `index`: `{pages, shelves}`, the first position of each page and first source of each shelf;
// - `page N`: a stretch of the mappings, with its first line as line 0;
// - `shelf N`: some sources, each `{path, isLibrary, content, marks}`.

const QUICK = { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } };

/** Parsing more than this would keep an event waiting for seconds. */
export const MAX_PARSED_LENGTH = 2_000_000;

export const packPart = (value) => new Uint8Array(brotliCompressSync(JSON.stringify(value), QUICK));

export const unpackPart = (bytes) => brotliDecompressSync(bytes).toString();

/** The index of the last of `starts`, each `[line, column]`, at or before a position, or else -1. */
export const lastAtOrBefore = (starts, line, column) =>
  starts.findLastIndex((start) => start[0] < line || (start[0] === line && start[1] <= column));
