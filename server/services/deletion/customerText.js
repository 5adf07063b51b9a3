const ERASED = '[erased]';

// "42" is a customer only where a key says so. Elsewhere it is as likely an order or a line.
const DISTINCTIVE_LENGTH = 8;
const CUSTOMER_KEY = /^(user|customer|account|client|member)([\W_]?(id|name))?$|^uid$/i;
const NOT_ABOUT_PEOPLE = ['timestamp', 'severity', 'eventId', 'environment', 'release'];

const LETTER = String.raw`[\p{L}\p{N}]`;
// Before a match, an escape such as %3D or \n ends in a letter but is no part of the word.
const AFTER_ESCAPE = String.raw`(?<=%[\da-f]{2}|\\[nrt])`;

const isDistinctive = (name) => name.includes('@') || name.length >= DISTINCTIVE_LENGTH;

/** Matches a name whole, also percent-encoded: ann@x.io is not in jo.ann@x.io or ann@x.io.uk. */
function sourceFor(name) {
  const spelled = Array.from(name, (character) => {
    const literal = character.replace(/[\\^$.*+?()[\]{}|/]/, '\\$&');
    const encoded = encodeURIComponent(character);
    return encoded === character ? literal : `(?:${literal}|${encoded})`;
  }).join('');
  const [before, after] = name.includes('@') ? ['[.+_-]?', '[.-]?'] : ['', ''];
  return `(?:(?<!${LETTER}${before})|${AFTER_ESCAPE})${spelled}(?!${after}${LETTER})`;
}

function eraserOf(names) {
  const pattern = new RegExp(names.map(sourceFor).join('|'), 'giu');
  return (text) => text.replace(pattern, ERASED);
}

const isScalar = (value) => typeof value === 'string' || typeof value === 'number';

function someValue(value, test, key = '', parentKey = '') {
  if (isScalar(value)) return test(String(value), key, parentKey);
  return Object.entries(value ?? {}).some(
    ([childKey, child]) => test(childKey, '', '') || someValue(child, test, childKey, key),
  );
}

/**
 * Finds and erases one customer, known by an e-mail address or an id. `eraseText` is undefined for
 * an id too short to be told from any other number in free text.
 */
export function createCustomerMatcher(identifier) {
  const isThem = (text) => text.trim().toLowerCase() === identifier.toLowerCase();
  const eraseText = isDistinctive(identifier) ? eraserOf([identifier]) : undefined;
  const namesThem = (text, key, parentKey) =>
    isThem(text) && (CUSTOMER_KEY.test(key) || CUSTOMER_KEY.test(parentKey));

  function eraseValue(value, erase, key = '', parentKey = '') {
    if (typeof value === 'string') return NOT_ABOUT_PEOPLE.includes(key) ? value : erase(value);
    if (typeof value === 'number') {
      const isTheirs = eraseText ? isThem(String(value)) : namesThem(String(value), key, parentKey);
      return isTheirs ? ERASED : value;
    }
    if (Array.isArray(value)) return value.map((child) => eraseValue(child, erase, key, parentKey));
    if (typeof value !== 'object' || value === null) return value;
    return Object.fromEntries(
      Object.entries(value).map(([childKey, child]) => [
        erase(childKey),
        eraseValue(child, erase, childKey, key),
      ]),
    );
  }

  return {
    eraseText,
    isIn: (event) =>
      someValue(
        event,
        (text, key, parentKey) =>
          !NOT_ABOUT_PEOPLE.includes(key) &&
          (eraseText ? eraseText(text) !== text : namesThem(text, key, parentKey)),
      ),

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
