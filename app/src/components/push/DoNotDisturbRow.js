import { usePermission } from '../../hooks/data/push';
import { GroupRow, RowGroup } from '../common/RowGroup';

/** On Android only the user can let critical alerts through, in the system's settings. */
export function DoNotDisturbRow() {
  const { channels, openChannelSettings } = usePermission();
  const critical = channels.find(({ id }) => id === 'critical');
  if (!critical) return null;
  return (
    <RowGroup>
      <GroupRow
        icon="remove-circle-outline"
        label="Do Not Disturb"
        detail={
          critical.passesDoNotDisturb
            ? 'Critical alerts ring through it'
            : 'It silences critical alerts. Tap, and turn on Override Do Not Disturb'
        }
        onPress={() => openChannelSettings(critical.id)}
      />
    </RowGroup>
  );
}
