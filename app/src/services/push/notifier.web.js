const WORKER_SCOPE = '/app/notifications/';
const STATES = { granted: 'granted', denied: 'denied', default: 'undetermined' };

const shown = new Set();
const tapHandlers = new Set();

function reportTap(message) {
  for (const handler of tapHandlers) handler({ message });
}

function showFromPage({ title, ...options }) {
  const notification = new window.Notification(title, options);
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    reportTap(options.data);
  };
}

async function showFromWorker({ title, ...options }) {
  const registration = await navigator.serviceWorker.register(`${WORKER_SCOPE}worker.js`);
  while (!registration.active) {
    const worker = registration.installing ?? registration.waiting;
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
  await registration.showNotification(title, options);
}

async function display(message, options) {
  const notification = { title: message.title, body: message.body, data: message, ...options };
  try {
    showFromPage(notification);
  } catch {
    // Phones' browsers refuse the constructor, and show only what a service worker asks for.
    await showFromWorker(notification);
  }
}

async function listShown() {
  const registration = await navigator.serviceWorker?.getRegistration(WORKER_SCOPE);
  return [...shown, ...((await registration?.getNotifications?.()) ?? [])];
}

/** The browser's notifications, which can be shown for as long as a tab is open. */
export const notifier = {
  async prepare() {},
  // Browsers offer notifications only over HTTPS or on this machine, and an iPhone's only when installed.
  permissionState: async () =>
    window.isSecureContext && window.Notification
      ? STATES[window.Notification.permission]
      : 'unavailable',
  requestPermission: () => window.Notification.requestPermission(),
  // No page can open a browser's settings.
  openSettings: null,
  channels: async () => [],

  // Each open tab is sent the push, and one tag makes them one notification.
  show: (message) =>
    display(message, { tag: message.id, requireInteraction: message.severity === 'critical' }),

  async replace(ending) {
    const showing = await listShown();
    const [tag, ...older] = [ending.replaces, ...ending.removes].filter((id) =>
      showing.some((one) => one.tag === id),
    );
    for (const one of showing) if (older.includes(one.tag)) one.close();
    if (tag) await display(ending, { tag, silent: true });
  },

  onTap(handler) {
    const onMessage = ({ data }) => data?.tappedPush && handler({ message: data.tappedPush });
    tapHandlers.add(handler);
    navigator.serviceWorker?.addEventListener('message', onMessage);
    return () => {
      tapHandlers.delete(handler);
      navigator.serviceWorker?.removeEventListener('message', onMessage);
    };
  },

  async clearBadge() {},
  async dismissAll() {
    for (const notification of await listShown()) notification.close();
  },
};
