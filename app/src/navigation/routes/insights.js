import { MetricEntryScreen } from '../../screens/insights/MetricEntryScreen';
import { MetricsScreen } from '../../screens/insights/MetricsScreen';
import { ReportScreen } from '../../screens/insights/ReportScreen';
import { ReportsScreen } from '../../screens/insights/ReportsScreen';

export const insightRoutes = [
  { name: 'Reports', path: 'reports', component: ReportsScreen },
  { name: 'Report', path: 'reports/:id', component: ReportScreen },
  { name: 'Metrics', path: 'metrics', component: MetricsScreen },
  { name: 'MetricEntry', path: 'edit-metric', component: MetricEntryScreen },
];
