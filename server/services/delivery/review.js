import { groupBy, keyBy, partition, uniq } from 'es-toolkit/array';
import { reasonToSkip } from '../../../rules/pushPlan.js';
import { quietUntil } from '../../../rules/quietHours.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { isCritical } from './attempts.js';
import { isEnding, isStillTrue, reviewEndings } from './endingNews.js';
import { readFeed } from './feedNews.js';
import { readHandover } from './handoverNews.js';
import { changeDeliveries, distinct, readPushesInFlight } from './outbox.js';
import { readParkedChannel, whileParked } from './parking.js';
import { readRecipients, recipientIdOf } from './recipients.js';
import { readAlertSubjectsToWord, readItemSubjects } from './subjects.js';

/** Sent because the member asked just now, so quiet hours do not hold them. */
const REQUESTED_KINDS = ['test', 'confirmation'];

const SUBJECT_READERS = {
  handover: readHandover,
  feed: readFeed,
  parked: readParkedChannel,
  ending: (_tx, content) => (isStillTrue(content) ? content.subject : undefined),
};

const byId = (rows) => keyBy(rows, ({ id }) => id);

/** Marks pages that no destination has taken, and that are no longer worth telling, as skipped. */
async function skipPages(tx, pages) {
  if (pages.length === 0) return;
  // Another destination may yet take these, and the member has then been told.
  const inFlight = await readPushesInFlight(tx, tx.clock.now());
  const queued = pages.filter(({ state, pushId }) => state === 'queued' && !inFlight.has(pushId));
  for (const alike of Object.values(groupBy(queued, ({ pushId, skip }) => pushId + skip))) {
    await tx.db
      .updateTable('push_pages')
      .set({ state: 'skipped', reason: alike[0].skip })
      .where('pushId', '=', alike[0].pushId)
      .where('alertId', 'in', distinct(alike, 'alertId'))
      .execute();
  }
}

/** By push id, what each would say now. One with nothing left to say is absent. */
async function readContents(tx, pushIds, recipients) {
  const { db } = tx;
  const pushes = await rowsWhereIn(db.selectFrom('pushes').selectAll(), 'id', pushIds);
  const stored = await rowsWhereIn(db.selectFrom('push_pages').selectAll(), 'pushId', pushIds);
  const alerts = await readAlertSubjectsToWord(tx, distinct([...stored, ...pushes], 'alertId'));
  const items = await readItemSubjects(tx, distinct(pushes, 'itemId'));
  const names = db.selectFrom('users').select(['id', 'displayName']);
  const actors = byId(await rowsWhereIn(names, 'id', distinct(pushes, 'actorId')));

  const pages = stored.map((row) => {
    const page = { ...row, alert: alerts[row.alertId] };
    return { ...page, skip: reasonToSkip(recipients[page.userId], page) };
  });
  await skipPages(
    tx,
    pages.filter(({ skip }) => skip),
  );
  const worthTelling = groupBy(
    pages.filter(({ skip }) => !skip),
    ({ pushId }) => pushId,
  );

  const contents = pushes.map((push) => ({
    ...push,
    pages: worthTelling[push.id],
    subject: items[push.itemId] ?? alerts[push.alertId],
    actorName: actors[push.actorId]?.displayName,
  }));
  for (const content of contents.filter(({ kind }) => SUBJECT_READERS[kind])) {
    content.subject = await SUBJECT_READERS[content.kind](tx, content, recipients[content.userId]);
    // A handover's pages stand for the same alerts as its subject, and say nothing without it.
    content.pages = undefined;
  }
  const mayHear = ({ workspaceId, ...push }) =>
    !workspaceId ||
    recipients[recipientIdOf({ ...push, workspaceId })].workspaceIds.includes(workspaceId);
  const hasNews = ({ kind, subject, ...content }) =>
    REQUESTED_KINDS.includes(kind) ||
    (mayHear(content) && Boolean(content.pages ?? (subject && !subject.isRetired)));
  return byId(contents.filter(hasNews));
}

// An acknowledged alert stays so when it rises, though nobody has answered the rise.
const needsAnswer = ({ status, actedAt, escalatedAt }) =>
  status === 'open' || actedAt < escalatedAt;

const breaksQuiet = ({ kind, pages = [], subject }) =>
  [...REQUESTED_KINDS, 'ending'].includes(kind) ||
  pages.some(({ alert }) => isCritical(alert)) ||
  subject?.alerts?.some((alert) => isCritical(alert) && needsAnswer(alert));

/**
 * Looks again at deliveries just before they go, with the outbox locked. Drops those with nothing
 * left to say, holds those that quiet hours or their channel's state have overtaken, and resolves to
 * the rest, each with its `content` and `destination`.
 */
export async function reviewDeliveries(tx, deliveries) {
  const recipients = await readRecipients(tx, uniq(deliveries.map(recipientIdOf)));
  const contents = await readContents(tx, distinct(deliveries, 'pushId'), recipients);
  const stopped = [];
  const ready = [];
  for (const delivery of deliveries) {
    const { preferences, allDestinations } = recipients[recipientIdOf(delivery)];
    const destination = allDestinations.find(({ id }) => id === delivery.destinationId);
    const content = contents[delivery.pushId];
    const quietEnd = quietUntil(preferences, tx.clock.now());
    if (!destination || !content) {
      stopped.push([delivery, { state: 'dropped', dueAt: null }]);
    } else if (destination.parkedAt && content.kind !== 'test') {
      stopped.push([delivery, whileParked({ ...delivery, content }, destination.lastError)]);
    } else if (destination.pausedUntil > tx.clock.now()) {
      stopped.push([delivery, { state: 'waiting', dueAt: destination.pausedUntil }]);
    } else if (quietEnd && !breaksQuiet(content)) {
      stopped.push([delivery, { state: 'held', dueAt: quietEnd, attempts: 0 }]);
    } else {
      ready.push({ ...delivery, content, destination });
    }
  }
  const [endings, pushes] = partition(ready, isEnding);
  const ended = await reviewEndings(tx, endings);
  await changeDeliveries(tx, [...stopped, ...ended.stopped]);
  return [...pushes, ...ended.ready];
}
