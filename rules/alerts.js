export const ALERT_STATUSES = ['open', 'acknowledged', 'muted', 'resolved'];

/** What the Alerts tab shows first, and what the Dashboard counts. */
export const ACTIVE_STATUSES = ['open', 'acknowledged'];

export const MUTE_HOURS = [1, 8, 24];

export const ALERT_ACTIONS = {
  acknowledge: { from: ['open'], to: 'acknowledged' },
  mute: { from: ['open'], to: 'muted' },
  unmute: { from: ['muted'], to: 'open' },
  resolve: { from: ['open', 'acknowledged', 'muted'], to: 'resolved' },
};

export const canApply = (action, status) => ALERT_ACTIONS[action].from.includes(status);
