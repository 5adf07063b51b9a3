import { INGEST } from '../../../rules/limits.js';
import { unavailable } from '../../core/errors.js';
import { isOutage } from '../../db/failures.js';
import { transact } from '../transact.js';
import { refusalOf } from './keys.js';
import { storeEvents } from './storeEvents.js';

/** Resolves to each entry's outcome: its alert id, or the refusal of its key. */
async function storeForProject(tx, projectId, entries) {
  // Also the project's lock.
  const project = await tx.db
    .updateTable('projects')
    .set({ lastEventAt: entries.at(-1).event.receivedAt })
    .where('id', '=', projectId)
    .where('archived', '=', 0)
    .where('ingestKeyHash', 'in', [...new Set(entries.map(({ sender }) => sender.keyHash))])
    .returningAll()
    .executeTakeFirst();
  const judged =
    project ??
    (await tx.db.selectFrom('projects').selectAll().where('id', '=', projectId).executeTakeFirst());

  const refusals = entries.map(({ sender }) => refusalOf(judged, sender));
  const events = entries.filter((_, index) => !refusals[index]).map(({ event }) => event);
  const alertIds = (events.length > 0 ? await storeEvents(tx, judged, events) : []).values();
  return refusals.map((refusal) => refusal ?? alertIds.next().value);
}

/**
 * Group commit: one batch is in flight, and the next takes whatever has queued meanwhile, an equal
 * share from each project. `submit` resolves to the alert id once the event is durable.
 */
export function createIngestQueue(ctx) {
  const waiting = new Map();
  let draining = null;

  function takeBatch() {
    const share = Math.ceil(INGEST.batchEvents / waiting.size);
    // In the order of their ids, so that two servers never wait for each other's locks.
    return [...waiting.keys()].sort().map((projectId) => {
      const entries = waiting.get(projectId).splice(0, share);
      if (waiting.get(projectId).length === 0) waiting.delete(projectId);
      return { projectId, entries };
    });
  }

  async function commit(batch) {
    const entries = batch.flatMap((part) => part.entries);
    try {
      const outcomes = await transact(ctx, async (tx) => {
        const all = [];
        for (const part of batch)
          all.push(...(await storeForProject(tx, part.projectId, part.entries)));
        return all;
      });
      entries.forEach(({ resolve, reject }, index) =>
        (outcomes[index] instanceof Error ? reject : resolve)(outcomes[index]),
      );
    } catch (error) {
      if (isOutage(error) || entries.length === 1) {
        for (const { reject } of entries) reject(error);
        return;
      }
      // One at a time, so that an event that cannot be stored does not take its neighbours along.
      for (const entry of entries)
        await commit([{ projectId: entry.sender.projectId, entries: [entry] }]);
    }
  }

  async function drain() {
    while (waiting.size > 0) await commit(takeBatch());
    draining = null;
  }

  return {
    submit: (sender, event) =>
      new Promise((resolve, reject) => {
        if (!waiting.has(sender.projectId)) waiting.set(sender.projectId, []);
        const entries = waiting.get(sender.projectId);
        if (entries.length >= INGEST.queuedEvents) {
          throw unavailable('Events are arriving faster than they can be stored', 1);
        }
        entries.push({ sender, event, resolve, reject });
        draining ??= drain();
      }),
    drained: () => draining,
  };
}
