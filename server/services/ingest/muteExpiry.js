import { changeAlert } from '../alerts/records.js';
import { lockProject } from '../projects/projects.js';
import { queuePushes } from '../push/causes.js';
import { transact } from '../transact.js';
import { resolvedColumns } from './occurrences.js';

// Bounds how long one transaction keeps ingest waiting after a large bulk mute.
const ALERTS_PER_TRANSACTION = 100;

const liveAlerts = (db) =>
  db
    .selectFrom('alerts')
    .innerJoin('projects', 'projects.id', 'alerts.projectId')
    .where('projects.archived', '=', 0)
    .where('projects.deletedAt', 'is', null);

const recoveredWhileMuted = (db) =>
  db.selectFrom('occurrences').select('alertId').where('state', '=', 'recovered_muted');

const expired = ({ db, clock }) =>
  liveAlerts(db)
    .where('mutedUntil', '<=', clock.now())
    .where('status', '=', 'muted')
    .where((eb) =>
      eb.not(eb.exists(recoveredWhileMuted(db).whereRef('alertId', '=', 'alerts.id'))),
    );

/** Alerts whose source recovered during a mute that has since run out, or been ended by hand. */
const recovered = ({ db, clock }) =>
  liveAlerts(db)
    .where('alerts.id', 'in', recoveredWhileMuted(db))
    .where((eb) => eb.or([eb('status', '<>', 'muted'), eb('mutedUntil', '<=', clock.now())]));

async function resolveRecovered(tx, alert) {
  await tx.db
    .updateTable('occurrences')
    .set({ state: 'recovered' })
    .where('projectId', '=', alert.projectId)
    .where('groupKey', '=', alert.groupKey)
    .execute();
  if (alert.status === 'resolved') return;
  const entry = { kind: 'recovered', details: { afterMute: true } };
  await changeAlert(tx, alert, resolvedColumns(tx.clock.now()), entry);
}

async function reopenExpired(tx, alert) {
  const hadEvents = alert.firedInMuteUntil === alert.mutedUntil;
  const entry = { kind: 'mute_expired', details: { hadEvents } };
  const reopened = await changeAlert(tx, alert, { status: 'open', mutedUntil: null }, entry);
  if (hadEvents) await queuePushes(tx, [{ alert: reopened, cause: 'unmute' }]);
}

/** Applies `settle` to each alert that `due` finds, reading it again under its project's lock. */
async function settleAll(ctx, signal, due, settle) {
  while (!signal.aborted) {
    const found = await due(ctx)
      .select(['alerts.id', 'projectId'])
      .limit(ALERTS_PER_TRANSACTION)
      .execute();
    if (found.length === 0) return;
    await transact(ctx, async (tx) => {
      const projectIds = new Set(found.map(({ projectId }) => projectId).sort());
      for (const projectId of projectIds) await lockProject(tx, projectId);
      const ids = found.map(({ id }) => id);
      const alerts = await due(tx).selectAll('alerts').where('alerts.id', 'in', ids).execute();
      for (const alert of alerts) await settle(tx, alert);
    });
  }
}

/** Ends every mute whose time is up. All that it needs is stored, so a restart loses nothing. */
export async function endMutes(ctx, signal) {
  await settleAll(ctx, signal, recovered, resolveRecovered);
  await settleAll(ctx, signal, expired, reopenExpired);
}
