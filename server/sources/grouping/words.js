// Whether one word, with its dots, hyphens and underscores, is a value.

const SHORT_TERM = /^(?:S3|EC2|R2|V8|(?:log|win|x|h|s|ec)-?(?:[1-6]|8|16|32|64|256|509|512))$/;
const TERM_IN_ANY_CASE =
  /^(?:(?:utf|sha|md|ipv|ssh|tlsv?|http|oauth|base|u?int|float|mp)-?(?:[1-6]|8|16|32|64|256|512)|k8s|i18n|log4j|2fa|3ds|psycopg2|urllib3|sqlite3|boto3|mysql2)$/i;
const isTerm = (word) => SHORT_TERM.test(word) || TERM_IN_ANY_CASE.test(word);
const CLASS_NAME =
  /^(?:[a-z]\w*\.)*[A-Za-z]+\d{1,3}(?:[A-Z][a-z]{2,})+$|^[\w.]+(?:Error|Exception)$/;

const HOST =
  /\.(?:com|net|org|edu|gov|mil|io|co|dev|app|cloud|biz|internal|local|localdomain|lan|svc|test|example|invalid|arpa|uk|de|fr|nl|eu|us|ca|au|jp|cn|hk|tw|kr|in|br|ru|ch|se|es|it|pl|mx|tv|cc|me|ai)$|^(?:www|com|org)\.[a-z._]+$|^localhost$/;
const FILE =
  /\.(?:png|jpe?g|gif|svg|webp|heic|pdf|docx?|xlsx?|pptx?|csv|tsv|txt|xml|ya?ml|html?|zip|gz|tar|tmp|mov|wav|exe|dll|jar|apk|dat|bak|plist|parquet)$|-.*\.(?:json|log|js|css)$/i;
// Kubernetes ends a pod's name with five characters that are never vowels.
const POD = /-(?!https)[bcdfghj-np-tv-xz]{5}$/;
const HEX = /^[a-f]{8,}$/i;
const PREFIXED_ID = /^[a-z]{2,8}_(?=[A-Za-z]{10,}$)/;

const SYLLABLE = /[A-Z]?[a-z]+|[A-Z]+(?![a-z])/g;
const SHORT_WORD = /^(?:a[st]|b[ey]|d[bo]|i[dfnost]|m[sy]|no|o[fknrs]|to|u[ip])$/i;
const VOWEL_OR_ACRONYM = /[aeiouy]|^(?:https?|html|xml|sql|css|ssl|tls|dns|pdf|jwt|sms|smtp)$/i;
const isOdd = (part) => !(part.length <= 2 ? SHORT_WORD : VOWEL_OR_ACRONYM).test(part);

const UNLIKE_WORDS =
  /[Qq](?![ulLU])|[JjVv][b-df-hj-np-rtv-z]|[b-df-hj-np-tv-xz]{4}|[BDFGHLMNRXZ][b-dfgj-np-tv-xz]/g;
const MIN_SIGNS = 3;

/** `NffrFeUfNVHib` falls into pieces that are no words, and `getUserById` does not. */
function isRandom(word) {
  if (word.length < 8) return false;
  if (HEX.test(word) || /^[a-z]*[bcdfghj-np-tv-xz]{7}[a-z]*$/.test(word.slice(0, 40))) return true;
  if (!/[a-z][A-Z]/.test(word)) return false;
  const count = (pattern) => word.match(pattern)?.length ?? 0;
  const signs =
    word.match(SYLLABLE).filter(isOdd).length + count(UNLIKE_WORDS) + count(/[jqxz]/gi) / 2;
  const letters = word.length - (PREFIXED_ID.exec(word)?.[0].length ?? 0);
  return signs >= Math.max(MIN_SIGNS, letters / 4.5) || (letters < word.length && signs >= 2);
}

// Of a numbered job or queue, the words say which one it is.
export const NUMBERED_NAME = /^((?:[a-z]{4,}[-_]){2,}|[A-Z]{3,4}(?=\d\d?$))v?\d{1,3}$/;

/** `sha256_verify` and `S3UploadFailed` are names, though they have digits. */
function isNameWithDigits(word) {
  if (isTerm(word) || CLASS_NAME.test(word)) return true;
  const parts = word.split(/[._-]/);
  const isPlain = (part) => /^[A-Za-z]{3,}$/.test(part) || isTerm(part);
  return parts.every(isPlain) && !HOST.test(word) && !FILE.test(word) && !POD.test(word);
}

const LONGEST_NAME = 120;

export function isValue(word) {
  if (word.length > LONGEST_NAME) return /\d/.test(word) || isRandom(word);
  if (/\d/.test(word)) return !isNameWithDigits(word);
  return HOST.test(word) || FILE.test(word) || POD.test(word) || isRandom(word);
}
