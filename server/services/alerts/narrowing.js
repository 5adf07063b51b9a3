import { countOf } from '../../db/counting.js';
import { unindexed } from '../../db/unindexed.js';
import { searchFor } from '../search/matching.js';
import { rowsOfCustomer } from './customerSearch.js';
import { alertsPassing, entriesPassing, passing } from './filters.js';
import { rowsOfRelease } from './releaseSearch.js';

// Up to this many alerts are looked up one by one. More are picked out of the lists' index.
const FEW = 1500;

/** By filter, `{rows}` of another table, whose `alertId`s are the alerts that pass it. */
const SETS = {
  user: (ctx, { projectIds, user }) => rowsOfCustomer(ctx, projectIds, user),
  release: (ctx, { projectIds, release }) => rowsOfRelease(ctx, projectIds, release),
};

/** By filter, the column of its `rows` that says when each was added. */
const ADDED_AT = { user: 'countedAt', release: 'firstSeen' };

const setsOf = (filters) => Object.keys(SETS).filter((name) => filters[name]);

/** Whether there is a filter that an alert's own columns cannot answer. */
export const isNarrowed = (filters) => setsOf(filters).length > 0;

async function readSet(ctx, filters, name) {
  const ids = (await SETS[name](ctx, filters)).rows.select('alertId');
  return { ids, size: await countOf(ctx.db.selectFrom(ids.limit(FEW + 1).as('some'))) };
}

// A cross join makes SQLite start from the set, where it would read all of the projects' alerts.
const lookUp = ({ db }, { ids }) =>
  db.selectFrom(ids.distinct().as('few')).crossJoin('alerts').whereRef('id', '=', 'few.alertId');

/** For filters that are narrowed, the `alerts` that pass them all, the search included. */
export async function narrow(ctx, filters) {
  const sets = await Promise.all(setsOf(filters).map((name) => readSet(ctx, filters, name)));
  const [smallest, ...others] = sets.toSorted((a, b) => a.size - b.size);
  const among = (alerts, { ids }) => alerts.where(unindexed('id'), 'in', ids);
  const { q } = filters;
  const alerts =
    smallest.size <= FEW
      ? passing(lookUp(ctx, smallest), filters).$if(Boolean(q), (few) =>
          few.where(searchFor(ctx, 'alert', q).test('alerts.id')),
        )
      : among(alertsPassing(ctx, filters), smallest).$if(Boolean(q), (many) =>
          among(many, { ids: entriesPassing(ctx, filters).select('id') }),
        );
  return { alerts: others.reduce(among, alerts) };
}

/** Those of `ids` that had not yet hit the filters' customer, or fired in their release, at `time`. */
export async function findLateIds(ctx, filters, ids, time) {
  const late = setsOf(filters).map(async (name) => {
    const { rows } = await SETS[name](ctx, filters);
    return rows
      .select('alertId')
      .where('alertId', 'in', ids)
      .groupBy('alertId')
      .having(({ fn }) => fn.min(ADDED_AT[name]), '>', time)
      .execute();
  });
  return (await Promise.all(late)).flat().map(({ alertId }) => alertId);
}
