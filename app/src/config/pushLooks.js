export const DESTINATION_LOOKS = {
  ntfy: { label: 'ntfy', icon: 'megaphone-outline' },
  webhook: { label: 'Webhook', icon: 'git-network-outline' },
  chat: { label: 'Chat', icon: 'chatbubbles-outline' },
  email: { label: 'E-mail', icon: 'mail-outline' },
  device: { label: 'Device', icon: 'phone-portrait-outline' },
};

export const DESTINATION_TONES = {
  ready: 'green',
  failing: 'rose',
  parked: 'rose',
  unconfirmed: 'amber',
};

export const REACH_LOOKS = {
  always: { icon: 'shield-checkmark', tone: 'green' },
  untried: { icon: 'help-circle', tone: 'amber' },
  whileOpen: { icon: 'information-circle', tone: 'amber' },
  never: { icon: 'warning', tone: 'rose' },
};

export const PAGE_STATE_LOOKS = {
  sent: { label: 'Sent', icon: 'checkmark-circle', tone: 'green' },
  waiting: { label: 'Waiting', icon: 'time', tone: 'blue' },
  held: { label: 'Held', icon: 'moon', tone: 'violet' },
  failed: { label: 'Failed', icon: 'close-circle', tone: 'rose' },
  skipped: { label: 'Not sent', icon: 'remove-circle', tone: 'grey' },
};
