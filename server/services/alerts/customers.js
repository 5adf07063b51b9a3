import { chunk } from 'es-toolkit/array';
import { sql } from 'kysely';
import { IMPACT } from '../../../rules/impact.js';
import { newToken, sha256 } from '../../core/tokens.js';
import { runReusing } from '../../db/reuse.js';

// An alert knows its customers only by hashes, under a key that goes with their project.

const COLUMNS = ['hash', 'alertId', 'projectId', 'aliasOf', 'cameAlone', 'countedAt'];
const ROWS_AT_ONCE = 5000;

/** 52 bits, which a number holds exactly and an index holds cheaply. */
export const hashOf = (key, name) => parseInt(sha256(key + name).slice(0, 13), 16);

async function makeKey({ db }, id) {
  const { customerKey } = await db
    .updateTable('projects')
    .set(({ fn, val }) => ({ customerKey: fn.coalesce('customerKey', val(newToken())) }))
    .where('id', '=', id)
    .returning('customerKey')
    .executeTakeFirstOrThrow();
  return customerKey;
}

const ON_CLASH = {
  names: (clash) => clash.doNothing(),
  // An address that was counted by itself turns out to belong to an id.
  aliases: (clash) =>
    clash
      .doUpdateSet(({ ref }) => ({
        aliasOf: ref('excluded.aliasOf'),
        countedAt: ref('excluded.countedAt'),
      }))
      .where('alert_customers.aliasOf', '=', sql.lit(0)),
};

/** Resolves to the rows that were added or changed. */
async function upsert({ db }, kind, all) {
  const parts = chunk(all, ROWS_AT_ONCE).map((rows) => {
    const parameters = [];
    for (const row of rows) for (const column of COLUMNS) parameters.push(row[column]);
    return runReusing(db, `customer ${kind}`, parameters, () =>
      db
        .insertInto('alert_customers')
        .values(rows)
        .onConflict((clash) => ON_CLASH[kind](clash.columns(['hash', 'alertId'])))
        .returning(['alertId', 'cameAlone']),
    );
  });
  return (await Promise.all(parts)).flat();
}

/**
 * Remembers the customers of `hits`, each `{alert, event}`, and adds those that are new to their
 * alert's `userCount`, which the caller saves. The project must be locked.
 */
export async function countCustomers(tx, project, hits) {
  const counted = hits.filter(
    ({ alert, event }) => event.customer && alert.userCount < IMPACT.keptCustomers,
  );
  if (counted.length === 0) return;
  const projectId = project.id;
  const key = project.customerKey ?? (await makeKey(tx, projectId));
  const countedAt = tx.clock.now();
  const alerts = new Map();
  const names = new Map();
  const aliases = new Map();
  for (const { alert, event } of counted) {
    const { name, address } = event.customer;
    const alertId = alert.id;
    const hash = hashOf(key, name);
    alerts.set(alertId, alert);
    names.set(alertId + name, { hash, alertId, projectId, aliasOf: 0, cameAlone: 1, countedAt });
    if (!address) continue;
    const alias = { hash: hashOf(key, address), alertId, projectId, aliasOf: hash };
    aliases.set(alertId + address, { ...alias, cameAlone: 0, countedAt });
  }
  const [added, linked] = await Promise.all([
    upsert(tx, 'names', [...names.values()]),
    upsert(tx, 'aliases', [...aliases.values()]),
  ]);
  for (const { alertId } of added) alerts.get(alertId).userCount += 1;
  for (const { alertId, cameAlone } of linked) alerts.get(alertId).userCount -= cameAlone;
}

/** The value of `userCount` in an update of alerts whose customers were merged or erased. */
export const recountedCustomers = sql`(
  select count(*) from alert_customers
  where "projectId" = alerts."projectId" and "alertId" = alerts.id and "aliasOf" = 0)`;
