import { sha256 } from '../../core/tokens.js';

// What a map is found by. Uploads and frames must spell these alike.

const DEBUG_ID = /^([\da-f]{8})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{12})$/i;

/** In lower case and with hyphens, or undefined for what is no debug id. */
export const readDebugId = (value) =>
  typeof value === 'string'
    ? DEBUG_ID.exec(value.trim())?.slice(1).join('-').toLowerCase()
    : undefined;

/** `~/a/b.js`, `app:///a/b.js` and `https://cdn.example.com/a/b.js?v=2` are all `a/b.js`. */
export const pathOf = (url) =>
  url
    .replace(/[?#][^]*/, '')
    .replaceAll('\\', '/')
    .replace(/^(?:~|[a-z][\w+.-]*:\/\/[^/]*)?\/*/i, '');

export const addressKey = ({ release, dist }, url) =>
  sha256(JSON.stringify([release, dist ?? '', pathOf(url)])).slice(0, 32);

/** A further key of a map with no debug id. One that has another id than a frame's is not its map. */
export const withNoId = (key) => `${key} no id`;

/** How Hermes prints a place in bytecode, whose columns count from 0. Sentry's SDK mends both. */
export const IN_BYTECODE = /^address at /;

/** The keys that may hold a frame's map, best first. `build` is its event's `{release, dist}`. */
export function keysOfFrame({ debugId, url, file }, { release, dist }) {
  const address = release && (url ?? file)?.replace(IN_BYTECODE, '');
  const byAddress = [
    address && dist && addressKey({ release, dist }, address),
    address && addressKey({ release }, address),
  ].filter(Boolean);
  return debugId ? [debugId, ...byAddress.map(withNoId)] : byAddress;
}
