import { MetricEntryScreen } from '../../screens/insights/MetricEntryScreen';
import { MetricsScreen } from '../../screens/insights/MetricsScreen';
import { ReportScreen } from '../../screens/insights/ReportScreen';
import { ReportsScreen } from '../../screens/insights/ReportsScreen';

export const insightRoutes = [
  { name: 'Reports', path: 'reports', screen: () => ReportsScreen },
  { name: 'Report', path: 'reports/:id', screen: () => ReportScreen },
  { name: 'Metrics', path: 'metrics', screen: () => MetricsScreen },
  { name: 'MetricEntry', path: 'edit-metric', screen: () => MetricEntryScreen },
];
