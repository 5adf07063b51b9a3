export const headingOf = ({ type, value }) => [type, value].filter(Boolean).join(': ');

export const locationOf = ({ file, line, column }) =>
  [file, line, line && column].filter(Boolean).join(':');

// Nobody writes a line this long.
const MINIFIED_COLUMN = 300;

/** Whether a frame is of a bundle, and no source map was found for it. */
export const isMinified = ({ mapped, debugId, file, column }) =>
  mapped === undefined &&
  (Boolean(debugId) || (column > MINIFIED_COLUMN && /\.[cm]?js\b|bundle/.test(file)));

/** The end of a long path, which is the part that tells files apart. */
export function shortLocationOf(frame) {
  const { file, line } = frame;
  // A bundle's one line says nothing without its column.
  const column = isMinified(frame) || frame.mapped === false ? frame.column : null;
  const parts = (file ?? '').split(/[/\\]/);
  return locationOf({
    file: parts.length > 3 ? `…/${parts.slice(-3).join('/')}` : file,
    line,
    column,
  });
}

const frameText = (frame) =>
  `    at ${frame.function ?? '<anonymous>'}${frame.file ? ` (${locationOf(frame)})` : ''}`;

/** An event's stack for the clipboard: as it was sent, unless mapped, or else written out. */
export const stackText = ({ stack, exceptions }) =>
  (exceptions.some(({ frames }) => frames.some(({ mapped }) => mapped)) ? null : stack) ??
  exceptions
    .map((exception) => [headingOf(exception), ...exception.frames.map(frameText)].join('\n'))
    .join('\nCaused by: ');

/** A frame's source as `[{number, text, isCulprit}]`, without the indent that all lines share. */
export function sourceLinesOf({ code, line, before, after }, reach) {
  const above = before.slice(-reach);
  const lines = [...above, code, ...after.slice(0, reach)].map((text) => text.replace(/\t/g, '  '));
  const indent = Math.min(...lines.map((text) => text.search(/\S/)).filter((at) => at >= 0));
  return lines.map((text, index) => ({
    number: line && line - above.length + index,
    text: text.slice(indent),
    isCulprit: index === above.length,
  }));
}
