import { orderBy, uniqBy } from 'es-toolkit/array';
import { reasonItIsOver } from '../../../rules/pushPlan.js';
import { lockOutbox } from '../delivery/outbox.js';

/**
 * Of `rows` that each stand for a cause of one of the `alerts`, those that are still unanswered:
 * the worst alert's first, and among equals one that has something left to do at `dueColumn`.
 */
function mostPressing(rows, alerts, idColumn, dueColumn) {
  const alertOf = (row) => alerts.find(({ id }) => id === row[idColumn]);
  return orderBy(
    rows.filter((row) => !reasonItIsOver({ ...row, alert: alertOf(row) })),
    [(row) => alertOf(row).severityRank, (row) => Number(row[dueColumn] !== null)],
    ['desc', 'desc'],
  );
}

async function carryPages({ db }, alertId, alerts) {
  const ids = alerts.map(({ id }) => id);
  const rows = await db
    .selectFrom('push_pages')
    .selectAll()
    .where('alertId', 'in', ids)
    .orderBy('causeAt', 'desc')
    .execute();
  const pages = uniqBy(mostPressing(rows, alerts, 'alertId', 'dueAt'), ({ userId }) => userId);
  for (const { userId, alertId: from } of pages.filter((page) => page.alertId !== alertId)) {
    const pageOf = (id) => (eb) => eb.and({ alertId: id, userId });
    await db.deleteFrom('push_pages').where(pageOf(alertId)).execute();
    await db.updateTable('push_pages').set({ alertId }).where(pageOf(from)).execute();
  }
}

/** The oldest is furthest through the rota. */
async function carryEscalation({ db }, alertId, alerts) {
  const ids = alerts.map(({ id }) => id);
  const rows = await db
    .selectFrom('escalations')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('causeAt')
    .execute();
  const [first] = mostPressing(rows, alerts, 'id', 'checkAt');
  if (!first || first.id === alertId) return;
  await db.deleteFrom('escalations').where('id', '=', alertId).execute();
  await db.updateTable('escalations').set({ id: alertId }).where('id', '=', first.id).execute();
}

/** Has `alert` go on with the pushes, reminders and escalation that its `parts` were still owed. */
export async function carryPaging(tx, alert, parts) {
  await lockOutbox(tx);
  const partIds = parts.map(({ id }) => id);
  await tx.db
    .updateTable('push_causes')
    .set({ alertId: alert.id })
    .where('alertId', 'in', partIds)
    .execute();
  await carryPages(tx, alert.id, [alert, ...parts]);
  await carryEscalation(tx, alert.id, [alert, ...parts]);
}
