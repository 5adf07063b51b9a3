import { groupOf } from '../../sources/grouping/keys.js';
import { findCandidates } from '../alerts/candidates.js';
import { readAlert } from '../alerts/records.js';
import { saveFurtherKeys } from '../alerts/routing.js';
import { withWholeEvents } from '../alerts/wholeEvents.js';

/** The key that an event with this stack gets, now that the stack is mapped. */
async function groupKeyOf(tx, stackId) {
  const newest = await tx.db
    .selectFrom('events')
    .selectAll()
    .where('stackId', '=', stackId)
    .limit(1)
    .execute();
  const [{ event } = {}] = await withWholeEvents(tx, newest);
  return event && groupOf(event, { ...event.groupedBy, message: event.message }).groupKey;
}

/**
 * Sends the later events of a stack that was just mapped, from any build, to the alert that has it.
 * Only of that stack: another bug with the same message must still get an alert of its own.
 */
export async function keepOneAlert(tx, { id, projectId, alertId }) {
  const [groupKey, alert] = await Promise.all([groupKeyOf(tx, id), readAlert(tx, alertId)]);
  if (!groupKey || groupKey === alert.groupKey) return;
  const { alerts, furtherKeys } = await findCandidates(tx, projectId, [
    { groupKey, earlierKeys: [] },
  ]);
  if (alerts.length > 0 || furtherKeys.length > 0) return;
  const way = { groupKey, leadsTo: alert.groupKey, alertId, partId: null, codes: null };
  await saveFurtherKeys(tx, projectId, [way]);
}
