import { mapValues } from 'es-toolkit/object/mapValues';
import { useShallow } from 'zustand/react/shallow';
import { LIFECYCLE_TIMES, stepOf } from '../../../../rules/alertLifecycle';
import { matchesFilters } from '../../../../rules/alerts';
import { UNDO_WINDOW } from '../../../../rules/limits';
import { ALERT_ACTION_LOOKS, MUTE_END_LOOKS } from '../../config/alertLooks';
import { useSession } from '../../services/session/session';
import { isWaiting } from '../../services/sync/queue/plans';
import {
  cancelWrite,
  enqueueEdit,
  enqueueWrite,
  useWriteQueue,
} from '../../services/sync/writeQueue';
import { showToast } from '../../services/ui/toast';
import { newId } from '../../utils/ids';
import { useRead, useRecord, useRecordList } from './reads';
import { useWorkspacePath } from './workspaces';

const RELEASES_OFFERED = 6;

const idsChangedBy = ({ kind, patch, remove }) =>
  kind === 'alert' ? (patch?.ids ?? remove ?? []) : [];

const isBeingMerged = ({ id, mergedInto = id }) => mergedInto !== id;

/** Also gives `total`, the server's `asOf`, and the `ownIds` that unsent writes are about. */
export function useAlerts(filters) {
  const list = useRecordList('alert', `${useWorkspacePath()}/alerts`, {
    params: filters,
    includes: (alert) => !isBeingMerged(alert) && matchesFilters(alert, filters),
  });
  const ownIds = new Set(
    useWriteQueue(useShallow(({ writes }) => writes.filter(isWaiting).flatMap(idsChangedBy))),
  );
  const loaded = list.data ?? [];
  const takenOff = ownIds.size - loaded.filter(({ id }) => ownIds.has(id)).length;
  const { total = 0, asOf } = list.firstPage ?? {};
  return {
    ...list,
    ownIds,
    asOf,
    total:
      list.hasMore || list.isPartial ? Math.max(total - takenOff, loaded.length) : loaded.length,
  };
}

/** The alerts with some `ids`, a page of them at most, by id. One that is gone is null. */
export function useAlertsById(ids, { projectId, sort }) {
  const { data, firstPage } = useRecordList('alert', `${useWorkspacePath()}/alerts`, {
    params: { ids, projectId, sort },
    enabled: ids.length > 0,
    isLookup: true,
    memoryOnly: true,
  });
  if (!firstPage) return undefined;
  return new Map(ids.map((id) => [id, data.find((alert) => alert.id === id) ?? null]));
}

export const useAlert = (id) => useRecord('alert', id, `/alerts/${id}`);

export const useEnvironments = () =>
  useRead(`${useWorkspacePath()}/alerts/environments`).data?.data;

// An action's `options` are `{hours}` or `{until}` for a mute, and `{inNextRelease}` for a resolve.

export const useSeenReleases = () =>
  useRead(`${useWorkspacePath()}/alerts/releases`, { params: { limit: RELEASES_OFFERED } }).data
    ?.data;

/** How alerts look until the server answers. A member's action changes them all alike. */
export function triagePatch(alerts, type, options) {
  const actorId = useSession.getState().profile.id;
  const { changes } = stepOf(alerts[0] ?? {}, { ...options, type, at: Date.now(), actorId });
  const asSent = (value, field) =>
    value && LIFECYCLE_TIMES.includes(field) ? new Date(value).toISOString() : value;
  return { ids: alerts.map(({ id }) => id), values: mapValues(changes, asSent) };
}

export function doneText(action, { hours, until, inNextRelease } = {}) {
  const how = [
    hours && `for ${hours} h`,
    until && MUTE_END_LOOKS[until].label.toLowerCase(),
    inNextRelease && 'in next release',
  ];
  return [ALERT_ACTION_LOOKS[action].done, ...how].filter(Boolean).join(' ');
}

/** `instead` is `{label, onPress}`, another action that takes the place of these writes. */
export async function enqueueWithUndo(writes, message, instead) {
  const ids = await Promise.all(
    writes.map((write) => enqueueWrite({ ...write, holdFor: UNDO_WINDOW })),
  );
  const undo = () => ids.forEach(cancelWrite);
  showToast(
    message,
    { label: 'Undo', onPress: undo },
    instead && { ...instead, onPress: () => instead.onPress().then(undo) },
  );
}

export const triageWrite = (alert, action, options = {}) => ({
  label: `${ALERT_ACTION_LOOKS[action].label} “${alert.title}”`,
  url: `/alerts/${alert.id}/${action}`,
  workspaceId: alert.workspaceId,
  body: options,
  ...(action === 'resolve' && {
    body: { ...options, seenEscalatedAt: alert.escalatedAt },
    reapplyBody: options,
  }),
  kind: 'alert',
  patch: triagePatch([alert], action, options),
});

export const triageAlert = (alert, action, options) =>
  enqueueWrite(triageWrite(alert, action, options));

export const IN_NEXT_RELEASE = { inNextRelease: true };

export function triageWithUndo(alert, action, options) {
  const offersNextRelease = action === 'resolve' && !options && Boolean(alert.lastRelease);
  return enqueueWithUndo(
    [triageWrite(alert, action, options)],
    doneText(action, options),
    offersNextRelease && {
      label: 'In next release',
      onPress: () => triageWithUndo(alert, action, IN_NEXT_RELEASE),
    },
  );
}

export const editAlert = (alert, values) =>
  enqueueEdit({
    record: alert,
    values,
    label: `Edit “${alert.title}”`,
    text: values.title,
    url: `/alerts/${alert.id}`,
    kind: 'alert',
  });

export function raiseAlert({ projectId, ...fields }) {
  const body = { ...fields, id: newId() };
  const now = new Date().toISOString();
  return enqueueWrite({
    label: `Raise “${body.title}”`,
    text: [body.title, body.message].filter(Boolean).join('\n\n'),
    url: `/projects/${projectId}/alerts`,
    body,
    kind: 'alert',
    create: {
      ...body,
      workspaceId: useSession.getState().workspaceId,
      projectId,
      message: body.message ?? body.title,
      environment: body.environment ?? 'production',
      source: 'manual',
      status: 'open',
      eventCount: 1,
      firstSeen: now,
      lastSeen: now,
      escalatedAt: now,
      version: 0,
    },
  });
}

export const deleteAlert = (alert) =>
  enqueueWrite({
    label: `Delete “${alert.title}”`,
    method: 'DELETE',
    url: `/alerts/${alert.id}`,
    kind: 'alert',
    remove: alert.id,
  });
