import { plural } from '../../../../rules/text';
import { SEVERITY_LOOKS } from '../../config/alertLooks';

/** Such as "29 alerts resolved, 1 left unchanged". */
export const tallyText = (done, changed, left) =>
  `${plural(changed, 'alert')} ${done}` +
  (left > 0 ? `, ${left.toLocaleString('en')} left unchanged` : '');

/** Of `count` chosen alerts, other writes took `besides`. If it `isTold`, only a surprise is news. */
function describeTally({ done, count, besides = 0, isTold }, { changed, skipped }) {
  // A repeat of the call has no figures.
  if (changed + skipped === 0 || (isTold && skipped === 0)) return undefined;
  return tallyText(done, changed + besides, Math.max(skipped, count - changed - besides));
}

const RAISINGS = {
  opened: () => 'Alert raised',
  joined: ({ status }, severity) => `Added to an alert that is already ${status}, as ${severity}`,
  unmuted: (_alert, severity) => `This alert was muted. It is open again, as ${severity}`,
  reopened: (_alert, severity) => `This alert was resolved. It is open again, as ${severity}`,
};

function describeRaising({ create }, alert) {
  const outcome = alert.outcome ?? (alert.id === create.id ? 'opened' : 'joined');
  return RAISINGS[outcome](alert, SEVERITY_LOOKS[alert.severity].label);
}

/** What to tell the user, if anything, once the server has answered a write. */
export function describeOutcome(write, reply) {
  if (reply?.skipped !== undefined)
    return describeTally({ done: 'changed', count: 0, ...write.tally }, reply);
  if (write.kind === 'alert' && write.create) return describeRaising(write, reply);
  return write.sentMessage;
}
