const SECRET_WORDS = [
  '\\w*pass(?:word|wd|phrase)s?|pwd|passcode',
  '\\w*secrets?|\\w*token|(?:api|access|refresh|auth) tokens',
  '(?:api|access|private|secret|signing|encryption|ingest|sentry) ?keys?',
  '(?:account|app|auth|functions|master|subscription) ?key|(?:amz|goog) signature',
  'authori[sz]ation|credentials?|bearer|jwt|otp|csrf|xsrf',
  'cookies?|\\w*sess(?:ion)? ?id|session key',
  'card ?number|cvv|cvc',
];
// These have innocent uses inside longer names, such as `auth_provider` and `pass_rate`.
const SECRET_LAST_WORDS = 'auth|pass|pw|sid|sig|tokens(?<=^tokens)';
const SECRET_NAME = new RegExp(`\\b(?:${SECRET_WORDS.join('|')})\\b|\\b(?:${SECRET_LAST_WORDS})$`);

const wordsOf = (key) =>
  key
    .replace(/([a-z])(?=[A-Z])|([A-Z])(?=[A-Z][a-z]{2})/g, '$& ')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();

/** Whether a key's words name a secret: `X-Api-Key` and `dbPassword` do, and `author` does not. */
export const isSecretKey = (key) =>
  SECRET_NAME.test(wordsOf(key)) || SECRET_NAME.test(key.toLowerCase());

const isLongNumber = (value) =>
  typeof value === 'number'
    ? value >= 1e12
    : typeof value === 'string' && value.length <= 19 && /^\d{13,}$/.test(value);

/** Whether a number that could pass for a card's is, by its key, an id. */
export const isIdUnder = (key, value) =>
  isLongNumber(value) && /(?<!\bcard )\b(?:id|ref|reference)$/.test(wordsOf(key));
