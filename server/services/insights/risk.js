import { topRiskAreas } from '../../../rules/insights.js';
import { foldCase } from '../../../rules/text.js';

/** Grouped by project too, which is the order of the index, so that nothing is sorted. */
const bugsByLabel = ({ db }, projectIds, since) =>
  db
    .selectFrom('item_labels')
    .select(({ fn }) => [
      'folded',
      fn.sum('openBug').as('openBugs'),
      fn.countAll().filterWhere('bugCreatedAt', '>=', since).as('newBugs'),
    ])
    .where('projectId', 'in', projectIds)
    .where('bugCreatedAt', 'is not', null)
    .groupBy(['projectId', 'folded'])
    .execute();

/** `[{label, count}]` of the alerts that regressed since then, by component and by their bug's labels. */
async function reopenedByLabel({ db }, projectIds, since) {
  const reopened = db
    .selectFrom('alerts')
    .select((eb) => ['component', eb.fn.countAll().as('count')])
    .where('alerts.projectId', 'in', projectIds)
    .where('regressedAt', '>=', since)
    .groupBy('component');
  const [components, labels] = await Promise.all([
    reopened.where('component', 'is not', null).execute(),
    reopened
      .innerJoin('item_labels', 'item_labels.itemId', 'alerts.linkedItemId')
      .select('folded')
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

async function spellingOf({ db }, projectIds, folded) {
  const row = await db
    .selectFrom('item_labels')
    .select('label')
    .where('projectId', 'in', projectIds)
    .where('folded', '=', folded)
    .limit(1)
    .executeTakeFirst();
  return row?.label;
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
      label: (await spellingOf(ctx, projectIds, foldCase(area.label))) ?? area.label,
    })),
  );
}
