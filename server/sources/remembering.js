const MAX_ENTRIES = 5000;
const MAX_LENGTH = 200;

const caches = [];

/** Marks a cache as one that may hold a sender's text, and so a customer. */
export function forgettable(cache) {
  caches.push(cache);
  return cache;
}

/** Empties those of this thread. */
export const forgetAll = () => caches.forEach((cache) => cache.clear());

/**
 * Remembers what a pure function makes of short texts. A plain map that is emptied when full,
 * since it is asked hundreds of times an event and an LRU's bookkeeping would cost what it saves.
 */
export function remembering(compute) {
  const known = forgettable(new Map());
  return (text) => {
    if (text.length > MAX_LENGTH) return compute(text);
    let result = known.get(text);
    if (result === undefined) {
      // A copy, as a slice of an event would keep the whole event in memory.
      const copy = JSON.parse(JSON.stringify(text));
      result = compute(copy);
      if (known.size >= MAX_ENTRIES) known.clear();
      known.set(copy, result);
    }
    return result;
  };
}
