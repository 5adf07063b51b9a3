import { differenceBy } from 'es-toolkit/array';
import { fold } from '../../sources/customer.js';
import { hashOf } from './customers.js';

// More than this share no customer's address, but a stand-in such as noreply@.
const IDS_OF_AN_ADDRESS = 100;

const customerRows = (db) =>
  db.selectFrom('alert_customers').innerJoin('alerts', 'alerts.id', 'alertId');

/**
 * Selects from the rows of `alert_customers`, joined to their alerts, that stand for the id or
 * address `typed`, for the ids that came with that address unless they are `shared`, and for any
 * other `names`. A name is `{value, projectId, environment}`, where the last two may narrow it.
 */
export async function rowsOfCustomer({ db }, projectIds, typed, { names = [], shared = [] } = {}) {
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
    customerRows(db).where((eb) =>
      eb.or(wanted.map(({ hash, environment }) => eb.and({ hash, environment }))),
    );

  const asTyped = hashesOf({ value: fold(typed) });
  // User 2 of staging is not user 2 of production.
  const ids = await matching(asTyped)
    .select(['aliasOf as hash', 'environment'])
    .distinct()
    .where('aliasOf', '<>', 0)
    .limit(IDS_OF_AN_ADDRESS)
    .execute();
  const own = differenceBy(
    ids,
    shared.flatMap((value) => hashesOf({ value })),
    ({ hash }) => hash,
  );
  return { rows: matching([...asTyped, ...own, ...names.flatMap(hashesOf)]) };
}
