import { chunk } from 'es-toolkit/array';
import { sql } from 'kysely';
import { addToPace, SPIKE } from '../../../rules/spikes.js';
import { floorTo, HOUR, QUARTER_HOUR } from '../../../rules/time.js';
import { addToTotals, insertRows, ROWS_IN_A_PART } from '../../db/insertRows.js';
import { lookUpReusing, sendWithoutWaiting } from '../../db/reuse.js';
import { recordCauses } from '../paging/causes.js';
import { addToSearch } from '../search/entries.js';
import { findCandidates } from './candidates.js';
import { countCustomers } from './customers.js';
import { createGrouping } from './grouping.js';
import { trackOccurrences } from './occurrences.js';
import { markOldReleases, saveSightings } from './oldReleases.js';
import { notePlace } from './places.js';
import { addHistory, searchEntryOf } from './records.js';
import { routeEvents } from './routing.js';
import { findStacks, shareStacks } from './stacks.js';

async function findKnownIds({ db }, projectId, events) {
  const given = events.map((event) => event.eventId).filter(Boolean);
  const select = () => db.selectFrom('event_ids').select(['eventId', 'alertId']);
  const find = (values) =>
    lookUpReusing(db, 'known ids', select, { projectId, column: 'eventId', values });
  const rows = (await Promise.all(chunk(given, ROWS_IN_A_PART).map(find))).flat();
  return new Map(rows.map(({ eventId, alertId }) => [eventId, alertId]));
}

/** One statement for every alert that events joined. Both engines name these columns alike. */
function saveTallies({ db }, joined) {
  const rows = joined.map(({ alert }) => [
    alert.id,
    alert.eventCount,
    alert.lastSeen,
    alert.version,
    alert.lastRelease,
    alert.pace,
    alert.userCount,
  ]);
  const build = () => sql`
    update alerts set
      "eventCount" = cast(tally.column2 as bigint),
      "lastSeen" = cast(tally.column3 as bigint),
      version = cast(tally.column4 as bigint),
      "lastRelease" = tally.column5,
      pace = tally.column6,
      "userCount" = cast(tally.column7 as integer)
    from (values ${sql.join(rows.map((row) => sql`(${sql.join(row)})`))}) as tally
    where alerts.id = tally.column1`;
  return sendWithoutWaiting(db, 'tallies', [].concat(...rows), build);
}

/** Counts a batch towards each alert's last five minutes, and marks those that may be spiking. */
function keepPace({ clock }, grouping) {
  const now = clock.now();
  for (const { alert, events } of grouping.touched.values()) {
    if (events === 0) continue;
    const { pace, count } = addToPace(alert.pace, now, events);
    alert.pace = pace;
    if (count >= SPIKE.fewest && !alert.busySince) grouping.change(alert, { busySince: now });
  }
}

function saveChanges({ db }, { alert, changes }) {
  const columns = Object.keys(changes).filter((column) => changes[column] !== undefined);
  const parameters = [...columns.map((column) => changes[column]), alert.id];
  return sendWithoutWaiting(db, `change ${columns}`, parameters, () =>
    db.updateTable('alerts').set(changes).where('id', '=', alert.id),
  );
}

function saveAlerts(tx, touched) {
  const opened = touched.filter(({ isNew }) => isNew).map(({ alert }) => alert);
  const joined = touched.filter(({ isNew }) => !isNew);
  return Promise.all([
    // Changes first: a recovery may have made way for a new alert of the same group.
    ...joined.filter(({ changes }) => changes).map((entry) => saveChanges(tx, entry)),
    insertRows(tx.db, 'alerts', opened),
    addToSearch(tx, 'alert', opened.map(searchEntryOf)),
    joined.length > 0 && saveTallies(tx, joined),
  ]);
}

async function saveCounts({ db }, projectId, rows) {
  const byAlertHour = new Map();
  const byQuarter = new Map();
  for (const { alertId, receivedAt } of rows) {
    const hour = floorTo(receivedAt, HOUR);
    const quarter = floorTo(receivedAt, QUARTER_HOUR);
    const key = alertId + hour;
    if (!byAlertHour.has(key)) byAlertHour.set(key, { alertId, projectId, hour, count: 0 });
    if (!byQuarter.has(quarter)) byQuarter.set(quarter, { projectId, quarter, count: 0 });
    byAlertHour.get(key).count += 1;
    byQuarter.get(quarter).count += 1;
  }
  const amounts = ['count'];
  await Promise.all([
    addToTotals(db, 'alert_counts', [...byAlertHour.values()], {
      key: ['alertId', 'hour'],
      amounts,
    }),
    addToTotals(db, 'project_counts', [...byQuarter.values()], {
      key: ['projectId', 'quarter'],
      amounts,
    }),
  ]);
}

/** What `storeEvents` needs to know, for a caller that asks in the same round trip as its lock. */
export const readStored = (tx, projectId, events) =>
  Promise.all([
    findKnownIds(tx, projectId, events),
    findCandidates(tx, projectId, events),
    findStacks(tx, projectId, events),
  ]);

/**
 * The one path by which events become alerts, whatever their source. The project must be locked.
 * Resolves to each event's alert id, or null for a recovery of something never heard of.
 */
export async function storeEvents(tx, project, prepared, stored) {
  const projectId = project.id;
  const [knownIds, candidates, knownStacks] = stored ?? (await readStored(tx, projectId, prepared));
  const { events, alerts } = await routeEvents(tx, projectId, prepared, candidates);
  await markOldReleases(tx, events, alerts);
  const grouping = createGrouping(project, alerts);
  const occurrences = await trackOccurrences(tx, projectId, events, grouping);
  const stacks = shareStacks(projectId, knownStacks);
  const hits = [];
  const eventRows = [];
  const idRows = [];

  function remember({ eventId, receivedAt }, alertId) {
    if (!eventId || !alertId) return alertId;
    knownIds.set(eventId, alertId);
    idRows.push({ projectId, eventId, alertId, receivedAt });
    return alertId;
  }

  const alertIds = events.map((event) => {
    const { eventId, receivedAt, body } = event;
    if (knownIds.has(eventId)) return knownIds.get(eventId);
    if (event.isRecovery) return remember(event, grouping.recover(event)?.id ?? null);
    if (event.occurrence && !occurrences.isNew(event)) return occurrences.follow(event);
    const alert = grouping.add(event);
    const alertId = alert.id;
    hits.push({ alert, event });
    notePlace(grouping, alert, event, stacks.isNew(alertId, event.stack));
    if (event.occurrence) occurrences.begin(event, alertId);
    eventRows.push({
      alertId,
      projectId,
      receivedAt,
      body,
      stackId: stacks.idOf(alertId, event.stack),
    });
    return remember(event, alertId);
  });

  keepPace(tx, grouping);
  const touched = [...grouping.touched.values()];
  await Promise.all([
    countCustomers(tx, project, hits)
      .then(() => saveAlerts(tx, touched))
      .then(() => occurrences?.save()),
    insertRows(tx.db, 'alert_origins', grouping.origins),
    insertRows(tx.db, 'stacks', stacks.added),
    insertRows(tx.db, 'events', eventRows),
    insertRows(tx.db, 'event_ids', idRows),
    saveCounts(tx, projectId, eventRows),
    saveSightings(tx, projectId, grouping.sightings),
    grouping.history.length > 0 && addHistory(tx, grouping.history),
    recordCauses(tx, grouping.causes),
  ]);
  tx.announceAlerts(
    project.workspaceId,
    touched.map(({ alert, isNew, isUrgent }) => ({ id: alert.id, isNew, urgent: isUrgent })),
  );
  return alertIds;
}
