import { countOf, totalOf } from '../../db/counting.js';
import { readIdsAmong } from '../../db/readIds.js';
import { unindexed } from '../../db/unindexed.js';
import { searchFor } from '../search/matching.js';
import { rowsOfCustomer } from './customerSearch.js';
import { alertsPassing, entriesPassing, passing, talliesPassing } from './filters.js';
import { rowsOfRelease } from './releaseSearch.js';

// Up to this many alerts are looked up one by one. More are picked out of the lists' index.
export const LOOKED_UP = 1500;

const SETS = { user: rowsOfCustomer, release: rowsOfRelease };

const setsOf = (filters) => Object.keys(SETS).filter((name) => filters[name]);

/** Whether there is a filter that an alert's own columns cannot answer. */
export const isNarrowed = (filters) => setsOf(filters).length > 0;

/**
 * For each such filter, `{rows}` of another table, whose `alertId`s are the alerts that pass it, or
 * that did at the time `until`.
 */
export const rowsNarrowedTo = (ctx, filters, until) =>
  Promise.all(
    setsOf(filters).map((name) => SETS[name](ctx, filters.projectIds, filters[name], { until })),
  );

async function measure({ db }, { rows }) {
  const ids = rows.select('alertId');
  return { rows, ids, size: await countOf(db.selectFrom(ids.limit(LOOKED_UP + 1).as('some'))) };
}

// A cross join makes SQLite start from the set, where it would read all of the projects' alerts.
const lookUp = ({ db }, { ids }) =>
  db.selectFrom(ids.distinct().as('few')).crossJoin('alerts').whereRef('id', '=', 'few.alertId');

// Not `exists`, which PostgreSQL might turn into a join that reads the whole set.
const testOf =
  ({ ids }) =>
  (idColumn) =>
  (eb) =>
    eb(ids.whereRef('alertId', '=', idColumn).limit(1), 'is not', null);

/**
 * For filters that are narrowed, the `alerts` that pass them all, the search included. Where even
 * the narrowest `isWide`, reading those is slow, and `test(idColumn)` judges one alert instead.
 */
export async function narrow(ctx, filters) {
  const sets = await Promise.all(
    (await rowsNarrowedTo(ctx, filters)).map((set) => measure(ctx, set)),
  );
  const [smallest, ...others] = sets.toSorted((a, b) => a.size - b.size);
  const isWide = smallest.size > LOOKED_UP;
  const among = (alerts, { ids }) => alerts.where(unindexed('id'), 'in', ids);
  const search = filters.q && searchFor(ctx, 'alert', filters.q);
  const alerts = isWide
    ? among(alertsPassing(ctx, filters), smallest).$if(Boolean(search), (many) =>
        among(many, { ids: entriesPassing(ctx, filters).select('id') }),
      )
    : passing(lookUp(ctx, smallest), filters).$if(Boolean(search), (few) =>
        few.where(search.test('alerts.id')),
      );
  const tests = [...sets.map(testOf), search?.test].filter(Boolean);
  return {
    alerts: others.reduce(among, alerts),
    isWide,
    sets,
    test: (idColumn) => (eb) => eb.and(tests.map((test) => test(idColumn)(eb))),
  };
}

/** The rows of a deleted alert outlast it for a while. */
async function countAlertsOf({ db }, { rows }) {
  const { total } = await rows
    .select(({ fn }) => fn.count('alertId').distinct().as('total'))
    .where('alertId', 'not in', db.selectFrom('deleted_alerts').select('id'))
    .executeTakeFirstOrThrow();
  return total;
}

async function leavesNoneOut(ctx, filters) {
  const [kept, all] = await Promise.all(
    [filters, { projectIds: filters.projectIds }].map((some) => totalOf(talliesPassing(ctx, some))),
  );
  return !filters.q && kept === all;
}

const allPassing = (ctx, filters) =>
  filters.q
    ? { rows: entriesPassing(ctx, filters) }
    : {
        rows: alertsPassing(ctx, filters),
        narrowRows: passing(ctx.db.selectFrom('alert_entries'), filters),
      };

/** The `total` of the alerts that pass and are in wide `sets`, with any `ids` that it had to read. */
export async function countWide(ctx, filters, { sets }) {
  if (sets.length === 1 && (await leavesNoneOut(ctx, filters)))
    return { total: await countAlertsOf(ctx, sets[0]) };
  const ids = await readIdsAmong(
    ctx,
    allPassing(ctx, filters),
    sets.map(({ rows }) => rows.select('alertId as id')),
  );
  return { total: ids.length, ids };
}
