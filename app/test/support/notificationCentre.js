// Stands in for the phone's notifications, after expo-notifications' types and native source.
import { Platform } from 'react-native';

const listeners = new Set();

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
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  setNotificationHandler() {},
  getPermissionsAsync: async () => centre.permission,
  async requestPermissionsAsync() {
    if (centre.permission.canAskAgain) centre.permission = { granted: true, canAskAgain: true };
    return centre.permission;
  },
  setNotificationChannelAsync: async (id, channel) => (centre.channels[id] = channel),
  setNotificationCategoryAsync: async (id, actions) => (centre.categories[id] = actions),
  async scheduleNotificationAsync(request) {
    centre.shown = centre.shown.filter(({ identifier }) => identifier !== request.identifier);
    centre.shown.push(request);
    centre.badge = request.content.badge ?? centre.badge;
    return request.identifier;
  },
  getPresentedNotificationsAsync: async () => centre.shown.map((request) => ({ request })),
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
