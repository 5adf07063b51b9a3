import { uniq } from 'es-toolkit/array';
import { IMPACT } from '../../rules/impact.js';
import { cut, oneLine } from '../../rules/text.js';
import { isOwn } from './grouping/place.js';
import { parseStack } from './stacks/parseStack.js';
import { asRecord } from './values.js';

const ENDPOINT_TAGS = ['transaction', 'endpoint', 'route', 'http.route', 'handler'];
const SEARCHED_FRAMES = 10;

const ORIGIN = /^[a-z][\w+.-]*:\/\/[^/]*/i;
// A number, an address, or a code with three digits or more. v1, oauth2 and p95 are names.
const VALUE = /^\+?\d+$|^[^@]+(?:@|%40)|^(?=(?:\D*\d){3})[\w-]{6,}$/;
const TOKEN = /^[\w-]{16,}$/;
const EXTENSION = /(?=\.[a-z]{2,5}$)/;
// What a transaction that was named after a URL has around its path. Rails writes users#show.
const AROUND_PATH = /(?<=^|\s)https?:\/\/[^/\s]*(?=\/)|[?;][\w%.[\]-]+=.*/g;

const asLine = (text) => cut(oneLine(text), IMPACT.placeLength);
const textOf = (value) => (typeof value === 'string' ? value.slice(0, 1000).trim() : '');
const pathOf = (url) => url.replace(ORIGIN, '').split(/[?#]/, 1)[0];

/** Random letters have capitals far more often than a camel-case name has. */
function isToken(text) {
  const capitals = TOKEN.test(text) ? text.replace(/[^A-Z]/g, '').length : 0;
  return capitals >= text.length / 3 && /[a-z]/.test(text);
}

function maskSegment(segment) {
  if (VALUE.test(segment)) return ':id';
  const [name, extension = ''] = segment.split(EXTENSION);
  return VALUE.test(name) || isToken(name) ? `:id${extension}` : segment;
}

const maskPath = (path) => path.replace(AROUND_PATH, '').replace(/(?<=\/)[^/\s]+/g, maskSegment);

function requestLine(request) {
  const url = textOf(request?.url);
  return url && `${textOf(request.method).toUpperCase()} ${pathOf(url) || '/'}`;
}

/** A clean event's transaction, else its request, with the values in its path masked. Or null. */
export function endpointOf({ tags, request, payload }) {
  const named = tags[ENDPOINT_TAGS.find((key) => tags[key])];
  const line = textOf(named) || requestLine(request ?? asRecord(payload).request);
  return line ? asLine(maskPath(line)) : null;
}

/** Null where the runtime or a minifier left no name worth showing. */
function functionOf(frame) {
  const name = (frame.function ?? '').replace(/^(?:async )?(?:Object\.)?| \[as .*|[/<]+$/g, '');
  return name.length <= 2 || /<(?:anonymous|module|unknown|lambda)>$/.test(name) ? null : name;
}

/**
 * Of a stack, or of a whole event's `exceptions` as `{frames}`: its `top` own function, or that
 * frame's file if it has no name, and the `names` of its own functions and files.
 */
export function ownCodeOf({ text, frames: lists }) {
  const chain = lists.length === 0 && text ? parseStack(text).map(({ frames }) => frames) : lists;
  const own = chain.flat().filter(isOwn).slice(0, SEARCHED_FRAMES);
  const pairs = own.map((frame) => [functionOf(frame), pathOf(frame.file ?? '')]);
  const [name, path] = pairs[0] ?? [];
  const top = name ?? path?.split(/[/\\]/).at(-1);
  // The end of a long path is what tells it from others.
  const names = pairs.flat().filter(Boolean);
  return {
    top: top ? asLine(top) : null,
    names: uniq(names.map((one) => oneLine(one.slice(-IMPACT.placeLength)).toWellFormed())),
  };
}
