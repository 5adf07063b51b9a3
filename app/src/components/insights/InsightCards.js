import { CHARTS } from '../../config/figures';
import { ChartCard } from './ChartCard';
import { CustomMetricCard } from './CustomMetricCard';
import { ResponseTimes } from './ResponseTimes';
import { RiskAreas } from './RiskAreas';

/** The charts and risk areas of live Insights, or of a report's snapshot. */
export function InsightCards({ insights }) {
  const charts = CHARTS.filter(
    ({ optional, figures }) => !optional || insights[figures[0]].value !== null,
  );
  return (
    <>
      {charts.map((chart) => (
        <ChartCard key={chart.title} chart={chart} insights={insights} />
      ))}
      {insights.customMetrics?.map((metric, position) => (
        <CustomMetricCard key={position} metric={metric} days={insights.days} />
      ))}
      <ResponseTimes times={insights.responseTimes} />
      <RiskAreas areas={insights.riskAreas} />
    </>
  );
}
