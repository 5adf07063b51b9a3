import { finished, PassThrough } from 'node:stream';
import zlib from 'node:zlib';
import { INGEST } from '../../../rules/limits.js';
import { invalid, Refusal } from '../../core/errors.js';
import { pace } from '../../core/pacing.js';
import { overLimit } from '../../sources/sizes.js';

const PLAIN = { stream: () => new PassThrough() };
const ZIP = { atOnce: zlib.unzipSync, stream: zlib.createUnzip };
const BROTLI = {
  atOnce: zlib.brotliDecompressSync,
  stream: zlib.createBrotliDecompress,
  hasLargeWindow: true,
};
// Node has it from 22.15. Its window is held to Brotli's 16 MiB.
const ZSTD = zlib.createZstdDecompress && {
  atOnce: zlib.zstdDecompressSync,
  stream: zlib.createZstdDecompress,
  params: { [zlib.constants.ZSTD_d_windowLogMax]: 24 },
  hasLargeWindow: true,
};
const DECODERS = new Map(
  Object.entries({
    identity: PLAIN,
    gzip: ZIP,
    'x-gzip': ZIP,
    deflate: ZIP,
    br: BROTLI,
    zstd: ZSTD,
  }),
);

const cutShort = () => invalid('The body is cut short, or is not what its Content-Encoding says');

/** Only on a 415 does Sentry's Python SDK fall back to gzip. */
function unsupported() {
  const known = ZSTD ? 'gzip, deflate, br, zstd' : 'gzip, deflate, br';
  return new Refusal(415, 'unsupported_encoding', `Content-Encoding must be one of: ${known}`, {
    headers: { 'accept-encoding': known },
  });
}

/** Resolves to the whole of a small body. A larger one is left in its stream, paused. */
const receiveIfSmall = (raw) =>
  new Promise((resolve, reject) => {
    const chunks = [];
    let size = 0;
    const onEnd = () => resolve(chunks.length === 1 ? chunks[0] : Buffer.concat(chunks));
    function onData(chunk) {
      chunks.push(chunk);
      size += chunk.length;
      if (size <= INGEST.smallBodyBytes) return;
      raw.pause().off('data', onData).off('end', onEnd);
      raw.unshift(Buffer.concat(chunks.splice(0)));
      resolve(null);
    }
    raw.on('data', onData).on('end', onEnd);
    raw.on('error', () => reject(cutShort()));
  });

/** Null if it turns out not to be small. The thread pool would cost more than the work does. */
function decodeIfSmall({ atOnce, params }, bytes) {
  try {
    return atOnce(bytes, { params, maxOutputLength: INGEST.smallBodyBytes });
  } catch (error) {
    if (error.code === 'ERR_BUFFER_TOO_LARGE') return null;
    throw cutShort();
  }
}

/** Decodes only as fast as its reader asks. `received` is the body, if all of it has come. */
async function* decodeInPieces(raw, received, decoder, limit, room) {
  let decoding;
  try {
    if (decoder.hasLargeWindow) await room.forDecoder();
    decoding = decoder.stream({ params: decoder.params, chunkSize: 64 * 1024 });
    if (received) decoding.end(received);
    else {
      raw.pipe(decoding);
      finished(raw, (error) => error && decoding.destroy(error));
    }
    let size = 0;
    for await (const piece of decoding) {
      size += piece.length;
      if (size > limit) throw overLimit('The body', limit);
      yield piece;
    }
  } catch (error) {
    throw error instanceof Refusal ? error : cutShort();
  } finally {
    // After a refusal the rest is still read and dropped, so that the sender gets to see the reply.
    raw.unpipe(decoding).resume();
  }
}

/**
 * The body of a `rawBody` request as an iterator of decompressed pieces, which is refused as soon as
 * it passes `limit`. `room` is the request's share of the budget, from `ctx.ingest.withRoom`.
 */
export async function openBody({ raw, headers }, limit, room) {
  if (Number(headers['content-length']) > limit) throw overLimit('The body', limit);
  // Ruby's SDK sends the header with no value.
  const decoder = DECODERS.get(headers['content-encoding']?.toLowerCase() || 'identity');
  if (!decoder) throw unsupported();

  const received = await receiveIfSmall(raw);
  const whole =
    received && decoder.atOnce ? await pace(() => decodeIfSmall(decoder, received)) : received;
  return whole ? [whole].values() : decodeInPieces(raw, received, decoder, limit, room);
}

/** The same, all kept. */
export async function readBody(request, limit, room) {
  const pieces = [];
  for await (const piece of await openBody(request, limit, room)) {
    await room.keep(piece.length);
    pieces.push(piece);
  }
  return pieces.length === 1 ? pieces[0] : Buffer.concat(pieces);
}
