import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

/** A signal tower. */
export function Logo() {
  const { colors } = useTheme();
  return (
    <Svg
      width={72}
      height={72}
      viewBox="0 0 64 64"
      role="img"
      aria-label="Watchpost"
      style={styles.logo}
    >
      <Rect width={64} height={64} rx={16} fill={colors.primary} />
      <Circle cx={32} cy={25} r={4.5} fill={colors.onFill} />
      <Path
        d="M24 51l8-19 8 19M26.5 45h11M23.5 17.5a11 11 0 0 0 0 15M40.5 17.5a11 11 0 0 1 0 15M17.5 12.5a19 19 0 0 0 0 25M46.5 12.5a19 19 0 0 1 0 25"
        fill="none"
        stroke={colors.onFill}
        strokeWidth={3.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ logo: { alignSelf: 'center' } });
