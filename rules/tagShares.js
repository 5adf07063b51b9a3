import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';

// These narrow a search for the cause even when every event has the same value.
const TELLING = ['release', 'endpoint', 'browser', 'region', 'os', 'device', 'country'];

// Any other tag has nothing in common unless one value repeats, and has this share of the events.
const LEAST_SHARE = 0.1;

// What the summary's `endpoint` and `customer` say again.
const REPEATED = { endpoint: ['endpoint', 'transaction'], customer: ['customer', 'user'] };

/**
 * A tag summary as `shares`, those that say most first, and the tags that are the `same` in every
 * event, such as a runtime. A host or a customer leads only where one value stands out.
 */
export function arrangeTags({ sampled, tags, endpoint, customer }) {
  const derived = [endpoint, customer].filter(Boolean);
  const repeated = derived.flatMap(({ key }) => REPEATED[key]);
  const all = [...derived, ...tags.filter(({ key }) => !repeated.includes(key))];
  const isTelling = ({ key }) => TELLING.includes(key);
  const isSame = (tag) => tag.values[0].count === sampled && !isTelling(tag) && tag !== customer;
  const repeats = ({ values: [{ count }] }) => count > 1 && count / sampled >= LEAST_SHARE;
  const [same, varied] = partition(
    all.filter((tag) => isTelling(tag) || repeats(tag)),
    isSame,
  );

  function rank(tag) {
    const share = tag.values[0].count / sampled;
    if (tag === customer && share > 0.5) return -1;
    return isTelling(tag) ? TELLING.indexOf(tag.key) : TELLING.length + 1 - share;
  }
  return { shares: sortBy(varied, [rank]), same };
}
