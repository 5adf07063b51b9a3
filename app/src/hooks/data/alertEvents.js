import { useState } from 'react';
import { api } from '../../services/sync/http';
import { useAboutEvents } from './alertDetails';
import { useAction } from './useAction';

// Raw events are large and hold many customers' data, so the device stores none of these.
const useEvents = (id, options) => useAboutEvents(id, 'events', { memoryOnly: true, ...options });

/**
 * An alert's latest events as `data`. After `older.run()` they stand still, or a storm would push
 * away what is being read, and `showLatest` is offered once newer ones have come.
 */
export function useAlertEvents(id) {
  const latest = useEvents(id);
  const [held, setHeld] = useState();
  const shown = held ?? latest.data;
  const older = useAction(
    async () => {
      const page = await api.get(`/alerts/${id}/events`, { cursor: shown.nextCursor });
      return { ...page, data: [...shown.data, ...page.data] };
    },
    { onDone: setHeld },
  );
  const isBehind = held && latest.data?.data[0]?.id !== held.data[0].id;
  return {
    ...latest,
    data: shown?.data,
    older: shown?.nextCursor ? older : undefined,
    showLatest: isBehind ? () => setHeld() : undefined,
  };
}

// A few on each side, so that a step shows at once.
const AROUND = 7;

/** One event, with the `newer` and `older` beside it. It `isGone` if the server no longer keeps it. */
export function useAlertEvent(id, eventId) {
  const params = { around: eventId, limit: AROUND };
  const near = useEvents(id, { params, keepPrevious: true, select: (reply) => reply.data });
  // What the Events tab has loaded opens at once, and offline.
  const listed = useEvents(id, { enabled: false }).data?.data;
  const isWanted = (event) => event.id === eventId;
  const isGone = near.data?.length === 0;
  const events = (!isGone && [near.data, listed].find((some) => some?.some(isWanted))) || [];
  const index = events.findIndex(isWanted);
  return {
    ...near,
    isGone,
    data: events[index],
    newer: events[index - 1],
    older: events[index + 1],
  };
}
