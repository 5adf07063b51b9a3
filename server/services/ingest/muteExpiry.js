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

const expired = ({ db, clock }) =>
  liveAlerts(db).where('mutedUntil', '<=', clock.now()).where('status', '=', 'muted');

/** Alerts whose source recovered during a mute that has since run out, or been ended by hand. */
const recovered = ({ db, clock }) =>
  liveAlerts(db)
    .where(
      'alerts.id',
      'in',
      db.selectFrom('occurrences').select('alertId').where('state', '=', 'recovered_muted'),
    )
    .where((eb) => eb.or([eb('status', '<>', 'muted'), eb('mutedUntil', '<=', clock.now())]));

const ofProject = (alerts, projectId) =>
  alerts.selectAll('alerts').where('projectId', '=', projectId).limit(ALERTS_PER_TRANSACTION);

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
  await changeAlert(tx, alert, { status: 'open', mutedUntil: null }, entry);
  if (hadEvents) await queuePushes(tx, [{ alert, cause: 'unmute', at: tx.clock.now() }]);
}

async function settleSome(tx, projectId) {
  await lockProject(tx, projectId);
  const toResolve = await ofProject(recovered(tx), projectId).execute();
  for (const alert of toResolve) await resolveRecovered(tx, alert);
  if (toResolve.length > 0) return;
  for (const alert of await ofProject(expired(tx), projectId).execute()) {
    await reopenExpired(tx, alert);
  }
}

const firstOf = (alerts) => alerts.select('projectId').limit(1).executeTakeFirst();

/** Ends every mute whose time is up. All that it needs is stored, so a restart loses nothing. */
export async function endMutes(ctx, signal) {
  while (!signal.aborted) {
    const due = (await firstOf(recovered(ctx))) ?? (await firstOf(expired(ctx)));
    if (!due) return;
    await transact(ctx, (tx) => settleSome(tx, due.projectId));
  }
}
