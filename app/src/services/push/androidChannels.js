import { sortBy } from 'es-toolkit/array/sortBy';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';

const { AndroidImportance } = Notifications;

// The user can give each its own sound, turn it off, or let it through Do Not Disturb. An app's own
// `bypassDnd` is ignored unless it may change all of the phone's Do Not Disturb rules.
const CHANNELS = {
  critical: { name: 'Critical alerts', importance: AndroidImportance.MAX, enableVibrate: true },
  error: { name: 'Errors', importance: AndroidImportance.HIGH, enableVibrate: true },
  other: { name: 'Warnings, info and mentions', importance: AndroidImportance.DEFAULT },
  ending: { name: 'How alerts ended', importance: AndroidImportance.LOW, sound: null },
};

// Android drops an app's notifications past the 50th, and on some phones past the 25th.
const MOST_IN_TRAY = 20;

export async function createChannels() {
  for (const [id, channel] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, channel);
  }
}

/** `[{id, name, isOff, passesDoNotDisturb}]` for the channels that page. Android 7 has none. */
export async function readChannels() {
  const channels = (await Notifications.getNotificationChannelsAsync()) ?? [];
  return channels
    .filter(({ id }) => id in CHANNELS && id !== 'ending')
    .map(({ id, name, importance, bypassDnd }) => ({
      id,
      name,
      isOff: importance === AndroidImportance.NONE,
      passesDoNotDisturb: bypassDnd,
    }));
}

export const openChannelSettings = (id) =>
  startActivityAsync(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, {
    extra: {
      'android.provider.extra.APP_PACKAGE': Constants.expoConfig.android.package,
      'android.provider.extra.CHANNEL_ID': id,
    },
  });

const worthOf = ({ request }) => {
  const { kind, severity } = request.content.data;
  return kind === 'ending' ? 0 : 1 + Number(severity === 'critical');
};

async function makeRoom() {
  const presented = await Notifications.getPresentedNotificationsAsync();
  // The system's own summary of a group is listed too, and dismissing it would take the group.
  const ours = presented.filter(({ request }) => request.content.data?.title);
  const spare = sortBy(ours, [worthOf, 'date']).slice(0, 1 - MOST_IN_TRAY);
  await Promise.all(
    spare.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}

/**
 * The trigger by which Android will really show a push. It reports no failure of its own, so this
 * fails for a channel that is turned off, and clears the least urgent from a tray that is filling.
 */
export async function triggerFor({ severity }) {
  const channelId = severity in CHANNELS ? severity : 'other';
  if ((await readChannels()).some(({ id, isOff }) => id === channelId && isOff))
    throw new Error(`${CHANNELS[channelId].name} are turned off on this phone`);
  await makeRoom();
  return { channelId };
}
