import { AlertDetailScreen } from '../../screens/alerts/AlertDetailScreen';

export const alertRoutes = [
  { name: 'AlertDetail', path: 'alerts/:id', component: AlertDetailScreen },
];
