import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { newId } from '../../utils/ids';
import { onStoredElsewhere, OUTLIVE_THE_APP } from '../platform/device';
import { useSession } from '../session/session';
import { hideToast, showToast } from '../ui/toast';
import { request } from './http';
import { applySentWrite, refreshWatchers, storeRecord } from './liveCache';
import { describeOutcome } from './outcomes';
import { createQueue } from './queue/createQueue';
import { ApiError } from './queue/failures';
import { editOfRecord, isRefused } from './queue/plans';
import { createWriteStorage, WRITE_PREFIX } from './writeStorage';

/**
 * Every stored write, in order: those that wait, and those with a `problem`. `isStalled` while the
 * last one sent has to be tried again, as it may even though the server answers.
 */
export const useWriteQueue = create(() => ({ writes: [], isStalled: false }));

// Browsers refuse, every time, a call that is to outlive its tab and has a body of 64 KB.
const MAX_OUTLIVING_CHARACTERS = 16_000;

let queue;

const clock = {
  now: Date.now,
  after(milliseconds, run) {
    const timer = setTimeout(run, milliseconds);
    return () => clearTimeout(timer);
  },
};

function send({ id, method = 'POST', url, body, holdFor }) {
  const data = method === 'POST' ? (body ?? {}) : body;
  const isToOutlive = holdFor && JSON.stringify(data).length < MAX_OUTLIVING_CHARACTERS;
  const sending = request({
    method,
    url,
    data,
    headers: { 'Idempotency-Key': id },
    ...(isToOutlive && OUTLIVE_THE_APP),
  });
  sending.then(
    () => useWriteQueue.setState({ isStalled: false }),
    (error) => useWriteQueue.setState({ isStalled: error.isPassing }),
  );
  return sending;
}

function onSent(write, reply) {
  // A bulk action passes over records that have changed since the user chose them, and a repeat of
  // it reports nothing. Neither reply says which, so only the server may show them as handled.
  if (reply?.skipped > 0 || reply?.changed === 0) refreshWatchers(write.kind);
  else applySentWrite(write, reply);
  const outcome = describeOutcome(write, reply);
  if (outcome) showToast(outcome);
}

function onSetAside({ id, kind, label }, { message, data }) {
  if (data?.current?.id) storeRecord(kind, data.current);
  else refreshWatchers(kind);
  // A conflict opens a sheet of its own.
  const isTurnedDown = useWriteQueue
    .getState()
    .writes.some((write) => write.id === id && isRefused(write));
  if (isTurnedDown) showToast(`Not sent: ${label}. ${message}`);
}

/** Loads an account's queue and starts sending it. Resolves to a function that stops that. */
export async function startWriteQueue(storage) {
  // The account can change before this queue is stopped, and no write may cross to the next.
  const whileOpen =
    (act) =>
    (...args) =>
      storage.isOpen() && act(...args);
  const started = createQueue({
    storage: createWriteStorage(storage),
    send: (write) => (storage.isOpen() ? send(write) : Promise.reject(new ApiError())),
    clock,
    onChange: (writes) =>
      useWriteQueue.setState((shown) => ({ writes: replaceEqualDeep(shown.writes, writes) })),
    onSent: whileOpen(onSent),
    onSetAside: whileOpen(onSetAside),
  });
  queue = started;
  await started.reload();
  started.flush();
  const stopWatching = onStoredElsewhere(storage.keyOf(WRITE_PREFIX), started.reload);
  return () => {
    stopWatching();
    started.stop();
    useWriteQueue.setState(useWriteQueue.getInitialState());
  };
}

/**
 * Stores a write, shows it at once and sends it in turn. Resolves to its id, for `cancelWrite`.
 * - `label` says what it is, such as "Resolve “Disk full”"; `text` is what the user typed;
 * - `method` (POST unless given), `url` and `body` are the call;
 * - `kind` is the kind of record, and one of these is the overlay: `patch: {ids, values}`,
 *   `create: record` or `remove: id`;
 * - `holdFor` delays it, in milliseconds, so that it can be undone;
 * - `sentMessage` is shown once the server has it, and `tally` words a bulk call's figures;
 * - `reapplyBody` or `reapplyUrl` is used if the server answers 409 and the user insists, on a
 *   button that says `reapplyLabel` or else "Reapply".
 */
export async function enqueueWrite(write) {
  const id = newId();
  const workspaceId = /^\/me\b/.test(write.url) ? undefined : useSession.getState().workspaceId;
  await queue.add({ workspaceId, ...write, id, queuedAt: clock.now() });
  return id;
}

/** Queues `{changes, base}` for those of `values` that differ from the record as the user saw it. */
export function enqueueEdit({ record, values, ...write }) {
  const edit = editOfRecord(record, values);
  return edit && enqueueWrite({ ...edit, ...write });
}

const LATE_CANCELS = {
  gone: 'Too late: that change has been sent',
  onItsWay: 'It will not be sent again, but it was on its way and may still arrive',
};

/** Takes a write out of the queue, as Undo and Discard do. */
export async function cancelWrite(id) {
  const warning = LATE_CANCELS[await queue.cancel(id)];
  if (warning) showToast(warning);
}

export const resendWrite = (id) => queue.resend(id);

export const amendWrite = (id, amendment) => queue.amend(id, amendment);

export const markWritesSeen = (ids) => queue.markSeen(ids);

export const dropWritesOf = (workspaceId) =>
  queue.dropWhere((write) => write.workspaceId === workspaceId);

export const flushWrites = () => queue.flush();

/** Sends what was held for Undo, and takes the offer back. */
export async function releaseHeldWrites() {
  if (await queue.releaseHolds()) hideToast();
}
