export const MONITOR_KIND_LOOKS = {
  heartbeat: { label: 'Heartbeat', icon: 'pulse' },
  http: { label: 'HTTP check', icon: 'globe-outline' },
};

/** Worst first, which is the order of the list. */
export const MONITOR_STATUS_LOOKS = {
  down: { label: 'Down', icon: 'close-circle', tone: 'rose' },
  failing: { label: 'Failing', icon: 'warning', tone: 'amber' },
  waiting: { label: 'Waiting', icon: 'time', tone: 'grey' },
  running: { label: 'Running', icon: 'play', tone: 'blue' },
  up: { label: 'Up', icon: 'checkmark-circle', tone: 'green' },
  paused: { label: 'Paused', icon: 'pause', tone: 'grey' },
};

export function uptimeTone(percent) {
  if (percent === 100) return 'green';
  return percent >= 95 ? 'amber' : 'rose';
}
