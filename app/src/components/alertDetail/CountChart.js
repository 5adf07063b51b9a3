import { sumBy } from 'es-toolkit/math/sumBy';
import { useState } from 'react';
import { plural } from '../../../../rules/text';
import { DAY } from '../../../../rules/time';
import { CHART_PERIOD_LOOKS, SEVERITY_LOOKS } from '../../config/alertLooks';
import { useAlertCounts } from '../../hooks/data/alertDetails';
import { useAlertDeploys } from '../../hooks/data/deploys';
import { formatShortDay, formatTime } from '../../utils/format';
import { optionsOf } from '../../utils/options';
import { Card } from '../common/Card';
import { Chart } from '../common/Chart';
import { DeployLegend } from '../common/ChartMarks';
import { Segmented } from '../common/Chips';
import { SectionNotLoaded } from '../common/SectionNotLoaded';
import { Skeleton } from '../common/States';

const HEIGHT = 160;

/** The shortest period that shows the latest event. */
function periodFor({ lastSeen }) {
  const days = (Date.now() - Date.parse(lastSeen)) / DAY;
  if (days < 0.9) return '24h';
  return days < 6 ? '7d' : '30d';
}

const pointsOf = (counts, deploys) =>
  counts.map(({ start, day, count }, position) => {
    const end = counts[position + 1]?.start;
    return {
      label: day ? formatShortDay(day) : formatTime(start),
      count,
      deploys: deploys.filter(({ at }) => at >= start && (!end || at < end)),
    };
  });

export function CountChart({ alert }) {
  const [period, setPeriod] = useState(() => periodFor(alert));
  const counts = useAlertCounts(alert.id, period);
  const points = pointsOf(counts.data ?? [], useAlertDeploys(alert).deploys);
  const { span } = CHART_PERIOD_LOOKS[period];
  const total = counts.data && sumBy(counts.data, ({ count }) => count);
  const title = `${counts.data ? plural(total, 'event') : 'Events'} in ${span}`;
  const missing = counts.error ? (
    <SectionNotLoaded query={counts} />
  ) : (
    <Skeleton rows={1} height={HEIGHT} />
  );
  return (
    <Card title={title}>
      {counts.data ? (
        <Chart
          bars
          height={HEIGHT}
          description={`Bar chart of ${title}`}
          points={points}
          series={[{ key: 'count', label: 'Events', tone: SEVERITY_LOOKS[alert.severity].tone }]}
        />
      ) : (
        missing
      )}
      <DeployLegend points={points} isHourly={period === '24h'} />
      <Segmented
        label="Period"
        options={optionsOf(CHART_PERIOD_LOOKS)}
        value={period}
        onChange={setPeriod}
      />
    </Card>
  );
}
