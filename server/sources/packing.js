import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { sha256 } from '../core/tokens.js';
import { cleanExceptions, fullBreadcrumb, fullException } from './details.js';
import { parseStack } from './stacks/parseStack.js';
import { joinStack, splitStack } from './stacks/splitting.js';

// This more than halves a typical event, in little over half the time of deflate's fastest level.
const FASTEST = { params: { [constants.BROTLI_PARAM_QUALITY]: 0 }, chunkSize: 4000 };

// A copy of its own: zlib returns a slice of a larger buffer, all of which a thread would be sent.
const compress = (json) => new Uint8Array(brotliCompressSync(json, FASTEST));

export const pack = (value) => compress(JSON.stringify(value));

export const unpack = (body) => JSON.parse(brotliDecompressSync(body).toString());

/** A clean stack as `{hash, body}`. */
export function packStack(stack) {
  const json = JSON.stringify(stack);
  return { hash: sha256(json).slice(0, 32), body: compress(json) };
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
