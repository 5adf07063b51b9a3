import { MUTE_HOURS } from '../../../../rules/alerts';
import { plural } from '../../../../rules/text';
import { HOUR } from '../../../../rules/time';
import { MUTE_END_LOOKS } from '../../config/alertLooks';
import { useNow } from '../../hooks/ui/useNow';
import { formatMoment } from '../../utils/format';
import { OptionSheet } from '../common/Sheet';

/** `onChoose` gets `{hours}` or `{until}`. */
export function MuteSheet({ onChoose, onClose }) {
  const now = useNow();
  const timed = MUTE_HOURS.map((hours) => ({
    value: hours,
    icon: 'notifications-off-outline',
    label: plural(hours, 'hour'),
    detail: `Until ${formatMoment(now + hours * HOUR)}`,
  }));
  const open = Object.entries(MUTE_END_LOOKS).map(([value, look]) => ({ value, ...look }));
  return (
    <OptionSheet
      title="Mute for everyone"
      options={[...timed, ...open]}
      onChoose={(value) => onChoose(value in MUTE_END_LOOKS ? { until: value } : { hours: value })}
      onClose={onClose}
    />
  );
}
