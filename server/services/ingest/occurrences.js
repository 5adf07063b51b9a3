import { STILL_FAILING_AFTER } from '../../../rules/monitors.js';
import { insertRows } from '../../db/insertRows.js';

// Some sources report a state, again and again, where others report an error once. Their events
// carry `occurrence: {ordinal, isOver}`. The ordinal tells one spell of failure from the next, and
// grows: a start time, or a count of outages. Only the first report of a spell is an event.

export const resolvedColumns = (at) => ({ status: 'resolved', resolvedAt: at, mutedUntil: null });

async function findLatest({ db }, projectId, reports) {
  const rows = await db
    .selectFrom('occurrences')
    .selectAll()
    .where('projectId', '=', projectId)
    .where('groupKey', 'in', [...new Set(reports.map((report) => report.groupKey))])
    .execute();
  return new Map(rows.map((row) => [row.groupKey, row]));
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
  const latestOf = await findLatest(tx, projectId, reports);
  const changed = new Map();

  function remember({ groupKey, occurrence, receivedAt }, state, alertId) {
    const { ordinal } = occurrence;
    const row = { projectId, groupKey, ordinal, state, stateSince: receivedAt, alertId };
    latestOf.set(groupKey, row);
    changed.set(groupKey, row);
  }

  /** Whether a report is the first of a failure, and so an event to group. */
  function isNew(report) {
    if (report.occurrence.isOver) return false;
    const latest = latestOf.get(report.groupKey);
    if (!latest || report.occurrence.ordinal > latest.ordinal) return true;
    // With no alert to follow, as after a deletion, a failure that goes on starts afresh.
    return !grouping.matchOf(report) && !isStraggler(report, latest);
  }

  function repeat(report, latest, alert) {
    if (!alert || isStraggler(report, latest)) return;
    if (alert.status === 'resolved') {
      if (report.receivedAt - alert.resolvedAt < STILL_FAILING_AFTER) return;
      grouping.reopen(alert, report);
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
      alert.status !== 'resolved';
    if (!endsAlert) {
      if (latest?.state === 'firing' || latest?.ordinal !== report.occurrence.ordinal) {
        const state = latest?.state === 'recovered_muted' ? latest.state : 'recovered';
        remember(report, state, latest?.alertId ?? null);
      }
    } else if (alert.status === 'muted' && !report.actorId) {
      grouping.record(alert, report, 'recovered', { status: 'muted' }, { stillMuted: true });
      remember(report, 'recovered_muted', alert.id);
    } else {
      const kind = report.actorId ? 'resolved' : 'recovered';
      grouping.record(alert, report, kind, resolvedColumns(report.receivedAt));
      remember(report, 'recovered', alert.id);
    }
  }

  return {
    isNew,
    begin: (report, alertId) => remember(report, 'firing', alertId),
    /** Applies a repeat or a recovery, and returns the id of the alert that it concerns. */
    follow(report) {
      const alert = grouping.matchOf(report);
      (report.occurrence.isOver ? recover : repeat)(report, latestOf.get(report.groupKey), alert);
      return alert?.id ?? null;
    },
    save: () => saveLatest(tx, [...changed.values()]),
  };
}

/** A report of failure soon after its own recovery was only delayed on the way. */
const isStraggler = (report, latest) =>
  latest.state !== 'firing' && report.receivedAt - latest.stateSince < STILL_FAILING_AFTER;
