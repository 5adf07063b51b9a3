// Secrets that only their place gives away: in a link's path or query, or on a command line.

const SPEAKS_OF_ACCESS =
  /passw|reset|recover|invit|verif|confirm|activat|unlock|sign[_-]?(?:in|up)|log[_-]?in|magic/i;
// A path with its query, as far as it goes.
const LINK = /(?<![^\s"'<>(=,])[^\s"'<>/(=,]*\/[^\s"'<>]*/g;
// A path inside another link's query, as in `?next=%2Freset%2F…`.
const ENCODED_PATH = /%2F(?:%2F|[\w.~-])*/gi;
const LONG_SEGMENT = /(?<=\/)[\w~%=-]{16,}(?:[.:][\w~%=-]{6,})*/g;
const SOURCE_FILE = /\.(?:[cm]?jsx?|tsx?|css|map|py|rb|php|java|go|cs)(?::\d+){0,2}\)?$/;
const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;
const CODE_OR_KEY =
  /((?:^|[?&#]|&amp;)(?:code|key|ticket|oobCode|code_verifier)=)([\w.~%/+=-]{16,})/gi;

const PASSWORD = String.raw`(?:"[^"\n]*"|'[^'\n]*'|[^\s"']+)`;
// Between two arguments, also where Python or JSON prints them as a list.
const GAP = `(?: |["'], ?["'])`;
const withGaps = (source) => source.replaceAll(' ', GAP);
// Each program, and what comes just before its password. To others, -p is a port or a parent.
const PASSWORD_OPTIONS = [
  [/\b(?:mysql\w*|mariadb[\w-]*|7z|unrar)\b/, '-p'],
  [/\b(?:mongo(?:sh|dump|restore|export|import)?|(?:docker|podman|az) login)\b/, '-p ?'],
  [/\b(?:sqlcmd|bcp|mosquitto_[ps]ub)\b/, '-P ?'],
  [/\bsshpass\b/, '(?<=sshpass )-p ?'],
  [/\bredis-cli\b/, '(?:-a|--pass) '],
  [/\bldap[a-z]+\b/, '-w '],
  [/\bcurl\b/, String.raw`(?:-[a-zA-Z]{0,5}[uU] ?|--(?:proxy-)?user(?: |=))["']?[^\s:"']{0,200}:`],
  [/\[["']/, '--pass(?:word)?(?=["\']) '],
].map(([program, option]) => [
  new RegExp(`${withGaps(program.source)}[^\\n]*`, 'g'),
  new RegExp(`(${GAP}${withGaps(option)})(?!-|["'][,\\]])${PASSWORD}`, 'g'),
]);

const LINK_SIGN = /\/[\w~%=-]{16}/;
const OPTION_SIGN = /[ "']-/;
const QUERY_SIGN = /(?:code|key|ticket|verifier)=/i;

/** Words have no digits among them and few capitals, as in `forgot-password-confirmation`. */
const isRandom = (text) =>
  /\d[a-z]+\d|[a-z]\d+[a-z]|\d{12}/i.test(text) ||
  (/(?:[A-Z][a-z]?){3}[A-Z]/.test(text.slice(0, 200)) && /[a-z]/.test(text));

/** Before the word, what is as short as an id or is a UUID stays: `/users/<id>/verify`. */
function hideToken(link, hidden) {
  const from = /^\w+:\/\/[^/]*/.exec(link)?.[0].length ?? 0;
  const word = link.slice(from).search(SPEAKS_OF_ACCESS);
  if (word < 0 || SOURCE_FILE.test(link.slice(-40))) return link;
  const isId = (segment, at) => at < word && (segment.length < 32 || UUID.test(segment));
  const hide = (segment, at) => (isRandom(segment) && !isId(segment, at) ? hidden : segment);
  return link.slice(0, from) + link.slice(from).replace(LONG_SEGMENT, hide);
}

function hideEncodedToken(encoded, hidden) {
  const path = encoded.replace(/%2F/gi, '/');
  const scrubbed = hideToken(path, hidden);
  return scrubbed === path ? encoded : scrubbed.replaceAll('/', '%2F');
}

export function scrubLinks(original, hidden) {
  let text = original;
  if (text.includes('/') && LINK_SIGN.test(text) && SPEAKS_OF_ACCESS.test(text))
    text = text.replace(LINK, (link) => hideToken(link, hidden));
  if (text.includes('%2'))
    text = text.replace(ENCODED_PATH, (path) => hideEncodedToken(path, hidden));
  if (text.includes('=') && QUERY_SIGN.test(text))
    text = text.replace(CODE_OR_KEY, (all, name, value) => (isRandom(value) ? name + hidden : all));
  if (!text.includes('-') || !OPTION_SIGN.test(text)) return text;
  for (const [command, option] of PASSWORD_OPTIONS)
    text = text.replace(command, (line) => line.replace(option, `$1${hidden}`));
  return text;
}

/** For a query that came as a map: whether this pair would be hidden in a URL. */
export const isSecretParameter = (name, value) =>
  typeof value === 'string' && scrubLinks(`${name}=${value}`, '') === `${name}=`;

/** The same for an argument of a command that came as a list. */
export const isPasswordArgument = (list, at) =>
  [list[0], list[at - 1], list[at]].every((item) => typeof item === 'string') &&
  (list[at][0] === '-' || list[at - 1][0] === '-') &&
  scrubLinks(`${list[0].slice(-40)} ${list[at - 1]} ${list[at]}`, '\n').endsWith('\n');
