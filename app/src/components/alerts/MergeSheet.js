import { MAX_MERGED, obstacleToMerging } from '../../../../rules/merging';
import { plural } from '../../../../rules/text';
import { ALERT_STATUS_LOOKS, SEVERITY_LOOKS } from '../../config/alertLooks';
import { OptionRows, Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

function obstacleTo({ count, alerts, beyond }) {
  if (count > MAX_MERGED) return `At most ${MAX_MERGED} alerts can be merged at once`;
  if (beyond) return 'Scroll to the end of the list first, so that all of them are loaded';
  return obstacleToMerging(alerts)?.message;
}

const optionOf = (alert) => ({
  value: alert.id,
  label: alert.title,
  icon: SEVERITY_LOOKS[alert.severity].icon,
  tone: SEVERITY_LOOKS[alert.severity].tone,
  detail: `${ALERT_STATUS_LOOKS[alert.status].label} · ${plural(alert.eventCount, 'event')}`,
});

/** Asks which of the selected alerts takes the others in, or says why none can. */
export function MergeSheet({ selection, onChoose, onClose }) {
  const obstacle = obstacleTo(selection);
  const { alerts } = selection;
  return (
    <Sheet title={`Merge ${plural(selection.count, 'alert')}`} onClose={onClose}>
      <Text color="secondary">
        {obstacle
          ? `${obstacle}.`
          : 'Choose the one whose title and state to keep. It takes the others’ events and history, and their later events too. An unanswered critical stays open.'}
      </Text>
      {!obstacle && (
        <OptionRows
          options={alerts.map(optionOf)}
          onChoose={(id) => onChoose(alerts.find((alert) => alert.id === id))}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
