import { partition } from 'es-toolkit/array/partition';
import { isOffered } from '../../../../rules/alerts';
import { plural } from '../../../../rules/text';
import { ALERT_ACTION_LOOKS } from '../../config/alertLooks';
import { useSession } from '../../services/session/session';
import { tallyText } from '../../services/sync/outcomes';
import { isWaiting } from '../../services/sync/queue/plans';
import { enqueueWrite, useWriteQueue } from '../../services/sync/writeQueue';
import { showToast } from '../../services/ui/toast';
import {
  deleteAlert,
  doneText,
  editAlert,
  enqueueWithUndo,
  triagePatch,
  triageWrite,
} from './alerts';

const idsOf = (alerts) => alerts.map(({ id }) => id);

/** A selection, from `describeSelection`, as the server's `alertSelection`. Without `own` alerts. */
export function selectionBody({ alerts, beyond }, own = []) {
  if (beyond) return { ...beyond, except: [...beyond.except, ...idsOf(own)] };
  const others = alerts.filter((alert) => !own.includes(alert));
  const times = others.map(({ escalatedAt }) => escalatedAt);
  return { ids: idsOf(others), asOf: times.sort().at(-1) };
}

const idsRaisedBy = ({ create, patch }) =>
  create ? [create.id] : (patch?.values.severity && patch.ids) || [];

/**
 * Parts those that this device's queue has yet to open or to give a severity from the rest. A bulk
 * call would leave them out, as worse than when they were seen, so they go by the call for one
 * alert, which holds no member's own change against them.
 */
function partOwn(alerts) {
  const raisedIds = useWriteQueue.getState().writes.filter(isWaiting).flatMap(idsRaisedBy);
  return partition(alerts, ({ id }) => raisedIds.includes(id));
}

/** Acts on those of a selection that the action applies to, with Undo if all of them are loaded. */
export async function triageSelection({ count, beyond, ...selection }, action, options) {
  const alerts = selection.alerts.filter((alert) => isOffered(action, alert, options));
  const [own, others] = partOwn(alerts);
  const done = doneText(action, options).toLowerCase();
  const label = `${ALERT_ACTION_LOOKS[action].label} ${plural(beyond ? count : others.length, 'alert')}`;
  const writes = own.map((alert) => triageWrite(alert, action, options));
  if (beyond || others.length > 0) {
    writes.push({
      label,
      url: `/workspaces/${useSession.getState().workspaceId}/alerts/bulk`,
      body: { action, ...options, ...selectionBody({ alerts, beyond }, own) },
      kind: 'alert',
      patch: triagePatch(others, action, options),
      tally: { done, count, besides: own.length, isTold: !beyond },
    });
  }
  if (!beyond)
    return enqueueWithUndo(writes, tallyText(done, alerts.length, count - alerts.length));
  showToast(`${label}: waiting for the server`);
  for (const write of writes) await enqueueWrite(write);
}

/** Posts a selection to `route`, but for this device's own alerts, each of which gets `actOnOne`. */
async function postSelection({ count, alerts, beyond }, { verb, done, route, values, actOnOne }) {
  const [own, others] = partOwn(alerts);
  for (const alert of own) await actOnOne(alert);
  if (!beyond && others.length === 0) return;
  const label = `${verb} ${plural(count - own.length, 'alert')}`;
  showToast(`${label}: waiting for the server`);
  await enqueueWrite({
    label,
    url: `/workspaces/${useSession.getState().workspaceId}/alerts/${route}`,
    body: { ...values, ...selectionBody({ alerts, beyond }, own) },
    kind: 'alert',
    patch: values && { ids: idsOf(others), values },
    tally: { done, count, besides: own.length },
  });
}

export const deleteSelection = (selection) =>
  postSelection(selection, {
    verb: 'Delete',
    done: 'deleted',
    route: 'deletion',
    actOnOne: deleteAlert,
  });

export const assignSelection = (selection, assigneeId) =>
  postSelection(selection, {
    ...(assigneeId
      ? { verb: 'Assign', done: 'assigned' }
      : { verb: 'Unassign', done: 'unassigned' }),
    route: 'assign',
    values: { assigneeId },
    actOnOne: (alert) => editAlert(alert, { assigneeId }),
  });
