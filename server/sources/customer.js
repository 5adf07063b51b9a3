import { readUser } from './user.js';
import { asRecord, isBlank } from './values.js';

/** What senders put where they have no customer, and what scrubbing and erasure leave. */
export const NOBODY =
  /^(?:0|0{8}[0-]*|-1|anon(?:ymous(?:[ _-]?user)?)?|guest|none|null|undefined|unknown|\[\w+])$/;

const FIELD_OF_KEY = /^(?:user|customer)(?:[._-]?(id|email))?$/i;

export const fold = (value) =>
  isBlank(value) || typeof value === 'object' ? null : String(value).trim().toLowerCase();

function nameIn(value) {
  const name = typeof value === 'boolean' ? null : fold(value);
  return name && !NOBODY.test(name) ? name : null;
}

function namesOf(person) {
  if (!person) return null;
  const address = nameIn(person.email);
  const name = nameIn(person.id) ?? address ?? nameIn(person.username);
  return name && { name, address: address === name ? null : address };
}

/** The person in tags or a payload, under keys such as `user`, `customer_id` and `userEmail`. */
function personAmong(fields) {
  let person;
  for (const key in asRecord(fields)) {
    const [isAboutThem, field] = FIELD_OF_KEY.exec(key) ?? [];
    if (!isAboutThem) continue;
    const told = field ? { [field.toLowerCase()]: fields[key] } : readUser(fields[key]);
    person = { ...told, ...person };
  }
  return person;
}

/**
 * Whom a clean event happened to, in lower case, or null: the `name` to count them by, which is
 * their id if they have one, and any `address` beside it. An IP address is no customer.
 */
export const customerOf = ({ user, tags, payload }) =>
  namesOf(user) ?? namesOf(personAmong(tags)) ?? namesOf(personAmong(payload));
