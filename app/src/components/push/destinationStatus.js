import { DESTINATION_LOOKS, DESTINATION_TONES } from '../../config/pushLooks';
import { formatAgo } from '../../utils/format';

export function describeStatus({ kind, status, lastSuccessAt, lastError }, now) {
  if (status === 'unconfirmed') return 'Waiting for its code';
  const last = lastSuccessAt
    ? `Last reached ${formatAgo(lastSuccessAt, now)}`
    : 'Nothing delivered yet';
  if (status === 'ready') return last;
  return `${kind === 'device' ? 'Not answering' : `Failing: ${lastError}`}. ${last}`;
}

export const lookOf = ({ kind, status }) => ({
  icon: DESTINATION_LOOKS[kind].icon,
  tone: DESTINATION_TONES[status],
});
