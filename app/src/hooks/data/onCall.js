import { onCallAt } from '../../../../rules/onCall';
import { isTimeZone } from '../../../../rules/zones';
import { api } from '../../services/sync/http';
import { showToast } from '../../services/ui/toast';
import { useNow } from '../ui/useNow';
import { useRead } from './reads';
import { useAction } from './useAction';
import { useIsSolo, useWorkspacePath } from './workspaces';

// Changes need a connection: one that waited in the queue would show a person whom nobody pages.

const changes = ['rota'];

const inMilliseconds = ({ at, until, rota, ...reply }) => ({
  ...reply,
  at: Date.parse(at),
  until: until && Date.parse(until),
  isZoneKnown: !rota || isTimeZone(rota.timeZone),
  rota: rota && {
    ...rota,
    overrides: rota.overrides.map((one) => ({
      ...one,
      from: Date.parse(one.from),
      to: Date.parse(one.to),
    })),
  },
});

/**
 * Who is on call, as `{userId, until}`. A device that does not know the rota's zone has only the
 * server's last answer, and null once that has run out.
 */
export function whoIsOnCall({ rota, isZoneKnown, userId, until }, now) {
  if (isZoneKnown) return onCallAt(rota, now);
  return until === null || now < until ? { userId, until } : null;
}

/** `{rota, reach, isZoneKnown, hasCalendarFeed}` as `data`, and the `now` at which to read the rota. */
export function useOnCall() {
  const query = useRead(`${useWorkspacePath()}/on-call`, {
    watches: ['rota', 'member', 'destination', 'delivery'],
    enabled: !useIsSolo(),
    select: inMilliseconds,
  });
  // Never before the server's own time, or a change that it has just made would not show yet.
  return { ...query, now: Math.max(useNow(), query.data?.at ?? 0) };
}

export function useSaveRota(onDone) {
  const path = useWorkspacePath();
  return useAction((rota) => api.post(`${path}/rota`, rota), { changes, inline: true, onDone });
}

export function useDeleteRota(onDone) {
  const path = useWorkspacePath();
  return useAction(() => api.delete(`${path}/rota`), { changes, onDone });
}

const iso = (time) => new Date(time).toISOString();

export function useAddOverride(options) {
  const path = useWorkspacePath();
  return useAction(
    ({ userId, from, to }) =>
      api.post(`${path}/rota/overrides`, { userId, from: iso(from), to: iso(to) }),
    { changes, ...options },
  );
}

export const useRemoveOverride = () =>
  useAction((id) => api.delete(`/overrides/${id}`), {
    changes,
    onDone: () => showToast('Override removed'),
  });

export function useCalendarFeed(onUrl) {
  const url = `${useWorkspacePath()}/calendar-feed`;
  return {
    renew: useAction(() => api.post(url), { changes, onDone: (feed) => onUrl(feed.url) }),
    revoke: useAction(() => api.delete(url), { changes, onDone: () => onUrl(null) }),
  };
}

/** `{steps, coming, isUnanswered}` of an alert's way through the rota, once it is known. */
export const useEscalation = (alertId) =>
  useRead(`/alerts/${alertId}/escalation`, {
    watches: ['delivery', 'rota'],
    enabled: !useIsSolo(),
  }).data;

export const useResponseTimes = ({ id, status }) =>
  useRead(`/alerts/${id}/response-times`, { watches: ['alert'], enabled: status !== 'open' }).data;
