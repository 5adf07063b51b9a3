import { FORMER_MEMBER } from '../../../../rules/permissions';
import { spikeFigures } from '../../../../rules/spikes';
import { plural } from '../../../../rules/text';
import {
  ALERT_ACTION_LOOKS,
  ALERT_STATUS_LOOKS,
  MUTE_END_LOOKS,
  NOVELTY_LOOKS,
  SEVERITY_LOOKS,
} from '../../config/alertLooks';
import { shortRelease } from '../../utils/alertFacts';

const inRelease = (release) => (release ? ` in ${shortRelease(release)}` : '');
const plain = (icon, text) => ({ icon, tone: 'grey', text });

function recovery({ stillMuted, afterMute }) {
  if (stillMuted) return 'Recovered, and resolves when the mute ends';
  return afterMute ? 'Resolved, since it recovered during the mute' : 'Recovered, so resolved';
}

function assignment({ who, actorId, assigneeId, nameOf }) {
  if (!assigneeId) return `${who} removed the assignee`;
  return assigneeId === actorId ? `${who} took it` : `${who} assigned it to ${nameOf(assigneeId)}`;
}

const spike = (figures) => ({ ...NOVELTY_LOOKS.spiking, text: `Spiked: ${spikeFigures(figures)}` });

// An event or a member can cause "new", "regression" and "rise", so they ask for `actorId`.
const WORDINGS = {
  new: ({ who, actorId, severity, release, isFromExtension }) => ({
    ...SEVERITY_LOOKS[severity],
    body: isFromExtension && 'Muted until it spikes, since it comes from a browser extension.',
    text: actorId
      ? `${who} raised it as ${severity}`
      : `Opened as ${severity}${inRelease(release)}`,
  }),
  regression: ({ who, actorId, severity, from, release, predatesResolve, afterRecovery }) => ({
    ...NOVELTY_LOOKS.regressed,
    text:
      (actorId
        ? `${who} raised it again`
        : `${afterRecovery ? 'Failed again' : 'Came back'}${inRelease(release)}`) +
      (severity === from ? '' : `, now ${severity}`),
    body: predatesResolve && 'The event predates the resolve, so it may only have arrived late.',
  }),
  rise: ({ who, actorId, severity, from, release }) => ({
    ...SEVERITY_LOOKS[severity],
    icon: 'arrow-up',
    text: `${actorId ? `${who} raised it` : 'Rose'} from ${from} to ${severity}${inRelease(release)}`,
  }),
  still_failing: () => ({
    ...NOVELTY_LOOKS.regressed,
    text: 'Reopened, since the source still reports failure',
  }),
  spike,
  quiet_spike: spike,
  own_code: () => plain('notifications', 'Unmuted, since it also comes from your own code'),
  recovered: (details) => ({ icon: 'pulse', tone: 'green', text: recovery(details) }),
  mute_expired: ({ hadEvents }) =>
    plain('notifications', `The mute ran out${hadEvents ? ', and events came meanwhile' : ''}`),
  acknowledged: ({ who }) => ({
    ...ALERT_STATUS_LOOKS.acknowledged,
    text: `${who} acknowledged it`,
  }),
  resolved: ({ who, inNextRelease }) => ({
    ...ALERT_STATUS_LOOKS.resolved,
    text: `${who} resolved it${inNextRelease ? ' in the next release' : ''}`,
  }),
  muted: ({ who, hours, until }) => ({
    ...ALERT_STATUS_LOOKS.muted,
    text: `${who} muted it ${MUTE_END_LOOKS[until]?.label.toLowerCase() ?? `for ${plural(hours, 'hour')}`}`,
  }),
  unmuted: ({ who, byRaising }) => ({
    ...ALERT_ACTION_LOOKS.unmute,
    text: byRaising ? `${who} raised it again, which ended the mute` : `${who} unmuted it`,
  }),
  reopened: ({ who }) => ({ ...ALERT_ACTION_LOOKS.reopen, text: `${who} reopened it` }),
  lowered: ({ who, from, severity }) =>
    plain('arrow-down', `${who} lowered it from ${from} to ${severity}`),
  retitled: ({ who }) => plain('create', `${who} changed the title`),
  assigned: (details) => plain('person', assignment(details)),
  linked: ({ who }) => plain('bug', `${who} created a bug from it`),
  unlinked: ({ who }) => plain('bug-outline', `${who} deleted its bug`),
  merged: ({ who, actorId, count, titles }) => ({
    ...plain(
      'git-merge',
      `${actorId ? who : 'A late source map'} merged ${plural(count, 'alert')} into it`,
    ),
    body: titles.join('\n') + (count > titles.length ? '\n…' : ''),
  }),
  split: ({ who, title }) => ({ ...plain('git-branch', `${who} split a part off`), body: title }),
  note: ({ who, body }) => ({ ...plain('chatbubble', `${who} wrote`), body }),
};

/** An entry of an alert's history, as `Timeline` takes it. */
export function describeEntry({ id, at, kind, actorId, actorName, details, notSent }, nameOf) {
  const who = actorName ?? FORMER_MEMBER;
  // The server may be newer than the app, and know more kinds.
  const { icon, tone, text, body } =
    WORDINGS[kind]?.({ ...details, who, actorId, nameOf }) ?? plain('ellipse', 'It was changed');
  return { id, at, icon, tone, body, text: notSent ? `${text} (not sent yet)` : text };
}
