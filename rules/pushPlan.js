import { PUSH } from './push.js';
import { quietUntil } from './quietHours.js';
import { isWorse } from './severity.js';
import { foldCase } from './text.js';
import { SECOND } from './time.js';

// A page is what one member is owed about one alert:
// `{alert, cause, causeAt, wasAcknowledged, state, reason, sentAt, remindersSent, isInFlight}`.
// The page of a project's first critical alert in a minute also has `isFirstCritical`.
// A member is `{preferences, optOuts, isReachable, recentPushes}`.

const isCritical = ({ alert }) => alert.severity === 'critical';
const isReminder = ({ state }) => state === 'sent';

/** Whether a page moves on through a rota when nobody answers, and is given to a new channel. */
export const isUrgent = (page) =>
  isCritical(page) || page.cause === 'spike' || Boolean(page.alert.spikingSince);

export const hasOptedOut = ({ optOuts }, { workspaceId, projectId, environment }) =>
  optOuts.some((optOut) =>
    optOut.projectId
      ? optOut.projectId === projectId
      : optOut.workspaceId === workspaceId &&
        foldCase(optOut.environment) === foldCase(environment),
  );

/** Why a member's own rules keep an alert from them. Null if they do not. */
export function reasonToLeaveOut(member, alert) {
  if (isWorse(member.preferences.minSeverity, alert.severity)) return 'below_minimum';
  return hasOptedOut(member, alert) ? 'opted_out' : null;
}

/** Why nobody is to be told of a page any longer. Null while it is unanswered. */
export function reasonItIsOver({ alert, causeAt, wasAcknowledged }) {
  if (!alert || alert.isRetired) return 'archived';
  if (['muted', 'resolved'].includes(alert.status)) return alert.status;
  const actedSince = alert.actedAt !== null && alert.actedAt > causeAt;
  if (alert.status === 'open') return actedSince ? 'muted' : null;
  return actedSince || !wasAcknowledged ? 'acknowledged' : null;
}

/** Why this member is not, or no longer, to be told of a page. Null if they are. */
export function reasonToSkip(member, page) {
  const over = reasonItIsOver(page);
  return over === 'archived' ? over : (reasonToLeaveOut(member, page.alert) ?? over);
}

function deservesReminder({ preferences }, page, remindersSent) {
  // The end of a mute is a cause, but muting a critical alert was acting on it.
  const wasMutedAsCritical =
    page.cause === 'unmute' && page.alert.actedAt >= page.alert.escalatedAt;
  return (
    preferences.reminders &&
    isCritical(page) &&
    !wasMutedAsCritical &&
    remindersSent < PUSH.reminders
  );
}

/** What keeps a page from going now, as changes to it. Null if nothing does. */
function obstacleTo(member, page, now, quietEnd) {
  const skip = reasonToSkip(member, page) ?? (member.isReachable ? null : 'no_destination');
  if (isReminder(page)) {
    const isOver = skip || !deservesReminder(member, page, page.remindersSent);
    return isOver ? { reason: null, dueAt: null } : null;
  }
  // Whether the window has begun depends on how the attempt that is under way ends.
  const awaitAttempt = { state: 'waiting', reason: 'in_flight', dueAt: now + SECOND };
  if (skip) return page.isInFlight ? awaitAttempt : { state: 'skipped', reason: skip, dueAt: null };
  if (quietEnd && !isCritical(page)) return { state: 'held', reason: 'quiet', dueAt: quietEnd };
  if (page.sentAt !== null && now < page.sentAt + PUSH.window) {
    return { state: 'waiting', reason: 'window', dueAt: page.sentAt + PUSH.window };
  }
  return page.isInFlight ? awaitAttempt : null;
}

function byWorkspace(pages) {
  const ids = [...new Set(pages.map(({ alert }) => alert.workspaceId))];
  return ids.map((id) => pages.filter(({ alert }) => alert.workspaceId === id));
}

const bundled = (bundle, pages) =>
  byWorkspace(pages).map((group) => ({ kind: 'summary', bundle, pages: group }));

const alone = (page) => ({
  kind: isReminder(page) ? 'reminder' : 'alert',
  bundle: null,
  pages: [page],
});

/** Splits pages that share an allowance into pushes for now and `later` ones for a summary. */
function withinAllowance(pages, recentPushes, now) {
  const recent = recentPushes.filter(({ createdAt }) => createdAt > now - PUSH.stormPeriod);
  const summary = recent.find(({ bundle }) => bundle === 'storm');
  if (summary) return { pushes: [], later: pages, dueAt: summary.createdAt + PUSH.stormPeriod };
  if (pages.some(({ reason }) => reason === 'storm')) {
    return { pushes: bundled('storm', pages), later: [] };
  }
  const room = Math.max(0, PUSH.stormAllowance - recent.length);
  return {
    pushes: pages.slice(0, room).map(alone),
    later: pages.slice(room),
    dueAt: Math.min(now, ...recent.map(({ createdAt }) => createdAt)) + PUSH.stormPeriod,
  };
}

/**
 * Who gets what and when, for one member and their pages that are new or due. Returns the `pushes`
 * to send now, most urgent first, as `{kind, bundle, critical, pages}`, and `changes`, a map from
 * every page to what becomes of it.
 */
export function planPushes(member, pages, now) {
  const quietEnd = quietUntil(member.preferences, now);
  const changes = new Map(pages.map((page) => [page, obstacleTo(member, page, now, quietEnd)]));
  const ready = pages.filter((page) => !changes.get(page));

  const pushes = [true, false].flatMap((critical) => {
    const own = ready.filter((page) => isCritical(page) === critical);
    // These go by name even when a storm has used up the allowance.
    const firsts = own.filter(({ isFirstCritical }) => isFirstCritical).map(alone);
    const allowed = withinAllowance(
      own.filter(({ state, isFirstCritical }) => state !== 'held' && !isFirstCritical),
      [
        ...member.recentPushes.filter((push) => Boolean(push.critical) === critical),
        ...firsts.map(() => ({ createdAt: now })),
      ],
      now,
    );
    for (const page of allowed.later) {
      const state = isReminder(page) ? 'sent' : 'waiting';
      changes.set(page, { state, reason: 'storm', dueAt: allowed.dueAt });
    }
    const catchUp = own.filter(({ state }) => state === 'held');
    return [...firsts, ...bundled('quiet', catchUp), ...allowed.pushes].map((push) => ({
      ...push,
      critical,
    }));
  });

  for (const page of pushes.flatMap((push) => push.pages)) {
    const remindersSent = page.remindersSent + Number(isReminder(page));
    const remindsAgain = Number(deservesReminder(member, page, remindersSent));
    changes.set(page, { state: 'queued', reason: null, dueAt: null, remindersSent, remindsAgain });
  }
  return { pushes, changes };
}

/** The pause after a failed try grows with the push's age. Null once it is time to give up. */
export function nextTryAt(createdAt, now) {
  const { first, longest, giveUpAfter } = PUSH.retry;
  const age = now - createdAt;
  return age >= giveUpAfter ? null : now + Math.min(longest, Math.max(first, Math.round(age / 4)));
}
