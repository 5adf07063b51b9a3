import { sql } from 'kysely';
import { topRiskAreas } from '../../../rules/insights.js';
import { foldCase } from '../../../rules/text.js';
import { spellingOf } from '../items/labels.js';

/** For each label of each project, its open bugs and those created since then. */
function bugsByLabel({ db }, projectIds, since) {
  const newBugs = db
    .selectFrom('item_labels')
    .select(({ fn }) => fn.countAll().as('count'))
    .whereRef('projectId', '=', 'label_tallies.projectId')
    .whereRef('folded', '=', 'label_tallies.folded')
    .where('bugCreatedAt', '>=', since);
  return db
    .selectFrom('label_tallies')
    .select(['folded', sql`sum(count * "openBug")`.as('openBugs'), newBugs.as('newBugs')])
    .where('projectId', 'in', projectIds)
    .groupBy(['projectId', 'folded'])
    .execute();
}

/** `[{label, count}]` of the alerts that regressed since then, by component and by their bug's labels. */
async function reopenedByLabel({ db }, projectIds, since) {
  // Grouped by project too, which is the order of the index, so that nothing is sorted.
  const reopened = db
    .selectFrom('alerts')
    .select((eb) => ['component', eb.fn.countAll().as('count')])
    .where('alerts.projectId', 'in', projectIds)
    .where('regressedAt', '>=', since)
    .groupBy(['alerts.projectId', 'component']);
  const [components, labels] = await Promise.all([
    reopened.where('component', 'is not', null).execute(),
    reopened
      .innerJoin('item_labels', 'item_labels.itemId', 'alerts.linkedItemId')
      .select('folded')
      .where('linkedItemId', 'is not', null)
      .groupBy('folded')
      .execute(),
  ]);
  return [
    ...components.map(({ component, count }) => ({ label: component, count })),
    ...labels
      // An alert whose component is also a label of its bug counts once.
      .filter(({ component, folded }) => foldCase(component ?? '') !== folded)
      .map(({ folded, count }) => ({ label: folded, count })),
  ];
}

/** The labels and components with the highest risk scores. Letter case makes no new area. */
export async function riskAreas(ctx, projectIds, since) {
  const [bugCounts, reopened] = await Promise.all([
    bugsByLabel(ctx, projectIds, since),
    reopenedByLabel(ctx, projectIds, since),
  ]);
  const areas = new Map();
  function areaOf(label) {
    const folded = foldCase(label);
    if (!areas.has(folded))
      areas.set(folded, { label, openBugs: 0, newBugs: 0, reopenedAlerts: 0 });
    return areas.get(folded);
  }
  for (const { folded, openBugs, newBugs } of bugCounts) {
    areaOf(folded).openBugs += openBugs;
    areaOf(folded).newBugs += newBugs;
  }
  for (const { label, count } of reopened) areaOf(label).reopenedAlerts += count;
  return Promise.all(
    topRiskAreas([...areas.values()]).map(async (area) => ({
      ...area,
      ...(await spellingOf(ctx, projectIds, foldCase(area.label)).executeTakeFirst()),
    })),
  );
}
