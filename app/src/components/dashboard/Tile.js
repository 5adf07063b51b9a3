import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatCount } from '../../utils/format';
import { Icon, IconSquare } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/**
 * Half a row of the Dashboard, tinted by its `tone` or else plain. Its children open one list,
 * and are `spoken` as one sentence; its `footer` may hold buttons of its own.
 */
export function Tile({ icon, tone, spoken, onPress, footer, children }) {
  const { colors, tones } = useTheme();
  const look = tone
    ? { backgroundColor: tones[tone].fill, borderColor: 'transparent' }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View style={[styles.tile, look]}>
      <Touchable aria-label={spoken} onPress={() => onPress()} style={styles.face}>
        <Row spread style={styles.top}>
          <IconSquare
            name={icon}
            tone={tone}
            size={32}
            style={tone && { backgroundColor: colors.card }}
          />
          <Icon name="arrow-forward" size={16} tone={tone} />
        </Row>
        {children}
      </Touchable>
      {footer}
    </View>
  );
}

/** A count over its `label`. `parts` is `[{label, tone, count, onPress}]`, each a button. */
export function CountTile({ label, count, parts, ...tile }) {
  const footer = parts && (
    <Row wrap gap={4} style={styles.parts}>
      {parts.map((part) => (
        <Part key={part.label} whole={label} {...part} />
      ))}
    </Row>
  );
  return (
    <Tile spoken={`${label}: ${count}`} footer={footer} {...tile}>
      <Text variant="tile" tone={tile.tone} numberOfLines={1}>
        {formatCount(count)}
      </Text>
      <Text variant="label" tone={tile.tone}>
        {label}
      </Text>
    </Tile>
  );
}

function Part({ whole, label, tone, count, onPress }) {
  const { colors, tones } = useTheme();
  const dot = count > 0 ? tones[tone].accent : colors.border;
  return (
    <Touchable
      aria-label={`${whole}, ${label}: ${count}`}
      onPress={onPress}
      style={[styles.part, { backgroundColor: colors.card }]}
    >
      <Row gap={4}>
        <View style={[styles.dot, { backgroundColor: dot }]} />
        <Text variant="rowTitle" color={count > 0 ? 'text' : 'secondary'} numberOfLines={1}>
          {formatCount(count)}
        </Text>
      </Row>
      <Text variant="tag" color="secondary" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, minWidth: 0, borderRadius: RADIUS.card, borderWidth: 1 },
  face: { flexGrow: 1, padding: 14, gap: 2 },
  top: { marginBottom: 6 },
  parts: { padding: 6, paddingTop: 0 },
  part: {
    flexGrow: 1,
    // Two to a line, or one whose large text needs more.
    minWidth: '47%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.round },
});
