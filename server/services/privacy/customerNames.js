import { compact, uniq } from 'es-toolkit/array';
import { fold, NOBODY } from '../../sources/customer.js';
import { isAddress, isDistinctive } from './customerText.js';
import { peopleIn } from './people.js';

// An owner knows one name of a customer, and events give the others. A name is `{value, realm}`,
// with no realm if it means the same person everywhere.

const NAMING_FIELDS = ['id', 'email', 'username'];

const keyOf = ({ value, realm = '' }) => `${realm}\n${value}`;

const namesOf = ({ id, email, realm }) =>
  compact([
    email && isAddress(email) && { value: email },
    id && !NOBODY.test(id) && (isDistinctive(id) ? { value: id } : { value: id, realm }),
  ]);

/** Whether a value, met in a realm, is one of `names`. */
export function isAmong(names) {
  const keys = new Set(names.map(keyOf));
  return (value, realm) =>
    value !== null && (keys.has(keyOf({ value })) || keys.has(keyOf({ value, realm })));
}

/** Whether a person's record is the customer's. Only the name that was `typed` may be a user name. */
export function isCustomer({ typed, names }) {
  const isName = isAmong(names);
  return ({ id, email, username, realm }) =>
    username === typed || isName(id, realm) || isName(email, realm);
}

/** The different people that `isWanted`, each with the `alertIds` of their events. */
async function findPeople(eachEventPage, isWanted) {
  const found = new Map();
  for await (const rows of eachEventPage()) {
    for (const row of rows) {
      for (const { ip: _changesOften, ...person } of peopleIn(row).filter(isWanted)) {
        const key = JSON.stringify(person);
        if (!found.has(key)) found.set(key, { ...person, alertIds: new Set() });
        found.get(key).alertIds.add(row.alertId);
      }
    }
  }
  return [...found.values()];
}

/**
 * Who `identifier` is, by the events that `eachEventPage()` yields and the names `known` before:
 * - `names`, the ids and addresses that are theirs alone;
 * - `doubted`, those that events also give to someone else, such as a shared mailbox;
 * - `fullNames`, and the `alertIds` within which those can be taken to mean them.
 */
export async function identifyCustomer(eachEventPage, identifier, known = []) {
  const typed = fold(identifier);
  const typedFields = (person) => NAMING_FIELDS.filter((field) => person[field] === typed);
  const isTyped = (person) => typedFields(person).length > 0;
  const sure = await findPeople(eachEventPage, isTyped);

  const distinct = (names) => [...new Map(names.map((name) => [keyOf(name), name])).values()];
  const given = [{ value: typed }, ...known];
  const candidates = sure.flatMap(namesOf).filter(({ value }) => value !== typed);
  const possible =
    candidates.length + known.length === 0
      ? sure
      : await findPeople(eachEventPage, isCustomer({ typed, names: [...given, ...candidates] }));

  // Someone else has another value in the very field by which the customer was found.
  const placeOf = ({ realm }, field) => (field === 'email' ? field : `${realm} ${field}`);
  const places = new Set(sure.flatMap((one) => typedFields(one).map((at) => placeOf(one, at))));
  const isSomeoneElse = (person) =>
    !isTyped(person) && NAMING_FIELDS.some((at) => person[at] && places.has(placeOf(person, at)));
  const shared = new Set(possible.filter(isSomeoneElse).flatMap(namesOf).map(keyOf));
  const isShared = (name) => shared.has(keyOf(name));

  const names = distinct([...given, ...candidates.filter((name) => !isShared(name))]);
  const theirs = possible.filter(isCustomer({ typed, names }));
  return {
    typed,
    names,
    doubted: uniq(candidates.filter(isShared).map(({ value }) => value)),
    fullNames: uniq(theirs.map(({ name }) => name).filter((name) => name?.includes(' '))),
    alertIds: new Set(theirs.flatMap(({ alertIds }) => [...alertIds])),
  };
}
