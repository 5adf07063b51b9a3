import { useEffect, useRef } from 'react';
import { useSession } from '../../services/session/session';
import { refreshWatchers } from '../../services/sync/liveCache';
import { enqueueWrite } from '../../services/sync/writeQueue';
import { newId } from '../../utils/ids';
import { useRead, useRecordList } from './reads';

// Watching the kind "alert" would refetch these for every other alert's events as well.
const eventsOf = (id) => `events of ${id}`;
const historyOf = (id) => `history of ${id}`;

function useRefreshOnChange(kind, marker) {
  const seen = useRef(marker);
  useEffect(() => {
    if (seen.current !== marker) refreshWatchers(kind);
    seen.current = marker;
  }, [kind, marker]);
}

/** Keeps all of the reads below current for as long as an alert is on screen. */
export function useFollowAlert({ id, eventCount, version }) {
  useRefreshOnChange(eventsOf(id), eventCount);
  useRefreshOnChange(historyOf(id), version);
}

export const useAboutEvents = (id, part, options) =>
  useRead(`/alerts/${id}/${part}`, { watches: [eventsOf(id), 'stack'], ...options });

const rowsOf = (reply) => reply.data;

/** Stored on the device, so that a stack that was seen can be read again with no signal. */
export const useLatestEvent = (id) =>
  useAboutEvents(id, 'events', { params: { limit: 1 }, select: rowsOf });

export const useTagSummary = (id) => useAboutEvents(id, 'tags', { memoryOnly: true });

export const useAlertCounts = (id, period) =>
  useAboutEvents(id, 'counts', { params: { period }, select: rowsOf });

export const useGrouping = (id) => useRead(`/alerts/${id}/grouping`, { watches: [historyOf(id)] });

export const useAlertHistory = (id) =>
  useRecordList('alertEntry', `/alerts/${id}/history`, {
    watches: ['alertEntry', historyOf(id)],
    includes: (entry) => entry.alertId === id,
  });

export function addNote(alert, body) {
  const { profile } = useSession.getState();
  const id = newId();
  return enqueueWrite({
    label: `Note on “${alert.title}”`,
    text: body,
    url: `/alerts/${alert.id}/notes`,
    body: { id, body },
    kind: 'alertEntry',
    create: {
      id,
      alertId: alert.id,
      kind: 'note',
      actorId: profile.id,
      actorName: profile.displayName,
      details: { body },
      at: new Date().toISOString(),
    },
  });
}

export const deleteNote = ({ id }) =>
  enqueueWrite({
    label: 'Delete a note',
    method: 'DELETE',
    url: `/alert-notes/${id}`,
    kind: 'alertEntry',
    remove: id,
  });
