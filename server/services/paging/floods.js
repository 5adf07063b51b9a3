import { randomUUID } from 'node:crypto';
import { keyBy, partition } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { PUSH } from '../../../rules/push.js';
import { foldCase } from '../../../rules/text.js';
import { insertRows } from '../../db/insertRows.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { distinct } from '../delivery/outbox.js';
import { readAlertSubjects } from '../delivery/subjects.js';
import { measurePace } from './pace.js';

// A flood is many alerts that every member's rules treat alike. It is paged as if it were one alert,
// under its own id, so it costs a row for each alert and a row for each member, not their product.

const ALIKE_IN = ['workspaceId', 'projectId', 'severity', 'environment', 'cause', 'follows'];

const keyOf = (flood) => JSON.stringify(ALIKE_IN.map((column) => flood[column]));

/** Takes the causes' alerts out of any earlier flood, which each cause then `follows`. */
async function describeCauses(tx, causes) {
  const alertIds = distinct(causes, 'alertId');
  const alerts = await readAlertSubjects(tx, alertIds);
  const leaving = tx.db.deleteFrom('push_flood_alerts').returning(['alertId', 'floodId']);
  const left = keyBy(await rowsWhereIn(leaving, 'alertId', alertIds), ({ alertId }) => alertId);
  return causes
    .filter(({ alertId }) => alerts[alertId])
    .map((cause) => ({
      ...cause,
      ...pick(alerts[cause.alertId], ['severity', 'environment']),
      follows: left[cause.alertId]?.floodId ?? null,
    }));
}

/** Only an opt-out tells environments apart, and a sender can make up any number of them. */
async function environmentReader({ db }, causes) {
  const optOuts = await rowsWhereIn(
    db.selectFrom('push_opt_outs').select('environment'),
    'workspaceId',
    distinct(causes, 'workspaceId'),
  );
  const named = new Set(distinct(optOuts, 'environment').map(foldCase));
  return ({ environment }) => (named.has(foldCase(environment)) ? foldCase(environment) : '');
}

/** Puts each cause's alert in an open flood, and resolves to a cause for each flood that is new. */
async function joinFloods(tx, causes) {
  const { db } = tx;
  const now = tx.clock.now();
  const environmentOf = await environmentReader(tx, causes);
  const open = db
    .selectFrom('push_floods')
    .selectAll()
    .where('isOpen', '=', 1)
    .where('openedAt', '>', now - PUSH.stormPeriod);
  const floods = keyBy(await rowsWhereIn(open, 'projectId', distinct(causes, 'projectId')), keyOf);
  const opened = [];
  const rows = causes.map((cause) => {
    const likeness = { ...pick(cause, ALIKE_IN), environment: environmentOf(cause) };
    const key = keyOf(likeness);
    if (!floods[key]) {
      floods[key] = { ...likeness, id: randomUUID(), openedAt: now, isOpen: 1 };
      opened.push(floods[key]);
    }
    const { alertId, projectId, at, wasAcknowledged } = cause;
    return { alertId, floodId: floods[key].id, projectId, causeAt: at, wasAcknowledged };
  });
  await insertRows(db, 'push_floods', opened);
  await insertRows(db, 'push_flood_alerts', rows);
  return opened.map((flood) => ({
    ...pick(flood, ALIKE_IN),
    alertId: flood.id,
    critical: Number(flood.severity === 'critical'),
    wasAcknowledged: 0,
    at: now,
  }));
}

/** The causes to make pages of: those of single alerts, and one for each flood that the rest open. */
export async function foldFloods(tx, taken) {
  const causes = await measurePace(tx, await describeCauses(tx, taken));
  // An alert that has pages keeps them, with the 10 minutes that they record.
  const paged = await rowsWhereIn(
    tx.db.selectFrom('push_pages').select('alertId').distinct(),
    'alertId',
    causes.filter(({ isInFlood }) => isInFlood).map(({ alertId }) => alertId),
  );
  const hasPages = new Set(distinct(paged, 'alertId'));
  const [flooding, single] = partition(
    causes,
    (one) => one.isInFlood && !hasPages.has(one.alertId),
  );
  return [...single, ...(await joinFloods(tx, flooding))];
}

/**
 * Closes the floods of planned pages that have gone out or ended, since an alert that joined one
 * now would never be announced. Those that follow them close too: their 10 minutes have changed.
 */
export async function closeFloods({ db }, pages) {
  const isOver = ({ state, alert }) => state === 'queued' || alert.status !== 'open';
  const over = pages.filter((page) => page.alert?.isFlood && isOver(page));
  const ids = distinct(over, 'alertId');
  const closing = db
    .updateTable('push_floods')
    .set({ isOpen: 0 })
    .where((eb) => eb('id', 'in', ids).or('follows', 'in', ids));
  await rowsWhereIn(closing, 'projectId', distinct(over, 'projectId'));
}
