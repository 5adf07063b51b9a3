import { maxBy, minBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { obstacleToMerging } from '../../../rules/merging.js';
import { conflict, invalid, notFound } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { insertRows } from '../../db/insertRows.js';
import { mergeRecords } from '../../db/mergeRecords.js';
import { recountedCustomers } from '../alerts/customers.js';
import { sameProblems, survivorOf } from '../alerts/parts.js';
import { indexPlaces, placesOfAll } from '../alerts/places.js';
import { lockAlert, readAlerts } from '../alerts/records.js';
import { stepAlerts } from '../alerts/steps.js';
import { moveBug } from '../items/alertLink.js';
import { linesOf } from '../views.js';
import { leadKeysTo } from './keys.js';
import { carryPaging } from './paging.js';

const MAX_SEARCHED_TITLES = 100;

/** Those that are in the alert already are left out, so that a repeat changes nothing. */
async function findParts(tx, alert, ids) {
  if (ids.every((id) => id === alert.id)) throw invalid('An alert cannot be merged into itself');
  const survivors = await Promise.all(ids.map((id) => survivorOf(tx, id)));
  const wanted = uniq(survivors).filter((id) => id !== alert.id);
  if (wanted.length === 0) return [];
  const found = await readAlerts(tx, wanted);
  const parts = found.filter(({ workspaceId }) => workspaceId === alert.workspaceId);
  const missing = wanted.find((id) => !parts.some((part) => part.id === id));
  if (missing) throw notFound(`The alert ${missing}`);
  return parts;
}

async function refuseObstacles({ db }, alert, all) {
  const obstacle = obstacleToMerging(all);
  if (obstacle) throw (obstacle.isClash ? conflict : invalid)(obstacle.message);
  const successor = await sameProblems(db, alert.projectId, [alert.groupKey])
    .where('status', '<>', 'resolved')
    .executeTakeFirst();
  if (successor && !all.some(({ id }) => id === successor.id))
    throw conflict('This problem has since opened a newer alert. Merge into that one');
}

function totalsOf(all) {
  const first = minBy(all, ({ firstSeen }) => firstSeen);
  const last = maxBy(all, ({ lastSeen }) => lastSeen);
  const any = (field) => all.find((alert) => alert[field])?.[field] ?? null;
  return {
    eventCount: sumBy(all, ({ eventCount }) => eventCount),
    firstSeen: first.firstSeen,
    firstRelease: first.firstRelease,
    lastSeen: last.lastSeen,
    lastRelease: last.lastRelease ?? any('lastRelease'),
    assigneeId: any('assigneeId'),
    linkedItemId: any('linkedItemId'),
    // Above every entry of the joined history.
    version: sumBy(all, ({ version }) => version),
  };
}

/** What search finds the alert by from now on, one title a line. */
function mergedTitlesOf(alert, parts) {
  const added = parts.flatMap(({ title, mergedTitles }) => [title, ...linesOf(mergedTitles)]);
  return uniq([...added, ...linesOf(alert.mergedTitles)])
    .slice(0, MAX_SEARCHED_TITLES)
    .join('\n');
}

/** History is read in order of versions, which each alert counted by itself. */
const interleaveHistory = ({ db }, alertId) =>
  db
    .updateTable('alert_history')
    .from(
      db
        .selectFrom('alert_history')
        .select('id')
        .select((eb) =>
          eb.fn
            .agg('row_number')
            .over((all) => all.orderBy('at').orderBy('version'))
            .as('position'),
        )
        .where('alertId', '=', alertId)
        .as('ordered'),
    )
    .set(({ ref }) => ({ version: ref('ordered.position') }))
    .whereRef('alert_history.id', '=', 'ordered.id')
    .execute();

/** One source's recovery during a mute no longer speaks for the whole alert. */
async function followOccurrences({ db }, alert, ids) {
  const occurrences = db.updateTable('occurrences').where('projectId', '=', alert.projectId);
  await occurrences.set({ alertId: alert.id }).where('alertId', 'in', ids).execute();
  await occurrences
    .set({ state: 'recovered' })
    .where('alertId', '=', alert.id)
    .where('state', '=', 'recovered_muted')
    .execute();
}

/** Folds the alerts `ids` into the one that is called, with all that goes with them. */
export async function mergeAlerts(tx, call, { ids }) {
  const alert = await lockAlert(tx, call);
  const parts = await findParts(tx, alert, ids);
  if (parts.length === 0) return;
  const all = [alert, ...parts];
  await refuseObstacles(tx, alert, all);

  const { id: alertId, projectId, workspaceId } = alert;
  const partIds = parts.map(({ id }) => id);
  const mergedAt = tx.clock.now();
  await leadKeysTo(tx, alert, parts);
  await carryPaging(tx, alert, parts);
  await mergeRecords(tx, 'alerts', alert, partIds);
  await insertRows(
    tx.db,
    'alert_parts',
    parts.map(({ id, title, eventCount }) => ({
      id,
      alertId,
      projectId,
      title,
      eventCount,
      mergedAt,
    })),
  );
  await interleaveHistory(tx, alertId);
  await followOccurrences(tx, alert, partIds);
  await moveBug(tx, partIds, alertId);

  const totals = totalsOf(all);
  await indexPlaces(tx, alert, {
    ...totals,
    ...placesOfAll(all),
    mergedTitles: mergedTitlesOf(alert, parts),
    userCount: recountedCustomers,
  });
  await stepAlerts(tx, [{ ...alert, ...totals }], { type: 'merge', actorId: call.userId, parts });
  for (const id of partIds)
    tx.publish(rooms.workspace(workspaceId), 'alert:delete', {
      id,
      workspaceId,
      mergedInto: alertId,
    });
}
