// Stands in for the phone's notifications, after expo-notifications' types and native source.
import { Platform } from 'react-native';

const listeners = new Set();
const NONE = 2;
const TRAY_LIMIT = 25;

/** What the phone would show, and the user's side of it. */
export const centre = {
  reset() {
    Object.assign(centre, { shown: [], channels: {}, categories: {}, badge: 0, lastTap: null });
    centre.permission = { granted: false, canAskAgain: true };
  },
  tap(request, actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') {
    centre.lastTap = { actionIdentifier, notification: { request } };
    for (const listener of listeners) listener(centre.lastTap);
  },
};
centre.reset();

export const expoNotifications = {
  AndroidImportance: { NONE, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  setNotificationHandler() {},
  getPermissionsAsync: async () => centre.permission,
  async requestPermissionsAsync() {
    if (centre.permission.canAskAgain) centre.permission = { granted: true, canAskAgain: true };
    return centre.permission;
  },
  // Once a channel exists only the user changes it, and only they let it through Do Not Disturb.
  setNotificationChannelAsync: async (id, channel) =>
    (centre.channels[id] ??= { ...channel, id, bypassDnd: false }),
  getNotificationChannelsAsync: async () => Object.values(centre.channels),
  setNotificationCategoryAsync: async (id, actions) => (centre.categories[id] = actions),
  async scheduleNotificationAsync(request) {
    centre.shown = centre.shown.filter(({ identifier }) => identifier !== request.identifier);
    // Android drops these without a word.
    const channel = centre.channels[request.trigger?.channelId];
    const isDropped = channel && (channel.importance === NONE || centre.shown.length >= TRAY_LIMIT);
    if (!isDropped) centre.shown.push(request);
    centre.badge = request.content.badge ?? centre.badge;
    return request.identifier;
  },
  getPresentedNotificationsAsync: async () =>
    centre.shown.map((request, date) => ({ request, date })),
  getBadgeCountAsync: async () => centre.badge,
  async setBadgeCountAsync(count) {
    centre.badge = count;
    if (count === 0 && Platform.OS === 'android') centre.shown = [];
  },
  async dismissNotificationAsync(id) {
    centre.shown = centre.shown.filter(({ identifier }) => identifier !== id);
  },
  dismissAllNotificationsAsync: async () => void (centre.shown = []),
  getLastNotificationResponse: () => centre.lastTap,
  clearLastNotificationResponse: () => void (centre.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
