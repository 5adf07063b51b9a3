import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  hasEnoughDays,
  knownValues,
  MIN_CHART_DAYS,
  runningTotals,
} from '../../../../rules/insights';
import { FIGURES } from '../../config/figures';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatMeasure, formatShortDay, timeUnitFor } from '../../utils/format';
import { Card } from '../common/Card';
import { Chart } from '../common/Chart';
import { DeployLegend } from '../common/ChartMarks';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Figure } from './Figure';

/** The deploys that the charts within mark. A saved report has none. */
export const ChartedDeploys = createContext([]);

/** Durations are drawn in one unit, so that the ticks fall on whole days, hours or minutes. */
function axisFor({ timeAxis, figures: [name] }, insights, looks) {
  if (!timeAxis) return { size: 1, format: looks[name].format };
  const { size, symbol } = timeUnitFor(Math.max(...knownValues(insights[name].points)));
  return { size, format: (value) => formatMeasure(value, symbol, 1) };
}

function describeSeries(name, insights, looks) {
  const { label, format } = looks[name];
  const values = knownValues(insights[name].points);
  const [lowest, highest, latest] = [Math.min(...values), Math.max(...values), values.at(-1)];
  return `${label}: lowest ${format(lowest)}, highest ${format(highest)}, latest ${format(latest)}`;
}

function FigureChart({ chart, insights, looks }) {
  const { figures, bars, range, adding } = chart;
  const { size, format } = axisFor(chart, insights, looks);
  const deploys = useContext(ChartedDeploys);
  const points = insights.days.map((day) => ({
    label: formatShortDay(day),
    deploys: chart.marksDeploys ? deploys.filter((deploy) => deploy.day === day) : [],
  }));
  for (const name of figures) {
    const values = adding ? runningTotals(insights[name].points) : insights[name].points;
    values.forEach((value, day) => (points[day][name] = value === null ? null : value / size));
  }
  const series = figures.map((key) => {
    const { label, tone } = looks[key];
    return { key, tone, label: adding ? `${label} so far` : label };
  });
  return (
    <View style={styles.chart}>
      <Chart
        description={figures.map((name) => describeSeries(name, insights, looks)).join('. ')}
        points={points}
        series={series}
        bars={bars}
        range={range}
        height={figures.length > 1 ? 200 : 170}
        formatValue={format}
      />
      <DeployLegend points={points} style={styles.legend} />
    </View>
  );
}

function NotEnoughData({ source }) {
  const { colors } = useTheme();
  return (
    <Column gap={2} style={[styles.notEnough, { backgroundColor: colors.inset }]}>
      <Text variant="chip">{`Not enough data yet (need ${MIN_CHART_DAYS} days)`}</Text>
      <Text variant="small" color="secondary">
        {source}
      </Text>
    </Column>
  );
}

/** `chart` is an entry of CHARTS. Its figures show as soon as they are known, before the chart. */
export function ChartCard({ chart, insights, looks = FIGURES }) {
  const { title, figures, source } = chart;
  return (
    <Card title={title} style={styles.card}>
      <Row style={styles.figures}>
        {figures.map((name) => (
          <Figure
            key={name}
            name={name}
            figure={insights[name]}
            look={looks[name]}
            labelled={figures.length > 1}
          />
        ))}
      </Row>
      {hasEnoughDays(insights[figures[0]].points) ? (
        <FigureChart chart={chart} insights={insights} looks={looks} />
      ) : (
        <NotEnoughData source={source} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 8, borderRadius: RADIUS.sheet },
  figures: { alignItems: 'flex-start' },
  chart: { marginHorizontal: -10, marginBottom: -8 },
  legend: { marginHorizontal: 10, marginBottom: 8 },
  notEnough: { padding: 12, borderRadius: RADIUS.row },
});
