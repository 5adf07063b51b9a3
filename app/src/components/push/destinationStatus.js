import { DESTINATION_LOOKS, DESTINATION_TONES } from '../../config/pushLooks';
import { formatAgo } from '../../utils/format';

export function describeStatus({ kind, status, lastSuccessAt, lastError }, now) {
  if (status === 'unconfirmed') return 'Waiting for its code';
  if (status === 'parked') {
    const remedy =
      kind === 'ntfy' ? 'Give it a new token, or allow access there' : 'Allow access there';
    return `Stopped: ${lastError}. ${remedy} and send a test`;
  }
  const last = lastSuccessAt
    ? `Last reached ${formatAgo(lastSuccessAt, now)}`
    : 'Nothing delivered yet';
  if (status === 'ready') return last;
  return `${kind === 'device' ? 'Not answering' : `Failing: ${lastError}`}. ${last}`;
}

export const lookOf = ({ kind, status, lastSuccessAt }) => ({
  icon: DESTINATION_LOOKS[kind].icon,
  tone:
    status === 'ready' && kind !== 'device' && !lastSuccessAt ? 'amber' : DESTINATION_TONES[status],
});
