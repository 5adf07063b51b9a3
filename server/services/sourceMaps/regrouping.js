import { takesEventAt } from '../../../rules/alertLifecycle.js';
import { Refusal } from '../../core/errors.js';
import { groupOf } from '../../sources/grouping/keys.js';
import { findCandidates } from '../alerts/candidates.js';
import { readAlert } from '../alerts/records.js';
import { saveFurtherKeys } from '../alerts/routing.js';
import { withWholeEvents } from '../alerts/wholeEvents.js';
import { mergeAlerts } from '../merging/merge.js';

// An alert with more than this is too mixed to be called one bug.
const MAX_STACKS_COMPARED = 50;

/** The key that an event with this stack gets, as the stack is now. */
async function groupKeyOf(tx, stackId) {
  const rows = await tx.db
    .selectFrom('events')
    .selectAll()
    .where('stackId', '=', stackId)
    .limit(1)
    .execute();
  const [{ event } = {}] = await withWholeEvents(tx, rows);
  return event && groupOf(event, { ...event.groupedBy, message: event.message }).groupKey;
}

async function isAllOneBug(tx, alertId, groupKey) {
  const stacks = await tx.db
    .selectFrom('stacks')
    .select('id')
    .where('alertId', '=', alertId)
    .limit(MAX_STACKS_COMPARED + 1)
    .execute();
  if (stacks.length > MAX_STACKS_COMPARED) return false;
  for (const { id } of stacks) {
    if (![groupKey, undefined].includes(await groupKeyOf(tx, id))) return false;
  }
  return true;
}

/**
 * Sends the later events of a stack that was just mapped, from any build, to the alert that has it.
 * Only of that stack: another bug with the same message must still get an alert of its own. If the
 * bug turns out to have an alert from an earlier build, the two become one.
 */
export async function keepOneAlert(tx, { id, projectId, alertId }) {
  const [groupKey, alert] = await Promise.all([groupKeyOf(tx, id), readAlert(tx, alertId)]);
  if (!groupKey || groupKey === alert.groupKey) return;
  const { alerts } = await findCandidates(tx, projectId, [{ groupKey, earlierKeys: [] }]);
  const known = alerts.find((other) => takesEventAt(other, alert.firstSeen));
  if (!known) {
    const way = { groupKey, leadsTo: alert.groupKey, alertId, partId: null, codes: null };
    await saveFurtherKeys(tx, projectId, [way]);
  } else if (known.groupKey !== alert.groupKey && (await isAllOneBug(tx, alertId, groupKey))) {
    // Where a member's merge would be refused, as with two linked bugs, they stay two.
    await mergeAlerts(tx, known, { ids: [alertId] }).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
  }
}
