import { isGone, retryDelay } from './failures.js';
import {
  canOvertake,
  inOrder,
  isWaiting,
  markSent,
  sendAgain,
  sendAmended,
  setAside,
  withdraw,
} from './plans.js';

// A write on which the server itself fails this often must not hold up the rest for ever.
const MAX_SERVER_FAULTS = 5;

/**
 * Stores writes and sends them in order. It imports nothing of the app, and is handed:
 * - `storage`, with `load()`, `save(writes)` and `remove(ids)`. Each write is stored by itself and
 *   read afresh at every step, so two tabs can share one storage with no lock: at worst both send
 *   a write, and its id makes the repeat harmless;
 * - `send(write)`, which resolves to the reply or rejects with an ApiError;
 * - `clock`, with `now()` and `after(milliseconds, run)`, which returns a cancel;
 * - `onChange(writes)`, `onSent(write, reply)` and `onSetAside(write, error)`.
 */
export function createQueue({ storage, send, clock, onChange, onSent, onSetAside }) {
  let lastChange = Promise.resolve();
  let lastDrain = Promise.resolve();
  let isDrainDue = false;
  let isStopped = false;
  let cancelWake;
  let sendingId;
  let failures = 0;
  let serverFaults = 0;

  /** Applies `plan(writes)` to the storage, one plan at a time. Resolves to whether it had one. */
  function change(plan) {
    const changing = lastChange.then(async () => {
      const before = inOrder(await storage.load());
      if (isStopped) return false;
      const planned = plan(before);
      // Saving comes first, so that a crash between the two repeats a write and never loses one.
      if (planned?.put?.length) await storage.save(planned.put);
      if (planned?.drop?.length) await storage.remove(planned.drop);
      const after = planned ? inOrder(await storage.load()) : before;
      if (!isStopped) onChange(after);
      return Boolean(planned);
    });
    lastChange = changing.catch(() => {});
    return changing;
  }

  const changeOne = (id, plan) =>
    change((writes) => {
      const write = writes.find((stored) => stored.id === id);
      return write && plan(writes, write);
    });

  const nextOrder = (writes) => Math.max(clock.now(), (writes.at(-1)?.order ?? 0) + 1);

  /** A hold with more left than it ever had means that the device's clock was put back. */
  function holdLeft({ holdFor = 0, heldUntil = 0 }) {
    const left = heldUntil - clock.now();
    return left > holdFor ? 0 : left;
  }

  function wakeIn(milliseconds) {
    cancelWake?.();
    if (!isStopped) cancelWake = clock.after(milliseconds, flush);
  }

  async function takeNext() {
    let next;
    await change((writes) => {
      const first = writes.find(isWaiting);
      if (first && holdLeft(first) > 0) wakeIn(holdLeft(first));
      else next = first;
      sendingId = next?.id;
    });
    return next;
  }

  function isWorthRepeating(error) {
    if (error.status === 500 && error.code) return ++serverFaults < MAX_SERVER_FAULTS;
    return error.isPassing || error.status === 401;
  }

  /** Resolves to whether the write is out of the way of the next. */
  async function deliver(write) {
    const { reply, error } = await send(write).then(
      (answer) => ({ reply: answer }),
      // A removal whose reply was lost finds nothing to remove the second time.
      (failure) => (write.remove && isGone(failure) ? {} : { error: failure }),
    );
    if (isStopped || (error && isWorthRepeating(error))) return false;
    if (error) {
      const plan = (writes, stored) => isWaiting(stored) && setAside(writes, stored, error);
      if (await changeOne(write.id, plan)) onSetAside(write, error);
    } else {
      // The reply reaches the cache before the overlay goes, so the old state never shows.
      onSent(write, reply);
      await change((writes) => markSent(writes, write));
    }
    return true;
  }

  async function drain() {
    isDrainDue = false;
    for (let write = await takeNext(); write; write = await takeNext()) {
      const isDone = await deliver(write).finally(() => (sendingId = undefined));
      if (!isDone) return retryLater();
      failures = 0;
      serverFaults = 0;
    }
  }

  const retryLater = () => wakeIn(retryDelay(failures++));

  /** Sends what can be sent now. Resolves when that is done, or the server is not to be had. */
  function flush() {
    if (!isDrainDue) lastDrain = lastDrain.then(drain).catch(retryLater);
    isDrainDue = true;
    return lastDrain;
  }

  async function thenFlush(changing) {
    const result = await changing;
    flush();
    return result;
  }

  const requeueing = (plan) => (id, amendment) =>
    thenFlush(
      changeOne(
        id,
        (writes, write) => write.problem && plan(writes, write, nextOrder(writes), amendment),
      ),
    );

  return {
    flush,

    /** Shows what is stored, which another tab may have changed, and sends it if that tab does not. */
    async reload() {
      await change(() => undefined);
      wakeIn(retryDelay(1));
    },

    add(write) {
      const held = write.holdFor ? { ...write, heldUntil: clock.now() + write.holdFor } : write;
      return thenFlush(change((writes) => ({ put: [{ ...held, order: nextOrder(writes) }] })));
    },

    /** Resolves to 'withdrawn', to 'onItsWay' if a last attempt may yet arrive, or to 'gone'. */
    async cancel(id) {
      let outcome = 'gone';
      await thenFlush(
        changeOne(id, (writes, write) => {
          outcome = id === sendingId ? 'onItsWay' : 'withdrawn';
          return withdraw(writes, write);
        }),
      );
      return outcome;
    },

    /** Retries a refused write, or reapplies a conflicting one, after all that are waiting. */
    resend: requeueing(sendAgain),

    /** The same for a refused create, with some of its fields replaced. */
    amend: requeueing(sendAmended),

    /**
     * Ends every hold, for when the app leaves the screen. A closing tab never sees the reply that
     * would let the next write go, so they go side by side. Resolves to whether there was one.
     */
    async releaseHolds() {
      let overtaking = [];
      const wasHeld = await change((writes) => {
        const held = writes.filter((write) => holdLeft(write) > 0);
        const first = writes.find(isWaiting);
        overtaking = held.filter((write) => write !== first && canOvertake(writes, write));
        return held.length > 0 && { put: held.map((write) => ({ ...write, heldUntil: 0 })) };
      });
      // One that fails is still stored, and goes in its turn.
      Promise.allSettled(overtaking.map(deliver));
      flush();
      return wasHeld;
    },

    markSeen: (ids) =>
      change((writes) => ({
        put: writes
          .filter(({ id }) => ids.includes(id))
          .map((write) => ({ ...write, isSeen: true })),
      })),

    dropWhere: (matches) =>
      thenFlush(change((writes) => ({ drop: writes.filter(matches).map(({ id }) => id) }))),

    /** What is in flight stays stored, and is repeated at the next start. */
    stop() {
      isStopped = true;
      cancelWake?.();
    },
  };
}
