import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatMoment } from '../../utils/format';
import { IconSquare } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** History on a rail. `entries` is `[{id, icon, tone, text, body, at, action}]`. */
export function Timeline({ entries }) {
  const { colors } = useTheme();
  return (
    <View role="list">
      {entries.map(({ id, icon, tone, text, body, at, action }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={id} role="listitem" gap={12} style={styles.entry}>
            <View style={styles.rail}>
              <IconSquare name={icon} tone={tone} size={28} style={styles.node} />
              {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            </View>
            <Column grow gap={2} style={!isLast && styles.spaced}>
              <Text variant="chip">{text}</Text>
              {Boolean(body) && <Text selectable>{body}</Text>}
              <Text variant="meta" color="secondary">
                {formatMoment(at)}
              </Text>
            </Column>
            {action}
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  node: { borderRadius: RADIUS.round },
  line: { flex: 1, width: 1 },
  spaced: { paddingBottom: 16 },
});
