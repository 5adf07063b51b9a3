import { STILL_FAILING_AFTER } from '../../../rules/monitors.js';
import { insertRows } from '../../db/insertRows.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { replaceInSearch } from '../search/entries.js';
import { readAlert, searchEntryOf } from './records.js';

// Some sources report a state, again and again, where others report an error once. Their events
// carry `occurrence: {ordinal, isOver}`. The ordinal tells one spell of failure from the next, and
// grows: a start time, or a count of outages. Only the first report of a spell is an event.

/** Those of the reports, and of whatever else was merged into the same `alerts`. */
async function findLatest({ db }, projectId, reports, alerts) {
  const ids = [...new Set(alerts.map(({ id }) => id))];
  const merged = await rowsWhereIn(db.selectFrom('alert_keys').select('groupKey'), 'alertId', ids);
  const keys = [...reports, ...alerts, ...merged].map(({ groupKey }) => groupKey);
  const rows = await db
    .selectFrom('occurrences')
    .selectAll()
    .where('projectId', '=', projectId)
    .where('groupKey', 'in', [...new Set(keys)])
    .execute();
  return new Map(rows.map((row) => [row.groupKey, row]));
}

/** The stored wording of `alerts` by id, and whether a member chose the title. */
async function findWording({ db }, alerts) {
  if (alerts.length === 0) return new Map();
  const rows = await db
    .selectFrom('alerts')
    .select(['id', 'title', 'message'])
    .select((eb) =>
      eb
        .selectFrom('alert_history')
        .select('kind')
        .whereRef('alertId', '=', 'alerts.id')
        .where('kind', '=', 'retitled')
        .limit(1)
        .as('retitled'),
    )
    .where('id', 'in', [...new Set(alerts.map(({ id }) => id))])
    .execute();
  return new Map(rows.map(({ id, ...wording }) => [id, wording]));
}

const saveLatest = ({ db }, rows) =>
  insertRows(db, 'occurrences', rows, (insert) =>
    insert.onConflict((clash) =>
      clash.columns(['projectId', 'groupKey']).doUpdateSet(({ ref }) => ({
        ordinal: ref('excluded.ordinal'),
        state: ref('excluded.state'),
        stateSince: ref('excluded.stateSince'),
        alertId: ref('excluded.alertId'),
      })),
    ),
  );

/** Follows the occurrences among a batch's events. Null, at no cost, when there are none. */
export async function trackOccurrences(tx, projectId, events, grouping) {
  const reports = events.filter((event) => event.occurrence);
  if (reports.length === 0) return null;
  const latestOf = await findLatest(
    tx,
    projectId,
    reports,
    reports.map(grouping.matchOf).filter(Boolean),
  );
  const changed = new Map();
  const wordingOf = await findWording(
    tx,
    reports.filter(isNew).map(grouping.matchOf).filter(Boolean),
  );
  const reworded = new Set();

  function put(row) {
    latestOf.set(row.groupKey, row);
    changed.set(row.groupKey, row);
  }

  /** Other sources' occurrences in a `state`, which only a merged alert has. */
  const othersOf = (alertId, groupKey, state) =>
    [...latestOf.values()].filter(
      (row) => row.alertId === alertId && row.state === state && row.groupKey !== groupKey,
    );

  function remember({ groupKey, occurrence, receivedAt }, state, alertId) {
    const { ordinal } = occurrence;
    put({ projectId, groupKey, ordinal, state, stateSince: receivedAt, alertId });
    if (state !== 'firing') return;
    for (const row of othersOf(alertId, groupKey, 'recovered_muted'))
      put({ ...row, state: 'recovered' });
  }

  /** Whether a report is the first of a failure, and so an event to group. */
  function isNew(report) {
    if (report.occurrence.isOver) return false;
    const latest = latestOf.get(report.groupKey);
    if (!latest || report.occurrence.ordinal > latest.ordinal) return true;
    // With no alert to follow, as after a deletion, a failure that goes on starts afresh.
    return !grouping.matchOf(report) && !isStraggler(report, latest);
  }

  /** Each failure has its own cause and figures, and the alert tells of the latest. */
  function reword(alert, report) {
    const stored = wordingOf.get(alert.id);
    if (!stored || alert.source !== report.source) return;
    const title = stored.retitled ? stored.title : report.title;
    if (title === stored.title && report.message === stored.message) return;
    const wording = { title, message: report.message };
    Object.assign(stored, wording);
    grouping.change(alert, wording);
    reworded.add(alert);
  }

  function repeat(report, latest, alert) {
    if (!alert || isStraggler(report, latest)) return;
    if (alert.status === 'resolved') {
      if (report.receivedAt - alert.resolvedAt < STILL_FAILING_AFTER) return;
      grouping.step(alert, 'stillFailing', report);
    } else if (latest.state === 'firing' && latest.alertId === alert.id) {
      return;
    }
    remember(report, 'firing', alert.id);
  }

  function recover(report, latest, alert) {
    // A later ordinal ends this occurrence too: the start of that one was never reported.
    if (latest && report.occurrence.ordinal < latest.ordinal) return;
    const endsAlert =
      latest?.state === 'firing' &&
      latest.alertId === alert?.id &&
      alert.source === report.source &&
      alert.status !== 'resolved' &&
      othersOf(alert.id, report.groupKey, 'firing').length === 0;
    if (!endsAlert) {
      if (latest?.state === 'firing' || latest?.ordinal !== report.occurrence.ordinal) {
        const state = latest?.state === 'recovered_muted' ? latest.state : 'recovered';
        remember(report, state, latest?.alertId ?? null);
      }
    } else {
      grouping.step(alert, 'recover', report);
      remember(report, alert.status === 'muted' ? 'recovered_muted' : 'recovered', alert.id);
    }
  }

  return {
    isNew,
    begin(report, alertId) {
      remember(report, 'firing', alertId);
      reword(grouping.matchOf(report), report);
    },
    /** Applies a repeat or a recovery, and returns the id of the alert that it concerns. */
    follow(report) {
      const alert = grouping.matchOf(report);
      (report.occurrence.isOver ? recover : repeat)(report, latestOf.get(report.groupKey), alert);
      return alert?.id ?? null;
    },
    async save() {
      await saveLatest(tx, [...changed.values()]);
      for (const alert of reworded) {
        const whole = { ...(await readAlert(tx, alert.id)), ...wordingOf.get(alert.id) };
        await replaceInSearch(tx, 'alert', searchEntryOf(whole));
      }
    },
  };
}

/** A report of failure soon after its own recovery was only delayed on the way. */
const isStraggler = (report, latest) =>
  latest.state !== 'firing' && report.receivedAt - latest.stateSince < STILL_FAILING_AFTER;
