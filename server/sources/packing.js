import zlib from 'node:zlib';
import { sha256 } from '../core/tokens.js';
import { COMMON_TEXT } from './commonText.js';
import { cleanExceptions, fullBreadcrumb, fullException } from './details.js';
import { parseStack } from './stacks/parseStack.js';
import { joinStack, splitStack } from './stacks/splitting.js';

// Only deflate can start from a dictionary, which is of no use past its window. Brotli is several
// times quicker, so it takes the larger events, and stacks.
const DEFLATE = { dictionary: COMMON_TEXT, level: 2, memLevel: 6, windowBits: 14, chunkSize: 4000 };
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 0 }, chunkSize: 4000 };

// Copies of their own: zlib returns a slice of a larger buffer, all of which a thread would be sent.
const deflate = (json) => new Uint8Array(zlib.deflateSync(json, DEFLATE));
const brotli = (json) => new Uint8Array(zlib.brotliCompressSync(json, BROTLI));

/** By RFC 1950 its first four bits are 8. With its default window, Brotli's are 11. */
const isDeflated = (body) => body[0] % 16 === 8;

export function pack(value) {
  const json = JSON.stringify(value);
  return json.length < 2 ** DEFLATE.windowBits ? deflate(json) : brotli(json);
}

export function unpack(body) {
  const json = isDeflated(body)
    ? zlib.inflateSync(body, { dictionary: COMMON_TEXT })
    : zlib.brotliDecompressSync(body);
  return JSON.parse(json.toString());
}

/** A clean stack as `{hash, body}`. */
export function packStack(stack) {
  const json = JSON.stringify(stack);
  return { hash: sha256(json).slice(0, 32), body: brotli(json) };
}

/** A whole event as its `body` and its packed `stack`, which is null if it has none. */
export function packEvent(event) {
  const { rest, stack } = splitStack(event);
  return { body: pack(rest), stack: stack && packStack(stack) };
}

/**
 * The whole event, from its body and its stack's. One with no `stackBody` has all in its own. Few
 * stored events are ever read, so the work of filling them out, text stacks too, is done here.
 */
export function unpackEvent(body, stackBody) {
  const record = stackBody ? joinStack(unpack(body), unpack(stackBody)) : unpack(body);
  const { stack, exceptions, breadcrumbs } = record;
  const thrown = stack && exceptions.length === 0 ? cleanExceptions(parseStack(stack)) : exceptions;
  return {
    ...record,
    exceptions: thrown.map(fullException),
    breadcrumbs: breadcrumbs.map(fullBreadcrumb),
  };
}
