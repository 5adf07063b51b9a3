import { groupBy } from 'es-toolkit/array';
import { FORMER_MEMBER } from '../../../rules/permissions.js';
import { DAY, HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { distinct } from './outbox.js';
import { labelOf, placeOf, short } from './summaryWording.js';

// An ending is no push of its own: it silently replaces the notification that a destination has.

// ntfy gives a sender 60 requests and then one in 5 seconds, of which pages must keep their share.
const NTFY_PACE = { atOnce: 15, thenEvery: 10 * SECOND };

function spell(duration) {
  if (duration < MINUTE) return `${Math.max(1, Math.round(duration / SECOND))} s`;
  if (duration < 2 * HOUR) return `${Math.round(duration / MINUTE)} min`;
  return duration < 2 * DAY
    ? `${Math.round(duration / HOUR)} h`
    : `${Math.round(duration / DAY)} days`;
}

/** By kind in an alert's history: the `status` that it leaves, and its words. */
export const ENDINGS = {
  acknowledged: { status: 'acknowledged', words: ({ name }) => `${name} has it` },
  muted: { status: 'muted', words: ({ name }) => `Muted by ${name}` },
  resolved: { status: 'resolved', words: ({ name }) => `Resolved by ${name}` },
  recovered: { status: 'resolved', words: ({ lasted }) => `Recovered after ${spell(lasted)}` },
};

export const isEnding = ({ content }) => content.kind === 'ending';

export const isStillTrue = ({ bundle, createdAt, subject }) =>
  subject?.status === ENDINGS[bundle].status && subject.escalatedAt <= createdAt;

export function wordEnding({ bundle, createdAt, subject, actorName = FORMER_MEMBER, shownIds }) {
  const lasted = createdAt - (subject.regressedAt ?? subject.firstSeen);
  const [replaces, ...removes] = shownIds;
  return {
    kind: 'ending',
    title: ENDINGS[bundle].words({ name: short(actorName, 40), lasted }),
    body: `${labelOf(subject)} ${short(subject.title, 120)}\n${placeOf(subject)}`,
    path: `alerts/${subject.id}`,
    replaces,
    removes,
  };
}

/** Resolves to a function from an ending to the notifications that it outdates, newest first. */
async function notificationReader({ db }, endings) {
  const rows = await rowsWhereIn(
    db
      .selectFrom('push_deliveries')
      .select(['id', 'alertId', 'destinationId', 'state', 'endingId', 'createdAt'])
      .where('state', 'in', ['sent', 'sending'])
      .orderBy('createdAt', 'desc'),
    'alertId',
    distinct(
      endings.map(({ content }) => content),
      'alertId',
    ),
  );
  const shown = groupBy(rows, ({ alertId, destinationId }) => alertId + destinationId);
  return ({ content, destinationId, pushId }) =>
    (shown[content.alertId + destinationId] ?? []).filter(
      ({ endingId, createdAt }) =>
        (endingId ?? pushId) === pushId && createdAt <= content.createdAt,
    );
}

/**
 * Splits reviewed endings into those that are `ready`, with their notifications as `shownIds` in
 * their content, and those that are `stopped`, as `[delivery, changes]`.
 */
export async function reviewEndings(tx, endings) {
  const now = tx.clock.now();
  const notificationsOf = await notificationReader(tx, endings);
  const sentTo = {};
  function waitOf({ destination: { kind, address } }, shown) {
    // It must not overtake the push that it replaces, which may also yet fail.
    if (shown.some(({ state }) => state === 'sending')) return SECOND;
    if (kind !== 'ntfy') return 0;
    const { origin } = new URL(address);
    sentTo[origin] = (sentTo[origin] ?? 0) + shown.length;
    return Math.max(0, sentTo[origin] - NTFY_PACE.atOnce) * NTFY_PACE.thenEvery;
  }
  const ready = [];
  const stopped = [];
  for (const ending of endings) {
    const shown = notificationsOf(ending).slice(0, NTFY_PACE.atOnce);
    const wait = waitOf(ending, shown);
    if (shown.length === 0) stopped.push([ending, { state: 'dropped', dueAt: null }]);
    else if (wait > 0) stopped.push([ending, { state: 'held', dueAt: now + wait }]);
    else ready.push({ ...ending, content: { ...ending.content, shownIds: distinct(shown, 'id') } });
  }
  return { ready, stopped };
}

/** Notes on each delivery the one alert that its attempt names, for endings and the delivery log. */
export async function noteAlertsNamed({ db }, attempts) {
  const named = attempts.flatMap(({ message, deliveries }) =>
    deliveries.flatMap(({ id, alertId: before, content: { pages } }) => {
      const [page] = message.count === 1 && pages ? pages : [];
      if (!page) return before ? { id, alertId: null, cause: null, causeAt: null } : [];
      return { id, alertId: page.alert.id, cause: page.cause, causeAt: page.causeAt };
    }),
  );
  const keyOf = ({ alertId, cause, causeAt }) => [alertId, cause, causeAt].join();
  for (const alike of Object.values(groupBy(named, keyOf))) {
    const { id: _id, ...changes } = alike[0];
    await rowsWhereIn(db.updateTable('push_deliveries').set(changes), 'id', distinct(alike, 'id'));
  }
}
