import { isFinished, ITEM_STATUSES } from '../../../rules/items.js';
import { releaseProgress } from '../../../rules/releases.js';
import { SEVERITIES } from '../../../rules/severity.js';
import { countOfGroups, countsBy } from '../../db/counting.js';

function figuresOf(groups) {
  const finished = groups.filter(({ status }) => isFinished(status));
  const openBugs = groups
    .filter(({ type, status }) => type === 'bug' && !isFinished(status))
    .map((group) => ({ ...group, severity: group.severity || 'none' }));
  const counts = { itemCount: countOfGroups(groups), doneCount: countOfGroups(finished) };
  return {
    ...counts,
    progress: releaseProgress(counts),
    itemsByStatus: countsBy(groups, 'status', ITEM_STATUSES),
    openBugsBySeverity: countsBy(openBugs, 'severity', [...SEVERITIES, 'none']),
  };
}

/** Rows of `releases` with the figures of their items, cancelled ones left out. */
export async function withProgress({ db }, releases) {
  if (releases.length === 0) return [];
  const groupsOf = new Map(releases.map(({ id }) => [id, []]));
  const groups = await db
    .selectFrom('release_tallies')
    .select(['releaseId', 'status', 'type', 'severity', 'count'])
    .where('releaseId', 'in', [...groupsOf.keys()])
    .where('cancelled', '=', 0)
    .execute();
  for (const group of groups) groupsOf.get(group.releaseId).push(group);
  return releases.map((release) => ({ ...release, ...figuresOf(groupsOf.get(release.id)) }));
}
