import { sumBy } from 'es-toolkit/math/sumBy';
import { plural } from '../../../../rules/text';
import { enqueueWrite, useWriteQueue } from '../../services/sync/writeQueue';
import { isWaiting } from '../../services/sync/queue/plans';
import { enqueueWithUndo } from './alerts';

/** Until it is sent, every one of the `alerts` names the one that is `kept`, and lists hide the rest. */
export function mergeAlerts(alerts, kept) {
  const ids = alerts.map(({ id }) => id);
  const what = plural(alerts.length, 'alert');
  const eventCount = sumBy(alerts, (alert) => alert.eventCount);
  const write = {
    label: `Merge ${what} as “${kept.title}”`,
    url: `/alerts/${kept.id}/merge`,
    body: { ids: ids.filter((id) => id !== kept.id) },
    kind: 'alert',
    patch: { ids, values: { mergedInto: kept.id, eventCount } },
  };
  return enqueueWithUndo([write], `${what} merged`);
}

export const splitPart = (alert, part) =>
  enqueueWrite({
    label: `Split off “${part.title}”`,
    url: `/alerts/${alert.id}/split`,
    body: { partId: part.id },
    kind: 'alert',
    patch: { ids: [alert.id], values: {} },
  });

export const useIsSplitWaiting = (part) =>
  useWriteQueue(({ writes }) =>
    writes.some((write) => isWaiting(write) && write.body?.partId === part.id),
  );
