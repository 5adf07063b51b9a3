import { tooLarge } from '../core/errors.js';
import { parseJson } from './values.js';

const [COMMA, BRACKET, BRACE] = Buffer.from(',[{');

const sizeName = (bytes) => (bytes < 2 ** 20 ? `${bytes / 2 ** 10} KiB` : `${bytes / 2 ** 20} MiB`);

export const overLimit = (what, bytes) =>
  tooLarge(`${what} is over the limit of ${sizeName(bytes)}`);

/** Refuses JSON of more than about `max` values unparsed, as each takes many times its bytes. */
export function parseUnlessBroad(bytes, max) {
  let values = 0;
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === COMMA || byte === BRACKET || byte === BRACE) values += 1;
  }
  if (values > max) throw tooLarge(`The body is over the limit of ${max} values`);
  return parseJson(bytes);
}
