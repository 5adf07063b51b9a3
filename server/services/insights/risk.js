import { sql } from 'kysely';
import { topRiskAreas } from '../../../rules/insights.js';
import { OPEN_ITEM_STATUSES } from '../../../rules/items.js';
import { foldCase } from '../../../rules/text.js';
import { keptBugs } from './bugs.js';

/** The kinds of history entry that take an alert from resolved to open. */
const REOPENINGS = ['regression', 'still_failing'];

function bugsByLabel({ db }, projectIds, since) {
  const isOpen = sql`status in (${sql.join(OPEN_ITEM_STATUSES)})`;
  const isNew = sql`"createdAt" >= ${since}`;
  return keptBugs(db, projectIds)
    .innerJoin('item_labels', 'item_labels.itemId', 'items.id')
    .select((eb) => [
      'folded',
      eb.fn.countAll().filterWhere(isOpen).as('openBugs'),
      eb.fn.countAll().filterWhere(isNew).as('newBugs'),
    ])
    .where((eb) => eb.or([isOpen, isNew]))
    .groupBy('folded')
    .execute();
}

/** Each alert that was reopened since then, once for every label of its linked bug. */
const reopenedAlerts = ({ db }, projectIds, since) =>
  db
    .selectFrom('alerts')
    .leftJoin('item_labels', 'item_labels.itemId', 'alerts.linkedItemId')
    .select(['alerts.id', 'component', 'label'])
    .where(
      'alerts.id',
      'in',
      db
        .selectFrom('alert_history')
        .select('alertId')
        .where('projectId', 'in', projectIds)
        .where('kind', 'in', REOPENINGS)
        .where('at', '>=', since),
    )
    .execute();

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
    reopenedAlerts(ctx, projectIds, since),
  ]);
  const areas = new Map();
  function areaOf(label) {
    const folded = foldCase(label);
    if (!areas.has(folded)) areas.set(folded, { label, openBugs: 0, newBugs: 0, ids: new Set() });
    return areas.get(folded);
  }
  for (const { folded, ...counts } of bugCounts) Object.assign(areaOf(folded), counts);
  for (const { id, component, label } of reopened) {
    for (const name of [component, label].filter(Boolean)) areaOf(name).ids.add(id);
  }
  const ranked = topRiskAreas(
    [...areas.values()].map(({ ids, ...area }) => ({ ...area, reopenedAlerts: ids.size })),
  );
  return Promise.all(
    ranked.map(async (area) => ({
      ...area,
      label: (await spellingOf(ctx, projectIds, foldCase(area.label))) ?? area.label,
    })),
  );
}
