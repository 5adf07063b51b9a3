import { randomUUID } from 'node:crypto';
import { createQueue } from '../../app/src/services/sync/queue/createQueue.js';
import { ApiError } from '../../app/src/services/sync/queue/failures.js';
import { afterWrite, withOverlay } from '../../app/src/services/sync/queue/overlay.js';
import { editOfRecord } from '../../app/src/services/sync/queue/plans.js';
import { BLANK_ITEM } from '../../rules/items.js';

/** What can happen to a call. A late one reaches the server again after those that follow it. */
export const FATES = [
  'delivered',
  'dropped',
  'replyLost',
  'late',
  'crashOnReply',
  'crashInStorage',
];

/**
 * A member's device with no screen: the app's queue over storage that outlives a restart, and the
 * items at `itemsUrl` as its cache. It is offline, and its timers stand still, except in `send`.
 */
export function createDevice(member, itemsUrl) {
  const stored = new Map();
  const seen = new Set();
  const met = new Set();
  const disputed = new Set();
  const lateCalls = [];
  let items = [];
  let writes = [];
  let fates = null;
  let isStorageDoomed = false;
  let now = 0;
  let queue;

  const see = (...values) => values.forEach((value) => seen.add(value));
  const storage = {
    load: async () => [...stored.values()].map((text) => JSON.parse(text)),
    save: async (saved) => saved.forEach((write) => stored.set(write.id, JSON.stringify(write))),
    async remove(ids) {
      if (isStorageDoomed) {
        queue.stop();
        throw new Error('killed between two steps');
      }
      ids.forEach((id) => stored.delete(id));
    },
  };

  const call = ({ id, method = 'POST', url, body }) =>
    member.send(method, url, body, { 'idempotency-key': id });

  async function send(write) {
    if (!fates) throw new ApiError();
    const fate = fates.shift() ?? 'delivered';
    met.add(fate);
    if (fate === 'dropped') throw new ApiError();
    const { status, body } = await call(write);
    if (fate === 'late' && status < 300) lateCalls.push(write);
    if (fate === 'crashOnReply') queue.stop();
    if (fate === 'crashInStorage') isStorageDoomed = true;
    if (['replyLost', 'late'].includes(fate)) throw new ApiError();
    if (status >= 300) throw new ApiError({ status, data: body });
    return body;
  }

  function keep(record) {
    items = items.map((held) => (held.id === record?.id ? record : held));
  }

  const openTab = () =>
    createQueue({
      storage,
      send,
      clock: { now: () => now, after: () => () => {} },
      onChange(current) {
        writes = current;
        for (const { problem } of current.filter((write) => write.problem)) {
          met.add(problem.type);
          disputed.add(problem.theirs);
        }
      },
      onSent(write, reply) {
        items = afterWrite(items, write);
        keep(reply);
      },
      onSetAside: (_write, { data }) => keep(data?.current),
    });

  async function restart() {
    queue?.stop();
    isStorageDoomed = false;
    queue = openTab();
    await queue.reload();
  }

  /** Whatever the queue is asked, it then tries to send, which fails at once while offline. */
  const settled = async (asking) => [await asking, await queue.flush()][0];
  const add = (write) => settled(queue.add({ ...write, id: randomUUID() }));

  queue = openTab();
  return {
    met,
    /** The values that the user was told someone else had written. */
    disputed,
    restart,
    shown: () => withOverlay(items, writes),
    problems: () => writes.filter(({ problem }) => problem),
    waiting: () => writes.filter(({ problem }) => !problem),
    /** Whether the user had this value before their eyes when they edited or reapplied. */
    hasSeen: (value) => seen.has(value),
    advance: (milliseconds) => void (now += milliseconds),
    add,
    cancel: (id) => settled(queue.cancel(id)),
    releaseHolds: () => settled(queue.releaseHolds()),
    resend(id) {
      see(writes.find((write) => write.id === id).problem.theirs);
      return settled(queue.resend(id));
    },
    edit(item, values) {
      see(...Object.values(item));
      return add({ url: `/items/${item.id}`, ...editOfRecord(item, values) });
    },
    // Without an id of its own, so that only the queue's key keeps it from being made twice.
    comment: (item, body) => add({ url: `/items/${item.id}/comments`, body: { body } }),
    create: (projectId, body) =>
      add({ url: `/projects/${projectId}/items`, body, create: { ...BLANK_ITEM, ...body } }),
    async refetch() {
      items = (await member.get(itemsUrl)).data;
    },
    /** Goes online until a call fails. The calls meet these `fates`, and later ones get through. */
    async send(givenFates = []) {
      const overtaken = lateCalls.splice(0);
      fates = [...givenFates];
      await queue.flush();
      fates = null;
      for (const write of overtaken) await call(write);
      if (givenFates.some((fate) => fate.startsWith('crash'))) await restart();
    },
    async sendFromTwoTabs() {
      fates = [];
      await Promise.all([queue.flush(), openTab().flush()]);
      fates = null;
      await queue.reload();
    },
  };
}
