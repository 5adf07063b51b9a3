import { isIdUnder } from './keys.js';
import { scrubLinks } from './links.js';

export const FILTERED = '[Filtered]';

// Each pattern starts with fixed text and never reads a stretch twice, so time stays linear.

const PRIVATE_KEY = /-----BEGIN [A-Z ]{0,20}PRIVATE KEY[^]*?(?:-----END [A-Z ]{0,40}-----|$)/g;
const URL_CREDENTIALS = /:\/\/[^\s/?#:@"']*(?::[^\s/"']*)?@/g;
// Go's MySQL driver and Oracle's JDBC driver write theirs with no `://`.
const DRIVER_CREDENTIALS = /:[^\s:"']+@(?=tcp\(|unix\()|:(?<=oracle:thin:)[^\s:@]+@/g;
const BEARER = /(bearer(?: +|%20))[\w.~+/=|-]+/gi;
const BEARER_PROSE =
  / (?:tokens?|auth[a-z]*|header|scheme|prefix|realm|is|was|not|or|null|undefined)\b(?![\w.~+/=|-]{2})/i;
const JSON_WEB_TOKEN = /(?<![\w-])eyJ[\w-]{8,}\.[\w-]{8,}\.[\w-]*/g;
const CARD_NUMBER =
  /(?<![a-z\d]|\d[.-])[2-6]\d{3}(?:\d{9,15}|[ -]\d{4}[ -]\d{4}[ -]\d{4}|[ -]\d{6}[ -]\d{4,5})(?![a-z\d]|-[a-z\d]{4})/gi;

// Their issuers mark these tokens, and a webhook's path is its secret. An SDK records both in the
// breadcrumbs of outgoing requests.
const ISSUED = String.raw`[sr]k_live_|sk-(?:ant|proj)-|gh[opsu]_|github_pat_|glpat-|xox[abp]-|AIza|\/bot\d{6,12}:|hooks\.slack\.com\/services\/|discord\.com\/api\/webhooks\/|\/heartbeats\/(?=[\w-]{40})`;
const ISSUED_TOKEN = new RegExp(String.raw`(${ISSUED})[\w-][\w/-]{15,}`, 'g');

const NAMES = [
  String.raw`pass(?:word|wd|phrase)(?:[_-]?(?:confirm(?:ation)?|digest|hash|\d))?|[_?&]pass|pwd`,
  'secret|token|credentials?|sess(?:ion)?[ _-]?id|secret_key_base',
  '(?:api|access|private|secret|sentry)[ _-]?key',
  '(?:account|auth|encryption|master|signing|subscription)[_-]?key',
  '[?&](?:sig|(?:x-amz-|x-goog-)?signature)',
].join('|');
// Their values hold spaces, as in `Authorization: Basic …` and `Cookie: a=1; b=2`.
const HEADER_NAMES = 'authorization|cookies?';
const SEPARATOR = String.raw`(?:\\?["'])?(?:\]|%5D|\)(?==\())?[ \t]{0,4}(?:=>|:=|=(?!=)|:(?!:)|%3D)[ \t]{0,4}`;
// How languages print a string: `Some("a")`, `Optional("a")`, `b'a'`.
const WRAPPER = String.raw`(?:(?:[a-z]{1,12}\(|[bu@])(?=\\?["']))?`;
const QUOTED = String.raw`"[^"\\\n]*(?:\\.[^"\\\n]*)*"?|'[^'\n]*'?|\\"[^"\n]*"?`;
const BRACKETED = String.raw`\{[^}]*\}?|\[[^\]]*\]?`;
const BARE = String.raw`(?:bearer |basic )?[^\s&;"']+`;

const assignment = (names, value, separator = SEPARATOR) =>
  new RegExp(`((?:${names})${separator})(${value})`, 'gi');
const HEADER = assignment(HEADER_NAMES, String.raw`${QUOTED}|[^\s"'][^\r\n"']*`);
// A parser's "Unexpected token: }" names no secret, and nor does MySQL's "(using password: YES)".
const ASSIGNMENT = assignment(
  String.raw`(?:${NAMES})(?<!expected token|\(using password)`,
  `${QUOTED}|${BRACKETED}|${BARE}`,
  SEPARATOR + WRAPPER,
);
const OPTION = assignment(
  String.raw`--[a-z-]{0,20}(?:${NAMES})`,
  String.raw`${QUOTED}|(?!-|(?:is|must|or|and|option|flag|require[sd]) )${BARE}`,
  ' ',
);
const ELEMENT = assignment(
  String.raw`<[\w:]{0,20}(?:${NAMES})`,
  '[^<]+(?=</)',
  '(?: [^<>]{0,200})?>',
);
const LITERAL_ASSIGNMENT = assignment(`${NAMES}|${HEADER_NAMES}`, QUOTED);

const PROSE =
  /^(?:[A-Z]?[a-z]{1,10}(?<![Bb]earer|[Bb]asic)[:,]? [A-Za-z]|(?:expired|invalid|missing|null|undefined|EOF)\b)/;

// Cheap signs that a pattern might match, which clear most text. Shared first letters and
// spelled-out digits make them twice as fast.
const NAME_SIGN =
  /p(?:ass|wd)|s(?:e(?:cret|ss)|ig(?:nature)?=)|token|key|c(?:redential|ookie)|authorization|bearer/i;
const TOKEN_SIGN = new RegExp(`eyJ|${ISSUED}`);
const DRIVER_SIGN = /@tcp\(|@unix\(|:thin:/;
const CARD_SIGN = /\d\d\d\d[ -]?\d\d\d\d/;
const SHORTEST_SECRET = 'pwd=x'.length;

function passesLuhn(digits) {
  let sum = 0;
  for (let place = 0; place < digits.length; place += 1) {
    const weighted = Number(digits[digits.length - 1 - place]) * (place % 2 ? 2 : 1);
    sum += weighted > 9 ? weighted - 9 : weighted;
  }
  return sum % 10 === 0;
}

/**
 * "Cannot refresh token: connection refused" goes on as a sentence, which no token or key does.
 * A password may be plain words, so it gets no such benefit.
 */
const isProse = (name, rest) =>
  /(?:token|secret|key|credentials?|id): $/i.test(name) && PROSE.test(rest);

function hideValue(match, name, value, at, text) {
  if (isProse(name, text.slice(at + name.length, at + name.length + 20))) return match;
  const quote = /^\\?["']/.exec(value)?.[0];
  if (quote) return name + quote + FILTERED + quote;
  const endsSomethingElse = ',)}'.includes(value.at(-1)) && value[0] !== '{';
  return name + FILTERED + (endsSomethingElse ? value.at(-1) : '');
}

const hideBearer = (match, scheme) => (BEARER_PROSE.test(match) ? match : scheme + FILTERED);
const hideCard = (match) => (passesLuhn(match.replace(/\D/g, '')) ? FILTERED : match);

/** One long number in ten passes the Luhn check. */
function hideCardUnlessId(match, at, text) {
  const key = /([\w.-]+)\\?["']? ?(?:=>|[:=]) ?\\?["']?$/.exec(
    text.slice(Math.max(0, at - 40), at),
  );
  return key && isIdUnder(key[1], match) ? match : hideCard(match);
}

function scrub(original, assignments, onCard = hideCardUnlessId) {
  if (original.length < SHORTEST_SECRET) return original;
  let text = original;
  if (text.includes('@')) {
    text = text.replace(URL_CREDENTIALS, `://${FILTERED}@`);
    if (DRIVER_SIGN.test(text)) text = text.replace(DRIVER_CREDENTIALS, `:${FILTERED}@`);
  }
  if (TOKEN_SIGN.test(text)) {
    text = text.replace(ISSUED_TOKEN, `$1${FILTERED}`).replace(JSON_WEB_TOKEN, FILTERED);
  }
  if (CARD_SIGN.test(text)) text = text.replace(CARD_NUMBER, onCard);
  if (!NAME_SIGN.test(text)) return text;
  text = text.replace(PRIVATE_KEY, FILTERED).replace(BEARER, hideBearer);
  for (const pattern of assignments) text = text.replace(pattern, hideValue);
  if (text.includes('--')) text = text.replace(OPTION, hideValue);
  return text.includes('</') ? text.replace(ELEMENT, hideValue) : text;
}

const IN_TEXT = [HEADER, ASSIGNMENT];
const IN_CODE = [LITERAL_ASSIGNMENT];

export const scrubText = (text) =>
  text.length < SHORTEST_SECRET ? text : scrubLinks(scrub(text, IN_TEXT), FILTERED);

/** What releases before 1.2.0 made of a text, which their fingerprints depend on. Never store it. */
export const scrubTextAsAtFirst = (text) => scrub(text, IN_TEXT, hideCard);

/** In a line of source, `token = readToken()` is no secret, and `token = "abc"` is. */
export const scrubCode = (text) => scrub(text, IN_CODE);
