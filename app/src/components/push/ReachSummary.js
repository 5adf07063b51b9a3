import { provenReachOf, reachOf, skipsAll } from '../../../../rules/push';
import { quietUntil } from '../../../../rules/quietHours';
import { isTimeZone } from '../../../../rules/zones';
import { DESTINATION_LOOKS, REACH_LOOKS } from '../../config/pushLooks';
import { useOnCall } from '../../hooks/data/onCall';
import { useOptOuts } from '../../hooks/data/push';
import { useActiveProjects, useWorkspace } from '../../hooks/data/workspaces';
import { formatTime } from '../../utils/format';
import { Notice } from '../common/Notice';

const WHAT = {
  info: 'All alerts',
  warning: 'Warnings and worse',
  error: 'Errors and critical alerts',
  critical: 'Only critical alerts',
};

function channelNames(destinations) {
  const labels = destinations
    .filter(({ kind, status }) => kind !== 'device' && status === 'ready')
    .map(({ kind }) => DESTINATION_LOOKS[kind].label.toLowerCase());
  return [...new Set(labels)].join(' and ');
}

function whatComes(preferences, now) {
  const usual = WHAT[preferences.minSeverity];
  if (preferences.minSeverity === 'critical' || !preferences.quietStart) return usual;
  if (!isTimeZone(preferences.timeZone)) return `Outside quiet hours, ${usual.toLowerCase()}`;
  const quietEnd = quietUntil(preferences, now);
  return quietEnd ? `Until ${formatTime(quietEnd)}, only critical alerts` : usual;
}

function describeReach(reach, { preferences, destinations, now }) {
  if (reach === 'never') {
    return destinations.length === 0
      ? 'Nothing can reach you now: allow notifications on a device, or add a channel.'
      : 'Nothing can reach you now: none of your channels and devices is working.';
  }
  const what = whatComes(preferences, now);
  if (reach === 'whileOpen') {
    return `${what} reach you at once while Watchpost is open, but a locked phone needs a channel.`;
  }
  if (reach === 'untried') {
    return `${what} will be sent by ${channelNames(destinations)}, where nothing has arrived yet. Send a test push to be sure.`;
  }
  const proven = destinations.filter(({ lastSuccessAt }) => lastSuccessAt);
  return `${what} reach you by ${channelNames(proven)}, even with Watchpost closed.`;
}

function describeExceptions({ offProjects, skippedEnvironments, hasRota, name }) {
  const off = [...offProjects.map((project) => project.name), ...skippedEnvironments];
  const named =
    off.length > 3 ? `${off.slice(0, 3).join(', ')} and ${off.length - 3} more` : off.join(', ');
  return [
    off.length > 0 && `Nothing comes from ${named}, which you switched off.`,
    hasRota && `In ${name}, the rota decides when you are paged.`,
  ];
}

/** What can reach this member now, in plain sentences. */
export function ReachSummary({ preferences, destinations, onAddChannel }) {
  const { data: onCall, now } = useOnCall();
  const { skippedProjectIds = [], skippedEnvironments = [] } = useOptOuts().data ?? {};
  const projects = useActiveProjects().data ?? [];
  const name = useWorkspace()?.name;
  const projectIds = projects.map(({ id }) => id);
  if (reachOf(destinations) !== 'never' && skipsAll(projectIds, skippedProjectIds)) {
    return (
      <Notice {...REACH_LOOKS.never}>
        No alert of {name} reaches you: every project is switched off below.
      </Notice>
    );
  }
  const reach = provenReachOf(destinations);
  const action = reach === 'never' && { label: 'Set up a channel', onPress: onAddChannel };
  const exceptions = describeExceptions({
    offProjects: projects.filter(({ id }) => skippedProjectIds.includes(id)),
    skippedEnvironments,
    hasRota: Boolean(onCall?.rota),
    name,
  });
  const sentences = [
    describeReach(reach, { preferences, destinations, now }),
    ...(reach === 'never' ? [] : exceptions),
  ];
  return (
    <Notice {...REACH_LOOKS[reach]} action={action}>
      {sentences.filter(Boolean).join(' ')}
    </Notice>
  );
}
