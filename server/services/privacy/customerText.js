import { CUT_MARK } from '../../../rules/text.js';

const ERASED = '[erased]';

// "42" is a customer only where a key says so. Elsewhere it is as likely an order or a line.
const DISTINCTIVE_LENGTH = 8;
const CUSTOMER_KEY = /^(user|customer|account|client|member)([\W_]?(ids?|name))?$|^uid$/i;
// Inside `user: {…}` or `userIds: […]`, these name them, while `age` does not.
const NAMING_KEY = /^(id|(user)?name|\d+)$/i;

// The event's own shape must survive a customer called "message". Only a sender's keys are erased.
const SENDERS_KEYS_UNDER = ['tags', 'payload', 'headers', 'query', 'data'];
const NOT_ABOUT_PEOPLE = ['timestamp', 'severity', 'environment', 'release'];

// Letters with case only: Chinese, Japanese and Korean set no space around an address.
const LETTER = String.raw`[\p{LC}\p{N}]`;
// Before a match, an escape such as %3D, \n or \u003c ends in a letter but is no part of the word.
const AFTER_ESCAPE = String.raw`(?<=%[\da-f]{2}|\\[nrt]|\\u[\da-f]{4})`;
const ADDRESS_JOINERS = { before: "[.+_'-]?", after: '[.-]?' };
const SHORTEST_CUT_NAME = 3;

const isDistinctive = (name) => name.includes('@') || name.length >= DISTINCTIVE_LENGTH;
const isScalar = (value) => typeof value === 'string' || typeof value === 'number';

const namesCustomer = ([key = '', parent = '']) =>
  CUSTOMER_KEY.test(key) || (CUSTOMER_KEY.test(parent) && NAMING_KEY.test(key));

/** A pattern for each character of a name, as it is or percent-encoded. */
const spell = (name) =>
  Array.from(name, (character) => {
    const literal = character.replace(/[\\^$.*+?()[\]{}|/]/, '\\$&');
    const encoded = encodeURIComponent(character);
    return encoded === character ? literal : `(?:${literal}|${encoded})`;
  });

const wordStart = (joiner = '') => `(?:(?<!${LETTER}${joiner})|${AFTER_ESCAPE})`;

/** A name as a whole word. `before` and `after` are what else joins it to a longer word. */
const wholeName = (name, { before, after = '' } = {}) =>
  `${wordStart(before)}${spell(name).join('')}(?!${after}${LETTER})`;

/** What is left of a name when a title or another long text was cut in the middle of it. */
function cutName(name) {
  const characters = spell(name);
  const rest = characters
    .slice(SHORTEST_CUT_NAME)
    .reduceRight((later, character) => `(?:${character}${later})?`, '');
  return `${wordStart()}${characters.slice(0, SHORTEST_CUT_NAME).join('')}${rest}(?=${CUT_MARK})`;
}

function eraserOf(names) {
  // The longest first, or the user name "wilhelmina" would leave the rest of her address.
  const sources = names
    .toSorted((a, b) => b.length - a.length)
    .flatMap((name) => [wholeName(name), cutName(name)]);
  const pattern = new RegExp(sources.join('|'), 'giu');
  return (text) => text.replace(pattern, ERASED);
}

/** Copies an event, passing each text to `change(text, keys)` with its keys, innermost first. */
function mapTexts(value, change, keys = []) {
  const isSenders = keys.some((key) => SENDERS_KEYS_UNDER.includes(key));
  if (!isSenders && NOT_ABOUT_PEOPLE.includes(keys[0])) return value;
  if (isScalar(value)) return change(value, keys);
  if (typeof value !== 'object' || value === null) return value;
  const mapChild = (child, key) => mapTexts(child, change, [String(key), ...keys]);
  if (Array.isArray(value)) return value.map(mapChild);
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [
      isSenders ? change(key, []) : key,
      mapChild(child, key),
    ]),
  );
}

/**
 * Finds and erases one customer, known by an e-mail address or an id. Finding is strict, so that
 * jo.ann@x.io is not taken for ann@x.io. In what is known to be about them erasing is generous, so
 * that cart-ann@x.io goes too.
 */
export function createCustomerMatcher(identifier) {
  const joiners = identifier.includes('@') ? ADDRESS_JOINERS : undefined;
  const strictly = new RegExp(wholeName(identifier, joiners), 'iu');
  const isThem = (text) => text.trim().toLowerCase() === identifier.toLowerCase();
  const isFoundInText = isDistinctive(identifier);
  const names = (value, keys) =>
    isFoundInText ? strictly.test(value) : isThem(String(value)) && namesCustomer(keys);

  return {
    isFoundInText,
    eraseText: eraserOf([identifier]),

    isIn(value) {
      let isFound = false;
      mapTexts(value, (text, keys) => {
        isFound ||= names(text, keys);
        return text;
      });
      return isFound;
    },

    /** The event without them, and the `erase` for its alert's text. Their other names go too. */
    eraseFrom(event) {
      const userFields = Object.values(event.user ?? {}).filter(Boolean);
      const isTheirEvent = userFields.some(isThem);
      const erase = eraserOf([
        ...(isTheirEvent ? userFields.filter(isDistinctive) : []),
        identifier,
      ]);
      function eraseScalar(value, keys) {
        if (typeof value === 'string') return erase(value);
        return names(value, keys) ? ERASED : value;
      }
      return {
        erase,
        event: mapTexts({ ...event, user: isTheirEvent ? null : event.user }, eraseScalar),
      };
    },
  };
}
