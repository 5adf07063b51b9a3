import { useEffect, useRef } from 'react';
import { SECOND } from '../../../rules/time';
import { useSession } from '../services/session';
import { enqueueWrite } from '../services/writeQueue';
import { newId } from '../utils/ids';
import { useRead, useRecordList } from './reads';

const FOLLOW_PAUSE = 2 * SECOND;

/**
 * Refetches a query when `marker` changes, at most once a pause. Watching the kind "alert" would
 * refetch it for every other alert's events as well.
 */
function useFollowing(marker, query) {
  const fetched = useRef({ marker, at: 0 });
  const { refetch } = query;
  useEffect(() => {
    if (fetched.current.marker === marker) return undefined;
    const timer = setTimeout(
      () => {
        fetched.current = { marker, at: Date.now() };
        refetch({ cancelRefetch: false });
      },
      fetched.current.at + FOLLOW_PAUSE - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [marker, refetch]);
  return query;
}

const useAboutEvents = (alert, part, options) =>
  useFollowing(alert.eventCount, useRead(`/alerts/${alert.id}/${part}`, options));

// Raw events can be large and hold customers' data, so they are never stored on the device.
const RAW = { memoryOnly: true, gcTime: 300 * SECOND };
const rowsOf = (reply) => reply.data;

export const useAlertEvents = (alert, limit) =>
  useAboutEvents(alert, 'events', { params: { limit }, select: rowsOf, ...RAW });

export const useTagSummary = (alert) => useAboutEvents(alert, 'tags', RAW);

export const useAlertCounts = (alert, period) =>
  useAboutEvents(alert, 'counts', { params: { period }, select: rowsOf });

export function useAlertHistory(alert) {
  const history = useRecordList('alertEntry', `/alerts/${alert.id}/history`, {
    includes: (entry) => entry.alertId === alert.id,
  });
  return useFollowing(alert.version, history);
}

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
