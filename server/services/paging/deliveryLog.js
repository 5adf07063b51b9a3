import { groupBy, uniqBy } from 'es-toolkit/array';
import { reasonToSkip } from '../../../rules/pushPlan.js';
import { distinct } from '../delivery/outbox.js';
import { readRecipients } from '../delivery/recipients.js';
import { readAlertSubjects } from '../delivery/subjects.js';

const EARLIER_CAUSES = 5;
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

/** By push, the deliveries of the pages' latest pushes, and of every push that named the alert alone. */
async function readPushes({ db }, alertId, pages) {
  const pushIds = distinct(pages, 'pushId');
  const rows = await db
    .selectFrom('push_deliveries')
    .leftJoin('push_destinations', 'push_destinations.id', 'push_deliveries.destinationId')
    .leftJoin('sessions', 'sessions.id', 'push_destinations.sessionId')
    .selectAll('push_deliveries')
    .select(['push_destinations.kind', 'sessions.deviceName'])
    .where((eb) =>
      eb.or([
        eb('alertId', '=', alertId),
        ...(pushIds.length ? [eb('pushId', 'in', pushIds)] : []),
      ]),
    )
    .orderBy('push_destinations.createdAt')
    .orderBy('push_deliveries.destinationId')
    .execute();
  return groupBy(rows, ({ pushId }) => pushId);
}

/** A page keeps its last push when a newer cause replaces it, and that push is not the new cause's. */
const isOfLatestCause = ({ state, causeAt }, deliveries) =>
  ['queued', 'sent'].includes(state) ||
  (state === 'skipped' &&
    deliveries.every((one) => one.state !== 'sent' && one.createdAt >= causeAt));

/** The last push of each of a member's earlier causes, newest first. A summary's cause is not kept. */
function earlierCauses(page, pushes, own) {
  const others = Object.values(pushes)
    .filter((deliveries) => deliveries !== own && deliveries[0].userId === page.userId)
    .map((deliveries) => {
      const { cause, causeAt } = deliveries.find((one) => one.cause) ?? deliveries[0];
      return { cause, causeAt, at: deliveries[0].createdAt, deliveries };
    })
    .filter(({ cause, causeAt }) => cause !== page.cause || causeAt !== page.causeAt)
    .sort((a, b) => b.at - a.at);
  return uniqBy(others, ({ cause, causeAt }) => `${cause} ${causeAt}`).slice(0, EARLIER_CAUSES);
}

/** For each member, what became of an alert's latest cause on each destination, and of earlier ones. */
export async function readDeliveryLog(ctx, alertId) {
  const pages = await readPages(ctx, alertId);
  const pushes = await readPushes(ctx, alertId, pages);
  const recipients = await readRecipients(ctx, distinct(pages, 'userId'));
  const alert = (await readAlertSubjects(ctx, [alertId]))[alertId];
  return pages
    .map((page) => {
      const skip = reasonToSkip(recipients[page.userId], { ...page, alert });
      if (skip && wasLeftOut(page, alert)) {
        const unsent = { state: 'skipped', reason: skip, dueAt: null, sentAt: null };
        return { ...page, ...unsent, deliveries: [], earlier: [] };
      }
      const last = pushes[page.pushId] ?? [];
      const own = isOfLatestCause(page, last) ? last : [];
      const earlier = earlierCauses(page, pushes, own);
      return { ...page, ...standingOf(page, own, skip), deliveries: own, earlier };
    })
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}
