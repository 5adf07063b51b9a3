import { sumBy } from 'es-toolkit/math';
import { INGEST } from '../../../rules/limits.js';
import { unavailable } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { isOutage } from '../../db/failures.js';
import { sendWithoutWaiting } from '../../db/reuse.js';
import { readStored, storeEvents } from '../alerts/storeEvents.js';
import { storeHealth } from '../health/storeHealth.js';
import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';
import { createBudget } from './budget.js';
import { refusalOf } from './keys.js';
import { createPreparer } from './preparer.js';
import { createRateLimit } from './rateLimit.js';
import { createRefusalCounter } from './refusals.js';

const eventsOf = (entries) => entries.map(({ event }) => event).filter(Boolean);

async function noteLastEvent(tx, project, lastEventAt) {
  await sendWithoutWaiting(tx.db, 'last event', [lastEventAt, project.id], () =>
    tx.db.updateTable('projects').set({ lastEventAt }).where('id', '=', project.id),
  );
  if (project.lastEventAt === null) {
    tx.publish(rooms.workspace(project.workspaceId), 'project:changed', { id: project.id });
  }
}

/** Resolves to each entry's outcome: the refusal of its key, or its event's alert id. */
async function storeForProject(tx, projectId, entries) {
  const offered = eventsOf(entries);
  // Statements run in the order sent, so the read sees what the lock protects.
  const [project, known] = await Promise.all([
    lockProject(tx, projectId),
    offered.length > 0 && readStored(tx, projectId, offered),
  ]);
  const refusals = entries.map(({ sender }) => refusalOf(project, sender));
  const accepted = entries.filter((_, index) => !refusals[index]);

  const samples = accepted.flatMap((entry) => entry.samples ?? []);
  if (samples.length > 0) await storeHealth(tx, project, samples);

  const events = eventsOf(accepted);
  if (events.length === 0) return refusals;
  const [stored] = await Promise.all([
    storeEvents(tx, project, events, known),
    noteLastEvent(tx, project, events.at(-1).receivedAt),
  ]);
  const alertIds = stored.values();
  return entries.map(({ event }, index) => refusals[index] ?? (event && alertIds.next().value));
}

/**
 * Group commit: one batch is in flight, and the next takes whatever has queued meanwhile, an equal
 * share from each project. `submit` resolves to the alert id once the event is durable.
 */
export function createIngestQueue(ctx) {
  const waiting = new Map();
  const refusals = createRefusalCounter(ctx);
  const preparer = createPreparer(ctx);
  let draining = null;
  let taken = 0;

  const isBusy = () => draining !== null;
  const prepare = (sent) => preparer.prepare(sent, isBusy());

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
      taken += entries.filter(({ event }, at) => event && !(outcomes[at] instanceof Error)).length;
      // A turn later, so that the database is at work on the next batch while replies are written.
      setImmediate(() =>
        entries.forEach(({ resolve, reject }, index) =>
          (outcomes[index] instanceof Error ? reject : resolve)(outcomes[index]),
        ),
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

  const enqueue = (sender, event, samples) =>
    new Promise((resolve, reject) => {
      if (!waiting.has(sender.projectId)) waiting.set(sender.projectId, []);
      const entries = waiting.get(sender.projectId);
      if (entries.length >= INGEST.queuedEvents) {
        throw unavailable('Events are arriving faster than they can be stored', 1);
      }
      entries.push({ sender, event, samples, resolve, reject });
      draining ??= drain();
    });

  return {
    admit: createRateLimit(ctx),
    withRoom: createBudget(),
    isBusy,
    /** `sent` is described in sources/sent.js. */
    prepare: ({ projectId }, sent) => ctx.sourceMaps.prepareMapped(projectId, sent, prepare),
    /** Empties every cache of senders' text, after an erasure. */
    forgetCached: preparer.forget,
    submit: (sender, event) => enqueue(sender, event, null),
    submitHealth: (sender, samples) => enqueue(sender, null, samples),
    countRefusal: refusals.count,
    saveRefusals: refusals.save,
    /** Events `taken` and `refused` by reason since the start, and how many are `queued` now. */
    figures: () => ({
      taken,
      refused: refusals.sinceStart,
      queued: sumBy([...waiting.values()], ({ length }) => length),
    }),
    async stop() {
      await draining;
      await refusals.save();
      await preparer.stop();
    },
  };
}
