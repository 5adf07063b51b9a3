import { LRUCache } from 'lru-cache';
import { LASTING_REFUSALS } from '../../../rules/limits.js';
import { MINUTE } from '../../../rules/time.js';
import { prepareEvent } from '../../sources/event.js';
import { storeEvents } from '../alerts/storeEvents.js';

const ADVICE = new Map([
  ['too_fast', 'Quieten the noisiest alert at its source, or raise WATCHPOST_INGEST_RATE.'],
  ['unavailable', "Check the server's load, its disk and its database."],
]);

/**
 * A refused SDK drops every error for a while, new ones too, so refusals that last must be told.
 * `isDue(projectId, refusal)` notes one, and says when: as a spell comes to last, then each minute.
 */
export function createOverloadWatch({ clock }) {
  const spells = new LRUCache({ max: 10_000 });
  return function isDue(projectId, { code }) {
    if (!ADVICE.has(code)) return false;
    const now = clock.now();
    const spell = spells.get(projectId);
    if (!spell || now - spell.lastAt > LASTING_REFUSALS.longestGap) {
      spells.set(projectId, { lastAt: now, dueAt: now + LASTING_REFUSALS.after });
      return false;
    }
    spell.lastAt = now;
    if (now < spell.dueAt) return false;
    spell.dueAt = now + MINUTE;
    return true;
  };
}

/** Past the rate limit and the queue, which are what is full. The project must be locked. */
export function raiseOverload(tx, project, { code, message }) {
  const draft = {
    title: 'Watchpost is refusing events',
    message: `${message}. New errors may be going unseen. ${ADVICE.get(code)}`,
    severity: 'critical',
    fingerprint: 'watchpost:refusing events',
  };
  const event = prepareEvent(draft, { source: 'watchpost', receivedAt: tx.clock.now() });
  return storeEvents(tx, project, [event]);
}
