import { fold } from '../../sources/customer.js';
import { isRecord } from '../../sources/values.js';
import { isAmong, isCustomer } from './customerNames.js';
import { ERASED } from './customerText.js';
import { peopleIn, personAt, realmOf, roleNamedBy } from './people.js';

const IP_KEY = /^(?:(?:x|cf|true|client|user|remote|real|connecting)[\W_]?)*(?:ip|addr|forwarded)/i;

const describe = (record) =>
  Object.values(record)
    .filter((value) => fold(value))
    .join(', ');

/**
 * Returns a function from a row with its whole `event` to `{event, changes}`: the event without
 * the customer, and each `{before, after}` that made it so. `texts` is their `createTextEraser`.
 */
export function createEventEraser(customer, texts) {
  const isThem = isCustomer(customer);
  const isName = isAmong(customer.names);

  function erase(row, eraseText, own) {
    const changes = [];
    function note(before, after, label = '') {
      if (after !== before) changes.push({ before: label + before, after: label + after });
      return after;
    }

    // A short id, a user name or an IP could be anything, except under a key that says what it is.
    function isNamedBy(key, value) {
      const role = roleNamedBy(key);
      const isOwn = (...fields) => own.some((one) => fields.some((at) => one[at] === value));
      if (role) return isName(value, realmOf(row, role)) || isOwn('username', 'name');
      return IP_KEY.test(key) && value.split(/, */).some((ip) => own.some((one) => one.ip === ip));
    }

    function visit(value, key) {
      if (Array.isArray(value)) return value.map((item) => visit(item, key));
      if (isRecord(value)) {
        const person = personAt(row, key, value);
        if (person && isThem(person)) return note(describe(value), ERASED, `${key}: `);
        return Object.fromEntries(
          Object.entries(value).map(([name, child]) => [
            note(name, eraseText(name)),
            visit(child, name),
          ]),
        );
      }
      const folded = fold(value);
      if (folded === null) return value;
      if (isNamedBy(key, folded)) return note(value, ERASED, `${key}: `);
      const text = String(value);
      return note(text, eraseText(text)) === text ? value : changes.at(-1).after;
    }

    const { timestamp, severity, environment, release, ...rest } = row.event;
    const event = { ...visit(rest, ''), timestamp, severity, environment, release };
    return { event: event.user === ERASED ? { ...event, user: null } : event, changes };
  }

  return (row) => {
    const unchanged = { event: row.event, changes: [] };
    if (!texts.mayName(JSON.stringify(row.event))) return unchanged;
    const own = peopleIn(row).filter(isThem);
    const isAboutThem = own.length > 0 || erase(row, texts.anywhere, own).changes.length > 0;
    return isAboutThem ? erase(row, texts.aboutThem, own) : unchanged;
  };
}
