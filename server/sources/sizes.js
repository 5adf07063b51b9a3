import { tooLarge } from '../core/errors.js';

const sizeName = (bytes) => (bytes < 2 ** 20 ? `${bytes / 2 ** 10} KiB` : `${bytes / 2 ** 20} MiB`);

export const overLimit = (what, bytes) =>
  tooLarge(`${what} is over the limit of ${sizeName(bytes)}`);
