import { unzipSync } from 'node:zlib';
import { INGEST } from '../../../rules/limits.js';
import { invalid } from '../../core/errors.js';
import { overLimit } from '../sizes.js';
import { parseJson } from '../values.js';

const looksLikeJson = (bytes) => /^\s*\{/.test(bytes.toString('utf8', 0, 100));

/** The legacy route takes JSON, base64 of JSON, or base64 of zlib, with no header to say which. */
function decode(bytes) {
  if (looksLikeJson(bytes)) return bytes;
  const decoded = Buffer.from(bytes.toString('latin1'), 'base64');
  if (looksLikeJson(decoded)) return decoded;
  try {
    return unzipSync(decoded, { maxOutputLength: INGEST.eventBytes });
  } catch (error) {
    throw error.code === 'ERR_BUFFER_TOO_LARGE'
      ? overLimit('The event', INGEST.eventBytes)
      : invalid('The event must be a JSON object');
  }
}

/** The body of the legacy store route, as the envelope that a newer SDK would have sent. */
export function readStoreBody(bytes) {
  const payload = decode(bytes);
  // Early tracing SDKs send their transactions here too.
  const isTransaction =
    payload.includes('"transaction"') && parseJson(payload)?.type === 'transaction';
  return { header: {}, items: [{ type: isTransaction ? 'transaction' : 'event', payload }] };
}
