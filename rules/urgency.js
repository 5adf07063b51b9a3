import { isOffered } from './alerts.js';
import { severityRank } from './severity.js';

export const URGENT = {
  shown: 3,
  // Enough for the next ones to step in while acknowledgements are on their way, or offline.
  listed: 12,
  // In a flood, only this many are ranked: the most severe, and of those the latest to get worse.
  ranked: 200,
};

/** Critical, spiking or regressed, and nobody has answered it since it last got worse. */
export const isUrgent = (alert) =>
  isOffered('acknowledge', alert) &&
  (alert.severity === 'critical' || Boolean(alert.spikingSince ?? alert.regressedAt));

/** What makes one urgent alert worse than another, each the higher the worse. */
export const URGENCY = [
  ({ severity }) => severityRank(severity),
  ({ spikingSince }) => Number(Boolean(spikingSince)),
  ({ userCount }) => userCount,
  ({ eventCount }) => eventCount,
];
