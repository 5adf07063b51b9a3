import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { cleanExceptions, fullBreadcrumb, fullException } from './details.js';
import { parseStack } from './stacks/parseStack.js';

// This more than halves a typical event, in little over half the time of deflate's fastest level.
const FASTEST = { params: { [constants.BROTLI_PARAM_QUALITY]: 0 }, chunkSize: 4000 };

export function packEvent(record) {
  const packed = brotliCompressSync(JSON.stringify(record), FASTEST);
  // A copy of its own: zlib returns a slice of a larger buffer, all of which a thread would be sent.
  return new Uint8Array(packed);
}

/** Few stored events are ever read, so the work of filling them out, text stacks too, is done here. */
export function unpackEvent(body) {
  const record = JSON.parse(brotliDecompressSync(body).toString());
  const { stack, exceptions, breadcrumbs } = record;
  const thrown = stack && exceptions.length === 0 ? cleanExceptions(parseStack(stack)) : exceptions;
  return {
    ...record,
    exceptions: thrown.map(fullException),
    breadcrumbs: breadcrumbs.map(fullBreadcrumb),
  };
}
