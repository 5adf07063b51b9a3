import { AddChannelScreen } from '../../screens/push/AddChannelScreen';
import { NotificationsScreen } from '../../screens/push/NotificationsScreen';
import { QuietHoursScreen } from '../../screens/push/QuietHoursScreen';
import { WorkspaceAlertsScreen } from '../../screens/push/WorkspaceAlertsScreen';

export const pushRoutes = [
  { name: 'Notifications', path: 'settings/notifications', component: NotificationsScreen },
  { name: 'QuietHours', path: 'settings/notifications/quiet-hours', component: QuietHoursScreen },
  { name: 'AddChannel', path: 'settings/notifications/new-channel', component: AddChannelScreen },
  { name: 'WorkspaceAlerts', path: 'workspaces/:id/alerts', component: WorkspaceAlertsScreen },
];
