import { groupBy } from 'es-toolkit/array';
import { sha256 } from '../../core/tokens.js';
import { distinct } from './outbox.js';
import { ALERT_KINDS, wordPush } from './wording.js';

export const isCritical = ({ severity }) => severity === 'critical';

/** The alert that an attempt is about, if it is about only one. */
export function soleAlertOf({ message, deliveries }) {
  const { pages, subject } = deliveries[0].content;
  return message.count === 1 ? (pages?.[0].alert ?? subject.alerts[0]) : undefined;
}

function attemptOf({ settings }, deliveries) {
  const [{ destination, content, id }] = deliveries;
  const pages = deliveries.flatMap((delivery) => delivery.content.pages ?? []);
  const merged = {
    id: sha256(distinct(deliveries, 'id').sort().join()).slice(0, 32),
    content: { ...content, kind: 'summary', bundle: 'missed', pages },
  };
  const message = wordPush({
    ...(deliveries.length === 1 ? { id, content } : merged),
    destination,
    publicUrl: settings.publicUrl,
  });
  return { destination, deliveries, message };
}

/**
 * Words reviewed deliveries as attempts, `{destination, deliveries, message}`, critical ones first.
 * A destination's late alerts of one workspace become one catch-up if `isCatchUp` says so of them.
 */
export function wordAttempts(ctx, deliveries, { isLate, isCatchUp }) {
  const groups = groupBy(deliveries, (delivery) =>
    isLate(delivery) && ALERT_KINDS.includes(delivery.content.kind)
      ? delivery.destinationId + delivery.workspaceId
      : delivery.id,
  );
  return Object.values(groups)
    .flatMap((group) => (isCatchUp(group) ? [group] : group.map((one) => [one])))
    .map((group) => attemptOf(ctx, group))
    .sort((a, b) => isCritical(b.message) - isCritical(a.message));
}
