import { FORMER_MEMBER } from '../../../rules/permissions.js';
import { PUSH } from '../../../rules/push.js';
import { severityRank } from '../../../rules/severity.js';
import { cut, oneLine, plural } from '../../../rules/text.js';

/** The kinds of push that announce pages, and count against a member's allowance. */
export const ALERT_KINDS = ['alert', 'reminder', 'summary'];

const NAMED_IN_SUMMARY = 5;
const BYTES_PER_ID = 39;

const CAUSES = {
  new: 'New alert',
  regression: 'Came back after it was resolved',
  rise: 'Severity rose',
  unmute: 'Kept happening while muted',
  still_failing: 'Still failing after it was resolved',
};
const SUMMARY_ENDINGS = { quiet: ' from your quiet hours', missed: ' that you missed' };
const NOTICES = { mention: 'mentioned you', assignment: 'assigned this to you' };

const short = (text, length) => cut(oneLine(text), length);
const labelOf = ({ severity }) => `[${severity[0].toUpperCase()}${severity.slice(1)}]`;
const placeOf = (alert) => `${short(alert.projectName, 24)} · ${short(alert.environment, 20)}`;

function aboutOneAlert({ alert, cause, remindersSent }) {
  const why =
    remindersSent > 0
      ? `Reminder ${remindersSent} of ${PUSH.reminders}: nobody has responded`
      : CAUSES[cause];
  return {
    kind: remindersSent > 0 ? 'reminder' : 'alert',
    title: `${labelOf(alert)} ${short(alert.title, 120)}`,
    body: `${placeOf(alert)}\n${why}`,
    path: `alerts/${alert.id}`,
  };
}

function aboutManyAlerts(alerts, bundle) {
  const lines = alerts
    .slice(0, NAMED_IN_SUMMARY)
    .map((alert) => `${labelOf(alert)} ${short(alert.title, 60)} (${placeOf(alert)})`);
  const unnamed = alerts.length - lines.length;
  if (unnamed > 0) lines.push(`and ${unnamed.toLocaleString('en')} more`);
  return {
    kind: 'summary',
    title: `${labelOf(alerts[0])} ${plural(alerts.length, 'alert')}${SUMMARY_ENDINGS[bundle] ?? ''}`,
    body: lines.join('\n'),
    path: `workspaces/${alerts[0].workspaceId}/alerts`,
  };
}

function aboutPages({ pages, bundle }) {
  const alerts = pages
    .map(({ alert }) => alert)
    .sort(
      (a, b) =>
        severityRank(b.severity) - severityRank(a.severity) || a.escalatedAt - b.escalatedAt,
    );
  return {
    ...(alerts.length === 1 ? aboutOneAlert(pages[0]) : aboutManyAlerts(alerts, bundle)),
    severity: alerts[0].severity,
    alertIds: alerts.map(({ id }) => id),
  };
}

const aboutNotice = ({ kind, itemId, subject, actorName = FORMER_MEMBER }) => ({
  kind: 'mention',
  title: short(subject.title, 120),
  body: `${actorName} ${NOTICES[kind]} in ${subject.projectName}`,
  path: `${itemId ? 'items' : 'alerts'}/${subject.id}`,
});

const WORDINGS = {
  ...Object.fromEntries(ALERT_KINDS.map((kind) => [kind, aboutPages])),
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
    ...words,
    count: alertIds.length,
    alertIds: [],
    workspaceId: content.workspaceId,
    url: `${publicUrl}/app/${path}`,
  };
  const room = PUSH.maxBytes - Buffer.byteLength(JSON.stringify(message));
  return { ...message, alertIds: alertIds.slice(0, Math.floor(room / BYTES_PER_ID)) };
}
