import { MonitorDetailScreen } from '../../screens/monitors/MonitorDetailScreen';
import { MonitorEditScreen } from '../../screens/monitors/MonitorEditScreen';
import { MonitorsScreen } from '../../screens/monitors/MonitorsScreen';

export const monitorRoutes = [
  { name: 'Monitors', path: 'projects/:projectId/monitors', screen: () => MonitorsScreen },
  { name: 'MonitorDetail', path: 'monitors/:id', screen: () => MonitorDetailScreen },
  { name: 'MonitorEdit', path: 'edit-monitor', screen: () => MonitorEditScreen },
];
