import { randomUUID } from 'node:crypto';
import { groupBy, keyBy } from 'es-toolkit/array';
import { PUSH } from '../../../rules/push.js';
import { planPushes } from '../../../rules/pushPlan.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { addPushes, announceLogChange, distinct, readPushesInFlight } from '../delivery/outbox.js';
import { readRecipients } from '../delivery/recipients.js';
import { readAlertSubjects } from '../delivery/subjects.js';
import { ALERT_KINDS } from '../delivery/wording.js';
import { chooseAudience } from './audience.js';
import { takeCauses } from './causes.js';
import { savePages } from './savePages.js';

// These bound how long one transaction keeps ingest, and the next critical alert, waiting.
const ALERTS_PER_BATCH = 50;
const MEMBERS_PER_BATCH = 2;

const keyOf = ({ alertId, userId }) => alertId + userId;
const byUser = (rows) => groupBy(rows, ({ userId }) => userId);
const allPages = ({ db }) => db.selectFrom('push_pages').selectAll();

/** A page for each of the causes' audience. Past pushes carry over from an earlier page. */
async function pagesCausedBy(tx, causes) {
  const audience = await chooseAudience(tx, causes);
  const stored = await rowsWhereIn(allPages(tx), 'alertId', distinct(causes, 'alertId'));
  const earlier = keyBy(stored, keyOf);
  return audience.map(
    ({ cause: { alertId, workspaceId, projectId, cause, at, wasAcknowledged }, userId }) => {
      const { pushId = null, sentAt = null } = earlier[keyOf({ alertId, userId })] ?? {};
      return {
        alertId,
        userId,
        workspaceId,
        projectId,
        cause,
        causeAt: at,
        wasAcknowledged,
        state: 'waiting',
        reason: null,
        dueAt: null,
        pushId,
        sentAt,
        remindersSent: 0,
        remindsAgain: 0,
      };
    },
  );
}

/** All due pages of a few members, so that each one's summary is whole. */
async function duePages(tx, now) {
  const due = tx.db.selectFrom('push_pages').where('dueAt', '<=', now);
  const members = due.select('userId').distinct().limit(MEMBERS_PER_BATCH);
  const pages = await due.selectAll().where('userId', 'in', members).execute();
  return pages.sort((a, b) => a.causeAt - b.causeAt);
}

/** Critical causes come first, then what has waited, then other causes. Null when none is left. */
async function nextPages(tx, now) {
  const take = (critical) => takeCauses(tx, { critical, limit: ALERTS_PER_BATCH });
  const urgent = await take(true);
  if (urgent.length > 0) return pagesCausedBy(tx, urgent);
  const due = await duePages(tx, now);
  if (due.length > 0) return due;
  const others = await take(false);
  return others.length > 0 ? pagesCausedBy(tx, others) : null;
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

/** Decides on one batch of pages, with the outbox locked. Resolves to their number. */
export async function planBatch(tx) {
  const now = tx.clock.now();
  const pages = await nextPages(tx, now);
  if (!pages) return 0;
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
  // The plan's own time, so that all of a storm's pages come due together, in one summary.
  await addPushes(tx, newPushes, now);
  announceLogChange(tx, pages);
  return pages.length;
}
