import { looksInApp } from './inApp.js';

// Longer lines are minified source or data. This also bounds what a pattern can cost.
const MAX_FRAME_LENGTH = 400;

const LOCATION = /(?::line |:|\()(\d+)(?::(\d+)|\))?$/;

/** `location` is `file`, `file:line`, `file:line:column`, `file:line 3` or `file(3)`. */
function frameAt(name, location = '') {
  const match = LOCATION.exec(location);
  const file = (match ? location.slice(0, match.index) : location) || null;
  return {
    function: name?.trim() || null,
    file,
    line: match?.[1],
    column: match?.[2],
    inApp: looksInApp(name, file),
  };
}

const withoutArguments = (call) => call.replace(/\([^()]*\)$/, '');

/** What follows "at " in JavaScript, Java, .NET and Rust. */
function afterAt(text) {
  const dotNet = text.indexOf(') in ');
  if (dotNet > 0)
    return frameAt(withoutArguments(text.slice(0, dotNet + 1)), text.slice(dotNet + 5));
  const script = text.indexOf(' (');
  if (script > 0)
    return frameAt(text.slice(0, script), text.slice(script + 2).replace(/\)( \{)?$/, ''));
  const call = /^([^(]+)\(([^()]*)\)(?: ~?\[[^\]]*\])?$/.exec(text);
  if (!call) return text.includes(' ') && !LOCATION.test(text) ? null : frameAt(null, text);
  const [, name, inside] = call;
  return frameAt(
    name.slice(name.lastIndexOf('/') + 1),
    /^\w+\.\w+(:\d+)?$/.test(inside) ? inside : '',
  );
}

const FORMATS = [
  [/^at (?:async )?(.+)/, ([, text]) => afterAt(text)],
  // Python
  [
    /^File "([^"]*)", line (\d+)(?:, in (.+))?/,
    ([, file, line, name]) => frameAt(name, `${file}:${line}`),
  ],
  // PHP
  [
    /^#\d+ ([^(]+\(\d+\)|\[internal function\]): ([^(]+)/,
    ([, place, name]) => frameAt(name, place),
  ],
  // Ruby
  [/^(?:from )?([^\s:]+:\d+):in [`']([^']*)'/, ([, place, name]) => frameAt(name, place)],
  // Dart, and V8's frames without their "at"
  [
    /^(?:#\d+ +(\S[^(]*)|([^\s(]+) )\((\S+\d)\)$/,
    ([, numbered, name, place]) => frameAt(numbered ?? name, place),
  ],
  // Firefox and Safari
  [/^([^\s@]*|\w+ code)@(\S+:\d+|\[native code\])$/, ([, name, place]) => frameAt(name, place)],
];

/** The frame on one trimmed line of a stack, if there is one. Go and Rust name it on the line `before`. */
export function readFrameLine(line, before) {
  if (line.length > MAX_FRAME_LENGTH) return null;
  if (before.length <= MAX_FRAME_LENGTH) {
    const go = /^(\S+\.go:\d+)(?: \+0x[\da-f]+)?$/.exec(line);
    if (go) return frameAt(withoutArguments(before), go[1]);
    const rust = line.startsWith('at ') && /^\d+: (.+)/.exec(before);
    if (rust) return frameAt(rust[1], line.slice(3));
  }
  for (const [pattern, read] of FORMATS) {
    const match = pattern.exec(line);
    if (match) return read(match);
  }
  return null;
}
