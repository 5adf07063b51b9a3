import { groupBy, uniq } from 'es-toolkit/array';
import { endpointOf, ownCodeOf } from '../../sources/culprit.js';
import { customerOf } from '../../sources/customer.js';
import { countCustomers } from './customers.js';
import { saveSightings } from './oldReleases.js';
import { differsInPlaces, placesWith } from './places.js';
import { readAlerts } from './records.js';
import { withWholeEvents } from './wholeEvents.js';

const seenIn = ({ event }) => ({
  endpoint: endpointOf(event),
  code: ownCodeOf({ frames: event.exceptions.map(({ frames }) => frames) }),
});

/**
 * Gives alerts the customers, places and releases of some stored rows of `events`. A repeat adds
 * nothing. Their words for search are left to the caller, to replace once at the end.
 */
export async function learnFromEvents(tx, project, rows) {
  const byAlert = groupBy(await withWholeEvents(tx, rows), ({ alertId }) => alertId);
  const stored = await readAlerts(tx, uniq(rows.map(({ alertId }) => alertId)));
  const alerts = stored.filter(({ id }) => byAlert[id]).map((alert) => ({ ...alert }));
  const countBefore = new Map(stored.map(({ id, userCount }) => [id, userCount]));
  const hits = alerts.flatMap((alert) =>
    byAlert[alert.id].map(({ event }) => ({ alert, event: { customer: customerOf(event) } })),
  );
  await countCustomers(tx, project, hits);
  const sightings = alerts
    .flatMap(({ id }) => byAlert[id])
    .filter(({ event }) => event.release)
    .map(({ alertId, event, receivedAt }) => ({
      alertId,
      release: event.release,
      firstSeen: receivedAt,
    }));
  await saveSightings(tx, project.id, sightings);
  for (const alert of alerts) {
    const { id, userCount, version } = alert;
    const places = placesWith(alert, byAlert[id].map(seenIn));
    if (userCount === countBefore.get(id) && !differsInPlaces(alert, places)) continue;
    await tx.db
      .updateTable('alerts')
      .set({ ...places, userCount, version: version + 1 })
      .where('id', '=', id)
      .execute();
    tx.announceAlerts(project.workspaceId, [{ id }]);
  }
}
