import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const HEIGHT = 18;
const STEP = 2.5;
const LOWEST_BAR = 3;
// So that one event an hour does not look like a storm.
const LEAST_SCALE = 5;

/** A bar for each hour. Two paths and no chart library, since every row of a list draws one. */
export function Trend({ counts, tone }) {
  const { colors, tones } = useTheme();
  const width = counts.length * STEP;
  const highest = Math.max(...counts);
  const bars = counts.map((count, hour) =>
    count > 0
      ? `M${(hour + 0.5) * STEP} ${HEIGHT}v-${Math.max(LOWEST_BAR, (count / Math.max(highest, LEAST_SCALE)) * HEIGHT)}`
      : '',
  );
  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      <Path d={`M0 ${HEIGHT - 0.5}h${width}`} stroke={colors.border} />
      {highest > 0 && <Path d={bars.join('')} stroke={tones[tone].accent} strokeWidth={1.8} />}
    </Svg>
  );
}
