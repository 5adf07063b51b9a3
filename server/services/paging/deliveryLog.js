import { groupBy } from 'es-toolkit/array';
import { reasonToSkip } from '../../../rules/pushPlan.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { distinct } from '../delivery/outbox.js';
import { readRecipients } from '../delivery/recipients.js';
import { readAlertSubjects } from '../delivery/subjects.js';

const ENDED_UNSENT = ['failed', 'dropped'];

/** A page as it stands now. The outbox itself looks at a waiting page only when it is due. */
function standingOf(page, deliveries, skip) {
  const { state, reason, dueAt } = page;
  if (state === 'sent') return { state, reason: null, dueAt: skip ? null : dueAt };
  if (state === 'skipped') return { state, reason, dueAt };
  if (skip) return { state: 'skipped', reason: skip, dueAt: null };
  if (state !== 'queued') return { state, reason, dueAt };
  const open = deliveries.filter((delivery) => !ENDED_UNSENT.includes(delivery.state));
  if (open.length === 0) return { state: 'failed', reason: null, dueAt: null };
  return open.every((delivery) => delivery.state === 'held')
    ? { state: 'held', reason: 'quiet', dueAt: open[0].dueAt }
    : { state: 'waiting', reason: 'not_taken', dueAt: null };
}

/** An alert in a flood has the flood's pages, with a cause of its own. */
async function readPages({ db }, alertId) {
  const { floodId, ...ownCause } =
    (await db
      .selectFrom('push_flood_alerts')
      .select(['floodId', 'causeAt', 'wasAcknowledged'])
      .where('alertId', '=', alertId)
      .executeTakeFirst()) ?? {};
  const pages = await db
    .selectFrom('push_pages')
    .innerJoin('users', 'users.id', 'push_pages.userId')
    .selectAll('push_pages')
    .select('users.displayName')
    .where('alertId', '=', floodId ?? alertId)
    .execute();
  return pages.map((page) => ({ ...page, ...ownCause, isOfFlood: Boolean(floodId) }));
}

/** A flood's push leaves out the alerts that were dealt with before it. */
const wasLeftOut = (page, { actedAt }) =>
  page.isOfFlood && page.remindersSent === 0 && actedAt > page.causeAt && actedAt < page.sentAt;

/** For each member, what became of an alert's latest cause, and of their last push on each destination. */
export async function readDeliveryLog(ctx, alertId) {
  const { db } = ctx;
  const pages = await readPages(ctx, alertId);
  const deliveries = db
    .selectFrom('push_deliveries')
    .leftJoin('push_destinations', 'push_destinations.id', 'push_deliveries.destinationId')
    .leftJoin('sessions', 'sessions.id', 'push_destinations.sessionId')
    .selectAll('push_deliveries')
    .select(['push_destinations.kind', 'sessions.deviceName'])
    .orderBy('push_destinations.createdAt')
    .orderBy('push_deliveries.destinationId');
  const byPush = groupBy(
    await rowsWhereIn(deliveries, 'pushId', distinct(pages, 'pushId')),
    ({ pushId }) => pushId,
  );
  const recipients = await readRecipients(ctx, distinct(pages, 'userId'));
  const alert = (await readAlertSubjects(ctx, [alertId]))[alertId];
  return pages
    .map((page) => {
      const own = byPush[page.pushId] ?? [];
      const skip = reasonToSkip(recipients[page.userId], { ...page, alert });
      if (skip && wasLeftOut(page, alert)) {
        return {
          ...page,
          state: 'skipped',
          reason: skip,
          dueAt: null,
          sentAt: null,
          deliveries: [],
        };
      }
      return { ...page, ...standingOf(page, own, skip), deliveries: own };
    })
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}
