import { StyleSheet } from 'react-native';
import { hasOutgrownAcknowledgement } from '../../../../rules/alerts';
import { FORMER_MEMBER } from '../../../../rules/permissions';
import { spikeFigures } from '../../../../rules/spikes';
import { ALERT_STATUS_LOOKS, MUTE_END_LOOKS } from '../../config/alertLooks';
import { useEscalation, useResponseTimes } from '../../hooks/data/onCall';
import { useIsSolo, useMemberName, useProfile } from '../../hooks/data/workspaces';
import { useNow } from '../../hooks/ui/useNow';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { describeOldEvents } from '../../utils/alertFacts';
import { formatDuration, formatMoment } from '../../utils/format';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { describePaging } from '../onCall/describeStep';

function describeStanding(alert, { nameOf, isSolo, paging }) {
  const { status, acknowledgedBy, assigneeId } = alert;
  const assigned = assigneeId && `Assigned to ${nameOf(assigneeId)}`;
  if (status === 'resolved') {
    if (!alert.inNextRelease) return { text: `Resolved ${formatMoment(alert.resolvedAt)}` };
    const more = describeOldEvents(alert) ?? 'Events from old releases will not reopen it';
    return { text: 'Resolved in next release', more };
  }
  if (status === 'muted') {
    const end = MUTE_END_LOOKS[alert.muteEnd]?.label.toLowerCase();
    return {
      text: `Muted ${end ?? `until ${formatMoment(alert.mutedUntil)}`}`,
      more: alert.muteReason === 'extension' ? 'It comes from a browser extension' : assigned,
    };
  }
  if (status === 'acknowledged') {
    const text = `Acknowledged by ${acknowledgedBy ? nameOf(acknowledgedBy) : FORMER_MEMBER}`;
    return hasOutgrownAcknowledgement(alert)
      ? { text, more: 'It has got worse since then', tone: 'amber' }
      : { text, more: assigned };
  }
  if (paging) return { ...paging, icon: 'notifications', tone: 'amber' };
  const waiting = 'Not acknowledged yet';
  if (assigned) return { text: assigned, more: waiting, icon: 'person', tone: 'amber' };
  return { text: isSolo ? waiting : 'Nobody has this yet', icon: 'hand-left', tone: 'amber' };
}

function describeTimes({ acknowledgeMs, resolveMs } = {}) {
  const parts = [
    Number.isFinite(acknowledgeMs) && `${formatDuration(acknowledgeMs)} to acknowledge`,
    Number.isFinite(resolveMs) && `${formatDuration(resolveMs)} to resolve`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Whether anyone has the alert, in one line. */
export function Standing({ alert }) {
  const { tones } = useTheme();
  const memberName = useMemberName();
  const ownId = useProfile()?.id;
  const nameOf = (userId) => (userId === ownId ? 'you' : memberName(userId));
  const now = useNow();
  const escalation = useEscalation(alert.id);
  const paging = escalation?.isUnanswered && describePaging(escalation, nameOf, now);
  const times = useResponseTimes(alert);
  const { text, more, icon, tone } = {
    ...ALERT_STATUS_LOOKS[alert.status],
    ...describeStanding(alert, { nameOf, isSolo: useIsSolo(), paging }),
  };
  const spike = alert.spikingSince && `Spiking: ${spikeFigures(alert)}`;
  const notes = [more, spike, alert.status !== 'open' && describeTimes(times)].filter(Boolean);
  return (
    <Row gap={10} aria-live="polite" style={[styles.strip, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={18} tone={tone} />
      <Column grow>
        <Text variant="strong" tone={tone}>
          {text}
        </Text>
        {notes.map((note) => (
          <Text key={note} variant="small" tone={tone}>
            {note}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: RADIUS.field, paddingHorizontal: 12, paddingVertical: 9 },
});
