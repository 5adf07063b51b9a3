import { PUSH } from '../../../../rules/push';
import { plural } from '../../../../rules/text';
import { DESTINATION_LOOKS } from '../../config/pushLooks';
import { formatMoment } from '../../utils/format';

const CAUSES = {
  new: 'New alert',
  regression: 'Came back',
  relapse: 'Failing again',
  rise: 'Severity rose',
  spike: 'Spiked',
  unmute: 'Mute ended',
  escalation: 'Nobody responded',
  still_failing: 'Still failing',
};

export const describeCause = ({ cause }) => CAUSES[cause] ?? 'A push';

const REASONS = {
  below_minimum: () => 'Below their minimum severity.',
  opted_out: () => 'They opted out of this project or environment.',
  no_destination: () => 'They had no device or channel.',
  archived: () => 'The project is archived.',
  acknowledged: () => 'It was acknowledged first.',
  muted: () => 'It was muted.',
  resolved: () => 'It was resolved first.',
  quiet: (until) => `In quiet hours until ${until}.`,
  window: (until) => `One push in 10 minutes: the next goes ${until}.`,
  storm: (until) => `Many alerts at once: it goes in a summary ${until}.`,
  in_flight: () => 'An earlier push is still on its way.',
  not_taken: () => 'No device or channel has taken it yet.',
};

/** Why a member was or was not told, in a sentence or two. */
export function describeEntry({ state, reason, dueAt, sentAt, remindersSent, earlier }) {
  const sentences = [
    state === 'failed' && 'No device or channel took it.',
    reason && REASONS[reason](dueAt && formatMoment(dueAt)),
    sentAt &&
      (state === 'sent' || !earlier?.length) &&
      `${state === 'sent' ? 'Told' : 'Last told'} ${formatMoment(sentAt)}.`,
    state === 'sent' && remindersSent > 0 && `Reminder ${remindersSent} of ${PUSH.reminders}.`,
    state === 'sent' && dueAt && `Next reminder ${formatMoment(dueAt)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

const OUTCOMES = {
  sent: ({ kind }) => (kind === 'device' ? 'confirmed' : 'delivered'),
  sending: () => 'sending',
  held: () => 'held for quiet hours',
  missed: ({ kind }) =>
    kind === 'device'
      ? 'no answer, so it catches up when it is back'
      : 'access refused, so it catches up when it is mended',
  dropped: () => 'no longer needed',
  waiting: ({ error, attempts }) =>
    error ? `still trying after ${plural(attempts, 'try', 'tries')}. ${error}` : 'waiting',
  failed: ({ error }) => `gave up. ${error}`,
};

export function describeDelivery(delivery) {
  const name = delivery.deviceName ?? DESTINATION_LOOKS[delivery.kind]?.label ?? 'Removed since';
  return `${name}: ${OUTCOMES[delivery.state](delivery)}`;
}
