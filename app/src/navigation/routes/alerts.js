import { AlertDetailScreen } from '../../screens/alerts/AlertDetailScreen';
import { AlertEventScreen } from '../../screens/alerts/AlertEventScreen';
import { EditAlertScreen } from '../../screens/alerts/EditAlertScreen';
import { RaiseAlertScreen } from '../../screens/alerts/RaiseAlertScreen';

export const alertRoutes = [
  { name: 'RaiseAlert', path: 'new-alert', screen: () => RaiseAlertScreen },
  { name: 'AlertDetail', path: 'alerts/:id', screen: () => AlertDetailScreen },
  { name: 'EditAlert', path: 'alerts/:id/edit', screen: () => EditAlertScreen },
  { name: 'AlertEvent', path: 'alerts/:id/events/:eventId', screen: () => AlertEventScreen },
];
