import { reachOf } from '../../../../rules/push';
import { quietUntil } from '../../../../rules/quietHours';
import { DESTINATION_LOOKS, REACH_LOOKS } from '../../config/pushLooks';
import { useNow } from '../../hooks/ui/useNow';
import { formatTime } from '../../utils/format';
import { Notice } from '../common/Notice';

const WHAT = {
  info: 'All alerts',
  warning: 'Warnings and worse',
  error: 'Errors and critical alerts',
  critical: 'Only critical alerts',
};

function describeReach(reach, { preferences, destinations, now }) {
  if (reach === 'never') {
    return destinations.length === 0
      ? 'Nothing can reach you now: allow notifications on a device, or add a channel.'
      : 'Nothing can reach you now: none of your channels and devices is working.';
  }
  const quietEnd = preferences.minSeverity !== 'critical' && quietUntil(preferences, now);
  const what = quietEnd
    ? `Until ${formatTime(quietEnd)}, only critical alerts`
    : WHAT[preferences.minSeverity];
  if (reach === 'whileOpen') {
    return `${what} reach you at once while Watchpost is open, but a locked phone needs a channel.`;
  }
  const labels = destinations
    .filter(({ kind, status }) => kind !== 'device' && status === 'ready')
    .map(({ kind }) => DESTINATION_LOOKS[kind].label.toLowerCase());
  return `${what} reach you by ${[...new Set(labels)].join(' and ')}, even with Watchpost closed.`;
}

/** One plain sentence on what can reach this member now. */
export function ReachSummary({ preferences, destinations, onAddChannel }) {
  const now = useNow();
  const reach = reachOf(destinations);
  const action = reach === 'never' && { label: 'Set up a channel', onPress: onAddChannel };
  return (
    <Notice {...REACH_LOOKS[reach]} action={action}>
      {describeReach(reach, { preferences, destinations, now })}
    </Notice>
  );
}
