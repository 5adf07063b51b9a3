import { ALERT_STATUSES, UNASSIGNED } from '../../../rules/alerts.js';
import { SEVERITIES, severityRank } from '../../../rules/severity.js';
import { searchFor } from '../search/matching.js';

// A tally has '' where the others have null.
const isUnassigned = (eb) => eb('assigneeId', 'is', null).or('assigneeId', '=', '');

/** Applies all but the search to alerts, their tallies or their search entries, which are alike. */
export const passing = (rows, { projectIds, status, severity, environment, assigneeId }) =>
  rows
    .where('projectId', 'in', projectIds)
    .$if(Boolean(status), (kept) => kept.where('status', 'in', status))
    .$if(Boolean(severity), (kept) => kept.where('severityRank', 'in', severity.map(severityRank)))
    .$if(Boolean(environment), (kept) => kept.where('environment', '=', environment))
    .$if(Boolean(assigneeId), (kept) =>
      assigneeId === UNASSIGNED
        ? kept.where(isUnassigned)
        : kept.where('assigneeId', '=', assigneeId),
    );

/** Rows that each have the `count` of some of the alerts that pass. */
export const talliesPassing = ({ db }, filters) => passing(db.selectFrom('alert_tallies'), filters);

/** The search entries of the alerts that pass and hold the words of `q`. */
export const entriesPassing = (ctx, filters) =>
  passing(searchFor(ctx, 'alert', filters.q).entries, filters);

/** The alerts that pass all but the search. It needs only the index `alerts_listed`. */
export function alertsPassing({ db }, { workspaceId, ...filters }) {
  // Spelling out every value lets SQLite skip from one part of the index to the next.
  const { status = ALERT_STATUSES, severity = SEVERITIES } = filters;
  const alerts = db.selectFrom('alerts').where('workspaceId', '=', workspaceId);
  return passing(alerts, { ...filters, status, severity });
}
