import { MonitorDetailScreen } from '../../screens/monitors/MonitorDetailScreen';
import { MonitorEditScreen } from '../../screens/monitors/MonitorEditScreen';
import { MonitorsScreen } from '../../screens/monitors/MonitorsScreen';

export const monitorRoutes = [
  { name: 'Monitors', path: 'projects/:projectId/monitors', component: MonitorsScreen },
  { name: 'MonitorDetail', path: 'monitors/:id', component: MonitorDetailScreen },
  { name: 'MonitorEdit', path: 'edit-monitor', component: MonitorEditScreen },
];
