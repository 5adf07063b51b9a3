import { mapValues } from 'es-toolkit/object';
import * as z from 'zod';
import { median } from '../../../rules/numbers.js';
import { readAlert } from './records.js';

// An alert's spell begins when it opens or comes back. Only the first answer of each kind is timed.

const BEGINNINGS = ['new', 'regression', 'still_failing'];
const ANSWERS = { acknowledgeMs: ['acknowledged'], resolveMs: ['resolved', 'recovered'] };

// Keeps Insights quick after a bulk action on a storm.
const ANSWERS_TIMED = 500;

export const responseTimesView = z.object(mapValues(ANSWERS, () => z.number().nullable()));

/** The times that the latest answers took, newest first, among the history that `narrow` leaves. */
async function readTimes({ db }, kinds, narrow) {
  const latest = narrow(db.selectFrom('alert_history'))
    .select(['alertId', 'version', 'at'])
    .where('kind', 'in', kinds)
    .orderBy('at', 'desc')
    .limit(ANSWERS_TIMED);
  const began = db
    .selectFrom('alert_history as before')
    .select((eb) =>
      eb.case().when('kind', 'in', BEGINNINGS).then(eb.ref('before.at')).end().as('at'),
    )
    .whereRef('before.alertId', '=', 'answer.alertId')
    .whereRef('before.version', '<', 'answer.version')
    .where('kind', 'in', [...BEGINNINGS, ...kinds])
    .orderBy('before.version', 'desc')
    .limit(1);
  const answers = await db
    .selectFrom(latest.as('answer'))
    .select(['answer.at', began.as('beganAt')])
    .orderBy('answer.at', 'desc')
    .execute();
  return answers.filter(({ beganAt }) => beganAt !== null).map(({ at, beganAt }) => at - beganAt);
}

async function summarise(ctx, narrow, choose) {
  const [acknowledgeMs, resolveMs] = await Promise.all(
    Object.values(ANSWERS).map(async (kinds) => choose(await readTimes(ctx, kinds, narrow))),
  );
  return { acknowledgeMs, resolveMs };
}

/** How long an alert's current spell took to acknowledge and to resolve. Null for what is to come. */
export async function readResponseTimes(ctx, id) {
  const { regressedAt, firstSeen, status } = await readAlert(ctx, id);
  const ofSpell = (rows) =>
    rows.where('alertId', '=', id).where('at', '>=', regressedAt ?? firstSeen);
  const times = await summarise(ctx, ofSpell, ([latest = null]) => latest);
  return status === 'resolved' ? times : { ...times, resolveMs: null };
}

export const medianResponseTimes = (ctx, projectIds, since) =>
  summarise(
    ctx,
    (rows) => rows.where('projectId', 'in', projectIds).where('at', '>=', since),
    median,
  );
