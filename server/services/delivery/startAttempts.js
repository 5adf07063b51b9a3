import { PUSH } from '../../../rules/push.js';
import { SECOND } from '../../../rules/time.js';
import { wordAttempts } from './attempts.js';
import { buttonUrlMaker } from './buttons.js';
import { noteDestinations } from './endAttempts.js';
import { isEnding, noteAlertsNamed } from './endingNews.js';
import { changeDeliveries, distinct } from './outbox.js';
import { reviewDeliveries } from './review.js';

const DELIVERIES_PER_BATCH = 1000;

// Past the time to answer, so that an attempt is taken over only when its server has died.
const ATTEMPT_LIFETIME = PUSH.sendTimeout + 5 * SECOND;
const DEVICE_ANSWER_TIME = 3 * SECOND;
const DEVICE_TRIES = 3;
const NO_ANSWER = 'The device did not answer';

const wasHeld = ({ state }) => state === 'held';
const isForDevice = ({ destination }) => destination.kind === 'device';

/** What is due, and with it whatever else is waiting to be tried again at those destinations. */
async function readDue({ db }, now, carried) {
  const rows = db.selectFrom('push_deliveries').selectAll().limit(DELIVERIES_PER_BATCH);
  const isFree = ({ id }) => !carried.has(id);
  const due = (await rows.where('dueAt', '<=', now).orderBy('dueAt').execute()).filter(isFree);
  if (due.length === 0) return [];
  const retries = await rows
    .where('destinationId', 'in', distinct(due, 'destinationId'))
    .where('state', '=', 'waiting')
    .where('dueAt', '>', now)
    .execute();
  return [...due, ...retries].sort((a, b) => a.createdAt - b.createdAt);
}

/** A silent device is not called again. It asks for what it missed when it is back. */
async function stopCalling(tx, deliveries) {
  const stateOf = ({ content }) => (content.kind === 'test' ? 'failed' : 'missed');
  await changeDeliveries(
    tx,
    deliveries.map((one) => [one, { state: stateOf(one), dueAt: null, error: NO_ANSWER }]),
  );
  // An ending is no page, so missing one costs a member no turn on call.
  const pushes = deliveries.filter((delivery) => !isEnding(delivery));
  await noteDestinations(tx, pushes, { lastError: NO_ANSWER });
}

/**
 * Marks due deliveries as this server's to try, with the outbox locked, and resolves to their
 * attempts. `carried` holds the ids of those that it is sending already.
 */
export async function startAttempts(tx, carried) {
  const now = tx.clock.now();
  const reviewed = await reviewDeliveries(tx, await readDue(tx, now, carried));
  const isUnanswered = (delivery) => isForDevice(delivery) && delivery.attempts >= DEVICE_TRIES;
  await stopCalling(tx, reviewed.filter(isUnanswered));

  const starting = reviewed.filter((delivery) => !isUnanswered(delivery));
  await changeDeliveries(
    tx,
    starting.map((delivery) => [
      delivery,
      {
        state: 'sending',
        attempts: delivery.attempts + 1,
        dueAt: now + (isForDevice(delivery) ? DEVICE_ANSWER_TIME : ATTEMPT_LIFETIME),
      },
    ]),
  );
  const attempts = wordAttempts(tx, starting, {
    isLate: (delivery) => delivery.attempts > 0 || wasHeld(delivery),
    isCatchUp: (late) => late.length > PUSH.stormAllowance || late.some(wasHeld),
  });
  if (attempts.length === 0) return [];
  await noteAlertsNamed(tx, attempts);
  const buttonUrlOf = await buttonUrlMaker(tx);
  return attempts.map((attempt) => ({ ...attempt, acknowledgeUrl: buttonUrlOf(attempt) }));
}
