import { StyleSheet, View } from 'react-native';
import { uptimeTone } from '../../config/monitorLooks';
import { useTheme } from '../../theme/useTheme';
import { formatUptime } from '../../utils/monitorWords';
import { Row } from '../common/Layout';

// Downtime stands taller as well as in another colour.
const HEIGHTS = { none: 0.6, green: 0.6, amber: 0.8, rose: 1 };

/** A bar for each step of `uptime`, oldest first. A step that was not watched is a grey one. */
export function UptimeStrip({ uptime, period, height = 20 }) {
  const { colors, tones } = useTheme();
  const description =
    uptime.overall === null
      ? `Not watched in the last ${period}`
      : `Up ${formatUptime(uptime.overall)} of the last ${period}`;
  return (
    <Row gap={2} role="img" aria-label={description} style={[styles.strip, { height }]}>
      {uptime.points.map((percent, position) => {
        const tone = percent === null ? 'none' : uptimeTone(percent);
        const backgroundColor = tones[tone]?.accent ?? colors.border;
        return (
          <View
            key={position}
            style={[styles.bar, { backgroundColor, height: height * HEIGHTS[tone] }]}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: 2 },
});
