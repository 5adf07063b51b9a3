import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { fontFamily } from '../../theme/type';
import { useTheme } from '../../theme/useTheme';
import { formatCount } from '../../utils/format';

/**
 * A line chart as wide as its card. `points` is `[{label, …values}]`, where a null value is a gap;
 * `series` is `[{key, label, tone}]`. `description` is what a screen reader hears.
 */
export function Chart({
  description,
  points,
  series,
  height = 180,
  formatValue = formatCount,
  ...chart
}) {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const highest = Math.max(
    0,
    ...points.flatMap((point) => series.map(({ key }) => point[key] ?? 0)),
  );
  return (
    <View
      role="img"
      aria-label={description}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          data={points}
          xKey="label"
          series={series.map(({ key, label, tone }) => ({
            yKey: key,
            label,
            color: tones[tone].accent,
            area: series.length === 1,
          }))}
          width={width}
          height={height}
          curve="monotone"
          showDots={points.length <= 14}
          showHorizontalGridLines
          legend={series.length > 1}
          labelStrategy="skip"
          // Up to 4 at least, so that the ticks of a quiet chart are whole numbers.
          yDomain={{ min: 0, max: highest < 4 ? 4 : 'dataMax', nice: true }}
          formatYLabel={formatValue}
          theme={{
            background: colors.card,
            plotBackground: colors.card,
            grid: colors.border,
            axis: colors.border,
            text: colors.secondary,
            mutedText: colors.secondary,
            typography: { fontFamily: fontFamily(500), axisLabelSize: 11, legendLabelSize: 12 },
          }}
          {...chart}
        />
      )}
    </View>
  );
}
