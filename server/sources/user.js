import { remembering } from './remembering.js';
import { isBlank, isRecord } from './values.js';

const FIELDS = new Map(
  Object.entries({
    id: ['id', 'userid', 'uid'],
    email: ['email', 'emailaddress', 'mail'],
    username: ['username', 'login'],
    ip: ['ip', 'ipaddress'],
  }).flatMap(([field, spellings]) => spellings.map((spelling) => [spelling, field])),
);

const fieldOf = remembering((key) => FIELDS.get(key.toLowerCase().replace(/[\s_-]/g, '')) ?? null);

/** Whoever a sender calls the user, under the usual names. A bare value is an address or an id. */
export function readUser(given) {
  if (isBlank(given)) return null;
  if (!isRecord(given)) {
    return typeof given === 'string' && given.includes('@') ? { email: given } : { id: given };
  }
  const names = new Set(Object.keys(given));
  return Object.fromEntries(
    Object.entries(given).map(([key, value]) => {
      const field = fieldOf(key);
      if (!field || names.has(field)) return [key, value];
      names.add(field);
      return [field, value];
    }),
  );
}
