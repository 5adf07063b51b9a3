// A look is `{label, icon, tone}`, so that a colour never stands without a word or an icon.

export const SEVERITY_LOOKS = {
  critical: { label: 'Critical', icon: 'flame', tone: 'rose' },
  error: { label: 'Error', icon: 'alert-circle', tone: 'orange' },
  warning: { label: 'Warning', icon: 'warning', tone: 'amber' },
  info: { label: 'Info', icon: 'information-circle', tone: 'sky' },
};

export const ALERT_STATUS_LOOKS = {
  open: { label: 'Open', icon: 'radio-button-on', tone: 'grey' },
  acknowledged: { label: 'Acknowledged', icon: 'eye', tone: 'blue' },
  muted: { label: 'Muted', icon: 'notifications-off', tone: 'grey' },
  resolved: { label: 'Resolved', icon: 'checkmark-circle', tone: 'green' },
};

export const ALERT_ACTION_LOOKS = {
  acknowledge: { label: 'Acknowledge', done: 'Acknowledged', icon: 'eye', tone: 'blue' },
  resolve: { label: 'Resolve', done: 'Resolved', icon: 'checkmark-circle', tone: 'green' },
  reopen: { label: 'Reopen', done: 'Reopened', icon: 'refresh', tone: 'grey' },
  mute: { label: 'Mute', done: 'Muted', icon: 'notifications-off', tone: 'grey' },
  unmute: { label: 'Unmute', done: 'Unmuted', icon: 'notifications', tone: 'grey' },
};

export const MUTE_END_LOOKS = {
  spike: {
    label: 'Until it spikes',
    icon: 'trending-up',
    detail: 'Pushes at ten times its usual rate',
  },
  forever: { label: 'For good', icon: 'infinite', detail: 'Until someone unmutes it' },
};

export const NOVELTY_LOOKS = {
  spiking: { label: 'Spiking', icon: 'trending-up', tone: 'rose' },
  new: { label: 'New', icon: 'sparkles', tone: 'grey' },
  regressed: { label: 'Regressed', icon: 'arrow-undo', tone: 'rose' },
};

export const ALERT_SORT_LOOKS = {
  severity: { label: 'Worst first', icon: 'flame-outline' },
  lastSeen: { label: 'Last seen', icon: 'time-outline' },
  eventCount: { label: 'Most events', icon: 'pulse' },
  userCount: { label: 'Most customers', icon: 'people-outline' },
};

export const CHART_PERIOD_LOOKS = {
  '24h': { label: '24 h', span: '24 hours' },
  '7d': { label: '7 d', span: '7 days' },
  '30d': { label: '30 d', span: '30 days' },
};

export const SOURCE_LABELS = {
  api: 'HTTP API',
  sentry: 'Sentry SDK',
  alertmanager: 'Alertmanager',
  grafana: 'Grafana',
  monitor: 'Monitor',
  manual: 'By hand',
  test: 'Test event',
  watchpost: 'Watchpost',
};
