import { fold } from '../../sources/customer.js';
import { readUser } from '../../sources/user.js';
import { isRecord } from '../../sources/values.js';

// Where an event says who someone is: its `user`, and any `user` or `customer` in a sender's data.
// `account_id` and `client_id` are as often a company or an OAuth application.
const PERSON_KEY = /^(?:current[\W_]?)?(user|customer)s?$/i;
const NAMING_KEY = /^(?:current[\W_]?)?(user|customer)s?(?:[\W_]?(?:ids?|name))?$/i;

/** "user" or "customer", if the value under this key is a person's id or name. */
export const roleNamedBy = (key) => NAMING_KEY.exec(key)?.[1].toLowerCase();

/** Ids are unique only within this: user 2 of one project or environment is not user 2 of another. */
export const realmOf = ({ projectId, event }, role) => `${projectId} ${event.environment} ${role}`;

export function readRealm(realm) {
  const [projectId, ...rest] = realm.split(' ');
  return { projectId, environment: rest.slice(0, -1).join(' ') };
}

/** `{realm, id, email, username, name, ip}`, folded, if `value` under `key` is a person's record. */
export function personAt(row, key, value) {
  const role = isRecord(value) && PERSON_KEY.exec(key)?.[1].toLowerCase();
  if (!role) return null;
  const { id, email, username, ip, name, fullName, full_name: snakeName } = readUser(value);
  return {
    realm: realmOf(row, role),
    id: fold(id),
    email: fold(email),
    username: fold(username),
    name: fold(name ?? fullName ?? snakeName),
    ip: fold(ip),
  };
}

/** Everyone of whom a row's `event` has a record. */
export function peopleIn(row) {
  const people = [];
  function visit(value, key) {
    if (Array.isArray(value)) return value.forEach((item) => visit(item, key));
    if (!isRecord(value)) return;
    const person = personAt(row, key, value);
    if (person) people.push(person);
    for (const [childKey, child] of Object.entries(value)) visit(child, childKey);
  }
  const { user, payload, request, breadcrumbs } = row.event;
  visit({ user, payload, request, breadcrumbs }, '');
  return people;
}
