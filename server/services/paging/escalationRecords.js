import { keyBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { reasonItIsOver } from '../../../rules/pushPlan.js';
import { SECOND } from '../../../rules/time.js';
import { insertRows } from '../../db/insertRows.js';
import { announceLogChange, distinct, lockOutbox } from '../delivery/outbox.js';
import { readAlertSubjects } from '../delivery/subjects.js';

// Here an escalation is its cause, `{alertId, cause, causeAt, ...}`, with its `alert` and `progress`.

// By then a silent device has been given up on, and a failing channel has been tried again.
const TIME_TO_ARRIVE = 15 * SECOND;

const CAUSE = ['workspaceId', 'projectId', 'cause', 'causeAt', 'wasAcknowledged'];
const REPLACED = [...CAUSE, 'isFirstCritical', 'progress', 'checkAt'];

export const isUnanswered = (escalation) => !reasonItIsOver(escalation);

/** The escalations that `narrow` leaves of the table, by the id of their alert. */
export async function readEscalations(ctx, narrow) {
  const rows = await narrow(ctx.db.selectFrom('escalations').selectAll()).execute();
  const alerts = await readAlertSubjects(ctx, distinct(rows, 'id'));
  const escalations = rows.map(({ id, progress, ...row }) => ({
    ...row,
    alertId: id,
    alert: alerts[id],
    progress: JSON.parse(progress),
  }));
  return keyBy(escalations, ({ alertId }) => alertId);
}

/** When its next step is due, or sooner to see whether its holder's push has arrived. */
function nextCheckOf(escalation, now) {
  const { holderId, dueAt, steps } = escalation.progress;
  const arrival = holderId && steps.at(-1).at + TIME_TO_ARRIVE;
  const times = [dueAt, arrival > now && arrival].filter(Boolean);
  return times.length > 0 && isUnanswered(escalation) ? Math.min(...times) : null;
}

async function recheck(tx, narrow) {
  await lockOutbox(tx);
  await narrow(tx.db.updateTable('escalations').set({ checkAt: tx.clock.now() })).execute();
  tx.wake('push');
}

/** Has the planner look at once at an alert's escalation, even one that has come to rest. */
export const recheckEscalation = (tx, alertId) =>
  recheck(tx, (rows) => rows.where('id', '=', alertId));

/** The same for all of a workspace's that are under way. */
export const recheckEscalations = (tx, workspaceId) =>
  recheck(tx, (rows) =>
    rows.where('workspaceId', '=', workspaceId).where('checkAt', '>', tx.clock.now()),
  );

export async function saveEscalations(tx, escalations) {
  const rows = escalations.map((escalation) => ({
    ...pick(escalation, CAUSE),
    id: escalation.alertId,
    isFirstCritical: Number(escalation.isFirstCritical ?? 0),
    progress: JSON.stringify(escalation.progress),
    checkAt: nextCheckOf(escalation, tx.clock.now()),
  }));
  await insertRows(tx.db, 'escalations', rows, (insert) =>
    insert.onConflict((clash) =>
      clash
        .column('id')
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(REPLACED.map((name) => [name, ref(`excluded.${name}`)])),
        ),
    ),
  );
  announceLogChange(tx, escalations);
}
