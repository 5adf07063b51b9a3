import { chunk } from 'es-toolkit/array';
import { ALLOWANCES } from '../../../rules/allowances.js';
import { IMPACT } from '../../../rules/impact.js';
import { TRIMMED_AT_ONCE } from './eventIds.js';

const READ_AT_ONCE = 5 * TRIMMED_AT_ONCE;

/**
 * Tables in which any event may add a row to its alert, by naming a new value. Past the `most`,
 * rows go in `order`, but only the `spare` ones.
 */
const limits = ({ engine: { rowAddress } }) => [
  {
    table: 'alert_releases',
    key: 'release',
    most: ALLOWANCES.releasesOfAnAlert,
    order: ['firstSeen', 'asc'],
  },
  {
    table: 'alert_keys',
    key: 'groupKey',
    most: ALLOWANCES.learnedGroupKeys,
    // A member's merge is never undone.
    spare: ['partId', 'is', null],
    order: [rowAddress, 'desc'],
  },
  {
    // Customers are limited as they come, but one of them can have any number of addresses.
    table: 'alert_customers',
    isByProject: true,
    key: 'hash',
    most: 2 * IMPACT.keptCustomers,
    spare: ['aliasOf', '<>', 0],
    order: [rowAddress, 'desc'],
  },
];

async function trim({ db }, { table, isByProject, key, most, spare, order }, alert, signal) {
  const isOwn = (eb) =>
    eb.and({ alertId: alert.id, ...(isByProject && { projectId: alert.projectId }) });
  const own = db.selectFrom(table).where(isOwn);
  const { count } = await own.select(({ fn }) => fn.countAll().as('count')).executeTakeFirst();
  for (let surplus = count - most; surplus > 0 && !signal.aborted; surplus -= READ_AT_ONCE) {
    const rows = await (spare ? own.where(...spare) : own)
      .select(key)
      .orderBy(...order)
      .limit(Math.min(surplus, READ_AT_ONCE))
      .execute();
    for (const some of chunk(rows, TRIMMED_AT_ONCE)) {
      const values = some.map((row) => row[key]);
      await db.deleteFrom(table).where('alertId', '=', alert.id).where(key, 'in', values).execute();
    }
  }
}

/** Keeps an alert's rows level when its sender, perhaps with a public key, makes up values. */
export async function trimMadeUpValues(ctx, signal) {
  const all = limits(ctx);
  const alerts = await ctx.db
    .selectFrom('alerts')
    .select(['id', 'projectId', 'eventCount'])
    .where('eventCount', '>', Math.min(...all.map(({ most }) => most)))
    .execute();
  for (const alert of alerts) {
    for (const limit of all) {
      if (alert.eventCount > limit.most && !signal.aborted) await trim(ctx, limit, alert, signal);
    }
  }
}
