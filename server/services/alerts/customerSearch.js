import { differenceBy, uniq } from 'es-toolkit/array';
import { fold } from '../../sources/customer.js';
import { hashOf } from './customers.js';

// More than this are no customer's, but those of a stand-in such as noreply@.
const OTHER_NAMES = 100;

// No index leads from an id to its address, as every new customer would cost a further write.
// It is looked for among the customers of the id's alerts: in larger ones only as a last resort.
const QUICKLY_READ = 1000;

const anyOf = (wanted) => (eb) => eb.or(wanted.map((columns) => eb.and(columns)));

/** The ids that came with the address of `rows`. User 2 of staging is not user 2 of production. */
const findIds = (rows) =>
  rows
    .select(['aliasOf as hash', 'environment'])
    .distinct()
    .where('aliasOf', '<>', 0)
    .limit(OTHER_NAMES)
    .execute();

const ofSameAlert = (eb) =>
  eb
    .selectFrom('alert_customers as other')
    .whereRef('other.projectId', '=', 'alerts.projectId')
    .whereRef('other.alertId', '=', 'alerts.id');

/** The addresses that came with the id of `rows`, each with its environment. */
async function findAddresses(rows, until) {
  const findWhere = (size, known = []) =>
    rows
      .$if(known.length > 0, (all) => all.where('environment', 'not in', known))
      .where('aliasOf', '=', 0)
      .where('userCount', size, QUICKLY_READ)
      // The index alone tells that an alert has no addresses beside its ids.
      .where('userCount', '<', (eb) => ofSameAlert(eb).select(eb.fn.countAll().as('names')))
      .select((eb) =>
        ofSameAlert(eb)
          .select('other.hash')
          .whereRef('other.aliasOf', '=', 'alert_customers.hash')
          .where('other.countedAt', '<=', until)
          .limit(1)
          .as('address'),
      )
      .select('environment')
      .distinct()
      .limit(OTHER_NAMES)
      .execute()
      .then((found) => found.filter(({ address }) => address !== null));
  const inSmall = await findWhere('<=');
  const inLarge = await findWhere('>', uniq(inSmall.map(({ environment }) => environment)));
  return [...inSmall, ...inLarge].map(({ address, environment }) => ({
    hash: address,
    environment,
  }));
}

/** Where it came alone, an address stands for an id only if it has come with no other. */
async function standIns(matching, addresses) {
  if (addresses.length === 0) return [];
  const unshared = await matching(addresses)
    .select(['hash', 'environment'])
    .where('aliasOf', '<>', 0)
    .groupBy(['hash', 'environment'])
    .having(({ fn }) => fn.count('aliasOf').distinct(), '=', 1)
    .execute();
  return unshared.map((address) => ({ ...address, aliasOf: 0 }));
}

/**
 * Selects from the rows of `alert_customers`, joined to their alerts, that stand for the id or
 * address `typed`, for the ids or addresses that came with it unless they are `shared`, and for any
 * other `names`. A name is `{value, projectId, environment}`, where the last two may narrow it.
 * What was learnt after the time `until` is left out.
 */
export async function rowsOfCustomer({ db }, projectIds, typed, options = {}) {
  const { names = [], shared = [], until = Number.MAX_SAFE_INTEGER } = options;
  const projects = await db
    .selectFrom('projects')
    .select(['id', 'customerKey'])
    .where('id', 'in', projectIds)
    .where('customerKey', 'is not', null)
    .execute();
  const hashesOf = ({ value, projectId, environment }) =>
    projects
      .filter(({ id }) => id === (projectId ?? id))
      .map(({ customerKey }) => ({ hash: hashOf(customerKey, value), environment }));
  const matching = (wanted) =>
    db
      .selectFrom('alert_customers')
      .innerJoin('alerts', 'alerts.id', 'alertId')
      .where(anyOf(wanted))
      .where('countedAt', '<=', until);

  const asTyped = hashesOf({ value: fold(typed) });
  const ids = await findIds(matching(asTyped));
  const own = differenceBy(
    ids.length > 0 ? ids : await standIns(matching, await findAddresses(matching(asTyped), until)),
    shared.flatMap((value) => hashesOf({ value })),
    ({ hash }) => hash,
  );
  return { rows: matching([...asTyped, ...own, ...names.flatMap(hashesOf)]) };
}
