import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { differences } from '../../../rules/edits';
import { newId } from '../utils/ids';
import { request } from './http';
import { dropRecord, refreshWatchers, storeRecord } from './liveCache';
import { showToast } from './toast';

const RETRY_MS = 3000;

export const useWriteQueue = create(() => ({ writes: [] }));

let storageKey = null;
let isSending = false;
let timer;

async function changeWrites(change) {
  const writes = change(useWriteQueue.getState().writes);
  useWriteQueue.setState({ writes });
  if (storageKey) await AsyncStorage.setItem(storageKey, JSON.stringify(writes));
}

/** Takes a write out of the queue, as Undo does. */
export const cancelWrite = (id) =>
  changeWrites((writes) => writes.filter((write) => write.id !== id));

async function send({ id, method = 'POST', url, body, kind, remove }) {
  const reply = await request({ method, url, data: body, headers: { 'Idempotency-Key': id } });
  if (remove) dropRecord(kind, remove);
  else if (reply?.id) storeRecord(kind, reply);
  else refreshWatchers(kind);
}

async function sendNext() {
  const [write] = useWriteQueue.getState().writes;
  if (isSending || !storageKey || !write) return;
  clearTimeout(timer);
  let wait = write.sendAfter - Date.now();
  if (wait <= 0) {
    isSending = true;
    const error = await send(write).catch((failure) => failure);
    if (error?.isPassing || error?.status === 401) {
      wait = RETRY_MS;
    } else {
      if (error) showToast(`Not sent: ${write.label}. ${error.message}`);
      await cancelWrite(write.id);
    }
    isSending = false;
  }
  timer = setTimeout(sendNext, wait);
}

/**
 * Stores a write, shows it at once and sends it in turn. Resolves to its id, for `cancelWrite`.
 * - `label` says what it is, such as "Resolve “Disk full”"; `text` is what the user typed;
 * - `method` (POST unless given), `url` and `body` are the call;
 * - `kind` is the kind of record, and one of these is the overlay: `patch: {ids, values}`,
 *   `create: record` or `remove: id`;
 * - `holdFor` delays it, in milliseconds, so that it can be undone.
 */
export async function enqueueWrite({ holdFor = 0, ...write }) {
  const id = newId();
  await changeWrites((writes) => [...writes, { ...write, id, sendAfter: Date.now() + holdFor }]);
  sendNext();
  return id;
}

/** Loads an account's queue and starts sending it. Resolves to a function that stops that. */
export async function startWriteQueue(account) {
  storageKey = `${account}:writes`;
  useWriteQueue.setState({ writes: JSON.parse(await AsyncStorage.getItem(storageKey)) ?? [] });
  sendNext();
  return () => {
    storageKey = null;
    clearTimeout(timer);
    useWriteQueue.setState({ writes: [] });
  };
}

/** Queues `{changes, base}` for those of `values` that differ from the record as the user saw it. */
export function enqueueEdit({ record, values, ...write }) {
  const changes = differences(record, values);
  const fields = Object.keys(changes);
  if (fields.length === 0) return undefined;
  const base = Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));
  return enqueueWrite({
    body: { changes, base },
    patch: { ids: [record.id], values: changes },
    ...write,
  });
}
