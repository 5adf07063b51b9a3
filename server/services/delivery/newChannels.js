import { randomUUID } from 'node:crypto';
import { uniqBy } from 'es-toolkit/array';
import { PUSH } from '../../../rules/push.js';
import { isUrgent, reasonToSkip } from '../../../rules/pushPlan.js';
import { insertRows } from '../../db/insertRows.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { announceLogChange, distinct } from './outbox.js';
import { readRecipients } from './recipients.js';
import { readAlertSubjects } from './subjects.js';

const MOST_PAGES_READ = 2000;

/** A member's pages of the last day that are critical or spiking, and that nobody has answered. */
async function readUrgentPages(tx, userId) {
  const pages = await tx.db
    .selectFrom('push_pages')
    .selectAll()
    .where('userId', '=', userId)
    .where('causeAt', '>', tx.clock.now() - PUSH.retry.giveUpAfter)
    .where((eb) => eb('state', 'in', ['queued', 'sent']).or('reason', '=', 'no_destination'))
    .where(({ eb, selectFrom, exists, ref }) => {
      const alert = selectFrom('alerts').select('id').where('id', '=', ref('alertId'));
      // A flood's page has no alert of its id.
      const lesser = alert.where('severity', '<>', 'critical').where('spikingSince', 'is', null);
      return eb('cause', '=', 'spike').or(eb.not(exists(lesser)));
    })
    .orderBy('causeAt', 'desc')
    .limit(MOST_PAGES_READ)
    .execute();
  const member = (await readRecipients(tx, [userId]))[userId];
  const alerts = await readAlertSubjects(tx, distinct(pages, 'alertId'));
  return pages
    .map((page) => ({ ...page, alert: alerts[page.alertId] }))
    .filter((page) => !reasonToSkip(member, page))
    .filter(isUrgent);
}

/**
 * Gives a member's new channel what is urgent and unanswered, and its reminders, with the outbox
 * locked. A page that has had its push gets no second one: that push goes to this channel too.
 */
export async function catchUpNewChannel(tx, { userId, id: destinationId }) {
  const now = tx.clock.now();
  const pages = await readUrgentPages(tx, userId);
  const change = (some, changes) =>
    rowsWhereIn(
      tx.db.updateTable('push_pages').set(changes).where('userId', '=', userId),
      'alertId',
      distinct(some, 'alertId'),
    );
  const untold = pages.filter(({ state }) => state === 'skipped');
  await change(untold, { state: 'waiting', reason: null, dueAt: now });
  // Their reminders stopped when nothing was left to send them to.
  const unreminded = pages.filter((one) => one.state === 'sent' && one.remindsAgain && !one.dueAt);
  await change(unreminded, { dueAt: now + PUSH.window });

  const pushed = pages.filter(({ state }) => state !== 'skipped');
  const deliveries = uniqBy(pushed, ({ pushId }) => pushId).map(({ pushId, workspaceId }) => ({
    id: randomUUID(),
    pushId,
    destinationId,
    userId,
    workspaceId,
    // As after quiet hours, several become one catch-up.
    state: 'held',
    attempts: 0,
    createdAt: now,
    dueAt: now,
  }));
  await insertRows(tx.db, 'push_deliveries', deliveries);
  announceLogChange(tx, pages);
  if (pages.length > 0) tx.wake('push');
}
