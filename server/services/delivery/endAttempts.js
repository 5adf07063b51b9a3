import { groupBy, uniqBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import { PUSH } from '../../../rules/push.js';
import { nextTryAt } from '../../../rules/pushPlan.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { changeDeliveries, distinct } from './outbox.js';
import { park, unpark, whileParked } from './parking.js';
import { announceDestinations, recipientIdOf } from './recipients.js';

/** Records how the destinations of these deliveries last fared, for Settings to show. */
export async function noteDestinations(tx, deliveries, changes) {
  const update = tx.db.updateTable('push_destinations').set(changes);
  await rowsWhereIn(update, 'id', distinct(deliveries, 'destinationId'));
  for (const delivery of uniqBy(deliveries, recipientIdOf)) announceDestinations(tx, delivery);
}

/** The first destination to take a push starts its alerts' 10 minutes, and the wait for a reminder. */
async function startWindows({ db }, pushIds, at) {
  const untaken = db.updateTable('pushes').set({ takenAt: at }).where('takenAt', 'is', null);
  const firsts = distinct(await rowsWhereIn(untaken.returning('id'), 'id', pushIds), 'id');
  const pages = db.updateTable('push_pages').set({ sentAt: at });
  // These have a newer cause, which now has the window to wait for.
  await rowsWhereIn(pages.where('state', 'in', ['waiting', 'held']), 'pushId', firsts);
  const dueAt = sql`case when "remindsAgain" = 1 then cast(${at + PUSH.window} as bigint) end`;
  const queued = pages.set({ state: 'sent', dueAt }).where('state', '=', 'queued');
  await rowsWhereIn(queued, 'pushId', firsts);
}

/** The outbox must be locked. */
export async function recordTaken(tx, deliveries, at) {
  const changes = { state: 'sent', sentAt: at, dueAt: null, error: null };
  await changeDeliveries(
    tx,
    deliveries.map((delivery) => [delivery, changes]),
  );
  await startWindows(tx, distinct(deliveries, 'pushId'), at);
  await noteDestinations(tx, deliveries, { lastSuccessAt: at, lastError: null });
}

async function recordSent(tx, deliveries, at) {
  await recordTaken(tx, deliveries, at);
  const tests = deliveries.filter(({ content }) => content.kind === 'test');
  await unpark(tx, distinct(tests, 'destinationId'));
}

async function recordRefused(tx, deliveries, error) {
  await changeDeliveries(
    tx,
    deliveries.map((delivery) => [delivery, whileParked(delivery, error)]),
  );
  await noteDestinations(tx, deliveries, { lastError: error });
  await park(tx, distinct(deliveries, 'destinationId'));
}

async function recordFailed(tx, deliveries, { at, error, pause }) {
  // Whoever asked for a test is watching, and wants the failure rather than a late success.
  const retryOf = ({ content, createdAt }) =>
    content.kind === 'test' ? null : nextTryAt(createdAt, at);
  // A destination is retried as a whole, so its youngest push sets the pace.
  const soonest = Math.min(...deliveries.map((delivery) => retryOf(delivery) ?? Infinity));
  await changeDeliveries(
    tx,
    deliveries.map((delivery) => [
      delivery,
      retryOf(delivery)
        ? { state: 'waiting', dueAt: Math.max(soonest, at + (pause ?? 0)), error }
        : { state: 'failed', dueAt: null, error },
    ]),
  );
  await noteDestinations(tx, deliveries, {
    lastError: error,
    ...(pause && { pausedUntil: at + pause }),
  });
}

/** Records attempts that have ended, `{deliveries, at, error, isRefused, pause}`, with the outbox locked. */
export async function endAttempts(tx, attempts) {
  for (const alike of Object.values(
    groupBy(attempts, ({ error, pause }) => [error, pause].join()),
  )) {
    const deliveries = alike.flatMap((attempt) => attempt.deliveries);
    const last = alike.at(-1);
    if (!last.error) await recordSent(tx, deliveries, last.at);
    else if (last.isRefused) await recordRefused(tx, deliveries, last.error);
    else await recordFailed(tx, deliveries, last);
  }
}
