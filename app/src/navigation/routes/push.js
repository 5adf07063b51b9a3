import { AddChannelScreen } from '../../screens/push/AddChannelScreen';
import { NotificationsScreen } from '../../screens/push/NotificationsScreen';
import { QuietHoursScreen } from '../../screens/push/QuietHoursScreen';
import { TeamChannelEditScreen } from '../../screens/push/TeamChannelEditScreen';
import { TeamChannelsScreen } from '../../screens/push/TeamChannelsScreen';
import { WorkspaceAlertsScreen } from '../../screens/push/WorkspaceAlertsScreen';
import { forOwner } from '../forOwner';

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
  {
    name: 'TeamChannels',
    path: 'settings/channels',
    screen: () => forOwner(TeamChannelsScreen, 'Team channels'),
  },
  {
    name: 'TeamChannelEdit',
    path: 'settings/channels/edit',
    screen: () => forOwner(TeamChannelEditScreen, 'Team channel'),
  },
  { name: 'WorkspaceAlerts', path: 'workspaces/:id/alerts', screen: () => WorkspaceAlertsScreen },
];
