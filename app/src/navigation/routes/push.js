import { AddChannelScreen } from '../../screens/push/AddChannelScreen';
import { NotificationsScreen } from '../../screens/push/NotificationsScreen';
import { QuietHoursScreen } from '../../screens/push/QuietHoursScreen';
import { WorkspaceAlertsScreen } from '../../screens/push/WorkspaceAlertsScreen';

export const pushRoutes = [
  { name: 'Notifications', path: 'settings/notifications', screen: () => NotificationsScreen },
  {
    name: 'QuietHours',
    path: 'settings/notifications/quiet-hours',
    screen: () => QuietHoursScreen,
  },
  {
    name: 'AddChannel',
    path: 'settings/notifications/new-channel',
    screen: () => AddChannelScreen,
  },
  { name: 'WorkspaceAlerts', path: 'workspaces/:id/alerts', screen: () => WorkspaceAlertsScreen },
];
