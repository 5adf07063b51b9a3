import { promisify } from 'node:util';
import { brotliDecompress, unzip } from 'node:zlib';
import { invalid } from '../../core/errors.js';
import { overLimit } from '../../sources/sizes.js';

const DECODERS = new Map([
  ['gzip', promisify(unzip)],
  ['x-gzip', promisify(unzip)],
  ['deflate', promisify(unzip)],
  ['br', promisify(brotliDecompress)],
]);

/** After a refusal the rest is still read and dropped, so that the sender gets to see the reply. */
const receive = (stream, limit) =>
  new Promise((resolve, reject) => {
    const chunks = [];
    let size = 0;
    stream.on('data', (chunk) => {
      if (size > limit) return;
      size += chunk.length;
      if (size <= limit) chunks.push(chunk);
      else reject(overLimit('The body', limit));
    });
    stream.on('end', () => resolve(chunks.length === 1 ? chunks[0] : Buffer.concat(chunks)));
    stream.on('error', () => reject(invalid('The body is cut short')));
  });

/** The bytes of a `rawBody` request, decompressed, and refused as soon as they pass `limit`. */
export async function readBody({ raw, headers }, limit) {
  if (Number(headers['content-length']) > limit) throw overLimit('The body', limit);
  // Ruby's SDK sends the header with no value.
  const encoding = headers['content-encoding']?.toLowerCase() || 'identity';
  if (encoding === 'identity') return receive(raw, limit);

  const decode = DECODERS.get(encoding);
  if (!decode) throw invalid('Content-Encoding must be gzip, deflate or br');
  return decode(await receive(raw, limit), { maxOutputLength: limit }).catch((error) => {
    throw error.code === 'ERR_BUFFER_TOO_LARGE'
      ? overLimit('The decompressed body', limit)
      : invalid('The body is cut short, or is not what its Content-Encoding says');
  });
}
