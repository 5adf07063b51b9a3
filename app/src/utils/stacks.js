export const headingOf = ({ type, value }) => [type, value].filter(Boolean).join(': ');

export const locationOf = ({ file, line, column }) =>
  [file, line, line && column].filter(Boolean).join(':');

/** The end of a long path, which is the part that tells files apart. */
export function shortLocationOf({ file, line }) {
  const parts = (file ?? '').split(/[/\\]/);
  return locationOf({ file: parts.length > 3 ? `…/${parts.slice(-3).join('/')}` : file, line });
}

const frameText = (frame) =>
  `    at ${frame.function ?? '<anonymous>'}${frame.file ? ` (${locationOf(frame)})` : ''}`;

/** An event's stack for the clipboard: as it was sent, or else written out with its causes. */
export const stackText = ({ stack, exceptions }) =>
  stack ??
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
