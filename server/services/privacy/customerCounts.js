import { chunk, groupBy } from 'es-toolkit/array';
import { rowsOfCustomer } from '../alerts/customerSearch.js';
import { recountedCustomers } from '../alerts/customers.js';
import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';
import { readRealm } from './people.js';

const ALERTS_A_WRITE = 100;

const ERASED_ENTRY = { before: 'Counted among an alert’s customers', after: 'Not counted' };

/** Their own rows, and those of the addresses that came with their ids. */
const isTheirs = (projectId, alertId, hashes) => (eb) =>
  eb.and([
    eb.and({ projectId, alertId }),
    eb.or([eb('hash', 'in', hashes), eb('aliasOf', 'in', hashes)]),
  ]);

async function forget(tx, workspaceId, projectId, alerts) {
  await lockProject(tx, projectId);
  for (const [alertId, rows] of alerts) {
    const hashes = rows.map(({ hash }) => hash);
    await tx.db
      .deleteFrom('alert_customers')
      .where(isTheirs(projectId, alertId, hashes))
      .execute();
    await tx.db
      .updateTable('alerts')
      .set((eb) => ({ userCount: recountedCustomers, version: eb('version', '+', 1) }))
      .where('id', '=', alertId)
      .execute();
  }
  tx.announceAlerts(
    workspaceId,
    alerts.map(([id]) => ({ id })),
  );
}

/** Adds to `findings` each alert that counts the customer and, if `erasing`, takes them out of it. */
export async function sweepCounts(ctx, workspaceId, projectId, { customer, erasing, findings }) {
  const names = customer.names.map(({ value, realm }) => ({
    value,
    ...(realm && readRealm(realm)),
  }));
  const { rows } = await rowsOfCustomer(ctx, [projectId], customer.typed, {
    names,
    shared: customer.doubted,
  });
  const found = await rows.select(['alertId', 'hash']).execute();
  const byAlert = Object.entries(groupBy(found, ({ alertId }) => alertId));
  for (const alerts of chunk(byAlert, ALERTS_A_WRITE)) {
    alerts.forEach(() => findings.add('alert_customers', [ERASED_ENTRY]));
    if (erasing) await transact(ctx, (tx) => forget(tx, workspaceId, projectId, alerts));
  }
}
