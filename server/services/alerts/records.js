import { severityRank } from '../../../rules/severity.js';
import { notFound } from '../../core/errors.js';
import { newOrderedId } from '../../core/tokens.js';
import { insertRows } from '../../db/insertRows.js';
import { recordEndings } from '../paging/endings.js';
import { recordFeedLines } from '../paging/feeds.js';
import { lockProject } from '../scope/locks.js';

/** Alerts as `alertView` needs them. */
export const readAlerts = ({ db }, ids) =>
  db.selectFrom('alerts').selectAll().where('id', 'in', ids).execute();

export async function readAlert(ctx, id) {
  const [alert] = await readAlerts(ctx, [id]);
  if (!alert) throw notFound('That alert');
  return alert;
}

/** An alert's row, which ingest and other members cannot change until the transaction ends. */
export async function lockAlert(tx, { projectId, id }) {
  const [, alert] = await Promise.all([lockProject(tx, projectId), readAlert(tx, id)]);
  return alert;
}

/** A step's changes as columns: lists sort and filter by the severity's rank. */
export const withRank = (changes) =>
  changes.severity ? { ...changes, severityRank: severityRank(changes.severity) } : changes;

export const searchEntryOf = (alert) => ({
  id: alert.id,
  projectId: alert.projectId,
  status: alert.status,
  severityRank: alert.severityRank,
  environment: alert.environment,
  assigneeId: alert.assigneeId,
  text: [alert.title, alert.message, alert.places, alert.ownCode, alert.mergedTitles].join(' '),
});

/** Each entry is `{alert, kind, at, actorId, details, id}`, with the alert as it is after the change. */
export const addHistory = (tx, entries) =>
  Promise.all([
    insertRows(
      tx.db,
      'alert_history',
      entries.map(({ id = newOrderedId(), alert, kind, at, actorId = null, details = {} }) => ({
        id,
        alertId: alert.id,
        projectId: alert.projectId,
        version: alert.version,
        kind,
        actorId,
        details: JSON.stringify(details),
        at,
      })),
    ),
    recordFeedLines(tx, entries),
    recordEndings(tx, entries),
  ]);

/** Changes a locked alert and announces it. */
export async function reviseAlert(tx, alert, changes) {
  const changed = await tx.db
    .updateTable('alerts')
    .set({ ...changes, version: alert.version + 1 })
    .where('id', '=', alert.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  tx.announceAlerts(alert.workspaceId, [{ id: alert.id, urgent: true }]);
  return changed;
}

/** The same, and writes `{kind, actorId, details}` to its history. */
export async function changeAlert(tx, alert, changes, historyEntry) {
  const after = { ...alert, version: alert.version + 1 };
  const [changed] = await Promise.all([
    reviseAlert(tx, alert, changes),
    addHistory(tx, [{ ...historyEntry, alert: after, at: tx.clock.now() }]),
  ]);
  return changed;
}
