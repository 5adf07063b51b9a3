import { createBrotliDecompress, createGunzip, createInflate } from 'node:zlib';
import { invalid, tooLarge } from '../../core/errors.js';

const DECODERS = new Map([
  ['gzip', createGunzip],
  ['deflate', createInflate],
  ['br', createBrotliDecompress],
]);

/** The bytes of a `rawBody` request, decompressed, and refused as soon as they pass `limit`. */
export function readBody({ raw, headers }, limit) {
  const encoding = headers['content-encoding']?.trim().toLowerCase() || 'identity';
  if (encoding !== 'identity' && !DECODERS.has(encoding)) {
    throw invalid('Content-Encoding must be gzip, deflate or br');
  }
  const stream = encoding === 'identity' ? raw : raw.pipe(DECODERS.get(encoding)());
  return new Promise((resolve, reject) => {
    const chunks = [];
    let size = 0;
    stream.on('data', (chunk) => {
      size += chunk.length;
      if (size <= limit) return chunks.push(chunk);
      if (stream !== raw) stream.destroy();
      return reject(tooLarge(`The body is over the limit of ${limit / 2 ** 20} MiB`));
    });
    stream.on('end', () => resolve(Buffer.concat(chunks)));
    stream.on('error', () =>
      reject(invalid('The body is cut short, or is not what its Content-Encoding says')),
    );
  });
}
