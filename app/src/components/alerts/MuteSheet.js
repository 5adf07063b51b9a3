import { MUTE_HOURS } from '../../../../rules/alerts';
import { plural } from '../../../../rules/text';
import { HOUR } from '../../../../rules/time';
import { useNow } from '../../hooks/ui/useNow';
import { formatMoment } from '../../utils/format';
import { OptionSheet } from '../common/Sheet';

export function MuteSheet({ onChoose, onClose }) {
  const now = useNow();
  const options = MUTE_HOURS.map((hours) => ({
    value: hours,
    icon: 'notifications-off-outline',
    label: plural(hours, 'hour'),
    detail: `Until ${formatMoment(now + hours * HOUR)}`,
  }));
  return (
    <OptionSheet
      title="Mute for everyone"
      options={options}
      onChoose={onChoose}
      onClose={onClose}
    />
  );
}
