import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { ALERT_ACTION_LOOKS } from '../../config/alertLooks';
import { createChannels, openChannelSettings, readChannels, triggerFor } from './androidChannels';

const IS_ANDROID = Platform.OS === 'android';

const ALERT_CATEGORY = 'alert';
const BUTTONS = ['acknowledge', 'resolve'];

async function prepare() {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const rings = request.content.data?.kind !== 'ending';
      return {
        shouldShowBanner: rings,
        shouldShowList: true,
        shouldPlaySound: rings,
        shouldSetBadge: rings,
      };
    },
  });
  await Notifications.setNotificationCategoryAsync(
    ALERT_CATEGORY,
    BUTTONS.map((identifier) => ({
      identifier,
      buttonTitle: ALERT_ACTION_LOOKS[identifier].label,
      // A button that leaves the app closed is never reported once the system has ended the app.
      options: { opensAppToForeground: true },
    })),
  );
  if (IS_ANDROID) await createChannels();
}

// Android 13 reports "denied" before it has ever asked, so what counts is whether it can ask.
// It also reports `granted` while the app's notifications are off, and only `status` tells.
function stateOf({ granted, status, canAskAgain }) {
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** The phone's own notifications. All of them are local: no vendor's push service is involved. */
export const notifier = {
  prepare,
  permissionState: async () => stateOf(await Notifications.getPermissionsAsync()),
  requestPermission: () => Notifications.requestPermissionsAsync(),
  openSettings: () => Linking.openSettings(),
  channels: async () => (IS_ANDROID ? readChannels() : []),
  openChannelSettings,

  async show(message) {
    await Notifications.scheduleNotificationAsync({
      identifier: message.id,
      content: {
        title: message.title,
        body: message.body,
        data: message,
        sound: true,
        badge: (await Notifications.getBadgeCountAsync()) + Math.max(1, message.count),
        interruptionLevel: message.severity === 'critical' ? 'timeSensitive' : 'active',
        ...(message.count === 1 && { categoryIdentifier: ALERT_CATEGORY }),
      },
      trigger: IS_ANDROID ? await triggerFor(message) : null,
    });
  },

  async replace(ending) {
    const presented = await Notifications.getPresentedNotificationsAsync();
    const [identifier, ...older] = [ending.replaces, ...ending.removes].filter((id) =>
      presented.some(({ request }) => request.identifier === id),
    );
    await Promise.all(older.map((id) => Notifications.dismissNotificationAsync(id)));
    if (!identifier) return;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: {
        title: ending.title,
        body: ending.body,
        data: ending,
        sound: false,
        interruptionLevel: 'passive',
      },
      trigger: IS_ANDROID ? { channelId: 'ending' } : null,
    });
  },

  /** Calls `handler({message, action})` for a tap, also for the one that started the app. */
  onTap(handler) {
    function report({ actionIdentifier, notification: { request } }) {
      Notifications.clearLastNotificationResponse();
      // Android leaves a notification in the tray after one of its buttons is pressed.
      Notifications.dismissNotificationAsync(request.identifier);
      const action = BUTTONS.find((button) => button === actionIdentifier);
      handler({ message: request.content.data, action });
    }
    const launch = Notifications.getLastNotificationResponse();
    if (launch) report(launch);
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  clearBadge: () => Notifications.setBadgeCountAsync(0),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
