import { randomUUID } from 'node:crypto';
import { groupBy, keyBy, uniqBy } from 'es-toolkit/array';
import { INGEST } from '../../../rules/limits.js';
import { PUSH } from '../../../rules/push.js';
import { planPushes } from '../../../rules/pushPlan.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { addPushes, announceLogChange, distinct, readPushesInFlight } from '../delivery/outbox.js';
import { readRecipients } from '../delivery/recipients.js';
import { readAlertSubjects } from '../delivery/subjects.js';
import { ALERT_KINDS } from '../delivery/wording.js';
import { chooseAudience } from './audience.js';
import { takeCauses } from './causes.js';
import { escalateDue } from './escalating.js';
import { channelsWithNews, planFeeds } from './feeds.js';
import { closeFloods, foldFloods } from './floods.js';
import { handOverDue } from './handovers.js';
import { savePages } from './savePages.js';

// These bound how long one transaction keeps ingest, and the next critical alert, waiting.
// It takes turns with ingest, so with smaller batches it would fall ever further behind a flood.
const ALERTS_PER_BATCH = INGEST.batchEvents;
const MEMBERS_PER_BATCH = 2;

const keyOf = ({ alertId, userId }) => alertId + userId;
const byUser = (rows) => groupBy(rows, ({ userId }) => userId);
const allPages = ({ db }) => db.selectFrom('push_pages').selectAll();

/** A page for each `{cause, userId}`. Past pushes carry over from an earlier page. */
async function pagesFor(tx, audience) {
  const causes = audience.map(({ cause }) => cause);
  const earlierIds = [...distinct(causes, 'alertId'), ...distinct(causes, 'follows')];
  const earlier = keyBy(await rowsWhereIn(allPages(tx), 'alertId', earlierIds), keyOf);
  return audience.map(({ cause, userId }) => {
    const { alertId, workspaceId, projectId, wasAcknowledged, isFirstCritical, follows } = cause;
    const { pushId = null, sentAt = null } =
      earlier[keyOf({ alertId, userId })] ?? earlier[keyOf({ alertId: follows, userId })] ?? {};
    return {
      alertId,
      userId,
      workspaceId,
      projectId,
      cause: cause.cause,
      causeAt: cause.at,
      wasAcknowledged,
      isFirstCritical,
      state: 'waiting',
      reason: null,
      dueAt: null,
      pushId,
      sentAt,
      remindersSent: 0,
      remindsAgain: 0,
    };
  });
}

/** All due pages of `userIds` and of a few more members, so that each one's summary is whole. */
async function duePages(tx, userIds, now) {
  const due = tx.db.selectFrom('push_pages').where('dueAt', '<=', now);
  const more = await due.select('userId').distinct().limit(MEMBERS_PER_BATCH).execute();
  if (more.length === 0) return [];
  const members = [...userIds, ...distinct(more, 'userId')];
  const pages = await rowsWhereIn(due.selectAll(), 'userId', members);
  return pages.sort((a, b) => a.causeAt - b.causeAt);
}

/** Some of each kind of work, so that a flood of one kind keeps no other waiting. */
async function nextBatch(tx, now) {
  const take = (critical) => takeCauses(tx, { critical, limit: ALERTS_PER_BATCH });
  const causes = [...(await take(true)), ...(await take(false))];
  const others = (await handOverDue(tx)) + (await planFeeds(tx));
  const chosen = await chooseAudience(tx, await foldFloods(tx, causes));
  const escalated = await escalateDue(tx);
  const fresh = await pagesFor(tx, [...chosen, ...escalated.audience]);
  const due = await duePages(tx, distinct(fresh, 'userId'), now);
  // A newer cause replaces the page of an older one.
  return {
    size: causes.length + others + escalated.looked,
    pages: uniqBy([...fresh, ...due], keyOf),
  };
}

const readRecentPushes = ({ db }, userIds, now) =>
  rowsWhereIn(
    db
      .selectFrom('pushes')
      .select(['userId', 'bundle', 'critical', 'createdAt'])
      .where('createdAt', '>', now - PUSH.stormPeriod)
      .where('kind', 'in', ALERT_KINDS),
    'userId',
    userIds,
  );

/** Queries of which one finds a row whenever `planBatch` has something to do. */
export function workToPlan(ctx) {
  const { db, clock } = ctx;
  const due = (table, time) => db.selectFrom(table).select(time).where(time, '<=', clock.now());
  return [
    db.selectFrom('push_causes').select('at'),
    due('push_pages', 'dueAt'),
    due('escalations', 'checkAt'),
    due('rotas', 'checkAt'),
    channelsWithNews(ctx),
  ];
}

/** Decides on one batch of causes and pages, with the outbox locked. Resolves to its size. */
export async function planBatch(tx) {
  const now = tx.clock.now();
  const { size, pages } = await nextBatch(tx, now);
  if (pages.length === 0) return size;
  const userIds = distinct(pages, 'userId');
  const alerts = await readAlertSubjects(tx, distinct(pages, 'alertId'));
  const recipients = await readRecipients(tx, userIds);
  const recentPushes = byUser(await readRecentPushes(tx, userIds, now));
  const inFlight = await readPushesInFlight(tx, now);
  for (const page of pages) {
    page.alert = alerts[page.alertId];
    page.isInFlight = inFlight.has(page.pushId);
  }

  const newPushes = [];
  for (const [userId, own] of Object.entries(byUser(pages))) {
    const recipient = recipients[userId];
    const member = { ...recipient, recentPushes: recentPushes[userId] ?? [] };
    const { pushes, changes } = planPushes(member, own, now);
    for (const { pages: named, ...push } of pushes) {
      const id = randomUUID();
      const { workspaceId } = named[0];
      newPushes.push({ ...push, id, userId, workspaceId, destinations: recipient.destinations });
      for (const page of named) page.pushId = id;
    }
    for (const [page, change] of changes) Object.assign(page, change);
  }
  await savePages(tx, pages);
  await closeFloods(tx, pages);
  // The plan's own time, so that all of a storm's pages come due together, in one summary.
  await addPushes(tx, newPushes, now);
  announceLogChange(tx, pages);
  return Math.max(size, pages.length);
}
