import { AlertDetailScreen } from '../../screens/alerts/AlertDetailScreen';
import { AlertEventScreen } from '../../screens/alerts/AlertEventScreen';
import { EditAlertScreen } from '../../screens/alerts/EditAlertScreen';
import { RaiseAlertScreen } from '../../screens/alerts/RaiseAlertScreen';

export const alertRoutes = [
  { name: 'RaiseAlert', path: 'new-alert', component: RaiseAlertScreen },
  { name: 'AlertDetail', path: 'alerts/:id', component: AlertDetailScreen },
  { name: 'EditAlert', path: 'alerts/:id/edit', component: EditAlertScreen },
  { name: 'AlertEvent', path: 'alerts/:id/events/:eventId', component: AlertEventScreen },
];
