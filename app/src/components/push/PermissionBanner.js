import { usePermission } from '../../hooks/data/push';
import { Notice } from '../common/Notice';

const STILL_LISTED = 'Alerts still appear in the Alerts tab.';

/** Says that the system blocks notifications, and leads to where that is changed. */
export function PermissionBanner() {
  const { permission, channels, openSettings, openChannelSettings } = usePermission();
  const off = channels.find(({ isOff }) => isOff);
  if (permission === 'granted' && off) {
    const action = { label: 'Open system settings', onPress: () => openChannelSettings(off.id) };
    return (
      <Notice icon="notifications-off" action={action}>
        “{off.name}” is turned off for Watchpost on this device. {STILL_LISTED}
      </Notice>
    );
  }
  if (permission !== 'denied') return null;
  return openSettings ? (
    <Notice
      icon="notifications-off"
      action={{ label: 'Open system settings', onPress: openSettings }}
    >
      Notifications are turned off for Watchpost on this device. {STILL_LISTED}
    </Notice>
  ) : (
    <Notice icon="notifications-off">
      Notifications are blocked in this browser. To allow them, open the site settings from the icon
      beside the address. {STILL_LISTED}
    </Notice>
  );
}
