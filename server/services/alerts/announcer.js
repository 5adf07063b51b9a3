import { rooms } from '../../core/rooms.js';
import { publishRecord } from '../views.js';
import { readAlerts } from './records.js';
import { alertView } from './views.js';

const WINDOW_MS = 250;
const PACKETS_PER_WINDOW = 2000;
const MAX_RECORDS_PER_WINDOW = 250;

const isCount = ({ isNew, urgent }) => !isNew && !urgent;

/** Counts get half of a window, and no wave of spikes gets the tenth that is kept for new alerts. */
function hasRoom({ room, sent, keptForNew }, { isNew, urgent }) {
  if (isNew) return room > 0;
  return room > (urgent ? keptForNew : sent.size);
}

/**
 * Tells open screens of changed alerts. A first change goes at once and later ones once a window,
 * while urgent ones (new, escalated, or changed by a member) do not wait. What a window has no
 * room for becomes one `alert:changed`, on which clients refetch, so a storm's cost is bounded.
 * The window after that holds back all counts, as the next refetch is likely to bring them.
 */
export function createAnnouncer(ctx, audienceOf) {
  const windows = new Map();

  async function send(workspaceId, changes) {
    try {
      for (const alert of await readAlerts(ctx, [...changes.keys()])) {
        const event = changes.get(alert.id).isNew ? 'alert:new' : 'alert:update';
        publishRecord(ctx, workspaceId, event, alertView, alert);
      }
    } catch (err) {
      ctx.log.warn({ err }, 'could not announce alerts');
    }
  }

  function openWindow(workspaceId, { holdsCounts = false } = {}) {
    const audience = audienceOf(rooms.workspace(workspaceId));
    const room = Math.min(MAX_RECORDS_PER_WINDOW, Math.ceil(PACKETS_PER_WINDOW / audience));
    const window = {
      room,
      keptForNew: Math.floor(room / 10),
      holdsCounts,
      sent: new Set(),
      held: new Map(),
      overflowed: false,
      timer: setTimeout(() => closeWindow(workspaceId), WINDOW_MS).unref(),
    };
    windows.set(workspaceId, window);
    return window;
  }

  function closeWindow(workspaceId) {
    const { held, room, holdsCounts, overflowed } = windows.get(workspaceId);
    windows.delete(workspaceId);
    if (overflowed || (holdsCounts && held.size > room)) {
      ctx.publish(rooms.workspace(workspaceId), 'alert:changed', { workspaceId });
      openWindow(workspaceId, { holdsCounts: true });
    } else if (held.size > 0) {
      announce(workspaceId, held.values());
    }
  }

  /** Each change is `{id, isNew, urgent}`. */
  function announce(workspaceId, changes) {
    if (audienceOf(rooms.workspace(workspaceId)) === 0) return;
    const window = windows.get(workspaceId) ?? openWindow(workspaceId);
    const due = new Map();
    for (const change of changes) {
      if (isCount(change) && (window.holdsCounts || window.sent.has(change.id))) {
        window.held.set(change.id, change);
      } else if (hasRoom(window, change)) {
        window.room -= 1;
        window.sent.add(change.id);
        due.set(change.id, change);
      } else {
        window.overflowed = true;
      }
    }
    if (due.size > 0) send(workspaceId, due);
  }

  return {
    announce,
    stop() {
      for (const { timer } of windows.values()) clearTimeout(timer);
    },
  };
}
