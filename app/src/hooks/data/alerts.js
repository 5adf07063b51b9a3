import { mapValues } from 'es-toolkit/object';
import { useShallow } from 'zustand/react/shallow';
import { LIFECYCLE_TIMES, stepOf } from '../../../../rules/alertLifecycle';
import { isOffered, matchesFilters } from '../../../../rules/alerts';
import { UNDO_WINDOW } from '../../../../rules/limits';
import { plural } from '../../../../rules/text';
import { ALERT_ACTION_LOOKS } from '../../config/alertLooks';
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

const idsChangedBy = ({ kind, patch, remove }) =>
  kind === 'alert' ? (patch?.ids ?? remove ?? []) : [];

/** Also gives `total`, the server's `asOf`, and the `ownIds` that unsent writes are about. */
export function useAlerts(filters) {
  const list = useRecordList('alert', `${useWorkspacePath()}/alerts`, {
    params: filters,
    includes: (alert) => matchesFilters(alert, filters),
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

export const useAlert = (id) => useRecord('alert', id, `/alerts/${id}`);

export const useEnvironments = () =>
  useRead(`${useWorkspacePath()}/alerts/environments`).data?.data;

const idsOf = (alerts) => alerts.map(({ id }) => id);

/** How alerts look until the server answers. A member's action changes them all alike. */
function triagePatch(alerts, type, hours) {
  const actorId = useSession.getState().profile.id;
  const { changes } = stepOf(alerts[0], { type, at: Date.now(), actorId, hours });
  const asSent = (value, field) =>
    value && LIFECYCLE_TIMES.includes(field) ? new Date(value).toISOString() : value;
  return { ids: idsOf(alerts), values: mapValues(changes, asSent) };
}

const doneText = (action, hours) =>
  ALERT_ACTION_LOOKS[action].done + (hours ? ` for ${hours} h` : '');

async function enqueueWithUndo(writes, message) {
  const ids = await Promise.all(
    writes.map((write) => enqueueWrite({ ...write, holdFor: UNDO_WINDOW })),
  );
  showToast(message, { label: 'Undo', onPress: () => ids.forEach(cancelWrite) });
}

const triageWrite = (alert, action, hours) => ({
  label: `${ALERT_ACTION_LOOKS[action].label} “${alert.title}”`,
  url: `/alerts/${alert.id}/${action}`,
  workspaceId: alert.workspaceId,
  body: { hours },
  ...(action === 'resolve' && { body: { seenEscalatedAt: alert.escalatedAt }, reapplyBody: {} }),
  kind: 'alert',
  patch: triagePatch([alert], action, hours),
});

export const triageAlert = (alert, action, hours) =>
  enqueueWrite(triageWrite(alert, action, hours));

export const triageWithUndo = (alert, action) =>
  enqueueWithUndo([triageWrite(alert, action)], doneText(action));

const bulkWrite = (alerts, what, body) => ({
  label: `${ALERT_ACTION_LOOKS[body.action].label} ${what}`,
  url: `/workspaces/${useSession.getState().workspaceId}/alerts/bulk`,
  body,
  kind: 'alert',
  patch: triagePatch(alerts, body.action, body.hours),
});

const idsRaisedBy = ({ create, patch }) =>
  create ? [create.id] : (patch?.values.severity && patch.ids) || [];

/**
 * Those of some alerts that an action applies to. The `own` are those that this device's queue has
 * yet to open or to give a severity. A bulk call would leave them out, as worse than when they were
 * seen, so they go by the call for one alert, which holds no member's own change against them.
 */
function splitForBulk(chosen, action) {
  const raisedIds = useWriteQueue.getState().writes.filter(isWaiting).flatMap(idsRaisedBy);
  const alerts = chosen.filter((alert) => isOffered(action, alert));
  const isOwn = ({ id }) => raisedIds.includes(id);
  return { own: alerts.filter(isOwn), others: alerts.filter((alert) => !isOwn(alert)) };
}

/** Acts on those of some alerts that the action applies to, with Undo. */
export function triageSeveral(chosen, action, hours) {
  const { own, others } = splitForBulk(chosen, action);
  const writes = own.map((alert) => triageWrite(alert, action, hours));
  if (others.length > 0) {
    const asOf = others
      .map(({ escalatedAt }) => escalatedAt)
      .sort()
      .at(-1);
    const body = { action, hours, ids: idsOf(others), asOf };
    writes.push(bulkWrite(others, plural(others.length, 'alert'), body));
  }
  const what = plural(own.length + others.length, 'alert');
  return enqueueWithUndo(writes, `${what} ${doneText(action, hours).toLowerCase()}`);
}

/** Acts on all that passed `filter` at `asOf`, of which this device has only the `loaded`. */
export async function triageMatching({ loaded, ...choice }, action, hours) {
  const { own, others } = splitForBulk(loaded, action);
  for (const alert of own) await triageAlert(alert, action, hours);
  const body = { action, hours, ...choice, except: [...choice.except, ...idsOf(own)] };
  await enqueueWrite(bulkWrite(others, 'all matching alerts', body));
  showToast(doneText(action, hours));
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
