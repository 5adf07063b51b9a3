import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';
import { stepAlerts } from './steps.js';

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

async function resolveRecovered(tx, alerts) {
  await tx.db
    .updateTable('occurrences')
    .set({ state: 'recovered' })
    .where('state', '=', 'recovered_muted')
    .where(
      'alertId',
      'in',
      alerts.map(({ id }) => id),
    )
    .execute();
  const unresolved = alerts.filter(({ status }) => status !== 'resolved');
  await stepAlerts(tx, unresolved, { type: 'recoverAfterMute' });
}

const reopenExpired = (tx, alerts) => stepAlerts(tx, alerts, { type: 'endMute' });

/** Applies `settle` to the alerts that `due` finds, reading them again under their projects' locks. */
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
      await settle(tx, alerts);
    });
  }
}

/** Ends every mute whose time is up. All that it needs is stored, so a restart loses nothing. */
export async function endMutes(ctx, signal) {
  await settleAll(ctx, signal, recovered, resolveRecovered);
  await settleAll(ctx, signal, expired, reopenExpired);
}
