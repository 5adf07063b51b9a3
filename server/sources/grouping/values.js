import { isValue, NUMBERED_NAME } from './words.js';

// What differs between occurrences of one problem. Each rule is `[pattern, replacement]`, and they
// apply in order. A pattern starts at a word's edge or has bounded reach, so time stays linear.

/** Stands for a value while the rules are at work. */
export const MASK = '¤';

const rule = (source, replacement = MASK, flags = 'gi') => [new RegExp(source, flags), replacement];

export const UNIT =
  '[kmgtp]i?b(?:ps|/s|its?)?|b|bytes?|bits?|[kmg]hz|[nuµm]?s|(?:milli|micro|nano|m)?sec(?:ond)?s?|millis|min(?:ute)?s?|h|hrs?|hours?|days?|weeks?|months?|years?|percent|usd|eur|gbp';
const DAY = '(?:Mon|Tues?|Wed(?:nes)?|Thu(?:rs)?|Fri|Sat(?:ur)?|Sun)(?:day)?';
const MONTH =
  '(?:Jan|Feb|Ma[ry]|Apr|Ju[nl]|Aug|Sep|Oct|Nov|Dec)(?:r?uary|ch|il|e|y|ust|(?:t?em|o)?ber)?';
const ZONE = '[AP]M|[ap]m|UTC|GMT|[ECMP][SD]T|CES?T|[BIJ]ST';
const REST_OF_PATH = String.raw`(?:[^\s"'<>,;()[\]]*[^\s"'<>,;()[\].:])?`;

// Under these keys is what went wrong, not whom it happened to.
const TELLING_KEYS =
  '(?:err(?:or)?|exception|reason|cause|status|msg|message)(?:[_.]?(?:code|type|message|msg|description))?|code|errno|signal|detail|desc|type|kind|event|op';
const COUNTED =
  'argument|attempt|block|character|connection|element|error|event|failure|field|file|item|job|line|message|node|order|packet|page|record|request|result|row|task|thread|time|user|warning';
const PARTS_OF_AN_ACCOUNT =
  'account|address|config|data|email|file|group|id|key|name|password|plan|profile|record|role|session|setting|table|token|was|is';
const SPEAKS_OF_FAILURE =
  /\b(?:error|fail(?:ed|ure)|refused|denied|not|no|cannot|can't|unable|invalid|missing|time(?:d )?out|reset|closed|lost|exceeded|expired|unknown|too many)\b/i;
const QUOTED = String.raw`(?<![\w¤])[bu]?(?:"([^"]{0,500})"|['\x60]((?:[^'\x60]|(?<=\w)'(?=\w)){0,500})['\x60](?!\w)|[“‘«]([^“‘«”’»]{0,500})[”’»])`;

/** A quoted sentence about a failure is an error inside an error. */
function maskQuoted(_match, double, single, typographic) {
  const inside = double ?? single ?? typographic;
  const method = /^(?:GET|POST|PUT|PATCH|DELETE|HEAD) /.exec(inside)?.[0];
  if (method) return method + MASK;
  if (!inside.includes(' ') || !SPEAKS_OF_FAILURE.test(inside)) return MASK;
  return inside.replace(/(?<!\w)(?:'[^']*'|"[^"]*")/g, MASK);
}

/** Another company's service is another problem, while a subdomain is often a customer's. */
function maskUrl(_match, authority) {
  const domain = /([a-z][a-z-]*)\.[a-z]+(?::\d+)?$/i.exec(authority.slice(-80))?.[1];
  return domain ? `${domain} URL` : MASK;
}

/** Before codes and names are set aside, since these may hold anything. */
export const DUMPS = {
  // One long number in ten looks like a card's, and its id must still be masked like the others.
  'a secret that ends an id': rule(String.raw`(?<=[_-])\[Filtered\]`, '00000000'),
  'a secret': rule(String.raw`\[Filtered\]`),
  'a record that Ruby or a database prints': rule(
    String.raw`(#<[A-Z]\w*(?:::\w+)*)(?: |:0x)[^<]*>|(?:\((?:Connection: \w+, )?SQL: |\[parameters: |(?:DETAIL|Detail): (?:Key \(|Failing row)).*`,
    '$1',
    'g',
  ),
  'text that a JSON parser quotes': rule(
    String.raw`(Unexpected token) .{1,60} (is not valid JSON)|(Unexpected token) \S (in JSON)`,
    `$1$3 ${MASK} $2$4`,
    'g',
  ),
  'a minified name': rule(
    String.raw`(?<![\w$.])(?!it )[a-z_$][\w$]?(?=(?:\.[\w$]{1,40}|\(\.\.\.\)){0,5}['"]? is (?:not (?:a function|a constructor|defined|iterable)|undefined|null))|(?<=evaluating '|Cannot access ')[\w$]{1,2}(?=[.'[])`,
  ),
};

export const VALUES = {
  'the quotes of a key': rule(
    String.raw`\\?["']([a-z_][\w.-]{0,40})\\?["'] ?(?::(?! )|:(?= ["'\d[{tfn])|=>) ?(?<=[{,] ?\\?["'][^,]{1,50})`,
    '$1=',
  ),
  'not a value: what went wrong': rule(
    String.raw`(?<![\w.-])(?<!(?:zip|promo|coupon|country) )(${TELLING_KEYS})(?: ?= ?|: (?=["']))(?:"([^"]{0,500})"|'([^']{0,500})')?`,
    '$1: $2$3',
  ),
  'a URL': rule(
    String.raw`(?<![\w+.-])[a-z][\w+.-]{0,20}://([^\s/"'<>?#,;()]*)${REST_OF_PATH}`,
    maskUrl,
  ),
  'a quoted value': rule(QUOTED, maskQuoted, 'g'),
  'an e-mail address': rule(String.raw`(?<![\w.+-])[\w.+-]+@[\w.-]*\w`),
  base64: rule(String.raw`(?<![\w+/.-])[a-z\d][a-z\d+/]{19,}={0,2}(?![\w.-])`, (text) =>
    /[+/]/.test(text) && /[A-Z]/.test(text) && /\d/.test(text) ? MASK : text,
  ),
  'a path': rule(
    String.raw`(?<=\b(?:GET|POST|PUT|PATCH|DELETE|HEAD) )/(?= |$)|(?<![\w/\\.~-])(?:[a-z]:(?:\\[\w.()-]{1,40}(?: [\w.()-]{1,40}){0,2}(?=\\)){0,12}[\\/]|\\\\|(?:~|\.\.?)?/(?=[\w.~%@¤/-])|[\w.-]+/[\w.-]+(?:/|\.[a-z]{2,4}\b))${REST_OF_PATH}`,
  ),
  'a list': rule(
    String.raw`\[(?:[^[\],]{0,60},){1,200}[^[\],]{0,60}\]|\[ ?\]|\{ ?\}|(?<= )\(\)`,
    (list) => (SPEAKS_OF_FAILURE.test(list) ? list : MASK),
  ),
  'a value after =': rule(
    String.raw`(?<=[\w)\]])(?: = |=(?![=>]))(?![\uE000-\uF8FF])(?:\w{1,60}\{[^{}\s]{0,200}\}|\([^()]{0,200}\)|\[[^[\]]{0,200}\]|[^\s,;&)\]}\uE000-\uF8FF]*)`,
    `=${MASK}`,
  ),
  'an IPv6 or hardware address': rule(
    String.raw`(?<![\w:])(?=[\da-f:]{0,30}\d|(?:ff:){5})[\da-f]{0,4}(?::[\da-f]{0,4}){2,19}(?:%\w+)?(?![\w:])`,
  ),
  'a host with its port': rule(
    String.raw`\[¤\]:\d{2,5}\b|(?<![\w.-])[a-z][\w-]*(?:\.[\w-]+)+:\d{2,5}\b|(?<=\b(?:to|at|from|on|via) )[a-z][\w-]*:\d{2,5}\b`,
  ),
  'a number, id, host or file': rule(
    String.raw`[\w$]+(?:(?:\.|-{1,2})[\w$]+)*`,
    (word) => (isValue(word) ? (NUMBERED_NAME.exec(word)?.[1] ?? '') + MASK : word),
    'g',
  ),
  "a person's or a host's name": rule(
    String.raw`\b((?:for|by|as|from|to) (?:invalid |illegal )?user(?:name)?:?|user(?:name| ?id):|named|(?:on|from) (?:host|node|pod))( )(?!(?:with|in|on|at|is|was|not|and|because|failed)\b)[\p{L}_][\p{L}\w.-]*|\b(user|(?:password|publickey|none|failures) for)( )(?!(?:not|is|was)\b)[\p{L}_][\p{L}\w.-]*(?= from ¤| \[preauth| logged | not allowed)`,
    `$1$3 ${MASK}`,
    'giu',
  ),
  'a name that was not found': rule(
    String.raw`\b(user|customer|tenant) (?!(?:${PARTS_OF_AN_ACCOUNT})s? )[\p{L}_][\p{L}\w.-]*(?= (?:not found|does not exist|doesn't exist|already exists|is locked|has no)\b)`,
    `$1 ${MASK}`,
    'giu',
  ),
  'a value after its label': rule(
    String.raw`((?:^|[,;({[:] ?|¤ )(?:user|tenant|customer|host(?:name)?|node|pod|file(?:name)?|name|id)): ?[\p{L}_][\p{L}\w.-]*(?=$|[,;)}\]]| \w+[:=])`,
    `$1: ${MASK}`,
    'giu',
  ),
  'an id that is called one, and is no word': rule(
    String.raw`\b(id|order|invoice|session|request|job|task|payment|account|transaction|booking|key) (?=[a-z]{0,30}[b-df-hj-np-tv-xz]{5})[a-z]+\b`,
    `$1 ${MASK}`,
    'g',
  ),
  'a flag': rule(String.raw`(?<=: ?)(?:true|false)\b`),
  'a date in words': rule(
    String.raw`\b${DAY}\b(?=,? (?:¤|${MONTH}))|\b${MONTH}\b(?=,? ¤)|(?<=¤ )(?:${MONTH}|${ZONE})\b`,
    MASK,
    'g',
  ),
  "a quantity's sign and unit": rule(
    String.raw`(?:(?<![\w¤])[-+<~#€£]|\B-)?¤(?: ?(?:[%€£]|(?:${UNIT})\b))?`,
  ),
  'a plural': rule(String.raw`(¤ (?:more |other )?(?:${COUNTED}))s\b`, '$1', 'g'),
  'a plural in -ies': rule(String.raw`(¤ (?:more |other )?(?:retr|tr|entr|quer))ies\b`, '$1y', 'g'),
  'several values in a row': rule(
    String.raw`¤(?:(?:[-:.,;/+_|@*# ]{0,3}|,? (?:and|or) )¤| ?\(¤(?:[:, ]{1,2}¤)*\))+`,
  ),
  'the brackets of a value': rule(
    String.raw`(?<![\w)])(?:\[¤\]|\(¤\)|<¤>?)(?:,? ?(?:\[¤\]|\(¤\)|¤))*`,
  ),
};
