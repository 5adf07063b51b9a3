import { EventEmitter, once, setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../../rules/time.js';
import { describeFailure, sendToChannel } from '../../channels/send.js';
import { rooms } from '../../core/rooms.js';
import { transact } from '../transact.js';
import { forDevice } from './devices.js';
import { endAttempts } from './endAttempts.js';
import { lockOutbox } from './outbox.js';
import { startAttempts } from './startAttempts.js';

// An attempt that is cut off may have arrived, and would then arrive twice. Most need far less.
const SHUTDOWN_GRACE = SECOND;

// After a large batch the database is left to ingest for a while, in proportion to its size.
const REST = { fromPages: 200, perPage: 0.1, longest: 100 };
// A small batch costs nearly as much as a large one, so in a storm the next is given time to fill.
const TIME_TO_FILL = 50;

function restAfter({ ingest }, planned) {
  if (planned >= REST.fromPages) return Math.min(REST.longest, planned * REST.perPage);
  return ingest.isBusy() ? TIME_TO_FILL : 0;
}

async function hasWork({ db, clock }, toPlan) {
  const due = db.selectFrom('push_deliveries').select('dueAt').where('dueAt', '<=', clock.now());
  const queries = [...toPlan, due];
  const found = await db
    .selectNoFrom((eb) => eb.or(queries.map((query) => eb.exists(query))).as('any'))
    .executeTakeFirstOrThrow();
  return Boolean(found.any);
}

/** Whatever kept a channel from working may have been what the restart mended. */
const retryAtOnce = ({ db, clock }) =>
  db
    .updateTable('push_deliveries')
    .set({ dueAt: clock.now() })
    .where('dueAt', '>', clock.now())
    .where('state', '=', 'waiting')
    .execute();

const withOutbox = (ctx, work) =>
  transact(ctx, async (tx) => {
    await lockOutbox(tx);
    return work(tx);
  });

/**
 * One server's share of the outbox. `dispatch` has `planBatch` decide on pushes, and starts their
 * attempts without waiting for them; `collect` records them as they end. Only attempts under way live
 * in memory: if the server dies, their time runs out and any server tries again.
 */
function createCourier(ctx, shutdown) {
  const carried = new Set();
  const ended = [];
  const events = new EventEmitter();
  const cutOff = new AbortController();
  let hasRetried = false;
  setMaxListeners(0, cutOff.signal);
  shutdown.addEventListener('abort', () =>
    setTimeout(() => cutOff.abort(), SHUTDOWN_GRACE).unref(),
  );

  async function carry(attempt) {
    const { deliveries } = attempt;
    for (const { id } of deliveries) carried.add(id);
    ctx.wake('push-attempts');
    const failure = await sendToChannel(ctx, attempt, cutOff.signal).then(
      () => null,
      (error) => ({
        error: describeFailure(error),
        isRefused: error.isRefused,
        pause: error.pause,
      }),
    );
    ended.push({ deliveries, ...failure, at: ctx.clock.now() });
    events.emit('ended');
  }

  function start(attempt) {
    const { kind, sessionId } = attempt.destination;
    const event = attempt.message.kind === 'ending' ? 'push:ending' : 'push:message';
    if (kind === 'device') ctx.publish(rooms.session(sessionId), event, forDevice(attempt));
    else carry(attempt);
  }

  async function dispatch({ workToPlan, planBatch }) {
    if (!hasRetried) await retryAtOnce(ctx);
    hasRetried = true;
    while (!shutdown.aborted && (await hasWork(ctx, workToPlan(ctx)))) {
      const { planned, attempts } = await withOutbox(ctx, async (tx) => ({
        planned: await planBatch(tx),
        attempts: shutdown.aborted ? [] : await startAttempts(tx, carried),
      }));
      if (shutdown.aborted || (!planned && attempts.length === 0)) return;
      attempts.forEach(start);
      const rest = restAfter(ctx, planned);
      if (rest > 0) await sleep(rest);
    }
  }

  async function collect() {
    while (carried.size > 0) {
      if (ended.length === 0) await once(events, 'ended');
      const finished = [...ended];
      await withOutbox(ctx, (tx) => endAttempts(tx, finished));
      ended.splice(0, finished.length);
      for (const { id } of finished.flatMap(({ deliveries }) => deliveries)) carried.delete(id);
    }
  }

  return { dispatch, collect };
}

const couriers = new WeakMap();

export function courierOf(ctx, shutdown) {
  if (!couriers.has(ctx)) couriers.set(ctx, createCourier(ctx, shutdown));
  return couriers.get(ctx);
}
