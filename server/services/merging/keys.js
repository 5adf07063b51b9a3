import { uniqBy } from 'es-toolkit/array';
import { invalid, notFound } from '../../core/errors.js';
import { codesOf } from '../../sources/grouping/keys.js';
import { partsOf, sameProblems } from '../alerts/parts.js';
import { changeAlert, lockAlert } from '../alerts/records.js';
import { saveFurtherKeys } from '../alerts/routing.js';

/** Sends later events of `parts` to `alert`, by their own keys and by those that led to them. */
export async function leadKeysTo(tx, alert, parts) {
  const { projectId, groupKey: leadsTo } = alert;
  const others = parts.filter(({ groupKey }) => groupKey !== leadsTo);
  for (const part of others) {
    const lineage = sameProblems(tx.db, projectId, [part.groupKey]);
    await tx.db
      .updateTable('alert_keys')
      .set((eb) => ({
        leadsTo,
        alertId: alert.id,
        partId: eb.fn.coalesce('partId', eb.val(part.id)),
      }))
      .where('alertId', 'in', lineage)
      .execute();
    await tx.db
      .updateTable('alert_parts')
      .set({ alertId: alert.id })
      .where('alertId', 'in', lineage)
      .execute();
  }
  const rows = uniqBy(others, ({ groupKey }) => groupKey).map((part) => ({
    groupKey: part.groupKey,
    leadsTo,
    alertId: alert.id,
    partId: part.id,
    codes: part.fingerprintVersion === 1 ? codesOf(part.message) : null,
  }));
  await saveFurtherKeys(tx, projectId, rows);
}

/** Later events of a merged part open an alert of their own again. Its earlier ones stay. */
export async function splitPart(tx, call, { partId }) {
  const alert = await lockAlert(tx, call);
  const part = await partsOf(tx.db, alert).where('id', '=', partId).executeTakeFirst();
  if (!part) throw notFound('That part of this alert');
  if (part.splitAt) return;
  if (!part.hasKeys) throw invalid('That part has the same fingerprint, so it cannot be split off');
  await tx.db
    .deleteFrom('alert_keys')
    .where('alertId', '=', part.alertId)
    .where('partId', '=', partId)
    .execute();
  await tx.db
    .updateTable('alert_parts')
    .set({ splitAt: tx.clock.now() })
    .where('id', '=', partId)
    .execute();
  const entry = { kind: 'split', actorId: call.userId, details: { title: part.title } };
  await changeAlert(tx, alert, {}, entry);
}
