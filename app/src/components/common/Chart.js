import { useState } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { fontFamily } from '../../theme/type';
import { useTheme } from '../../theme/useTheme';
import { formatCount } from '../../utils/format';
import { markDeploys } from './ChartMarks';

// Up to 4 at least, so that the ticks of a quiet chart are whole numbers.
const fromZero = (values) => ({ min: 0, max: Math.max(4, ...values), nice: true });

const SPARK = { showHorizontalGridLines: false, formatYLabel: () => '', interaction: 'none' };

const chartTheme = (colors) => ({
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.border,
  axis: colors.border,
  text: colors.secondary,
  mutedText: colors.secondary,
  typography: { fontFamily: fontFamily(500), axisLabelSize: 11, legendLabelSize: 12 },
  tooltip: {
    background: colors.inset,
    border: colors.border,
    text: colors.text,
    mutedText: colors.secondary,
    shadowOpacity: 0,
  },
});

/**
 * A line chart, or with `bars` a bar chart, as wide as its card. `points` is `[{label, …values}]`,
 * where a null value is a gap, and one with `deploys` is marked;
 * `series` is `[{key, label, tone}]`. `description` is what a screen
 * reader hears. `range(values)` gives the axis, which otherwise starts at zero. A tap shows a value,
 * except on a `spark`, which has only its shape and its labels.
 */
export function Chart({
  description,
  points,
  series,
  bars = false,
  spark = false,
  height = 180,
  range = fromZero,
  formatValue = formatCount,
  ...chart
}) {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const values = points.flatMap((point) => series.flatMap(({ key }) => point[key] ?? []));
  const hasGaps = values.length < points.length * series.length;
  const dots = hasGaps || points.length <= 14;
  const shared = {
    // By position, since two points may have one label, as the hour that is repeated in autumn.
    data: points.map((point, position) => ({ ...point, position: `#${position}` })),
    xKey: 'position',
    formatXLabel: (position) => points[position.slice(1)].label,
    series: series.map(({ key, label, tone }) => ({ yKey: key, label, color: tones[tone].accent })),
    width,
    height,
    showHorizontalGridLines: true,
    legend: series.length > 1,
    yDomain: range(values),
    formatYLabel: formatValue,
    interaction: 'tap',
    tooltip: true,
    theme: chartTheme(colors),
    ...markDeploys(points, { bars, dots, color: colors.text }),
    ...(spark && SPARK),
    ...chart,
  };
  return (
    <View
      role="img"
      aria-label={description}
      style={{ height }}
      // A screen that is covered measures 0, and would lose its chart for a moment on return.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 &&
        (bars ? (
          <BarChart barRadius={3} {...shared} />
        ) : (
          <LineChart
            curve="monotone"
            labelStrategy="skip"
            area={series.length === 1 && !hasGaps}
            // A value between two gaps has no line, so only its dot shows it.
            showDots={dots}
            dots={{ radius: points.length <= 14 ? 3 : 2 }}
            {...shared}
          />
        ))}
    </View>
  );
}
