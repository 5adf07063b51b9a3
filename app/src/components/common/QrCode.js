import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { QR_COLORS, RADIUS } from '../../theme/tokens';

const Drawing = lazy(() => import('react-native-qrcode-svg'));

const SIZE = 200;
// Scanners need a light margin of about four modules.
const MARGIN = 18;

/** `label` says what scanning it does. */
export function QrCode({ value, label }) {
  return (
    <View role="img" aria-label={label} accessible style={styles.paper}>
      <Suspense>
        <Drawing
          value={value}
          size={SIZE}
          color={QR_COLORS.ink}
          backgroundColor={QR_COLORS.paper}
        />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    width: SIZE + 2 * MARGIN,
    height: SIZE + 2 * MARGIN,
    padding: MARGIN,
    borderRadius: RADIUS.card,
    backgroundColor: QR_COLORS.paper,
  },
});
