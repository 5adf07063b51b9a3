const ERASED = '[erased]';

// "42" is a customer only where a key says so. Elsewhere it is as likely an order or a line.
const DISTINCTIVE_LENGTH = 8;
const CUSTOMER_KEY = /^(user|customer|account|client|member)([\W_]?(id|name))?$|^uid$/i;
const NOT_ABOUT_PEOPLE = ['timestamp', 'severity', 'eventId', 'environment', 'release'];

const LETTER = String.raw`[\p{L}\p{N}]`;
// Before a match, an escape such as %3D or \n ends in a letter but is no part of the word.
const AFTER_ESCAPE = String.raw`(?<=%[\da-f]{2}|\\[nrt])`;

const isDistinctive = (name) => name.includes('@') || name.length >= DISTINCTIVE_LENGTH;
const isScalar = (value) => typeof value === 'string' || typeof value === 'number';

/** Matches a name as a whole word, also percent-encoded. `joiner` extends what a word is. */
function wordSource(name, joiner = '') {
  const spelled = Array.from(name, (character) => {
    const literal = character.replace(/[\\^$.*+?()[\]{}|/]/, '\\$&');
    const encoded = encodeURIComponent(character);
    return encoded === character ? literal : `(?:${literal}|${encoded})`;
  }).join('');
  return `(?:(?<!${LETTER}${joiner})|${AFTER_ESCAPE})${spelled}(?!${joiner}${LETTER})`;
}

function eraserOf(names) {
  const pattern = new RegExp(names.map((name) => wordSource(name)).join('|'), 'giu');
  return (text) => text.replace(pattern, ERASED);
}

/** Tests every key and scalar, with the keys that it stands under. */
function someText(value, test, keys = []) {
  if (isScalar(value)) return !NOT_ABOUT_PEOPLE.includes(keys[0]) && test(String(value), keys);
  return Object.entries(value ?? {}).some(
    ([key, child]) => test(key, []) || someText(child, test, [key, keys[0]]),
  );
}

/**
 * Finds and erases one customer, known by an e-mail address or an id. Finding is strict, so that
 * jo.ann@x.io is not taken for ann@x.io. In what is known to be about them erasing is generous, so
 * that cart-ann@x.io goes too.
 */
export function createCustomerMatcher(identifier) {
  const strictly = new RegExp(
    wordSource(identifier, identifier.includes('@') ? '[.+_-]?' : ''),
    'iu',
  );
  const isThem = (text) => text.trim().toLowerCase() === identifier.toLowerCase();
  const isFoundInText = isDistinctive(identifier);
  const names = (text, keys = []) =>
    isFoundInText
      ? strictly.test(text)
      : isThem(text) && keys.some((key) => CUSTOMER_KEY.test(key));

  function eraseValue(value, erase, keys = []) {
    if (typeof value === 'string') return NOT_ABOUT_PEOPLE.includes(keys[0]) ? value : erase(value);
    if (typeof value === 'number') return names(String(value), keys) ? ERASED : value;
    if (Array.isArray(value)) return value.map((child) => eraseValue(child, erase, keys));
    if (typeof value !== 'object' || value === null) return value;
    return Object.fromEntries(
      Object.entries(value).map(([key, child]) => [
        erase(key),
        eraseValue(child, erase, [key, keys[0]]),
      ]),
    );
  }

  return {
    isFoundInText,
    isIn: (value) => someText(value, names),
    eraseText: eraserOf([identifier]),

    /** The event without them, and the `erase` for its alert's text. Their other names go too. */
    eraseFrom(event) {
      const userFields = Object.values(event.user ?? {})
        .filter(isScalar)
        .map(String);
      const isTheirEvent = userFields.some(isThem);
      const erase = eraserOf([
        ...(isTheirEvent ? userFields.filter(isDistinctive) : []),
        identifier,
      ]);
      return {
        erase,
        event: eraseValue({ ...event, user: isTheirEvent ? null : event.user }, erase),
      };
    },
  };
}
