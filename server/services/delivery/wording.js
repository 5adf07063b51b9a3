import { impactText } from '../../../rules/impact.js';
import { FORMER_MEMBER } from '../../../rules/permissions.js';
import { PUSH } from '../../../rules/push.js';
import { severityRank } from '../../../rules/severity.js';
import { wordEnding } from './endingNews.js';
import { spikeFigures } from '../../../rules/spikes.js';
import { wordFeed } from './feedNews.js';
import { wordHandover } from './handoverNews.js';
import { wordParked } from './parking.js';
import { countOf, labelOf, placeOf, short, wordSummary } from './summaryWording.js';

/** The kinds of push that announce pages, and count against a member's allowance. */
export const ALERT_KINDS = ['alert', 'reminder', 'summary'];

const BYTES_PER_ID = 39;

const CAUSES = {
  new: 'New alert',
  regression: 'Came back after it was resolved',
  rise: 'Severity rose',
  unmute: 'Kept happening while muted',
  escalation: 'Nobody has responded, so it has come to you',
  still_failing: 'Still failing after it was resolved',
  relapse: 'Failing again after it recovered',
  spike: 'Spiking',
};
const NOTICES = {
  mention: 'mentioned you',
  assignment: 'assigned this to you',
  several: 'assigned this and other alerts to you',
};

function wordCause(cause, alert) {
  const spike = alert.spikeCount ? `${CAUSES.spike}: ${spikeFigures(alert)}` : CAUSES.spike;
  if (cause === 'escalation' && alert.spikingSince) return `${spike}\n${CAUSES.escalation}`;
  return cause === 'spike' ? spike : CAUSES[cause];
}

function aboutOneAlert({ alert, cause, remindersSent }) {
  const why =
    remindersSent > 0
      ? `Reminder ${remindersSent} of ${PUSH.reminders}: nobody has responded`
      : wordCause(cause, alert);
  return {
    kind: remindersSent > 0 ? 'reminder' : 'alert',
    title: `${labelOf(alert)} ${short(alert.title, 120)}`,
    body: [placeOf(alert), impactText(alert), why, alert.afterDeploy].filter(Boolean).join('\n'),
    path: `alerts/${alert.id}`,
  };
}

function aboutPages({ pages, bundle }) {
  const alerts = pages
    .map(({ alert }) => alert)
    .sort(
      (a, b) =>
        severityRank(b.severity) - severityRank(a.severity) || a.escalatedAt - b.escalatedAt,
    );
  const count = countOf(alerts);
  return {
    ...(count === 1 ? aboutOneAlert(pages[0]) : wordSummary(alerts, bundle)),
    severity: alerts[0].severity,
    count,
    alertIds: alerts.flatMap(({ id, alertIds = [id] }) => alertIds),
  };
}

const aboutNotice = ({ kind, bundle, itemId, subject, actorName = FORMER_MEMBER }) => ({
  kind: 'mention',
  title: short(subject.title, 120),
  body: `${actorName} ${NOTICES[bundle ?? kind]} in ${subject.projectName}`,
  path: `${itemId ? 'items' : 'alerts'}/${subject.id}`,
});

const WORDINGS = {
  ...Object.fromEntries(ALERT_KINDS.map((kind) => [kind, aboutPages])),
  handover: wordHandover,
  feed: wordFeed,
  ending: wordEnding,
  parked: wordParked,
  mention: aboutNotice,
  assignment: aboutNotice,
  test: () => ({
    kind: 'test',
    title: 'Test push from Watchpost',
    body: 'Alerts will reach you here.',
    path: 'settings/notifications',
  }),
  confirmation: (_content, { secret }) => ({
    kind: 'confirmation',
    title: 'Confirm this address for Watchpost alerts',
    body: `Enter the code ${secret} in Watchpost, under Settings and Notifications.\nIf you did not ask for alerts, ignore this message: none will come.`,
    path: 'settings/notifications',
  }),
};

/** The message for a push's `content`, within the size limit. It never holds a stack. */
export function wordPush({ id, content, destination, publicUrl }) {
  const { path, alertIds = [], ...words } = WORDINGS[content.kind](content, destination);
  const message = {
    id,
    severity: 'info',
    count: 0,
    ...words,
    alertIds: [],
    workspaceId: content.workspaceId,
    url: `${publicUrl}/app/${path}`,
  };
  const room = PUSH.maxBytes - Buffer.byteLength(JSON.stringify(message));
  return { ...message, alertIds: alertIds.slice(0, Math.floor(room / BYTES_PER_ID)) };
}
